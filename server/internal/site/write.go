package site

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/event"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/textfold"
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
	site := model.Site{
		ID:            siteID,
		CompanyID:     actor.CompanyID,
		PlanHolderID:  plan.GetHolderID(actor),
		AlertRadiusKm: model.DefaultAlertRadiusKm,
		Version:       1,
	}
	if actor.CompanyID == nil {
		site.OwnerID = &actor.ID
	}
	if err := applyInput(&site, input); err != nil {
		return err
	}
	if err := plan.ReserveSites(tx, actor, 1); err != nil {
		return err
	}
	if err := tx.Create(&site).Error; err != nil {
		return fmt.Errorf("create site %s: %w", siteID, err)
	}
	if actor.Role == api.RoleTechnician {
		assignment := model.SiteMember{SiteID: siteID, UserID: actor.ID, Role: api.SiteRoleProfessional}
		if err := tx.Create(&assignment).Error; err != nil {
			return fmt.Errorf("assign site %s to its creator: %w", siteID, err)
		}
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
		hadPosition := site.Lat != nil
		if err := applyInput(&site, input); err != nil {
			return err
		}
		if !hadPosition && site.Lat != nil {
			site.LocatedAt = new(s.Clock.Now())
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

func applyInput(site *model.Site, input api.SiteInput) error {
	site.Name = strings.TrimSpace(input.Name)
	site.Address = strings.TrimSpace(input.Address)
	site.LengthM, site.WidthM, site.HeightM = input.LengthM, input.WidthM, input.HeightM
	site.LocationFactor = input.LocationFactor
	site.FlashDensity = input.FlashDensity
	site.CustomerName = textfold.TrimOptional(input.CustomerName)
	site.CustomerEmail = textfold.TrimOptional(input.CustomerEmail)
	site.CustomerPhone = textfold.TrimOptional(input.CustomerPhone)
	site.ExternalReference = textfold.TrimOptional(input.ExternalReference)

	if input.AlertRadiusKm != nil {
		site.AlertRadiusKm = *input.AlertRadiusKm
	}
	site.InspectionRadiusKm = input.InspectionRadiusKm
	if site.InspectionRadiusKm != nil && *site.InspectionRadiusKm > site.AlertRadiusKm {
		return apperror.InvalidField("inspectionRadiusKm", "above_alert_radius")
	}
	return applyLocation(site, input)
}
