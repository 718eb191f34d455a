// Package idempotency recognizes the repeat of a write whose response was lost.
package idempotency

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/apperror"
	"fulmara/internal/model"
)

// A repeat that arrives later than this gets 409 instead of 200; it is still not applied twice.
const retention = 180 * 24 * time.Hour

type appliedWrite struct {
	UserID      uuid.UUID
	Key         string
	RequestHash []byte
	CreatedAt   time.Time
}

// ResolveID returns the id that the client chose for a new record, or a new one.
func ResolveID(clientID *uuid.UUID) uuid.UUID {
	// GORM reads a zero primary key as "no condition", so no record may have it.
	if clientID == nil || *clientID == uuid.Nil {
		return uuid.New()
	}
	return *clientID
}

// BeginCreate records in tx that the actor creates record id from input, and reports whether that
// was already applied. It waits for a concurrent request with the same id. Other input is a conflict.
func BeginCreate(tx *gorm.DB, actor model.User, id uuid.UUID, input any) (isRepeat bool, err error) {
	return recordWrite(tx, actor, "create:"+id.String(), input)
}

// BeginUpdate does the same for an update of record id that carries an Idempotency-Key header.
func BeginUpdate(tx *gorm.DB, actor model.User, key *string, id uuid.UUID, input any) (isRepeat bool, err error) {
	if key == nil {
		return false, nil
	}
	return recordWrite(tx, actor, fmt.Sprintf("update:%s:%s", id, *key), input)
}

// RequireVersion refuses an update that is not based on the stored version.
func RequireVersion(requestVersion *int, storedVersion int) error {
	if requestVersion == nil {
		return apperror.InvalidField("version", "required")
	}
	if *requestVersion != storedVersion {
		return apperror.Conflict("version_conflict")
	}
	return nil
}

// DeleteExpired removes the records of writes that are past their retention.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Where("created_at < ?", now.Add(-retention)).Delete(&appliedWrite{}).Error
}

func recordWrite(tx *gorm.DB, actor model.User, key string, input any) (bool, error) {
	body, err := json.Marshal(input)
	if err != nil {
		return false, fmt.Errorf("encode input of write %s: %w", key, err)
	}
	hash := sha256.Sum256(fmt.Appendf(body, "%T", input))

	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&appliedWrite{UserID: actor.ID, Key: key, RequestHash: hash[:]})
	if insertion.Error != nil {
		return false, fmt.Errorf("record write %s: %w", key, insertion.Error)
	}
	if insertion.RowsAffected == 1 {
		return false, nil
	}

	var previous appliedWrite
	if err := tx.Take(&previous, "user_id = ? AND key = ?", actor.ID, key).Error; err != nil {
		return false, fmt.Errorf("load applied write %s: %w", key, err)
	}
	if !bytes.Equal(previous.RequestHash, hash[:]) {
		return false, apperror.Conflict("already_exists")
	}
	return true, nil
}
