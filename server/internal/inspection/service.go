// Package inspection records visits to installations, and applies their results once they are final.
package inspection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/schedule"
)

// Service reads and writes inspections.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// inspectionTarget is the installation under inspection, with its row locked, and its site.
type inspectionTarget struct {
	installation model.Installation
	site         model.Site
}

// CreateInspection records a draft or final inspection, and reports whether the request repeats an applied one.
func (s *Service) CreateInspection(ctx context.Context, actor model.User, input api.InspectionInput) (result api.Inspection, isRepeat bool, err error) {
	id := idempotency.ResolveID(input.ID)
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isRepeat, err = idempotency.BeginCreate(tx, actor, id, input); err != nil {
			return err
		}
		var inspection model.Inspection
		if isRepeat {
			inspection, err = loadVisible(tx, actor, id)
		} else {
			inspection, err = s.insertInspection(tx, actor, id, input)
		}
		if err != nil {
			return err
		}
		result, err = buildResponse(tx, inspection)
		return err
	})
	return result, isRepeat, err
}

// UpdateInspection replaces a draft. The state "final" finishes it.
func (s *Service) UpdateInspection(ctx context.Context, actor model.User, id uuid.UUID, idempotencyKey *string, input api.InspectionInput) (api.Inspection, error) {
	var result api.Inspection
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isRepeat, err := idempotency.BeginUpdate(tx, actor, idempotencyKey, id, input)
		if err != nil {
			return err
		}
		if !isRepeat {
			if err := s.replaceDraft(tx, actor, id, input); err != nil {
				return err
			}
		}
		result, err = loadResponse(tx, actor, id)
		return err
	})
	return result, err
}

// DeleteDraft removes an inspection that is not final.
func (s *Service) DeleteDraft(ctx context.Context, actor model.User, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		draft, err := lockDraft(tx, actor, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&draft).Error; err != nil {
			return fmt.Errorf("delete draft inspection %s: %w", id, err)
		}
		return nil
	})
}

// insertInspection returns the inspection as it is stored.
func (s *Service) insertInspection(tx *gorm.DB, actor model.User, id uuid.UUID, input api.InspectionInput) (model.Inspection, error) {
	target, err := lockTarget(tx, actor, input)
	if err != nil {
		return model.Inspection{}, err
	}
	inspection := model.Inspection{
		ID: id, SiteID: target.site.ID, InstallationID: input.InstallationID, IsCurrent: true, Version: 1,
	}
	if err := s.applyInput(&inspection, actor, target, input); err != nil {
		return model.Inspection{}, err
	}
	if err := tx.Clauses(clause.Returning{}).Create(&inspection).Error; err != nil {
		return model.Inspection{}, fmt.Errorf("insert inspection %s: %w", id, err)
	}
	return inspection, applyResult(tx, inspection, target)
}

func (s *Service) replaceDraft(tx *gorm.DB, actor model.User, id uuid.UUID, input api.InspectionInput) error {
	target, err := lockTarget(tx, actor, input)
	if err != nil {
		return err
	}
	inspection, err := lockDraft(tx, actor, id)
	if err != nil {
		return err
	}
	if inspection.InstallationID != input.InstallationID {
		return apperror.NotFound()
	}
	if err := idempotency.RequireVersion(input.Version, inspection.Version); err != nil {
		return err
	}
	if err := s.applyInput(&inspection, actor, target, input); err != nil {
		return err
	}
	inspection.Version++
	if err := tx.Select("*").Updates(&inspection).Error; err != nil {
		return fmt.Errorf("update inspection %s: %w", id, err)
	}
	return applyResult(tx, inspection, target)
}

func lockTarget(tx *gorm.DB, actor model.User, input api.InspectionInput) (inspectionTarget, error) {
	// Strike ingest takes this lock before it updates installations; the same order avoids a deadlock.
	if input.State == api.InspectionStateFinal {
		if err := schedule.LockStrikeDeadlines(tx); err != nil {
			return inspectionTarget{}, err
		}
	}
	installation, site, err := access.LockInstallation(tx, actor, input.InstallationID, access.Work)
	if err != nil {
		return inspectionTarget{}, err
	}
	return inspectionTarget{installation: installation, site: site}, plan.RequireWritableSite(tx, actor, site)
}

// lockDraft needs no permission check of its own: only the professionals of a site see its drafts.
func lockDraft(tx *gorm.DB, actor model.User, id uuid.UUID) (model.Inspection, error) {
	inspection, err := loadVisible(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), actor, id)
	if err != nil {
		return model.Inspection{}, err
	}
	if inspection.State == api.InspectionStateFinal {
		return model.Inspection{}, apperror.Conflict("inspection_final")
	}
	return inspection, nil
}
