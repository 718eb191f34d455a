// Package outbox delivers e-mail and push at least once. An entry is a PostgreSQL row, written in
// the transaction of its cause. Redis only schedules the attempts, so losing Redis loses no entry.
package outbox

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
)

// Entry is a delivery to write to the outbox.
type Entry struct {
	ID uuid.UUID
	// Kind selects the Handler.
	Kind string
	// Payload is stored as JSON until the entry succeeds or fails permanently.
	Payload any
	// SendAt is the earliest time of the first attempt.
	SendAt time.Time
}

// Enqueue writes the entries, which are delivered after tx commits.
func Enqueue(tx *gorm.DB, now time.Time, entries []Entry) error {
	if len(entries) == 0 {
		return nil
	}
	payloads := make([]string, len(entries))
	for index, entry := range entries {
		payload, err := json.Marshal(entry.Payload)
		if err != nil {
			return fmt.Errorf("encode outbox entry of kind %s: %w", entry.Kind, err)
		}
		payloads[index] = string(payload)
	}
	err := tx.Exec(`
		INSERT INTO outbox_entries (created_at, id, kind, enqueue_at, payload)
		SELECT ?, * FROM unnest(?::uuid[], ?::text[], ?::timestamptz[], ?::jsonb[])`,
		now,
		database.Column(entries, func(entry Entry) uuid.UUID { return entry.ID }),
		database.Column(entries, func(entry Entry) string { return entry.Kind }),
		database.Column(entries, func(entry Entry) time.Time { return entry.SendAt }),
		database.Array(payloads)).Error
	if err != nil {
		return fmt.Errorf("insert %d outbox entries: %w", len(entries), err)
	}
	return nil
}
