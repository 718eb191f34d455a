package alert

import (
	"context"

	"github.com/google/uuid"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/coverage"
	"fulmara/internal/geo"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

// GetRecentStrikes summarizes the last 24 hours within a site's alert radius.
func (s *Service) GetRecentStrikes(ctx context.Context, actor model.User, siteID uuid.UUID) (api.RecentStrikes, error) {
	db := s.DB.WithContext(ctx)
	site, err := access.RequireSite(db, actor, siteID, access.Read)
	if err != nil {
		return api.RecentStrikes{}, err
	}
	now := s.Clock.Now()
	startTime := now.Add(-strikestore.RecentPeriod)
	gaps, err := coverage.ListGaps(db, site, startTime, now)
	if err != nil {
		return api.RecentStrikes{}, err
	}
	recent := api.RecentStrikes{RadiusKm: site.AlertRadiusKm}
	if len(gaps) > 0 {
		recent.CompleteSince = &gaps[len(gaps)-1].EndedAt
	}
	nearbyStrikes, err := strikestore.ListNearbyStrikes(db, site, site.AlertRadiusKm, startTime)
	if err != nil || len(nearbyStrikes) == 0 {
		return recent, err
	}
	recent.Summary = &api.StrikeSummary{}
	for _, nearbyStrike := range nearbyStrikes {
		strikestore.AddToSummary(recent.Summary, nearbyStrike)
	}
	return recent, nil
}

// GetStrikeOverlay returns the map's strikes for an area.
func (s *Service) GetStrikeOverlay(ctx context.Context, params api.GetStrikeOverlayParams) (api.StrikeOverlay, error) {
	if params.North < params.South {
		return api.StrikeOverlay{}, apperror.InvalidField("north", "minimum").With("Min", params.South)
	}
	area := geo.Area(params)
	return strikestore.BuildOverlay(s.DB.WithContext(ctx), area, s.Clock.Now())
}
