package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Invitation offers the account with the address Email a role in either CompanyID or SiteID.
type Invitation struct {
	ID         uuid.UUID
	Kind       api.InvitationKind
	CompanyID  *uuid.UUID
	SiteID     *uuid.UUID
	InviterID  uuid.UUID
	Email      string
	Language   api.Language
	CodeHash   []byte
	CreatedAt  time.Time
	ExpiresAt  time.Time
	AcceptedAt *time.Time
}

// IsExpired reports whether the code can no longer be used at now.
func (i Invitation) IsExpired(now time.Time) bool {
	return !now.Before(i.ExpiresAt)
}
