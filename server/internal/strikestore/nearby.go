package strikestore

import (
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/geo"
	"fulmara/internal/model"
)

const (
	// boundaryToleranceM keeps an event on the circle inside it despite floating-point error.
	boundaryToleranceM = 1e-6
	metersPerDegree    = geo.EarthRadiusM * math.Pi / 180
)

// NearbyEvent is a weather event and its distance from a site.
type NearbyEvent struct {
	*model.WeatherEvent
	DistanceM float64
}

// IsWithin reports whether the event is at most radiusKm away.
func (e NearbyEvent) IsWithin(radiusKm float64) bool {
	return e.DistanceM <= radiusKm*1000+boundaryToleranceM
}

// AppendNearbyEvents appends to nearbyEvents the events that are within radiusKm of center.
func AppendNearbyEvents(nearbyEvents []NearbyEvent, events []*model.WeatherEvent, center geo.Point, radiusKm float64) []NearbyEvent {
	maxLatDifference := (radiusKm*1000 + 1) / metersPerDegree
	for _, event := range events {
		// The latitude alone excludes about half of the events, without trigonometry.
		if math.Abs(event.Lat-center.Lat) > maxLatDifference {
			continue
		}
		nearbyEvent := NearbyEvent{WeatherEvent: event, DistanceM: geo.ComputeDistanceM(center, event.Position())}
		if nearbyEvent.IsWithin(radiusKm) {
			nearbyEvents = append(nearbyEvents, nearbyEvent)
		}
	}
	return nearbyEvents
}

// ListNearbyStrikes returns the strikes within radiusKm of the site from startTime on, oldest first.
func ListNearbyStrikes(tx *gorm.DB, site model.Site, radiusKm float64, startTime time.Time) ([]NearbyEvent, error) {
	center, hasPosition := site.Position()
	if !hasPosition {
		return nil, nil
	}
	bounds := gorm.Expr("compute_circle_bounds(?, ?, ?)", center.Lat, center.Lng, radiusKm)
	var strikes []*model.WeatherEvent
	err := tx.Select("lat", "lng", "time", "is_ground", "is_simulated", "intensity_ka").
		Where("kind = 'strike' AND time >= ?", startTime).
		Where("grid_cell = ANY(list_grid_cells(?)) AND point(lng, lat) <@ ?", bounds, bounds).
		Order("time").Find(&strikes).Error
	if err != nil {
		return nil, fmt.Errorf("list strikes near site %s: %w", site.ID, err)
	}
	return AppendNearbyEvents(nil, strikes, center, radiusKm), nil
}
