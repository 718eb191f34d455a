package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/testserver"
)

func TestHandshakeIsRefusedWithAWrongToken(t *testing.T) {
	t.Parallel()
	_, err := testserver.Start(t).NewClient("wrong").TryConnectSocket()

	assert.ErrorContains(t, err, "unauthenticated")
}

func TestSignOutDisconnectsTheSessionsSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDFree)
	socket := customer.WithServer(server.StartInstance()).ConnectSocket()

	customer.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	socket.WaitForDisconnect()
}

func TestUserGetsNoEventAboutAnotherAccountsSite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDFree)
	socket := customer.ConnectSocket()

	server.CreateCustomer(api.PlanIDFree).CreateSite()
	ownSite := customer.CreateSite()

	assert.Equal(t, []api.RecordReference{{ID: ownSite.ID}}, testserver.WaitForEvents[api.RecordReference](socket, event.SiteChanged, 1))
}

func TestClientIsToldToSyncAfterTheListenerLosesItsConnection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateCustomer(api.PlanIDFree).ConnectSocket()

	server.ExecuteSQL("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'")

	assert.Len(t, testserver.WaitForEvents[api.RecordReference](socket, event.SyncRequired, 1), 1)
}

func TestShutdownDisconnectsSockets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateCustomer(api.PlanIDFree).ConnectSocket()

	server.Stop()

	socket.WaitForDisconnect()
}
