package openmeteo_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
	"fulmara/internal/provider/openmeteo"
	"fulmara/internal/provider/providertest"
)

const apiKey = "test-api-key"

func buildLocation(weatherCode, gustKmh any) string {
	return fmt.Sprintf(`{"utc_offset_seconds": 7200, "hourly": {"time": ["2027-06-15T14:00"], "weather_code": [%v], "wind_gusts_10m": [%v]}}`,
		weatherCode, gustKmh)
}

func serveBody(t *testing.T, body string) *providertest.Server {
	return providertest.StartServer(t, providertest.Response{Status: http.StatusOK, Body: body})
}

func fetchForecasts(t *testing.T, server *providertest.Server, positionCount int) ([]provider.Forecast, error) {
	requests := make([]provider.ForecastRequest, positionCount)
	for index := range requests {
		requests[index].Position = geo.Point{Lat: float64(45 + index), Lng: -1.5}
	}
	client := openmeteo.Client{Config: config.OpenMeteo{URL: server.URL, APIKey: apiKey}, Clock: clock.System{}}
	return client.FetchForecasts(t.Context(), requests)
}

func TestPositionsShareOneRequestAndKeepTheirOrder(t *testing.T) {
	server := serveBody(t, "["+buildLocation(0, 20)+","+buildLocation(0, 101.5)+"]")

	forecasts, err := fetchForecasts(t, server, 2)

	require.NoError(t, err)
	query := server.ListRequests()[0].URL.Query()
	assert.Equal(t, []string{"45.0000,46.0000", "-1.5000,-1.5000", apiKey}, []string{query.Get("latitude"), query.Get("longitude"), query.Get("apikey")})
	assert.Equal(t, []float64{20, 101.5}, []float64{forecasts[0].Hours[0].GustKmh, forecasts[1].Hours[0].GustKmh})
}

func TestWeatherCodeGivesTheHazardsOfThePrecedingHour(t *testing.T) {
	for code, expectedHour := range map[int]provider.Hour{
		82: {},
		95: {HasThunder: true},
		96: {HasThunder: true, HasHail: true},
		97: {HasThunder: true},
		99: {HasThunder: true, HasHail: true},
	} {
		expectedHour.StartsAt = time.Date(2027, 6, 15, 11, 0, 0, 0, time.UTC)

		forecasts, err := fetchForecasts(t, serveBody(t, buildLocation(code, 0)), 1)

		require.NoError(t, err)
		assert.Equal(t, []provider.Hour{expectedHour}, forecasts[0].Hours, "code %d", code)
	}
}

func TestHourWithANullValueIsLeftOut(t *testing.T) {
	forecasts, err := fetchForecasts(t, serveBody(t, buildLocation("null", 20)), 1)

	require.NoError(t, err)
	assert.Empty(t, forecasts[0].Hours)
}

func TestFailureIsClassifiedWithoutTheKey(t *testing.T) {
	for name, testCase := range map[string]struct {
		status        int
		body          string
		expectedError error
	}{
		"refused key":    {401, `{"error": true, "reason": "` + apiKey + `"}`, provider.ErrUnauthorized},
		"throttled":      {429, `{"error": true}`, provider.ErrThrottled},
		"no location":    {200, "[]", provider.ErrMalformed},
		"unequal arrays": {200, buildLocation("0, 0", 20), provider.ErrMalformed},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := fetchForecasts(t, providertest.StartServer(t, providertest.Response{Status: testCase.status, Body: testCase.body}), 1)

			require.ErrorIs(t, err, testCase.expectedError)
			assert.NotContains(t, err.Error(), apiKey)
		})
	}
}
