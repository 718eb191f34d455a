package alert

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// UpdateRadius sets the radii of one site, or of all those that the actor can edit, and returns their number.
func (s *Service) UpdateRadius(ctx context.Context, actor model.User, input api.AlertRadiusInput) (siteCount int, err error) {
	if input.InspectionRadiusKm != nil && *input.InspectionRadiusKm > input.AlertRadiusKm {
		return 0, apperror.InvalidField("inspectionRadiusKm", "above_alert_radius")
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		siteIDs, err := listEditableSiteIDs(tx, actor, input.SiteID)
		if err != nil {
			return err
		}
		siteCount = len(siteIDs)
		// An ingest locks many of the same rows, in another order.
		if err := alerting.Lock(tx); err != nil {
			return err
		}
		var changedIDs []uuid.UUID
		err = tx.Raw(`
			UPDATE sites SET alert_radius_km = ?, inspection_radius_km = ?, version = version + 1
			WHERE id = ANY(?) AND (alert_radius_km <> ? OR inspection_radius_km IS DISTINCT FROM ?)
			RETURNING id`,
			input.AlertRadiusKm, input.InspectionRadiusKm, database.Array(siteIDs), input.AlertRadiusKm, input.InspectionRadiusKm,
		).Scan(&changedIDs).Error
		if err != nil {
			return fmt.Errorf("update the radii of %d sites: %w", len(siteIDs), err)
		}
		return event.PublishSiteChanges(tx, changedIDs...)
	})
	return siteCount, err
}

func listEditableSiteIDs(tx *gorm.DB, actor model.User, onlySiteID *uuid.UUID) ([]uuid.UUID, error) {
	if onlySiteID != nil {
		site, err := access.RequireSite(tx, actor, *onlySiteID, access.Edit)
		if err != nil {
			return nil, err
		}
		return []uuid.UUID{site.ID}, plan.RequireWritableSite(tx, actor, site)
	}
	if err := plan.RequireWritableUser(tx, actor); err != nil {
		return nil, err
	}
	var siteIDs []uuid.UUID
	if err := tx.Table("sites").Scopes(access.ScopeToPermission(actor, "sites.id", access.Edit)).Pluck("id", &siteIDs).Error; err != nil {
		return nil, fmt.Errorf("list editable sites of user %s: %w", actor.ID, err)
	}
	isReadOnly, err := plan.FindReadOnlySites(tx, siteIDs...)
	return slices.DeleteFunc(siteIDs, func(siteID uuid.UUID) bool { return isReadOnly[siteID] }), err
}
