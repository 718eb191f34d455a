package monitoring

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/coverage"
	"fulmara/internal/event"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/notice"
	"fulmara/internal/optional"
)

// Values of feed_sources.announced_state.
const (
	stateLive = "live"
	stateDown = "down"
)

// AnnounceSourceChanges refreshes the apps that show a site whose source went down or came back,
// and e-mails the platform admins once per outage.
func (s *Service) AnnounceSourceChanges(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	sources, err := loadSources(db)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	for _, source := range sources {
		state := computeSourceState(source, now)
		if state == "" || state == optional.GetOr(source.AnnouncedState, "") {
			continue
		}
		if err := db.Transaction(func(tx *gorm.DB) error { return announceState(tx, source, state, now) }); err != nil {
			return err
		}
	}
	return nil
}

// computeSourceState returns "" while a new source still has time for its first success.
func computeSourceState(source model.FeedSource, now time.Time) string {
	switch {
	case coverage.IsLive(source, now):
		return stateLive
	case computeDataAge(source, now) > source.ExpectedInterval():
		return stateDown
	default:
		return ""
	}
}

func announceState(tx *gorm.DB, source model.FeedSource, state string, now time.Time) error {
	if state == stateDown {
		if err := notifyPlatformAdmins(tx, source, now); err != nil {
			return err
		}
	}
	var siteIDs []uuid.UUID
	if err := coverage.QuerySitesInArea(tx, source.Area()).Pluck("id", &siteIDs).Error; err != nil {
		return fmt.Errorf("list sites of source %q: %w", source.Name, err)
	}
	if err := event.PublishSiteChanges(tx, siteIDs...); err != nil {
		return err
	}
	// This comes last because an ingest of the source waits for the row's lock.
	if err := tx.Model(&source).Update("announced_state", state).Error; err != nil {
		return fmt.Errorf("update announced_state of source %q: %w", source.Name, err)
	}
	return nil
}

func notifyPlatformAdmins(tx *gorm.DB, source model.FeedSource, now time.Time) error {
	var admins []model.User
	if err := tx.Find(&admins, "role = ? AND deleted_at IS NULL", api.RolePlatformAdmin).Error; err != nil {
		return fmt.Errorf("list platform admins: %w", err)
	}
	params := locale.Params{"Source": source.Label, "MinuteCount": int(math.Ceil(computeDataAge(source, now).Minutes()))}
	return notice.Enqueue(tx, now, string(source.Kind)+"_source_down", params, admins...)
}
