package study

import (
	"fmt"

	"fulmara/internal/api"
	"fulmara/internal/protection"
)

// request is the body of a preview or a create. It holds one api.*Definition, chosen by its kind.
type request interface {
	ValueByDiscriminator() (any, error)
}

func computeStudy(input request) (api.StudyCalculation, error) {
	var calculation api.StudyCalculation
	definition, err := input.ValueByDiscriminator()
	if err != nil {
		return calculation, fmt.Errorf("decode study definition: %w", err)
	}
	if err := validateDefinition(definition); err != nil {
		return calculation, err
	}
	switch definition := definition.(type) {
	case api.LevelDefinition:
		err = calculation.FromLevelCalculation(protection.ComputeLevel(definition.Inputs))
	case api.EseDefinition:
		err = calculation.FromEseCalculation(protection.ComputeEse(definition.Inputs))
	case api.ConventionalDefinition:
		err = calculation.FromConventionalCalculation(protection.ComputeConventional(definition.Inputs))
	case api.RiskDefinition:
		err = calculation.FromRiskCalculation(protection.ComputeRisk(definition.Inputs))
	default:
		err = fmt.Errorf("no calculation for definition type %T", definition)
	}
	return calculation, err
}
