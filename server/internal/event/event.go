// Package event announces changes to every server instance through PostgreSQL NOTIFY.
// An event is sent only when its transaction commits, and carries ids, never content.
package event

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
)

// Channel is the NOTIFY channel.
const Channel = "fulmara_events"

// A NOTIFY payload holds under 8,000 bytes, and a target takes 88.
const maxTargetsPerNotification = 85

// Target addresses an event about one record to one user.
type Target struct {
	UserID   uuid.UUID `json:"u"`
	RecordID uuid.UUID `json:"r"`
}

// Notification is the payload of one NOTIFY.
type Notification struct {
	Name    string   `json:"name"`
	Targets []Target `json:"targets"`
}

// Emission is a socket payload for one user.
type Emission struct {
	UserID  uuid.UUID
	Payload any
	// Room, when set, limits the emission to those of the user's sockets that joined it.
	Room string
}

// Loader builds the socket payloads, in order, for the targets that are connected to this instance.
type Loader func(ctx context.Context, targets []Target) ([]Emission, error)

// Publish sends the socket event name to the targets when tx commits.
func Publish(tx *gorm.DB, name string, targets []Target) error {
	var payloads []string
	for chunk := range slices.Chunk(targets, maxTargetsPerNotification) {
		payload, err := json.Marshal(Notification{Name: name, Targets: chunk})
		if err != nil {
			return fmt.Errorf("encode event %s: %w", name, err)
		}
		payloads = append(payloads, string(payload))
	}
	if len(payloads) == 0 {
		return nil
	}
	err := tx.Exec("SELECT pg_notify(?, payload) FROM unnest(?::text[]) AS payload", Channel, database.Array(payloads)).Error
	if err != nil {
		return fmt.Errorf("publish event %s: %w", name, err)
	}
	return nil
}
