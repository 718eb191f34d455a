// Package siteimport creates and updates sites and their installations from a spreadsheet.
// A preview and an import each receive the file and build the same changeSet; only the import writes it.
package siteimport

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/plan"
)

// ProgressEvent is the socket event whose payload is an api.ImportProgress.
const ProgressEvent = "import:progress"

// Bounds the memory that the files in progress take on one instance.
var fileSemaphore = semaphore.NewWeighted(4)

// Service previews and applies imports.
type Service struct {
	DB             *gorm.DB
	Clock          clock.Clock
	ReportProgress func(userID uuid.UUID, progress api.ImportProgress)
}

// PreviewImport returns what ImportSites would do with the upload.
func (s *Service) PreviewImport(ctx context.Context, actor model.User, upload Upload) (api.ImportPreview, error) {
	if err := fileSemaphore.Acquire(ctx, 1); err != nil {
		return api.ImportPreview{}, err
	}
	defer fileSemaphore.Release(1)
	file, err := parseFile(upload, actor.Language)
	if err != nil {
		return api.ImportPreview{}, err
	}
	db := s.DB.WithContext(ctx)
	changes, err := buildChangeSet(db, actor, file, s.Clock.Now())
	if err != nil {
		return api.ImportPreview{}, err
	}
	preview, err := buildPreview(changes)
	if err != nil {
		return api.ImportPreview{}, err
	}

	err = db.Transaction(func(tx *gorm.DB) error { return plan.ReserveSites(tx, actor, preview.Summary.CreatedSiteCount) })
	if limitError, ok := errors.AsType[*apperror.Error](err); ok {
		preview.PlanError = new(limitError.Localize(actor.Language))
		return preview, nil
	}
	return preview, err
}

// ImportSites writes the upload's valid rows in one transaction.
func (s *Service) ImportSites(ctx context.Context, actor model.User, upload Upload) (api.ImportSummary, error) {
	if err := fileSemaphore.Acquire(ctx, 1); err != nil {
		return api.ImportSummary{}, err
	}
	defer fileSemaphore.Release(1)
	file, err := parseFile(upload, actor.Language)
	if err != nil {
		return api.ImportSummary{}, err
	}
	var summary api.ImportSummary
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A concurrent import of the same file waits here, and then finds the sites of this one.
		if err := plan.LockHolder(tx, plan.GetHolderID(actor)); err != nil {
			return err
		}
		changes, err := buildChangeSet(tx, actor, file, s.Clock.Now())
		if err != nil {
			return err
		}
		preview, err := buildPreview(changes)
		if err != nil {
			return err
		}
		if err := requireConfirmed(preview, upload.Options); err != nil {
			return err
		}
		summary = preview.Summary
		return writeChanges(tx, changes, func(progress api.ImportProgress) { s.ReportProgress(actor.ID, progress) })
	})
	return summary, err
}

// requireConfirmed refuses an import that would do something that the options did not agree to.
func requireConfirmed(preview api.ImportPreview, options api.ImportOptions) error {
	if options.PreviewDigest != nil && *options.PreviewDigest != preview.Digest {
		return newOutdatedError()
	}
	for _, question := range preview.Questions {
		if question.Answer == nil {
			return apperror.Invalid("import_unanswered").With("Question", question.Text)
		}
	}
	if preview.Summary.InvalidRowCount > 0 && !optional.GetOr(options.SkipsInvalidRows, false) {
		return apperror.Invalid("import_invalid_rows").With("RowCount", preview.Summary.InvalidRowCount)
	}
	return nil
}

func newOutdatedError() error {
	return apperror.Conflict("import_outdated")
}
