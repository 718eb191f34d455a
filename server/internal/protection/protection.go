// Package protection holds the lightning protection formulas. It does no I/O.
//
// Its functions expect inputs within the ranges of the API contract. Short names such as nd and kc
// are the standards' symbols; docs/methods.md defines them and gives each formula's source.
package protection

import (
	"math"

	"fulmara/internal/api"
)

const (
	squareKmPerSquareM = 1e-6

	// A building above this height can be struck on its sides.
	sideStrikeHeightM = 60
)

var sphereRadiusMByLevel = map[api.ProtectionLevel]float64{
	api.ProtectionLevelI:   20,
	api.ProtectionLevelII:  30,
	api.ProtectionLevelIII: 45,
	api.ProtectionLevelIV:  60,
}

// ResolveFlashDensity returns Ng and its origin. One of the two arguments must be set.
func ResolveFlashDensity(typed, thunderstormDays *float64) (float64, api.FlashDensityOrigin) {
	if typed != nil {
		return *typed, api.FlashDensityOriginTyped
	}
	return *thunderstormDays / 10, api.FlashDensityOriginThunderstormDays
}

// computeCollectionArea returns Ae (AD in IEC 62305-2) of a rectangular structure, in m².
func computeCollectionArea(lengthM, widthM, heightM float64) float64 {
	return lengthM*widthM + 6*heightM*(lengthM+widthM) + 9*math.Pi*heightM*heightM
}

// computeStrikeFrequency returns the strikes per year on areaM2, weighted by factor.
func computeStrikeFrequency(flashDensity, areaM2, factor float64) float64 {
	return flashDensity * areaM2 * squareKmPerSquareM * factor
}
