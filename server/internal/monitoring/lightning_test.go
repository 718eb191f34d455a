package monitoring_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/provider"
	"fulmara/internal/provider/xweather/xweathertest"
	"fulmara/internal/testserver"
)

const pollJob = "poll_xweather"

func startWithFeed(t *testing.T, options ...testserver.Option) (fixture, *xweathertest.Server) {
	t.Parallel()
	server, feed := testserver.StartWithXweather(t, options...)
	return newFixture(t, server), feed
}

func TestPolledStormAlertsOnlyTheSiteUnderItLiveAndBySMTP(t *testing.T) {
	smtpServer := emailtest.StartServer(t)
	f, feed := startWithFeed(t, testserver.WithSMTPServer(t, smtpServer))
	f.customer.CreateSite(withPosition(46.2, 4.85))
	socket := f.customer.ConnectSocket()

	for minute := range 20 {
		f.setMinute(minute)
		feed.AddStrikes(f.server.NewStrike(f.site, float64(19_500-minute*1000), testserver.WithPeakCurrent(-34)))
		f.server.RunJob(pollJob)
	}

	liveAlert := testserver.WaitForEvents[api.Alert](socket, "alert:new", 1)[0]
	assert.Equal(t, f.site.ID, liveAlert.SiteID)
	assert.Equal(t, new(-34.0), liveAlert.Details.Strike.PeakCurrentKA)
	assert.Contains(t, smtpServer.WaitForMessages(t, 1)[0].Text, f.site.Name)
	assert.Len(t, f.customer.ListAlerts(), 1)
}

func TestOverlappingPollsStoreAStrikeOnce(t *testing.T) {
	f, feed := startWithFeed(t)
	feed.AddStrikes(f.server.NewStrike(f.site, 1000))

	for minute := range 3 {
		f.setMinute(minute)
		f.server.RunJob(pollJob)
	}

	assert.Equal(t, 1, f.server.CountRows("weather_events", "true"))
}

func TestStrikeThatIsPublishedLateStillAlerts(t *testing.T) {
	f, feed := startWithFeed(t)
	f.server.RunJob(pollJob)
	f.setMinute(1)
	feed.AddStrikes(f.server.NewStrike(f.site, 1000, testserver.WithStrikeAge(4*time.Minute)))

	f.server.RunJob(pollJob)

	assert.Len(t, f.customer.ListAlerts(), 1)
}

func TestTwoInstancesPollOncePerInterval(t *testing.T) {
	f, feed := startWithFeed(t)
	f.server.RunJob(pollJob)
	f.server.Clock.Advance(59 * time.Second)

	f.server.StartInstance().RunJob(pollJob)

	assert.EqualValues(t, 1, feed.RequestCount.Load())
}

func TestSiteIsStaleSinceTheLastPollWhenTheFeedStops(t *testing.T) {
	f, feed := startWithFeed(t)
	f.server.RunJob(pollJob)
	require.Equal(t, api.MonitoringStateLive, f.getState())
	feed.Close()
	f.setMinute(6)

	require.Error(t, f.server.TryRunJob(pollJob))

	site := f.customer.GetSite(f.site.ID)
	assert.Equal(t, api.MonitoringStateStale, site.MonitoringState)
	assert.WithinDuration(t, startTime, *site.MonitoringStaleSince, 0)
}

func TestRecoveryReadsTheOutageFromTheCursorWhenTheHistoryAllows(t *testing.T) {
	f, feed := startWithFeed(t, testserver.WithEnvironment("XWEATHER_HISTORY", "24h"))
	f.server.RunJob(pollJob)
	f.setMinute(60)
	feed.AddStrikes(f.server.NewStrike(f.site, 1000, testserver.WithStrikeAge(50*time.Minute)))

	f.server.StartInstance().RunJob(pollJob)

	assert.Len(t, f.customer.ListAlerts(), 1)
	assert.Empty(t, f.listGapMinutes())
}

func TestRecoveryRecordsTheTimeBeyondTheHistoryAsAGap(t *testing.T) {
	f, _ := startWithFeed(t)
	f.server.RunJob(pollJob)
	f.setMinute(60)

	f.server.RunJob(pollJob)

	assert.Equal(t, [][2]float64{{0, 55}}, f.listGapMinutes())
	assert.Len(t, f.getSourceHealth().RecentGaps, 1)
}

func TestSourceHealthShowsAFailureUntilTheNextSuccess(t *testing.T) {
	f, feed := startWithFeed(t)
	feed.FailureStatus.Store(http.StatusTooManyRequests)
	require.ErrorIs(t, f.server.TryRunJob(pollJob), provider.ErrThrottled)
	require.Equal(t, new(api.SourceFailureReasonThrottled), f.getSourceHealth().FailureReason)
	feed.FailureStatus.Store(0)
	f.setMinute(1)

	f.server.RunJob(pollJob)

	assert.Nil(t, f.getSourceHealth().FailureReason)
}

func TestPollFailsWhenEveryRecordIsRejected(t *testing.T) {
	f, feed := startWithFeed(t)
	feed.AddStrikes(f.server.NewStrike(f.site, 1000, func(strike *api.WeatherEventInput) { strike.ExternalID = "" }))

	require.ErrorIs(t, f.server.TryRunJob(pollJob), provider.ErrMalformed)

	assert.Equal(t, api.MonitoringStateStale, f.getState())
}

func TestHeartbeatCannotMakeAPolledSourceLive(t *testing.T) {
	f, _ := startWithFeed(t)

	f.server.PostBatch(testserver.JSON{"source": "xweather", "events": []any{}}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.MonitoringStateStale, f.getState())
}

func TestOneInvalidRecordDoesNotFailThePoll(t *testing.T) {
	f, feed := startWithFeed(t)
	feed.AddStrikes(f.server.NewStrike(f.site, 1000), f.server.NewStrike(f.site, 2000, testserver.WithPeakCurrent(5000)))

	f.server.RunJob(pollJob)

	assert.Equal(t, 1, f.server.CountRows("weather_events", "true"))
	assert.Equal(t, api.MonitoringStateLive, f.getState())
}
