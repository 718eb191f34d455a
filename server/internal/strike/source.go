package strike

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/coverage"
	"fulmara/internal/model"
)

// recordSourceSuccess keeps the sites that an ingest source covers monitored. A source that is not
// configured covers no site, and only its poller knows whether a polled source's data is complete.
func recordSourceSuccess(tx *gorm.DB, sourceName string, now time.Time) error {
	var source model.FeedSource
	result := tx.Find(&source, "name = ? AND NOT is_polled", sourceName)
	if result.Error != nil {
		return fmt.Errorf("load source %q: %w", sourceName, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if !coverage.IsLive(source, now) {
		if err := coverage.RecordGap(tx, source, now); err != nil {
			return err
		}
	}
	return coverage.RecordSuccess(tx, source, now)
}
