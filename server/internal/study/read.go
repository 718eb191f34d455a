package study

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// GetStudy returns one study.
func (s *Service) GetStudy(ctx context.Context, actor model.User, studyID uuid.UUID) (api.Study, error) {
	study, err := loadStudy(s.DB.WithContext(ctx), actor, studyID)
	if err != nil {
		return api.Study{}, err
	}
	return convertStudy(study)
}

// ListStudies returns the studies of the sites that the actor works on, newest first.
func (s *Service) ListStudies(ctx context.Context, actor model.User, params api.ListStudiesParams) (api.StudyPage, error) {
	request, err := page.Parse[sortKey](params.Limit, params.Cursor)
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
		query = query.Where("(studies.created_at, studies.id) < (?, ?)", after.CreatedAt, after.ID)
	}

	var studies []model.Study
	if err := query.Find(&studies).Error; err != nil {
		return api.StudyPage{}, fmt.Errorf("list studies of user %s: %w", actor.ID, err)
	}
	studies, nextCursor := page.Trim(request, studies, func(study model.Study) sortKey {
		return sortKey{CreatedAt: study.CreatedAt, ID: study.ID}
	})
	items := make([]api.Study, len(studies))
	for index, study := range studies {
		if items[index], err = convertStudy(study); err != nil {
			return api.StudyPage{}, err
		}
	}
	return api.StudyPage{Items: items, NextCursor: nextCursor}, nil
}

// loadStudy returns the study with its site, when the actor works on that site.
func loadStudy(tx *gorm.DB, actor model.User, studyID uuid.UUID) (model.Study, error) {
	var study model.Study
	if err := tx.Joins("Site").Take(&study, "studies.id = ?", studyID).Error; err != nil {
		return model.Study{}, fmt.Errorf("load study %s: %w", studyID, err)
	}
	if _, err := access.RequireSite(tx, actor, study.SiteID, access.Work); err != nil {
		return model.Study{}, err
	}
	return study, nil
}
