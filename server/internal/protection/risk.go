package protection

import (
	"math"

	"fulmara/internal/api"
	"fulmara/internal/optional"
)

const (
	tolerableRisk = 1e-5

	// A strike within this distance of a structure induces surges in it.
	nearStrikeDistanceM = 500
)

// ComputeRisk assesses the risk of loss of human life, R1, to IEC 62305-2:2010.
// The zones must hold at least one person in total.
func ComputeRisk(inputs api.RiskInputs) api.RiskCalculation {
	calculation := assessRisk(inputs)
	calculation.Solutions = findLightestSolutions(inputs)
	return calculation
}

func assessRisk(inputs api.RiskInputs) api.RiskCalculation {
	calculation := assessStructure(inputs)
	totalPersonCount := CountPersons(inputs.Zones)
	calculation.Zones = make([]api.RiskZoneResult, len(inputs.Zones))
	for index, zone := range inputs.Zones {
		result := assessZone(&calculation, zone, totalPersonCount)
		calculation.Zones[index] = result
		calculation.Components = addComponents(calculation.Components, result.Components)
		calculation.R1 += result.R1
	}
	calculation.IsTolerable = calculation.R1 <= tolerableRisk
	return calculation
}

// assessStructure returns the values that all zones share.
func assessStructure(inputs api.RiskInputs) api.RiskCalculation {
	ng, origin := ResolveFlashDensity(inputs.FlashDensity, inputs.ThunderstormDays)
	ad := max(
		computeCollectionArea(inputs.LengthM, inputs.WidthM, inputs.HeightM),
		computeCollectionArea(0, 0, optional.GetOr(inputs.ProtrusionHeightM, 0)),
	)
	am := 2*nearStrikeDistanceM*(inputs.LengthM+inputs.WidthM) + math.Pi*nearStrikeDistanceM*nearStrikeDistanceM
	bondingSpdLevel := bondingSpdByLpsClass[inputs.LpsClass]
	lines := make([]api.RiskLineResult, len(inputs.Lines))
	for index, line := range inputs.Lines {
		lines[index] = assessLine(line, ng)
	}
	return api.RiskCalculation{
		Kind:               api.StudyKindRisk,
		Method:             api.StudyMethodIec6230522010,
		Inputs:             inputs,
		FlashDensity:       ng,
		FlashDensityOrigin: origin,
		TolerableRisk:      tolerableRisk,
		Ad:                 ad,
		Am:                 am,
		Nd:                 computeStrikeFrequency(ng, ad, float64(inputs.LocationFactor)),
		Nm:                 computeStrikeFrequency(ng, am, 1),
		Pb:                 pbByLpsClass[inputs.LpsClass],
		Peb:                min(probabilityBySpdLevel[inputs.EntranceSpdLevel], probabilityBySpdLevel[bondingSpdLevel]),
		Pspd:               probabilityBySpdLevel[inputs.CoordinatedSpdLevel],
		Ks1:                computeShieldFactor(inputs.ShieldMeshWidthM),
		Lines:              lines,
	}
}

// CountPersons returns nt, the number of persons in all zones.
func CountPersons(zones []api.RiskZone) int {
	personCount := 0
	for _, zone := range zones {
		personCount += zone.PersonCount
	}
	return personCount
}

// computeShieldFactor returns KS1 or KS2.
func computeShieldFactor(meshWidthM *float64) float64 {
	if meshWidthM == nil {
		return 1
	}
	return min(1, *meshWidthM*0.12)
}

func addComponents(a, b api.RiskComponents) api.RiskComponents {
	return api.RiskComponents{
		Ra: a.Ra + b.Ra, Rb: a.Rb + b.Rb, Rc: a.Rc + b.Rc, Rm: a.Rm + b.Rm,
		Ru: a.Ru + b.Ru, Rv: a.Rv + b.Rv, Rw: a.Rw + b.Rw, Rz: a.Rz + b.Rz,
	}
}

func sumComponents(c api.RiskComponents) float64 {
	return c.Ra + c.Rb + c.Rc + c.Rm + c.Ru + c.Rv + c.Rw + c.Rz
}
