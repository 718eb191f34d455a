package model

import (
	"time"

	"github.com/google/uuid"
)

// PasswordReset is a single-use code with which a user sets a new password.
type PasswordReset struct {
	UserID    uuid.UUID
	CodeHash  []byte
	ExpiresAt time.Time
	UsedAt    *time.Time
}
