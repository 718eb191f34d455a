package messaging

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/ratelimit"
)

var sendRule = ratelimit.Rule{Name: "send_message", MaxCount: 60, Window: time.Minute}

// SendMessage stores and announces a message, and reports whether it is new and not a repeat.
// The REST route and the socket event both call it, so they apply the same rules.
func (s *Service) SendMessage(ctx context.Context, actor model.User, input api.MessageInput) (_ api.Message, isCreated bool, _ error) {
	if strings.TrimSpace(input.Body) == "" && len(optional.GetList(input.PhotoIds)) == 0 && input.ReportID == nil {
		return api.Message{}, false, apperror.Invalid("message_empty").WithField("body", "required")
	}
	if err := s.consumeSendAttempt(ctx, actor); err != nil {
		return api.Message{}, false, err
	}
	db := s.DB.WithContext(ctx)
	messageID := idempotency.ResolveID(input.ID)
	err := db.Transaction(func(tx *gorm.DB) error {
		conversation, err := lockConversation(tx, actor, input.ConversationID)
		if err != nil {
			return err
		}
		isRepeat, err := idempotency.BeginCreate(tx, actor, messageID, input)
		if isRepeat || err != nil {
			return err
		}
		isCreated = true
		return s.createMessage(tx, actor, conversation, messageID, input)
	})
	if err != nil {
		return api.Message{}, false, err
	}
	row, err := loadMessage(db, messageID)
	return row.toMessage(actor.ID), isCreated, err
}

func (s *Service) consumeSendAttempt(ctx context.Context, actor model.User) error {
	err := s.Limiter.ConsumeAttempt(ctx, sendRule, actor.ID.String())
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal.WithMessage("too_many_messages")
	}
	return err
}

func (s *Service) createMessage(tx *gorm.DB, sender model.User, conversation model.Conversation, messageID uuid.UUID, input api.MessageInput) error {
	audience, err := resolveAudience(tx, sender, conversation)
	if err != nil {
		return err
	}
	message := model.Message{
		ID:             messageID,
		ConversationID: conversation.ID,
		Sequence:       conversation.LastSequence + 1,
		SenderID:       sender.ID,
		Body:           strings.TrimSpace(input.Body),
		ReportID:       input.ReportID,
		HiddenFromIDs:  audience.hiddenFromIDs,
		SentAt:         s.Clock.Now(),
	}
	if input.QuoteRequest != nil {
		if message.QuoteRequest, err = buildQuoteRequest(tx, sender, conversation, *input.QuoteRequest); err != nil {
			return err
		}
	}
	if input.ReportID != nil {
		if err := shareReport(tx, sender, *input.ReportID, audience.recipientIDs); err != nil {
			return err
		}
	}
	if err := appendMessage(tx, message); err != nil {
		return fmt.Errorf("store message %s: %w", messageID, err)
	}
	if err := attachPhotos(tx, message, optional.GetList(input.PhotoIds)); err != nil {
		return err
	}
	if err := addToInboxes(tx, message, audience.recipientIDs); err != nil {
		return err
	}
	return publishMessage(tx, MessageNew, message, append(audience.recipientIDs, sender.ID))
}

func appendMessage(tx *gorm.DB, message model.Message) error {
	if err := tx.Create(&message).Error; err != nil {
		return err
	}
	return tx.Exec("UPDATE conversations SET last_sequence = ? WHERE id = ?", message.Sequence, message.ConversationID).Error
}
