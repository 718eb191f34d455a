package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/strike"
)

const maxUnreadCount = 1000

// SummarizeUnreadAlerts counts the actor's newest unread alerts and picks the most urgent one.
func (s *Service) SummarizeUnreadAlerts(ctx context.Context, actor model.User) (api.UnreadAlerts, error) {
	db := s.DB.WithContext(ctx)
	lastSequence, err := alerting.LoadLastSequence(db, actor.ID)
	if err != nil {
		return api.UnreadAlerts{}, err
	}
	var unreadIDs []uuid.UUID
	err = alerting.QueryUserAlerts(db, actor).Where("read_at IS NULL AND sequence <= ?", lastSequence).
		Order("sequence DESC").Limit(maxUnreadCount).Pluck("id", &unreadIDs).Error
	if err != nil {
		return api.UnreadAlerts{}, fmt.Errorf("list unread alerts of user %s: %w", actor.ID, err)
	}
	urgency := gorm.Expr("CASE WHEN occurred_at >= ? THEN details -> 'strike' -> 'nearestDistanceM' END, sequence DESC",
		s.Clock.Now().Add(-strike.RecentPeriod))
	alerts, err := alerting.LoadDetailedAlerts(db.Table("alerts").
		Where("alerts.id = ANY(?)", database.Array(unreadIDs)).Order(clause.OrderBy{Expression: urgency}).Limit(1))

	unread := api.UnreadAlerts{Count: len(unreadIDs), LastSequence: lastSequence}
	if len(alerts) > 0 {
		unread.MostUrgent = new(alerts[0].ToAPI())
	}
	return unread, err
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
