package coverage

import (
	"cmp"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

// RecordSuccess stores that the source delivered its data up to successTime.
func RecordSuccess(tx *gorm.DB, source model.FeedSource, successTime time.Time) error {
	err := tx.Model(&source).Updates(map[string]any{
		"first_success_at": cmp.Or(source.FirstSuccessAt, &successTime),
		"last_success_at":  successTime,
		"failure_reason":   nil,
		"failed_at":        nil,
	}).Error
	if err != nil {
		return fmt.Errorf("record success of source %q: %w", source.Name, err)
	}
	return nil
}

// RecordGap stores the time from the source's last success to resumedAt, if there is any, as lost.
func RecordGap(tx *gorm.DB, source model.FeedSource, resumedAt time.Time) error {
	if source.LastSuccessAt == nil || !resumedAt.After(*source.LastSuccessAt) {
		return nil
	}
	if err := tx.Table("feed_gaps").Create(new(newPeriod(source, *source.LastSuccessAt, resumedAt))).Error; err != nil {
		return fmt.Errorf("record gap of source %q: %w", source.Name, err)
	}
	return nil
}

// RemoveSource deletes a source and keeps the period in which it supplied lightning data.
func RemoveSource(tx *gorm.DB, source model.FeedSource) error {
	if source.Kind == api.SourceKindLightning && !source.IsSimulated && source.FirstSuccessAt != nil && source.LastSuccessAt.After(*source.FirstSuccessAt) {
		period := newPeriod(source, *source.FirstSuccessAt, *source.LastSuccessAt)
		if err := tx.Table("past_feed_periods").Create(&period).Error; err != nil {
			return fmt.Errorf("record service period of source %q: %w", source.Name, err)
		}
	}
	if err := tx.Delete(&source).Error; err != nil {
		return fmt.Errorf("delete source %q: %w", source.Name, err)
	}
	return nil
}
