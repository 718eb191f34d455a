package company

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/picture"
)

// A report prints the logo at most 60 mm wide, which this exceeds at 300 dpi.
const logoMaxSidePx = 800

// UploadLogo replaces the logo of the company that the actor administers with a JPEG or PNG.
func (s *Service) UploadLogo(ctx context.Context, actor model.User, upload []byte) (api.Company, error) {
	if _, err := access.RequireCompanyAdmin(actor); err != nil {
		return api.Company{}, err
	}
	normalized, err := picture.Normalize(ctx, upload)
	if err != nil {
		return api.Company{}, err
	}
	logo, err := picture.Resize(normalized.Full.Data, logoMaxSidePx)
	if err != nil {
		return api.Company{}, err
	}
	logoKey := "company-logos/" + uuid.NewString()
	if err := s.Bucket.WriteAll(ctx, logoKey, logo.Data, &blob.WriterOptions{ContentType: picture.ContentType}); err != nil {
		return api.Company{}, fmt.Errorf("store logo %s: %w", logoKey, err)
	}
	company, err := s.setLogoKey(ctx, actor, &logoKey)
	if err != nil {
		return api.Company{}, errors.Join(err, s.Bucket.Delete(context.WithoutCancel(ctx), logoKey))
	}
	return company, nil
}

// DeleteLogo removes the logo of the company that the actor administers.
func (s *Service) DeleteLogo(ctx context.Context, actor model.User) (api.Company, error) {
	return s.setLogoKey(ctx, actor, nil)
}

// setLogoKey leaves the version as it is, so that an open profile form can still be saved.
// A trigger queues the deletion of the previous file.
func (s *Service) setLogoKey(ctx context.Context, actor model.User, logoKey *string) (api.Company, error) {
	return s.editCompany(ctx, actor, func(tx *gorm.DB, company *model.Company) error {
		company.LogoKey = logoKey
		return tx.Select("logo_key").Updates(company).Error
	})
}

// ReadLogo returns a company's logo as a JPEG.
func (s *Service) ReadLogo(ctx context.Context, actor model.User, companyID uuid.UUID) ([]byte, error) {
	source, err := selectLogoSource(s.DB.WithContext(ctx), actor, companyID)
	if err != nil {
		return nil, err
	}
	var row struct{ LogoKey string }
	if err := source.Select("logo_key").Take(&row, "logo_key IS NOT NULL").Error; err != nil {
		return nil, fmt.Errorf("load logo key of company %s: %w", companyID, err)
	}
	logo, err := s.Bucket.ReadAll(ctx, row.LogoKey)
	if err != nil {
		return nil, fmt.Errorf("read logo %s: %w", row.LogoKey, err)
	}
	return logo, nil
}

// selectLogoSource gives a user who knows the company only from the directory its reviewed logo.
func selectLogoSource(db *gorm.DB, actor model.User, companyID uuid.UUID) (*gorm.DB, error) {
	err := access.RequireCompanyReader(db, actor, companyID)
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return db.Table("companies").Where("id = ?", companyID), err
	}
	listedCompany := db.Table("companies").Select("id").Scopes(access.ScopeToListedCompanies).Where("id = ?", companyID)
	return db.Table("listings").Where("state = 'approved' AND company_id IN (?)", listedCompany), nil
}
