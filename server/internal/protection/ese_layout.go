package protection

import (
	"math"

	"fulmara/internal/api"
	"fulmara/internal/geo"
	"fulmara/internal/optional"
)

// eseLayout decides which points a set of masts covers.
type eseLayout struct {
	sphereRadiusM   float64
	reductionFactor float64
	masts           []api.EseMast
	points          []api.EsePoint
	distancesM      [][]float64 // Indexed by point, then by mast.
}

func newEseLayout(inputs api.EseInputs) eseLayout {
	layout := eseLayout{
		sphereRadiusM:   sphereRadiusMByLevel[inputs.Level],
		reductionFactor: 1,
		masts:           inputs.Masts,
		points:          inputs.Points,
	}
	if optional.GetOr(inputs.IsRadiusReduced, false) {
		layout.reductionFactor = reducedRadiusFactor
	}
	for _, point := range inputs.Points {
		distancesM := make([]float64, len(inputs.Masts))
		for index, mast := range inputs.Masts {
			distancesM[index] = geo.ComputeDistanceM(
				geo.Point{Lat: point.Lat, Lng: point.Lng}, geo.Point{Lat: mast.Lat, Lng: mast.Lng})
		}
		layout.distancesM = append(layout.distancesM, distancesM)
	}
	return layout
}

func (layout eseLayout) computeRadius(deltaTUs, heightM float64) float64 {
	return layout.reductionFactor * computeEseRadius(layout.sphereRadiusM, deltaTUs, heightM)
}

// assessPoint returns the result of the mast that protects the point best.
func (layout eseLayout) assessPoint(pointIndex int) api.EsePointResult {
	best := layout.assessPointUnderMast(pointIndex, 0)
	for mastIndex := 1; mastIndex < len(layout.masts); mastIndex++ {
		if result := layout.assessPointUnderMast(pointIndex, mastIndex); result.MarginM > best.MarginM {
			best = result
		}
	}
	return best
}

func (layout eseLayout) assessPointUnderMast(pointIndex, mastIndex int) api.EsePointResult {
	point, mast := layout.points[pointIndex], layout.masts[mastIndex]
	// Without rounding, 4.1 − 2.1 is 1.9999999999999996 and falls under MinMastHeightM.
	heightM := math.Round((mast.HeightM-point.ElevationM)*1e9) / 1e9
	distanceM := layout.distancesM[pointIndex][mastIndex]
	radiusM := layout.computeRadius(mast.DeltaTUs, heightM)
	return api.EsePointResult{
		Name:           point.Name,
		MastIndex:      mastIndex,
		HeightM:        heightM,
		DistanceM:      distanceM,
		RpM:            radiusM,
		MarginM:        radiusM - distanceM,
		IsCovered:      radiusM > 0 && distanceM <= radiusM,
		IsMastTooShort: heightM < MinMastHeightM,
	}
}
