package siteimport

import (
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/optional"
	"fulmara/internal/sitesheet"
	"fulmara/internal/spreadsheet"
)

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
	mergeUnitRow(&table)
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
