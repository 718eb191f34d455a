package study

import (
	"fmt"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/protection"
)

const (
	flashDensityField     = "inputs.flashDensity"
	thunderstormDaysField = "inputs.thunderstormDays"
)

// validateDefinition applies the rules that the contract's schemas cannot express.
func validateDefinition(definition any) error {
	switch definition := definition.(type) {
	case api.LevelDefinition:
		return validateLevel(definition.Inputs)
	case api.EseDefinition:
		return validateEse(definition.Inputs)
	case api.RiskDefinition:
		return validateRisk(definition.Inputs)
	default:
		return nil
	}
}

func requireOneFlashDensity(typed, thunderstormDays *float64) error {
	if typed == nil && thunderstormDays == nil {
		return apperror.InvalidField(flashDensityField, "flash_density_required")
	}
	if typed != nil && thunderstormDays != nil {
		return apperror.InvalidField(thunderstormDaysField, "flash_density_ambiguous")
	}
	return nil
}

func validateLevel(inputs api.LevelInputs) error {
	if err := requireOneFlashDensity(inputs.FlashDensity, inputs.ThunderstormDays); err != nil {
		return err
	}
	flashDensity, origin := protection.ResolveFlashDensity(inputs.FlashDensity, inputs.ThunderstormDays)
	field := flashDensityField
	if origin == api.FlashDensityOriginThunderstormDays {
		field = thunderstormDaysField
	}

	var err *apperror.Error
	switch {
	case flashDensity < protection.MinSimplifiedFlashDensity:
		err = apperror.InvalidField(field, "range")
	case flashDensity > protection.MaxSimplifiedFlashDensity:
		err = apperror.Invalid("flash_density_too_high").WithField(field, "flash_density_too_high")
	default:
		return nil
	}
	return err.With("Min", protection.MinSimplifiedFlashDensity).With("Max", protection.MaxSimplifiedFlashDensity)
}

func validateEse(inputs api.EseInputs) error {
	err := apperror.Invalid("mast_too_short").With("Min", protection.MinMastHeightM)
	for index, mast := range inputs.Masts {
		if mast.HeightM < protection.MinMastHeightM {
			err = err.WithField(fmt.Sprintf("inputs.masts.%d.heightM", index), "mast_too_short")
		}
	}
	if len(err.Fields) == 0 {
		return nil
	}
	return err
}

func validateRisk(inputs api.RiskInputs) error {
	if err := requireOneFlashDensity(inputs.FlashDensity, inputs.ThunderstormDays); err != nil {
		return err
	}
	if protection.CountPersons(inputs.Zones) == 0 {
		return apperror.InvalidField("inputs.zones.0.personCount", "no_persons")
	}
	return nil
}
