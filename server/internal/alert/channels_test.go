package alert_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/push"
	"fulmara/internal/testserver"
)

func fetchChannels(client *testserver.Client) api.AlertChannelSettings {
	return testserver.Decode[api.AlertChannelSettings](client.Get("/me/alert-channels"), http.StatusOK)
}

// signInOnDevice opens another session of the user and registers its device.
func signInOnDevice(user *testserver.Client, name string) *testserver.Client {
	response := user.Post("/auth/login", testserver.JSON{"email": user.User.Email, "password": testserver.Password})
	device := user.Server.NewClient(testserver.Decode[api.Session](response, http.StatusOK).Token)
	device.Put("/me/push-device", api.PushDeviceInput{Name: name}).RequireStatus(http.StatusNoContent)
	return device
}

func TestChannelsAreOnExceptThoseLastTurnedOff(t *testing.T) {
	_, admin, _ := startWithSite(t)

	admin.Put("/me/alert-channels", api.AlertChannels{Kind: api.AlertKindStorm, IsPushEnabled: true}).RequireStatus(http.StatusOK)
	admin.Put("/me/alert-channels", api.AlertChannels{Kind: api.AlertKindStorm, IsEmailEnabled: true}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.AlertChannels{
		{Kind: api.AlertKindStrike, IsPushEnabled: true, IsEmailEnabled: true},
		{Kind: api.AlertKindStorm, IsPushEnabled: false, IsEmailEnabled: true},
		{Kind: api.AlertKindSensorFault, IsPushEnabled: true, IsEmailEnabled: true},
		{Kind: api.AlertKindDue, IsPushEnabled: true, IsEmailEnabled: true},
	}, fetchChannels(admin).Channels)
}

func TestChannelsAreIncludedThroughThePlanOfASharedSite(t *testing.T) {
	server, _, site := startWithSite(t)
	viewer := server.CreateCustomer(api.PlanIDFree)
	assert.False(t, fetchChannels(viewer).IsIncludedInPlan)

	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)

	assert.True(t, fetchChannels(viewer).IsIncludedInPlan)
}

func TestDeviceIsListedUntilItUnregistersOrSignsOut(t *testing.T) {
	_, admin, _ := startWithSite(t)
	signInOnDevice(admin, "Phone")

	signInOnDevice(admin, "Tablet").Delete("/me/push-device").RequireStatus(http.StatusNoContent)
	signInOnDevice(admin, "Old phone").Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Phone"}, fetchChannels(admin).DeviceNames)
}

func TestTestAlertUsesBothChannelsInTheUsersLanguage(t *testing.T) {
	server, admin, _ := startWithSite(t)
	device := signInOnDevice(admin.SetLanguage(api.LanguageFr), "Phone")
	socket := device.ConnectSocket()

	result := testserver.Decode[api.TestAlertResult](device.Post("/me/test-alert", nil), http.StatusOK)

	assert.Equal(t, api.TestAlertResult{DeviceCount: 1, IsEmailQueued: true}, result)
	assert.Equal(t, "Alerte de test", testserver.WaitForEvents[api.PushMessage](socket, push.NewEvent, 1)[0].Title)
	assert.Equal(t, "Alerte de test", server.Mail.WaitForMessage(t, admin.User.Email).Subject)
}

func TestTestAlertIsRefusedOnTheFreePlan(t *testing.T) {
	_, admin, _ := startWithSite(t)

	admin.SetPlan(api.PlanIDFree).Post("/me/test-alert", nil).RequireError(http.StatusForbidden, "plan_limit")
}

func TestFourthTestAlertIsRateLimited(t *testing.T) {
	_, admin, _ := startWithSite(t)

	statuses := testserver.CountStatuses(4, func(int) *testserver.Response { return admin.Post("/me/test-alert", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusTooManyRequests: 1}, statuses)
}
