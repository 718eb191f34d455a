// Package provider defines what the server needs from a supplier of lightning data or forecasts.
// Each subpackage is the client of one supplier.
package provider

import (
	"context"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/geo"
)

// Sources are the suppliers that the server polls.
type Sources struct {
	Lightning []LightningSource
	// Forecast is nil when there is none.
	Forecast ForecastSource
}

// Description holds the constant facts about a source.
type Description struct {
	// Name identifies the source's events, so it must not change.
	Name           string
	Label          string
	Attribution    string
	AttributionURL string
	IsSimulated    bool
	Area           geo.Area
	AccuracyM      float64
	PollInterval   time.Duration
}

// Circle is an area around a position.
type Circle struct {
	Center  geo.Point
	RadiusM float64
}

// LightningSource supplies strikes.
type LightningSource interface {
	Description() Description
	// History is how far back FetchStrikes can read.
	History() time.Duration
	// FetchStrikes returns at least the strikes in siteAreas since startTime, in any order and
	// possibly repeated. With an error it returns the strikes that it did receive.
	FetchStrikes(ctx context.Context, siteAreas []Circle, startTime time.Time) ([]api.WeatherEventInput, error)
}

// ForecastSource supplies hourly forecasts.
type ForecastSource interface {
	Description() Description
	// BatchSize is the most requests that one call of FetchForecasts takes.
	BatchSize() int
	// FetchForecasts returns one forecast for each request, in order.
	FetchForecasts(ctx context.Context, requests []ForecastRequest) ([]Forecast, error)
}

// ForecastRequest asks for the forecast of one position.
type ForecastRequest struct {
	Position geo.Point
	// LastModified is that of the stored forecast, or empty.
	LastModified string
}

// Forecast is the weather of the coming hours at one position.
type Forecast struct {
	// IsUnchanged confirms the stored forecast. Only ExpiresAt is then set.
	IsUnchanged    bool
	Hours          []Hour
	CoveredHazards []api.StormHazard
	LastModified   string
	// ExpiresAt is the earliest time to ask again.
	ExpiresAt time.Time
}

// Hour is the weather of the hour from StartsAt. A speed that the source lacks is 0.
type Hour struct {
	StartsAt    time.Time
	HasThunder  bool
	HasHail     bool
	MeanWindKmh float64
	GustKmh     float64
}
