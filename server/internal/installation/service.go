// Package installation describes the lightning protection systems of sites.
package installation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/event"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// Service reads and writes installations.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// CreateInstallation records an installation, and reports whether the request repeats an applied one.
func (s *Service) CreateInstallation(ctx context.Context, actor model.User, input api.InstallationInput) (result api.Installation, isRepeat bool, err error) {
	id := idempotency.ResolveID(input.ID)
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isRepeat, err = idempotency.BeginCreate(tx, actor, id, input); err != nil || isRepeat {
			return err
		}
		site, err := access.RequireSite(tx, actor, input.SiteID, access.Edit)
		if err != nil {
			return err
		}
		if err := plan.RequireWritableSite(tx, actor, site); err != nil {
			return err
		}
		installation := model.NewInstallation(id, site.ID, s.Clock.Now())
		if err := s.applyInput(tx, &installation, site, input); err != nil {
			return err
		}
		if err := tx.Create(&installation).Error; err != nil {
			return fmt.Errorf("insert installation %s: %w", id, err)
		}
		if err := s.recordCounterInput(tx, installation, input); err != nil {
			return err
		}
		return event.PublishSiteChanges(tx, site.ID)
	})
	if err != nil {
		return api.Installation{}, false, err
	}
	result, err = s.GetInstallation(ctx, actor, id)
	return result, isRepeat, err
}

// UpdateInstallation replaces the description of an installation.
func (s *Service) UpdateInstallation(ctx context.Context, actor model.User, id uuid.UUID, idempotencyKey *string, input api.InstallationInput) (api.Installation, error) {
	var result api.Installation
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isRepeat, err := idempotency.BeginUpdate(tx, actor, idempotencyKey, id, input)
		if err != nil {
			return err
		}
		if !isRepeat {
			if err := s.replaceInstallation(tx, actor, id, input); err != nil {
				return err
			}
		}
		result, err = loadResponse(tx, actor, id)
		return err
	})
	return result, err
}

func (s *Service) replaceInstallation(tx *gorm.DB, actor model.User, id uuid.UUID, input api.InstallationInput) error {
	installation, site, err := access.LockInstallation(tx, actor, id, access.Edit)
	if err != nil {
		return err
	}
	if input.SiteID != site.ID {
		return apperror.NotFound()
	}
	if err := plan.RequireWritableSite(tx, actor, site); err != nil {
		return err
	}
	if err := idempotency.RequireVersion(input.Version, installation.Version); err != nil {
		return err
	}
	if err := s.applyInput(tx, &installation, site, input); err != nil {
		return err
	}
	installation.Version++
	if err := tx.Select("*").Updates(&installation).Error; err != nil {
		return fmt.Errorf("update installation %s: %w", id, err)
	}
	if err := s.recordCounterInput(tx, installation, input); err != nil {
		return err
	}
	return event.PublishSiteChanges(tx, site.ID)
}

func queryFinalInspections(tx *gorm.DB, installationID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Inspection{}).Where("installation_id = ? AND state = ?", installationID, api.InspectionStateFinal)
}
