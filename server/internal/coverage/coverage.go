// Package coverage says whether lightning data reaches a site, and when it did not.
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
		if !hasPosition || !source.Area().Contains(position) {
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
	return source.LastSuccessAt != nil && now.Sub(*source.LastSuccessAt) <= source.ExpectedInterval()
}

// QuerySitesInArea starts a query on the sites that area contains.
func QuerySitesInArea(tx *gorm.DB, area geo.Area) *gorm.DB {
	query := tx.Table("sites").Where("sites.lat BETWEEN ? AND ?", area.South, area.North)
	if area.West > area.East {
		return query.Where("(sites.lng >= ? OR sites.lng <= ?)", area.West, area.East)
	}
	return query.Where("sites.lng BETWEEN ? AND ?", area.West, area.East)
}
