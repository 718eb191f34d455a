package messaging

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
)

// Enough to compare quotes, and too few to write to the whole directory.
const maxCompaniesContactedPerDay = 20

// OpenConversation returns the conversation between the actor and the parties of input, and
// whether it had to be created.
func (s *Service) OpenConversation(ctx context.Context, actor model.User, input api.ConversationInput) (_ api.Conversation, isCreated bool, _ error) {
	conversationID := idempotency.ResolveID(input.ID)
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		parties, err := resolveParties(tx, actor, input)
		if err != nil {
			return err
		}
		if err := database.Lock(tx, "conversation:"+parties.getKey()); err != nil {
			return err
		}
		var existingIDs []uuid.UUID
		if err := tx.Table("conversations").Where("party_key = ?", parties.getKey()).Pluck("id", &existingIDs).Error; err != nil {
			return fmt.Errorf("find conversation %s: %w", parties.getKey(), err)
		}
		if len(existingIDs) > 0 {
			conversationID = existingIDs[0]
			return nil
		}
		isCreated = true
		return s.createConversation(tx, actor, conversationID, parties)
	})
	if err != nil {
		return api.Conversation{}, false, err
	}
	conversation, err := s.GetConversation(ctx, actor, conversationID)
	return conversation, isCreated, err
}

func (s *Service) createConversation(tx *gorm.DB, actor model.User, conversationID uuid.UUID, parties parties) error {
	if parties.kind == api.ConversationKindCompany {
		if err := s.requireCompanyContactQuota(tx, actor); err != nil {
			return err
		}
	}
	err := tx.Create(&model.Conversation{
		ID:        conversationID,
		Kind:      parties.kind,
		PartyKey:  parties.getKey(),
		SiteID:    parties.siteID,
		CompanyID: parties.companyID,
		CreatorID: &actor.ID,
	}).Error
	if err != nil {
		return fmt.Errorf("create conversation %s: %w", conversationID, err)
	}
	return tx.Exec("INSERT INTO conversation_participants (conversation_id, user_id) SELECT ?, unnest(?::uuid[])",
		conversationID, database.Array(parties.userIDs)).Error
}

func (s *Service) requireCompanyContactQuota(tx *gorm.DB, actor model.User) error {
	if err := database.Lock(tx, "company-contacts:"+actor.ID.String()); err != nil {
		return err
	}
	var contactCount int64
	err := tx.Model(&model.Conversation{}).
		Where("creator_id = ? AND kind = ?", actor.ID, api.ConversationKindCompany).
		Where("created_at > ?", s.Clock.Now().Add(-24*time.Hour)).
		Count(&contactCount).Error
	if err != nil {
		return fmt.Errorf("count companies contacted by user %s: %w", actor.ID, err)
	}
	if contactCount >= maxCompaniesContactedPerDay {
		return apperror.RateLimited().WithMessage("too_many_conversations")
	}
	return nil
}
