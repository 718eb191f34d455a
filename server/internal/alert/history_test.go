package alert_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestTimelinePagesListEveryKindNewestFirst(t *testing.T) {
	server, admin, site := startWithSite(t)
	createStrikeAlerts(server, site, 2)
	server.Clock.Advance(time.Minute)
	admin.CreateInstallation(site.ID)
	server.RunJob("create_due_alerts")

	var kinds []api.SiteEventKind
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.SiteEventPage](admin.Get("/sites/"+site.ID.String()+"/events?limit=1&cursor="+*cursor), http.StatusOK)
		kinds, cursor = append(kinds, page.Items[0].Kind), page.NextCursor
	}

	assert.Equal(t, []api.SiteEventKind{api.SiteEventKindDue, api.SiteEventKindStrike, api.SiteEventKindStrike}, kinds)
}

func TestStrikeDayPagesListEachDayNewestFirst(t *testing.T) {
	server, admin, site := startWithSite(t)
	server.IngestEvents(server.NewStrike(site, 0), server.NewStrike(site, 0, testserver.WithStrikeAge(72*time.Hour)))
	server.RunJob("summarize_strikes")

	var days []string
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.StrikeDayPage](admin.Get("/sites/"+site.ID.String()+"/strike-days?limit=1&cursor="+*cursor), http.StatusOK)
		days, cursor = append(days, page.Items[0].Day.String()), page.NextCursor
	}

	assert.Equal(t, []string{"2027-06-15", "2027-06-12"}, days)
}

func TestRecentStrikesCoverTheLast24HoursWithinTheRadius(t *testing.T) {
	server, admin, site := startWithSite(t)
	server.IngestEvents(
		server.NewStrike(site, 4999),
		server.NewStrike(site, 1200, testserver.WithStrikeAge(23*time.Hour)),
		server.NewStrike(site, 100, testserver.WithStrikeAge(25*time.Hour)),
		server.NewStrike(site, 5001))

	recent := testserver.Decode[api.RecentStrikes](admin.Get("/sites/"+site.ID.String()+"/recent-strikes"), http.StatusOK)

	assert.Equal(t, 2, recent.Summary.StrikeCount)
	assert.InDelta(t, 1200, recent.Summary.NearestDistanceM, 0.01)
}
