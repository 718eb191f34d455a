// Package model holds the GORM structs of the tables that the migrations define.
package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// User is an account.
type User struct {
	ID              uuid.UUID
	Email           string
	PasswordHash    string
	DisplayName     string
	Role            api.Role
	CompanyID       *uuid.UUID
	JoinedCompanyAt *time.Time
	Language        api.Language
	// PlanID applies while the user has no company; plan.Load returns the plan in effect.
	PlanID    api.PlanID
	CreatedAt time.Time
	DeletedAt *time.Time
}

// IsProfessional reports whether the user is a technician or a company admin.
func (u User) IsProfessional() bool {
	return u.Role == api.RoleTechnician || u.Role == api.RoleCompanyAdmin
}

// Session is one sign-in. Deleting it invalidates its token.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	CreatedAt  time.Time
	LastUsedAt time.Time
}
