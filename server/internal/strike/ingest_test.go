package strike_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/testserver"
)

// startWithSite returns a server with one customer, whose site has a 5 km alert radius.
func startWithSite(t *testing.T, changes ...func(*api.SiteInput)) (*testserver.Server, *testserver.Client, api.Site) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDCustomer)
	return server, customer, customer.CreateSite(changes...)
}

func TestInvalidRecordIsReportedAndTheOthersAreStored(t *testing.T) {
	server, _, site := startWithSite(t)
	now := server.Clock.Now()
	for _, testCase := range []struct {
		change         testserver.JSON
		expectedReason string
	}{
		{testserver.JSON{"lat": 91}, "lat must be"},
		{testserver.JSON{"lat": nil}, "lat must be"},
		{testserver.JSON{"lat": "45.7"}, "lat cannot be a JSON string"},
		{testserver.JSON{"lng": -180.5}, "lng must be"},
		{testserver.JSON{"time": now.Add(121 * time.Second)}, "more than 2 minutes ahead"},
		{testserver.JSON{"time": "2027-06-15 10:00"}, "RFC 3339"},
		{testserver.JSON{"time": nil}, "RFC 3339"},
		{testserver.JSON{"kind": "tornado"}, "kind must be"},
		{testserver.JSON{"dischargeType": "cg"}, "dischargeType must be"},
		{testserver.JSON{"intensityKA": -34000}, "intensityKA must be"},
		{testserver.JSON{"externalId": ""}, "externalId must"},
		{testserver.JSON{"externalId": "a\x00b"}, "externalId must"},
	} {
		record := testserver.JSON{"externalId": "invalid", "kind": "strike", "lat": 45, "lng": 5, "time": now}
		maps.Copy(record, testCase.change)

		response := server.PostBatch(testserver.JSON{"source": "test", "events": []any{server.NewStrike(site, 0), record}})

		result := testserver.Decode[api.IngestResult](response, http.StatusOK)
		assert.Equal(t, 1, result.StoredCount, testCase.change)
		require.Len(t, result.RejectedEvents, 1, testCase.change)
		assert.Equal(t, 1, result.RejectedEvents[0].Index)
		assert.Contains(t, result.RejectedEvents[0].Reason, testCase.expectedReason)
	}
}

func TestInvalidBatchIsRefusedWithItsField(t *testing.T) {
	server, _, _ := startWithSite(t)

	server.PostBatch(testserver.JSON{"events": []any{}}).RequireInvalidField("source")
	server.PostBatch(testserver.JSON{"source": "test"}).RequireInvalidField("events")
	server.PostBatch(testserver.JSON{"source": "test", "events": make([]testserver.JSON, 10_001)}).RequireInvalidField("events")
}

