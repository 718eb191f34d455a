package model

import (
	"time"

	"github.com/google/uuid"
)

// EmailChange is a new e-mail address that waits for the code sent to it.
type EmailChange struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	Email     string
	CodeHash  []byte
	ExpiresAt time.Time
}
