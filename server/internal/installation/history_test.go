package installation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func withCounterValue(value float64) func(*api.InspectionInput) {
	return testserver.WithItem(api.InspectionItem{Key: api.InspectionItemKeyCounter, Verdict: new(api.ItemVerdictOk), Value: &value})
}

func withLastYearsDate(input *api.InspectionInput) {
	input.Date.Time = input.Date.AddDate(-1, 0, 0)
}

func getHistory(client *testserver.Client, installation api.Installation) api.InstallationHistory {
	return testserver.Decode[api.InstallationHistory](client.Get(getPath(installation)+"/history"), http.StatusOK)
}

func TestHistoryListsCounterReadingsOldestFirst(t *testing.T) {
	admin, site := startWithSite(t)
	startTime := admin.Server.Clock.Now()
	installation := admin.CreateInstallation(site.ID, func(input *api.InstallationInput) { input.CounterReading = new(3) })
	admin.Server.Clock.Advance(time.Hour)
	today := admin.CreateInspection(installation.ID, withCounterValue(4)).Date

	assert.Equal(t, []api.CounterReading{
		{Date: today, ReadAt: startTime, Value: 3, Source: api.CounterReadingSourceManual},
		{Date: today, ReadAt: startTime.Add(time.Hour), Value: 4, Source: api.CounterReadingSourceInspection},
	}, getHistory(admin, installation).CounterReadings)
}

func TestCounterReadingHasDateOfItsBackdatedInspection(t *testing.T) {
	admin, site := startWithSite(t)
	installation := admin.CreateInstallation(site.ID)

	inspection := admin.CreateInspection(installation.ID, withCounterValue(4), withLastYearsDate)

	assert.Equal(t, inspection.Date, getHistory(admin, installation).CounterReadings[0].Date)
}

func TestHistoryListsEarthReadingsOfFinalInspectionsOldestFirst(t *testing.T) {
	admin, site := startWithSite(t)
	installation := admin.CreateInstallation(site.ID)
	newer := admin.CreateInspection(installation.ID)
	older := admin.CreateInspection(installation.ID, withLastYearsDate)
	admin.CreateInspection(installation.ID, testserver.WithDraftState)

	expected := []api.EarthReading{{Date: older.Date, ValueOhm: 6.4}, {Date: newer.Date, ValueOhm: 6.4}}
	assert.Equal(t, expected, getHistory(admin, installation).EarthReadings)
}
