package siteimport

import (
	"math"

	"fulmara/internal/api"
	"fulmara/internal/gazetteer"
	"fulmara/internal/geo"
	"fulmara/internal/locale"
)

const (
	// A site farther than this from the town of its address gets a warning.
	maxTownDistanceM = 50_000
	// Swapped or mirrored coordinates that land this close to the town are no coincidence.
	correctedTownDistanceM = 20_000
)

func (r *parsedRow) getPosition() (geo.Point, bool) {
	lat, hasLat := r.values[api.ImportFieldLat].(float64)
	lng, hasLng := r.values[api.ImportFieldLng].(float64)
	return geo.Point{Lat: lat, Lng: lng}, hasLat && hasLng
}

// validatePosition leaves the row with both coordinates or with neither.
func (r *parsedRow) validatePosition() {
	combined, hasCombined := r.values[api.ImportFieldCoordinates].(geo.Point)
	if hasCombined && r.values[api.ImportFieldLat] == nil && r.values[api.ImportFieldLng] == nil {
		r.values[api.ImportFieldLat], r.values[api.ImportFieldLng] = combined.Lat, combined.Lng
	}
	position, isComplete := r.getPosition()
	switch {
	case isComplete && position != (geo.Point{}):
		return
	case isComplete:
		r.addError(api.ImportFieldLat, "zero_position", nil)
	case r.hasErrorOn(api.ImportFieldLat, api.ImportFieldLng):
	case r.values[api.ImportFieldLat] != nil:
		r.addError(api.ImportFieldLng, "incomplete_position", nil)
	case r.values[api.ImportFieldLng] != nil:
		r.addError(api.ImportFieldLat, "incomplete_position", nil)
	}
	r.removePosition()
}

func (r *parsedRow) removePosition() {
	delete(r.values, api.ImportFieldLat)
	delete(r.values, api.ImportFieldLng)
	delete(r.values, api.ImportFieldLocationPrecision)
}

// comparePositionWithTown reports coordinates that are far from every town that address can mean.
func (r *parsedRow) comparePositionWithTown(address string, countries []string) {
	position, _ := r.getPosition()
	towns := gazetteer.FindLocalities(address, countries...)
	if len(towns) == 0 {
		towns = gazetteer.FindLocalities(address)
	}
	distanceM := computeNearestDistanceM(position, towns)
	if len(towns) == 0 || distanceM <= maxTownDistanceM {
		return
	}
	params := locale.Params{"Town": towns[0].Name, "DistanceKm": math.Round(distanceM / 1000)}
	lat, lng := position.Lat, position.Lng
	for _, corrected := range []geo.Point{{Lat: lng, Lng: lat}, {Lat: -lat, Lng: lng}, {Lat: lat, Lng: -lng}, {Lat: -lat, Lng: -lng}} {
		if computeNearestDistanceM(corrected, towns) <= correctedTownDistanceM {
			r.addError(api.ImportFieldLat, "swapped_position", params)
			r.removePosition()
			return
		}
	}
	if len(towns) == 1 {
		r.addWarning(api.ImportFieldLat, "far_from_town", params)
	}
}

func computeNearestDistanceM(position geo.Point, towns []gazetteer.Locality) float64 {
	distanceM := math.Inf(1)
	for _, town := range towns {
		distanceM = min(distanceM, geo.ComputeDistanceM(position, town.Position))
	}
	return distanceM
}
