package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/reportsharing"
)

// CreateReport stores a draft. isRepeat is true when the same request was already applied.
func (s *Service) CreateReport(ctx context.Context, actor model.User, input api.ReportInput) (report api.Report, isRepeat bool, err error) {
	reportID := idempotency.ResolveID(input.ID)
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isRepeat, err = idempotency.BeginCreate(tx, actor, reportID, input); err != nil || isRepeat {
			return err
		}
		return insertDraft(tx, actor.ID, reportID, input)
	})
	if err != nil {
		return api.Report{}, false, err
	}
	report, err = s.GetReport(ctx, actor, reportID)
	return report, isRepeat, err
}

// lockAuthor returns the user's current row. Their concurrent departure from the company waits
// until tx ends, so that it also transfers the report that tx gives them.
func lockAuthor(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var author model.User
	if err := tx.Clauses(clause.Locking{Strength: "SHARE"}).Take(&author, "id = ?", userID).Error; err != nil {
		return model.User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return author, nil
}

func insertDraft(tx *gorm.DB, authorID, reportID uuid.UUID, input api.ReportInput) error {
	author, err := lockAuthor(tx, authorID)
	if err != nil {
		return err
	}
	draft := model.Report{
		ID:        reportID,
		SiteID:    &input.SiteID,
		State:     api.ReportStateDraft,
		CompanyID: author.CompanyID,
		Revision:  1,
		Version:   1,
	}
	if input.PreviousID != nil {
		if err := linkToPreviousRevision(tx, author, &draft, *input.PreviousID); err != nil {
			return err
		}
	}
	if err := applyInput(tx, author, &draft, input); err != nil {
		return err
	}
	if err := tx.Create(&draft).Error; err != nil {
		return fmt.Errorf("insert report %s: %w", reportID, err)
	}
	return reportsharing.PublishChange(tx, reportID)
}

func linkToPreviousRevision(tx *gorm.DB, actor model.User, draft *model.Report, previousID uuid.UUID) error {
	previous, err := access.LockManagedReport(tx, actor, previousID)
	if err != nil {
		return err
	}
	if previous.State != api.ReportStatePublished || previous.SiteID == nil || *previous.SiteID != *draft.SiteID {
		return apperror.InvalidField("previousId", "invalid")
	}
	var revisionCount int64
	if err := tx.Model(&model.Report{}).Where("previous_id = ?", previousID).Count(&revisionCount).Error; err != nil {
		return fmt.Errorf("count revisions of report %s: %w", previousID, err)
	}
	if revisionCount > 0 {
		return apperror.Conflict("report_already_revised")
	}
	draft.PreviousID, draft.Revision, draft.Kind = &previousID, previous.Revision+1, previous.Kind
	return nil
}

// UpdateReport replaces the content of a draft.
func (s *Service) UpdateReport(ctx context.Context, actor model.User, reportID uuid.UUID, idempotencyKey *string, input api.ReportInput) (api.Report, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isRepeat, err := idempotency.BeginUpdate(tx, actor, idempotencyKey, reportID, input); err != nil || isRepeat {
			return err
		}
		author, err := lockAuthor(tx, actor.ID)
		if err != nil {
			return err
		}
		draft, err := lockDraft(tx, author, reportID)
		if err != nil {
			return err
		}
		if err := idempotency.RequireVersion(input.Version, draft.Version); err != nil {
			return err
		}
		if err := applyInput(tx, author, &draft, input); err != nil {
			return err
		}
		if err := saveReport(tx, draft); err != nil {
			return err
		}
		return reportsharing.PublishChange(tx, reportID)
	})
	if err != nil {
		return api.Report{}, err
	}
	return s.GetReport(ctx, actor, reportID)
}

// DeleteReport removes a draft, on any plan.
func (s *Service) DeleteReport(ctx context.Context, actor model.User, reportID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		draft, err := lockDraft(tx, actor, reportID)
		if err != nil {
			return err
		}
		if err := reportsharing.PublishChange(tx, reportID); err != nil {
			return err
		}
		if err := tx.Delete(&draft).Error; err != nil {
			return fmt.Errorf("delete report %s: %w", reportID, err)
		}
		return nil
	})
}

func lockDraft(tx *gorm.DB, actor model.User, reportID uuid.UUID) (model.Report, error) {
	report, err := access.LockManagedReport(tx, actor, reportID)
	if err != nil {
		return model.Report{}, err
	}
	if report.State != api.ReportStateDraft {
		return model.Report{}, apperror.Conflict("report_published")
	}
	return report, nil
}

// saveReport writes every column of a locked report and advances its version.
func saveReport(tx *gorm.DB, report model.Report) error {
	report.Version++
	if err := tx.Select("*").Updates(&report).Error; err != nil {
		return fmt.Errorf("update report %s: %w", report.ID, err)
	}
	return nil
}
