package defect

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

// ListAssignees returns a page of the users who can fix the defects of a site, by name.
func (s *Service) ListAssignees(ctx context.Context, actor model.User, siteID uuid.UUID, params api.ListAssigneesParams) (api.AssigneePage, error) {
	db := s.DB.WithContext(ctx)
	request, err := page.Parse[api.Assignee](params.Limit, params.Cursor)
	if err != nil {
		return api.AssigneePage{}, err
	}
	if _, err := access.RequireSite(db, actor, siteID, access.Work); err != nil {
		return api.AssigneePage{}, err
	}
	query := queryAssignees(db, siteID)
	if request.After != nil {
		query = query.Where("(display_name, id) > (?, ?)", request.After.DisplayName, request.After.ID)
	}
	rows := []api.Assignee{}
	if err := query.Order("display_name, id").Limit(request.QueryLimit()).Find(&rows).Error; err != nil {
		return api.AssigneePage{}, fmt.Errorf("list assignees of site %s: %w", siteID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row api.Assignee) api.Assignee { return row })
	return api.AssigneePage{Items: rows, NextCursor: nextCursor}, nil
}

func queryAssignees(tx *gorm.DB, siteID uuid.UUID) *gorm.DB {
	workerIDs := access.QueryWorkers(tx).Select("user_id").Where("site_id = ?", siteID)
	return tx.Table("users").Select("id", "display_name").Where("id = ANY(ARRAY(?))", workerIDs)
}
