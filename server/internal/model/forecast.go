package model

import (
	"time"

	"fulmara/internal/api"
)

// Forecast is shared by the sites whose coordinates round to CellLat and CellLng.
type Forecast struct {
	CellLat        float64
	CellLng        float64
	SourceName     string
	CoveredHazards []api.StormHazard `gorm:"serializer:json"`
	// HazardHours has one entry for each hazard of each hour, in time order.
	HazardHours []api.ForecastHazard `gorm:"serializer:json"`
	// ValidUntil is the end of the last hour that was forecast.
	ValidUntil   *time.Time
	LastModified string
	// FetchedAt is nil until the first response.
	FetchedAt   *time.Time
	NextFetchAt time.Time
}
