// Package counter keeps the history of an installation's strike counter.
package counter

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/model"
)

// RecordReading adds reading to the history. It becomes the installation's current value unless a
// later reading is known, as when it was taken offline.
func RecordReading(tx *gorm.DB, reading model.CounterReading) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&reading).Error; err != nil {
		return fmt.Errorf("insert counter reading of installation %s: %w", reading.InstallationID, err)
	}
	err := tx.Model(&model.Installation{}).
		Where("id = ? AND (counter_read_at IS NULL OR counter_read_at <= ?)", reading.InstallationID, reading.ReadAt).
		Updates(map[string]any{"counter_reading": reading.Value, "counter_read_at": reading.ReadAt}).Error
	if err != nil {
		return fmt.Errorf("update counter of installation %s: %w", reading.InstallationID, err)
	}
	return nil
}
