package geo

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOneDegreeOfLatitudeIs111195Metres(t *testing.T) {
	assert.InDelta(t, 111_195.08, ComputeDistanceM(Point{Lat: 45, Lng: 4}, Point{Lat: 46, Lng: 4}), 0.01)
}

func TestDistanceTakesTheShortWayAcrossTheAntimeridian(t *testing.T) {
	assert.InDelta(t, 2223.9, ComputeDistanceM(Point{Lng: 179.99}, Point{Lng: -179.99}), 0.1)
}

func TestDestinationIsAtTheGivenDistance(t *testing.T) {
	for _, origin := range []Point{{Lat: 45.76, Lng: 4.85}, {Lat: 89.99}, {Lat: -16, Lng: 179.99}} {
		assert.InDelta(t, 5000, ComputeDistanceM(origin, ComputeDestination(origin, 70, 5000)), 0.001)
	}
}
