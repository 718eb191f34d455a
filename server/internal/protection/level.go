package protection

import (
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/optional"
)

// The range of Ng that the simplified method accepts.
const (
	MinSimplifiedFlashDensity = 0.1
	MaxSimplifiedFlashDensity = 20.0
)

// The efficiency of a level I system.
const levelIEfficiency = 0.98

var levelsByStrictness = []api.RequiredLevel{
	api.RequiredLevelNone, api.RequiredLevelIV, api.RequiredLevelIII, api.RequiredLevelII, api.RequiredLevelI,
}

// EfficiencyThresholds holds the efficiencies above which each level is required.
type EfficiencyThresholds struct{ LevelI, LevelII, LevelIII float64 }

// The thresholds of each method.
var (
	SimplifiedThresholds  = EfficiencyThresholds{LevelI: 0.98, LevelII: 0.95, LevelIII: 0.90}
	CoefficientThresholds = EfficiencyThresholds{LevelI: 0.95, LevelII: 0.90, LevelIII: 0.80}
)

// ComputeLevel selects a protection level by the simplified method. For a building that is more
// sensitive than an ordinary one it also applies the coefficient method, and the stricter governs.
func ComputeLevel(inputs api.LevelInputs) api.LevelCalculation {
	ng, origin := ResolveFlashDensity(inputs.FlashDensity, inputs.ThunderstormDays)
	ae := computeCollectionArea(inputs.LengthM, inputs.WidthM, inputs.HeightM)
	nd := computeStrikeFrequency(ng, ae, float64(inputs.LocationFactor))
	nc := 5.8e-3 / ng
	efficiency := computeEfficiency(nd, nc)
	simplifiedLevel := SimplifiedThresholds.selectLevel(efficiency)

	calculation := api.LevelCalculation{
		Kind:               api.StudyKindLevel,
		Method:             api.StudyMethodSimplified,
		Inputs:             inputs,
		FlashDensity:       ng,
		FlashDensityOrigin: origin,
		Ae:                 ae,
		Nd:                 nd,
		Nc:                 nc,
		Efficiency:         efficiency,
		SimplifiedLevel:    simplifiedLevel,
		Level:              simplifiedLevel,
	}
	if result := applyCoefficientMethod(inputs, nd); result.C > 1 {
		calculation.CoefficientMethod = &result
		calculation.Level = selectStricterLevel(simplifiedLevel, result.Level)
	}
	return calculation
}

func applyCoefficientMethod(inputs api.LevelInputs, nd float64) api.CoefficientMethodResult {
	structure := optional.GetOr(inputs.StructureMaterial, api.BuildingMaterialOrdinary)
	roof := optional.GetOr(inputs.RoofMaterial, api.BuildingMaterialOrdinary)
	result := api.CoefficientMethodResult{
		C2: c2ByStructureAndRoof[structure][roof],
		C3: c3ByContents[optional.GetOr(inputs.Contents, api.BuildingContentsOrdinary)],
		C4: c4ByOccupancy[optional.GetOr(inputs.Occupancy, api.BuildingOccupancyOrdinary)],
		C5: c5ByConsequences[optional.GetOr(inputs.Consequences, api.StrikeConsequencesOrdinary)],
	}
	result.C = result.C2 * result.C3 * result.C4 * result.C5
	result.Nc = 5.5e-3 / result.C
	result.Efficiency = computeEfficiency(nd, result.Nc)
	result.Level = CoefficientThresholds.selectLevel(result.Efficiency)
	result.NeedsAdditionalMeasures = optional.GetOr(result.Efficiency, 0) > levelIEfficiency
	return result
}

// computeEfficiency returns the share of strikes to intercept, or nil when nd is tolerable.
func computeEfficiency(nd, nc float64) *float64 {
	if nd <= nc {
		return nil
	}
	return new(1 - nc/nd)
}

func (thresholds EfficiencyThresholds) selectLevel(efficiency *float64) api.RequiredLevel {
	switch {
	case efficiency == nil:
		return api.RequiredLevelNone
	case *efficiency > thresholds.LevelI:
		return api.RequiredLevelI
	case *efficiency > thresholds.LevelII:
		return api.RequiredLevelII
	case *efficiency > thresholds.LevelIII:
		return api.RequiredLevelIII
	default:
		return api.RequiredLevelIV
	}
}

func selectStricterLevel(first, second api.RequiredLevel) api.RequiredLevel {
	if slices.Index(levelsByStrictness, second) > slices.Index(levelsByStrictness, first) {
		return second
	}
	return first
}
