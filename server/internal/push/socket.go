package push

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/clock"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

// NewEvent is the socket event that carries an api.PushMessage.
const NewEvent = "push:new"

const messageRetention = 10 * time.Minute

// SocketSender is a Sender that reaches the devices whose socket is connected to any instance.
type SocketSender struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Send implements Sender. It stores the message, because an event between instances carries only ids.
func (s SocketSender) Send(ctx context.Context, notification Notification) error {
	message := model.PushMessage{
		ID: uuid.New(), UserID: notification.UserID, Content: notification.Message, CreatedAt: s.Clock.Now(),
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&message).Error; err != nil {
			return fmt.Errorf("store push message for user %s: %w", message.UserID, err)
		}
		return event.Publish(tx, NewEvent, []event.Target{{UserID: message.UserID, RecordID: message.ID}})
	})
}

// LoadMessages is the event.Loader of NewEvent.
func (s SocketSender) LoadMessages(ctx context.Context, targets []event.Target) ([]event.Emission, error) {
	var messages []model.PushMessage
	messageIDs := database.Column(targets, func(target event.Target) uuid.UUID { return target.RecordID })
	if err := s.DB.WithContext(ctx).Order("created_at").Find(&messages, "id = ANY(?)", messageIDs).Error; err != nil {
		return nil, fmt.Errorf("load %d push messages: %w", len(targets), err)
	}
	emissions := make([]event.Emission, len(messages))
	for index, message := range messages {
		emissions[index] = event.Emission{UserID: message.UserID, Payload: message.Content}
	}
	return emissions, nil
}

// DeleteOldMessages removes the messages that every instance has had the time to load.
func (s SocketSender) DeleteOldMessages(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.PushMessage{}, "created_at < ?", s.Clock.Now().Add(-messageRetention)).Error
}
