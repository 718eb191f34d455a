package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/geo"
)

// DefaultAlertRadiusKm is the alert radius of a new site.
const DefaultAlertRadiusKm = 5

// Site is a protected structure. It has a customer (OwnerID), a managing company, or both.
type Site struct {
	ID        uuid.UUID
	OwnerID   *uuid.UUID
	CompanyID *uuid.UUID
	// PlanHolderID is the owner or the company: the party whose plan the site counts against.
	PlanHolderID      uuid.UUID
	Name              string
	Address           string
	Lat               *float64
	Lng               *float64
	LocationPrecision *api.LocationPrecision
	TimeZone          string
	LengthM           *float64
	WidthM            *float64
	HeightM           *float64
	LocationFactor    *api.LocationFactor
	FlashDensity      *float64
	AlertRadiusKm     float64
	// InspectionRadiusKm is nil while it follows AlertRadiusKm.
	InspectionRadiusKm *float64
	CustomerName       *string
	CustomerEmail      *string
	CustomerPhone      *string
	ExternalReference  *string
	Version            int
	CreatedAt          time.Time
	// LocatedAt is when the site received its first coordinates, or last moved beyond its alert radius.
	// Its position was not monitored before.
	LocatedAt *time.Time
}

// Position returns the site's coordinates, and false when it has none.
func (s Site) Position() (geo.Point, bool) {
	if s.Lat == nil || s.Lng == nil {
		return geo.Point{}, false
	}
	return geo.Point{Lat: *s.Lat, Lng: *s.Lng}, true
}

// SiteMember gives a user the professional or viewer role on a site.
type SiteMember struct {
	SiteID    uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	Role      api.SiteRole
	CreatedAt time.Time
}
