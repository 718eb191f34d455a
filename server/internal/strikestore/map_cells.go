package strikestore

import (
	"fmt"

	"gorm.io/gorm"
)

// UpdateMapCells adds the strikes with afterID < id <= lastID to the cells that BuildOverlay reads.
func UpdateMapCells(tx *gorm.DB, afterID, lastID int64) error {
	err := tx.Exec(`
		INSERT INTO strike_map_cells AS stored
			(level, row_index, column_index, hour, strike_count, is_simulated, lat_sum, lng_sum, last_strike_at)
		SELECT level, floor(lat / 2 ^ level), floor(lng / 2 ^ level), date_trunc('hour', time),
			count(*), bool_or(is_simulated), sum(lat), sum(lng), max(time)
		FROM weather_events, generate_series(?::int, ?::int, ?::int) AS level
		WHERE kind = 'strike' AND id > ? AND id <= ?
		GROUP BY 1, 2, 3, 4
		ON CONFLICT (level, row_index, column_index, hour) DO UPDATE SET
			strike_count = stored.strike_count + excluded.strike_count,
			is_simulated = stored.is_simulated OR excluded.is_simulated,
			lat_sum = stored.lat_sum + excluded.lat_sum,
			lng_sum = stored.lng_sum + excluded.lng_sum,
			last_strike_at = greatest(stored.last_strike_at, excluded.last_strike_at)`,
		minStoredLevel, maxStoredLevel, storedLevelStep, afterID, lastID).Error
	if err != nil {
		return fmt.Errorf("add weather events %d to %d to the map: %w", afterID+1, lastID, err)
	}
	return nil
}
