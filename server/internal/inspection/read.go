package inspection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// GetInspection returns one inspection.
func (s *Service) GetInspection(ctx context.Context, actor model.User, id uuid.UUID) (api.Inspection, error) {
	return loadResponse(s.DB.WithContext(ctx), actor, id)
}

// ListInspections returns a page of the inspections that the actor can read, latest date first.
func (s *Service) ListInspections(ctx context.Context, actor model.User, params api.ListInspectionsParams) (api.InspectionPage, error) {
	db := s.DB.WithContext(ctx)
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.InspectionPage{}, err
	}
	query, err := access.QueryVisibleRecords(db, actor, "inspections", params.SiteID, params.InstallationID)
	if err != nil {
		return api.InspectionPage{}, err
	}
	if params.State != nil {
		query = query.Where("state = ?", *params.State)
	}
	if params.IsCurrent != nil {
		query = query.Where("is_current = ?", *params.IsCurrent)
	}
	if request.After != nil {
		query = query.Where("(date, id) < (?, ?)", request.After.Time, request.After.ID)
	}
	var rows []model.Inspection
	err = query.Scopes(access.ScopeToVisibleInspections(actor)).
		Order("date DESC, id DESC").Limit(request.QueryLimit()).Find(&rows).Error
	if err != nil {
		return api.InspectionPage{}, fmt.Errorf("list inspections of user %s: %w", actor.ID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row model.Inspection) page.TimeKey {
		return page.TimeKey{Time: row.Date, ID: row.ID}
	})
	items, err := buildResponses(db, rows)
	return api.InspectionPage{Items: items, NextCursor: nextCursor}, err
}

func loadVisible(tx *gorm.DB, actor model.User, id uuid.UUID) (model.Inspection, error) {
	var inspection model.Inspection
	err := tx.Scopes(access.ScopeToSitesPerRow(actor, "inspections.site_id"), access.ScopeToVisibleInspections(actor)).
		Take(&inspection, "id = ?", id).Error
	if err != nil {
		return model.Inspection{}, fmt.Errorf("load inspection %s: %w", id, err)
	}
	return inspection, nil
}
