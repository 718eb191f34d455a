// Package account manages a user's own account.
package account

import (
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/auth"
	"fulmara/internal/clock"
	"fulmara/internal/ratelimit"
)

// Service implements the account operations.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Bucket    *blob.Bucket
	Sessions  auth.Sessions
	Passwords auth.Passwords
	Codes     auth.Codes
	Limiter   ratelimit.Limiter
}
