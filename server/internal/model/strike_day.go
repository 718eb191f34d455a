package model

import (
	"time"

	"github.com/google/uuid"
)

// StrikeDay is the permanent summary of one source's strikes within a site's alert radius.
type StrikeDay struct {
	SiteID uuid.UUID
	// Day is a date in the site's time zone.
	Day               time.Time
	Source            string
	IsSimulated       bool
	StrikeCount       int
	GroundStrikeCount int
	NearestDistanceM  float64
	PeakCurrentKA     *float64
	// FirstGroundStrikeAt and LastGroundStrikeAt only consider the inspection radius.
	FirstGroundStrikeAt *time.Time
	LastGroundStrikeAt  *time.Time
}
