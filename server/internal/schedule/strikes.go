package schedule

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

const strikeDeadlineMonths = 1

// strikeDeadline is the state of one installation's check after a strike.
type strikeDeadline struct {
	InstallationID      uuid.UUID
	SiteID              uuid.UUID
	TimeZone            string
	StrikesClearedAt    *time.Time
	UninspectedStrikeAt *time.Time
}

// applyStrike reports whether a strike at strikeTime starts the deadline or makes it earlier.
func (d *strikeDeadline) applyStrike(strikeTime time.Time) bool {
	isInspected := d.StrikesClearedAt != nil && d.StrikesClearedAt.After(strikeTime)
	if isInspected || (d.UninspectedStrikeAt != nil && !strikeTime.Before(*d.UninspectedStrikeAt)) {
		return false
	}
	d.UninspectedStrikeAt = &strikeTime
	return true
}

func (d *strikeDeadline) computeDueDate() *time.Time {
	if d.UninspectedStrikeAt == nil {
		return nil
	}
	return new(AddMonths(GetToday(*d.UninspectedStrikeAt, d.TimeZone), strikeDeadlineMonths))
}

// LockStrikeDeadlines keeps strikes from being ingested until tx ends, so that an inspection cannot
// clear a deadline without seeing a concurrent strike. Callers do not wait for each other.
// It must precede the transaction's row locks.
func LockStrikeDeadlines(tx *gorm.DB) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock_shared(hashtextextended(?, 0))", strikestore.LockKey).Error; err != nil {
		return fmt.Errorf("take shared advisory lock %q: %w", strikestore.LockKey, err)
	}
	return nil
}

// StartStrikeDeadlines applies ground strikes within the inspection radius to every installation of
// the sites, whose rows the caller has locked. It returns the sites on which a deadline changed.
func StartStrikeDeadlines(tx *gorm.DB, strikeTimesBySite map[uuid.UUID][]time.Time) ([]uuid.UUID, error) {
	if len(strikeTimesBySite) == 0 {
		return nil, nil
	}
	siteIDs := database.Array(slices.Collect(maps.Keys(strikeTimesBySite)))
	deadlines, err := loadStrikeDeadlines(tx.Where("installations.site_id = ANY(?)", siteIDs))
	if err != nil {
		return nil, err
	}
	var changedDeadlines []*strikeDeadline
	var changedSiteIDs []uuid.UUID
	for _, deadline := range deadlines {
		isChanged := false
		for _, strikeTime := range strikeTimesBySite[deadline.SiteID] {
			isChanged = deadline.applyStrike(strikeTime) || isChanged
		}
		if isChanged {
			changedDeadlines = append(changedDeadlines, deadline)
			changedSiteIDs = append(changedSiteIDs, deadline.SiteID)
		}
	}
	if err := saveStrikeDeadlines(tx, changedDeadlines...); err != nil {
		return nil, err
	}
	// Matching skips these sites from now on, until an installation is added or inspected.
	err = tx.Exec(`
		UPDATE sites SET deadlines_started_at = (
			SELECT coalesce(max(uninspected_strike_at), 'epoch') FROM installations WHERE site_id = sites.id
			HAVING count(uninspected_strike_at) = count(*))
		WHERE id = ANY(?)`, siteIDs).Error
	if err != nil {
		return nil, fmt.Errorf("update deadlines_started_at of %d sites: %w", len(strikeTimesBySite), err)
	}
	return changedSiteIDs, nil
}

// RecordCounterIncrease starts the deadline of an installation whose strike counter went up.
func RecordCounterIncrease(tx *gorm.DB, installationID uuid.UUID, increasedAt time.Time) error {
	deadline, err := loadStrikeDeadline(tx, installationID)
	if err != nil {
		return err
	}
	err = tx.Exec("INSERT INTO counter_increases (increased_at, installation_id) VALUES (?, ?) ON CONFLICT DO NOTHING",
		increasedAt, installationID).Error
	if err != nil {
		return fmt.Errorf("record counter increase of installation %s: %w", installationID, err)
	}
	deadline.applyStrike(increasedAt)
	return saveStrikeDeadlines(tx, deadline)
}

