package realtime

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"fulmara/internal/api"
	"fulmara/internal/event"
)

// SetLoader registers how the payloads of an event are built. Without one, the payload is {id}.
func (h *Hub) SetLoader(name string, loader event.Loader) {
	h.loaders[name] = loader
}

func (h *Hub) deliverEvent(ctx context.Context, name string, targets []event.Target) {
	targets = slices.DeleteFunc(targets, func(target event.Target) bool {
		return len(h.listSockets(target.UserID)) == 0
	})
	loader, hasLoader := h.loaders[name]
	switch {
	case len(targets) == 0:
	case name == event.SessionsRevoked:
		for _, target := range targets {
			h.disconnectRevokedSockets(target.UserID)
		}
	case hasLoader:
		h.emitLoadedPayloads(ctx, name, loader, targets)
	default:
		for _, target := range targets {
			h.emitToUser(name, event.Emission{UserID: target.UserID, Payload: api.RecordReference{ID: target.RecordID}})
		}
	}
}

func (h *Hub) emitLoadedPayloads(ctx context.Context, name string, loader event.Loader, targets []event.Target) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	emissions, err := loader(ctx, targets)
	if err != nil {
		h.logger.WarnContext(ctx, "event payloads not loaded", "event", name, "error", err)
		for _, target := range targets {
			h.requireSync(target.UserID)
		}
		return
	}
	for _, emission := range emissions {
		h.emitToUser(name, emission)
	}
}

// resynchronizeClients makes up for the events that were published while the listener was down.
func (h *Hub) resynchronizeClients() {
	h.mutex.RLock()
	userIDs := slices.Collect(maps.Keys(h.socketsByUser))
	h.mutex.RUnlock()
	for _, userID := range userIDs {
		h.disconnectRevokedSockets(userID)
		h.requireSync(userID)
	}
}

func (h *Hub) disconnectRevokedSockets(userID uuid.UUID) {
	for _, client := range h.listSockets(userID) {
		h.disconnectIfRevoked(client)
	}
}

func (h *Hub) requireSync(userID uuid.UUID) {
	h.emitToUser(event.SyncRequired, event.Emission{UserID: userID, Payload: api.RecordReference{ID: userID}})
}

// emitToUser starts from the user and not from the room, where a socket stays after its access ends.
func (h *Hub) emitToUser(name string, emission event.Emission) {
	for _, client := range h.listSockets(emission.UserID) {
		if !client.Connected() || (emission.Room != "" && !client.Rooms().Has(socket.Room(emission.Room))) {
			continue
		}
		if err := client.Emit(name, emission.Payload); err != nil {
			h.logger.Warn("event not emitted", "event", name, "userId", emission.UserID, "error", err)
		}
	}
}
