// Package alerting creates the alerts of every kind and delivers them by push and e-mail.
package alerting

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

// Socket events whose payload is an api.Alert.
const (
	NewEvent     = "alert:new"
	ChangedEvent = "alert:changed"
)

// Lock serializes, until tx ends, the transactions that create alerts. This enforces the cooldowns
// across instances and makes alert sequences increase in commit order. A transaction that locks or
// changes rows before it calls CreateAlerts must call Lock first, or it can deadlock with an ingest.
func Lock(tx *gorm.DB) error {
	return database.Lock(tx, strikestore.LockKey)
}

// CreateAlerts adds the events to their sites' timelines and alerts everyone who can read those
// sites: live, and on each user's channels. It does not publish site changes.
func CreateAlerts(tx *gorm.DB, now time.Time, events []model.SiteEvent) error {
	if len(events) == 0 {
		return nil
	}
	if err := Lock(tx); err != nil {
		return err
	}
	eventIDs, err := RecordEvents(tx, events)
	if err != nil {
		return err
	}
	alerts, err := insertAlerts(tx, now, eventIDs)
	if err != nil {
		return err
	}
	if err := queueDeliveries(tx, now, listDeliveryRequests(alerts)); err != nil {
		return err
	}
	targets := make([]event.Target, len(alerts))
	for index, alert := range alerts {
		targets[index] = event.Target{UserID: alert.UserID, RecordID: alert.ID}
	}
	return event.Publish(tx, NewEvent, targets)
}

// RecordEvents adds the events to their sites' timelines without alerting anyone. It returns the
// ids that it gave them, leaving out each event whose DeduplicationKey its site already has.
func RecordEvents(tx *gorm.DB, events []model.SiteEvent) ([]uuid.UUID, error) {
	var eventIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO site_events
			(id, site_id, kind, occurred_at, is_simulated, last_weather_event_id, deduplication_key, details)
		SELECT * FROM unnest(
			?::uuid[], ?::uuid[], ?::text[], ?::timestamptz[], ?::bool[], ?::bigint[], ?::text[], ?::jsonb[])
		ON CONFLICT (site_id, deduplication_key) WHERE deduplication_key IS NOT NULL DO NOTHING
		RETURNING id`,
		// Time-ordered ids are appended to the indexes, where random ones would rewrite a page each.
		database.Column(events, func(model.SiteEvent) uuid.UUID { return uuid.Must(uuid.NewV7()) }),
		database.Column(events, func(event model.SiteEvent) uuid.UUID { return event.SiteID }),
		database.Column(events, func(event model.SiteEvent) string { return string(event.Kind) }),
		database.Column(events, func(event model.SiteEvent) time.Time { return event.OccurredAt }),
		database.Column(events, func(event model.SiteEvent) bool { return event.IsSimulated }),
		database.Column(events, func(event model.SiteEvent) int64 { return event.LastWeatherEventID }),
		database.Column(events, func(event model.SiteEvent) *string { return event.DeduplicationKey }),
		database.Column(events, func(event model.SiteEvent) api.SiteEventDetails { return event.Details }),
	).Scan(&eventIDs).Error
	if err != nil {
		return nil, fmt.Errorf("insert %d site events: %w", len(events), err)
	}
	return eventIDs, nil
}
