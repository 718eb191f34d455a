package alerting

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// A strike older than this is no longer a reason to interrupt someone.
const maxPushStrikeAge = 30 * time.Minute

// recipient is a user who can read a site.
type recipient struct {
	SiteID uuid.UUID
	UserID uuid.UUID
	// IsInPlan says whether the site's plan or the user's plan includes push and e-mail.
	IsInPlan bool

	choices []model.AlertChannel
}

type newAlert struct {
	id               uuid.UUID
	event            *model.SiteEvent
	userID           uuid.UUID
	isPushRequested  bool
	isEmailRequested bool
}

// ListDeliveringPlanIDs returns the plans that include push and e-mail alerts.
func ListDeliveringPlanIDs() []string {
	return plan.ListIDs(func(candidate api.Plan) bool { return candidate.Alerts })
}

// GetChannels returns the channels of a kind, given a user's choices. Both are on by default.
func GetChannels(choices []model.AlertChannel, kind api.AlertKind) api.AlertChannels {
	for _, choice := range choices {
		if choice.Kind == kind {
			return api.AlertChannels{Kind: kind, IsPushEnabled: choice.IsPushEnabled, IsEmailEnabled: choice.IsEmailEnabled}
		}
	}
	return api.AlertChannels{Kind: kind, IsPushEnabled: true, IsEmailEnabled: true}
}

func loadRecipients(tx *gorm.DB, events []model.SiteEvent) ([]recipient, error) {
	siteIDs := database.Column(events, func(event model.SiteEvent) uuid.UUID { return event.SiteID })
	var recipients []recipient
	// OFFSET 0 keeps the planner from computing the plan of every user or site in the database.
	err := tx.Raw(`
		SELECT site_id, user_id,
			EXISTS (
				SELECT FROM users JOIN plan_holders AS holder ON holder.id = coalesce(company_id, users.id)
				WHERE users.id = user_id AND holder.plan_id IN ? OFFSET 0
			) OR EXISTS (
				SELECT FROM sites JOIN plan_holders AS holder ON holder.id = plan_holder_id
				WHERE sites.id = site_id AND holder.plan_id IN ? OFFSET 0
			) AS is_in_plan
		FROM (SELECT DISTINCT site_id, user_id FROM site_access WHERE site_id = ANY(?)) AS readers`,
		ListDeliveringPlanIDs(), ListDeliveringPlanIDs(), siteIDs).Scan(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list the recipients of %d site events: %w", len(events), err)
	}

	var choices []model.AlertChannel
	userIDs := database.Column(recipients, func(recipient recipient) uuid.UUID { return recipient.UserID })
	if err := tx.Find(&choices, "user_id = ANY(?)", userIDs).Error; err != nil {
		return nil, fmt.Errorf("load the channels of %d recipients: %w", len(recipients), err)
	}
	choicesByUser := map[uuid.UUID][]model.AlertChannel{}
	for _, choice := range choices {
		choicesByUser[choice.UserID] = append(choicesByUser[choice.UserID], choice)
	}
	for index := range recipients {
		recipients[index].choices = choicesByUser[recipients[index].UserID]
	}
	return recipients, nil
}

// buildAlerts returns one alert per event and recipient of its site, in the order of events.
func buildAlerts(events []model.SiteEvent, recipients []recipient, now time.Time) []newAlert {
	recipientsBySite := map[uuid.UUID][]recipient{}
	for _, recipient := range recipients {
		recipientsBySite[recipient.SiteID] = append(recipientsBySite[recipient.SiteID], recipient)
	}
	var alerts []newAlert
	for index, event := range events {
		isTooOldToPush := event.Kind == api.SiteEventKindStrike && now.Sub(event.OccurredAt) > maxPushStrikeAge
		for _, recipient := range recipientsBySite[event.SiteID] {
			channels := GetChannels(recipient.choices, api.AlertKind(event.Kind))
			alerts = append(alerts, newAlert{
				id: generateOrderedID(), event: &events[index], userID: recipient.UserID,
				isPushRequested:  recipient.IsInPlan && channels.IsPushEnabled && !isTooOldToPush,
				isEmailRequested: recipient.IsInPlan && channels.IsEmailEnabled,
			})
		}
	}
	return alerts
}

// insertAlerts returns the sequence of the first alert.
func insertAlerts(tx *gorm.DB, now time.Time, alerts []newAlert) (int64, error) {
	var firstSequence int64
	err := tx.Raw(`
		WITH inserted AS (
			INSERT INTO alerts (created_at, id, event_id, site_id, kind, user_id, is_push_requested, is_email_requested)
			SELECT ?, * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::text[], ?::uuid[], ?::bool[], ?::bool[])
			RETURNING sequence)
		SELECT min(sequence) FROM inserted`,
		now,
		database.Column(alerts, func(alert newAlert) uuid.UUID { return alert.id }),
		database.Column(alerts, func(alert newAlert) uuid.UUID { return alert.event.ID }),
		database.Column(alerts, func(alert newAlert) uuid.UUID { return alert.event.SiteID }),
		database.Column(alerts, func(alert newAlert) string { return string(alert.event.Kind) }),
		database.Column(alerts, func(alert newAlert) uuid.UUID { return alert.userID }),
		database.Column(alerts, func(alert newAlert) bool { return alert.isPushRequested }),
		database.Column(alerts, func(alert newAlert) bool { return alert.isEmailRequested }),
	).Scan(&firstSequence).Error
	if err != nil {
		return 0, fmt.Errorf("insert %d alerts: %w", len(alerts), err)
	}
	return firstSequence, nil
}
