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
	var windows []model.SiteEvent
	var alertedSites []*matchedSite
	strikeTimesBySite := map[uuid.UUID][]time.Time{}
	for _, site := range sites {
		if siteWindows := openWindows(site, matches[site.ID], now); len(siteWindows) > 0 {
			windows = append(windows, siteWindows...)
			alertedSites = append(alertedSites, site)
		}
		for _, strike := range matches[site.ID] {
			if site.requiresInspection(strike) && (site.DeadlinesStartedAt == nil || strike.Time.Before(*site.DeadlinesStartedAt)) {
				strikeTimesBySite[site.ID] = append(strikeTimesBySite[site.ID], strike.Time)
			}
		}
	}

	if err := saveCooldowns(tx, alertedSites); err != nil {
		return err
	}
	if err := alerting.CreateAlerts(tx, now, windows); err != nil {
		return err
	}
	changedSiteIDs, err := schedule.StartStrikeDeadlines(tx, strikeTimesBySite)
	if err != nil {
		return err
	}
	for _, site := range alertedSites {
		changedSiteIDs = append(changedSiteIDs, site.ID)
	}
	return event.PublishSiteChanges(tx, changedSiteIDs...)
}

func saveCooldowns(tx *gorm.DB, sites []*matchedSite) error {
	err := tx.Exec(`
		UPDATE sites SET next_alert_at = cooldown.next_alert_at
		FROM unnest(?::uuid[], ?::timestamptz[]) AS cooldown (site_id, next_alert_at)
		WHERE sites.id = cooldown.site_id`,
		database.Column(sites, func(site *matchedSite) uuid.UUID { return site.ID }),
		database.Column(sites, func(site *matchedSite) time.Time { return site.NextAlertAt })).Error
	if err != nil {
		return fmt.Errorf("save the alert cooldown of %d sites: %w", len(sites), err)
	}
	return nil
}
