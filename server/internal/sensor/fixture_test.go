package sensor_test

import (
	"net/http"
	"testing"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

type payload = testserver.JSON

type fixture struct {
	server *testserver.Server
	admin  *testserver.Client
	api.SensorPairing
}

func startWithSensor(t *testing.T, changes ...func(*api.SensorInput)) fixture {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	installation := admin.CreateInstallation(admin.CreateSite().ID)
	return fixture{server: server, admin: admin, SensorPairing: admin.PairSensor(installation.ID, changes...)}
}

// sendPayloads sends each message a minute after the previous one.
func (f fixture) sendPayloads(payloads ...payload) {
	for _, payload := range payloads {
		f.server.Clock.Advance(time.Minute)
		f.server.PostReadings(f.Key, payload).RequireStatus(http.StatusOK)
	}
}

func (f fixture) getPath() string {
	return "/sensors/" + f.Sensor.ID.String()
}

func (f fixture) getListPath() string {
	return "/installations/" + f.Sensor.InstallationID.String() + "/sensors"
}

func (f fixture) getHistory() api.SensorHistory {
	return testserver.Decode[api.SensorHistory](f.admin.Get(f.getPath()), http.StatusOK)
}

func (f fixture) getSensor() api.Sensor {
	return f.getHistory().Sensor
}

func (f fixture) getInstallation() api.Installation {
	return f.admin.GetInstallation(f.Sensor.InstallationID)
}

// listFaultReasons returns those of the admin's alerts, newest first.
func (f fixture) listFaultReasons() []api.SensorFaultReason {
	var reasons []api.SensorFaultReason
	for _, alert := range f.admin.ListAlerts() {
		reasons = append(reasons, alert.Details.SensorFault.Reason)
	}
	return reasons
}
