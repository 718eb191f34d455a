package alerting

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

const stormCooldown = 12 * time.Hour

// Storm is severe weather at one site.
type Storm struct {
	Details     api.StormDetails
	IsSimulated bool
}

// CreateStormAlerts alerts each site that had no storm alert in the last 12 hours.
func CreateStormAlerts(tx *gorm.DB, now time.Time, stormBySite map[uuid.UUID]Storm) error {
	if len(stormBySite) == 0 {
		return nil
	}
	if err := Lock(tx); err != nil {
		return err
	}
	var siteIDs []uuid.UUID
	err := tx.Raw("UPDATE sites SET next_storm_alert_at = ? WHERE id = ANY(?) AND next_storm_alert_at <= ? RETURNING id",
		now.Add(stormCooldown), database.Array(slices.Collect(maps.Keys(stormBySite))), now).Scan(&siteIDs).Error
	if err != nil {
		return fmt.Errorf("start the storm cooldown of %d sites: %w", len(stormBySite), err)
	}
	events := make([]model.SiteEvent, len(siteIDs))
	for index, siteID := range siteIDs {
		storm := stormBySite[siteID]
		events[index] = model.SiteEvent{
			SiteID: siteID, Kind: api.SiteEventKindStorm, OccurredAt: now, IsSimulated: storm.IsSimulated,
			Details: api.SiteEventDetails{Storm: &storm.Details},
		}
	}
	return CreateAlerts(tx, now, events)
}
