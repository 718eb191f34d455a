package protection

import (
	"fulmara/internal/api"
	"fulmara/internal/optional"
)

const (
	// The widths of the strips in which a strike hits a line, and induces a surge in it.
	directStrikeWidthM = 40
	nearStrikeWidthM   = 4000

	transformerCt = 0.2
)

func assessLine(line api.RiskLine, flashDensity float64) api.RiskLineResult {
	shield := factorsByShielding[optional.GetOr(line.Shielding, api.LineShieldingUnshielded)]
	result := api.RiskLineResult{
		Name: line.Name,
		Al:   directStrikeWidthM * line.LengthM,
		Ai:   nearStrikeWidthM * line.LengthM,
		Ci:   ciByRouting[line.Routing],
		Ce:   ceByEnvironment[line.Environment],
		Ct:   1,
		Cld:  shield.cld,
		Cli:  shield.buriedCli,
		Pld:  shield.pld[line.WithstandVoltageKv],
		Pli:  pliByLineKind[line.Kind][line.WithstandVoltageKv],
		Ks3:  ks3ByWiring[getInternalWiring(line)],
		Ks4:  1 / line.WithstandVoltageKv,
	}
	if line.Routing == api.LineRoutingOverhead {
		result.Cli = shield.overheadCli
	}
	if optional.GetOr(line.HasTransformer, false) {
		result.Ct = transformerCt
	}

	exposure := result.Ci * result.Ce * result.Ct
	result.Nl = computeStrikeFrequency(flashDensity, result.Al, exposure)
	result.Ni = computeStrikeFrequency(flashDensity, result.Ai, exposure)
	if adjacent := line.AdjacentStructure; adjacent != nil {
		areaM2 := computeCollectionArea(adjacent.LengthM, adjacent.WidthM, adjacent.HeightM)
		result.Ndj = computeStrikeFrequency(flashDensity, areaM2, float64(adjacent.LocationFactor)*result.Ct)
	}
	return result
}

func getInternalWiring(line api.RiskLine) api.InternalWiring {
	return optional.GetOr(line.InternalWiring, api.InternalWiringLargeLoops)
}
