package metnorway_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/config"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
	"fulmara/internal/provider/metnorway"
	"fulmara/internal/provider/providertest"
)

const nordicBody = `{"properties": {"timeseries": [
	{"time": "2027-06-15T10:00:00Z", "data": {
		"instant": {"details": {"wind_speed": 10, "wind_speed_of_gust": 25}},
		"next_1_hours": {"summary": {"symbol_code": "lightssleetshowersandthunder_day"}}}},
	{"time": "2027-06-24T12:00:00Z", "data": {"instant": {"details": {"wind_speed": 3}}}}]}}`

func fetchForecasts(t *testing.T, server *providertest.Server) ([]provider.Forecast, error) {
	client := metnorway.NewClient(config.METNorway{URL: server.URL, Contact: "ops@example.com"}, slog.New(slog.DiscardHandler))
	return client.FetchForecasts(t.Context(), []provider.ForecastRequest{{Position: geo.Point{Lat: 59.912345, Lng: 10.7}}})
}

func TestRequestNamesTheOperatorAndHasFourDecimals(t *testing.T) {
	server := providertest.StartServer(t, providertest.Response{Status: http.StatusOK, Body: nordicBody})

	_, err := fetchForecasts(t, server)

	require.NoError(t, err)
	request := server.ListRequests()[0]
	assert.Equal(t, "/weatherapi/locationforecast/2.0/complete?lat=59.9123&lon=10.7000", request.RequestURI)
	assert.Equal(t, "Fulmara/1.0 ops@example.com", request.UserAgent())
}

func TestHourlyStepsAreReadInKilometersPerHour(t *testing.T) {
	for _, status := range []int{http.StatusOK, http.StatusNonAuthoritativeInfo} {
		forecasts, err := fetchForecasts(t, providertest.StartServer(t, providertest.Response{Status: status, Body: nordicBody}))

		require.NoError(t, err)
		assert.Equal(t, []provider.Forecast{{
			Hours:          []provider.Hour{{StartsAt: time.Date(2027, 6, 15, 10, 0, 0, 0, time.UTC), HasThunder: true, MeanWindKmh: 36, GustKmh: 90}},
			CoveredHazards: []api.StormHazard{api.StormHazardThunder, api.StormHazardWind},
		}}, forecasts)
	}
}

func TestFailureIsClassified(t *testing.T) {
	for expectedError, response := range map[error]providertest.Response{
		provider.ErrUnauthorized: {Status: http.StatusForbidden},
		provider.ErrThrottled:    {Status: http.StatusTooManyRequests},
		provider.ErrMalformed:    {Status: http.StatusOK, Body: nordicBody[:100]},
	} {
		_, err := fetchForecasts(t, providertest.StartServer(t, response))

		assert.ErrorIs(t, err, expectedError)
	}
}
