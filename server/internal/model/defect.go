package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Defect is a fault found by an inspection, and the task of fixing it. It has an ItemKey, a Note or both.
type Defect struct {
	ID             uuid.UUID
	SiteID         uuid.UUID
	InstallationID uuid.UUID
	InspectionID   uuid.UUID
	ItemKey        *api.InspectionItemKey
	Note           *string
	Severity       api.DefectSeverity
	State          api.DefectState
	Photos         []api.PhotoReference `gorm:"serializer:json"`
	OpenedOn       time.Time
	DueOn          time.Time
	// FailedAgainAt is when another inspection last failed the same item.
	FailedAgainAt *time.Time
	AssigneeID    *uuid.UUID
	FixedOn       *time.Time
	FixedByID     *uuid.UUID
	FixedByName   *string
	FixNote       *string
	FixPhotos     []api.PhotoReference `gorm:"serializer:json"`
	Version       int
	CreatedAt     time.Time
}
