package company

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/event"
	"fulmara/internal/locale"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/notice"
)

// CreateCompany makes a professional who has left their company the admin of a new one.
// The company takes over their personal plan, its orders and the sites that they created alone.
func (s *Service) CreateCompany(ctx context.Context, actor model.User, input api.CompanyInput) (api.Company, error) {
	if !actor.IsProfessional() {
		return api.Company{}, apperror.Forbidden("professional_required")
	}
	company := model.Company{ID: uuid.New(), Version: 1}
	if err := applyInput(&company, input); err != nil {
		return api.Company{}, err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		founder, err := membership.LockActor(tx, actor)
		if err != nil {
			return err
		}
		if founder.CompanyID != nil {
			return apperror.Conflict("already_in_company")
		}
		company.PlanID = founder.PlanID
		if err := tx.Create(&company).Error; err != nil {
			return fmt.Errorf("create company of user %s: %w", founder.ID, err)
		}
		if err := transferHoldings(tx, founder.ID, company.ID); err != nil {
			return err
		}
		return membership.AddCompanyMember(tx, s.Clock.Now(), founder.ID, company.ID, api.RoleCompanyAdmin)
	})
	return convertCompany(company), err
}

func transferHoldings(tx *gorm.DB, userID, companyID uuid.UUID) error {
	siteIDs, err := membership.LockSites(tx, "owner_id = ?", userID)
	if err != nil {
		return err
	}
	for _, statement := range []string{
		"UPDATE users SET plan_id = 'free' WHERE id = @user",
		"UPDATE orders SET user_id = NULL, company_id = @company WHERE user_id = @user",
		`UPDATE sites SET owner_id = NULL, company_id = @company, plan_holder_id = @company
			WHERE owner_id = @user AND company_id IS NULL`,
	} {
		if err := tx.Exec(statement, map[string]any{"user": userID, "company": companyID}).Error; err != nil {
			return fmt.Errorf("transfer plan and sites of user %s to company %s: %w", userID, companyID, err)
		}
	}
	return event.PublishSiteChanges(tx, siteIDs...)
}

// DeleteCompany removes every member, the actor included, and leaves the rest to the purge job.
func (s *Service) DeleteCompany(ctx context.Context, actor model.User, password string) error {
	if err := s.Passwords.ConfirmPassword(ctx, s.Limiter, actor, password); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		companyID, err := membership.LockAdministeredCompany(tx, actor)
		if err != nil {
			return err
		}
		var otherMembers []model.User
		if err := tx.Find(&otherMembers, "company_id = ? AND id <> ?", companyID, actor.ID).Error; err != nil {
			return fmt.Errorf("list members of company %s: %w", companyID, err)
		}
		if err := s.signOutRemovedMembers(tx, companyID, otherMembers...); err != nil {
			return err
		}
		if err := s.notifyCustomers(tx, companyID); err != nil {
			return err
		}
		return membership.CloseCompany(tx, s.Clock.Now(), companyID)
	})
}

// notifyCustomers warns them that their own plan now decides whether their sites' alerts are delivered.
func (s *Service) notifyCustomers(tx *gorm.DB, companyID uuid.UUID) error {
	company, err := loadCompany(tx, companyID)
	if err != nil {
		return err
	}
	var customers []model.User
	if err := tx.Find(&customers, "id IN (SELECT owner_id FROM sites WHERE company_id = ?)", companyID).Error; err != nil {
		return fmt.Errorf("list customers of company %s: %w", companyID, err)
	}
	return notice.Enqueue(tx, s.Clock.Now(), "company_deleted", locale.Params{"Company": company.Name}, customers...)
}
