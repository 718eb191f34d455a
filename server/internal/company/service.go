// Package company manages a company's profile, logo and members.
package company

import (
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/auth"
	"fulmara/internal/clock"
	"fulmara/internal/ratelimit"
)

// Service implements the company operations.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Bucket    *blob.Bucket
	Passwords auth.Passwords
	Limiter   ratelimit.Limiter
}
