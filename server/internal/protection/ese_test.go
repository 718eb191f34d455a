package protection

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
)

const (
	mastLat          = 45.0
	metresPerDegree  = 6_371_008.8 * math.Pi / 180
	lengthToleranceM = 0.005
)

func createMast(northM, deltaTUs, heightM float64) api.EseMast {
	return api.EseMast{Lat: mastLat + northM/metresPerDegree, DeltaTUs: deltaTUs, HeightM: heightM}
}

func createPoint(northM, elevationM float64) api.EsePoint {
	return api.EsePoint{Lat: mastLat + northM/metresPerDegree, ElevationM: elevationM}
}

func createEseInputs(level api.ProtectionLevel, deltaTUs, heightM float64, points ...api.EsePoint) api.EseInputs {
	return api.EseInputs{Level: level, Masts: []api.EseMast{createMast(0, deltaTUs, heightM)}, Points: points}
}

func TestEseRadius(t *testing.T) {
	for name, testCase := range map[string]struct {
		inputs    api.EseInputs
		expectedM float64
	}{
		"is the square root from 5 m":           {createEseInputs("II", 30, 5), math.Sqrt(275 + 2700)},
		"is proportional to h below 5 m":        {createEseInputs("I", 60, 2), 31.43},
		"decreases above the sphere radius":     {createEseInputs("I", 15, 40), math.Sqrt(825)},
		"is zero when the radicand is negative": {createEseInputs("I", 15, 60), 0},
	} {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedM, ComputeEse(testCase.inputs).RpM, lengthToleranceM)
		})
	}
}

func TestDeltaTIsComputedAs60WhenItIsHigher(t *testing.T) {
	atLimit := ComputeEse(createEseInputs("II", 60, 5)).Masts[0]
	aboveLimit := ComputeEse(createEseInputs("II", 72, 5)).Masts[0]

	assert.False(t, atLimit.IsDeltaTCapped)
	assert.Equal(t, api.EseMastResult{DeltaTUs: 60, IsDeltaTCapped: true, RpM: atLimit.RpM}, aboveLimit)
}

func TestReductionRemoves40PercentOfEveryRadius(t *testing.T) {
	inputs := createEseInputs("II", 30, 5, createPoint(40, 0))
	inputs.IsRadiusReduced = new(true)

	calculation := ComputeEse(inputs)

	assert.InDelta(t, 32.73, calculation.RpM, lengthToleranceM)
	assert.False(t, calculation.Points[0].IsCovered)
}

func TestEachPointHasTheRadiusOfItsOwnElevation(t *testing.T) {
	calculation := ComputeEse(createEseInputs("II", 30, 5, createPoint(40, 0), createPoint(40, 2)))

	assert.InDelta(t, 54.54-40, calculation.Points[0].MarginM, lengthToleranceM)
	assert.InDelta(t, 32.73-40, calculation.Points[1].MarginM, lengthToleranceM)
	assert.Equal(t, 1, calculation.CoveredPointCount)
}

func TestPointAtTheMastIsUncoveredWhenTheTipIsUnder2MAboveIt(t *testing.T) {
	point := ComputeEse(createEseInputs("II", 30, 5, createPoint(0, 3.5))).Points[0]

	assert.False(t, point.IsCovered)
	assert.True(t, point.IsMastTooShort)
}

func TestPointIsCoveredWhenTheTipIsExactly2MAboveIt(t *testing.T) {
	point := ComputeEse(createEseInputs("II", 30, 4.1, createPoint(10, 2.1))).Points[0]

	assert.True(t, point.IsCovered)
}

func TestPointUsesTheMastWithTheLargestMarginRatherThanTheNearest(t *testing.T) {
	inputs := createEseInputs("II", 10, 2, createPoint(20, 0))
	inputs.Masts = append(inputs.Masts, createMast(70, 30, 5))

	point := ComputeEse(inputs).Points[0]

	assert.Equal(t, 1, point.MastIndex)
	assert.InDelta(t, 54.54-50, point.MarginM, lengthToleranceM)
}

func TestEseRemedy(t *testing.T) {
	for name, testCase := range map[string]struct {
		point                             api.EsePoint
		expectedDeltaTUs, expectedHeightM *float64
		needsAnotherRod                   bool
	}{
		"is absent when the point is covered":       {point: createPoint(54, 0)},
		"is ΔT or height when the point is near":    {createPoint(56, 0), new(32.0), new(8.5), false},
		"is only ΔT when no height reaches":         {createPoint(70.8, 0), new(46.0), nil, false},
		"is only height when the point is too high": {createPoint(10, 4), nil, new(6.0), false},
		"is another rod when neither one is enough": {createPoint(100, 0), nil, nil, true},
	} {
		t.Run(name, func(t *testing.T) {
			calculation := ComputeEse(createEseInputs("II", 30, 5, testCase.point))

			assert.Equal(t, testCase.expectedDeltaTUs, calculation.MinimumDeltaTUs)
			assert.Equal(t, testCase.expectedHeightM, calculation.MinimumMastHeightM)
			assert.Equal(t, testCase.needsAnotherRod, calculation.NeedsAnotherRod)
		})
	}
}

func TestRemedySearchLeavesTheInputsUnchanged(t *testing.T) {
	calculation := ComputeEse(createEseInputs("II", 30, 5, createPoint(56, 0)))

	assert.Equal(t, []api.EseMast{createMast(0, 30, 5)}, calculation.Inputs.Masts)
}

func TestEachRodHasTwoDownConductors(t *testing.T) {
	inputs := createEseInputs("II", 30, 5)
	inputs.Masts = append(inputs.Masts, createMast(50, 30, 5), createMast(100, 30, 5))

	calculation := ComputeEse(inputs)

	assert.Equal(t, 6, calculation.DownConductorCount)
	assert.Equal(t, 3, calculation.DedicatedDownConductorCount)
}

func TestSideProtectionAndFourDownConductorsAreNeededAbove60M(t *testing.T) {
	inputs := createEseInputs("II", 30, 5)
	inputs.BuildingHeightM = new(60.0)
	assert.False(t, ComputeEse(inputs).NeedsSideProtection)

	inputs.BuildingHeightM = new(60.1)
	calculation := ComputeEse(inputs)

	assert.True(t, calculation.NeedsSideProtection)
	assert.Equal(t, 4, calculation.DownConductorCount)
}

func TestSideProtectionIsNeededWhenTheElevationsSpanOver60M(t *testing.T) {
	assert.True(t, ComputeEse(createEseInputs("II", 30, 75, createPoint(10, 70))).NeedsSideProtection)
}
