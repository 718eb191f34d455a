package siteimport

import (
	"slices"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/cellvalue"
	"fulmara/internal/sitesheet"
	"fulmara/internal/spreadsheet"
	"fulmara/internal/textfold"
)

var totalLabels = []string{"total", "totals", "totaux", "totales", "totais", "grand total", "total general", "total geral", "sum", "somme", "suma", "soma"}

// scoreHeader prefers the row that names the most fields. When no row names two, the header is the
// first row with two cells, and the user assigns the fields.
func scoreHeader(cells []string) int {
	if fieldCount := countFields(cells); fieldCount >= 2 {
		return fieldCount
	}
	if len(slices.DeleteFunc(slices.Clone(cells), cellvalue.IsBlank)) >= 2 {
		return 1
	}
	return 0
}

func countFields(headers []string) int {
	return len(slices.DeleteFunc(sitesheet.RecognizeHeaders(headers), func(field api.ImportField) bool {
		return field == api.ImportFieldIgnored
	}))
}

// isProse reports whether a text file merely contains commas: its header is not recognized, and
// most of its lines have another number of cells.
func isProse(table spreadsheet.Table) bool {
	if table.Workbook != nil || countFields(table.Header.Cells) >= 2 {
		return false
	}
	alignedRowCount := 0
	for _, row := range table.Rows {
		if len(row.Cells) == len(table.Header.Cells) {
			alignedRowCount++
		}
	}
	return alignedRowCount*2 <= len(table.Rows)
}

// isTotalRow reports whether "Total" is the only text of a row. The sum of a column of latitudes can be a valid one.
func isTotalRow(row spreadsheet.Row) bool {
	var words []string
	for _, cell := range row.Cells {
		if _, err := cellvalue.ParseQuantity(cellvalue.CleanText(cell), api.DecimalSeparatorPoint); err != nil {
			words = append(words, textfold.SplitWords(cell)...)
		}
	}
	return slices.Contains(totalLabels, strings.Join(words, " "))
}

// mergeUnitRow moves a first row that holds only units into the header: "Height" becomes "Height (ft)".
func mergeUnitRow(table *spreadsheet.Table) {
	isValue := func(cell string) bool { return foldWords(cell) != "" && !sitesheet.IsUnit(cell) }
	if len(table.Rows) == 0 || slices.ContainsFunc(table.Rows[0].Cells, isValue) {
		return
	}
	for index := range table.Header.Cells {
		if unit := foldWords(table.Rows[0].GetCell(index)); unit != "" {
			table.Header.Cells[index] += " (" + unit + ")"
		}
	}
	table.Rows = table.Rows[1:]
}
