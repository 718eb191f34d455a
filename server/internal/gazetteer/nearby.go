package gazetteer

import (
	"iter"
	"math"

	"fulmara/internal/geo"
)

const nearbyCityRadiusM = 60_000

// FindTimeZone returns the time zone of the nearest locality, or UTC far from any.
func FindTimeZone(position geo.Point) string {
	// A flat projection ranks distances well enough here, and an import calls this for every row.
	lngScale := math.Cos(position.Lat * math.Pi / 180)
	for _, radiusDeg := range []float64{0.1, 1, 8} {
		timeZone, nearestSquare := "", math.Inf(1)
		for locality := range iterateLocalities(position, radiusDeg) {
			north := locality.Position.Lat - position.Lat
			lngDifference := math.Abs(locality.Position.Lng - position.Lng)
			east := min(lngDifference, 360-lngDifference) * lngScale
			if square := north*north + east*east; square < nearestSquare {
				timeZone, nearestSquare = locality.timeZone, square
			}
		}
		if timeZone != "" {
			return timeZone
		}
	}
	return "UTC"
}

// FindNearbyCity returns the largest town near the locality, when one is larger than it.
func FindNearbyCity(locality Locality) (Locality, bool) {
	city := locality
	for other := range iterateLocalities(locality.Position, 1) {
		if other.population > city.population && geo.ComputeDistanceM(locality.Position, other.Position) <= nearbyCityRadiusM {
			city = *other
		}
	}
	return city, city != locality
}

// iterateLocalities yields the localities of every cell within radiusDeg of center.
func iterateLocalities(center geo.Point, radiusDeg float64) iter.Seq[*Locality] {
	index := getIndex()
	return func(yield func(*Locality) bool) {
		for lat := math.Floor(center.Lat - radiusDeg); lat <= center.Lat+radiusDeg; lat++ {
			for lng := math.Floor(center.Lng - radiusDeg); lng <= center.Lng+radiusDeg; lng++ {
				for _, rowIndex := range index.byCell[getCell(geo.Point{Lat: lat, Lng: lng})] {
					if !yield(&index.localities[rowIndex]) {
						return
					}
				}
			}
		}
	}
}
