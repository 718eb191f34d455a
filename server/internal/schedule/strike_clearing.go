package schedule

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

// LockStrikeDeadlines keeps strikes from being ingested until tx ends, so that an inspection cannot
// clear a deadline without seeing a concurrent strike. Callers do not wait for each other.
// It must precede the transaction's row locks.
func LockStrikeDeadlines(tx *gorm.DB) error {
	return database.LockShared(tx, strikestore.LockKey)
}

// ClearStrikeDeadline applies an inspection: the deadline then counts from the first strike or
// counter increase at or after finishedAt, and ends when there is none.
func ClearStrikeDeadline(tx *gorm.DB, site model.Site, installation model.Installation, finishedAt time.Time) error {
	err := tx.Exec("UPDATE installations SET strikes_cleared_at = greatest(strikes_cleared_at, ?) WHERE id = ?",
		finishedAt, installation.ID).Error
	if err != nil {
		return fmt.Errorf("update strikes_cleared_at of installation %s: %w", installation.ID, err)
	}
	deadline, err := loadStrikeDeadline(tx, installation.ID)
	if err != nil {
		return err
	}
	startTime := *deadline.StrikesClearedAt
	switch {
	case deadline.UninspectedStrikeAt != nil && finishedAt.After(*deadline.UninspectedStrikeAt):
		deadline.UninspectedStrikeAt = nil
	case finishedAt.Before(installation.CreatedAt):
		// Work done offline: the strikes before the installation was stored did not start its deadline.
		// For an inspection much older than the site's record, strikes count from that record.
		if site.CreatedAt.Sub(startTime) > strikestore.Retention {
			startTime = site.CreatedAt
		}
	default:
		return nil
	}
	strikeTime, err := findFirstStrike(tx, site, installation.ID, startTime)
	if err != nil {
		return err
	}
	if strikeTime != nil {
		deadline.applyStrike(*strikeTime)
	}
	if err := tx.Exec("UPDATE sites SET deadlines_started_at = NULL WHERE id = ?", site.ID).Error; err != nil {
		return fmt.Errorf("reset deadlines_started_at of site %s: %w", site.ID, err)
	}
	return saveStrikeDeadlines(tx, deadline)
}

// findFirstStrike reads raw strikes and, for those that have expired, the daily summaries. When
// startTime falls between a day's first and last strike, the last one stands for the others: it
// gives the same due date.
func findFirstStrike(tx *gorm.DB, site model.Site, installationID uuid.UUID, startTime time.Time) (*time.Time, error) {
	strikes, err := strikestore.ListNearbyStrikes(tx, site, *cmp.Or(site.InspectionRadiusKm, &site.AlertRadiusKm), startTime)
	if err != nil {
		return nil, err
	}
	var rawStrikeTime *time.Time
	if index := slices.IndexFunc(strikes, func(strike strikestore.NearbyEvent) bool { return strike.IsGround }); index >= 0 {
		rawStrikeTime = &strikes[index].Time
	}
	var first struct{ StrikeTime *time.Time }
	err = tx.Raw(`
		SELECT least(
			CAST(@raw_strike_time AS timestamptz),
			(SELECT min(increased_at) FROM counter_increases
			 WHERE installation_id = @installation_id AND increased_at >= @start_time),
			(SELECT min(strike_time)
			 FROM strike_days, unnest(ARRAY[first_ground_strike_at, last_ground_strike_at]) AS strike_time
			 WHERE site_id = @site_id AND strike_time >= @start_time)
		) AS strike_time`,
		map[string]any{
			"raw_strike_time": rawStrikeTime, "installation_id": installationID,
			"site_id": site.ID, "start_time": startTime,
		}).Scan(&first).Error
	if err != nil {
		return nil, fmt.Errorf("find first strike of installation %s: %w", installationID, err)
	}
	return first.StrikeTime, nil
}
