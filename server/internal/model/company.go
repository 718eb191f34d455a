package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Company is a firm of professionals. It holds its members' plan.
type Company struct {
	ID                 uuid.UUID
	Name               string
	Country            *string
	Address            *string
	Phone              *string
	Email              *string
	Website            *string
	RegistrationNumber *string
	LogoKey            *string
	Listed             bool
	Verified           bool
	PlanID             api.PlanID
	Version            int
	CreatedAt          time.Time
}
