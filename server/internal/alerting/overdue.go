package alerting

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/email"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/notice"
	"fulmara/internal/outbox"
	"fulmara/internal/push"
)

const siteListLink = "fulmara://"

// OverdueInspection is a past due date of one of a site's installations.
type OverdueInspection struct {
	SiteID uuid.UUID
	DueOn  time.Time
}

// CreateOverdueNotices replaces the late alerts of inspections that become overdue together, as in
// an import. Every site's timeline gets its event. Each reader gets one alert, for their most
// overdue site, and one push and e-mail that count their sites.
func CreateOverdueNotices(tx *gorm.DB, now time.Time, inspections []OverdueInspection) error {
	if len(inspections) == 0 {
		return nil
	}
	if err := Lock(tx); err != nil {
		return err
	}
	events, err := recordLateEvents(tx, now, inspections)
	if err != nil {
		return err
	}
	recipients, err := loadRecipients(tx, events)
	if err != nil {
		return err
	}
	alerts, err := groupAlertsByUser(tx, now, buildAlerts(events, recipients, now))
	if err != nil {
		return err
	}
	return sendAlerts(tx, now, alerts, recipients)
}

// groupAlertsByUser keeps each user's first alert. For a user with several sites, it queues a
// notice in place of that alert's own push and e-mail.
func groupAlertsByUser(tx *gorm.DB, now time.Time, allAlerts []newAlert) ([]newAlert, error) {
	var alerts []newAlert
	sitesByUser := map[uuid.UUID]map[uuid.UUID]bool{}
	for _, alert := range allAlerts {
		if sitesByUser[alert.userID] == nil {
			sitesByUser[alert.userID] = map[uuid.UUID]bool{}
			alerts = append(alerts, alert)
		}
		sitesByUser[alert.userID][alert.event.SiteID] = true
	}
	for index, alert := range alerts {
		if siteCount := len(sitesByUser[alert.userID]); siteCount > 1 {
			if err := enqueueOverdueNotice(tx, now, alert, siteCount); err != nil {
				return nil, err
			}
			alerts[index].isPushRequested, alerts[index].isEmailRequested = false, false
		}
	}
	return alerts, nil
}

// recordLateEvents records, earliest due date first, the events that the job of due alerts would
// otherwise create. It uses the same deduplication keys.
func recordLateEvents(tx *gorm.DB, now time.Time, inspections []OverdueInspection) ([]model.SiteEvent, error) {
	var unrecorded []struct {
		OverdueInspection
		DeduplicationKey string
	}
	err := tx.Raw(`
		SELECT DISTINCT site_id, due_on, deduplication_key
		FROM unnest(?::uuid[], ?::date[]) AS overdue (site_id, due_on),
			concat('late:', to_char(due_on, 'YYYY-MM-DD')) AS keys (deduplication_key)
		WHERE NOT EXISTS (
			SELECT FROM site_events WHERE site_id = overdue.site_id AND deduplication_key = keys.deduplication_key)
		ORDER BY due_on, site_id`,
		database.Column(inspections, func(inspection OverdueInspection) uuid.UUID { return inspection.SiteID }),
		database.Column(inspections, func(inspection OverdueInspection) time.Time { return inspection.DueOn }),
	).Scan(&unrecorded).Error
	if err != nil {
		return nil, fmt.Errorf("find the new ones among %d overdue inspections: %w", len(inspections), err)
	}
	events := make([]model.SiteEvent, len(unrecorded))
	for index, inspection := range unrecorded {
		events[index] = model.SiteEvent{
			SiteID: inspection.SiteID, Kind: api.SiteEventKindDue, OccurredAt: now, DeduplicationKey: &inspection.DeduplicationKey,
			Details: api.SiteEventDetails{Due: &api.DueDetails{DueOn: api.Date{Time: inspection.DueOn}, IsLate: true}},
		}
	}
	return RecordEvents(tx, events)
}

func enqueueOverdueNotice(tx *gorm.DB, now time.Time, alert newAlert, siteCount int) error {
	var user model.User
	if err := tx.Take(&user, "id = ?", alert.userID).Error; err != nil {
		return fmt.Errorf("load user %s: %w", alert.userID, err)
	}
	message := notice.Compose(user, "overdue_sites", locale.Params{"SiteCount": float64(siteCount)})
	message.Action = &email.Link{Label: locale.Translate(user.Language, "alert.open", nil), URL: siteListLink}
	if alert.isEmailRequested {
		if err := outbox.EnqueueEmails(tx, now, message); err != nil {
			return err
		}
	}
	if !alert.isPushRequested {
		return nil
	}
	return outbox.EnqueuePushes(tx, now, push.Notification{UserID: user.ID, Message: api.PushMessage{
		ID: "overdue-" + alert.id.String(), Category: api.PushCategoryAlert,
		Title: message.Subject, Body: message.Paragraphs[0], Link: siteListLink,
	}})
}
