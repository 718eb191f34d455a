package monitoring

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/coverage"
	"fulmara/internal/model"
)

// GetSiteMonitoring returns the sources that cover a site, its forecast, and what no source covers.
func (s *Service) GetSiteMonitoring(ctx context.Context, actor model.User, siteID uuid.UUID) (api.SiteMonitoring, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	site, err := access.RequireSite(db, actor, siteID, access.Read)
	if err != nil {
		return api.SiteMonitoring{}, err
	}
	sources, err := loadSources(db)
	if err != nil {
		return api.SiteMonitoring{}, err
	}
	var forecast model.Forecast
	if err := db.Find(&forecast, "(cell_lat, cell_lng) = (SELECT cell_lat, cell_lng FROM sites WHERE id = ?)", siteID).Error; err != nil {
		return api.SiteMonitoring{}, fmt.Errorf("load forecast of site %s: %w", siteID, err)
	}

	result := api.SiteMonitoring{Sources: []api.MonitoringSource{}}
	position, hasPosition := site.Position()
	for _, source := range sources {
		if !hasPosition || !source.Area().Contains(position) {
			continue
		}
		if source.Kind == api.SourceKindForecast {
			// For this site, only the responses for its own cell count.
			source.LastSuccessAt = forecast.FetchedAt
			if coverage.IsLive(source, now) {
				result.Forecast = &api.SiteForecast{Hazards: summarizeHazards(forecast.HazardHours, now), IsSimulated: source.IsSimulated}
			}
		}
		result.Sources = append(result.Sources, convertSource(source, now))
	}
	result.UncoveredHazards = listUncoveredHazards(result.Sources, forecast)
	return result, nil
}

func listUncoveredHazards(sources []api.MonitoringSource, forecast model.Forecast) []api.MonitoredHazard {
	hasSource := map[api.SourceKind]bool{}
	for _, source := range sources {
		hasSource[source.Kind] = true
	}
	hazards := []api.MonitoredHazard{}
	if !hasSource[api.SourceKindLightning] {
		hazards = append(hazards, api.MonitoredHazardLightning)
	}
	for _, hazard := range []api.StormHazard{api.StormHazardThunder, api.StormHazardHail, api.StormHazardWind} {
		// What a source covers at a position is known only from its first response.
		isMissing := forecast.FetchedAt != nil && !slices.Contains(forecast.CoveredHazards, hazard)
		if isMissing || !hasSource[api.SourceKindForecast] {
			hazards = append(hazards, api.MonitoredHazard(hazard))
		}
	}
	return hazards
}
