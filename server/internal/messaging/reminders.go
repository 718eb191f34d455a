package messaging

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/email"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/outbox"
)

const (
	reminderDelay     = 15 * time.Minute
	reminderBatchSize = 2000
)

// SendReminders e-mails the members who have left a message unread for reminderDelay, once per
// conversation until they read it. The e-mail holds no message text.
func (s *Service) SendReminders(ctx context.Context) error {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var reminders []struct {
			model.User
			ConversationID uuid.UUID
		}
		err := tx.Raw(`
			UPDATE inbox_entries SET remind_at = NULL FROM users
			WHERE users.id = user_id AND (conversation_id, user_id) IN (
				SELECT conversation_id, user_id FROM inbox_entries
				WHERE remind_at <= ? ORDER BY remind_at LIMIT ? FOR UPDATE SKIP LOCKED
			)
			RETURNING users.*, conversation_id`, now, reminderBatchSize).Scan(&reminders).Error
		if err != nil {
			return fmt.Errorf("claim due reminders: %w", err)
		}

		conversationIDs := make([]uuid.UUID, len(reminders))
		for index, reminder := range reminders {
			conversationIDs[index] = reminder.ConversationID
		}
		rowsByID, err := loadConversations(tx, conversationIDs...)
		if err != nil {
			return err
		}
		var emails []email.Message
		for _, reminder := range reminders {
			if conversation, isMember := rowsByID[reminder.ConversationID].toConversation(reminder.ID); isMember {
				emails = append(emails, composeReminder(reminder.User, conversation))
			}
		}
		return outbox.EnqueueEmails(tx, now, emails...)
	})
}

func composeReminder(recipient model.User, conversation api.Conversation) email.Message {
	params := locale.Params{"Count": conversation.UnreadCount}
	translate := func(name string) string {
		return locale.Translate(recipient.Language, "messaging.reminder."+name, params)
	}
	return email.Message{
		To:       recipient.Email,
		Language: string(recipient.Language),
		Subject:  translate("subject"),
		Items:    []email.Item{{Title: conversation.Title}},
		Action:   &email.Link{Label: translate("action"), URL: "fulmara://conversations/" + conversation.ID.String()},
		Footer:   translate("footer"),
	}
}
