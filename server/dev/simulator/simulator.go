// Package simulator holds the development server's sources, which use no network.
package simulator

import (
	"context"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
)

const (
	forecastHourCount = 24
	stormStartHour    = 4
	stormEndHour      = 7
)

// Config holds the simulator's settings.
type Config struct {
	// StormArea always has a storm forecast. Without it the weather is calm everywhere.
	StormArea geo.Area `env:"DEV_STORM_AREA"`
}

// CreateSources returns sources that cover the world.
func CreateSources(config Config, clock clock.Clock) provider.Sources {
	return provider.Sources{
		Lightning: []provider.LightningSource{lightningSource{}},
		Forecast:  forecastSource{clock: clock, stormArea: config.StormArea},
	}
}

// lightningSource keeps every site monitored. Its strikes come through the ingest route, on demand.
type lightningSource struct{}

func (lightningSource) Description() provider.Description {
	return provider.Description{
		Name: "simulator", Label: "Lightning simulator", IsSimulated: true, Area: geo.World, AccuracyM: 100, PollInterval: time.Minute,
	}
}

func (lightningSource) History() time.Duration {
	return 5 * time.Minute
}

func (lightningSource) FetchStrikes(context.Context, []provider.Circle, time.Time) ([]api.WeatherEventInput, error) {
	return nil, nil
}

type forecastSource struct {
	clock     clock.Clock
	stormArea geo.Area
}

func (forecastSource) Description() provider.Description {
	return provider.Description{
		Name: "forecast_simulator", Label: "Weather simulator", IsSimulated: true, Area: geo.World, AccuracyM: 10_000, PollInterval: 2 * time.Second,
	}
}

func (forecastSource) BatchSize() int {
	return 100
}

func (s forecastSource) FetchForecasts(_ context.Context, requests []provider.ForecastRequest) ([]provider.Forecast, error) {
	forecasts := make([]provider.Forecast, len(requests))
	for index, request := range requests {
		forecasts[index] = provider.Forecast{
			Hours:          s.generateHours(s.stormArea != geo.Area{} && s.stormArea.Contains(request.Position)),
			CoveredHazards: []api.StormHazard{api.StormHazardThunder, api.StormHazardHail, api.StormHazardWind},
		}
	}
	return forecasts, nil
}

func (s forecastSource) generateHours(hasStorm bool) []provider.Hour {
	hours := make([]provider.Hour, forecastHourCount)
	for index := range hours {
		hours[index].StartsAt = s.clock.Now().Truncate(time.Hour).Add(time.Duration(index) * time.Hour)
		if hasStorm && index >= stormStartHour && index < stormEndHour {
			hours[index].HasThunder, hours[index].GustKmh = true, 95
		}
	}
	return hours
}
