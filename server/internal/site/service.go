// Package site creates, reads and updates sites.
package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// Service implements the site operations.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// GetSite returns one site as the actor sees it.
func (s *Service) GetSite(ctx context.Context, actor model.User, siteID uuid.UUID) (api.Site, error) {
	sites, err := loadSites(s.DB.WithContext(ctx), actor, []uuid.UUID{siteID}, s.Clock.Now())
	if err != nil {
		return api.Site{}, err
	}
	if len(sites) == 0 {
		return api.Site{}, apperror.NotFound()
	}
	return sites[0], nil
}

// ListSites returns a page of the sites that the actor can read.
func (s *Service) ListSites(ctx context.Context, actor model.User, params api.ListSitesParams) (api.SitePage, error) {
	request, err := page.Parse[uuid.UUID](params.Limit, params.Cursor)
	if err != nil {
		return api.SitePage{}, err
	}
	afterID := uuid.Nil
	if request.After != nil {
		afterID = *request.After
	}
	db := s.DB.WithContext(ctx)
	siteIDs, err := access.ListSiteIDs(db, actor, afterID, request.QueryLimit())
	if err != nil {
		return api.SitePage{}, err
	}
	siteIDs, nextCursor := page.Trim(request, siteIDs, func(id uuid.UUID) uuid.UUID { return id })
	sites, err := loadSites(db, actor, siteIDs, s.Clock.Now())
	return api.SitePage{Items: sites, NextCursor: nextCursor}, err
}
