package model

import (
	"time"

	"github.com/google/uuid"
)

// OutboxEntry is a delivery that has not succeeded yet.
type OutboxEntry struct {
	ID   uuid.UUID
	Kind string
	// Payload is JSON.
	Payload   string
	CreatedAt time.Time
}
