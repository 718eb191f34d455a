package geo

import (
	"fmt"
	"math"
)

// Area is a rectangle in degrees. West is greater than East when it crosses the antimeridian.
type Area struct {
	South, West, North, East float64
}

// World contains every position.
var World = Area{South: -90, West: -180, North: 90, East: 180}

// Contains reports whether position is in the area or on its boundary.
func (a Area) Contains(position Point) bool {
	if position.Lat < a.South || position.Lat > a.North {
		return false
	}
	if a.West > a.East {
		return position.Lng >= a.West || position.Lng <= a.East
	}
	return position.Lng >= a.West && position.Lng <= a.East
}

// UnmarshalText reads "south,west,north,east".
func (a *Area) UnmarshalText(text []byte) error {
	_, err := fmt.Sscanf(string(text)+"\n", "%f,%f,%f,%f\n", &a.South, &a.West, &a.North, &a.East)
	isInRange := -90 <= a.South && a.South < a.North && a.North <= 90 && math.Abs(a.West) <= 180 && math.Abs(a.East) <= 180
	if err != nil || !isInRange {
		return fmt.Errorf("area %q must be south,west,north,east in degrees", text)
	}
	return nil
}
