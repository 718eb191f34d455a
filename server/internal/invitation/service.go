// Package invitation invites people to a company or a site with a code sent by e-mail.
package invitation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/clock"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/page"
	"fulmara/internal/ratelimit"
)

// Service manages invitations.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Codes   auth.Codes
	Limiter ratelimit.Limiter
}

// ListInvitations returns the pending invitations to a site or to the actor's company.
func (s *Service) ListInvitations(ctx context.Context, actor model.User, params api.ListInvitationsParams) (api.InvitationPage, error) {
	request, err := page.Parse[string](params.Limit, params.Cursor)
	if err != nil {
		return api.InvitationPage{}, err
	}
	query, err := scopeToTarget(s.DB.WithContext(ctx), actor, params.SiteID)
	if err != nil {
		return api.InvitationPage{}, err
	}
	if request.After != nil {
		query = query.Where("email > ?", *request.After)
	}
	var invitations []model.Invitation
	if err := query.Order("email").Limit(request.QueryLimit()).Find(&invitations, "accepted_at IS NULL").Error; err != nil {
		return api.InvitationPage{}, fmt.Errorf("list invitations: %w", err)
	}

	invitations, nextCursor := page.Trim(request, invitations, func(row model.Invitation) string { return row.Email })
	items := make([]api.Invitation, len(invitations))
	for index, invitation := range invitations {
		items[index] = s.convertInvitation(invitation)
	}
	return api.InvitationPage{Items: items, NextCursor: nextCursor}, nil
}

func scopeToTarget(db *gorm.DB, actor model.User, siteID *uuid.UUID) (*gorm.DB, error) {
	if siteID != nil {
		_, err := access.RequireSite(db, actor, *siteID, access.Manage)
		return db.Where("site_id = ?", siteID), err
	}
	companyID, err := access.RequireCompanyAdmin(actor)
	return db.Where("company_id = ?", companyID), err
}

// CancelInvitation deletes a pending invitation, so that its code stops working.
func (s *Service) CancelInvitation(ctx context.Context, actor model.User, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, _, err := lockInvitation(tx, actor, id); err != nil {
			return err
		}
		return tx.Delete(&model.Invitation{}, "id = ?", id).Error
	})
}

// target is what an invitation is for: the actor's company or, when site is set, that site.
type target struct {
	companyID *uuid.UUID
	site      *model.Site
}

// lockTarget checks that the actor manages the site or, without siteID, their company.
func lockTarget(tx *gorm.DB, actor model.User, siteID *uuid.UUID) (target, error) {
	if siteID != nil {
		site, err := membership.LockSite(tx, actor, *siteID, access.Manage)
		return target{site: &site}, err
	}
	companyID, err := membership.LockAdministeredCompany(tx, actor)
	return target{companyID: &companyID}, err
}

// lockInvitation returns a pending invitation that the actor manages, with its locked target.
func lockInvitation(tx *gorm.DB, actor model.User, id uuid.UUID) (model.Invitation, target, error) {
	var invitation model.Invitation
	if err := tx.Take(&invitation, "id = ? AND (site_id IS NOT NULL OR company_id = ?)", id, actor.CompanyID).Error; err != nil {
		return invitation, target{}, fmt.Errorf("load invitation %s: %w", id, err)
	}
	lockedTarget, err := lockTarget(tx, actor, invitation.SiteID)
	if err != nil {
		return invitation, target{}, err
	}
	// It can be accepted while this transaction waits for the lock.
	if err := tx.Take(&invitation).Error; err != nil {
		return invitation, target{}, fmt.Errorf("reload invitation %s: %w", id, err)
	}
	if invitation.AcceptedAt != nil {
		return invitation, target{}, apperror.Conflict("invitation_accepted")
	}
	return invitation, lockedTarget, nil
}

func (s *Service) convertInvitation(invitation model.Invitation) api.Invitation {
	return api.Invitation{
		ID:        invitation.ID,
		Kind:      invitation.Kind,
		Email:     invitation.Email,
		SiteID:    invitation.SiteID,
		CreatedAt: invitation.CreatedAt,
		ExpiresAt: invitation.ExpiresAt,
		IsExpired: invitation.IsExpired(s.Clock.Now()),
	}
}

// DeleteExpired removes the invitations, accepted or not, that expired more than retention ago.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.Invitation{}, "expires_at < ?", s.Clock.Now().Add(-retention)).Error
}
