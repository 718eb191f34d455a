package protection

import (
	"math"
	"slices"

	"fulmara/internal/api"
)

// The largest heightM that the API contract accepts for a mast.
const maxMastHeightM = 300

// findMinimumDeltaT returns the smallest whole ΔT that covers every point when no rod has less.
func (layout eseLayout) findMinimumDeltaT() *float64 {
	return layout.findMinimum(maxDeltaTUs, 1, func(mast *api.EseMast, deltaTUs float64) {
		mast.DeltaTUs = max(mast.DeltaTUs, deltaTUs)
	})
}

// findMinimumMastHeight returns the smallest height, in tenths of a metre, that covers every point
// when no mast is lower.
func (layout eseLayout) findMinimumMastHeight() *float64 {
	// Once a tip is a sphere radius above every point, more height only shrinks each radius.
	var usefulHeightM float64
	for _, point := range layout.points {
		usefulHeightM = max(usefulHeightM, point.ElevationM+layout.sphereRadiusM)
	}
	limit := min(maxMastHeightM, int(math.Ceil(usefulHeightM)))
	return layout.findMinimum(limit, 10, func(mast *api.EseMast, heightM float64) {
		mast.HeightM = max(mast.HeightM, heightM)
	})
}

// findMinimum returns the first value up to limit for which the upgraded masts cover every point,
// or nil. It cannot bisect, because Rp decreases again once h exceeds the sphere radius.
func (layout eseLayout) findMinimum(limit, stepsPerUnit int, upgradeMast func(*api.EseMast, float64)) *float64 {
	layout.masts = slices.Clone(layout.masts)
	uncoveredIndex := 0
	for step := 1; step <= limit*stepsPerUnit; step++ {
		value := float64(step) / float64(stepsPerUnit)
		for index := range layout.masts {
			upgradeMast(&layout.masts[index], value)
		}
		// The point that failed the previous step usually fails this one, so it is tried first.
		uncoveredIndex = layout.findUncoveredPoint(uncoveredIndex)
		if uncoveredIndex < 0 {
			return new(value)
		}
	}
	return nil
}

// findUncoveredPoint searches circularly from startIndex. It returns -1 when all are covered.
func (layout eseLayout) findUncoveredPoint(startIndex int) int {
	for offset := range layout.points {
		index := (startIndex + offset) % len(layout.points)
		if !layout.assessPoint(index).IsCovered {
			return index
		}
	}
	return -1
}
