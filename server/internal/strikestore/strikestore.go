// Package strikestore writes and reads raw weather events, and their counts on the map.
package strikestore

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/model"
)

// Retention is how long raw events are kept.
const Retention = 7 * 24 * time.Hour

// LockKey names the advisory lock of every transaction that writes weather events or alerts.
const LockKey = "alerting"

// InsertEvents stores events of one source, whose external ids must be distinct. It returns those
// that were new, in the same order and with their ids. The caller holds the lock of LockKey.
func InsertEvents(tx *gorm.DB, source string, events []*model.WeatherEvent) ([]*model.WeatherEvent, error) {
	if len(events) == 0 {
		return nil, nil
	}
	var insertedRows []struct {
		ID         int64
		ExternalID string
	}
	err := tx.Raw(`
		INSERT INTO weather_events (source, external_id, kind, lat, lng, time, is_ground, is_simulated, intensity_ka)
		SELECT ?, * FROM unnest(
			?::text[], ?::text[], ?::float8[], ?::float8[], ?::timestamptz[], ?::bool[], ?::bool[], ?::float8[])
		ON CONFLICT (source, external_id) DO NOTHING
		RETURNING id, external_id`,
		source,
		database.Column(events, func(event *model.WeatherEvent) string { return event.ExternalID }),
		database.Column(events, func(event *model.WeatherEvent) string { return string(event.Kind) }),
		database.Column(events, func(event *model.WeatherEvent) float64 { return event.Lat }),
		database.Column(events, func(event *model.WeatherEvent) float64 { return event.Lng }),
		database.Column(events, func(event *model.WeatherEvent) time.Time { return event.Time }),
		database.Column(events, func(event *model.WeatherEvent) bool { return event.IsGround }),
		database.Column(events, func(event *model.WeatherEvent) bool { return event.IsSimulated }),
		database.Column(events, func(event *model.WeatherEvent) *float64 { return event.IntensityKA }),
	).Scan(&insertedRows).Error
	if err != nil {
		return nil, fmt.Errorf("insert %d weather events of source %q: %w", len(events), source, err)
	}

	idByExternalID := make(map[string]int64, len(insertedRows))
	for _, row := range insertedRows {
		idByExternalID[row.ExternalID] = row.ID
	}
	newEvents := make([]*model.WeatherEvent, 0, len(insertedRows))
	for _, event := range events {
		if id, isNew := idByExternalID[event.ExternalID]; isNew {
			event.ID = id
			newEvents = append(newEvents, event)
		}
	}
	return newEvents, nil
}
