package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Listing is a company's directory profile as it was submitted for review.
type Listing struct {
	ID                 uuid.UUID
	CompanyID          uuid.UUID
	State              api.ListingState
	Name               string
	Country            string
	Address            string
	Phone              string
	Email              string
	Website            string
	RegistrationNumber string
	LogoKey            *string
	Description        string
	Regions            []string    `gorm:"serializer:json"`
	Skills             []api.Skill `gorm:"serializer:json"`
	Certifications     []string    `gorm:"serializer:json"`
	FoldedName         string
	FoldedRegions      string
	RejectionReason    *string
	SubmittedAt        time.Time
}
