package alert

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/schedule"
)

const (
	dueNoticeDays = 30
	// Small transactions keep the alerting lock free for strikes.
	dueBatchSize = 500
)

// dueNotice is an alert that a site has not had yet for one of its due dates.
type dueNotice struct {
	SiteID           uuid.UUID
	TimeZone         string
	DueOn            time.Time
	IsLate           bool
	DeduplicationKey string
}

func (n dueNotice) isCurrent(now time.Time) bool {
	remainingDays := schedule.CountDays(schedule.GetToday(now, n.TimeZone), n.DueOn)
	if n.IsLate {
		return remainingDays < 0
	}
	return remainingDays >= 0 && remainingDays <= dueNoticeDays
}

// CreateDueAlerts alerts a site twice for each due date of its installations: 30 days before, and
// on the first day late.
func (s *Service) CreateDueAlerts(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	// No time zone is more than one day ahead of UTC.
	latestToday := schedule.GetToday(now, "UTC").AddDate(0, 0, 1)
	var notices []dueNotice
	err := db.Raw(`
		SELECT DISTINCT site_id, time_zone, next_inspection_on AS due_on, is_late, deduplication_key
		FROM installations
		JOIN sites ON sites.id = site_id
		JOIN (VALUES ('due', false, daterange(?, ?, '[]')), ('late', true, daterange(NULL, ?)))
			AS stages (stage, is_late, due_dates) ON next_inspection_on <@ due_dates
		CROSS JOIN concat(stage, ':', to_char(next_inspection_on, 'YYYY-MM-DD')) AS notices (deduplication_key)
		WHERE NOT EXISTS (
			SELECT FROM site_events
			WHERE site_events.site_id = sites.id AND site_events.deduplication_key = notices.deduplication_key)`,
		latestToday.AddDate(0, 0, -2), latestToday.AddDate(0, 0, dueNoticeDays), latestToday).Scan(&notices).Error
	if err != nil {
		return fmt.Errorf("list due inspections: %w", err)
	}

	var events []model.SiteEvent
	for _, notice := range notices {
		if notice.isCurrent(now) {
			events = append(events, model.SiteEvent{
				SiteID: notice.SiteID, Kind: api.SiteEventKindDue, OccurredAt: now, DeduplicationKey: &notice.DeduplicationKey,
				Details: api.SiteEventDetails{Due: &api.DueDetails{DueOn: api.Date{Time: notice.DueOn}, IsLate: notice.IsLate}},
			})
		}
	}
	for batch := range slices.Chunk(events, dueBatchSize) {
		if err := db.Transaction(func(tx *gorm.DB) error { return alerting.CreateAlerts(tx, now, batch) }); err != nil {
			return err
		}
	}
	return nil
}
