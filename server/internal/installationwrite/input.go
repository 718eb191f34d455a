// Package installationwrite holds the rules for writing an installation, from a form or from an import.
package installationwrite

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/datecheck"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/schedule"
	"fulmara/internal/textfold"
)

// ApplyInput validates input, copies it to installation and computes the periodic due date.
func ApplyInput(
	installation *model.Installation, input api.InstallationInput, site model.Site, inspections InspectionDates, now time.Time,
) error {
	copyDescription(installation, input)
	today := schedule.GetToday(now, site.TimeZone)
	err := cmp.Or(
		validateDate("installedOn", installation.InstalledOn, today),
		validateDate("lastInspectionOn", installation.LastInspectionOn, today),
		validateInterval(*installation),
		validateTestPoints(installation.EarthTestPoints),
	)
	if err != nil {
		return err
	}

	// An offline edit or an imported file can predate an inspection, which it must not undo.
	inspectedOn, isInspected := inspections[installation.ID]
	if isInspected && inspectedOn.After(optional.GetOr(installation.LastInspectionOn, time.Time{})) {
		installation.LastInspectionOn = &inspectedOn
	}
	installation.PeriodicDueOn = schedule.ComputePeriodicDueOn(*installation, site.TimeZone)
	return nil
}

func copyDescription(installation *model.Installation, input api.InstallationInput) {
	defaults := model.NewInstallation(installation.ID, installation.SiteID, installation.CreatedAt)
	installation.Name = textfold.TrimOptional(input.Name)
	installation.Standard = input.Standard
	installation.EquivalentStandard = textfold.TrimOptional(input.EquivalentStandard)
	installation.StandardEdition = textfold.TrimOptional(input.StandardEdition)
	installation.Type = input.Type
	installation.Maker = textfold.TrimOptional(input.Maker)
	installation.Model = textfold.TrimOptional(input.Model)
	installation.Level = input.Level
	installation.DeltaTUs = input.DeltaTUs
	installation.MastHeightM = input.MastHeightM
	installation.InstalledOn = toOptionalTime(input.InstalledOn)
	installation.LastInspectionOn = toOptionalTime(input.LastInspectionOn)
	installation.InspectionIntervalMonths = optional.GetOr(input.InspectionIntervalMonths, defaults.InspectionIntervalMonths)
	installation.HasCounter = optional.GetOr(input.HasCounter, defaults.HasCounter)
	installation.HasSurgeProtector = optional.GetOr(input.HasSurgeProtector, defaults.HasSurgeProtector) ||
		input.Type == api.InstallationTypeSurgeProtector
	installation.HasRadioactiveHead = optional.GetOr(input.HasRadioactiveHead, defaults.HasRadioactiveHead)
	installation.Components = optional.GetList(input.Components)
	installation.EarthTestPoints = optional.GetList(input.EarthTestPoints)
	installation.Photos = optional.GetList(input.Photos)
	installation.Note = textfold.TrimOptional(input.Note)
}

func toOptionalTime(date *api.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

func validateDate(field string, date *time.Time, today time.Time) error {
	if date == nil {
		return nil
	}
	return datecheck.RequirePastDate(field, *date, today)
}

func validateInterval(installation model.Installation) error {
	level := optional.GetOr(installation.Level, "")
	allowsTwoYears := level == api.ProtectionLevelIII || level == api.ProtectionLevelIV
	if installation.InspectionIntervalMonths == api.InspectionIntervalMonthsN24 && !allowsTwoYears {
		return apperror.InvalidField("inspectionIntervalMonths", "interval_needs_level")
	}
	return nil
}

func validateTestPoints(testPoints []api.EarthTestPoint) error {
	seenIDs := map[uuid.UUID]bool{}
	seenNames := map[string]bool{}
	for index, testPoint := range testPoints {
		name := strings.ToLower(strings.TrimSpace(testPoint.Name))
		if seenIDs[testPoint.ID] {
			return apperror.InvalidField(fmt.Sprintf("earthTestPoints.%d.id", index), "listed_twice")
		}
		if seenNames[name] {
			return apperror.InvalidField(fmt.Sprintf("earthTestPoints.%d.name", index), "listed_twice")
		}
		seenIDs[testPoint.ID], seenNames[name] = true, true
	}
	return nil
}
