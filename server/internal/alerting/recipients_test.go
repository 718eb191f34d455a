package alerting_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func startWithSite(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.Client, api.Site) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, options...)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	return server, admin, admin.CreateSite()
}

// listUsedChannels waits for the outbox, then returns "push" or "email" for each delivery to the user.
func listUsedChannels(user *testserver.Client) []string {
	user.Server.WaitForOutbox()
	return slices.Concat(
		slices.Repeat([]string{"push"}, user.Server.CountRows("push_messages", "user_id = ?", user.User.ID)),
		slices.Repeat([]string{"email"}, len(user.Server.Mail.ListMessages(user.User.Email))))
}

func TestEveryReaderOfTheSiteGetsTheAlert(t *testing.T) {
	server, admin, site := startWithSite(t)
	readers := []*testserver.Client{admin}
	for _, role := range []api.SiteRole{api.SiteRoleCustomer, api.SiteRoleProfessional, api.SiteRoleViewer} {
		reader := server.CreateCustomer(api.PlanIDFree)
		server.AddSiteMember(site.ID, reader, role)
		readers = append(readers, reader)
	}

	server.IngestEvents(server.NewStrike(site, 1000))

	for _, reader := range readers {
		assert.Len(t, reader.ListAlerts(), 1)
	}
}

func TestUnassignedTechnicianGetsNoAlert(t *testing.T) {
	server, admin, site := startWithSite(t)
	technician := server.CreateTechnician(admin)

	server.IngestEvents(server.NewStrike(site, 1000))

	assert.Zero(t, server.CountRows("alerts", "user_id = ?", technician.User.ID))
}

func TestUserWithTwoRolesGetsOneAlert(t *testing.T) {
	server, admin, site := startWithSite(t)
	server.AddSiteMember(site.ID, admin, api.SiteRoleProfessional)

	server.IngestEvents(server.NewStrike(site, 1000))

	assert.Len(t, admin.ListAlerts(), 1)
}

func TestDeliveryNeedsThePlanOfTheSiteOrOfTheRecipient(t *testing.T) {
	for name, testCase := range map[string]struct {
		sitePlan, recipientPlan api.PlanID
		expectedChannels        []string
	}{
		"site's plan":      {api.PlanIDProSolo, api.PlanIDFree, []string{"push", "email"}},
		"recipient's plan": {api.PlanIDFree, api.PlanIDCustomer, []string{"push", "email"}},
		"neither":          {api.PlanIDFree, api.PlanIDFree, nil},
	} {
		t.Run(name, func(t *testing.T) {
			server, admin, site := startWithSite(t)
			admin.SetPlan(testCase.sitePlan)
			viewer := server.CreateCustomer(testCase.recipientPlan)
			server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)

			server.IngestEvents(server.NewStrike(site, 1000))

			assert.Len(t, viewer.ListAlerts(), 1)
			assert.Equal(t, testCase.expectedChannels, listUsedChannels(viewer))
		})
	}
}

func TestDeliveryFollowsTheUsersChannelsForTheKind(t *testing.T) {
	for name, testCase := range map[string]struct {
		choice           api.AlertChannels
		expectedChannels []string
	}{
		"push only":      {api.AlertChannels{Kind: api.AlertKindStrike, IsPushEnabled: true}, []string{"push"}},
		"e-mail only":    {api.AlertChannels{Kind: api.AlertKindStrike, IsEmailEnabled: true}, []string{"email"}},
		"other kind off": {api.AlertChannels{Kind: api.AlertKindDue}, []string{"push", "email"}},
	} {
		t.Run(name, func(t *testing.T) {
			server, admin, site := startWithSite(t)
			admin.Put("/me/alert-channels", testCase.choice).RequireStatus(http.StatusOK)

			server.IngestEvents(server.NewStrike(site, 1000))

			assert.Equal(t, testCase.expectedChannels, listUsedChannels(admin))
		})
	}
}

func TestStrikeOver30MinutesOldSendsNoPush(t *testing.T) {
	server, admin, site := startWithSite(t)

	server.IngestEvents(server.NewStrike(site, 1000, testserver.WithStrikeAge(30*time.Minute+time.Second)))

	assert.Equal(t, []string{"email"}, listUsedChannels(admin))
}

func TestSocketOnAnotherInstanceGetsEachAlertOnceInOrder(t *testing.T) {
	server, admin, _ := startWithSite(t)
	instances := []*testserver.Server{server, server.StartInstance()}
	sites := make([]api.Site, 12)
	for index := range sites {
		sites[index] = admin.CreateSite(func(input *api.SiteInput) { input.Lat = new(float64(index)) })
	}
	socket := admin.WithServer(instances[1]).ConnectSocket()

	testserver.CountStatuses(len(sites), func(index int) *testserver.Response {
		return instances[index%2].PostBatch(testserver.JSON{"source": "test", "events": []any{server.NewStrike(sites[index], 0)}})
	})

	received := testserver.WaitForEvents[api.Alert](socket, alerting.NewEvent, len(sites))
	listed := admin.ListAlerts()
	slices.Reverse(listed)
	require.Len(t, received, len(listed))
	for index, alert := range listed {
		assert.Equal(t, alert.ID, received[index].ID)
	}
}