// ClearStrikeDeadline applies an inspection: the deadline then counts from the first strike or
// counter increase at or after finishedAt, and ends when there is none.
func ClearStrikeDeadline(tx *gorm.DB, installationID uuid.UUID, finishedAt time.Time) error {
	err := tx.Exec("UPDATE installations SET strikes_cleared_at = greatest(strikes_cleared_at, ?) WHERE id = ?",
		finishedAt, installationID).Error
	if err != nil {
		return fmt.Errorf("update strikes_cleared_at of installation %s: %w", installationID, err)
	}
	deadline, err := loadStrikeDeadline(tx, installationID)
	if err != nil {
		return err
	}
	if deadline.UninspectedStrikeAt == nil || !finishedAt.After(*deadline.UninspectedStrikeAt) {
		return nil
	}
	if deadline.UninspectedStrikeAt, err = findFirstStrike(tx, deadline, finishedAt); err != nil {
		return err
	}
	if err := tx.Exec("UPDATE sites SET deadlines_started_at = NULL WHERE id = ?", deadline.SiteID).Error; err != nil {
		return fmt.Errorf("reset deadlines_started_at of site %s: %w", deadline.SiteID, err)
	}
	return saveStrikeDeadlines(tx, deadline)
}

// findFirstStrike reads raw strikes and, for those that have expired, the daily summaries. When
// startTime falls between a day's first and last strike, the last one stands for the others: it
// gives the same due date.
func findFirstStrike(tx *gorm.DB, deadline *strikeDeadline, startTime time.Time) (*time.Time, error) {
	var site model.Site
	if err := tx.Take(&site, "id = ?", deadline.SiteID).Error; err != nil {
		return nil, fmt.Errorf("load site %s: %w", deadline.SiteID, err)
	}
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
			"raw_strike_time": rawStrikeTime, "installation_id": deadline.InstallationID,
			"site_id": site.ID, "start_time": startTime,
		}).Scan(&first).Error
	if err != nil {
		return nil, fmt.Errorf("find first strike of installation %s: %w", deadline.InstallationID, err)
	}
	return first.StrikeTime, nil
}

func loadStrikeDeadline(tx *gorm.DB, installationID uuid.UUID) (*strikeDeadline, error) {
	deadlines, err := loadStrikeDeadlines(tx.Where("installations.id = ?", installationID))
	if err != nil {
		return nil, err
	}
	if len(deadlines) == 0 {
		return nil, fmt.Errorf("load installation %s: %w", installationID, gorm.ErrRecordNotFound)
	}
	return deadlines[0], nil
}

func loadStrikeDeadlines(query *gorm.DB) ([]*strikeDeadline, error) {
	var deadlines []*strikeDeadline
	err := query.Table("installations").
		Select(`id AS installation_id, site_id, strikes_cleared_at, uninspected_strike_at,
			(SELECT time_zone FROM sites WHERE sites.id = site_id)`).
		Scan(&deadlines).Error
	if err != nil {
		return nil, fmt.Errorf("load strike deadlines: %w", err)
	}
	return deadlines, nil
}

func saveStrikeDeadlines(tx *gorm.DB, deadlines ...*strikeDeadline) error {
	err := tx.Exec(`
		UPDATE installations SET uninspected_strike_at = deadline.strike_time, strike_due_on = deadline.due_on
		FROM unnest(?::uuid[], ?::timestamptz[], ?::date[]) AS deadline (installation_id, strike_time, due_on)
		WHERE installations.id = deadline.installation_id`,
		database.Column(deadlines, func(deadline *strikeDeadline) uuid.UUID { return deadline.InstallationID }),
		database.Column(deadlines, func(deadline *strikeDeadline) *time.Time { return deadline.UninspectedStrikeAt }),
		database.Column(deadlines, (*strikeDeadline).computeDueDate)).Error
	if err != nil {
		return fmt.Errorf("save %d strike deadlines: %w", len(deadlines), err)
	}
	return nil
}
