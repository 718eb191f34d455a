// Package account manages a user's own account.
package account

import (
	"gorm.io/gorm"

	"fulmara/internal/auth"
	"fulmara/internal/clock"
	"fulmara/internal/ratelimit"
)

// Service implements the account operations.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Sessions  auth.Sessions
	Passwords auth.Passwords
	Limiter   ratelimit.Limiter
}
