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
	"fulmara/internal/model"
)

// MarkRead records that the actor has read the messages up to sequence. The position never moves back.
func (s *Service) MarkRead(ctx context.Context, actor model.User, conversationID uuid.UUID, sequence int) (api.Conversation, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		conversation, err := lockConversation(tx, actor, conversationID)
		if err != nil {
			return err
		}
		update := tx.Exec(`
			UPDATE inbox_entries SET
				read_sequence = @sequence,
				unread_count = LEAST(unread_count, later.message_count),
				remind_at = CASE WHEN later.message_count > 0 THEN remind_at END
			FROM (
				SELECT count(*) AS message_count FROM messages
				WHERE conversation_id = @conversation AND sequence > @sequence AND sender_id <> @reader
					AND jsonb_exists(hidden_from_ids, @reader) IS NOT TRUE
			) AS later
			WHERE conversation_id = @conversation AND user_id = @reader AND read_sequence <= @sequence`,
			map[string]any{"conversation": conversationID, "reader": actor.ID, "sequence": min(sequence, conversation.LastSequence)})
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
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
