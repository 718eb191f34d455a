package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
	"fulmara/internal/reportpdf"
)

// OpenPDF returns the stored file of a published report, or a fresh preview of a draft.
func (s *Service) OpenPDF(ctx context.Context, actor model.User, reportID uuid.UUID) (pdf.File, error) {
	db := s.db.WithContext(ctx)
	report, err := access.RequireReport(db, actor, reportID)
	if err != nil {
		return pdf.File{}, err
	}
	if report.State == api.ReportStateDraft {
		records, err := loadDraftRecords(db, actor, report)
		if err != nil {
			return pdf.File{}, err
		}
		records.copyNames(&report, actor)
		return s.renderFile(ctx, buildFileName(report), func() ([]byte, error) { return s.renderReport(ctx, db, report, records) })
	}
	reader, err := s.bucket.NewReader(ctx, *report.PDFKey, nil)
	if err != nil {
		return pdf.File{}, fmt.Errorf("open file %s: %w", *report.PDFKey, err)
	}
	return pdf.File{Name: buildFileName(report), SizeBytes: reader.Size(), Content: reader}, nil
}

func (s *Service) renderReport(ctx context.Context, tx *gorm.DB, report model.Report, records draftRecords) (file []byte, err error) {
	content := reportpdf.Report{
		Record:          report,
		Source:          records.source,
		Issuer:          records.issuer,
		IssuedAt:        optional.GetOr(report.PublishedAt, s.clock.Now()),
		VerificationURL: optional.GetOr(s.buildVerificationURL(report), ""),
	}
	if content.Site, err = attachCustomer(tx, records.site); err != nil {
		return nil, err
	}
	if content.PhotoJPEGs, err = s.readPhotos(ctx, tx, report); err != nil {
		return nil, err
	}
	if content.MissingPhotos, err = listMissingPhotos(tx, report, records.source); err != nil {
		return nil, err
	}
	if logoKey := records.issuer.LogoKey; logoKey != nil {
		if content.LogoJPEG, err = s.bucket.ReadAll(ctx, *logoKey); err != nil {
			return nil, fmt.Errorf("read logo %s: %w", *logoKey, err)
		}
	}
	return reportpdf.RenderReport(content)
}

// attachCustomer prefers the name entered on the site, which can be a firm's, to that of its customer's account.
func attachCustomer(tx *gorm.DB, site model.Site) (reportpdf.Site, error) {
	if site.CustomerName != nil || site.OwnerID == nil {
		return reportpdf.Site{Site: site, Customer: optional.GetOr(site.CustomerName, "")}, nil
	}
	var owner model.User
	if err := tx.Select("display_name").Take(&owner, "id = ?", *site.OwnerID).Error; err != nil {
		return reportpdf.Site{}, fmt.Errorf("load customer of site %s: %w", site.ID, err)
	}
	return reportpdf.Site{Site: site, Customer: owner.DisplayName}, nil
}
