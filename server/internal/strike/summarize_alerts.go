package strike

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

// Past this count, a window is only announced again for a nearer or stronger strike.
const maxAnnouncedStrikeCount = 10

// updateWindows adds strikes to the alert windows that were already open when they arrived.
func updateWindows(tx *gorm.DB, matches Matches) error {
	windows, err := loadWindows(tx, matches)
	if err != nil {
		return err
	}
	var changedWindows []*model.SiteEvent
	var announcedIDs []uuid.UUID
	for _, window := range windows {
		previous := *window.Details.Strike
		for _, strike := range matches[window.SiteID] {
			offset := strike.Time.Sub(window.OccurredAt)
			if strike.ID > window.LastWeatherEventID && offset >= 0 && offset < WindowDuration {
				addToWindow(window, strike)
			}
		}
		if window.Details.Strike.StrikeCount == previous.StrikeCount {
			continue
		}
		changedWindows = append(changedWindows, window)
		if isSignificantChange(previous, *window.Details.Strike) {
			announcedIDs = append(announcedIDs, window.ID)
		}
	}
	if err := saveWindows(tx, changedWindows); err != nil {
		return err
	}
	var targets []event.Target
	err = tx.Raw("SELECT user_id, id AS record_id FROM alerts WHERE event_id = ANY(?)", database.Array(announcedIDs)).Scan(&targets).Error
	if err != nil {
		return fmt.Errorf("list the alerts of %d windows: %w", len(announcedIDs), err)
	}
	return event.Publish(tx, alerting.ChangedEvent, targets)
}

func isSignificantChange(previous, current api.StrikeSummary) bool {
	return previous.StrikeCount < maxAnnouncedStrikeCount ||
		current.NearestDistanceM != previous.NearestDistanceM ||
		current.PeakCurrentKA != previous.PeakCurrentKA ||
		(previous.GroundStrikeCount == 0 && current.GroundStrikeCount > 0) ||
		previous.SimulatedCount == previous.StrikeCount
}

// loadWindows returns the windows that overlap the time span of each site's strikes.
func loadWindows(tx *gorm.DB, matches Matches) ([]*model.SiteEvent, error) {
	var siteIDs []uuid.UUID
	var startTimes, endTimes []time.Time
	for siteID, strikes := range matches {
		siteIDs = append(siteIDs, siteID)
		startTimes = append(startTimes, slices.MinFunc(strikes, strikestore.CompareTimes).Time.Add(-WindowDuration))
		endTimes = append(endTimes, slices.MaxFunc(strikes, strikestore.CompareTimes).Time)
	}
	var windows []*model.SiteEvent
	err := tx.Raw(`
		SELECT id, site_id, occurred_at, details, last_weather_event_id
		FROM unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[]) AS spans (site_id, start_time, end_time)
		JOIN site_events USING (site_id)
		WHERE kind = 'strike' AND occurred_at > start_time AND occurred_at <= end_time`,
		database.Array(siteIDs), database.Array(startTimes), database.Array(endTimes)).Scan(&windows).Error
	if err != nil {
		return nil, fmt.Errorf("load the alert windows of %d sites: %w", len(siteIDs), err)
	}
	return windows, nil
}

func saveWindows(tx *gorm.DB, windows []*model.SiteEvent) error {
	err := tx.Exec(`
		UPDATE site_events SET is_simulated = changed.is_simulated, details = changed.details
		FROM unnest(?::uuid[], ?::bool[], ?::jsonb[]) AS changed (id, is_simulated, details)
		WHERE site_events.id = changed.id`,
		database.Column(windows, func(window *model.SiteEvent) uuid.UUID { return window.ID }),
		database.Column(windows, func(window *model.SiteEvent) bool { return window.IsSimulated }),
		database.Column(windows, func(window *model.SiteEvent) api.SiteEventDetails { return window.Details })).Error
	if err != nil {
		return fmt.Errorf("save %d alert windows: %w", len(windows), err)
	}
	return nil
}