func TestBatchIsTooLargeAbove5MB(t *testing.T) {
	server, _, _ := startWithSite(t)

	server.PostBatch(testserver.JSON{"source": strings.Repeat("a", 5<<20)}).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestBatchIsRefusedWithASessionToken(t *testing.T) {
	_, customer, _ := startWithSite(t)

	customer.Post("/ingest/weather-events", api.WeatherEventBatch{Source: "test"}).RequireStatus(http.StatusUnauthorized)
}

func TestOnlyNewEventsAreStoredWhenBatchesOverlap(t *testing.T) {
	server, _, site := startWithSite(t)
	first, second := server.NewStrike(site, 1000), server.NewStrike(site, 2000)
	server.IngestEvents(first)

	result := server.IngestEvents(first, second, second)

	assert.Equal(t, 1, result.StoredCount)
	assert.Equal(t, 2, result.DuplicateCount)
}

func TestOneAlertAndOneEmailResultWhenTwoInstancesGetTheSameBatch(t *testing.T) {
	server, customer, site := startWithSite(t)
	instances := []*testserver.Server{server, server.StartInstance()}
	sharedStrike := server.NewStrike(site, 1000)

	statuses := testserver.CountStatuses(8, func(index int) *testserver.Response {
		return instances[index%2].PostBatch(testserver.JSON{"source": "test", "events": []any{sharedStrike, server.NewStrike(site, 2000)}})
	})

	server.WaitForOutbox()
	assert.Equal(t, map[int]int{http.StatusOK: 8}, statuses)
	assert.Equal(t, 9, server.CountRows("weather_events", "true"))
	assert.Len(t, customer.ListAlerts(), 1)
	assert.Len(t, server.Mail.ListMessages(customer.User.Email), 1)
}

func TestBacklogOfBatchesHoldsOneDatabaseConnection(t *testing.T) {
	server, _, site := startWithSite(t)
	lockHolder := server.DB.Begin()
	defer lockHolder.Rollback()
	require.NoError(t, alerting.Lock(lockHolder))
	countLockWaiters := func() (waiterCount int64) {
		assert.NoError(t, lockHolder.Table("pg_locks").Where("NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))").Count(&waiterCount).Error)
		return waiterCount
	}

	statuses := make(chan map[int]int, 1)
	go func() {
		statuses <- testserver.CountStatuses(20, func(int) *testserver.Response {
			return server.PostBatch(testserver.JSON{"source": "test", "events": []any{server.NewStrike(site, 1000)}})
		})
	}()
	require.Eventually(t, func() bool { return countLockWaiters() > 0 }, testserver.WaitTimeout, 200*time.Millisecond)

	assert.EqualValues(t, 1, countLockWaiters())
	require.NoError(t, lockHolder.Commit().Error)
	assert.Equal(t, map[int]int{http.StatusOK: 20}, <-statuses)
}

func TestCloudDischargesAndExpiredEventsAreIgnored(t *testing.T) {
	server, _, site := startWithSite(t)

	result := server.IngestEvents(
		server.NewStrike(site, 1000, testserver.WithDischargeType(api.DischargeTypeCloud)),
		server.NewStrike(site, 1000, testserver.WithStrikeAge(8*24*time.Hour)))

	assert.Equal(t, 2, result.IgnoredCount)
	assert.Zero(t, server.CountRows("weather_events", "true"))
}

func TestHailReportCreatesOneStormAlertPer12Hours(t *testing.T) {
	server, customer, site := startWithSite(t)
	for _, delay := range []time.Duration{0, 12*time.Hour - time.Second, time.Second} {
		server.Clock.Advance(delay)
		server.IngestEvents(server.NewStrike(site, 1000, func(event *api.WeatherEventInput) { event.Kind = api.WeatherEventKindHail }))
	}

	alerts := customer.ListAlerts()

	require.Len(t, alerts, 2)
	assert.Equal(t, &api.StormDetails{Hazards: []api.StormHazard{api.StormHazardHail}, StartsAt: server.Clock.Now()}, alerts[0].Details.Storm)
}

func TestMonitoringIsLiveOnlyAfterRealDataFromAConfiguredSource(t *testing.T) {
	for name, testCase := range map[string]struct {
		batch         testserver.JSON
		expectedState api.MonitoringState
	}{
		"heartbeat":             {testserver.JSON{"source": "network", "events": []any{}}, api.MonitoringStateLive},
		"other source":          {testserver.JSON{"source": "other", "events": []any{}}, api.MonitoringStateStale},
		"simulated batch":       {testserver.JSON{"source": "network", "events": []any{}, "isSimulated": true}, api.MonitoringStateStale},
		"every record rejected": {testserver.JSON{"source": "network", "events": []any{42}}, api.MonitoringStateStale},
	} {
		t.Run(name, func(t *testing.T) {
			server, customer, site := startWithSite(t)
			require.NoError(t, server.DB.Create(&model.FeedSource{
				Name: "network", Kind: "lightning", South: 40, West: 0, North: 50, East: 10, AccuracyM: 100, ExpectedIntervalS: 60,
			}).Error)

			server.PostBatch(testCase.batch).RequireStatus(http.StatusOK)

			assert.Equal(t, testCase.expectedState, customer.GetSite(site.ID).MonitoringState)
		})
	}
}
