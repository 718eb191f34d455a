package alerting_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/push"
	"fulmara/internal/testserver"
)

// strikeNewSite alerts a new site that is far from those at another latitude.
func strikeNewSite(admin *testserver.Client, lat float64) {
	site := admin.CreateSite(func(input *api.SiteInput) { input.Lat = &lat })
	admin.Server.IngestEvents(admin.Server.NewStrike(site, 1000))
}

func TestFirstAlertIsPushedAtOnceWithALinkToIt(t *testing.T) {
	server, admin, site := startWithSite(t)
	socket := admin.ConnectSocket()

	server.IngestEvents(server.NewStrike(site, 3000, testserver.WithPeakCurrent(-34)))

	message := testserver.WaitForEvents[api.PushMessage](socket, push.NewEvent, 1)[0]
	assert.Equal(t, "Lightning strike near Warehouse", message.Title)
	assert.Equal(t, "1 strike 3 km away on 15 June 2027, 12:00 CEST. Peak current: -34 kA.", message.Body)
	assert.Equal(t, "fulmara://alerts/"+admin.ListAlerts()[0].ID.String(), message.Link)
}

func TestAlertIsMarkedEmailedOnceItIsSent(t *testing.T) {
	server, admin, site := startWithSite(t)

	server.IngestEvents(server.NewStrike(site, 3000))

	server.WaitForOutbox()
	assert.True(t, admin.ListAlerts()[0].Emailed)
}

func TestLaterAlertsWait1MinuteForPushAnd10MinutesForEmail(t *testing.T) {
	server, admin, _ := startWithSite(t)
	strikeNewSite(admin, 1)
	server.WaitForOutbox()

	strikeNewSite(admin, 2)
	strikeNewSite(admin, 3)

	var sendTimes []time.Time
	require.NoError(t, server.DB.Table("outbox_entries").Order("kind DESC").Pluck("enqueue_at", &sendTimes).Error)
	assert.Equal(t, []time.Time{server.Clock.Now().Add(time.Minute), server.Clock.Now().Add(10 * time.Minute)}, sendTimes)
}

func TestLaterAlertsShareOneEmail(t *testing.T) {
	server, admin, _ := startWithSite(t)
	strikeNewSite(admin, 1)
	server.WaitForOutbox()
	strikeNewSite(admin, 2)
	strikeNewSite(admin, 3)

	server.Clock.Advance(10 * time.Minute)

	server.WaitForOutbox()
	messages := server.Mail.ListMessages(admin.User.Email)
	require.Len(t, messages, 2)
	assert.Equal(t, "2 new alerts", messages[1].Subject)
}

func TestStormOver500SitesGives500AlertsAndMessagesThatNameTheCount(t *testing.T) {
	server, admin, site := startWithSite(t)
	server.ExecuteSQL(`
		INSERT INTO sites (id, company_id, plan_holder_id, name, address, lat, lng, location_precision, created_at)
		SELECT gen_random_uuid(), company_id, plan_holder_id, 'Site ' || number, address, lat + number * 0.00005, lng, 'exact', created_at
		FROM sites, generate_series(1, 499) AS number`)
	socket := admin.ConnectSocket()

	server.IngestEvents(server.NewStrike(site, 0))

	assert.Len(t, admin.ListAlerts(), 500)
	assert.Equal(t, []string{"push", "email"}, listUsedChannels(admin))
	assert.Equal(t, "500 new alerts", testserver.WaitForEvents[api.PushMessage](socket, push.NewEvent, 1)[0].Title)
	message := server.Mail.WaitForMessage(t, admin.User.Email)
	assert.Equal(t, "500 new alerts", message.Subject)
	assert.Equal(t, "Lightning strike near Warehouse", message.Items[0].Title, "the nearest strike comes first")
}

func TestQueuedAlertIsNotDeliveredToARemovedMember(t *testing.T) {
	server, _, site := startWithSite(t)
	viewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	server.IngestEvents(server.NewStrike(site, 0, testserver.WithStrikeAge(30*time.Minute)))
	server.WaitForOutbox()
	server.IngestEvents(server.NewStrike(site, 0))

	server.ExecuteSQL("DELETE FROM site_members")
	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, []string{"push", "email"}, listUsedChannels(viewer))
}

func TestPushIsNotDelayedWhileSMTPHangs(t *testing.T) {
	smtpServer := emailtest.StartServer(t)
	server, admin, site := startWithSite(t, testserver.WithSMTPServer(t, smtpServer))
	unblockReplies := smtpServer.BlockReplies()
	defer unblockReplies()
	for range 8 {
		server.AddSiteMember(site.ID, server.CreateCustomer(api.PlanIDFree), api.SiteRoleViewer)
	}
	server.IngestEvents(server.NewStrike(site, 0, testserver.WithStrikeAge(time.Hour)))
	smtpServer.WaitForAttempts(t, 4)
	socket := admin.ConnectSocket()

	server.IngestEvents(server.NewStrike(site, 0))

	testserver.WaitForEvents[api.PushMessage](socket, push.NewEvent, 1)
	assert.Zero(t, server.CountRows("alerts", "emailed"))
}

func TestEmailedStaysFalseAfterReply550(t *testing.T) {
	smtpServer := emailtest.StartServer(t)
	smtpServer.SetReplyCode(550)
	server, admin, site := startWithSite(t, testserver.WithSMTPServer(t, smtpServer))

	server.IngestEvents(server.NewStrike(site, 0))

	server.WaitForOutbox()
	assert.False(t, admin.ListAlerts()[0].Emailed)
	assert.Equal(t, 1, smtpServer.CountAttempts())
}

// startDuringSMTPOutage turns push off, because a second push would wait for the fake clock.
func startDuringSMTPOutage(t *testing.T) (*testserver.Server, *testserver.Client, *emailtest.Server) {
	smtpServer := emailtest.StartServer(t)
	smtpServer.SetReplyCode(451)
	server, admin, _ := startWithSite(t, testserver.WithSMTPServer(t, smtpServer))
	admin.Put("/me/alert-channels", api.AlertChannels{Kind: api.AlertKindStrike, IsEmailEnabled: true}).RequireStatus(http.StatusOK)
	return server, admin, smtpServer
}

func TestAlertsOfAnSMTPOutageShareOneEmailAfterIt(t *testing.T) {
	server, admin, smtpServer := startDuringSMTPOutage(t)
	strikeNewSite(admin, 1)
	strikeNewSite(admin, 2)
	smtpServer.WaitForAttempts(t, smtpServer.CountAttempts()+1)

	smtpServer.SetReplyCode(0)

	server.WaitForOutbox()
	require.Len(t, smtpServer.ListMessages(), 1)
	assert.Equal(t, "2 new alerts", smtpServer.ListMessages()[0].Subject)
}

func TestRecentAlertIsStillEmailedWhenAnOlderOneOfItsGroupExpires(t *testing.T) {
	server, admin, smtpServer := startDuringSMTPOutage(t)
	strikeNewSite(admin, 1)
	server.Clock.Advance(23 * time.Hour)
	strikeNewSite(admin, 2)
	server.Clock.Advance(time.Hour)
	require.Eventually(t, func() bool { return server.CountRows("outbox_entries", "failed_at IS NOT NULL") == 1 },
		testserver.WaitTimeout, 50*time.Millisecond)

	smtpServer.SetReplyCode(0)
	server.Clock.Advance(10 * time.Minute)

	server.WaitForOutbox()
	alerts := admin.ListAlerts()
	assert.Equal(t, []bool{true, false}, []bool{alerts[0].Emailed, alerts[1].Emailed})
}
