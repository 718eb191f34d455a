package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Installation is one lightning protection system of a site.
type Installation struct {
	ID                       uuid.UUID
	SiteID                   uuid.UUID
	Name                     *string
	Standard                 api.InstallationStandard
	EquivalentStandard       *string
	StandardEdition          *string
	Type                     api.InstallationType
	Maker                    *string
	Model                    *string
	Level                    *api.ProtectionLevel
	DeltaTUs                 *float64
	MastHeightM              *float64
	InstalledOn              *time.Time
	InspectionIntervalMonths api.InspectionIntervalMonths
	HasCounter               bool
	HasSurgeProtector        bool
	HasRadioactiveHead       bool
	CounterReading           *int
	CounterReadAt            *time.Time
	Components               []api.InstallationComponent `gorm:"serializer:json"`
	EarthTestPoints          []api.EarthTestPoint        `gorm:"serializer:json"`
	LastEarthReadings        []api.EarthReading          `gorm:"serializer:json"`
	Photos                   []api.PhotoReference        `gorm:"serializer:json"`
	Note                     *string
	LastInspectionOn         *time.Time
	PeriodicDueOn            time.Time
	// The strike deadline is written by the schedule package only.
	UninspectedStrikeAt *time.Time `gorm:"->"`
	StrikeDueOn         *time.Time `gorm:"->"`
	NextInspectionOn    time.Time  `gorm:"->"`
	Version             int
	CreatedAt           time.Time
}

// NewInstallation returns an installation with every default set.
// The caller adds Standard, Type and PeriodicDueOn.
func NewInstallation(id, siteID uuid.UUID, now time.Time) Installation {
	return Installation{
		ID:                       id,
		SiteID:                   siteID,
		InspectionIntervalMonths: api.InspectionIntervalMonthsN12,
		HasCounter:               true,
		HasSurgeProtector:        true,
		Components:               []api.InstallationComponent{},
		EarthTestPoints:          []api.EarthTestPoint{},
		LastEarthReadings:        []api.EarthReading{},
		Photos:                   []api.PhotoReference{},
		Version:                  1,
		CreatedAt:                now,
	}
}

// CounterReading is the value of an installation's strike counter at one time.
type CounterReading struct {
	InstallationID uuid.UUID
	ReadAt         time.Time
	Value          int
	Source         api.CounterReadingSource
}
