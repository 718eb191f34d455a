package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
	"fulmara/internal/textfold"
)

const (
	validityDayCount = 7
	validity         = validityDayCount * 24 * time.Hour
	// With validity, this keeps an address for less than the 30 days allowed after an account's deletion.
	retention = 21 * 24 * time.Hour
)

// Anyone can sign up, so the limit keeps an account from using invitations as bulk mail.
var sendingRule = ratelimit.Rule{Name: "invitation_sending", MaxCount: 120, Window: 24 * time.Hour}

// CreateInvitation stores an invitation and e-mails its code.
func (s *Service) CreateInvitation(ctx context.Context, actor model.User, input api.InvitationInput) (result api.Invitation, isRepeat bool, err error) {
	if err := validateKind(input); err != nil {
		return api.Invitation{}, false, err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, sendingRule, actor.ID.String()); err != nil {
		return api.Invitation{}, false, err
	}
	invitation := model.Invitation{
		ID:       idempotency.ResolveID(input.ID),
		Kind:     input.Kind,
		SiteID:   input.SiteID,
		Email:    textfold.NormalizeEmail(input.Email),
		Language: actor.Language,
	}
	if input.Language != nil {
		invitation.Language = *input.Language
	}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockedTarget, err := lockTarget(tx, actor, input.SiteID)
		if err != nil {
			return err
		}
		if isRepeat, err = idempotency.BeginCreate(tx, actor, invitation.ID, input); err != nil {
			return err
		}
		if isRepeat {
			return tx.Take(&invitation).Error
		}
		invitation.CompanyID = lockedTarget.companyID
		if err := s.requireSendable(tx, actor, lockedTarget, invitation); err != nil {
			return err
		}
		code := s.issueCode(&invitation, actor)
		if err := tx.Create(&invitation).Error; err != nil {
			return fmt.Errorf("create invitation %s: %w", invitation.ID, err)
		}
		return s.enqueueEmail(tx, actor, invitation, code)
	})
	return s.convertInvitation(invitation), isRepeat, err
}

// ResendInvitation e-mails a new code in the actor's name. The previous code stops working.
func (s *Service) ResendInvitation(ctx context.Context, actor model.User, id uuid.UUID) (result api.Invitation, err error) {
	if err := s.Limiter.ConsumeAttempt(ctx, sendingRule, actor.ID.String()); err != nil {
		return api.Invitation{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		invitation, lockedTarget, err := lockInvitation(tx, actor, id)
		if err != nil {
			return err
		}
		if err := s.requireSendable(tx, actor, lockedTarget, invitation); err != nil {
			return err
		}
		code := s.issueCode(&invitation, actor)
		if err := tx.Select("inviter_id", "code_hash", "expires_at").Updates(&invitation).Error; err != nil {
			return fmt.Errorf("replace code of invitation %s: %w", id, err)
		}
		result = s.convertInvitation(invitation)
		return s.enqueueEmail(tx, actor, invitation, code)
	})
	return result, err
}

func (s *Service) issueCode(invitation *model.Invitation, inviter model.User) string {
	code, hash := s.Codes.GenerateCode()
	invitation.CodeHash = hash
	invitation.InviterID = inviter.ID
	invitation.ExpiresAt = s.Clock.Now().Add(validity)
	return code
}
