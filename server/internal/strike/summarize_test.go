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

func listStrikeDays(client *testserver.Client, site api.Site) []api.StrikeDay {
	return testserver.Decode[api.StrikeDayPage](client.Get("/sites/"+site.ID.String()+"/strike-days"), http.StatusOK).Items
}

func TestDailySummaryAccumulatesAcrossRuns(t *testing.T) {
	server, customer, site := startWithSite(t)
	for _, strike := range []api.WeatherEventInput{
		server.NewStrike(site, 2000, testserver.WithDischargeType(api.DischargeTypeUnknown)),
		server.NewStrike(site, 800, testserver.WithPeakCurrent(-51)),
		server.NewStrike(site, 3000, testserver.WithPeakCurrent(20)),
		server.NewStrike(site, 6000, testserver.WithPeakCurrent(90)),
	} {
		server.IngestEvents(strike)
		server.RunJob("summarize_strikes")
	}

	days := listStrikeDays(customer, site)

	require.Len(t, days, 1)
	assert.Equal(t, 3, days[0].StrikeCount)
	assert.Equal(t, 2, days[0].GroundStrikeCount)
	assert.InDelta(t, 800, days[0].NearestDistanceM, 0.01)
	assert.Equal(t, new(-51.0), days[0].PeakCurrentKA)
}

func TestDayEndsAtMidnightInTheSitesTimeZone(t *testing.T) {
	server, customer, site := startWithSite(t)
	server.Clock.Set(time.Date(2027, time.June, 15, 22, 0, 0, 0, time.UTC))
	server.IngestEvents(server.NewStrike(site, 1000), server.NewStrike(site, 1000, testserver.WithStrikeAge(time.Second)))

	server.RunJob("summarize_strikes")

	days := listStrikeDays(customer, site)
	require.Len(t, days, 2)
	assert.Equal(t, "2027-06-16", days[0].Day.String())
	assert.Equal(t, "2027-06-15", days[1].Day.String())
}

func TestLateStrikeCountsForHistoryButNotForTheAlert(t *testing.T) {
	server, customer, site := startWithSite(t)
	server.IngestEvents(server.NewStrike(site, 1000))
	server.IngestEvents(server.NewStrike(site, 1000, testserver.WithStrikeAge(time.Minute)))

	server.RunJob("summarize_strikes")

	assert.Equal(t, 2, listStrikeDays(customer, site)[0].StrikeCount)
	assert.Equal(t, 1, customer.ListAlerts()[0].Details.Strike.StrikeCount)
}

func TestSummariesRemainAfterRawEventsExpire(t *testing.T) {
	server, customer, site := startWithSite(t)
	server.IngestEvents(server.NewStrike(site, 1000))
	server.IngestEvents(server.NewStrike(site, 2000))
	server.RunJob("summarize_strikes")
	server.Clock.Advance(7*24*time.Hour + time.Second)

	server.RunJob("delete_expired_strikes")

	assert.Zero(t, server.CountRows("weather_events", "true"))
	assert.Zero(t, server.CountRows("strike_map_cells", "true"))
	assert.Equal(t, 2, listStrikeDays(customer, site)[0].StrikeCount)
	assert.Equal(t, 2, customer.ListAlerts()[0].Details.Strike.StrikeCount)
}

func TestExpiredEventIsKeptUntilItIsSummarized(t *testing.T) {
	server, _, site := startWithSite(t)
	server.IngestEvents(server.NewStrike(site, 1000))
	server.Clock.Advance(8 * 24 * time.Hour)

	server.RunJob("delete_expired_strikes")

	assert.Equal(t, 1, server.CountRows("weather_events", "true"))
}
