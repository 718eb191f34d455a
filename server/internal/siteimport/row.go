package siteimport

import (
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/sitesheet"
)

const maxQuotedLength = 60

// parsedRow holds the values of one row, and what is wrong with it. A row with errors changes nothing.
type parsedRow struct {
	number int
	values sitesheet.Values
	// addressParts are the cells from which the address value was joined.
	addressParts []string
	hasStreet    bool
	errors       []problem
	warnings     []problem
}

// problem is a message about one field of a row, or about the whole row when field is empty.
type problem struct {
	field     api.ImportField
	code      string
	messageID string
	params    locale.Params
}

func (r *parsedRow) addError(field api.ImportField, code string, params locale.Params) {
	r.errors = append(r.errors, problem{field, code, "import.error." + code, params})
}

func (r *parsedRow) addWarning(field api.ImportField, code string, params locale.Params) {
	r.warnings = append(r.warnings, problem{field, code, "import.warning." + code, params})
}

// replaceErrors reports a fault that makes every value of the row but its name unreliable.
func (r *parsedRow) replaceErrors(code string) {
	r.errors = nil
	r.values = sitesheet.Values{api.ImportFieldName: r.values.GetText(api.ImportFieldName)}
	r.addError("", code, nil)
}

func (r *parsedRow) isValid() bool {
	return len(r.errors) == 0
}

func (r *parsedRow) hasErrorOn(fields ...api.ImportField) bool {
	return slices.ContainsFunc(r.errors, func(problem problem) bool { return slices.Contains(fields, problem.field) })
}

// shortenText cuts a cell that a message quotes.
func shortenText(text string) string {
	if characters := []rune(text); len(characters) > maxQuotedLength {
		return string(characters[:maxQuotedLength]) + "…"
	}
	return text
}
