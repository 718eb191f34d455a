package company

import (
	"context"
	"fmt"
	"path"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/idempotency"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// GetOwnCompany returns the actor's company.
func (s *Service) GetOwnCompany(ctx context.Context, actor model.User) (api.Company, error) {
	companyID, err := access.RequireCompanyMember(actor)
	if err != nil {
		return api.Company{}, err
	}
	return s.GetCompany(ctx, actor, companyID)
}

// GetCompany returns a company to its members and to the readers of its sites.
func (s *Service) GetCompany(ctx context.Context, actor model.User, companyID uuid.UUID) (api.Company, error) {
	db := s.DB.WithContext(ctx)
	if err := access.RequireCompanyReader(db, actor, companyID); err != nil {
		return api.Company{}, err
	}
	company, err := loadCompany(db, companyID)
	return convertCompany(company), err
}

// UpdateCompany replaces the profile of the company that the actor administers.
func (s *Service) UpdateCompany(ctx context.Context, actor model.User, idempotencyKey *string, input api.CompanyInput) (api.Company, error) {
	return s.editCompany(ctx, actor, func(tx *gorm.DB, company *model.Company) error {
		if isRepeat, err := idempotency.BeginUpdate(tx, actor, idempotencyKey, company.ID, input); err != nil || isRepeat {
			return err
		}
		if err := idempotency.RequireVersion(input.Version, company.Version); err != nil {
			return err
		}
		if err := applyInput(company, input); err != nil {
			return err
		}
		company.Version++
		return tx.Select("name", "country", "address", "phone", "email", "website", "registration_number", "version").
			Updates(company).Error
	})
}

// editCompany runs edit on the locked company of a writable admin and returns the result.
func (s *Service) editCompany(ctx context.Context, actor model.User, edit func(*gorm.DB, *model.Company) error) (api.Company, error) {
	var company model.Company
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		companyID, err := membership.LockAdministeredCompany(tx, actor)
		if err != nil {
			return err
		}
		if err := plan.RequireWritableUser(tx, actor); err != nil {
			return err
		}
		if company, err = loadCompany(tx, companyID); err != nil {
			return err
		}
		if err := edit(tx, &company); err != nil {
			return fmt.Errorf("edit company %s: %w", companyID, err)
		}
		return membership.PublishToMembers(tx, companyID)
	})
	return convertCompany(company), err
}

func loadCompany(tx *gorm.DB, companyID uuid.UUID) (model.Company, error) {
	var company model.Company
	if err := tx.Take(&company, "id = ?", companyID).Error; err != nil {
		return company, fmt.Errorf("load company %s: %w", companyID, err)
	}
	return company, nil
}

func convertCompany(company model.Company) api.Company {
	converted := api.Company{
		ID:                 company.ID,
		Version:            company.Version,
		Name:               company.Name,
		Country:            company.Country,
		Address:            company.Address,
		Phone:              company.Phone,
		Email:              company.Email,
		Website:            company.Website,
		RegistrationNumber: company.RegistrationNumber,
		Listed:             company.Listed,
		Verified:           company.Verified,
	}
	if company.LogoKey != nil {
		converted.LogoID = new(path.Base(*company.LogoKey))
	}
	return converted
}
