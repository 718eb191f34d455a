package strike

import (
	"fmt"
	"maps"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"fulmara/internal/database"
	"fulmara/internal/geo"
	"fulmara/internal/model"
	"fulmara/internal/strikestore"
)

// Matches holds, by site id, the events within that site's alert radius, in any order.
type Matches map[uuid.UUID][]strikestore.NearbyEvent

// matchChangeableSites skips the sites that are in their alert cooldown and have no deadline left
// to start. During a storm these are nearly all the sites under it. strikes is in time order.
func matchChangeableSites(tx *gorm.DB, strikes []*model.WeatherEvent) (Matches, error) {
	if len(strikes) == 0 {
		return Matches{}, nil
	}
	var firstGroundTime *time.Time
	if index := slices.IndexFunc(strikes, func(strike *model.WeatherEvent) bool { return strike.IsGround }); index >= 0 {
		firstGroundTime = &strikes[index].Time
	}
	lastTime := strikes[len(strikes)-1].Time
	return matchSites(tx.Where("next_alert_at <= ? OR ? < coalesce(deadlines_started_at, 'infinity')", lastTime, firstGroundTime), strikes)
}

// matchSites finds candidates among the sites of query with one scan of their spatial index, which
// reads each site once however many events are near it. It then measures the distances.
func matchSites(query *gorm.DB, events []*model.WeatherEvent) (Matches, error) {
	if len(events) == 0 {
		return Matches{}, nil
	}
	rows, err := query.Table("sites").Select("id, lat, lng, alert_radius_km").
		Where("alert_bounds && ANY(?::box[])", database.Array(computeEventBounds(events))).Rows()
	if err != nil {
		return nil, fmt.Errorf("find sites near %d events: %w", len(events), err)
	}
	defer func() { _ = rows.Close() }() // rows.Err reports a failure.

	matches, eventIndex := Matches{}, strikestore.NewEventIndex(events)
	for rows.Next() {
		var siteID uuid.UUID
		var center geo.Point
		var radiusKm float64
		if err := rows.Scan(&siteID, &center.Lat, &center.Lng, &radiusKm); err != nil {
			return nil, fmt.Errorf("read candidate site: %w", err)
		}
		if nearbyEvents := eventIndex.ListNearbyEvents(center, radiusKm); len(nearbyEvents) > 0 {
			matches[siteID] = nearbyEvents
		}
	}
	return matches, rows.Err()
}

// computeEventBounds returns the bounding box of the events of each one-degree cell.
func computeEventBounds(events []*model.WeatherEvent) []pgtype.Box {
	boxByCell := map[geo.Point]pgtype.Box{}
	for _, event := range events {
		cell := geo.Point{Lat: math.Floor(event.Lat), Lng: math.Floor(event.Lng)}
		northEast, southWest := pgtype.Vec2{X: event.Lng, Y: event.Lat}, pgtype.Vec2{X: event.Lng, Y: event.Lat}
		if box, hasBox := boxByCell[cell]; hasBox {
			northEast = pgtype.Vec2{X: max(box.P[0].X, event.Lng), Y: max(box.P[0].Y, event.Lat)}
			southWest = pgtype.Vec2{X: min(box.P[1].X, event.Lng), Y: min(box.P[1].Y, event.Lat)}
		}
		boxByCell[cell] = pgtype.Box{P: [2]pgtype.Vec2{northEast, southWest}, Valid: true}
	}
	return slices.Collect(maps.Values(boxByCell))
}
