package strike

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// recordSourceSuccess keeps the sites that the source covers monitored. A source that is not
// configured has no row, and so covers no site.
func recordSourceSuccess(tx *gorm.DB, source string, now time.Time) error {
	if err := tx.Exec("UPDATE feed_sources SET last_success_at = ? WHERE name = ?", now, source).Error; err != nil {
		return fmt.Errorf("record success of source %q: %w", source, err)
	}
	return nil
}
