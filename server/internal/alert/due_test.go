package alert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

func withInstallDate(year int, month time.Month, day int) func(*api.InstallationInput) {
	return func(input *api.InstallationInput) {
		input.InstalledOn = &api.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
	}
}

func TestDueAlertsCome30DaysBeforeAndOnTheFirstLocalDayLate(t *testing.T) {
	server, admin, site := startWithSite(t)
	admin.CreateInstallation(site.ID, withInstallDate(2026, time.July, 31))

	for _, step := range []struct {
		localTime     string
		expectedCount int
	}{
		{"2027-06-30T23:59:00+02:00", 0},
		{"2027-07-01T00:00:00+02:00", 1},
		{"2027-07-31T23:59:00+02:00", 1},
		{"2027-08-01T00:00:00+02:00", 2},
		{"2027-08-20T00:00:00+02:00", 2},
	} {
		now, err := time.Parse(time.RFC3339, step.localTime)
		require.NoError(t, err)
		server.Clock.Set(now)

		server.RunJob("create_due_alerts")

		assert.Len(t, admin.ListAlerts(), step.expectedCount, step.localTime)
	}
}

func TestInstallationsThatAreLateSinceTheSameDayShareOneAlert(t *testing.T) {
	server, admin, site := startWithSite(t)
	admin.CreateInstallation(site.ID, withInstallDate(2020, time.March, 1))
	admin.CreateInstallation(site.ID, withInstallDate(2020, time.March, 1))

	server.RunJob("create_due_alerts")

	alerts := admin.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, "2021-03-01", alerts[0].Details.Due.DueOn.String())
	assert.True(t, alerts[0].Details.Due.IsLate)
}
