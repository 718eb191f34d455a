// Package alerting creates the alerts of every kind and delivers them by push and e-mail.
package alerting

import (
	"fmt"
	"slices"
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
// sites: live, and on each user's channels. It also publishes the sites' changes.
func CreateAlerts(tx *gorm.DB, now time.Time, events []model.SiteEvent) error {
	if len(events) == 0 {
		return nil
	}
	if err := Lock(tx); err != nil {
		return err
	}
	events, err := RecordEvents(tx, events)
	if err != nil {
		return err
	}
	recipients, err := loadRecipients(tx, events)
	if err != nil {
		return err
	}
	return sendAlerts(tx, now, buildAlerts(events, recipients, now), recipients)
}

func sendAlerts(tx *gorm.DB, now time.Time, alerts []newAlert, recipients []recipient) error {
	if len(alerts) == 0 {
		return nil
	}
	firstSequence, err := insertAlerts(tx, now, alerts)
	if err != nil {
		return err
	}
	if err := queueDeliveries(tx, now, listDeliveryRequests(alerts), firstSequence-1); err != nil {
		return err
	}
	return publishAlerts(tx, alerts, recipients)
}

func publishAlerts(tx *gorm.DB, alerts []newAlert, recipients []recipient) error {
	alertTargets, siteTargets := make([]event.Target, len(alerts)), make([]event.Target, len(recipients))
	for index, alert := range alerts {
		alertTargets[index] = event.Target{UserID: alert.userID, RecordID: alert.id}
	}
	for index, recipient := range recipients {
		siteTargets[index] = event.Target{UserID: recipient.UserID, RecordID: recipient.SiteID}
	}
	if err := event.Publish(tx, NewEvent, alertTargets); err != nil {
		return err
	}
	return event.PublishSiteChangesToReaders(tx, siteTargets)
}

// RecordEvents adds the events to their sites' timelines without alerting anyone. It returns them
// in time order, with their ids.
func RecordEvents(tx *gorm.DB, events []model.SiteEvent) ([]model.SiteEvent, error) {
	events = slices.SortedFunc(slices.Values(events), func(first, second model.SiteEvent) int {
		return first.OccurredAt.Compare(second.OccurredAt)
	})
	for index := range events {
		events[index].ID = generateOrderedID()
	}
	err := tx.Exec(`
		INSERT INTO site_events
			(id, site_id, kind, occurred_at, is_simulated, last_weather_event_id, deduplication_key, details)
		SELECT * FROM unnest(
			?::uuid[], ?::uuid[], ?::text[], ?::timestamptz[], ?::bool[], ?::bigint[], ?::text[], ?::jsonb[])`,
		database.Column(events, func(event model.SiteEvent) uuid.UUID { return event.ID }),
		database.Column(events, func(event model.SiteEvent) uuid.UUID { return event.SiteID }),
		database.Column(events, func(event model.SiteEvent) string { return string(event.Kind) }),
		database.Column(events, func(event model.SiteEvent) time.Time { return event.OccurredAt }),
		database.Column(events, func(event model.SiteEvent) bool { return event.IsSimulated }),
		database.Column(events, func(event model.SiteEvent) int64 { return event.LastWeatherEventID }),
		database.Column(events, func(event model.SiteEvent) *string { return event.DeduplicationKey }),
		database.Column(events, func(event model.SiteEvent) api.SiteEventDetails { return event.Details })).Error
	if err != nil {
		return nil, fmt.Errorf("insert %d site events: %w", len(events), err)
	}
	return events, nil
}

// generateOrderedID returns an id that is appended to an index, where a random one rewrites a page.
func generateOrderedID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
