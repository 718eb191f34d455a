package report

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/model"
)

func loadInstallations(tx *gorm.DB, siteID uuid.UUID) ([]model.Installation, error) {
	var installations []model.Installation
	if err := tx.Order("created_at, id").Find(&installations, "site_id = ?", siteID).Error; err != nil {
		return nil, fmt.Errorf("load installations of site %s: %w", siteID, err)
	}
	return installations, clearSimulatedStrikes(tx, siteID, installations)
}

// clearSimulatedStrikes sets UninspectedStrikeAt to nil where that strike was simulated and no real
// one followed it, so that no PDF states a simulated strike as a fact.
func clearSimulatedStrikes(tx *gorm.DB, siteID uuid.UUID, installations []model.Installation) error {
	var installationIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM installations
		WHERE site_id = ?
			AND (SELECT bool_and(is_simulated) FROM strike_days
				WHERE site_id = installations.site_id AND last_ground_strike_at >= installations.uninspected_strike_at)
			AND NOT EXISTS (SELECT FROM counter_increases
				WHERE installation_id = installations.id AND increased_at >= installations.uninspected_strike_at)`,
		siteID).Scan(&installationIDs).Error
	if err != nil {
		return fmt.Errorf("find simulated strike deadlines of site %s: %w", siteID, err)
	}
	for index, installation := range installations {
		if slices.Contains(installationIDs, installation.ID) {
			installations[index].UninspectedStrikeAt = nil
		}
	}
	return nil
}
