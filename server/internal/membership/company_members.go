package membership

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// AddCompanyMember makes a user who has no company a member. The caller has checked the user limit.
func AddCompanyMember(tx *gorm.DB, now time.Time, userID, companyID uuid.UUID, role api.Role) error {
	columns := map[string]any{"company_id": companyID, "role": role, "joined_company_at": now}
	if err := tx.Model(&model.User{ID: userID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("add user %s to company %s: %w", userID, companyID, err)
	}
	return publishMemberChange(tx, userID, companyID)
}

// ChangeRole gives a member of a locked company another role.
func ChangeRole(tx *gorm.DB, member model.User, role api.Role) error {
	if role != api.RoleCompanyAdmin {
		if err := requireOtherAdmin(tx, member); err != nil {
			return err
		}
	}
	return changeMember(tx, member, func([]uuid.UUID) error {
		return tx.Model(&model.User{ID: member.ID}).Update("role", role).Error
	})
}

// RemoveCompanyMember ends a member's access to a locked company and to all its sites and reports.
// They remain a technician, without a company.
func RemoveCompanyMember(tx *gorm.DB, member model.User) error {
	if err := requireOtherAdmin(tx, member); err != nil {
		return err
	}
	return changeMember(tx, member, func(siteIDs []uuid.UUID) error {
		err := tx.Delete(&model.SiteMember{}, "user_id = ? AND site_id = ANY(?)", member.ID, database.Array(siteIDs)).Error
		if err != nil {
			return err
		}
		if err := clearCompany(tx, member.ID); err != nil {
			return err
		}
		return unshareCompanyReports(tx, member)
	})
}

// unshareCompanyReports leaves a former member only the reports on sites that they can still read.
// An admin is by default a recipient of every report that their colleagues publish.
func unshareCompanyReports(tx *gorm.DB, member model.User) error {
	return tx.Exec(`
		DELETE FROM report_recipients USING reports
		WHERE user_id = @user AND reports.id = report_id AND reports.company_id = @company
			AND NOT EXISTS (SELECT FROM site_access WHERE site_id = reports.site_id AND user_id = @user)`,
		map[string]any{"user": member.ID, "company": member.CompanyID}).Error
}

// PublishToMembers asks the app of each member of a company to fetch its user again.
func PublishToMembers(tx *gorm.DB, companyID uuid.UUID) error {
	memberIDs, err := plan.ListMemberIDs(tx, companyID)
	if err != nil {
		return err
	}
	return event.PublishToUsers(tx, event.UserChanged, memberIDs...)
}

// changeMember runs change, which can take the member's rights away. It receives the company's
// sites that the member can read.
func changeMember(tx *gorm.DB, member model.User, change func(siteIDs []uuid.UUID) error) error {
	siteIDs, err := LockSites(tx, "company_id = ? AND id IN (SELECT site_id FROM site_access WHERE user_id = ?)",
		member.CompanyID, member.ID)
	if err != nil {
		return err
	}
	if err := revokeAccess(tx, siteIDs, func() error { return change(siteIDs) }); err != nil {
		return err
	}
	err = tx.Exec(`
		DELETE FROM invitations USING users
		WHERE users.id = ? AND invitations.inviter_id = users.id AND invitations.accepted_at IS NULL
			AND invitations.company_id IS NOT NULL AND users.administered_company_id IS NULL`, member.ID).Error
	if err != nil {
		return fmt.Errorf("withdraw company invitations of user %s: %w", member.ID, err)
	}
	return publishMemberChange(tx, member.ID, *member.CompanyID)
}

// publishMemberChange also notifies the other members, because the order of the seats can change.
func publishMemberChange(tx *gorm.DB, userID, companyID uuid.UUID) error {
	if err := event.PublishToUsers(tx, event.SyncRequired, userID); err != nil {
		return err
	}
	return PublishToMembers(tx, companyID)
}

func clearCompany(tx *gorm.DB, userIDs ...uuid.UUID) error {
	columns := map[string]any{"company_id": nil, "joined_company_at": nil, "role": api.RoleTechnician}
	return tx.Model(&model.User{}).Where("id = ANY(?)", database.Array(userIDs)).Updates(columns).Error
}

// requireOtherAdmin refuses a change that would leave the member's company without an admin.
func requireOtherAdmin(tx *gorm.DB, member model.User) error {
	if member.Role != api.RoleCompanyAdmin {
		return nil
	}
	var otherAdminCount int64
	err := tx.Model(&model.User{}).
		Where("administered_company_id = ? AND id <> ?", member.CompanyID, member.ID).Count(&otherAdminCount).Error
	if err != nil {
		return fmt.Errorf("count admins of company %s: %w", member.CompanyID, err)
	}
	if otherAdminCount == 0 {
		return apperror.Conflict("last_admin")
	}
	return nil
}
