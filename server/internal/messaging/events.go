package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

// The socket events that the server emits.
const (
	// MessageNew goes to every socket of each member, so that a new conversation's first message arrives.
	MessageNew = "message:new"
	// MessageRemoved carries a message whose content a moderator has removed.
	MessageRemoved = "message:removed"
	// ConversationChanged carries a conversation whose last message or unread count has changed.
	ConversationChanged = "conversation:changed"
	// ConversationRead carries a conversation that another member has read. Only its room gets it.
	ConversationRead = "conversation:read"
)

// LoadMessageEvents is the event.Loader of MessageNew and MessageRemoved.
func (s *Service) LoadMessageEvents(ctx context.Context, targets []event.Target) ([]event.Emission, error) {
	var rows []messageRow
	err := selectMessages(s.DB.WithContext(ctx)).Order("sequence").Find(&rows, "id = ANY(?)", database.Array(getRecordIDs(targets))).Error
	if err != nil {
		return nil, fmt.Errorf("load messages of %d event targets: %w", len(targets), err)
	}
	var emissions []event.Emission
	for _, row := range rows {
		for _, target := range targets {
			if target.RecordID == row.ID {
				emissions = append(emissions, event.Emission{UserID: target.UserID, Payload: row.toMessage(target.UserID)})
			}
		}
	}
	return emissions, nil
}

// LoadConversationEvents is the event.Loader of ConversationChanged.
func (s *Service) LoadConversationEvents(ctx context.Context, targets []event.Target) ([]event.Emission, error) {
	rowsByID, err := loadConversations(s.DB.WithContext(ctx), getRecordIDs(targets)...)
	if err != nil {
		return nil, err
	}
	var emissions []event.Emission
	for _, target := range targets {
		if conversation, isMember := rowsByID[target.RecordID].toConversation(target.UserID); isMember {
			emissions = append(emissions, event.Emission{UserID: target.UserID, Payload: conversation})
		}
	}
	return emissions, nil
}

// LoadRoomEvents is the event.Loader of ConversationRead.
func (s *Service) LoadRoomEvents(ctx context.Context, targets []event.Target) ([]event.Emission, error) {
	emissions, err := s.LoadConversationEvents(ctx, targets)
	for index, emission := range emissions {
		emissions[index].Room = GetRoomName(emission.Payload.(api.Conversation).ID)
	}
	return emissions, err
}

// GetRoomName returns the Socket.IO room of the sockets that have a conversation open.
func GetRoomName(conversationID uuid.UUID) string {
	return "conversation:" + conversationID.String()
}

func publishMessage(tx *gorm.DB, name string, message model.Message, userIDs []uuid.UUID) error {
	if err := publishEvent(tx, name, message.ID, userIDs); err != nil {
		return err
	}
	return publishEvent(tx, ConversationChanged, message.ConversationID, userIDs)
}

func publishEvent(tx *gorm.DB, name string, recordID uuid.UUID, userIDs []uuid.UUID) error {
	targets := make([]event.Target, len(userIDs))
	for index, userID := range userIDs {
		targets[index] = event.Target{UserID: userID, RecordID: recordID}
	}
	return event.Publish(tx, name, targets)
}

func getRecordIDs(targets []event.Target) []uuid.UUID {
	recordIDs := make([]uuid.UUID, len(targets))
	for index, target := range targets {
		recordIDs[index] = target.RecordID
	}
	return recordIDs
}
