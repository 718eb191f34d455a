// Package alert serves a user's alerts and alert settings, and a site's weather history.
package alert

import (
	"gorm.io/gorm"

	"fulmara/internal/clock"
	"fulmara/internal/ratelimit"
)

// Service implements the alert operations.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Limiter ratelimit.Limiter
}
