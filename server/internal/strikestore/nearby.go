package strikestore

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"sort"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/geo"
	"fulmara/internal/model"
)

// boundaryToleranceM keeps an event on the circle inside it despite floating-point error.
const boundaryToleranceM = 1e-6

// NearbyEvent is a weather event and its distance from a site.
type NearbyEvent struct {
	*model.WeatherEvent
	DistanceM float64
}

// IsWithin reports whether the event is at most radiusKm away.
func (e NearbyEvent) IsWithin(radiusKm float64) bool {
	return e.DistanceM <= radiusKm*1000+boundaryToleranceM
}

// CompareTimes orders events from the oldest.
func CompareTimes(first, second NearbyEvent) int {
	return first.Time.Compare(second.Time)
}

// EventIndex finds the events near a position without measuring the distance to each one.
type EventIndex struct {
	eventsByLatitude []*model.WeatherEvent
}

// NewEventIndex indexes events, whose order it leaves unchanged.
func NewEventIndex(events []*model.WeatherEvent) EventIndex {
	return EventIndex{eventsByLatitude: slices.SortedFunc(slices.Values(events), func(first, second *model.WeatherEvent) int {
		return cmp.Compare(first.Lat, second.Lat)
	})}
}

// ListNearbyEvents returns the events within radiusKm of center, from south to north.
func (i EventIndex) ListNearbyEvents(center geo.Point, radiusKm float64) []NearbyEvent {
	radiusDeg := (radiusKm*1000 + 1) / geo.MetersPerDegree
	// A degree of longitude is shortest at the edge nearest a pole. Past the pole this is negative,
	// and excludes no longitude.
	minLngScale := math.Cos((math.Abs(center.Lat) + radiusDeg) * math.Pi / 180)
	startIndex := sort.Search(len(i.eventsByLatitude), func(index int) bool {
		return i.eventsByLatitude[index].Lat >= center.Lat-radiusDeg
	})

	var nearbyEvents []NearbyEvent
	for _, event := range i.eventsByLatitude[startIndex:] {
		if event.Lat > center.Lat+radiusDeg {
			break
		}
		lngDifference := math.Abs(event.Lng - center.Lng)
		if min(lngDifference, 360-lngDifference)*minLngScale > radiusDeg {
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
		Find(&strikes).Error
	if err != nil {
		return nil, fmt.Errorf("list strikes near site %s: %w", site.ID, err)
	}
	nearbyStrikes := NewEventIndex(strikes).ListNearbyEvents(center, radiusKm)
	slices.SortFunc(nearbyStrikes, CompareTimes)
	return nearbyStrikes, nil
}
