package realtime_test

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/auth"
	"fulmara/internal/event"
	"fulmara/internal/realtime"
	"fulmara/internal/testserver"
)

// connectToSlowHub returns a socket that is confirmed, and that the library has yet to register.
func connectToSlowHub(t *testing.T, user *testserver.Client) *testserver.Socket {
	server := user.Server
	sessions := auth.Sessions{DB: server.DB, Clock: server.Clock, Secret: []byte("secret")}
	token, err := sessions.CreateToken(server.DB, user.User.ID)
	require.NoError(t, err)

	hub := realtime.NewHub(sessions, slog.New(slog.DiscardHandler))
	hub.Handle("echo", func(_ context.Context, request realtime.Request) (any, error) { return request.Payload, nil })
	hub.DelayRegistration(500 * time.Millisecond)
	listener, err := realtime.NewListener(t.Context(), hub, server.DatabaseURL)
	require.NoError(t, err)
	go func() { _ = listener.Run(t.Context()) }()
	endpoint := httptest.NewServer(hub.CreateHTTPHandler())
	t.Cleanup(endpoint.Close)
	t.Cleanup(hub.Close)

	return (&testserver.Server{T: t, URL: endpoint.URL}).NewClient(token).ConnectSocket()
}

func TestEventPublishedRightAfterTheConfirmationIsDelivered(t *testing.T) {
	t.Parallel()
	customer := testserver.Start(t).CreateCustomer(api.PlanIDFree)
	socket := connectToSlowHub(t, customer)

	require.NoError(t, event.PublishToUsers(customer.Server.DB, event.UserChanged, customer.User.ID))

	assert.Len(t, testserver.WaitForEvents[api.RecordReference](socket, event.UserChanged, 1), 1)
}

func TestEventEmittedRightAfterTheConfirmationIsAcknowledged(t *testing.T) {
	t.Parallel()
	socket := connectToSlowHub(t, testserver.Start(t).CreateCustomer(api.PlanIDFree))

	assert.JSONEq(t, `{"data": "hello"}`, string(socket.Emit("echo", "hello")))
}
