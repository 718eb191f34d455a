package siteexport

import (
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/spreadsheet"
)

// column says how to write one column from a record. getValue returns nil for an empty cell.
type column[Record any] struct {
	headerID string
	format   spreadsheet.Format
	getValue func(Record) any
	choices  []string
}

func newTextColumn[Record any](headerID string, getValue func(Record) any) column[Record] {
	return column[Record]{headerID: headerID, format: spreadsheet.TextFormat, getValue: getValue}
}

func newNumberColumn[Record any](headerID string, getValue func(Record) any) column[Record] {
	return column[Record]{headerID: headerID, format: spreadsheet.NumberFormat, getValue: getValue}
}

func newDateColumn[Record any](headerID string, getValue func(Record) any) column[Record] {
	return column[Record]{headerID: headerID, format: spreadsheet.DateFormat, getValue: getValue}
}

func buildSheet[Record any](language api.Language, nameID string, columns []column[Record], records []Record) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: locale.Translate(language, nameID, nil)}
	for _, column := range columns {
		header := locale.Translate(language, column.headerID, nil)
		sheet.Columns = append(sheet.Columns, spreadsheet.Column{Header: header, Format: column.format, Choices: column.choices})
	}
	sheet.Rows = func(yield func([]any) bool) {
		for _, record := range records {
			values := make([]any, len(columns))
			for index, column := range columns {
				values[index] = column.getValue(record)
			}
			if !yield(values) {
				return
			}
		}
	}
	return sheet
}

func getCellValue[T any](value *T) any {
	if value == nil {
		return nil
	}
	return *value
}

func joinList[Item any](items []Item, formatItem func(Item) string) any {
	var texts []string
	for _, item := range items {
		if text := formatItem(item); text != "" {
			texts = append(texts, text)
		}
	}
	if len(texts) == 0 {
		return nil
	}
	return strings.Join(texts, "; ")
}
