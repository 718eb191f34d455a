package directory

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/plan"
)

// GetCompanyListings returns the published and the submitted listing of the actor's company.
func (s *Service) GetCompanyListings(ctx context.Context, actor model.User) (api.CompanyListings, error) {
	var listings api.CompanyListings
	companyID, err := access.RequireCompanyAdmin(actor)
	if err != nil {
		return listings, err
	}
	var rows []listingRow
	if err := selectListings(s.DB.WithContext(ctx)).Find(&rows, "company_id = ?", companyID).Error; err != nil {
		return listings, fmt.Errorf("load listings of company %s: %w", companyID, err)
	}
	for _, row := range rows {
		if row.State == api.ListingStateApproved {
			listings.Published = new(row.toListing())
		} else {
			listings.Submitted = new(row.toListing())
		}
	}
	return listings, nil
}

// SubmitListing files input, with a copy of the company's identity, for review.
func (s *Service) SubmitListing(ctx context.Context, actor model.User, input api.ListingInput) (api.CompanyListings, error) {
	companyID, err := access.RequireCompanyAdmin(actor)
	if err != nil {
		return api.CompanyListings{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := plan.RequireFeature(tx, actor, plan.DirectoryListing); err != nil {
			return err
		}
		company, err := lockCompany(tx, companyID)
		if err != nil {
			return err
		}
		if company.Country == nil {
			return apperror.Invalid("listing_needs_country")
		}
		err = tx.Delete(&model.Listing{}, "company_id = ? AND state <> ?", companyID, api.ListingStateApproved).Error
		if err != nil {
			return fmt.Errorf("delete earlier submission of company %s: %w", companyID, err)
		}
		return s.createListing(ctx, tx, company, input)
	})
	if err != nil {
		return api.CompanyListings{}, err
	}
	return s.GetCompanyListings(ctx, actor)
}

// WithdrawListing removes the actor's company from the directory and cancels its submission.
func (s *Service) WithdrawListing(ctx context.Context, actor model.User) error {
	companyID, err := access.RequireCompanyAdmin(actor)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := setCompanyFlags(tx, companyID, companyFlags{}); err != nil {
			return err
		}
		return tx.Delete(&model.Listing{}, "company_id = ?", companyID).Error
	})
}

func (s *Service) createListing(ctx context.Context, tx *gorm.DB, company model.Company, input api.ListingInput) error {
	listing := model.Listing{
		ID:                 uuid.New(),
		CompanyID:          company.ID,
		State:              api.ListingStatePending,
		Name:               company.Name,
		Country:            optional.GetOr(company.Country, ""),
		Address:            optional.GetOr(company.Address, ""),
		Phone:              optional.GetOr(company.Phone, ""),
		Email:              optional.GetOr(company.Email, ""),
		Website:            optional.GetOr(company.Website, ""),
		RegistrationNumber: optional.GetOr(company.RegistrationNumber, ""),
		Description:        strings.TrimSpace(input.Description),
		Regions:            removeDuplicates(input.Regions),
		Skills:             input.Skills,
		Certifications:     removeDuplicates(input.Certifications),
		FoldedName:         foldForSearch(company.Name),
		SubmittedAt:        s.Clock.Now(),
	}
	for _, region := range listing.Regions {
		listing.FoldedRegions += foldForSearch(region) + "\n"
	}
	if company.LogoKey != nil {
		listing.LogoKey = new(fmt.Sprintf("listings/%s.jpg", listing.ID))
	}
	if err := tx.Create(&listing).Error; err != nil {
		return fmt.Errorf("create listing of company %s: %w", company.ID, err)
	}
	if listing.LogoKey == nil {
		return nil
	}
	return s.Bucket.Copy(ctx, *listing.LogoKey, *company.LogoKey, nil)
}

// removeDuplicates trims texts and keeps the first of those that differ only in accents or case.
func removeDuplicates(texts []string) []string {
	uniqueTexts := []string{}
	isSeen := map[string]bool{}
	for _, text := range texts {
		if key := foldForSearch(text); !isSeen[key] {
			isSeen[key] = true
			uniqueTexts = append(uniqueTexts, strings.TrimSpace(text))
		}
	}
	return uniqueTexts
}
