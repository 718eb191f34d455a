package protection

import (
	"math"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
)

const (
	minDownConductorCount = 2
	minElectrodeLengthM   = 5

	// Below this height the protection angle is constant.
	constantAngleHeightM = 2
)

type classParameters struct{ meshSizeM, downConductorSpacingM, ki float64 }

var classParametersByLevel = map[api.ProtectionLevel]classParameters{
	api.ProtectionLevelI:   {meshSizeM: 5, downConductorSpacingM: 10, ki: 0.08},
	api.ProtectionLevelII:  {meshSizeM: 10, downConductorSpacingM: 10, ki: 0.06},
	api.ProtectionLevelIII: {meshSizeM: 15, downConductorSpacingM: 15, ki: 0.04},
	api.ProtectionLevelIV:  {meshSizeM: 20, downConductorSpacingM: 20, ki: 0.04},
}

var kmByMaterial = map[api.SeparationMaterial]float64{
	api.SeparationMaterialAir:     1,
	api.SeparationMaterialMasonry: 0.5,
}

// ComputeConventional sizes a non-isolated system on a rectangular building to IEC 62305-3.
func ComputeConventional(inputs api.ConventionalInputs) api.ConventionalCalculation {
	class := classParametersByLevel[inputs.Level]
	sphereRadiusM := sphereRadiusMByLevel[inputs.Level]
	perimeterM := 2 * (inputs.LengthM + inputs.WidthM)
	conductorCount := max(minDownConductorCount, int(math.Ceil(perimeterM/class.downConductorSpacingM)))
	spacingM := perimeterM / float64(conductorCount)

	calculation := api.ConventionalCalculation{
		Kind:                     api.StudyKindConventional,
		Method:                   api.StudyMethodIec6230532010,
		Inputs:                   inputs,
		Level:                    inputs.Level,
		SphereRadiusM:            sphereRadiusM,
		MeshSizeM:                class.meshSizeM,
		IsAngleMethodApplicable:  inputs.RodHeightM <= sphereRadiusM,
		RoofCornerDistanceM:      math.Hypot(inputs.LengthM, inputs.WidthM) / 2,
		PerimeterM:               perimeterM,
		DownConductorCount:       conductorCount,
		DownConductorSpacingM:    spacingM,
		MaxDownConductorSpacingM: class.downConductorSpacingM,
		Separation:               computeSeparation(inputs, conductorCount, spacingM),
		Electrode:                computeElectrode(inputs),
		MaxEarthResistanceOhm:    model.EarthLimitOhm,
		NeedsSideProtection:      inputs.HeightM > sideStrikeHeightM,
	}
	if calculation.IsAngleMethodApplicable {
		angleDeg, radiusM := computeProtectionCone(sphereRadiusM, inputs.RodHeightM)
		calculation.ProtectionAngleDeg = &angleDeg
		calculation.ProtectionRadiusM = &radiusM
		calculation.IsRoofCovered = calculation.RoofCornerDistanceM <= radiusM
	}
	return calculation
}

// computeProtectionCone returns the cone whose cross-section has the same area as the one that the
// rolling sphere protects. heightM must not exceed sphereRadiusM.
func computeProtectionCone(sphereRadiusM, heightM float64) (angleDeg, radiusM float64) {
	r, h := sphereRadiusM, max(heightM, constantAngleHeightM)
	d := math.Sqrt(h * (2*r - h))
	tangent := (d*(r+h) - r*r*math.Acos((r-h)/r)) / (h * h)
	return math.Atan(tangent) * 180 / math.Pi, heightM * tangent
}

func computeSeparation(inputs api.ConventionalInputs, conductorCount int, spacingM float64) api.SeparationResult {
	result := api.SeparationResult{
		Ki:               classParametersByLevel[inputs.Level].ki,
		Kc:               computePartitioningCoefficient(conductorCount, spacingM, inputs.HeightM),
		Km:               kmByMaterial[optional.GetOr(inputs.SeparationMaterial, api.SeparationMaterialAir)],
		ConductorLengthM: optional.GetOr(inputs.ConductorLengthM, inputs.HeightM),
	}
	if optional.GetOr(inputs.HasUnevenEarthResistance, false) {
		result.Kc = 1
	}
	result.DistanceM = result.Ki * result.Kc * result.ConductorLengthM / result.Km
	return result
}

// computePartitioningCoefficient returns kc, the share of the current in one down conductor: the
// larger of the standard's simplified value and the value for this geometry.
func computePartitioningCoefficient(conductorCount int, spacingM, heightM float64) float64 {
	if conductorCount == 2 {
		return max(0.66, (heightM+spacingM)/(2*heightM+spacingM))
	}
	geometric := 1/(2*float64(conductorCount)) + 0.1 + 0.2*math.Cbrt(spacingM/heightM)
	return max(0.44, min(geometric, 1))
}

// computeElectrode returns nil when the length depends on a soil resistivity that was not given.
func computeElectrode(inputs api.ConventionalInputs) *api.ElectrodeResult {
	var lengthM float64
	switch {
	case inputs.Level == api.ProtectionLevelIII || inputs.Level == api.ProtectionLevelIV:
		lengthM = minElectrodeLengthM
	case inputs.SoilResistivityOhmM == nil:
		return nil
	case inputs.Level == api.ProtectionLevelII:
		lengthM = max(minElectrodeLengthM, *inputs.SoilResistivityOhmM*0.02-11)
	default:
		lengthM = max(minElectrodeLengthM, *inputs.SoilResistivityOhmM*0.03-10)
	}
	ringRadiusM := math.Sqrt(inputs.LengthM * inputs.WidthM / math.Pi)
	return &api.ElectrodeResult{
		HorizontalLengthM: lengthM,
		VerticalLengthM:   lengthM / 2,
		RingRadiusM:       ringRadiusM,
		RingExtensionM:    max(0, lengthM-ringRadiusM),
	}
}
