package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

const maxUnreadCount = 1000

// CountUnreadAlerts counts the actor's unread alerts, up to maxUnreadCount.
func (s *Service) CountUnreadAlerts(ctx context.Context, actor model.User) (api.UnreadAlerts, error) {
	db := s.DB.WithContext(ctx)
	lastSequence, err := alerting.LoadLastSequence(db, actor.ID)
	if err != nil {
		return api.UnreadAlerts{}, err
	}
	unread := api.UnreadAlerts{LastSequence: lastSequence}
	unreadAlerts := alerting.QueryUserAlerts(db, actor).Select("1").
		Where("read_at IS NULL AND sequence <= ?", lastSequence).Limit(maxUnreadCount)
	if err := db.Raw("SELECT count(*) FROM (?) AS unread", unreadAlerts).Scan(&unread.Count).Error; err != nil {
		return api.UnreadAlerts{}, fmt.Errorf("count unread alerts of user %s: %w", actor.ID, err)
	}
	return unread, nil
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
