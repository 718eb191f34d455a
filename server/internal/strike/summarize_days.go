package strike

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/schedule"
	"fulmara/internal/strikestore"
)

// daySummary is the part of a strike_days row that one run adds.
type daySummary struct {
	api.StrikeSummary
	siteID                                  uuid.UUID
	day                                     time.Time
	source                                  string
	isSimulated                             bool
	firstGroundStrikeAt, lastGroundStrikeAt *time.Time
}

func summarizeDays(site *matchedSite, strikes []strikestore.NearbyEvent) []*daySummary {
	var summaries []*daySummary
	for _, strike := range strikes {
		day := schedule.GetToday(strike.Time, site.TimeZone)
		index := slices.IndexFunc(summaries, func(summary *daySummary) bool {
			return summary.day.Equal(day) && summary.source == strike.Source && summary.isSimulated == strike.IsSimulated
		})
		if index < 0 {
			index = len(summaries)
			summaries = append(summaries, &daySummary{siteID: site.ID, day: day, source: strike.Source, isSimulated: strike.IsSimulated})
		}
		summary := summaries[index]
		strikestore.AddToSummary(&summary.StrikeSummary, strike)
		if !site.requiresInspection(strike) {
			continue
		}
		if summary.firstGroundStrikeAt == nil || strike.Time.Before(*summary.firstGroundStrikeAt) {
			summary.firstGroundStrikeAt = &strike.Time
		}
		if summary.lastGroundStrikeAt == nil || strike.Time.After(*summary.lastGroundStrikeAt) {
			summary.lastGroundStrikeAt = &strike.Time
		}
	}
	return summaries
}

func updateStrikeDays(tx *gorm.DB, matches Matches) error {
	sites, err := loadMatchedSites(tx, matches)
	if err != nil {
		return err
	}
	var summaries []*daySummary
	for _, site := range sites {
		summaries = append(summaries, summarizeDays(site, matches[site.ID])...)
	}
	err = tx.Exec(`
		INSERT INTO strike_days AS stored (
			site_id, day, source, is_simulated, strike_count, ground_strike_count,
			nearest_distance_m, peak_current_ka, first_ground_strike_at, last_ground_strike_at)
		SELECT * FROM unnest(
			?::uuid[], ?::date[], ?::text[], ?::bool[], ?::int[], ?::int[],
			?::float8[], ?::float8[], ?::timestamptz[], ?::timestamptz[])
		ON CONFLICT (site_id, day, source, is_simulated) DO UPDATE SET
			strike_count = stored.strike_count + excluded.strike_count,
			ground_strike_count = stored.ground_strike_count + excluded.ground_strike_count,
			nearest_distance_m = least(stored.nearest_distance_m, excluded.nearest_distance_m),
			peak_current_ka = CASE WHEN abs(excluded.peak_current_ka) > coalesce(abs(stored.peak_current_ka), -1)
				THEN excluded.peak_current_ka ELSE stored.peak_current_ka END,
			first_ground_strike_at = least(stored.first_ground_strike_at, excluded.first_ground_strike_at),
			last_ground_strike_at = greatest(stored.last_ground_strike_at, excluded.last_ground_strike_at)`,
		database.Column(summaries, func(summary *daySummary) uuid.UUID { return summary.siteID }),
		database.Column(summaries, func(summary *daySummary) time.Time { return summary.day }),
		database.Column(summaries, func(summary *daySummary) string { return summary.source }),
		database.Column(summaries, func(summary *daySummary) bool { return summary.isSimulated }),
		database.Column(summaries, func(summary *daySummary) int { return summary.StrikeCount }),
		database.Column(summaries, func(summary *daySummary) int { return summary.GroundStrikeCount }),
		database.Column(summaries, func(summary *daySummary) float64 { return summary.NearestDistanceM }),
		database.Column(summaries, func(summary *daySummary) *float64 { return summary.PeakCurrentKA }),
		database.Column(summaries, func(summary *daySummary) *time.Time { return summary.firstGroundStrikeAt }),
		database.Column(summaries, func(summary *daySummary) *time.Time { return summary.lastGroundStrikeAt })).Error
	if err != nil {
		return fmt.Errorf("save %d daily strike summaries: %w", len(summaries), err)
	}
	return nil
}
