package protection

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

func createConventionalInputs(level api.ProtectionLevel) api.ConventionalInputs {
	return api.ConventionalInputs{Level: level, LengthM: 30, WidthM: 20, HeightM: 10, RodHeightM: 5}
}

func TestClassSetsTheSphereMeshAndDownConductors(t *testing.T) {
	for level, expected := range map[api.ProtectionLevel]struct {
		sphereRadiusM, meshSizeM float64
		downConductorCount       int
	}{
		"I": {20, 5, 10}, "II": {30, 10, 10}, "III": {45, 15, 7}, "IV": {60, 20, 5},
	} {
		calculation := ComputeConventional(createConventionalInputs(level))

		assert.InDelta(t, expected.sphereRadiusM, calculation.SphereRadiusM, 0, level)
		assert.InDelta(t, expected.meshSizeM, calculation.MeshSizeM, 0, level)
		assert.Equal(t, expected.downConductorCount, calculation.DownConductorCount, level)
	}
}

func TestSmallBuildingStillHasTwoDownConductors(t *testing.T) {
	inputs := createConventionalInputs("IV")
	inputs.LengthM, inputs.WidthM = 3, 3

	assert.Equal(t, 2, ComputeConventional(inputs).DownConductorCount)
}

func TestAngleIsAbsentWhenTheRodExceedsTheSphereRadius(t *testing.T) {
	inputs := createConventionalInputs("I")
	inputs.RodHeightM = 20.1

	calculation := ComputeConventional(inputs)

	assert.False(t, calculation.IsAngleMethodApplicable)
	assert.Nil(t, calculation.ProtectionAngleDeg)
	assert.Nil(t, calculation.ProtectionRadiusM)
}

func TestAngleIsConstantBelow2M(t *testing.T) {
	expectedAngleDeg, radiusAt2M := computeProtectionCone(30, 2)

	angleDeg, radiusM := computeProtectionCone(30, 1)

	assert.InDelta(t, expectedAngleDeg, angleDeg, 0)
	assert.InDelta(t, radiusAt2M/2, radiusM, lengthToleranceM)
}

func TestRoofIsCoveredOnlyWhenTheConeReachesItsCorners(t *testing.T) {
	// The corners are 18.03 m from the centre; the published radii are 17.11 m and 18.32 m.
	inputs := createConventionalInputs("IV")
	inputs.RodHeightM = 6
	assert.False(t, ComputeConventional(inputs).IsRoofCovered)

	inputs.RodHeightM = 7
	assert.True(t, ComputeConventional(inputs).IsRoofCovered)
}

func TestSeparationDistance(t *testing.T) {
	for name, testCase := range map[string]struct {
		edit      func(*api.ConventionalInputs)
		expectedM float64
	}{
		"is in air at roof height by default": {func(*api.ConventionalInputs) {}, 0.06 * 0.44 * 10},
		"follows the conductor length": {
			func(inputs *api.ConventionalInputs) { inputs.ConductorLengthM = new(25.0) }, 0.06 * 0.44 * 25,
		},
		"doubles through masonry": {
			func(inputs *api.ConventionalInputs) { inputs.SeparationMaterial = new(api.SeparationMaterialMasonry) },
			0.06 * 0.44 * 10 / 0.5,
		},
		"takes the whole current with uneven electrodes": {
			func(inputs *api.ConventionalInputs) { inputs.HasUnevenEarthResistance = new(true) }, 0.06 * 10,
		},
	} {
		t.Run(name, func(t *testing.T) {
			inputs := createConventionalInputs("II")
			testCase.edit(&inputs)

			assert.InDelta(t, testCase.expectedM, ComputeConventional(inputs).Separation.DistanceM, 1e-9)
		})
	}
}

func TestPartitioningCoefficientExceedsTheSimplifiedValueOnALowBuilding(t *testing.T) {
	assert.InDelta(t, 1.0/8+0.1+0.2*2, computePartitioningCoefficient(4, 20, 2.5), 1e-9)
}

func TestElectrodeLengthFollowsTheLevelAndTheSoil(t *testing.T) {
	for _, testCase := range []struct {
		level           api.ProtectionLevel
		resistivityOhmM *float64
		expectedM       float64
	}{
		{"I", new(1500.0), 35},
		{"I", new(100.0), 5},
		{"II", new(1500.0), 19},
		{"II", new(100.0), 5},
		{"III", new(3000.0), 5},
		{"IV", nil, 5},
	} {
		inputs := createConventionalInputs(testCase.level)
		inputs.SoilResistivityOhmM = testCase.resistivityOhmM

		electrode := ComputeConventional(inputs).Electrode

		require.NotNil(t, electrode)
		assert.InDelta(t, testCase.expectedM, electrode.HorizontalLengthM, lengthToleranceM, testCase.level)
		assert.InDelta(t, testCase.expectedM/2, electrode.VerticalLengthM, lengthToleranceM, testCase.level)
	}
}

func TestElectrodeIsAbsentAtLevelIIWithoutSoilResistivity(t *testing.T) {
	assert.Nil(t, ComputeConventional(createConventionalInputs("II")).Electrode)
}

func TestRingIsExtendedWhenItsRadiusIsUnderTheElectrodeLength(t *testing.T) {
	inputs := createConventionalInputs("II")
	inputs.SoilResistivityOhmM = new(1500.0)

	assert.InDelta(t, 19-13.82, ComputeConventional(inputs).Electrode.RingExtensionM, lengthToleranceM)
}
