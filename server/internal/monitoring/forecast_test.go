package monitoring_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/provider"
	"fulmara/internal/provider/providertest"
	"fulmara/internal/testserver"
)

const refreshJob = "refresh_forecasts"

// buildMETResponse returns 48 hours from startTime that expire after 30 minutes.
func buildMETResponse(thunderHours ...int) providertest.Response {
	steps := make([]string, 48)
	for hour := range steps {
		symbolCode := "cloudy"
		if slices.Contains(thunderHours, hour) {
			symbolCode = "rainandthunder"
		}
		steps[hour] = fmt.Sprintf(`{"time": %q, "data": {"instant": {"details": {"wind_speed": 4}}, "next_1_hours": {"summary": {"symbol_code": %q}}}}`,
			startTime.Add(time.Duration(hour)*time.Hour).Format(time.RFC3339), symbolCode)
	}
	return providertest.Response{
		Status: http.StatusOK,
		Header: http.Header{"Expires": {startTime.Add(30 * time.Minute).Format(http.TimeFormat)}, "Last-Modified": {startTime.Format(http.TimeFormat)}},
		Body:   `{"properties": {"timeseries": [` + strings.Join(steps, ",") + `]}}`,
	}
}

func startWithForecast(t *testing.T, response providertest.Response) (fixture, *providertest.Server) {
	t.Parallel()
	source := providertest.StartServer(t, response)
	environment := map[string]string{"MET_NORWAY_URL": source.URL, "MET_NORWAY_CONTACT": "ops@example.com"}
	return newFixture(t, testserver.Start(t, testserver.WithSources(t, environment))), source
}

func (f fixture) refreshForecasts(minutes ...int) {
	for _, minute := range minutes {
		f.setMinute(minute)
		f.server.RunJob(refreshJob)
	}
}

func getOverlay(client *testserver.Client) api.ForecastOverlay {
	return testserver.Decode[api.ForecastOverlay](client.Get("/forecast-overlay?south=45&west=4&north=46&east=5"), http.StatusOK)
}

func TestThunderForecastAlertsOncePerTwelveHours(t *testing.T) {
	f, _ := startWithForecast(t, buildMETResponse(3, 14))

	f.refreshForecasts(0, 60, 12*60-1)
	require.Len(t, f.customer.ListAlerts(), 1)
	f.refreshForecasts(12 * 60)

	alerts := f.customer.ListAlerts()
	require.Len(t, alerts, 2)
	expectedStorm := api.StormDetails{Hazards: []api.StormHazard{api.StormHazardThunder}, StartsAt: startTime.Add(14 * time.Hour), IsForecast: true}
	assert.Equal(t, &expectedStorm, alerts[0].Details.Storm)
}

func TestSiteShowsItsForecastAndWhatTheSourceLacks(t *testing.T) {
	f, _ := startWithForecast(t, buildMETResponse(3, 4))

	f.refreshForecasts(0)

	result := f.getMonitoring()
	expectedHazard := api.ForecastHazard{Hazard: api.StormHazardThunder, StartsAt: startTime.Add(3 * time.Hour), EndsAt: startTime.Add(5 * time.Hour)}
	assert.Equal(t, []api.ForecastHazard{expectedHazard}, result.Forecast.Hazards)
	assert.Equal(t, []api.MonitoredHazard{"lightning", "hail", "wind"}, result.UncoveredHazards)
}

func TestNearbySitesShareARequestAndAreEachAlerted(t *testing.T) {
	f, source := startWithForecast(t, buildMETResponse(3))
	f.customer.CreateSite(withPosition(45.78, 4.82))

	f.refreshForecasts(0)

	assert.Len(t, source.ListRequests(), 1)
	assert.Len(t, f.customer.ListAlerts(), 2)
}

func TestForecastIsNotRequestedBeforeItExpires(t *testing.T) {
	f, source := startWithForecast(t, buildMETResponse())

	f.refreshForecasts(0, 15, 29)

	assert.Len(t, source.ListRequests(), 1)
}

func TestNotModifiedResponseKeepsTheForecastCurrent(t *testing.T) {
	f, source := startWithForecast(t, buildMETResponse(8))
	f.refreshForecasts(0)
	source.SetResponse(providertest.Response{Status: http.StatusNotModified})

	f.refreshForecasts(4 * 60)

	assert.Equal(t, startTime.Format(http.TimeFormat), source.ListRequests()[1].Header.Get("If-Modified-Since"))
	assert.Len(t, f.getMonitoring().Forecast.Hazards, 1)
}

func TestEmptyResponseIsNotACalmForecast(t *testing.T) {
	f, _ := startWithForecast(t, providertest.Response{Status: http.StatusOK, Body: `{"properties": {"timeseries": []}}`})

	require.ErrorIs(t, f.server.TryRunJob(refreshJob), provider.ErrMalformed)

	assert.Nil(t, f.getMonitoring().Forecast)
}

func TestForecastIsWithdrawnAfterThreeHoursWithoutARefresh(t *testing.T) {
	f, _ := startWithForecast(t, buildMETResponse(8))
	f.refreshForecasts(0)

	f.setMinute(3*60 + 1)

	assert.Nil(t, f.getMonitoring().Forecast)
	assert.Empty(t, getOverlay(f.customer).Cells)
}

func TestRefreshStopsAtAFailureAndResumesWithAnotherCell(t *testing.T) {
	f, source := startWithForecast(t, providertest.Response{Status: http.StatusTooManyRequests})
	f.customer.CreateSite(withPosition(0, 0))
	require.ErrorIs(t, f.server.TryRunJob(refreshJob), provider.ErrThrottled)
	require.Len(t, source.ListRequests(), 1)
	source.SetResponse(buildMETResponse())

	f.refreshForecasts(1)

	assert.Len(t, source.ListRequests(), 2)
	assert.NotNil(t, f.getMonitoring().Forecast)
}

func TestCellIsNoLongerRequestedOnceItsSiteIsDeleted(t *testing.T) {
	f, source := startWithForecast(t, buildMETResponse())
	f.refreshForecasts(0)
	f.customer.Delete("/sites/" + f.site.ID.String()).RequireStatus(http.StatusNoContent)

	f.refreshForecasts(60)

	assert.Len(t, source.ListRequests(), 1)
}

func TestOverlayHasTheHazardWithItsCredit(t *testing.T) {
	f, _ := startWithForecast(t, buildMETResponse(3))
	f.refreshForecasts(0)

	overlay := getOverlay(f.customer)

	require.Len(t, overlay.Cells, 1)
	assert.Equal(t, []float64{45.8, 4.8}, []float64{overlay.Cells[0].Lat, overlay.Cells[0].Lng})
	assert.Contains(t, *overlay.Source.Attribution, "MET Norway")
}

func TestOverlayHidesTheCellsOfOtherAccounts(t *testing.T) {
	f, _ := startWithForecast(t, buildMETResponse(3))
	f.refreshForecasts(0)

	assert.Empty(t, getOverlay(f.server.CreateCustomer(api.PlanIDCustomer)).Cells)
}
