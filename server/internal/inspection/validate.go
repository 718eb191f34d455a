package inspection

import (
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
)

// validateAnswers names every invalid item and defect. A draft may be incomplete; a final inspection may not.
func validateAnswers(inspection model.Inspection) error {
	isFinal := inspection.State == api.InspectionStateFinal
	fields := map[string]apperror.FieldError{}
	seenKeys := map[api.InspectionItemKey]bool{}
	for index, item := range inspection.Items {
		field, reason := findMalformedField(item, seenKeys[item.Key])
		if reason == "" && isFinal {
			field, reason = findIncompleteField(item, inspection.Kind)
		}
		if reason != "" {
			fields[fmt.Sprintf("items.%d.%s", index, field)] = apperror.FieldError{
				Reason: reason, Params: locale.Params{"Limit": model.EarthLimitOhm},
			}
		}
		seenKeys[item.Key] = true
	}
	for index, defect := range inspection.Defects {
		if isFinal && strings.TrimSpace(defect.Text) == "" {
			fields[fmt.Sprintf("defects.%d.text", index)] = apperror.FieldError{Reason: "required"}
		}
	}
	if len(fields) > 0 {
		return apperror.InvalidFields(fields)
	}
	return nil
}

func findMalformedField(item api.InspectionItem, isDuplicate bool) (field, reason string) {
	switch {
	case isDuplicate:
		return "key", "listed_twice"
	case item.Key != api.InspectionItemKeyEarthResistance && len(optional.GetList(item.Measurements)) > 0:
		return "measurements", "unknown"
	case hasDuplicateTestPoint(optional.GetList(item.Measurements)):
		return "measurements", "listed_twice"
	case item.Key == api.InspectionItemKeyCounter && item.Value != nil && *item.Value != math.Trunc(*item.Value):
		return "value", "counter_not_whole"
	}
	return "", ""
}

func findIncompleteField(item api.InspectionItem, kind api.InspectionKind) (field, reason string) {
	isAboveLimit := item.Key == api.InspectionItemKeyEarthResistance && item.Value != nil && *item.Value > model.EarthLimitOhm
	switch {
	case item.Verdict == nil:
		return "verdict", "required"
	case item.Note == nil && isAboveLimit && *item.Verdict != api.ItemVerdictFail:
		return "note", "earth_override_needs_note"
	case item.Note == nil && *item.Verdict == api.ItemVerdictNotChecked && isCheckRequired(kind, item.Key):
		return "note", "not_checked_needs_reason"
	}
	return "", ""
}

func hasDuplicateTestPoint(measurements []api.EarthMeasurement) bool {
	testPointIDs := map[uuid.UUID]bool{}
	for _, measurement := range measurements {
		testPointIDs[measurement.TestPointID] = true
	}
	return len(testPointIDs) < len(measurements)
}
