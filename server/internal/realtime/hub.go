// Package realtime serves Socket.IO and delivers published events to the connected users.
package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/event"
)

const operationTimeout = 10 * time.Second

// Hub tracks this instance's sockets. Register loaders and handlers before it serves.
type Hub struct {
	server   *socket.Server
	sessions auth.Sessions
	logger   *slog.Logger
	loaders  map[string]event.Loader
	handlers map[string]Handler

	mutex         sync.RWMutex
	socketsByUser map[uuid.UUID][]*socket.Socket
}

// NewHub returns a hub that admits the sockets whose handshake carries a valid token.
func NewHub(sessions auth.Sessions, logger *slog.Logger) *Hub {
	options := socket.DefaultServerOptions()
	// The handshake carries a token and no cookie, so the Origin header protects nothing.
	options.SetCors(&types.Cors{Origin: "*"})
	hub := &Hub{
		server:        socket.NewServer(nil, options),
		sessions:      sessions,
		logger:        logger,
		loaders:       map[string]event.Loader{},
		handlers:      map[string]Handler{},
		socketsByUser: map[uuid.UUID][]*socket.Socket{},
	}
	hub.server.Use(hub.authenticateSocket)
	return hub
}

// CreateHTTPHandler returns the Socket.IO endpoint. Call it once.
func (h *Hub) CreateHTTPHandler() http.Handler {
	return h.server.ServeHandler(nil)
}

// Close disconnects every socket; clients then reconnect to another instance.
func (h *Hub) Close() {
	h.server.Close(nil)
}

// authenticateSocket refuses with the error's code as the message of the client's connect_error.
func (h *Hub) authenticateSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	token, _ := client.Handshake().Auth["token"].(string)
	identity, err := h.sessions.AuthenticateToken(ctx, token)
	if err != nil {
		next(socket.NewExtendedError(apperror.Convert(err).Code, nil))
		return
	}
	client.SetData(identity)
	for name, handler := range h.handlers {
		_ = client.On(name, func(args ...any) { h.handleClientEvent(client, name, handler, args) })
	}
	h.admitSocket(client, next)
}

// admitSocket completes a handshake. The library confirms it from the socket's task queue before it
// registers the socket, and closes a connection that sends a packet in between. This runs on the
// goroutine that reads the connection, so waiting for that queue delays the client's first packet.
func (h *Hub) admitSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	// A client reads what it missed once it is confirmed, so every later event must reach it.
	h.addSocket(client)
	next(nil)
	registration := make(chan struct{})
	client.Enqueue(func() { close(registration) })
	select {
	case <-registration:
	case <-time.After(operationTimeout): // The queue of a closed socket accepts no task.
	}
	if client.Conn().ReadyState() != "open" {
		client.Disconnect(false)
		h.removeSocket(client)
		return
	}
	// The session can have ended during the handshake.
	go h.disconnectIfRevoked(client)
}

func getIdentity(client *socket.Socket) auth.Identity {
	return client.Data().(auth.Identity)
}

func (h *Hub) addSocket(client *socket.Socket) {
	_ = client.On("disconnect", func(...any) { h.removeSocket(client) })
	userID := getIdentity(client).User.ID
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUser[userID] = append(h.socketsByUser[userID], client)
}

func (h *Hub) removeSocket(client *socket.Socket) {
	userID := getIdentity(client).User.ID
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(other *socket.Socket) bool {
		return other == client
	})
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
}

func (h *Hub) listSockets(userID uuid.UUID) []*socket.Socket {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return slices.Clone(h.socketsByUser[userID])
}

func (h *Hub) disconnectIfRevoked(client *socket.Socket) {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	_, err := h.sessions.LoadIdentity(ctx, getIdentity(client).SessionID)
	switch {
	case err == nil:
	case apperror.Convert(err).Kind == apperror.KindUnauthenticated:
		client.Disconnect(true)
	default:
		// The session is unverified. Closing only the transport makes the client reconnect.
		client.Conn().Close(false)
	}
}
