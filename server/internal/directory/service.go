// Package directory holds the companies' listings, their review, and the search of the approved ones.
package directory

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/model"
)

// Service implements the directory's operations.
type Service struct {
	DB     *gorm.DB
	Bucket *blob.Bucket
	Clock  clock.Clock
}

// OpenLogo returns the logo of a listing that the actor can see. The caller closes it.
func (s *Service) OpenLogo(ctx context.Context, actor model.User, listingID uuid.UUID) (*blob.Reader, error) {
	row, err := loadListing(s.DB.WithContext(ctx), listingID)
	if err != nil {
		return nil, err
	}
	isOwner := actor.Role == api.RoleCompanyAdmin && actor.CompanyID != nil && *actor.CompanyID == row.CompanyID
	isVisible := row.State == api.ListingStateApproved || isOwner || actor.Role == api.RolePlatformAdmin
	if !isVisible || row.LogoKey == nil {
		return nil, apperror.NotFound()
	}
	return s.Bucket.NewReader(ctx, *row.LogoKey, nil)
}

// lockCompany serializes the changes to one company's listings until tx ends.
func lockCompany(tx *gorm.DB, companyID uuid.UUID) (model.Company, error) {
	var company model.Company
	if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&company, "id = ?", companyID).Error; err != nil {
		return company, fmt.Errorf("lock company %s: %w", companyID, err)
	}
	return company, nil
}

type companyFlags struct {
	Listed   bool
	Verified bool
}

func setCompanyFlags(tx *gorm.DB, companyID uuid.UUID, flags companyFlags) error {
	return tx.Exec("UPDATE companies SET listed = ?, verified = ? WHERE id = ?", flags.Listed, flags.Verified, companyID).Error
}
