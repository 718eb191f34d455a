package monitoring_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/coverage"
	"fulmara/internal/model"
	"fulmara/internal/testserver"
)

var startTime = testserver.NewFakeClock().Now()

type fixture struct {
	t        *testing.T
	server   *testserver.Server
	customer *testserver.Client
	site     api.Site
}

func newFixture(t *testing.T, server *testserver.Server) fixture {
	customer := server.CreateCustomer(api.PlanIDCustomer)
	return fixture{t: t, server: server, customer: customer, site: customer.CreateSite()}
}

func withPosition(lat, lng float64) func(*api.SiteInput) {
	return func(input *api.SiteInput) { input.Lat, input.Lng = &lat, &lng }
}

func (f fixture) setMinute(minute int) {
	f.server.Clock.Set(startTime.Add(time.Duration(minute) * time.Minute))
}

func (f fixture) getState() api.MonitoringState {
	return f.customer.GetSite(f.site.ID).MonitoringState
}

func (f fixture) getMonitoring() api.SiteMonitoring {
	return testserver.Decode[api.SiteMonitoring](f.customer.Get("/sites/"+f.site.ID.String()+"/monitoring"), http.StatusOK)
}

func (f fixture) getSourceHealth() api.SourceHealth {
	return testserver.Decode[api.SourceHealthReport](f.server.CreatePlatformAdmin().Get("/admin/source-health"), http.StatusOK).Sources[0]
}

// listGapMinutes returns the start and end of the site's gaps so far, in minutes from startTime.
func (f fixture) listGapMinutes() [][2]float64 {
	var site model.Site
	require.NoError(f.t, f.server.DB.Take(&site, "id = ?", f.site.ID).Error)
	gaps, err := coverage.ListGaps(f.server.DB, site, startTime, f.server.Clock.Now())
	require.NoError(f.t, err)
	var minutes [][2]float64
	for _, gap := range gaps {
		minutes = append(minutes, [2]float64{gap.StartedAt.Sub(startTime).Minutes(), gap.EndedAt.Sub(startTime).Minutes()})
	}
	return minutes
}
