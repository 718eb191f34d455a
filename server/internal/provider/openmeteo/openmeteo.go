// Package openmeteo reads the commercial forecast API of Open-Meteo.
package openmeteo

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
)

// Each position of a request is billed as one call.
const cacheDuration = time.Hour

// WMO weather codes.
var (
	thunderCodes = []int{95, 96, 97, 99}
	hailCodes    = []int{96, 99}
)

// Client is a provider.ForecastSource.
type Client struct {
	Config config.OpenMeteo
	Clock  clock.Clock
}

// Description implements provider.ForecastSource.
func (Client) Description() provider.Description {
	return provider.Description{
		Name: "open_meteo", Label: "Open-Meteo",
		Attribution: "Weather data by Open-Meteo.com (CC BY 4.0)", AttributionURL: "https://open-meteo.com/",
		Area: geo.World, AccuracyM: 10_000, PollInterval: time.Minute,
	}
}

// BatchSize implements provider.ForecastSource.
func (Client) BatchSize() int {
	return 50
}

// FetchForecasts implements provider.ForecastSource.
func (c Client) FetchForecasts(ctx context.Context, requests []provider.ForecastRequest) ([]provider.Forecast, error) {
	var locations provider.List[location]
	if _, err := provider.FetchJSON(ctx, c.buildRequest(requests), &locations); err != nil {
		return nil, err
	}
	if len(locations) != len(requests) {
		return nil, fmt.Errorf("%w: %d locations for %d positions", provider.ErrMalformed, len(locations), len(requests))
	}
	forecasts := make([]provider.Forecast, len(locations))
	for index, location := range locations {
		hours, err := convertHours(location)
		if err != nil {
			return nil, fmt.Errorf("%w: location %d: %w", provider.ErrMalformed, index, err)
		}
		forecasts[index] = provider.Forecast{
			Hours:          hours,
			CoveredHazards: []api.StormHazard{api.StormHazardThunder, api.StormHazardHail, api.StormHazardWind},
			ExpiresAt:      c.Clock.Now().Add(cacheDuration),
		}
	}
	return forecasts, nil
}

func (c Client) buildRequest(requests []provider.ForecastRequest) provider.Request {
	var latitudes, longitudes []string
	for _, request := range requests {
		latitudes = append(latitudes, provider.FormatDegrees(request.Position.Lat))
		longitudes = append(longitudes, provider.FormatDegrees(request.Position.Lng))
	}
	return provider.Request{URL: c.Config.URL + "/v1/forecast", Query: url.Values{
		"apikey":         {c.Config.APIKey},
		"latitude":       {strings.Join(latitudes, ",")},
		"longitude":      {strings.Join(longitudes, ",")},
		"hourly":         {"weather_code,wind_gusts_10m"},
		"forecast_hours": {"24"},
		// The default model depends on the country, and most models never give a hail code.
		"models": {"icon_seamless"},
	}}
}

type location struct {
	UTCOffsetS int `json:"utc_offset_seconds"`
	Hourly     struct {
		Times        []string   `json:"time"`
		WeatherCodes []*int     `json:"weather_code"`
		GustsKmh     []*float64 `json:"wind_gusts_10m"`
	} `json:"hourly"`
}

// convertHours leaves out the hours that have a null value.
func convertHours(location location) ([]provider.Hour, error) {
	hourly := location.Hourly
	if len(hourly.WeatherCodes) != len(hourly.Times) || len(hourly.GustsKmh) != len(hourly.Times) {
		return nil, fmt.Errorf("%d codes and %d gusts for %d times", len(hourly.WeatherCodes), len(hourly.GustsKmh), len(hourly.Times))
	}
	var hours []provider.Hour
	for index, localTime := range hourly.Times {
		endTime, err := time.ParseInLocation("2006-01-02T15:04", localTime, time.FixedZone("", location.UTCOffsetS))
		if err != nil {
			return nil, err
		}
		code, gustKmh := hourly.WeatherCodes[index], hourly.GustsKmh[index]
		if code == nil || gustKmh == nil {
			continue
		}
		hours = append(hours, provider.Hour{
			// A gust value is the maximum of the preceding hour.
			StartsAt:   endTime.Add(-time.Hour).UTC(),
			HasThunder: slices.Contains(thunderCodes, *code),
			HasHail:    slices.Contains(hailCodes, *code),
			GustKmh:    *gustKmh,
		})
	}
	return hours, nil
}
