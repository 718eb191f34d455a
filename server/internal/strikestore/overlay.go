package strikestore

import (
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/geo"
)

// RecentPeriod is how far back the map and a site's summary look.
const RecentPeriod = 24 * time.Hour

// A grid cell of level n measures 2^n degrees. Every second level is stored, from 1/64 to 16
// degrees, so the rows that an overlay reads are bounded whatever the number of strikes.
const (
	minStoredLevel   = -6
	maxStoredLevel   = 4
	storedLevelStep  = 2
	minLevel         = -14
	maxCellsPerSide  = 21
	coordinateFactor = 1e5
)

// BuildOverlay groups the recent strikes of area on a grid of at most 22 cells a side. Where it
// reads stored cells, the oldest hour is counted whole.
func BuildOverlay(tx *gorm.DB, area geo.Area, now time.Time) (api.StrikeOverlay, error) {
	parts, width := []geo.Area{area}, area.East-area.West
	if width < 0 {
		width += 360
		parts = []geo.Area{area, area}
		parts[0].East, parts[1].West = 180, -180
	}
	level := int(max(minLevel, math.Ceil(math.Log2(max(width, area.North-area.South)/maxCellsPerSide))))

	overlay := api.StrikeOverlay{Clusters: []api.StrikeCluster{}}
	for _, part := range parts {
		var clusters []api.StrikeCluster
		if err := buildClusterQuery(tx, part, level, now.Add(-RecentPeriod)).Scan(&clusters).Error; err != nil {
			return api.StrikeOverlay{}, fmt.Errorf("group the strikes of %+v at level %d: %w", part, level, err)
		}
		for _, cluster := range clusters {
			cluster.Lat = math.Round(cluster.Lat*coordinateFactor) / coordinateFactor
			cluster.Lng = math.Round(cluster.Lng*coordinateFactor) / coordinateFactor
			overlay.Clusters = append(overlay.Clusters, cluster)
		}
	}
	return overlay, nil
}

func buildClusterQuery(tx *gorm.DB, area geo.Area, level int, startTime time.Time) *gorm.DB {
	// Whole cells keep a cluster's position and count constant while the map moves.
	cellSize := math.Ldexp(1, level)
	south, north := math.Floor(area.South/cellSize)*cellSize, math.Floor(area.North/cellSize+1)*cellSize
	west, east := math.Floor(area.West/cellSize)*cellSize, math.Floor(area.East/cellSize+1)*cellSize

	strikes := tx.Table("weather_events").
		Select("1 AS strike_count, is_simulated, lat AS lat_sum, lng AS lng_sum, time AS last_strike_at").
		Where("kind = 'strike' AND time >= ?", startTime).
		Where("lat >= ? AND lat < ? AND lng >= ? AND lng < ?", south, north, west, east)
	if level < minStoredLevel {
		strikes = strikes.Where("grid_cell = ANY(list_grid_cells(box(point(?, ?), point(?, ?))))", west, south, east, north)
	} else {
		storedLevel := min(level-(level-minStoredLevel)%storedLevelStep, maxStoredLevel)
		getIndex := func(degrees float64) int { return int(math.Ldexp(degrees, -storedLevel)) }
		strikes = tx.Raw(`
			? UNION ALL
			SELECT strike_count, is_simulated, lat_sum, lng_sum, last_strike_at FROM strike_map_cells
			WHERE level = ? AND row_index = ANY(ARRAY(SELECT generate_series(?::int, ?::int)))
				AND column_index >= ? AND column_index < ? AND last_strike_at >= ?`,
			strikes.Where("id BETWEEN (SELECT last_event_id + 1 FROM strike_summary_cursor) AND (SELECT max(id) FROM weather_events)"),
			storedLevel, getIndex(south), getIndex(north)-1, getIndex(west), getIndex(east), startTime)
	}
	return tx.Raw(`
		SELECT sum(lat_sum) / sum(strike_count) AS lat, sum(lng_sum) / sum(strike_count) AS lng,
			sum(strike_count) AS strike_count, bool_or(is_simulated) AS is_simulated, max(last_strike_at) AS last_strike_at
		FROM (?) AS strikes
		GROUP BY floor(lat_sum / strikes.strike_count / ?), floor(lng_sum / strikes.strike_count / ?)
		ORDER BY last_strike_at`, strikes, cellSize, cellSize)
}
