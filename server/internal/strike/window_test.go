package strike_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func ingestSimulatedStrike(server *testserver.Server, site api.Site) {
	batch := testserver.JSON{"source": "drill", "isSimulated": true, "events": []any{server.NewStrike(site, 1000)}}
	server.PostBatch(batch).RequireStatus(http.StatusOK)
}

func TestStrikeSetsTheSiteStatusToAlert(t *testing.T) {
	server, customer, site := startWithSite(t)

	server.IngestEvents(server.NewStrike(site, 3000))

	assert.Equal(t, api.SiteStatusAlert, customer.GetSite(site.ID).Status)
}

func TestSiteGetsOneAlertPer30MinutesOfStrikeTime(t *testing.T) {
	for name, testCase := range map[string]struct {
		strikeAges    []time.Duration
		expectedCount int
	}{
		"second strike at +29:59":               {[]time.Duration{30*time.Minute - time.Second, 0}, 1},
		"second strike at +30:00":               {[]time.Duration{30 * time.Minute, 0}, 2},
		"a suppressed strike extends no window": {[]time.Duration{40 * time.Minute, 20 * time.Minute, 0}, 2},
		"a late strike precedes the alert":      {[]time.Duration{0, 2 * time.Hour}, 1},
		"over 24 hours old":                     {[]time.Duration{24*time.Hour + time.Second}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			server, customer, site := startWithSite(t)

			for _, age := range testCase.strikeAges {
				server.IngestEvents(server.NewStrike(site, 1000, testserver.WithStrikeAge(age)))
			}

			assert.Len(t, customer.ListAlerts(), testCase.expectedCount)
		})
	}
}

func TestAlertSummarizesItsWholeWindow(t *testing.T) {
	server, customer, site := startWithSite(t)
	server.IngestEvents(server.NewStrike(site, 4000, testserver.WithStrikeAge(20*time.Minute), testserver.WithPeakCurrent(12)))
	server.IngestEvents(server.NewStrike(site, 3000, testserver.WithStrikeAge(10*time.Minute), testserver.WithPeakCurrent(-34)))
	server.RunJob("summarize_strikes")
	server.IngestEvents(server.NewStrike(site, 1200))

	server.RunJob("summarize_strikes")

	summary := customer.ListAlerts()[0].Details.Strike
	assert.Equal(t, 3, summary.StrikeCount)
	assert.InDelta(t, 1200, summary.NearestDistanceM, 0.01)
	assert.Equal(t, new(-34.0), summary.PeakCurrentKA)
	assert.Equal(t, server.Clock.Now(), summary.LastStrikeAt)
}

func TestCloserStrikeIsAnnouncedOnTheSocket(t *testing.T) {
	server, customer, site := startWithSite(t)
	server.IngestEvents(server.NewStrike(site, 4000))
	socket := customer.ConnectSocket()

	server.IngestEvents(server.NewStrike(site, 300))
	server.RunJob("summarize_strikes")

	alert := testserver.WaitForEvents[api.Alert](socket, "alert:changed", 1)[0]
	assert.InDelta(t, 300, alert.Details.Strike.NearestDistanceM, 0.01)
}

func TestSatelliteFlashAlertsWithoutAGroundStrike(t *testing.T) {
	server, customer, site := startWithSite(t)

	server.IngestEvents(server.NewStrike(site, 1000, testserver.WithDischargeType(api.DischargeTypeUnknown)))

	assert.Zero(t, customer.ListAlerts()[0].Details.Strike.GroundStrikeCount)
	assert.Equal(t, "Lightning activity near Warehouse", server.Mail.WaitForMessage(t, customer.User.Email).Subject)
}

func TestSimulatedStrikeIsLabelledEverywhere(t *testing.T) {
	server, customer, site := startWithSite(t)

	ingestSimulatedStrike(server, site)
	server.RunJob("summarize_strikes")

	assert.True(t, customer.ListAlerts()[0].IsSimulated)
	assert.True(t, listStrikeDays(customer, site)[0].IsSimulated)
	assert.True(t, listClusters(customer, site, 1)[0].IsSimulated)
	assert.Equal(t, "Simulation: Lightning strike near Warehouse", server.Mail.WaitForMessage(t, customer.User.Email).Subject)
}

func TestAlertIsNoLongerLabelledSimulatedAfterARealStrike(t *testing.T) {
	server, customer, site := startWithSite(t)
	ingestSimulatedStrike(server, site)

	server.IngestEvents(server.NewStrike(site, 2000))
	server.RunJob("summarize_strikes")

	alerts := customer.ListAlerts()
	require.Len(t, alerts, 1)
	assert.False(t, alerts[0].IsSimulated)
	assert.Equal(t, 1, alerts[0].Details.Strike.SimulatedCount)
}
