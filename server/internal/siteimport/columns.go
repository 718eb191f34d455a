package siteimport

import (
	"slices"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/cellvalue"
	"fulmara/internal/sitesheet"
	"fulmara/internal/spreadsheet"
	"fulmara/internal/textfold"
)

// column is a column of the file and the way in which its cells are read.
type column struct {
	letter     string
	header     string
	firstValue *string
	field      sitesheet.Field
	// Each is empty unless the column's own values prove it.
	dateOrder        api.DateOrder
	decimalSeparator api.DecimalSeparator
}

// buildColumns gives each column its field from chosenFields, or from its header when that is nil.
func buildColumns(table spreadsheet.Table, chosenFields *[]api.ImportField) ([]column, error) {
	fieldIDs := sitesheet.RecognizeHeaders(table.Header.Cells)
	if chosenFields != nil {
		if err := validateChosenFields(*chosenFields, len(fieldIDs)); err != nil {
			return nil, err
		}
		fieldIDs = *chosenFields
	}
	columns := make([]column, len(fieldIDs))
	for index, fieldID := range fieldIDs {
		header, texts := shortenText(cellvalue.CleanText(table.Header.Cells[index])), listColumnTexts(table, index)
		if chosenFields == nil && isOtherCategory(fieldID, header, texts) {
			fieldID = api.ImportFieldIgnored
		}
		column := column{letter: spreadsheet.FormatColumnLetter(index), header: header, field: findField(fieldID)}
		if len(texts) > 0 {
			column.firstValue = new(describeCell(texts[0], column.field, table.Workbook))
		}
		if column.field.Kind == sitesheet.Date {
			column.dateOrder = cellvalue.InferDateOrder(texts)
		}
		// A workbook stores numbers with a point in every language, which says nothing of its text cells.
		if column.field.Kind == sitesheet.Number && table.Workbook == nil {
			column.decimalSeparator = cellvalue.InferDecimalSeparator(texts)
		}
		columns[index] = column
	}
	return columns, nil
}

// describeCell shows the day count of a workbook's date cell as a date.
func describeCell(text string, field sitesheet.Field, workbook *spreadsheet.WorkbookInfo) string {
	if field.Kind == sitesheet.Date && workbook != nil {
		if date, err := cellvalue.ParseDate(text, "", workbook.IsDate1904); err == nil {
			return date.Format(time.DateOnly)
		}
	}
	return shortenText(text)
}

func validateChosenFields(fieldIDs []api.ImportField, columnCount int) error {
	if len(fieldIDs) != columnCount {
		return apperror.InvalidField("options.fields", "invalid")
	}
	for index, fieldID := range fieldIDs {
		if fieldID != api.ImportFieldIgnored && slices.Contains(fieldIDs[:index], fieldID) {
			return apperror.InvalidField("options.fields", "listed_twice")
		}
	}
	return nil
}

func findField(id api.ImportField) sitesheet.Field {
	for _, field := range sitesheet.Fields {
		if field.ID == id {
			return field
		}
	}
	return sitesheet.Field{ID: api.ImportFieldIgnored}
}

func listColumnTexts(table spreadsheet.Table, columnIndex int) []string {
	var texts []string
	for _, row := range table.Rows {
		if text := cellvalue.CleanText(row.GetCell(columnIndex)); !cellvalue.IsBlank(text) {
			texts = append(texts, text)
		}
	}
	return texts
}

// isOtherCategory reports whether a column headed just "Type" or "Level" holds something else, such
// as types of building.
func isOtherCategory(fieldID api.ImportField, header string, texts []string) bool {
	if fieldID != api.ImportFieldInstallationType && fieldID != api.ImportFieldLevel {
		return false
	}
	hasChoice := slices.ContainsFunc(texts, func(text string) bool {
		_, ok := sitesheet.ParseChoice(fieldID, text)
		return ok
	})
	return len(textfold.SplitWords(header)) == 1 && len(texts) > 0 && !hasChoice
}
