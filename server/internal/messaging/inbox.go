package messaging

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/inbox"
	"fulmara/internal/model"
)

// MarkRead records that the actor has read the messages up to sequence. The position never moves back.
func (s *Service) MarkRead(ctx context.Context, actor model.User, conversationID uuid.UUID, sequence int) (api.Conversation, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		conversation, err := lockConversation(tx, actor, conversationID)
		if err != nil {
			return err
		}
		sequence = min(sequence, conversation.LastSequence)
		entry := tx.Table("inbox_entries").Where("conversation_id = ? AND user_id = ?", conversationID, actor.ID).Session(&gorm.Session{})
		update := entry.Where("read_sequence <= ?", sequence).Update("read_sequence", sequence)
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		if err := inbox.RecountUnreadMessages(entry); err != nil {
			return err
		}
		return publishReading(tx, conversationID, actor.ID)
	})
	if err != nil {
		return api.Conversation{}, fmt.Errorf("mark conversation %s as read: %w", conversationID, err)
	}
	return s.GetConversation(ctx, actor, conversationID)
}

func publishReading(tx *gorm.DB, conversationID, readerID uuid.UUID) error {
	memberIDs, err := access.ListConversationMemberIDs(tx, conversationID)
	if err != nil {
		return err
	}
	if err := publishEvent(tx, ConversationChanged, conversationID, []uuid.UUID{readerID}); err != nil {
		return err
	}
	otherIDs := slices.DeleteFunc(memberIDs, func(memberID uuid.UUID) bool { return memberID == readerID })
	return publishEvent(tx, ConversationRead, conversationID, otherIDs)
}

// addToInboxes moves the conversation to the top for its sender and recipients, and counts the
// message as unread for the recipients. Only the first unread message schedules a reminder.
func addToInboxes(tx *gorm.DB, message model.Message, recipientIDs []uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO inbox_entries AS stored (conversation_id, active_at, read_sequence, user_id, unread_count, remind_at)
		SELECT ?, ?, 0, member.* FROM (
			SELECT unnest(?::uuid[]), 1, ?::timestamptz
			UNION ALL
			SELECT ?, 0, NULL
		) AS member
		ON CONFLICT (conversation_id, user_id) DO UPDATE SET
			active_at = excluded.active_at,
			unread_count = stored.unread_count + excluded.unread_count,
			remind_at = CASE WHEN stored.unread_count = 0 THEN excluded.remind_at ELSE stored.remind_at END`,
		message.ConversationID, message.SentAt,
		database.Array(recipientIDs), message.SentAt.Add(reminderDelay),
		message.SenderID).Error
	if err != nil {
		return fmt.Errorf("add message %s to inboxes: %w", message.ID, err)
	}
	return nil
}
