package invitation

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
)

var codeFailures = ratelimit.Rule{Name: "invitation_code", MaxCount: 10, Window: 15 * time.Minute}

// PreviewInvitation returns what a code offers the actor, without using it.
func (s *Service) PreviewInvitation(ctx context.Context, actor model.User, code string) (api.InvitationSummary, error) {
	return s.redeemCode(ctx, actor, code, membership.Redemption.FindInvitation)
}

// AcceptInvitation uses a code and gives the actor the role that it offers.
func (s *Service) AcceptInvitation(ctx context.Context, actor model.User, code string) (api.InvitationSummary, error) {
	return s.redeemCode(ctx, actor, code, membership.Redemption.AcceptInvitation)
}

type redeemFunc func(membership.Redemption, *gorm.DB) (model.Invitation, error)

func (s *Service) redeemCode(ctx context.Context, actor model.User, code string, redeem redeemFunc) (summary api.InvitationSummary, err error) {
	if err := s.Limiter.ConsumeAttempt(ctx, codeFailures, actor.ID.String()); err != nil {
		return summary, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := membership.LockActor(tx, actor)
		if err != nil {
			return err
		}
		redemption := membership.Redemption{User: user, CodeHash: s.Codes.HashCode(code), Field: "code", Now: s.Clock.Now()}
		invitation, err := redeem(redemption, tx)
		if err != nil {
			return err
		}
		summary, err = loadSummary(tx, invitation)
		return err
	})
	if err != nil {
		return summary, err
	}
	return summary, s.Limiter.RefundAttempt(ctx, codeFailures, actor.ID.String())
}

func loadSummary(tx *gorm.DB, invitation model.Invitation) (api.InvitationSummary, error) {
	var summary api.InvitationSummary
	err := tx.Raw(`
		SELECT kind, site_id, users.display_name AS inviter_name, COALESCE(companies.name, sites.name) AS target_name
		FROM invitations
		JOIN users ON users.id = invitations.inviter_id
		LEFT JOIN companies ON companies.id = invitations.company_id
		LEFT JOIN sites ON sites.id = invitations.site_id
		WHERE invitations.id = ?`, invitation.ID).Take(&summary).Error
	if err != nil {
		return summary, fmt.Errorf("load summary of invitation %s: %w", invitation.ID, err)
	}
	return summary, nil
}
