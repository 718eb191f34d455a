package protection

import (
	"slices"

	"fulmara/internal/api"
)

// The measures that can be added to an existing building, lightest first.
var (
	candidateLpsClasses = []api.LpsClass{
		api.LpsClassNone, api.LpsClassIV, api.LpsClassIII, api.LpsClassII, api.LpsClassI,
	}
	candidateSpdLevels = []api.SpdLevel{
		api.SpdLevelNone, api.SpdLevelIIIIV, api.SpdLevelII, api.SpdLevelI,
		api.SpdLevelIEnhanced, api.SpdLevelIMaximum,
	}
)

// findLightestSolutions returns every tolerable combination in which no measure can be made lighter.
func findLightestSolutions(inputs api.RiskInputs) []api.RiskSolution {
	solutions := []api.RiskSolution{}
	for _, candidate := range listCombinations() {
		exceedsSolution := slices.ContainsFunc(solutions, func(solution api.RiskSolution) bool {
			return includesMeasures(candidate, solution)
		})
		if exceedsSolution {
			continue
		}
		if calculation := assessRisk(applySolution(inputs, candidate)); calculation.IsTolerable {
			candidate.R1 = calculation.R1
			solutions = append(solutions, candidate)
		}
	}
	return solutions
}

// listCombinations returns the combinations of measures, each one after all that it includes.
func listCombinations() []api.RiskSolution {
	var combinations []api.RiskSolution
	for _, lpsClass := range candidateLpsClasses {
		bondingIndex := slices.Index(candidateSpdLevels, bondingSpdByLpsClass[lpsClass])
		for _, entrance := range candidateSpdLevels[bondingIndex:] {
			for _, coordinated := range candidateSpdLevels {
				combinations = append(combinations, api.RiskSolution{
					LpsClass: lpsClass, EntranceSpdLevel: entrance, CoordinatedSpdLevel: coordinated,
				})
			}
		}
	}
	return combinations
}

// includesMeasures reports whether each measure of heavier is at least as strong as that of lighter.
func includesMeasures(heavier, lighter api.RiskSolution) bool {
	return pbByLpsClass[heavier.LpsClass] <= pbByLpsClass[lighter.LpsClass] &&
		probabilityBySpdLevel[heavier.EntranceSpdLevel] <= probabilityBySpdLevel[lighter.EntranceSpdLevel] &&
		probabilityBySpdLevel[heavier.CoordinatedSpdLevel] <= probabilityBySpdLevel[lighter.CoordinatedSpdLevel]
}

func applySolution(inputs api.RiskInputs, solution api.RiskSolution) api.RiskInputs {
	inputs.LpsClass = solution.LpsClass
	inputs.EntranceSpdLevel = solution.EntranceSpdLevel
	inputs.CoordinatedSpdLevel = solution.CoordinatedSpdLevel
	return inputs
}
