package monitoring_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func (f fixture) getRecentStrikes() api.RecentStrikes {
	return testserver.Decode[api.RecentStrikes](f.customer.Get("/sites/"+f.site.ID.String()+"/recent-strikes"), http.StatusOK)
}

func TestRecentStrikesAreCompleteOnlySinceTheLastOutage(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})

	f.sendHeartbeats("france", 0, 5, 40, 45)

	assert.Equal(t, new(startTime.Add(40*time.Minute)), f.getRecentStrikes().CompleteSince)
}

func TestRecentStrikesAreCompleteAfter24HoursOfData(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})

	for minute := 0; minute <= 24*60; minute += 10 {
		f.sendHeartbeats("france", minute)
	}

	assert.Nil(t, f.getRecentStrikes().CompleteSince)
}

func TestTimeBeforeASiteExistedIsAGap(t *testing.T) {
	f := startWithIngestSources(t, map[string]string{"france": franceArea})
	f.sendHeartbeats("france", 0, 10)

	f.site = f.customer.CreateSite()
	f.sendHeartbeats("france", 20)

	assert.Equal(t, [][2]float64{{0, 10}}, f.listGapMinutes())
}

func TestStrikeDayHasTheLabelOfItsSource(t *testing.T) {
	f, feed := startWithFeed(t)
	feed.AddStrikes(f.server.NewStrike(f.site, 1000))
	f.server.RunJob(pollJob)
	f.server.RunJob("summarize_strikes")

	days := testserver.Decode[api.StrikeDayPage](f.customer.Get("/sites/"+f.site.ID.String()+"/strike-days"), http.StatusOK).Items

	require.Len(t, days, 1)
	assert.Equal(t, new("Vaisala Xweather"), days[0].SourceLabel)
}
