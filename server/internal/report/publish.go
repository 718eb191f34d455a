package report

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
	"fulmara/internal/reportsharing"
	"fulmara/internal/schedule"
)

// PublishReport freezes a draft as a numbered PDF and shares it. For a published report it changes nothing.
//
// The file is stored inside the transaction. An interruption therefore leaves a draft and uses up no number.
func (s *Service) PublishReport(ctx context.Context, actor model.User, reportID uuid.UUID, input api.ReportPublicationInput) (api.Report, error) {
	var report model.Report
	publish := func(tx *gorm.DB) error {
		author, err := lockAuthor(tx, actor.ID)
		if err != nil {
			return err
		}
		report, err = access.LockManagedReport(tx, author, reportID)
		if err != nil || report.State == api.ReportStatePublished {
			return err
		}
		if optional.GetOr(input.Version, report.Version) != report.Version {
			return apperror.Conflict("version_conflict")
		}
		if err := requireWritableDraft(tx, author, report); err != nil {
			return err
		}
		if err := requireUsers(tx, input.SharedWith); err != nil {
			return err
		}
		if err := s.freezeDraft(ctx, tx, author, &report); err != nil {
			return err
		}
		return s.addRecipients(tx, author, report, input.SharedWith)
	}
	if err := s.runRender(ctx, func() error { return s.db.WithContext(ctx).Transaction(publish) }); err != nil {
		return api.Report{}, errors.Join(err, s.discardFile(context.WithoutCancel(ctx), report))
	}
	return s.GetReport(ctx, actor, reportID)
}

// discardFile queues the file of a failed publication for deletion. It waits for the report's lock
// and compares the keys, because a commit can succeed although it returned an error.
func (s *Service) discardFile(ctx context.Context, report model.Report) error {
	if report.PDFKey == nil {
		return nil
	}
	return s.db.WithContext(ctx).Exec(
		"INSERT INTO file_deletions SELECT ? WHERE ? IS DISTINCT FROM (SELECT pdf_key FROM reports WHERE id = ? FOR SHARE)",
		*report.PDFKey, *report.PDFKey, report.ID).Error
}

func (s *Service) freezeDraft(ctx context.Context, tx *gorm.DB, actor model.User, report *model.Report) error {
	records, err := loadDraftRecords(tx, actor, *report)
	if err != nil {
		return err
	}
	records.copyNames(report, actor)
	now := s.clock.Now()
	report.State = api.ReportStatePublished
	report.PublishedAt, report.PublishedOn = &now, new(schedule.GetToday(now, records.site.TimeZone))
	report.VerificationCode = new(rand.Text())
	if report.PreviousID == nil {
		report.Number, err = reserveNumber(tx, *report)
	} else {
		report.Number, err = supersedePreviousRevision(tx, *report)
	}
	if err != nil {
		return err
	}

	file, err := s.renderReport(ctx, tx, *report, records)
	if err != nil {
		return err
	}
	// Each attempt has its own key, so the late write of one that lost its lock replaces no published file.
	report.PDFKey = new(fmt.Sprintf("reports/%s.pdf", uuid.New()))
	if err := s.bucket.WriteAll(ctx, *report.PDFKey, file, &blob.WriterOptions{ContentType: pdf.ContentType}); err != nil {
		return fmt.Errorf("write file %s: %w", *report.PDFKey, err)
	}
	report.SHA256, report.SizeBytes = new(fmt.Sprintf("%x", sha256.Sum256(file))), new(int64(len(file)))
	return saveReport(tx, *report)
}

// reserveNumber returns the company's next number of the year, such as "2027-0042".
func reserveNumber(tx *gorm.DB, report model.Report) (*string, error) {
	year := report.PublishedOn.Year()
	var sequenceNumber int
	err := tx.Raw(`
		INSERT INTO report_counters (company_id, year, last_number) VALUES (?, ?, 1)
		ON CONFLICT (company_id, year) DO UPDATE SET last_number = report_counters.last_number + 1
		RETURNING last_number`, report.CompanyID, year).Scan(&sequenceNumber).Error
	if err != nil {
		return nil, fmt.Errorf("reserve number for report %s: %w", report.ID, err)
	}
	return new(fmt.Sprintf("%d-%04d", year, sequenceNumber)), nil
}

// supersedePreviousRevision returns the number that both revisions carry.
func supersedePreviousRevision(tx *gorm.DB, report model.Report) (*string, error) {
	var number string
	err := tx.Raw("UPDATE reports SET superseded_at = ? WHERE id = ? RETURNING number", report.PublishedAt, report.PreviousID).
		Scan(&number).Error
	if err != nil {
		return nil, fmt.Errorf("supersede report %s: %w", report.PreviousID, err)
	}
	return &number, reportsharing.PublishChange(tx, *report.PreviousID)
}
