package alert_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/testserver"
)

func startWithSite(t *testing.T) (*testserver.Server, *testserver.Client, api.Site) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	return server, admin, admin.CreateSite()
}

// createStrikeAlerts gives the site alertCount alerts, an hour apart.
func createStrikeAlerts(server *testserver.Server, site api.Site, alertCount int) {
	strikes := make([]api.WeatherEventInput, alertCount)
	for index := range strikes {
		strikes[index] = server.NewStrike(site, 1000, testserver.WithStrikeAge(time.Duration(index)*time.Hour))
	}
	server.IngestEvents(strikes...)
}

func fetchAlertPage(client *testserver.Client, query string) api.AlertPage {
	return testserver.Decode[api.AlertPage](client.Get("/alerts?"+query), http.StatusOK)
}

func fetchUnreadCount(client *testserver.Client) int {
	return testserver.Decode[api.UnreadAlerts](client.Get("/unread-alerts"), http.StatusOK).Count
}

func TestPagesListAlertsNewestFirst(t *testing.T) {
	server, admin, site := startWithSite(t)
	createStrikeAlerts(server, site, 3)

	firstPage := fetchAlertPage(admin, "limit=2")
	secondPage := fetchAlertPage(admin, "limit=2&cursor="+*firstPage.NextCursor)

	var ages []time.Duration
	for _, alert := range append(firstPage.Items, secondPage.Items...) {
		ages = append(ages, server.Clock.Now().Sub(alert.OccurredAt))
	}
	assert.Equal(t, []time.Duration{0, time.Hour, 2 * time.Hour}, ages)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListFiltersByKind(t *testing.T) {
	server, admin, site := startWithSite(t)
	createStrikeAlerts(server, site, 2)
	admin.CreateInstallation(site.ID)
	server.RunJob("create_due_alerts")

	assert.Len(t, fetchAlertPage(admin, "kind=strike").Items, 2)
	assert.Len(t, fetchAlertPage(admin, "kind=due").Items, 1)
}

func TestListFiltersBySite(t *testing.T) {
	server, admin, site := startWithSite(t)
	neighbor := admin.CreateSite()
	createStrikeAlerts(server, site, 1)

	alerts := fetchAlertPage(admin, "siteId="+neighbor.ID.String()).Items

	require.Len(t, alerts, 1)
	assert.Equal(t, neighbor.ID, alerts[0].SiteID)
}

func TestRemovedMemberNoLongerSeesTheSitesAlerts(t *testing.T) {
	server, _, site := startWithSite(t)
	viewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	createStrikeAlerts(server, site, 1)

	server.ExecuteSQL("DELETE FROM site_members")

	assert.Empty(t, viewer.ListAlerts())
	assert.Zero(t, fetchUnreadCount(viewer))
}

func TestNoAlertIsListedBeforeAnEarlierOneCommits(t *testing.T) {
	server, admin, site := startWithSite(t)
	slowTransaction := server.DB.Begin()
	defer slowTransaction.Rollback()
	require.NoError(t, alerting.CreateAlerts(slowTransaction, server.Clock.Now(), []model.SiteEvent{{
		SiteID: site.ID, Kind: api.SiteEventKindDue, OccurredAt: server.Clock.Now(), Details: api.SiteEventDetails{Due: &api.DueDetails{}},
	}}))
	ingestResults := make(chan api.IngestResult)
	go func() { ingestResults <- server.IngestEvents(server.NewStrike(site, 0)) }()

	require.Eventually(t, func() bool {
		return server.CountRows("pg_stat_activity", "datname = current_database() AND wait_event = 'advisory'") == 1
	}, testserver.WaitTimeout, 20*time.Millisecond, "the ingest must wait for the open transaction")
	assert.Empty(t, admin.ListAlerts())

	require.NoError(t, slowTransaction.Commit().Error)
	<-ingestResults
	assert.Len(t, admin.ListAlerts(), 2)
}

func TestReadingTheAlertEndsTheAlertStatusOnlyForItsReader(t *testing.T) {
	server, admin, site := startWithSite(t)
	viewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	createStrikeAlerts(server, site, 1)

	admin.Post("/alerts/"+admin.ListAlerts()[0].ID.String()+"/read", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SiteStatusOk, admin.GetSite(site.ID).Status)
	assert.Equal(t, api.SiteStatusAlert, viewer.GetSite(site.ID).Status)
}

func TestOtherDeviceLearnsThatAnAlertWasRead(t *testing.T) {
	server, admin, site := startWithSite(t)
	createStrikeAlerts(server, site, 1)
	socket := admin.ConnectSocket()

	admin.Post("/alerts/"+admin.ListAlerts()[0].ID.String()+"/read", nil).RequireStatus(http.StatusOK)

	assert.NotNil(t, testserver.WaitForEvents[api.Alert](socket, alerting.ChangedEvent, 1)[0].ReadAt)
}

func TestMarkingAllReadLeavesANewerAlertUnread(t *testing.T) {
	server, admin, site := startWithSite(t)
	createStrikeAlerts(server, site, 3)

	admin.Post("/unread-alerts/read", api.AlertsReadInput{LastSequence: admin.ListAlerts()[1].Sequence}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, fetchUnreadCount(admin))
}

func TestMarkingAllReadLeavesOtherUsersAlertsUnread(t *testing.T) {
	server, admin, site := startWithSite(t)
	createStrikeAlerts(server, site, 1)

	server.CreateCustomer(api.PlanIDFree).Post("/unread-alerts/read", api.AlertsReadInput{LastSequence: 1000}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, fetchUnreadCount(admin))
}

func TestMostUrgentAlertIsTheNearestRecentStrike(t *testing.T) {
	server, admin, site := startWithSite(t)
	server.IngestEvents(server.NewStrike(site, 100))
	server.Clock.Advance(25 * time.Hour)
	server.IngestEvents(server.NewStrike(site, 1200, testserver.WithStrikeAge(time.Hour)), server.NewStrike(site, 4000))

	unread := testserver.Decode[api.UnreadAlerts](admin.Get("/unread-alerts"), http.StatusOK)

	assert.InDelta(t, 1200, unread.MostUrgent.Details.Strike.NearestDistanceM, 0.01)
}

func TestMostUrgentAlertIsNotOfASiteThatTheUserLeft(t *testing.T) {
	server, admin, site := startWithSite(t)
	otherSite := admin.CreateSite(func(input *api.SiteInput) { input.Lat = new(48.85) })
	viewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	server.AddSiteMember(otherSite.ID, viewer, api.SiteRoleViewer)
	server.IngestEvents(server.NewStrike(site, 100), server.NewStrike(otherSite, 4000))

	server.ExecuteSQL("DELETE FROM site_members WHERE site_id = ?", site.ID)

	unread := testserver.Decode[api.UnreadAlerts](viewer.Get("/unread-alerts"), http.StatusOK)
	assert.Equal(t, otherSite.ID, unread.MostUrgent.SiteID)
}
