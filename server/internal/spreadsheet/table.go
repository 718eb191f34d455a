// Package spreadsheet reads the table of a CSV or XLSX file, and writes XLSX workbooks.
package spreadsheet

import (
	"bytes"
	"iter"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"fulmara/internal/apperror"
)

const (
	maxRowCount    = 20_000
	maxColumnCount = 256
	// The header is one of this many first rows that are not empty.
	headerSearchRowCount = 30
)

var zipSignature = []byte("PK\x03\x04")

// Row is a row that has at least one value.
type Row struct {
	// Number is the one that a spreadsheet program shows, from 1.
	Number int
	Cells  []string
}

// GetCell returns the cell at columnIndex, or "" past the end of the row.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// HasValueFrom reports whether any cell at or after columnIndex is not blank.
func (r Row) HasValueFrom(columnIndex int) bool {
	return slices.ContainsFunc(r.Cells[min(columnIndex, len(r.Cells)):], func(cell string) bool {
		return strings.TrimSpace(cell) != ""
	})
}

// Table is a header and the rows below it.
type Table struct {
	Header Row
	Rows   []Row
	// Workbook is nil for a CSV file.
	Workbook *WorkbookInfo
}

// HeaderScorer rates a row as the header of the table. 0 rules it out.
type HeaderScorer func(cells []string) int

// ReadTable returns the table under the best header of a file. The header decides the separator of
// a CSV file, and the sheet of a workbook when sheetName is empty.
func ReadTable(content []byte, sheetName string, scoreHeader HeaderScorer) (Table, error) {
	if bytes.HasPrefix(content, zipSignature) {
		return readWorkbook(content, sheetName, scoreHeader)
	}
	return readCSV(content, scoreHeader)
}

// FormatColumnLetter returns "A" for columnIndex 0.
func FormatColumnLetter(columnIndex int) string {
	letter, _ := excelize.ColumnNumberToName(columnIndex + 1) // Fails only past 16,384 columns.
	return letter
}

// NewFormatError refuses a file that holds no table.
func NewFormatError() error {
	return apperror.Invalid("not_a_spreadsheet")
}

// rowSource is one way to read a file: with one separator, or from one sheet.
type rowSource = iter.Seq2[Row, error]

// findHeader returns the row with the best score, the earliest of equal ones, and its source's index.
func findHeader(sources []rowSource, scoreHeader HeaderScorer) (header Row, sourceIndex int, err error) {
	bestScore := 0
	for index, source := range sources {
		for _, row := range readFirstRows(source) {
			score := scoreHeader(row.Cells)
			if score > bestScore || (score == bestScore && row.Number < header.Number) {
				header, sourceIndex, bestScore = row, index, score
			}
		}
	}
	if bestScore == 0 {
		return Row{}, 0, NewFormatError()
	}
	return header, sourceIndex, nil
}

// readFirstRows stops at an error, which readDataRows reports if the source is chosen.
func readFirstRows(source rowSource) []Row {
	var rows []Row
	for row, err := range source {
		if err != nil || len(rows) == headerSearchRowCount {
			break
		}
		if row.HasValueFrom(0) {
			rows = append(rows, truncateRow(row))
		}
	}
	return rows
}

func readDataRows(source rowSource, header Row) ([]Row, error) {
	var rows []Row
	for row, err := range source {
		if err != nil {
			return nil, NewFormatError()
		}
		if row.HasValueFrom(maxColumnCount) {
			return nil, apperror.TooLarge("too_many_columns").With("Max", maxColumnCount)
		}
		row = truncateRow(row)
		// A printed list repeats its header on each page.
		if row.Number <= header.Number || !row.HasValueFrom(0) || slices.Equal(row.Cells, header.Cells) {
			continue
		}
		if len(rows) == maxRowCount {
			return nil, apperror.TooLarge("too_many_rows").With("Max", float64(maxRowCount))
		}
		rows = append(rows, row)
	}
	return rows, nil
}

func truncateRow(row Row) Row {
	if len(row.Cells) > maxColumnCount {
		row.Cells = slices.Clone(row.Cells[:maxColumnCount])
	}
	return row
}
