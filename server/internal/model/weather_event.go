package model

import (
	"time"

	"fulmara/internal/api"
	"fulmara/internal/geo"
)

// WeatherEvent is a strike or another observation, as a source reported it.
type WeatherEvent struct {
	// ID increases in commit order.
	ID         int64
	Source     string
	ExternalID string
	Kind       api.WeatherEventKind
	Lat        float64
	Lng        float64
	Time       time.Time
	// IsGround is false for a strike whose source cannot tell ground from cloud.
	IsGround    bool
	IsSimulated bool
	IntensityKA *float64
}

// Position returns where the event occurred.
func (e *WeatherEvent) Position() geo.Point {
	return geo.Point{Lat: e.Lat, Lng: e.Lng}
}
