package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

const (
	maxUnreadCount = 100
	// The most urgent alert is one of this many newest unread alerts.
	maxUrgencyCandidates = 1000
)

// SummarizeUnreadAlerts counts the actor's unread alerts and picks the most urgent one.
func (s *Service) SummarizeUnreadAlerts(ctx context.Context, actor model.User) (api.UnreadAlerts, error) {
	db := s.DB.WithContext(ctx)
	lastSequence, err := alerting.LoadLastSequence(db, actor.ID)
	if err != nil {
		return api.UnreadAlerts{}, err
	}
	isUnread := gorm.Expr("read_at IS NULL AND sequence <= ?", lastSequence)
	var unreadCount int64
	err = db.Table("(?) AS unread", alerting.QueryUserAlerts(db, actor).Where(isUnread).Limit(maxUnreadCount)).Count(&unreadCount).Error
	if err != nil {
		return api.UnreadAlerts{}, fmt.Errorf("count unread alerts of user %s: %w", actor.ID, err)
	}
	alerts, err := alerting.LoadDetailedAlerts(db.Table("alerts").Where("alerts.id = (?)", s.queryMostUrgentID(db, actor, isUnread)))
	unread := api.UnreadAlerts{Count: int(unreadCount), LastSequence: lastSequence}
	if len(alerts) > 0 {
		unread.MostUrgent = new(alerts[0].ToAPI())
	}
	return unread, err
}

// queryMostUrgentID ranks the candidates first, so that access is only checked until one is readable.
func (s *Service) queryMostUrgentID(db *gorm.DB, actor model.User, isUnread clause.Expr) *gorm.DB {
	candidates := db.Table("alerts").Select("id, site_id, event_id, sequence, created_at").
		Where("user_id = ?", actor.ID).Where(isUnread).Order("sequence DESC").Limit(maxUrgencyCandidates)
	startTime := s.Clock.Now().Add(-strikestore.RecentPeriod)
	ranked := db.Raw(`
		SELECT id, site_id, sequence, CASE WHEN created_at >= ? THEN (
			SELECT (details -> 'strike' -> 'nearestDistanceM')::float8 FROM site_events WHERE id = event_id AND occurred_at >= ?
		) END AS distance_m
		FROM (?) AS candidates ORDER BY distance_m, sequence DESC LIMIT ?`,
		startTime, startTime, candidates, maxUrgencyCandidates)
	return db.Table("(?) AS ranked", ranked).Select("id").Scopes(access.ScopeToSitesPerRow(actor, "ranked.site_id")).
		Order("distance_m, sequence DESC").Limit(1)
}

// MarkAlertRead marks one alert as read, on all the actor's devices.
func (s *Service) MarkAlertRead(ctx context.Context, actor model.User, alertID uuid.UUID) (alert api.Alert, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if alert, err = loadAlert(tx, actor, alertID); err != nil || alert.ReadAt != nil {
			return err
		}
		alert.ReadAt = new(s.Clock.Now())
		if err := tx.Model(&model.Alert{ID: alertID}).Update("read_at", alert.ReadAt).Error; err != nil {
			return fmt.Errorf("mark alert %s as read: %w", alertID, err)
		}
		if err := event.Publish(tx, alerting.ChangedEvent, []event.Target{{UserID: actor.ID, RecordID: alertID}}); err != nil {
			return err
		}
		return event.Publish(tx, event.SiteChanged, []event.Target{{UserID: actor.ID, RecordID: alert.SiteID}})
	})
	return alert, err
}

// MarkAlertsRead marks the actor's alerts up to lastSequence as read.
func (s *Service) MarkAlertsRead(ctx context.Context, actor model.User, lastSequence int64) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&model.Alert{}).Where("user_id = ? AND read_at IS NULL AND sequence <= ?", actor.ID, lastSequence).
			Update("read_at", s.Clock.Now()).Error
		if err != nil {
			return fmt.Errorf("mark the alerts of user %s as read: %w", actor.ID, err)
		}
		return event.PublishToUsers(tx, event.SyncRequired, actor.ID)
	})
}
