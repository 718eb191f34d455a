package monitoring

import (
	"context"
	"fmt"
	"slices"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/coverage"
	"fulmara/internal/geo"
	"fulmara/internal/model"
)

const maxOverlayCells = 150

// GetForecastOverlay returns the hazards around the actor's sites. Any other cell would reveal
// where other accounts have sites.
func (s *Service) GetForecastOverlay(ctx context.Context, actor model.User, area geo.Area) (api.ForecastOverlay, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	siteCells := coverage.QuerySitesInArea(db, area).Scopes(access.ScopeToSites(actor, "sites.id")).Select("cell_lat, cell_lng")
	var forecasts []model.Forecast
	err := queryHazardousCells(db, now).Select("cell_lat, cell_lng, source_name, hazard_hours").
		Find(&forecasts, "(cell_lat, cell_lng) IN (?)", siteCells).Error
	if err != nil {
		return api.ForecastOverlay{}, fmt.Errorf("list the forecasts in %+v: %w", area, err)
	}
	cells := []api.ForecastCell{}
	for _, forecast := range forecasts {
		if hazards := summarizeHazards(forecast.HazardHours, now); len(hazards) > 0 {
			center := geo.Point{Lat: forecast.CellLat, Lng: forecast.CellLng}
			cells = append(cells, api.ForecastCell{Lat: center.Lat, Lng: center.Lng, RadiusM: computeCellRadiusM(center), Hazards: hazards})
		}
	}
	if len(cells) == 0 {
		return api.ForecastOverlay{Cells: cells}, nil
	}
	slices.SortFunc(cells, func(first, second api.ForecastCell) int {
		return first.Hazards[0].StartsAt.Compare(second.Hazards[0].StartsAt)
	})
	source, err := loadSource(db, forecasts[0].SourceName)
	return api.ForecastOverlay{Source: new(convertSource(source, now)), Cells: cells[:min(len(cells), maxOverlayCells)]}, err
}
