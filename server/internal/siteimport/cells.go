package siteimport

import (
	"errors"
	"math"
	"strconv"
	"strings"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/cellvalue"
	"fulmara/internal/locale"
	"fulmara/internal/optional"
	"fulmara/internal/sitesheet"
)

// parseCell adds the cell's value, or its error, to row.
func (f *parsedFile) parseCell(row *parsedRow, column column, cell string) {
	fieldID, text := column.field.ID, cellvalue.CleanText(cell)
	if f.workbook == nil {
		text = cellvalue.UnwrapDigits(text)
	}
	if cellvalue.IsBlank(text) {
		return
	}
	var value any
	var errorCode string
	switch {
	case cellvalue.IsFormulaError(text):
		errorCode = "formula_error"
	case column.field.Kind == sitesheet.Number:
		value, errorCode = f.parseNumber(column, text)
	case column.field.Kind == sitesheet.Date:
		value, errorCode = f.parseDate(column, text)
	case column.field.Kind == sitesheet.Coordinate:
		value, errorCode = parseCoordinates(fieldID, text)
	case column.field.Kind == sitesheet.Choice:
		value, errorCode = parseChoice(row, fieldID, text)
	case column.field.Kind == sitesheet.Paragraphs:
		value = cellvalue.CleanParagraphs(cell)
	default:
		value = text
	}
	if errorCode != "" {
		choices := strings.Join(sitesheet.ListChoiceLabels(f.language, fieldID), ", ")
		row.addError(fieldID, errorCode, locale.Params{"Value": shortenText(text), "Choices": choices})
		return
	}
	row.values[fieldID] = value
}

func (f *parsedFile) parseNumber(column column, text string) (value float64, errorCode string) {
	separator := column.decimalSeparator
	if f.workbook != nil && isStoredNumber(text) {
		separator = api.DecimalSeparatorPoint
	}
	quantity, err := cellvalue.ParseQuantity(text, separator)
	if errors.Is(err, cellvalue.ErrAmbiguous) {
		f.askDecimalSeparator(column, text)
		if quantity, err = cellvalue.ParseQuantity(text, optional.GetOr(f.options.DecimalSeparator, "")); err != nil {
			return 0, "ambiguous_number"
		}
	}
	unitSize, hasKnownUnit := column.field.Units[quantity.Unit]
	if err != nil || (quantity.Unit != "" && !hasKnownUnit) {
		return 0, "invalid_number"
	}
	if quantity.Unit == "" {
		unitSize, hasKnownUnit = column.field.Units[sitesheet.GetHeaderUnit(column.header)]
	}
	if !hasKnownUnit || unitSize == 1 {
		return quantity.Value, ""
	}
	return math.Round(quantity.Value*unitSize*1e6) / 1e6, ""
}

// isStoredNumber reports whether text is how a workbook stores a numeric cell: 1.234, but not 1.200.
func isStoredNumber(text string) bool {
	value, err := strconv.ParseFloat(text, 64)
	return err == nil && strconv.FormatFloat(value, 'f', -1, 64) == text
}

func (f *parsedFile) parseDate(column column, text string) (date time.Time, errorCode string) {
	isDate1904 := f.workbook != nil && f.workbook.IsDate1904
	date, err := cellvalue.ParseDate(text, column.dateOrder, isDate1904)
	if errors.Is(err, cellvalue.ErrAmbiguous) {
		f.askDateOrder(column, text)
		if date, err = cellvalue.ParseDate(text, optional.GetOr(f.options.DateOrder, ""), isDate1904); err != nil {
			return date, "ambiguous_date"
		}
	}
	if err != nil {
		return date, "invalid_date"
	}
	return date, ""
}

func parseCoordinates(fieldID api.ImportField, text string) (value any, errorCode string) {
	var err error
	switch fieldID {
	case api.ImportFieldLat:
		value, err = cellvalue.ParseCoordinate(text, cellvalue.Latitude)
	case api.ImportFieldLng:
		value, err = cellvalue.ParseCoordinate(text, cellvalue.Longitude)
	default:
		value, err = cellvalue.ParsePosition(text)
	}
	switch {
	case err == nil:
		return value, ""
	case errors.Is(err, cellvalue.ErrOutOfRange):
		return nil, "coordinate_out_of_range"
	case fieldID == api.ImportFieldCoordinates:
		return nil, "invalid_position"
	default:
		return nil, "invalid_coordinate"
	}
}

func parseChoice(row *parsedRow, fieldID api.ImportField, text string) (value, errorCode string) {
	if value, ok := sitesheet.ParseChoice(fieldID, text); ok {
		return value, ""
	}
	if fieldID != api.ImportFieldStandard {
		return "", "invalid_choice"
	}
	// A national standard, such as UNE 21186, keeps its name.
	if row.values[api.ImportFieldEquivalentStandard] == nil {
		row.values[api.ImportFieldEquivalentStandard] = text
	}
	return string(api.InstallationStandardOther), ""
}
