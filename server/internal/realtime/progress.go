package realtime

import (
	"github.com/google/uuid"

	"fulmara/internal/event"
)

// EmitProgress sends an event at once, where event.Publish waits for the transaction to commit.
// It reaches only the user's sockets on this instance, so a client must not depend on it.
func (h *Hub) EmitProgress(name string, userID uuid.UUID, payload any) {
	h.emitToUser(name, event.Emission{UserID: userID, Payload: payload})
}
