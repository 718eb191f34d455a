// Package metnorway reads the Locationforecast 2.0 API of MET Norway.
package metnorway

import (
	"context"
	"log/slog"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/time/rate"

	"fulmara/internal/api"
	"fulmara/internal/config"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
)

const (
	// The terms allow 20.
	maxRequestsPerSecond = 10
	kmhPerMps            = 3.6
)

// Client is a provider.ForecastSource.
type Client struct {
	config  config.METNorway
	logger  *slog.Logger
	limiter *rate.Limiter
}

// NewClient returns a Client.
func NewClient(config config.METNorway, logger *slog.Logger) Client {
	return Client{config: config, logger: logger, limiter: rate.NewLimiter(maxRequestsPerSecond, 1)}
}

// Description implements provider.ForecastSource.
func (Client) Description() provider.Description {
	return provider.Description{
		Name: "met_norway", Label: "MET Norway",
		Attribution: "Based on data from MET Norway (CC BY 4.0)", AttributionURL: "https://api.met.no/doc/License",
		Area: geo.World, AccuracyM: 10_000, PollInterval: time.Minute,
	}
}

// BatchSize implements provider.ForecastSource.
func (Client) BatchSize() int {
	return 1
}

// FetchForecasts implements provider.ForecastSource.
func (c Client) FetchForecasts(ctx context.Context, requests []provider.ForecastRequest) ([]provider.Forecast, error) {
	if err := c.limiter.Wait(ctx); err != nil {
		return nil, err
	}
	var body struct {
		Properties struct {
			Steps []step `json:"timeseries"`
		} `json:"properties"`
	}
	response, err := provider.FetchJSON(ctx, c.buildRequest(requests[0]), &body)
	if err != nil {
		return nil, err
	}
	if response.StatusCode == http.StatusNonAuthoritativeInfo {
		c.logger.WarnContext(ctx, "MET Norway reports that Locationforecast 2.0 is deprecated")
	}
	forecast := provider.Forecast{IsUnchanged: true}
	if response.StatusCode != http.StatusNotModified {
		forecast = convertSteps(body.Properties.Steps)
		forecast.LastModified = response.Header.Get("Last-Modified")
	}
	// An invalid Expires header means "already expired" (RFC 9111), as the zero time does.
	forecast.ExpiresAt, _ = http.ParseTime(response.Header.Get("Expires"))
	return []provider.Forecast{forecast}, nil
}

func (c Client) buildRequest(request provider.ForecastRequest) provider.Request {
	header := http.Header{"User-Agent": {"Fulmara/1.0 " + c.config.Contact}}
	if request.LastModified != "" {
		header.Set("If-Modified-Since", request.LastModified)
	}
	return provider.Request{
		// The compact variant has no gusts.
		URL:    c.config.URL + "/weatherapi/locationforecast/2.0/complete",
		Query:  url.Values{"lat": {provider.FormatDegrees(request.Position.Lat)}, "lon": {provider.FormatDegrees(request.Position.Lng)}},
		Header: header,
	}
}

type step struct {
	Time time.Time `json:"time"`
	Data struct {
		Instant struct {
			Details struct {
				MeanWindMps float64  `json:"wind_speed"`
				GustMps     *float64 `json:"wind_speed_of_gust"`
			} `json:"details"`
		} `json:"instant"`
		NextHour struct {
			Summary struct {
				SymbolCode string `json:"symbol_code"`
			} `json:"summary"`
		} `json:"next_1_hours"`
	} `json:"data"`
}

// convertSteps keeps the hourly steps. There is never hail, and gusts exist only in the Nordic area.
func convertSteps(steps []step) provider.Forecast {
	forecast := provider.Forecast{CoveredHazards: []api.StormHazard{api.StormHazardThunder}}
	hasGusts := false
	for _, step := range steps {
		details, symbolCode := step.Data.Instant.Details, step.Data.NextHour.Summary.SymbolCode
		if symbolCode == "" {
			continue
		}
		hour := provider.Hour{
			StartsAt: step.Time, HasThunder: strings.Contains(symbolCode, "thunder"), MeanWindKmh: details.MeanWindMps * kmhPerMps,
		}
		if details.GustMps != nil {
			hour.GustKmh, hasGusts = *details.GustMps*kmhPerMps, true
		}
		forecast.Hours = append(forecast.Hours, hour)
	}
	if hasGusts {
		forecast.CoveredHazards = append(forecast.CoveredHazards, api.StormHazardWind)
	}
	return forecast
}
