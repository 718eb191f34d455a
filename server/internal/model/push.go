package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// PushDevice is a signed-in device that has the permission to show notifications.
type PushDevice struct {
	SessionID    uuid.UUID `gorm:"primaryKey"`
	Name         string
	RegisteredAt time.Time
}

// PushMessage is a notification on its way to a user's sockets.
type PushMessage struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Content   api.PushMessage `gorm:"serializer:json"`
	CreatedAt time.Time
}
