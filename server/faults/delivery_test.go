//go:build faults

// Package faults runs the production binary on a real Redis and kills either: `npm run test:faults`.
package faults

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/testserver"
)

const expectedSubject = "Lightning strike near Warehouse"

// deployment has a customer with one site, and neither a server process nor Redis running.
type deployment struct {
	t          *testing.T
	setup      *testserver.Server
	binaryPath string
	redisPort  string
	smtpServer *emailtest.Server
	customer   *testserver.Client
	strike     api.WeatherEventInput
}

func createDeployment(t *testing.T) deployment {
	t.Parallel()
	setup := testserver.Start(t, func(settings *testserver.Settings) { settings.Clock = clock.System{} })
	defer setup.Stop()
	customer := setup.CreateCustomer(api.PlanIDCustomer)
	return deployment{
		t: t, setup: setup, binaryPath: testserver.BuildProductionBinary(t), redisPort: testserver.FindFreePort(t),
		smtpServer: emailtest.StartServer(t), customer: customer, strike: setup.NewStrike(customer.CreateSite(), 3000),
	}
}

func (d deployment) startServer() *testserver.Server {
	return d.setup.StartProcess(d.binaryPath, d.smtpServer.GetConfig(),
		testserver.WithEnvironment("REDIS_URL", "redis://127.0.0.1:"+d.redisPort))
}

func TestAlertIsPushedAndEmailedThroughRedis(t *testing.T) {
	d := createDeployment(t)
	testserver.StartRedis(t, d.redisPort)
	server := d.startServer()
	socket := d.customer.WithServer(server).ConnectSocket()

	server.IngestEvents(d.strike)

	assert.Equal(t, expectedSubject, testserver.WaitForEvents[api.PushMessage](socket, "push:new", 1)[0].Title)
	assert.Equal(t, expectedSubject, d.smtpServer.WaitForMessages(t, 1)[0].Subject)
}

func TestIngestAndLiveAlertsWorkWhileRedisIsDown(t *testing.T) {
	d := createDeployment(t)
	customer := d.customer.WithServer(d.startServer())
	socket := customer.ConnectSocket()

	customer.Server.IngestEvents(d.strike)

	alert := testserver.WaitForEvents[api.Alert](socket, "alert:new", 1)[0]
	customer.Get("/alerts/" + alert.ID.String()).RequireStatus(http.StatusOK)
}

func TestEmailIsSentOnceRedisIsBack(t *testing.T) {
	d := createDeployment(t)
	d.startServer().IngestEvents(d.strike)

	testserver.StartRedis(t, d.redisPort)

	assert.Equal(t, expectedSubject, d.smtpServer.WaitForMessages(t, 1)[0].Subject)
}

func TestEmailIsSentAfterSIGKILLBetweenCommitAndSend(t *testing.T) {
	d := createDeployment(t)
	server := d.startServer()
	server.IngestEvents(d.strike)

	server.Stop()
	testserver.StartRedis(t, d.redisPort)
	d.startServer()

	assert.Equal(t, expectedSubject, d.smtpServer.WaitForMessages(t, 1)[0].Subject)
}

func TestEmailIsSentAfterRedisLosesItsTask(t *testing.T) {
	d := createDeployment(t)
	killRedis := testserver.StartRedis(t, d.redisPort)
	d.smtpServer.SetReplyCode(451)
	d.startServer().IngestEvents(d.strike)
	d.smtpServer.WaitForAttempts(t, 1)

	killRedis()
	d.smtpServer.SetReplyCode(0)
	testserver.StartRedis(t, d.redisPort)

	assert.Equal(t, expectedSubject, d.smtpServer.WaitForMessages(t, 1)[0].Subject)
}
