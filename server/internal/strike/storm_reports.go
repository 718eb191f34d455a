package strike

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/model"
)

var hazardByKind = map[api.WeatherEventKind]api.StormHazard{
	api.WeatherEventKindStorm: api.StormHazardThunder,
	api.WeatherEventKindWind:  api.StormHazardWind,
	api.WeatherEventKindHail:  api.StormHazardHail,
}

// applyStormReports creates a storm alert for the sites that have storm, wind or hail events
// within their alert radius.
func applyStormReports(tx *gorm.DB, now time.Time, reports []*model.WeatherEvent) error {
	reports = slices.DeleteFunc(reports, func(report *model.WeatherEvent) bool { return now.Sub(report.Time) > maxAlertEventAge })
	matches, err := matchSites(tx, reports)
	if err != nil {
		return err
	}
	stormBySite := make(map[uuid.UUID]alerting.Storm, len(matches))
	for siteID, nearbyReports := range matches {
		storm := alerting.Storm{Details: api.StormDetails{StartsAt: nearbyReports[0].Time}, IsSimulated: nearbyReports[0].IsSimulated}
		for _, report := range nearbyReports {
			if hazard := hazardByKind[report.Kind]; !slices.Contains(storm.Details.Hazards, hazard) {
				storm.Details.Hazards = append(storm.Details.Hazards, hazard)
			}
			if report.Time.Before(storm.Details.StartsAt) {
				storm.Details.StartsAt = report.Time
			}
		}
		stormBySite[siteID] = storm
	}
	return alerting.CreateStormAlerts(tx, now, stormBySite)
}
