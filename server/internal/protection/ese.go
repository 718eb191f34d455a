package protection

import (
	"math"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
)

// MinMastHeightM is the least height of an ESE rod's tip above what it protects.
const MinMastHeightM = 2.0

const (
	maxDeltaTUs         = 60
	reducedRadiusFactor = 0.6

	// Below this height the radius is proportional to the height.
	linearRadiusHeightM = 5

	downConductorsPerRod           = 2
	tallBuildingDownConductorCount = 4
)

// ComputeEse designs an early streamer emission system to NF C 17-102:2011.
func ComputeEse(inputs api.EseInputs) api.EseCalculation {
	layout := newEseLayout(inputs)
	calculation := api.EseCalculation{
		Kind:                        api.StudyKindEse,
		Method:                      api.StudyMethodNfC171022011,
		Inputs:                      inputs,
		Level:                       inputs.Level,
		SphereRadiusM:               layout.sphereRadiusM,
		ReductionFactor:             layout.reductionFactor,
		Masts:                       make([]api.EseMastResult, len(inputs.Masts)),
		Points:                      make([]api.EsePointResult, len(inputs.Points)),
		DownConductorCount:          downConductorsPerRod * len(inputs.Masts),
		DedicatedDownConductorCount: len(inputs.Masts),
		MaxEarthResistanceOhm:       model.EarthLimitOhm,
		NeedsSideProtection:         inferBuildingHeight(inputs) > sideStrikeHeightM,
	}
	if calculation.NeedsSideProtection {
		calculation.DownConductorCount = max(calculation.DownConductorCount, tallBuildingDownConductorCount)
	}

	for index, mast := range inputs.Masts {
		calculation.Masts[index] = api.EseMastResult{
			DeltaTUs:       min(mast.DeltaTUs, maxDeltaTUs),
			IsDeltaTCapped: mast.DeltaTUs > maxDeltaTUs,
			RpM:            layout.computeRadius(mast.DeltaTUs, mast.HeightM),
		}
	}
	calculation.RpM = calculation.Masts[0].RpM

	for index := range inputs.Points {
		calculation.Points[index] = layout.assessPoint(index)
		if calculation.Points[index].IsCovered {
			calculation.CoveredPointCount++
		}
	}
	if calculation.CoveredPointCount < len(inputs.Points) {
		calculation.MinimumDeltaTUs = layout.findMinimumDeltaT()
		calculation.MinimumMastHeightM = layout.findMinimumMastHeight()
		calculation.NeedsAnotherRod = calculation.MinimumDeltaTUs == nil && calculation.MinimumMastHeightM == nil
	}
	return calculation
}

// computeEseRadius returns Rp at heightM below the tip, or 0 where the rod gives no protection.
func computeEseRadius(sphereRadiusM, deltaTUs, heightM float64) float64 {
	if heightM < MinMastHeightM {
		return 0
	}
	if heightM < linearRadiusHeightM {
		return heightM * computeEseRadius(sphereRadiusM, deltaTUs, linearRadiusHeightM) / linearRadiusHeightM
	}
	// The standard takes the leader's speed as 1 m/µs.
	deltaM := min(deltaTUs, maxDeltaTUs)
	radicand := heightM*(2*sphereRadiusM-heightM) + deltaM*(2*sphereRadiusM+deltaM)
	return math.Sqrt(max(radicand, 0))
}

// inferBuildingHeight returns buildingHeightM, or the span of the elevations when that is larger.
func inferBuildingHeight(inputs api.EseInputs) float64 {
	var lowestM, highestM float64
	for _, point := range inputs.Points {
		lowestM = min(lowestM, point.ElevationM)
		highestM = max(highestM, point.ElevationM)
	}
	return max(optional.GetOr(inputs.BuildingHeightM, 0), highestM-lowestM)
}
