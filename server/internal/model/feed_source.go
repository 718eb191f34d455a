package model

import "time"

// FeedSource is a configured supplier of lightning data or forecasts.
type FeedSource struct {
	Name string `gorm:"primaryKey"`
	Kind string
	// The covered area; West > East when it crosses the antimeridian.
	South, West, North, East float64
	AccuracyM                float64
	ExpectedIntervalS        int
	LastSuccessAt            *time.Time
}
