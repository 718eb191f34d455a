package alerting

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/clock"
	"fulmara/internal/database"
	"fulmara/internal/email"
	"fulmara/internal/model"
	"fulmara/internal/outbox"
	"fulmara/internal/push"
	"fulmara/internal/strikestore"
)

const maxDetailedAlerts = 20

// alertGroup is what one push or e-mail tells a user.
type alertGroup struct {
	user model.User
	// The group is the user's alerts with afterSequence < sequence <= lastSequence.
	afterSequence, lastSequence int64
	alertCount                  int
	// alerts holds the first maxDetailedAlerts: strikes, nearest first, then the other kinds.
	alerts []DetailedAlert
}

func (g alertGroup) buildQuery(tx *gorm.DB, channel channel) *gorm.DB {
	return QueryUserAlerts(tx, g.user).
		Where("sequence > ? AND sequence <= ?", g.afterSequence, g.lastSequence).Where(channel.requestColumn)
}

// Deliverer sends each user's pending alerts as one push or one e-mail.
type Deliverer struct {
	DB          *gorm.DB
	Clock       clock.Clock
	EmailSender email.Sender
	PushSender  push.Sender
}

// RegisterHandlers makes worker run the deliveries that CreateAlerts queues.
func (d Deliverer) RegisterHandlers(worker *outbox.Worker) {
	worker.RegisterHandler(getOutboxKind(pushChannel.name), outbox.PushQueue, d.buildHandler(pushChannel, d.sendPush))
	worker.RegisterHandler(getOutboxKind(emailChannel.name), outbox.EmailQueue, d.buildHandler(emailChannel, d.sendEmail))
}

func (d Deliverer) sendPush(ctx context.Context, group alertGroup) error {
	return d.PushSender.Send(ctx, push.Notification{UserID: group.user.ID, Message: composePush(group)})
}

func (d Deliverer) sendEmail(ctx context.Context, group alertGroup) error {
	if err := d.EmailSender.Send(ctx, composeEmail(group)); err != nil {
		return err
	}
	return group.buildQuery(d.DB.WithContext(ctx), emailChannel).Update("emailed", true).Error
}

func (d Deliverer) buildHandler(channel channel, send func(context.Context, alertGroup) error) outbox.Handler {
	return func(ctx context.Context, attempt outbox.Attempt) error {
		db := d.DB.WithContext(ctx)
		// An ingest in progress goes first. Its live alerts get the processor, and join this group.
		if err := database.LockShared(db, strikestore.LockKey); err != nil {
			return err
		}
		group, err := loadAlertGroup(db, channel, attempt)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil // The account is deleted, or an earlier attempt finished this delivery.
		}
		if err != nil {
			return err
		}
		var sendErr error
		if len(group.alerts) > 0 {
			sendErr = send(ctx, group)
		}
		if attempt.IsRetriedAfter(sendErr) {
			return sendErr
		}
		if err := d.closeGroup(db, channel, group, sendErr); err != nil {
			return err
		}
		return sendErr
	}
}

// closeGroup ends a delivery that succeeded, was rejected, or failed for the whole retry period.
// In the last case the alerts that joined the group since are queued again, for their own period.
func (d Deliverer) closeGroup(db *gorm.DB, channel channel, group alertGroup, sendErr error) error {
	now := d.Clock.Now()
	lastSequence := group.lastSequence
	if sendErr != nil && !errors.Is(sendErr, email.ErrRejected) {
		lastExpiredSequence, err := LoadLastSequence(db.Where("created_at <= ?", now.Add(-outbox.RetryPeriod)), group.user.ID)
		if err != nil {
			return err
		}
		lastSequence = max(group.afterSequence, lastExpiredSequence)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		return finishDelivery(tx, now, group.user.ID, channel, lastSequence)
	})
}

func loadAlertGroup(db *gorm.DB, channel channel, attempt outbox.Attempt) (alertGroup, error) {
	var userID uuid.UUID
	if err := attempt.DecodePayload(&userID); err != nil {
		return alertGroup{}, err
	}
	var cursor deliveryCursor
	err := db.Table("alert_delivery_cursors").Take(&cursor, "user_id = ? AND outbox_entry_id = ?", userID, attempt.EntryID).Error
	if err != nil {
		return alertGroup{}, fmt.Errorf("load %s cursor of user %s: %w", channel.name, userID, err)
	}
	group := alertGroup{afterSequence: cursor.LastSequence}
	if err := db.Take(&group.user, "id = ? AND deleted_at IS NULL", userID).Error; err != nil {
		return alertGroup{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	if group.lastSequence, err = LoadLastSequence(db, userID); err != nil {
		return alertGroup{}, err
	}
	group.alerts, err = LoadDetailedAlerts(group.buildQuery(db, channel).
		Order("details -> 'strike' -> 'nearestDistanceM', sequence").Limit(maxDetailedAlerts))
	group.alertCount = len(group.alerts)
	if err != nil || group.alertCount < maxDetailedAlerts {
		return group, err
	}
	if err := group.buildQuery(db, channel).Select("count(*)").Scan(&group.alertCount).Error; err != nil {
		return alertGroup{}, fmt.Errorf("count undelivered alerts of user %s: %w", userID, err)
	}
	return group, nil
}
