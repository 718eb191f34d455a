package strike

import (
	"context"
	"fmt"

	"fulmara/internal/strikestore"
)

// DeleteExpiredEvents removes the raw events past their retention that the summaries include, and
// the map cells that the overlay no longer shows.
func (s Summarizer) DeleteExpiredEvents(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	err := db.Exec("DELETE FROM weather_events WHERE time < ? AND id <= (SELECT last_event_id FROM strike_summary_cursor)",
		now.Add(-strikestore.Retention)).Error
	if err != nil {
		return fmt.Errorf("delete expired weather events: %w", err)
	}
	if err := db.Exec("DELETE FROM strike_map_cells WHERE last_strike_at < ?", now.Add(-strikestore.RecentPeriod)).Error; err != nil {
		return fmt.Errorf("delete expired map cells: %w", err)
	}
	return nil
}
