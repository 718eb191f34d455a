package xweather_test

import (
	"net/http"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
	"fulmara/internal/provider/providertest"
	"fulmara/internal/provider/xweather"
	"fulmara/internal/provider/xweather/xweathertest"
)

const emptyBody = `{"success": true, "error": {"code": "warn_no_data"}, "response": []}`

var lyon = geo.Point{Lat: 45.8, Lng: 4.8}

func fetchStrikes(t *testing.T, serverURL string, positions ...geo.Point) ([]api.WeatherEventInput, error) {
	client := xweather.Client{Clock: clock.System{}, Config: config.Xweather{
		URL: serverURL, ClientID: xweathertest.ClientID, ClientSecret: xweathertest.ClientSecret, History: 5 * time.Minute,
	}}
	var siteAreas []provider.Circle
	for _, position := range positions {
		siteAreas = append(siteAreas, provider.Circle{Center: position, RadiusM: 20_000})
	}
	return client.FetchStrikes(t.Context(), siteAreas, time.Now().Add(-time.Hour))
}

func TestQueryStaysWithinTheLimitsOfStandardAccess(t *testing.T) {
	server := providertest.StartServer(t, providertest.Response{Status: http.StatusOK, Body: emptyBody})

	strikes, err := fetchStrikes(t, server.URL, lyon)

	require.NoError(t, err)
	assert.Empty(t, strikes)
	assert.Equal(t, "/lightning/45.8000,4.8000", server.ListRequests()[0].URL.Path)
	assert.Equal(t, url.Values{
		"client_id": {xweathertest.ClientID}, "client_secret": {xweathertest.ClientSecret}, "radius": {"100km"}, "filter": {"cg"},
		"from": {"-5minutes"}, "to": {"now"}, "sort": {"dt:-1"}, "limit": {"1000"}, "skip": {"0"},
	}, server.ListRequests()[0].URL.Query())
}

func TestBareRecordIsReadWithItsCurrentInKiloamperes(t *testing.T) {
	server := providertest.StartServer(t, providertest.Response{Status: http.StatusOK, Body: `{"success": true, "error": null, "response": {
		"id": "a1", "loc": {"lat": 45.7, "long": 0},
		"ob": {"timestamp": 1800000000, "timestampMS": 1800000000250, "pulse": {"type": "CG", "peakamp": -34500}}}}`})

	strikes, err := fetchStrikes(t, server.URL, lyon)

	require.NoError(t, err)
	assert.Equal(t, []api.WeatherEventInput{{
		ExternalID: "a1", Kind: api.WeatherEventKindStrike, Lat: 45.7, Lng: 0, Time: time.UnixMilli(1800000000250).UTC(),
		IntensityKA: new(-34.5), DischargeType: new(api.DischargeTypeGround),
	}}, strikes)
}

func TestEveryPageIsRead(t *testing.T) {
	server := xweathertest.StartServer(t, clock.System{})
	storm := make([]api.WeatherEventInput, 2500)
	for index := range storm {
		storm[index] = api.WeatherEventInput{ExternalID: strconv.Itoa(index), Lat: lyon.Lat, Lng: lyon.Lng, Time: time.Now()}
	}
	server.AddStrikes(storm...)

	strikes, err := fetchStrikes(t, server.URL, lyon)

	require.NoError(t, err)
	externalIDs := map[string]bool{}
	for _, strike := range strikes {
		externalIDs[strike.ExternalID] = true
	}
	assert.Len(t, externalIDs, len(storm))
}

func TestSitesShareAQueryOnlyWhenItContainsTheirWholeRadius(t *testing.T) {
	for distanceM, expectedRequestCount := range map[float64]int32{79_000: 1, 81_000: 2} {
		server := xweathertest.StartServer(t, clock.System{})

		_, err := fetchStrikes(t, server.URL, lyon, geo.ComputeDestination(lyon, 90, distanceM))

		require.NoError(t, err)
		assert.Equal(t, expectedRequestCount, server.RequestCount.Load(), "sites %v m apart", distanceM)
	}
}

func TestFailureIsClassified(t *testing.T) {
	for name, testCase := range map[string]struct {
		status         int
		body           string
		expectedReason api.SourceFailureReason
	}{
		"wrong credentials": {401, "", api.SourceFailureReasonUnauthorized},
		"missing scope":     {200, `{"success": false, "error": {"code": "insufficient_scope"}, "response": []}`, api.SourceFailureReasonUnauthorized},
		"status 429":        {429, "", api.SourceFailureReasonThrottled},
		"quota code":        {200, `{"success": false, "error": {"code": "maxhits_daily"}, "response": []}`, api.SourceFailureReasonThrottled},
		"server error":      {503, "", api.SourceFailureReasonUnreachable},
		"HTML":              {200, "<html>", api.SourceFailureReasonMalformed},
		"no response field": {200, `{"success": true}`, api.SourceFailureReasonMalformed},
		"ignored parameter": {200, `{"success": true, "error": {"code": "warn_invalid_param"}, "response": []}`, api.SourceFailureReasonMalformed},
	} {
		t.Run(name, func(t *testing.T) {
			server := providertest.StartServer(t, providertest.Response{Status: testCase.status, Body: testCase.body})

			_, err := fetchStrikes(t, server.URL, lyon)

			require.Error(t, err)
			assert.Equal(t, testCase.expectedReason, provider.ClassifyFailure(err))
		})
	}
}

func TestThrottlingStopsTheRemainingQueries(t *testing.T) {
	server := providertest.StartServer(t, providertest.Response{Status: http.StatusTooManyRequests})
	positions := make([]geo.Point, 80)
	for index := range positions {
		positions[index].Lng = float64(2 * index)
	}

	_, err := fetchStrikes(t, server.URL, positions...)

	require.ErrorIs(t, err, provider.ErrThrottled)
	assert.LessOrEqual(t, len(server.ListRequests()), 8)
}

func TestConnectionErrorOmitsTheCredentials(t *testing.T) {
	server := xweathertest.StartServer(t, clock.System{})
	server.Close()

	_, err := fetchStrikes(t, server.URL, lyon)

	require.ErrorContains(t, err, "connection refused")
	assert.NotContains(t, err.Error(), xweathertest.ClientID)
	assert.NotContains(t, err.Error(), xweathertest.ClientSecret)
}
