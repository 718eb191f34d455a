package strike

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/geo"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

const groupSizeDeg = 0.5

// Matches holds, by site id, the events within that site's alert radius, in any order.
type Matches map[uuid.UUID][]strikestore.NearbyEvent

// eventGroup is the events of one grid cell. They share one probe of the sites' spatial index.
type eventGroup struct {
	events                   []*model.WeatherEvent
	south, west, north, east float64
	lastTime                 time.Time
	firstGroundTime          *time.Time
}

func (g *eventGroup) addEvent(event *model.WeatherEvent) {
	g.events = append(g.events, event)
	g.south, g.north = min(g.south, event.Lat), max(g.north, event.Lat)
	g.west, g.east = min(g.west, event.Lng), max(g.east, event.Lng)
	if event.Time.After(g.lastTime) {
		g.lastTime = event.Time
	}
	if event.IsGround && (g.firstGroundTime == nil || event.Time.Before(*g.firstGroundTime)) {
		g.firstGroundTime = &event.Time
	}
}

func groupEvents(events []*model.WeatherEvent) []*eventGroup {
	var groups []*eventGroup
	groupByCell := map[geo.Point]*eventGroup{}
	for _, event := range events {
		cell := geo.Point{Lat: math.Floor(event.Lat / groupSizeDeg), Lng: math.Floor(event.Lng / groupSizeDeg)}
		if groupByCell[cell] == nil {
			groupByCell[cell] = &eventGroup{south: event.Lat, north: event.Lat, west: event.Lng, east: event.Lng}
			groups = append(groups, groupByCell[cell])
		}
		groupByCell[cell].addEvent(event)
	}
	return groups
}

// matchChangeableSites skips the sites that are in their alert cooldown and have no deadline left
// to start. During a storm these are nearly all the sites under it.
func matchChangeableSites(tx *gorm.DB, strikes []*model.WeatherEvent) (Matches, error) {
	return matchSites(tx, strikes, `
		sites.next_alert_at <= probes.last_time
		OR probes.first_ground_time < coalesce(sites.deadlines_started_at, 'infinity')`)
}

func matchAllSites(tx *gorm.DB, events []*model.WeatherEvent) (Matches, error) {
	return matchSites(tx, events, "true")
}

func matchSites(tx *gorm.DB, events []*model.WeatherEvent, siteCondition string) (Matches, error) {
	matches := Matches{}
	groups := groupEvents(events)
	if len(groups) == 0 {
		return matches, nil
	}
	var candidates []struct {
		GroupIndex    int
		ID            uuid.UUID
		Lat, Lng      float64
		AlertRadiusKm float64
	}
	err := tx.Raw(`
		SELECT probes.position - 1 AS group_index, sites.id, sites.lat, sites.lng, sites.alert_radius_km
		FROM unnest(?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::timestamptz[], ?::timestamptz[])
			WITH ORDINALITY AS probes (south, west, north, east, last_time, first_ground_time, position)
		JOIN sites ON sites.alert_bounds && box(point(west, south), point(east, north))
		WHERE `+siteCondition,
		database.Column(groups, func(group *eventGroup) float64 { return group.south }),
		database.Column(groups, func(group *eventGroup) float64 { return group.west }),
		database.Column(groups, func(group *eventGroup) float64 { return group.north }),
		database.Column(groups, func(group *eventGroup) float64 { return group.east }),
		database.Column(groups, func(group *eventGroup) time.Time { return group.lastTime }),
		database.Column(groups, func(group *eventGroup) *time.Time { return group.firstGroundTime }),
	).Scan(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("find sites near %d event groups: %w", len(groups), err)
	}
	for _, site := range candidates {
		nearbyEvents := strikestore.AppendNearbyEvents(matches[site.ID], groups[site.GroupIndex].events,
			geo.Point{Lat: site.Lat, Lng: site.Lng}, site.AlertRadiusKm)
		if len(nearbyEvents) > 0 {
			matches[site.ID] = nearbyEvents
		}
	}
	return matches, nil
}
