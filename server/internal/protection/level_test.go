package protection

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

func createLevelInputs(flashDensity float64) api.LevelInputs {
	return api.LevelInputs{LengthM: 20, WidthM: 10, HeightM: 10, FlashDensity: &flashDensity, LocationFactor: 1}
}

func TestLevelIsIVForTheWorkedExample(t *testing.T) {
	calculation := ComputeLevel(createLevelInputs(2))

	assert.InDelta(t, 200+1800+2827.43, calculation.Ae, 0.01)
	assert.InDelta(t, 0.009655, calculation.Nd, 1e-6)
	assert.InDelta(t, 0.0029, calculation.Nc, 1e-9)
	assert.InDelta(t, 0.6996, *calculation.Efficiency, 1e-4)
	assert.Equal(t, api.RequiredLevelIV, calculation.Level)
}

func TestLevelIsNoneWhenTheStrikeFrequencyIsTolerable(t *testing.T) {
	calculation := ComputeLevel(createLevelInputs(1))

	assert.Equal(t, api.RequiredLevelNone, calculation.Level)
	assert.Nil(t, calculation.Efficiency)
}

func TestLevelRisesOnlyAboveEachThreshold(t *testing.T) {
	for _, testCase := range []struct {
		efficiency              float64
		simplified, coefficient api.RequiredLevel
	}{
		{0.80, "IV", "IV"},
		{0.8001, "IV", "III"},
		{0.90, "IV", "III"},
		{0.9001, "III", "II"},
		{0.95, "III", "II"},
		{0.9501, "II", "I"},
		{0.98, "II", "I"},
		{0.9801, "I", "I"},
	} {
		assert.Equal(t, testCase.simplified, SimplifiedThresholds.selectLevel(&testCase.efficiency), testCase)
		assert.Equal(t, testCase.coefficient, CoefficientThresholds.selectLevel(&testCase.efficiency), testCase)
	}
}

func TestCoefficientMethodIsOmittedWhenTheProductIsOne(t *testing.T) {
	inputs := createLevelInputs(2)
	inputs.Contents = new(api.BuildingContentsHighValue)
	inputs.Occupancy = new(api.BuildingOccupancyUnoccupied)

	assert.Nil(t, ComputeLevel(inputs).CoefficientMethod)
}

func TestCoefficientMethodGovernsWhenItIsStricter(t *testing.T) {
	inputs := createLevelInputs(1)
	inputs.Consequences = new(api.StrikeConsequencesEnvironmental)

	calculation := ComputeLevel(inputs)

	assert.Equal(t, api.RequiredLevelNone, calculation.SimplifiedLevel)
	assert.Equal(t, api.RequiredLevelIII, calculation.Level)
}

func TestSimplifiedMethodGovernsWhenItIsStricter(t *testing.T) {
	inputs := createLevelInputs(10)
	inputs.Contents = new(api.BuildingContentsHighValue)

	calculation := ComputeLevel(inputs)

	require.NotNil(t, calculation.CoefficientMethod)
	assert.Equal(t, api.RequiredLevelII, calculation.CoefficientMethod.Level)
	assert.Equal(t, api.RequiredLevelI, calculation.Level)
}

func TestAdditionalMeasuresAreNeededAboveTheEfficiencyOfLevelI(t *testing.T) {
	inputs := createLevelInputs(2)
	inputs.Contents = new(api.BuildingContentsIrreplaceable)
	inputs.Consequences = new(api.StrikeConsequencesEnvironmental)

	assert.True(t, ComputeLevel(inputs).CoefficientMethod.NeedsAdditionalMeasures)
}

func TestFlashDensityIsATenthOfTheThunderstormDays(t *testing.T) {
	flashDensity, origin := ResolveFlashDensity(nil, new(25.0))

	assert.InDelta(t, 2.5, flashDensity, 0)
	assert.Equal(t, api.FlashDensityOriginThunderstormDays, origin)
}
