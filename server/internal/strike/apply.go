package strike

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/alerting"
	"fulmara/internal/database"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/schedule"
	"fulmara/internal/strikestore"
)

// matchedSite is what the rules need to know about a site that has strikes nearby.
type matchedSite struct {
	ID                 uuid.UUID
	TimeZone           string
	InspectionRadiusKm float64
	NextAlertAt        time.Time
	DeadlinesStartedAt *time.Time
}

func (s *matchedSite) requiresInspection(strike strikestore.NearbyEvent) bool {
	return strike.IsGround && strike.IsWithin(s.InspectionRadiusKm)
}

func loadMatchedSites(query *gorm.DB, matches Matches) ([]*matchedSite, error) {
	var sites []*matchedSite
	err := query.Table("sites").
		Select(`id, time_zone, coalesce(inspection_radius_km, alert_radius_km) AS inspection_radius_km,
			next_alert_at, deadlines_started_at`).
		Where("id = ANY(?)", database.Array(slices.Collect(maps.Keys(matches)))).Find(&sites).Error
	if err != nil {
		return nil, fmt.Errorf("load %d matched sites: %w", len(matches), err)
	}
	return sites, nil
}

// applyStrikes creates the alerts and starts the deadlines that new strikes cause.
func applyStrikes(tx *gorm.DB, now time.Time, matches Matches) error {
	if len(matches) == 0 {
		return nil
	}
	// The row locks keep a site from being deleted, or given an installation, until tx ends.
	sites, err := loadMatchedSites(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), matches)
	if err != nil {
		return err
	}
	deadlinesBySite, err := startDeadlines(tx, sites, matches)
	if err != nil {
		return err
	}
	var windows []model.SiteEvent
	var unalertedChangedIDs []uuid.UUID
	for _, site := range sites {
		siteWindows := openWindows(site, matches[site.ID], now)
		windows = append(windows, siteWindows...)
		if len(siteWindows) == 0 && deadlinesBySite[site.ID].IsChanged {
			unalertedChangedIDs = append(unalertedChangedIDs, site.ID)
		}
	}
	if err := saveMatchedSites(tx, sites); err != nil {
		return err
	}
	if err := alerting.CreateAlerts(tx, now, windows); err != nil {
		return err
	}
	return event.PublishSiteChanges(tx, unalertedChangedIDs...)
}

// startDeadlines also updates the DeadlinesStartedAt of sites.
func startDeadlines(tx *gorm.DB, sites []*matchedSite, matches Matches) (map[uuid.UUID]schedule.SiteDeadlines, error) {
	strikesBySite := map[uuid.UUID]schedule.SiteStrikes{}
	for _, site := range sites {
		var strikeTimes []time.Time
		for _, strike := range matches[site.ID] {
			if site.requiresInspection(strike) && (site.DeadlinesStartedAt == nil || strike.Time.Before(*site.DeadlinesStartedAt)) {
				strikeTimes = append(strikeTimes, strike.Time)
			}
		}
		if len(strikeTimes) > 0 {
			strikesBySite[site.ID] = schedule.SiteStrikes{TimeZone: site.TimeZone, Times: strikeTimes}
		}
	}
	deadlinesBySite, err := schedule.StartStrikeDeadlines(tx, strikesBySite)
	for _, site := range sites {
		if _, hasStrikes := strikesBySite[site.ID]; hasStrikes {
			site.DeadlinesStartedAt = deadlinesBySite[site.ID].GetStartedAt()
		}
	}
	return deadlinesBySite, err
}

func saveMatchedSites(tx *gorm.DB, sites []*matchedSite) error {
	err := tx.Exec(`
		UPDATE sites SET next_alert_at = matched.alert_time, deadlines_started_at = matched.deadline_time
		FROM unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[]) AS matched (site_id, alert_time, deadline_time)
		WHERE id = matched.site_id
			AND (next_alert_at, deadlines_started_at) IS DISTINCT FROM (matched.alert_time, matched.deadline_time)`,
		database.Column(sites, func(site *matchedSite) uuid.UUID { return site.ID }),
		database.Column(sites, func(site *matchedSite) time.Time { return site.NextAlertAt }),
		database.Column(sites, func(site *matchedSite) *time.Time { return site.DeadlinesStartedAt })).Error
	if err != nil {
		return fmt.Errorf("save %d matched sites: %w", len(sites), err)
	}
	return nil
}
