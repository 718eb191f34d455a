package membership

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/plan"
)

// changePlanUse runs change, which deletes the sites or moves them to their other party's plan.
// It notifies the readers of each site of those parties that becomes read-only or writable as a result.
func changePlanUse(tx *gorm.DB, siteIDs []uuid.UUID, change func() error) error {
	var partyIDs []uuid.UUID
	err := tx.Raw("SELECT DISTINCT party_id FROM sites, unnest(ARRAY[owner_id, company_id]) AS party_id WHERE id = ANY(?) AND party_id IS NOT NULL",
		database.Array(siteIDs)).Scan(&partyIDs).Error
	if err != nil {
		return fmt.Errorf("list parties of %d sites: %w", len(siteIDs), err)
	}
	previousIDs, err := plan.ListReadOnlySiteIDs(tx, partyIDs)
	if err != nil {
		return err
	}
	if err := change(); err != nil {
		return err
	}
	currentIDs, err := plan.ListReadOnlySiteIDs(tx, partyIDs)
	if err != nil {
		return err
	}
	allIDs, occurrenceCounts := slices.Concat(previousIDs, currentIDs), map[uuid.UUID]int{}
	for _, siteID := range allIDs {
		occurrenceCounts[siteID]++
	}
	isUnchanged := func(siteID uuid.UUID) bool { return occurrenceCounts[siteID] == 2 }
	return event.PublishSiteChanges(tx, slices.DeleteFunc(allIDs, isUnchanged)...)
}
