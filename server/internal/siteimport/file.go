package siteimport

import (
	"slices"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/cellvalue"
	"fulmara/internal/optional"
	"fulmara/internal/sitesheet"
	"fulmara/internal/spreadsheet"
	"fulmara/internal/textfold"
)

var totalLabels = []string{"total", "totals", "totaux", "totales", "totais", "grand total", "total general", "total geral", "sum", "somme", "suma", "soma"}

// parsedFile is a spreadsheet whose cells are converted to values. It depends on no stored record.
type parsedFile struct {
	language api.Language
	options  api.ImportOptions
	// workbook is nil for a CSV file.
	workbook  *spreadsheet.WorkbookInfo
	columns   []column
	rows      []*parsedRow
	questions []api.ImportQuestion
	// countries are those in which a town is looked up when its row names no country.
	countries []string
}

func parseFile(upload Upload, language api.Language) (*parsedFile, error) {
	table, err := spreadsheet.ReadTable(upload.Content, optional.GetOr(upload.Options.SheetName, ""), scoreHeader)
	if err != nil {
		return nil, err
	}
	if isProse(table) {
		return nil, spreadsheet.NewFormatError()
	}
	if len(table.Rows) == 0 {
		return nil, apperror.Invalid("import_empty")
	}
	columns, err := buildColumns(table, upload.Options.Fields)
	if err != nil {
		return nil, err
	}
	file := &parsedFile{language: language, options: upload.Options, workbook: table.Workbook, columns: columns}
	for index, tableRow := range table.Rows {
		row := file.parseRow(tableRow)
		switch {
		case table.Workbook == nil && tableRow.HasValueFrom(len(table.Header.Cells)):
			row.replaceErrors("extra_cells")
		case index == len(table.Rows)-1 && isTotalRow(tableRow):
			row.replaceErrors("total_row")
		}
		file.rows = append(file.rows, row)
	}
	file.countries = inferCountries(file.rows)
	return file, nil
}

func (f *parsedFile) parseRow(tableRow spreadsheet.Row) *parsedRow {
	row := &parsedRow{number: tableRow.Number, values: sitesheet.Values{}}
	for index, column := range f.columns {
		if column.field.ID != api.ImportFieldIgnored {
			f.parseCell(row, column, tableRow.GetCell(index))
		}
	}
	row.joinAddress()
	row.validatePosition()
	return row
}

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
