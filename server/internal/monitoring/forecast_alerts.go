package monitoring

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/model"
)

// queryHazardousCells starts a query on the current forecasts that have a hazard at any time.
func queryHazardousCells(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Table("forecasts").Where("hazard_hours <> '[]' AND fetched_at >= ?", now.Add(-forecastExpectedInterval))
}

// createForecastAlerts uses one transaction per cell, because each one delays strike ingest.
func (s *Service) createForecastAlerts(db *gorm.DB, source model.FeedSource) error {
	now := s.Clock.Now()
	var cells []struct {
		HazardHours []api.ForecastHazard `gorm:"serializer:json"`
		SiteIDs     []uuid.UUID          `gorm:"serializer:json"`
	}
	err := queryHazardousCells(db, now).Select("hazard_hours, jsonb_agg(sites.id) AS site_ids").
		Joins("JOIN sites USING (cell_lat, cell_lng)").Where("next_storm_alert_at <= ?", now).
		Group("forecasts.cell_lat, forecasts.cell_lng").Scan(&cells).Error
	if err != nil {
		return fmt.Errorf("list the sites that have a hazard forecast: %w", err)
	}
	for _, cell := range cells {
		hazards := summarizeHazards(cell.HazardHours, now)
		if len(hazards) == 0 {
			continue
		}
		storm := alerting.Storm{Details: buildStormDetails(hazards), IsSimulated: source.IsSimulated}
		stormBySite := make(map[uuid.UUID]alerting.Storm, len(cell.SiteIDs))
		for _, siteID := range cell.SiteIDs {
			stormBySite[siteID] = storm
		}
		if err := db.Transaction(func(tx *gorm.DB) error { return alerting.CreateStormAlerts(tx, now, stormBySite) }); err != nil {
			return err
		}
	}
	return nil
}

func buildStormDetails(hazards []api.ForecastHazard) api.StormDetails {
	details := api.StormDetails{IsForecast: true, StartsAt: hazards[0].StartsAt}
	for _, hazard := range hazards {
		details.Hazards = append(details.Hazards, hazard.Hazard)
		if hazard.GustKmh != nil {
			details.GustKmh = hazard.GustKmh
		}
	}
	return details
}
