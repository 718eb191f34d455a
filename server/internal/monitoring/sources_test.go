package monitoring_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/monitoring"
	"fulmara/internal/testserver"
)

const (
	franceArea  = "41,-6,52,10"
	spainArea   = "35,-10,44,5"
	announceJob = "announce_source_changes"
)

func withIngestSources(areaByName map[string]string) testserver.Option {
	var sources []string
	for name, area := range areaByName {
		sources = append(sources, fmt.Sprintf(`{"name": %q, "area": %q, "accuracyM": 100, "expectedIntervalS": 600}`, name, area))
	}
	return testserver.WithEnvironment("INGEST_SOURCES", "["+strings.Join(sources, ",")+"]")
}

func startWithIngestSources(t *testing.T, areaByName map[string]string) fixture {
	t.Parallel()
	return newFixture(t, testserver.Start(t, withIngestSources(areaByName)))
}

func (f fixture) sendHeartbeats(sourceName string, minutes ...int) {
	for _, minute := range minutes {
		f.setMinute(minute)
		f.server.PostBatch(testserver.JSON{"source": sourceName, "events": []any{}}).RequireStatus(http.StatusOK)
	}
}

func (f fixture) announceChanges(minutes ...int) {
	for _, minute := range minutes {
		f.setMinute(minute)
		f.server.RunJob(announceJob)
	}
	f.server.WaitForOutbox()
}

func TestSiteNamesOnlyTheSourcesThatCoverIt(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea, "spain": spainArea, "pacific": "-60,170,60,-170"})

	assert.Equal(t, []api.MonitoringSource{{Name: "france", Label: "france", Kind: api.SourceKindLightning, AccuracyM: 100}}, f.getMonitoring().Sources)
}

func TestAreaCanCrossTheAntimeridian(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"pacific": "-60,170,60,-170"})
	f.sendHeartbeats("pacific", 0)

	site := f.customer.CreateSite(withPosition(-13.3, -176.2))

	assert.Equal(t, api.MonitoringStateLive, site.MonitoringState)
}

func TestEveryHazardIsUncoveredWithoutASource(t *testing.T) {
	f := startWithIngestSources(t, nil)

	assert.Equal(t, []api.MonitoredHazard{"lightning", "thunder", "hail", "wind"}, f.getMonitoring().UncoveredHazards)
}

func TestGapsAreTheTimeBeforeTheFirstDataAndEachOutage(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})

	f.sendHeartbeats("france", 5, 15, 40, 45)
	f.setMinute(70)

	assert.Equal(t, [][2]float64{{0, 5}, {15, 40}, {45, 70}}, f.listGapMinutes())
}

func TestOutageIsNoGapWhileAnotherSourceCoversTheSite(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"primary": franceArea, "backup": franceArea})

	f.sendHeartbeats("primary", 0, 10)
	f.sendHeartbeats("backup", 20, 30)
	f.sendHeartbeats("primary", 45)

	assert.Equal(t, [][2]float64{{10, 20}, {30, 45}}, f.listGapMinutes())
}

func TestChangedAreaDoesNotMakeThePastMonitored(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"network": spainArea})
	f.sendHeartbeats("network", 0, 10)

	f.server.StartInstance(withIngestSources(map[string]string{"network": franceArea}))
	f.sendHeartbeats("network", 15, 20)

	assert.Equal(t, [][2]float64{{0, 15}}, f.listGapMinutes())
}

func TestRemovedSourceKeepsItsHistory(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})
	f.sendHeartbeats("france", 0, 10, 30, 40)

	f.server.StartInstance(withIngestSources(nil))
	f.setMinute(45)

	assert.Equal(t, api.MonitoringStateUnavailable, f.getState())
	assert.Equal(t, [][2]float64{{10, 30}, {40, 45}}, f.listGapMinutes())
}

func TestTimeBeforeASiteHadCoordinatesIsAGap(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})
	f.site = f.customer.CreateSite(func(input *api.SiteInput) { input.Address, input.Lat, input.Lng = "Zzqx", nil, nil })
	f.sendHeartbeats("france", 0, 10)
	input := testserver.NewSiteInput()
	input.Version = &f.site.Version

	f.customer.Put("/sites/"+f.site.ID.String(), input).RequireStatus(http.StatusOK)
	f.sendHeartbeats("france", 20)

	assert.Equal(t, [][2]float64{{0, 10}}, f.listGapMinutes())
}

func TestPlatformAdminGetsOneNoticePerOutage(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})
	admin := f.server.CreatePlatformAdmin()

	f.sendHeartbeats("france", 0)
	f.announceChanges(10, 11, 12, 60)
	require.Len(t, f.server.Mail.ListMessages(admin.User.Email), 1)
	f.sendHeartbeats("france", 61)
	f.announceChanges(61, 80, 90)

	messages := f.server.Mail.ListMessages(admin.User.Email)
	require.Len(t, messages, 2)
	assert.Equal(t, "No lightning data from france", messages[1].Subject)
}

func TestSourceThatNeverDeliversIsReportedAfterItsInterval(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})
	admin := f.server.CreatePlatformAdmin()

	f.announceChanges(0, 10)
	require.Empty(t, f.server.Mail.ListMessages(admin.User.Email))
	f.announceChanges(11)

	assert.Len(t, f.server.Mail.ListMessages(admin.User.Email), 1)
}

func TestOutageReachesAnOpenAppLive(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})
	socket := f.customer.ConnectSocket()

	f.announceChanges(11)

	assert.Equal(t, f.site.ID, testserver.WaitForEvents[api.RecordReference](socket, "site:changed", 1)[0].ID)
}

func TestMetricIsTheAgeOfTheLastData(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})
	registry := prometheus.NewRegistry()
	require.NoError(t, (&monitoring.Service{DB: f.server.DB, Clock: f.server.Clock}).RegisterMetrics(registry))
	f.sendHeartbeats("france", 5)
	f.setMinute(7)

	families, err := registry.Gather()

	require.NoError(t, err)
	assert.Equal(t, "fulmara_feed_age_seconds", families[0].GetName())
	assert.Equal(t, 120.0, families[0].GetMetric()[0].GetGauge().GetValue())
}

func TestSourcesHaveTheCreditThatTheirTermsRequire(t *testing.T) {
	f, _ := startWithFeed(t)

	sources := testserver.Decode[api.MonitoringSources](f.customer.Get("/sources"), http.StatusOK).Sources

	require.Len(t, sources, 1)
	assert.Equal(t, new("Powered by Vaisala Xweather"), sources[0].Attribution)
	assert.Equal(t, new("https://www.xweather.com/"), sources[0].AttributionURL)
}
