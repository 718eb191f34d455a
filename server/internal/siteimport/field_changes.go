package siteimport

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/sitesheet"
)

// Excel keeps 15 digits of a number.
const numberTolerance = 1e-9

// The properties of SiteInput and InstallationInput are named like the fields, except for these.
var propertyNames = map[api.ImportField]string{
	api.ImportFieldInstallationName: "name",
	api.ImportFieldInstallationType: "type",
	api.ImportFieldInstallationNote: "note",
}

func getPropertyName(field sitesheet.Field) string {
	return cmp.Or(propertyNames[field.ID], string(field.ID))
}

// fieldChange gives a field a value. oldValue is nil when the field was empty.
type fieldChange struct {
	field              sitesheet.Field
	oldValue, newValue any
}

// listChanges returns the fields to which newValues gives another value. An absent value changes nothing.
func listChanges(fields []sitesheet.Field, oldValues, newValues sitesheet.Values) []fieldChange {
	var changes []fieldChange
	for _, field := range fields {
		oldValue, newValue := oldValues[field.ID], newValues[field.ID]
		if !field.IsInputOnly && newValue != nil && !isSameValue(oldValue, newValue) {
			changes = append(changes, fieldChange{field, oldValue, newValue})
		}
	}
	return changes
}

func isSameValue(oldValue, newValue any) bool {
	switch oldValue := oldValue.(type) {
	case float64:
		return math.Abs(oldValue-newValue.(float64)) <= numberTolerance
	case time.Time:
		return oldValue.Equal(newValue.(time.Time))
	default:
		return oldValue == newValue
	}
}

func hasChange(changes []fieldChange, fieldIDs ...api.ImportField) bool {
	return slices.ContainsFunc(changes, func(change fieldChange) bool { return slices.Contains(fieldIDs, change.field.ID) })
}

// buildInput returns the JSON object that a form would send after making the changes to oldValues.
func buildInput(fields []sitesheet.Field, oldValues sitesheet.Values, changes []fieldChange) map[string]any {
	values := maps.Clone(oldValues)
	for _, change := range changes {
		values[change.field.ID] = change.newValue
	}
	input := make(map[string]any, len(values))
	for _, field := range fields {
		switch value := values[field.ID].(type) {
		case nil:
		case time.Time:
			input[getPropertyName(field)] = value.Format(time.DateOnly)
		default:
			input[getPropertyName(field)] = value
		}
	}
	return input
}

// addInputErrors reports the refusal of buildInput's object on the row's fields.
func (r *parsedRow) addInputErrors(fields []sitesheet.Field, err error) {
	fieldErrors := apperror.Convert(err).Fields
	for _, field := range fields {
		if fieldError, ok := fieldErrors[getPropertyName(field)]; ok {
			r.errors = append(r.errors, problem{field.ID, fieldError.Reason, "field." + fieldError.Reason, fieldError.Params})
		}
	}
	if r.isValid() {
		r.errors = append(r.errors, problem{code: "invalid", messageID: "field.invalid"})
	}
}
