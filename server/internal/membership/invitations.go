package membership

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// Redemption is a user's attempt to use an invitation code.
type Redemption struct {
	User     model.User
	CodeHash []byte
	// Field names the code in a validation error.
	Field string
	Now   time.Time
}

// FindInvitation returns the pending invitation that has the code and is meant for the user.
func (r Redemption) FindInvitation(tx *gorm.DB) (model.Invitation, error) {
	var invitation model.Invitation
	err := tx.Take(&invitation, "code_hash = ?", r.CodeHash).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return invitation, auth.NewCodeError(r.Field, "code_invalid")
	case err != nil:
		return invitation, fmt.Errorf("find invitation by code: %w", err)
	case invitation.AcceptedAt != nil:
		return invitation, auth.NewCodeError(r.Field, "code_used")
	case invitation.IsExpired(r.Now):
		return invitation, auth.NewCodeError(r.Field, "code_expired")
	case invitation.Email != r.User.Email:
		return invitation, auth.NewCodeError(r.Field, "code_for_other_email")
	}
	return invitation, r.requireAccountType(invitation.Kind)
}

func (r Redemption) requireAccountType(kind api.InvitationKind) error {
	switch kind {
	case api.InvitationKindTechnician, api.InvitationKindCompanyAdmin, api.InvitationKindSiteProfessional:
		if !r.User.IsProfessional() {
			return auth.NewCodeError(r.Field, "code_for_professional")
		}
	case api.InvitationKindSiteCompany:
		if r.User.Role != api.RoleCompanyAdmin {
			return auth.NewCodeError(r.Field, "code_for_company_admin")
		}
	case api.InvitationKindSiteCustomer:
		if r.User.IsProfessional() {
			return auth.NewCodeError(r.Field, "code_for_customer")
		}
	}
	return nil
}

// AcceptInvitation uses the code and gives the user, who is locked or new, the role that it offers.
func (r Redemption) AcceptInvitation(tx *gorm.DB) (model.Invitation, error) {
	invitation, err := r.FindInvitation(tx)
	if err != nil {
		return invitation, err
	}
	if invitation.CompanyID != nil {
		return invitation, r.joinCompany(tx, invitation)
	}
	return invitation, r.joinSite(tx, invitation)
}

func (r Redemption) joinCompany(tx *gorm.DB, invitation model.Invitation) error {
	if err := plan.ReserveSeats(tx, *invitation.CompanyID, 1); err != nil {
		return err
	}
	if err := r.consumeCode(tx); err != nil {
		return err
	}
	if r.User.CompanyID != nil {
		if err := r.closeUnusedCompany(tx); err != nil {
			return err
		}
	}
	role := api.RoleTechnician
	if invitation.Kind == api.InvitationKindCompanyAdmin {
		role = api.RoleCompanyAdmin
	}
	return AddCompanyMember(tx, r.Now, r.User.ID, *invitation.CompanyID, role)
}

// closeUnusedCompany lets a professional who signed up without their code still join their employer.
func (r Redemption) closeUnusedCompany(tx *gorm.DB) error {
	var isUnused bool
	err := tx.Raw(`
		SELECT plan_id = 'free'
			AND NOT EXISTS (SELECT FROM users WHERE company_id = companies.id AND id <> ?)
			AND NOT EXISTS (SELECT FROM sites WHERE company_id = companies.id)
			AND NOT EXISTS (SELECT FROM orders WHERE company_id = companies.id AND state IN ('pending', 'activated'))
		FROM companies WHERE id = ?`, r.User.ID, r.User.CompanyID).Scan(&isUnused).Error
	if err != nil {
		return fmt.Errorf("check use of company %s: %w", r.User.CompanyID, err)
	}
	if !isUnused {
		return apperror.Conflict("already_in_company")
	}
	return CloseCompany(tx, r.Now, *r.User.CompanyID)
}

func (r Redemption) joinSite(tx *gorm.DB, invitation model.Invitation) error {
	if _, err := LockSites(tx, "id = ?", invitation.SiteID); err != nil {
		return err
	}
	var site model.Site
	if err := tx.Take(&site, "id = ?", invitation.SiteID).Error; err != nil {
		return fmt.Errorf("load site %s: %w", invitation.SiteID, err)
	}
	if err := r.consumeCode(tx); err != nil {
		return err
	}
	switch invitation.Kind {
	case api.InvitationKindSiteCustomer:
		return attachCustomer(tx, site, r.User.ID)
	case api.InvitationKindSiteCompany:
		return AttachCompany(tx, site, *r.User.CompanyID)
	case api.InvitationKindSiteProfessional:
		return AddSiteMember(tx, r.Now, r.User.ID, api.SiteRoleProfessional, site.ID)
	default:
		return AddSiteMember(tx, r.Now, r.User.ID, api.SiteRoleViewer, site.ID)
	}
}

// consumeCode runs once the company or site is locked. It fails when the invitation was accepted,
// resent or withdrawn since FindInvitation read it.
func (r Redemption) consumeCode(tx *gorm.DB) error {
	update := tx.Model(&model.Invitation{}).
		Where("code_hash = ? AND accepted_at IS NULL", r.CodeHash).Update("accepted_at", r.Now)
	if update.Error != nil {
		return fmt.Errorf("mark invitation as accepted: %w", update.Error)
	}
	if update.RowsAffected == 0 {
		return auth.NewCodeError(r.Field, "code_invalid")
	}
	return nil
}
