package schedule

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
)

const (
	strikeDeadlineMonths = 1
	deadlineColumns      = "id AS installation_id, site_id, strikes_cleared_at, uninspected_strike_at"
)

// strikeDeadline is the state of one installation's check after a strike.
type strikeDeadline struct {
	InstallationID      uuid.UUID
	SiteID              uuid.UUID
	TimeZone            string
	StrikesClearedAt    *time.Time
	UninspectedStrikeAt *time.Time
}

// applyStrike starts the deadline or makes it earlier, unless an inspection followed the strike.
func (d *strikeDeadline) applyStrike(strikeTime time.Time) {
	isInspected := d.StrikesClearedAt != nil && d.StrikesClearedAt.After(strikeTime)
	if !isInspected && (d.UninspectedStrikeAt == nil || strikeTime.Before(*d.UninspectedStrikeAt)) {
		d.UninspectedStrikeAt = new(strikeTime)
	}
}

func (d *strikeDeadline) computeDueDate() *time.Time {
	if d.UninspectedStrikeAt == nil {
		return nil
	}
	return new(AddMonths(GetToday(*d.UninspectedStrikeAt, d.TimeZone), strikeDeadlineMonths))
}

// SiteDeadlines is the state of a site's deadlines after StartStrikeDeadlines. Its zero value
// describes a site without installations.
type SiteDeadlines struct {
	IsChanged bool

	hasIdleInstallation bool
	lastStartTime       time.Time
}

// GetStartedAt returns the value of sites.deadlines_started_at: the time from which a strike changes
// no deadline, or nil when some installation has none running.
func (d SiteDeadlines) GetStartedAt() *time.Time {
	if d.hasIdleInstallation {
		return nil
	}
	return &d.lastStartTime
}

// SiteStrikes holds the times of the ground strikes within a site's inspection radius.
type SiteStrikes struct {
	TimeZone string
	Times    []time.Time
}

// StartStrikeDeadlines applies strikes to every installation of the sites, whose rows the caller has locked.
func StartStrikeDeadlines(tx *gorm.DB, strikesBySite map[uuid.UUID]SiteStrikes) (map[uuid.UUID]SiteDeadlines, error) {
	siteIDs := database.Array(slices.Collect(maps.Keys(strikesBySite)))
	var deadlines []*strikeDeadline
	if err := tx.Table("installations").Select(deadlineColumns).Find(&deadlines, "site_id = ANY(?)", siteIDs).Error; err != nil {
		return nil, fmt.Errorf("load the strike deadlines of %d sites: %w", len(strikesBySite), err)
	}
	var changedDeadlines []*strikeDeadline
	stateBySite := make(map[uuid.UUID]SiteDeadlines, len(strikesBySite))
	for _, deadline := range deadlines {
		strikes, previousStrikeTime := strikesBySite[deadline.SiteID], deadline.UninspectedStrikeAt
		deadline.TimeZone = strikes.TimeZone
		for _, strikeTime := range strikes.Times {
			deadline.applyStrike(strikeTime)
		}
		state := stateBySite[deadline.SiteID]
		if deadline.UninspectedStrikeAt != previousStrikeTime {
			changedDeadlines = append(changedDeadlines, deadline)
			state.IsChanged = true
		}
		if deadline.UninspectedStrikeAt == nil {
			state.hasIdleInstallation = true
		} else if deadline.UninspectedStrikeAt.After(state.lastStartTime) {
			state.lastStartTime = *deadline.UninspectedStrikeAt
		}
		stateBySite[deadline.SiteID] = state
	}
	return stateBySite, saveStrikeDeadlines(tx, changedDeadlines...)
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

func loadStrikeDeadline(tx *gorm.DB, installationID uuid.UUID) (*strikeDeadline, error) {
	var deadline strikeDeadline
	err := tx.Table("installations").Select(deadlineColumns+", (SELECT time_zone FROM sites WHERE sites.id = site_id)").
		Take(&deadline, "id = ?", installationID).Error
	if err != nil {
		return nil, fmt.Errorf("load the strike deadline of installation %s: %w", installationID, err)
	}
	return &deadline, nil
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
