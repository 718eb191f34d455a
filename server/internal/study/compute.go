package study

import (
	"encoding/json"
	"errors"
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
	document, err := computeDocument(definition)
	if err != nil {
		return calculation, fmt.Errorf("compute %T: %w", definition, err)
	}
	// The generated From… methods would decode and encode the document again, only to set its kind.
	err = calculation.UnmarshalJSON(document)
	return calculation, err
}

func computeDocument(definition any) ([]byte, error) {
	switch definition := definition.(type) {
	case api.LevelDefinition:
		return json.Marshal(protection.ComputeLevel(definition.Inputs))
	case api.EseDefinition:
		return json.Marshal(protection.ComputeEse(definition.Inputs))
	case api.ConventionalDefinition:
		return json.Marshal(protection.ComputeConventional(definition.Inputs))
	case api.RiskDefinition:
		return json.Marshal(protection.ComputeRisk(definition.Inputs))
	default:
		return nil, errors.ErrUnsupported
	}
}
