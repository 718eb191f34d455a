// Package push sends notifications to a user's devices.
package push

import (
	"context"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Notification is a message for every device of one user.
type Notification struct {
	UserID  uuid.UUID       `json:"userId"`
	Message api.PushMessage `json:"message"`
}

// Sender delivers a Notification.
type Sender interface {
	Send(ctx context.Context, notification Notification) error
}
