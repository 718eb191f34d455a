package alerting

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/outbox"
)

// channel is a way to reach a user outside the app.
type channel struct {
	name string
	// requestColumn says which rows of the alerts table go out on the channel.
	requestColumn string
	// minInterval separates two deliveries to one user. The alerts in between are grouped.
	minInterval time.Duration
}

var (
	pushChannel  = channel{name: "push", requestColumn: "is_push_requested", minInterval: time.Minute}
	emailChannel = channel{name: "email", requestColumn: "is_email_requested", minInterval: 10 * time.Minute}
)

// deliveryCursor is a row of alert_delivery_cursors.
type deliveryCursor struct {
	UserID  uuid.UUID
	Channel string
	// LastSequence precedes the first alert that is still to deliver.
	LastSequence  int64
	NextSendAt    time.Time
	OutboxEntryID uuid.UUID
}

func getOutboxKind(channelName string) string {
	return "alerts:" + channelName
}

type deliveryRequest struct {
	userID      uuid.UUID
	channelName string
}

// listDeliveryRequests returns one request per user and requested channel.
func listDeliveryRequests(alerts []newAlert) []deliveryRequest {
	requests := map[deliveryRequest]bool{}
	for _, alert := range alerts {
		if alert.isPushRequested {
			requests[deliveryRequest{alert.userID, pushChannel.name}] = true
		}
		if alert.isEmailRequested {
			requests[deliveryRequest{alert.userID, emailChannel.name}] = true
		}
	}
	return slices.Collect(maps.Keys(requests))
}

// queueDeliveries writes an outbox entry for each request whose user has none queued on the channel.
// The upsert also locks the cursors that it leaves unchanged. A delivery that finishes meanwhile
// therefore waits for tx, and then finds the new alerts.
func queueDeliveries(tx *gorm.DB, now time.Time, requests []deliveryRequest, afterSequence int64) error {
	if len(requests) == 0 {
		return nil
	}
	var queuedCursors []deliveryCursor
	err := tx.Raw(`
		INSERT INTO alert_delivery_cursors AS stored (next_send_at, last_sequence, outbox_entry_id, user_id, channel)
		SELECT ?, ?, * FROM unnest(?::uuid[], ?::uuid[], ?::text[])
		ON CONFLICT (user_id, channel) DO UPDATE SET
			outbox_entry_id = excluded.outbox_entry_id,
			last_sequence = CASE WHEN stored.outbox_entry_id IS NULL THEN excluded.last_sequence ELSE stored.last_sequence END
		WHERE NOT EXISTS (SELECT FROM outbox_entries WHERE id = stored.outbox_entry_id AND failed_at IS NULL)
		RETURNING user_id, channel, next_send_at, outbox_entry_id`,
		now, afterSequence,
		database.Column(requests, func(deliveryRequest) uuid.UUID { return generateOrderedID() }),
		database.Column(requests, func(request deliveryRequest) uuid.UUID { return request.userID }),
		database.Column(requests, func(request deliveryRequest) string { return request.channelName }),
	).Scan(&queuedCursors).Error
	if err != nil {
		return fmt.Errorf("queue %d alert deliveries: %w", len(requests), err)
	}
	entries := make([]outbox.Entry, len(queuedCursors))
	for index, cursor := range queuedCursors {
		entries[index] = outbox.Entry{
			ID: cursor.OutboxEntryID, Kind: getOutboxKind(cursor.Channel), Payload: cursor.UserID, SendAt: cursor.NextSendAt,
		}
	}
	return outbox.Enqueue(tx, now, entries)
}

// finishDelivery starts the channel's interval, and queues the user's alerts after lastSequence.
func finishDelivery(tx *gorm.DB, now time.Time, userID uuid.UUID, channel channel, lastSequence int64) error {
	err := tx.Exec("UPDATE alert_delivery_cursors SET outbox_entry_id = NULL, next_send_at = ? WHERE user_id = ? AND channel = ?",
		now.Add(channel.minInterval), userID, channel.name).Error
	if err != nil {
		return fmt.Errorf("finish %s delivery to user %s: %w", channel.name, userID, err)
	}
	var remainingCount int64
	err = tx.Table("alerts").Where("user_id = ? AND sequence > ?", userID, lastSequence).
		Where(channel.requestColumn).Count(&remainingCount).Error
	if err != nil {
		return fmt.Errorf("count undelivered alerts of user %s: %w", userID, err)
	}
	if remainingCount == 0 {
		return nil
	}
	return queueDeliveries(tx, now, []deliveryRequest{{userID, channel.name}}, lastSequence)
}
