package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"iter"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"

	"fulmara/internal/cellvalue"
)

// Format is the number format of a column, by its built-in id in XLSX.
type Format int

// The formats. A date is displayed in the order of the reader's region.
const (
	NumberFormat Format = 0
	DateFormat   Format = 14
	TextFormat   Format = 49
)

// Column describes one column of a written sheet.
type Column struct {
	Header string
	Format Format
	// Choices, when present, are offered in a drop-down list.
	Choices []string
}

// Sheet is a table to write.
type Sheet struct {
	Name    string
	Columns []Column
	// A value is a string, a number, a time.Time or nil. A string is stored as text, never as a formula.
	Rows iter.Seq[[]any]
}

// WriteWorkbook returns an XLSX file with the sheets.
func WriteWorkbook(sheets ...Sheet) (*bytes.Buffer, error) {
	file := excelize.NewFile()
	defer file.Close()
	if err := file.SetSheetName(file.GetSheetName(0), sheets[0].Name); err != nil {
		return nil, fmt.Errorf("name sheet %q: %w", sheets[0].Name, err)
	}
	for _, sheet := range sheets {
		if err := writeSheet(file, sheet); err != nil {
			return nil, fmt.Errorf("write sheet %q: %w", sheet.Name, err)
		}
	}
	return file.WriteToBuffer()
}

func writeSheet(file *excelize.File, sheet Sheet) error {
	if _, err := file.NewSheet(sheet.Name); err != nil {
		return err
	}
	if err := addDropDownLists(file, sheet); err != nil {
		return err
	}
	stream, err := file.NewStreamWriter(sheet.Name)
	if err != nil {
		return err
	}
	styleIDs, err := formatColumns(file, stream, sheet.Columns)
	if err != nil {
		return err
	}
	if err := writeHeader(file, stream, sheet.Columns); err != nil {
		return err
	}
	rowNumber := 1
	for values := range sheet.Rows {
		rowNumber++
		if err := stream.SetRow(fmt.Sprintf("A%d", rowNumber), buildCells(values, styleIDs)); err != nil {
			return err
		}
	}
	return stream.Flush()
}

func addDropDownLists(file *excelize.File, sheet Sheet) error {
	for index, column := range sheet.Columns {
		if len(column.Choices) == 0 {
			continue
		}
		validation := excelize.NewDataValidation(true)
		validation.Sqref = fmt.Sprintf("%[1]s2:%[1]s%[2]d", FormatColumnLetter(index), maxRowCount+1)
		if err := errors.Join(validation.SetDropList(column.Choices), file.AddDataValidation(sheet.Name, validation)); err != nil {
			return err
		}
	}
	return nil
}

func formatColumns(file *excelize.File, stream *excelize.StreamWriter, columns []Column) (styleIDs []int, err error) {
	minWidths := map[Format]int{NumberFormat: 12, DateFormat: 14, TextFormat: 28}
	styleIDs = make([]int, len(columns))
	// The stream writes the last formatted column first, and Excel lists columns in ascending order.
	for index, column := range slices.Backward(columns) {
		styleID, err := file.NewStyle(&excelize.Style{NumFmt: int(column.Format)})
		number, width := index+1, max(utf8.RuneCountInString(column.Header)+4, minWidths[column.Format])
		err = errors.Join(err, stream.SetColStyle(number, number, styleID), stream.SetColWidth(number, number, float64(width)))
		if err != nil {
			return nil, err
		}
		styleIDs[index] = styleID
	}
	return styleIDs, nil
}

func writeHeader(file *excelize.File, stream *excelize.StreamWriter, columns []Column) error {
	styleID, err := file.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"101A33"}},
	})
	cells := make([]any, len(columns))
	for index, column := range columns {
		cells[index] = excelize.Cell{StyleID: styleID, Value: column.Header}
	}
	frozenHeader := &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}
	return errors.Join(err, stream.SetPanes(frozenHeader), stream.SetRow("A1", cells))
}

func buildCells(values []any, styleIDs []int) []any {
	cells := make([]any, len(values))
	for index, value := range values {
		if date, isDate := value.(time.Time); isDate && date.Year() < cellvalue.MinSerialYear {
			value = date.Format(time.DateOnly)
		}
		if value != nil {
			cells[index] = excelize.Cell{StyleID: styleIDs[index], Value: value}
		}
	}
	return cells
}
