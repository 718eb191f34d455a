package directory

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

type listingRow struct {
	model.Listing
	Verified bool
}

func selectListings(db *gorm.DB) *gorm.DB {
	return db.Table("listings").
		Select("listings.*, companies.verified").
		Joins("JOIN companies ON companies.id = listings.company_id AND companies.deleted_at IS NULL")
}

func loadListing(db *gorm.DB, listingID uuid.UUID) (listingRow, error) {
	var row listingRow
	if err := selectListings(db).Take(&row, "listings.id = ?", listingID).Error; err != nil {
		return row, fmt.Errorf("load listing %s: %w", listingID, err)
	}
	return row, nil
}

func (row listingRow) toEntry() api.DirectoryEntry {
	return api.DirectoryEntry{
		ID:             row.CompanyID,
		ListingID:      row.ID,
		Name:           row.Name,
		Country:        row.Country,
		Description:    row.Description,
		Regions:        row.Regions,
		Skills:         row.Skills,
		Certifications: row.Certifications,
		Address:        row.Address,
		Phone:          row.Phone,
		Email:          row.Email,
		Website:        row.Website,
		HasLogo:        row.LogoKey != nil,
		Verified:       row.Verified,
	}
}

func (row listingRow) toListing() api.Listing {
	return api.Listing{
		ID:                 row.ID,
		State:              row.State,
		Entry:              row.toEntry(),
		RegistrationNumber: row.RegistrationNumber,
		SubmittedAt:        row.SubmittedAt,
		RejectionReason:    row.RejectionReason,
	}
}
