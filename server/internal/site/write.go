package site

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
	"fulmara/internal/sitewrite"
)

// CreateSite adds a site to the actor's plan, and reports whether the request repeats an applied one.
func (s *Service) CreateSite(ctx context.Context, actor model.User, input api.SiteInput) (api.Site, bool, error) {
	siteID := idempotency.ResolveID(input.ID)
	var isRepeat bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if isRepeat, err = idempotency.BeginCreate(tx, actor, siteID, input); err != nil || isRepeat {
			return err
		}
		return insertSite(tx, actor, siteID, input)
	})
	if err != nil {
		return api.Site{}, false, err
	}
	site, err := s.GetSite(ctx, actor, siteID)
	return site, isRepeat, err
}

func insertSite(tx *gorm.DB, actor model.User, siteID uuid.UUID, input api.SiteInput) error {
	site := sitewrite.NewSite(actor, siteID)
	if err := sitewrite.ApplyInput(&site, input); err != nil {
		return err
	}
	if err := sitewrite.InsertSites(tx, actor, site); err != nil {
		return err
	}
	return event.PublishSiteChanges(tx, siteID)
}

// UpdateSite replaces a site's editable fields.
func (s *Service) UpdateSite(
	ctx context.Context, actor model.User, siteID uuid.UUID, idempotencyKey *string, input api.SiteInput,
) (api.Site, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isRepeat, err := idempotency.BeginUpdate(tx, actor, idempotencyKey, siteID, input); err != nil || isRepeat {
			return err
		}
		site, err := access.RequireSite(tx, actor, siteID, access.Edit)
		if err != nil {
			return err
		}
		if err := plan.RequireWritableSite(tx, actor, site); err != nil {
			return err
		}
		if err := idempotency.RequireVersion(input.Version, site.Version); err != nil {
			return err
		}
		if err := sitewrite.ApplyUpdate(&site, input, s.Clock.Now()); err != nil {
			return err
		}
		return saveNextVersion(tx, site)
	})
	if err != nil {
		return api.Site{}, err
	}
	return s.GetSite(ctx, actor, siteID)
}

func saveNextVersion(tx *gorm.DB, site model.Site) error {
	loadedVersion := site.Version
	site.Version++
	update := tx.Where("version = ?", loadedVersion).
		Select("*").Omit("id", "owner_id", "company_id", "plan_holder_id", "created_at").
		Updates(&site)
	if update.Error != nil {
		return fmt.Errorf("update site %s: %w", site.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return apperror.Conflict("version_conflict")
	}
	return event.PublishSiteChanges(tx, site.ID)
}
