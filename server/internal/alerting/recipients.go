package alerting

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/plan"
)

// A strike older than this is no longer a reason to interrupt someone.
const maxPushStrikeAge = 30 * time.Minute

type insertedAlert struct {
	ID               uuid.UUID
	Sequence         int64
	UserID           uuid.UUID
	IsPushRequested  bool
	IsEmailRequested bool
}

// ListDeliveringPlanIDs returns the plans that include push and e-mail alerts.
func ListDeliveringPlanIDs() []string {
	var planIDs []string
	for _, candidate := range plan.All {
		if candidate.Alerts {
			planIDs = append(planIDs, string(candidate.ID))
		}
	}
	return planIDs
}

// insertAlerts creates one alert per event and reader of its site. A channel is requested when the
// user has it on, and the site's plan or the user's plan includes it.
func insertAlerts(tx *gorm.DB, now time.Time, eventIDs []uuid.UUID) ([]insertedAlert, error) {
	var alerts []insertedAlert
	err := tx.Raw(`
		INSERT INTO alerts (id, event_id, site_id, user_id, kind, created_at, is_push_requested, is_email_requested)
		SELECT gen_random_uuid(), events.id, events.site_id, readers.user_id, events.kind, ?,
			delivery.is_in_plan AND coalesce(channels.is_push_enabled, true)
				AND (events.kind <> 'strike' OR events.occurred_at >= ?),
			delivery.is_in_plan AND coalesce(channels.is_email_enabled, true)
		FROM site_events AS events
		CROSS JOIN LATERAL (SELECT DISTINCT user_id FROM site_access WHERE site_id = events.site_id) AS readers
		CROSS JOIN LATERAL (
			SELECT count(*) > 0 AS is_in_plan FROM plan_holders
			WHERE plan_id IN ? AND id IN (
				(SELECT plan_holder_id FROM sites WHERE id = events.site_id),
				(SELECT coalesce(company_id, id) FROM users WHERE id = readers.user_id))
		) AS delivery
		LEFT JOIN alert_channels AS channels ON channels.user_id = readers.user_id AND channels.kind = events.kind
		WHERE events.id = ANY(?)
		ORDER BY events.occurred_at, events.id
		RETURNING id, sequence, user_id, is_push_requested, is_email_requested`,
		now, now.Add(-maxPushStrikeAge), ListDeliveringPlanIDs(), database.Array(eventIDs)).Scan(&alerts).Error
	if err != nil {
		return nil, fmt.Errorf("insert alerts for %d site events: %w", len(eventIDs), err)
	}
	return alerts, nil
}
