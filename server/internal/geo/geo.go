// Package geo computes distances and positions on a spherical Earth.
package geo

import "math"

// EarthRadiusM is the mean radius of the Earth.
const EarthRadiusM = 6_371_008.8

const radiansPerDegree = math.Pi / 180

// MetersPerDegree is the length of one degree of latitude.
const MetersPerDegree = EarthRadiusM * radiansPerDegree

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// ComputeDistanceM returns the great-circle distance, by the haversine formula.
func ComputeDistanceM(from, to Point) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine +
		math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * EarthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// ComputeDestination returns the point at distanceM from origin, on a bearing clockwise from north.
func ComputeDestination(origin Point, bearingDeg, distanceM float64) Point {
	arcSine, arcCosine := math.Sincos(distanceM / EarthRadiusM)
	bearingSine, bearingCosine := math.Sincos(bearingDeg * radiansPerDegree)
	originSine, originCosine := math.Sincos(origin.Lat * radiansPerDegree)

	latSine := originSine*arcCosine + originCosine*arcSine*bearingCosine
	lngOffset := math.Atan2(bearingSine*arcSine*originCosine, arcCosine-originSine*latSine)
	return Point{
		Lat: math.Asin(max(-1, min(latSine, 1))) / radiansPerDegree,
		Lng: math.Remainder(origin.Lng+lngOffset/radiansPerDegree, 360),
	}
}
