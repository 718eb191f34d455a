package invitation

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

func validateKind(input api.InvitationInput) error {
	isForCompany := input.Kind == api.InvitationKindTechnician || input.Kind == api.InvitationKindCompanyAdmin
	if isForCompany && input.SiteID != nil {
		return apperror.InvalidField("siteId", "unknown")
	}
	if !isForCompany && input.SiteID == nil {
		return apperror.InvalidField("siteId", "required")
	}
	return nil
}

// requireSendable refuses an invitation that could not be accepted or that the plan does not allow.
func (s *Service) requireSendable(tx *gorm.DB, actor model.User, lockedTarget target, invitation model.Invitation) error {
	duplicates := tx.Model(&model.Invitation{}).Where(
		"email = ? AND (company_id = ? OR site_id = ?) AND accepted_at IS NULL AND id <> ?",
		invitation.Email, invitation.CompanyID, invitation.SiteID, invitation.ID)
	if err := refuseEmailOnMatch(duplicates, "already_invited"); err != nil {
		return err
	}
	if lockedTarget.site != nil {
		return requireSiteInvitable(tx, actor, *lockedTarget.site, invitation)
	}
	return s.requireCompanyInvitable(tx, actor, invitation)
}

func requireSiteInvitable(tx *gorm.DB, actor model.User, site model.Site, invitation model.Invitation) error {
	if err := membership.RequireVacancy(site, invitation.Kind); err != nil {
		return err
	}
	// A viewer can be invited to any other role, and a professional's company can be appointed.
	sufficientRoles := []api.SiteRole{api.SiteRoleAdmin, api.SiteRoleCustomer}
	switch invitation.Kind {
	case api.InvitationKindSiteProfessional:
		sufficientRoles = append(sufficientRoles, api.SiteRoleProfessional)
	case api.InvitationKindSiteViewer:
		sufficientRoles = append(sufficientRoles, api.SiteRoleProfessional, api.SiteRoleViewer)
	}
	members := tx.Table("site_access").Joins("JOIN users ON users.id = site_access.user_id").
		Where("site_id = ? AND users.email = ? AND site_access.role IN ?", site.ID, invitation.Email, sufficientRoles)
	if err := refuseEmailOnMatch(members, "already_member"); err != nil {
		return err
	}
	return plan.RequireWritableSite(tx, actor, site)
}

// requireCompanyInvitable counts each valid invitation as a seat, so that it is the admin who meets
// the user limit and not the person invited.
func (s *Service) requireCompanyInvitable(tx *gorm.DB, actor model.User, invitation model.Invitation) error {
	members := tx.Model(&model.User{}).Where("company_id = ? AND email = ?", invitation.CompanyID, invitation.Email)
	if err := refuseEmailOnMatch(members, "already_member"); err != nil {
		return err
	}
	var pendingCount int64
	err := tx.Model(&model.Invitation{}).
		Where("company_id = ? AND accepted_at IS NULL AND expires_at > ? AND id <> ?",
			invitation.CompanyID, s.Clock.Now(), invitation.ID).
		Count(&pendingCount).Error
	if err != nil {
		return fmt.Errorf("count invitations of company %s: %w", invitation.CompanyID, err)
	}
	err = plan.ReserveSeats(tx, *invitation.CompanyID, int(pendingCount)+1)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && pendingCount > 0 {
		return apperror.Forbidden("plan_limit").WithMessage("plan_limit_invitations")
	}
	if err != nil {
		return err
	}
	return plan.RequireWritableUser(tx, actor)
}

func refuseEmailOnMatch(query *gorm.DB, reason string) error {
	var matchCount int64
	if err := query.Count(&matchCount).Error; err != nil {
		return fmt.Errorf("check invitation for %s: %w", reason, err)
	}
	if matchCount > 0 {
		return apperror.InvalidField("email", reason)
	}
	return nil
}
