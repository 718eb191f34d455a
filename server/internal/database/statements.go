package database

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Lock waits for the advisory lock named key and holds it until tx ends.
func Lock(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock %q: %w", key, err)
	}
	return nil
}

// LockShared is Lock for callers that do not wait for each other. Outside a transaction it only waits.
func LockShared(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock_shared(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take shared advisory lock %q: %w", key, err)
	}
	return nil
}

// Array binds values as one PostgreSQL array, as in "id = ANY(?)" or "unnest(?::uuid[])".
// GORM expands a plain slice to one parameter per element, of which a statement allows 65,535.
func Array[T any](values []T) clause.Expression {
	if values == nil {
		values = []T{}
	}
	// pgx encodes a uuid.UUID by formatting and parsing it, and a pgtype.UUID by copying it.
	if ids, isUUIDArray := any(values).([]uuid.UUID); isUUIDArray {
		return Column(ids, func(id uuid.UUID) pgtype.UUID { return pgtype.UUID{Bytes: id, Valid: true} })
	}
	return arrayParameter{values: values}
}

type arrayParameter struct {
	values any
}

func (p arrayParameter) Build(builder clause.Builder) {
	statement := builder.(*gorm.Statement)
	statement.Vars = append(statement.Vars, p.values)
	statement.BindVarTo(statement, statement, p.values)
}
