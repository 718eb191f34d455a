package protection

import (
	"fulmara/internal/api"
	"fulmara/internal/optional"
)

const (
	hoursPerYear = 8760

	// LT, the loss by electric shock.
	shockLoss = 0.01
)

// assessZone returns the risk components of a zone. structure is the result of assessStructure.
func assessZone(structure *api.RiskCalculation, zone api.RiskZone, totalPersonCount int) api.RiskZoneResult {
	result := computeZoneLosses(zone, totalPersonCount)
	result.Components.Ra = structure.Nd * result.Pta * structure.Pb * result.La
	result.Components.Rb = structure.Nd * structure.Pb * result.Lb
	// No line enters an outdoor zone, so it has no internal system either.
	if !zone.IsOutdoor {
		addSystemComponents(&result, structure)
		addLineComponents(&result, structure)
	}
	result.R1 = sumComponents(result.Components)
	return result
}

func computeZoneLosses(zone api.RiskZone, totalPersonCount int) api.RiskZoneResult {
	fire := factorsByFireRisk[zone.FireRisk]
	loss, rp := lossByOccupancy[zone.OccupancyType], rpByFireProtection[zone.FireProtection]
	if fire.isExplosive {
		loss, rp = explosionLoss, 1
	}
	result := api.RiskZoneResult{
		Name:     zone.Name,
		Presence: float64(zone.PersonCount) / float64(totalPersonCount) * zone.HoursPerYear / hoursPerYear,
		Rt:       rtBySurface[zone.SurfaceType],
		Pta:      ptaByProtection[zone.TouchProtection],
		Ptu:      ptuByProtection[optional.GetOr(zone.LineTouchProtection, api.LineTouchProtectionNone)],
		Rp:       rp,
		Rf:       fire.rf,
		Hz:       hzByPanicLevel[zone.PanicLevel],
		Lf:       loss.lf,
		Lo:       loss.lo,
		Ks2:      computeShieldFactor(zone.ShieldMeshWidthM),
	}
	result.La = result.Rt * shockLoss * result.Presence
	result.Lb = result.Rp * result.Rf * result.Hz * result.Lf * result.Presence
	result.Lc = result.Lo * result.Presence
	return result
}

// addSystemComponents sets RC and RM. Each line feeds one internal system, and any of them can fail.
func addSystemComponents(zone *api.RiskZoneResult, structure *api.RiskCalculation) {
	for index, line := range structure.Lines {
		// A strike to the structure couples into unshielded wiring, however well the line is isolated.
		cld := 1.0
		if getInternalWiring(structure.Inputs.Lines[index]) == api.InternalWiringShielded {
			cld = line.Cld
		}
		ks := structure.Ks1 * zone.Ks2 * line.Ks3 * line.Ks4
		zone.Pc = combineProbabilities(zone.Pc, structure.Pspd*cld)
		zone.Pm = combineProbabilities(zone.Pm, structure.Pspd*ks*ks)
	}
	zone.Components.Rc = structure.Nd * zone.Pc * zone.Lc
	zone.Components.Rm = structure.Nm * zone.Pm * zone.Lc
}

// addLineComponents sets RU, RV, RW and RZ.
func addLineComponents(zone *api.RiskZoneResult, structure *api.RiskCalculation) {
	for _, line := range structure.Lines {
		surgeFrequency := (line.Nl + line.Ndj) * line.Pld * line.Cld
		zone.Components.Ru += surgeFrequency * zone.Ptu * structure.Peb * zone.La
		zone.Components.Rv += surgeFrequency * structure.Peb * zone.Lb
		zone.Components.Rw += surgeFrequency * structure.Pspd * zone.Lc
		zone.Components.Rz += line.Ni * structure.Pspd * line.Pli * line.Cli * zone.Lc
	}
}

// combineProbabilities returns 1 − (1 − a)(1 − b), in a form that keeps very small values.
func combineProbabilities(a, b float64) float64 {
	return a + b - a*b
}
