package installationwrite

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

// InspectionDates holds, by installation, the date of the last final inspection that is not partial.
type InspectionDates map[uuid.UUID]time.Time

// LoadInspectionDates returns the InspectionDates of the installations.
func LoadInspectionDates(tx *gorm.DB, installationIDs ...uuid.UUID) (InspectionDates, error) {
	var rows []struct {
		InstallationID uuid.UUID
		Date           time.Time
	}
	err := tx.Model(&model.Inspection{}).Select("installation_id, max(date) AS date").
		Where("installation_id = ANY(?) AND state = ? AND NOT is_partial", database.Array(installationIDs), api.InspectionStateFinal).
		Group("installation_id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load last inspection dates of %d installations: %w", len(installationIDs), err)
	}
	dates := make(InspectionDates, len(rows))
	for _, row := range rows {
		dates[row.InstallationID] = row.Date
	}
	return dates, nil
}
