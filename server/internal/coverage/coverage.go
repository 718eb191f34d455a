// Package coverage says whether lightning data currently reaches a site.
package coverage

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/geo"
	"fulmara/internal/model"
)

// LoadLightningSources returns the configured sources of strikes.
func LoadLightningSources(tx *gorm.DB) ([]model.FeedSource, error) {
	var sources []model.FeedSource
	if err := tx.Find(&sources, "kind = 'lightning'").Error; err != nil {
		return nil, fmt.Errorf("load lightning sources: %w", err)
	}
	return sources, nil
}

// ComputeState returns the site's monitoring state and, when that is stale, the time of its last data.
func ComputeState(site model.Site, sources []model.FeedSource, now time.Time) (api.MonitoringState, *time.Time) {
	state := api.MonitoringStateUnavailable
	var staleSince *time.Time
	position, hasPosition := site.Position()
	for _, source := range sources {
		if !hasPosition || !IsCovered(source, position) {
			continue
		}
		if IsLive(source, now) {
			return api.MonitoringStateLive, nil
		}
		state = api.MonitoringStateStale
		if source.LastSuccessAt != nil && (staleSince == nil || source.LastSuccessAt.After(*staleSince)) {
			staleSince = source.LastSuccessAt
		}
	}
	return state, staleSince
}

// IsLive reports whether the source succeeded within its expected interval.
func IsLive(source model.FeedSource, now time.Time) bool {
	return source.LastSuccessAt != nil &&
		now.Sub(*source.LastSuccessAt) <= time.Duration(source.ExpectedIntervalS)*time.Second
}

// IsCovered reports whether the position is within the source's area.
func IsCovered(source model.FeedSource, position geo.Point) bool {
	if position.Lat < source.South || position.Lat > source.North {
		return false
	}
	if source.West > source.East {
		return position.Lng >= source.West || position.Lng <= source.East
	}
	return position.Lng >= source.West && position.Lng <= source.East
}
