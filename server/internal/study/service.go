// Package study computes and stores protection level studies, designs and risk assessments.
package study

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/event"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// Service is open to the professionals of a site. Its customer reads a study through a report.
type Service struct {
	DB *gorm.DB
}

// PreviewStudy computes a study without storing it.
func (s *Service) PreviewStudy(ctx context.Context, actor model.User, input api.StudyPreviewInput) (api.StudyCalculation, error) {
	if err := plan.RequireFeature(s.DB.WithContext(ctx), actor, plan.Studies); err != nil {
		return api.StudyCalculation{}, err
	}
	return computeStudy(input)
}

// CreateStudy computes and stores a study. isRepeat is true when the same request was already applied.
func (s *Service) CreateStudy(ctx context.Context, actor model.User, input api.StudyInput) (study api.Study, isRepeat bool, err error) {
	studyID := idempotency.ResolveID(input.ID)
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		site, err := access.RequireSite(tx, actor, input.SiteID, access.Work)
		if err != nil {
			return err
		}
		if isRepeat, err = idempotency.BeginCreate(tx, actor, studyID, input); err != nil || isRepeat {
			return err
		}
		return insertStudy(tx, actor, site, studyID, input)
	})
	if err != nil {
		return api.Study{}, false, err
	}
	study, err = s.GetStudy(ctx, actor, studyID)
	return study, isRepeat, err
}

func insertStudy(tx *gorm.DB, actor model.User, site model.Site, studyID uuid.UUID, input api.StudyInput) error {
	if err := plan.RequireFeature(tx, actor, plan.Studies); err != nil {
		return err
	}
	if err := plan.RequireWritableSite(tx, actor, site); err != nil {
		return err
	}
	calculation, err := computeStudy(input)
	if err != nil {
		return err
	}
	err = tx.Create(&model.Study{
		ID:          studyID,
		SiteID:      site.ID,
		Name:        input.Name,
		Kind:        input.Kind,
		Calculation: calculation,
		SiteLengthM: site.LengthM,
		SiteWidthM:  site.WidthM,
		SiteHeightM: site.HeightM,
		AuthorID:    &actor.ID,
		AuthorName:  actor.DisplayName,
	}).Error
	if err != nil {
		return fmt.Errorf("insert study %s: %w", studyID, err)
	}
	return event.PublishSiteChanges(tx, site.ID)
}

// DeleteStudy removes a study, on any plan.
func (s *Service) DeleteStudy(ctx context.Context, actor model.User, studyID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		study, roles, err := loadStudy(tx, actor, studyID)
		if err != nil {
			return err
		}
		if !access.CanDeleteStudy(actor, roles, study) {
			return apperror.Forbidden("forbidden")
		}
		if err := tx.Delete(&model.Study{}, "id = ?", studyID).Error; err != nil {
			return fmt.Errorf("delete study %s: %w", studyID, err)
		}
		return event.PublishSiteChanges(tx, study.SiteID)
	})
}
