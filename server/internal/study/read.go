package study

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

// GetStudy returns one study.
func (s *Service) GetStudy(ctx context.Context, actor model.User, studyID uuid.UUID) (api.Study, error) {
	study, roles, err := loadStudy(s.DB.WithContext(ctx), actor, studyID)
	if err != nil {
		return api.Study{}, err
	}
	return convertStudy(actor, roles, study)
}

// ListStudies returns the studies of the sites that the actor works on, newest first.
func (s *Service) ListStudies(ctx context.Context, actor model.User, params api.ListStudiesParams) (api.StudyPage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.StudyPage{}, err
	}
	db := s.DB.WithContext(ctx)
	query := db.Joins("Site").Order("studies.created_at DESC, studies.id DESC").Limit(request.QueryLimit())
	if params.SiteID == nil {
		query = query.Scopes(access.ScopeToPermission(actor, "studies.site_id", access.Work))
	} else {
		if _, err := access.RequireSite(db, actor, *params.SiteID, access.Work); err != nil {
			return api.StudyPage{}, err
		}
		query = query.Where("studies.site_id = ?", *params.SiteID)
	}
	if after := request.After; after != nil {
		query = query.Where("(studies.created_at, studies.id) < (?, ?)", after.Time, after.ID)
	}

	var studies []model.Study
	if err := query.Find(&studies).Error; err != nil {
		return api.StudyPage{}, fmt.Errorf("list studies of user %s: %w", actor.ID, err)
	}
	studies, nextCursor := page.Trim(request, studies, func(study model.Study) page.TimeKey {
		return page.TimeKey{Time: study.CreatedAt, ID: study.ID}
	})
	items, err := convertStudies(db, actor, studies)
	return api.StudyPage{Items: items, NextCursor: nextCursor}, err
}

// loadStudy returns the study with its site, and the actor's roles there, when they work on that site.
func loadStudy(tx *gorm.DB, actor model.User, studyID uuid.UUID) (model.Study, access.Roles, error) {
	var study model.Study
	if err := tx.Joins("Site").Take(&study, "studies.id = ?", studyID).Error; err != nil {
		return model.Study{}, nil, fmt.Errorf("load study %s: %w", studyID, err)
	}
	roles, err := access.RequireRoles(tx, actor, study.SiteID, access.Work)
	return study, roles, err
}
