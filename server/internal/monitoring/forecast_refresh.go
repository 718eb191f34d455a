package monitoring

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/coverage"
	"fulmara/internal/geo"
	"fulmara/internal/model"
	"fulmara/internal/provider"
)

const (
	maxCellsPerRefresh = 500
	// It also delays the retry of a failed cell, which therefore cannot block the others.
	minFetchInterval = 10 * time.Minute
)

// RefreshForecasts fetches the forecasts that are missing or expired, then alerts the sites that
// have a hazard ahead. Stored forecasts still alert while the source is failing.
func (s *Service) RefreshForecasts(ctx context.Context, client provider.ForecastSource) error {
	db := s.DB.WithContext(ctx)
	source, err := loadSource(db, client.Description().Name)
	if err != nil {
		return err
	}
	cellCount, err := synchronizeCells(db, source)
	if err != nil {
		return err
	}
	if cellCount == 0 {
		// A server without sites has nothing to request, which is not an outage.
		return coverage.RecordSuccess(db, source, s.Clock.Now())
	}
	return errors.Join(s.fetchDueCells(ctx, client, source), s.createForecastAlerts(db, source))
}

// synchronizeCells keeps one row of forecasts for each cell that has a site.
func synchronizeCells(db *gorm.DB, source model.FeedSource) (cellCount int, err error) {
	err = db.Raw(`
		WITH cells AS (
			SELECT DISTINCT cell_lat, cell_lng FROM sites WHERE cell_lat IS NOT NULL
		), deleted AS (
			DELETE FROM forecasts WHERE NOT EXISTS (
				SELECT FROM cells WHERE (cells.cell_lat, cells.cell_lng) = (forecasts.cell_lat, forecasts.cell_lng))
		), inserted AS (
			INSERT INTO forecasts (cell_lat, cell_lng, source_name) SELECT cell_lat, cell_lng, ? FROM cells
			ON CONFLICT DO NOTHING
		)
		SELECT count(*) FROM cells`, source.Name).Scan(&cellCount).Error
	if err != nil {
		return 0, fmt.Errorf("synchronize forecast cells: %w", err)
	}
	return cellCount, nil
}

// fetchDueCells stops at the first failure, so a source that throttles gets one request per refresh.
func (s *Service) fetchDueCells(ctx context.Context, client provider.ForecastSource, source model.FeedSource) error {
	db := s.DB.WithContext(ctx)
	var dueCells []model.Forecast
	err := db.Order("next_fetch_at, cell_lat, cell_lng").Limit(maxCellsPerRefresh).
		Find(&dueCells, "source_name = ? AND next_fetch_at <= ?", source.Name, s.Clock.Now()).Error
	if err != nil {
		return fmt.Errorf("list due forecast cells: %w", err)
	}
	for cells := range slices.Chunk(dueCells, client.BatchSize()) {
		now := s.Clock.Now()
		forecasts, fetchError := fetchCompleteForecasts(ctx, client, cells, now)
		for index, cell := range cells {
			cell.NextFetchAt = now.Add(minFetchInterval)
			if fetchError == nil {
				applyForecast(&cell, forecasts[index], now)
			}
			if err := db.Where("cell_lat = ? AND cell_lng = ?", cell.CellLat, cell.CellLng).Select("*").Updates(&cell).Error; err != nil {
				return fmt.Errorf("save forecast of %v,%v: %w", cell.CellLat, cell.CellLng, err)
			}
		}
		if fetchError != nil {
			return s.recordFailure(db, source, fetchError)
		}
		if err := coverage.RecordSuccess(db, source, now); err != nil {
			return err
		}
	}
	return nil
}

func fetchCompleteForecasts(ctx context.Context, client provider.ForecastSource, cells []model.Forecast, now time.Time) ([]provider.Forecast, error) {
	requests := make([]provider.ForecastRequest, len(cells))
	for index, cell := range cells {
		requests[index] = provider.ForecastRequest{Position: geo.Point{Lat: cell.CellLat, Lng: cell.CellLng}}
		// "Not modified" must not prolong a forecast whose hours are running out.
		if cell.ValidUntil != nil && cell.ValidUntil.After(now.Add(forecastHorizon)) {
			requests[index].LastModified = cell.LastModified
		}
	}
	forecasts, err := client.FetchForecasts(ctx, requests)
	if err != nil {
		return nil, err
	}
	for index, forecast := range forecasts {
		isConfirmed := forecast.IsUnchanged && requests[index].LastModified != ""
		if !isConfirmed && !coversHorizon(forecast.Hours, now) {
			return nil, fmt.Errorf("%w: the forecast of %v covers less than %s", provider.ErrMalformed, requests[index].Position, forecastHorizon)
		}
	}
	return forecasts, nil
}

func applyForecast(cell *model.Forecast, forecast provider.Forecast, now time.Time) {
	cell.FetchedAt = &now
	if forecast.ExpiresAt.After(cell.NextFetchAt) {
		cell.NextFetchAt = forecast.ExpiresAt
	}
	if forecast.IsUnchanged {
		return
	}
	cell.CoveredHazards = forecast.CoveredHazards
	cell.HazardHours = listHazardHours(forecast.Hours)
	cell.ValidUntil = new(forecast.Hours[len(forecast.Hours)-1].StartsAt.Add(time.Hour))
	cell.LastModified = forecast.LastModified
}
