package model

import (
	"time"

	"fulmara/internal/api"
	"fulmara/internal/geo"
)

// FeedSource is a configured supplier of lightning data or forecasts.
type FeedSource struct {
	Name                     string `gorm:"primaryKey"`
	Kind                     api.SourceKind
	Label                    string
	Attribution              string
	AttributionURL           string
	IsPolled                 bool
	IsSimulated              bool
	South, West, North, East float64
	AccuracyM                float64
	ExpectedIntervalS        int
	FirstSuccessAt           *time.Time
	LastSuccessAt            *time.Time
	NextPollAt               *time.Time
	FailureReason            *api.SourceFailureReason
	FailedAt                 *time.Time
	AnnouncedState           *string
	CreatedAt                time.Time
}

// Area returns the area that the source covers.
func (s FeedSource) Area() geo.Area {
	return geo.Area{South: s.South, West: s.West, North: s.North, East: s.East}
}

// ExpectedInterval returns the longest time between two successes that is not an outage.
func (s FeedSource) ExpectedInterval() time.Duration {
	return time.Duration(s.ExpectedIntervalS) * time.Second
}

// FeedPeriod is a time range of a lightning source over an area: a row of feed_gaps or past_feed_periods.
type FeedPeriod struct {
	SourceName string
	Area       geo.Area `gorm:"embedded"`
	StartedAt  time.Time
	EndedAt    time.Time
}
