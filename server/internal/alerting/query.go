package alerting

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

// DetailedAlert is an alert with its event and site.
type DetailedAlert struct {
	model.Alert
	SiteName    string
	TimeZone    string
	OccurredAt  time.Time
	IsSimulated bool
	Details     api.SiteEventDetails `gorm:"serializer:json"`
}

// ToAPI returns the alert as clients receive it.
func (a DetailedAlert) ToAPI() api.Alert {
	return api.Alert{
		ID: a.ID, Sequence: a.Sequence, SiteID: a.SiteID, SiteName: a.SiteName, UserID: a.UserID,
		Kind: a.Kind, EventID: a.EventID, OccurredAt: a.OccurredAt, IsSimulated: a.IsSimulated,
		Details: a.Details, CreatedAt: a.CreatedAt, ReadAt: a.ReadAt, Emailed: a.Emailed,
	}
}

// QueryUserAlerts starts a query of the user's alerts about the sites that they can still read.
func QueryUserAlerts(tx *gorm.DB, user model.User) *gorm.DB {
	return tx.Table("alerts").Where("alerts.user_id = ?", user.ID).Scopes(access.ScopeToSitesPerRow(user, "alerts.site_id"))
}

// LoadDetailedAlerts runs a query of the alerts table.
func LoadDetailedAlerts(query *gorm.DB) ([]DetailedAlert, error) {
	var alerts []DetailedAlert
	err := query.
		Select("alerts.*, sites.name AS site_name, sites.time_zone, occurred_at, is_simulated, details").
		Joins("JOIN site_events ON site_events.id = alerts.event_id").
		Joins("JOIN sites ON sites.id = alerts.site_id").
		Find(&alerts).Error
	if err != nil {
		return nil, fmt.Errorf("load alerts: %w", err)
	}
	return alerts, nil
}

// NewLoader returns the event.Loader of NewEvent and ChangedEvent.
func NewLoader(db *gorm.DB) event.Loader {
	return func(ctx context.Context, targets []event.Target) ([]event.Emission, error) {
		alerts, err := LoadDetailedAlerts(db.WithContext(ctx).Table("alerts").
			Where("alerts.id = ANY(?)", database.Column(targets, func(target event.Target) uuid.UUID { return target.RecordID })).
			Where("alerts.user_id IN (SELECT user_id FROM site_access WHERE site_id = alerts.site_id)").
			Order("sequence"))
		if err != nil {
			return nil, err
		}
		emissions := make([]event.Emission, len(alerts))
		for index, alert := range alerts {
			emissions[index] = event.Emission{UserID: alert.UserID, Payload: alert.ToAPI()}
		}
		return emissions, nil
	}
}

// LoadLastSequence returns the sequence of the user's newest alert that matches query, or 0.
func LoadLastSequence(query *gorm.DB, userID uuid.UUID) (int64, error) {
	var sequence int64
	err := query.Table("alerts").Select("coalesce(max(sequence), 0)").Where("user_id = ?", userID).Scan(&sequence).Error
	if err != nil {
		return 0, fmt.Errorf("load last alert sequence of user %s: %w", userID, err)
	}
	return sequence, nil
}
