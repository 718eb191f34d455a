package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Sensor is a device that reports on one installation, with its latest readings.
type Sensor struct {
	ID              uuid.UUID
	SiteID          uuid.UUID
	InstallationID  uuid.UUID
	Name            string
	KeyHash         []byte
	DeviceEUI       *string `gorm:"column:device_eui"`
	CountField      string
	EarthField      string
	FaultField      string
	StrikeCount     *int
	EarthOhm        *float64
	IsFaultReported bool
	LastSeenAt      *time.Time
	LastTestedAt    *time.Time
	UnmatchedFields *[]string `gorm:"serializer:json"`
	FaultReason     *api.SensorFaultReason
	FaultSince      *time.Time
	RevokedAt       *time.Time
	Version         int
	CreatedAt       time.Time
}

// SensorReading is one reported value. That of a fault reading is 1 or 0.
type SensorReading struct {
	SensorID uuid.UUID
	Kind     api.SensorReadingKind
	ReadAt   time.Time
	Value    float64
}
