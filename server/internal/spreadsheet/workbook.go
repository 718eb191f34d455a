package spreadsheet

import (
	"archive/zip"
	"bytes"
	"regexp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"fulmara/internal/apperror"
	"fulmara/internal/optional"
)

const (
	maxExpandedMegabytes = 100
	maxSheetCount        = 50
)

var (
	// Matches the number formats 00000 and 0#" "##, but not #,##0.00.
	zeroPaddedFormatPattern = regexp.MustCompile(`^[^.]*0[^.]*[0#]`)
	zeroPaddedPattern       = regexp.MustCompile(`^0[\d .-]+$`)
	digitGroupRemover       = strings.NewReplacer(" ", "", ".", "", "-", "")
)

// WorkbookInfo describes the workbook of a table, whose numbers have a decimal point and whose
// dates are day counts.
type WorkbookInfo struct {
	SheetNames []string
	SheetName  string
	// IsDate1904 marks day counts that start in 1904 instead of 1900.
	IsDate1904 bool
}

func readWorkbook(content []byte, sheetName string, scoreHeader HeaderScorer) (Table, error) {
	if err := requireExpandedSize(content); err != nil {
		return Table{}, err
	}
	file, err := excelize.OpenReader(bytes.NewReader(content))
	if err != nil {
		return Table{}, NewFormatError()
	}
	defer file.Close()
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return Table{}, NewFormatError()
	}
	info := WorkbookInfo{SheetNames: listVisibleSheets(file), IsDate1904: optional.GetOr(properties.Date1904, false)}

	candidateNames := info.SheetNames
	if slices.Contains(info.SheetNames, sheetName) {
		candidateNames = []string{sheetName}
	} else if sheetName != "" {
		return Table{}, apperror.InvalidField("options.sheetName", "enum").With("Values", strings.Join(info.SheetNames, ", "))
	}
	sources := make([]rowSource, len(candidateNames))
	for index, name := range candidateNames {
		sources[index] = iterateSheet(file, name, excelize.Options{RawCellValue: true})
	}
	header, sourceIndex, err := findHeader(sources, scoreHeader)
	if err != nil {
		return Table{}, err
	}
	info.SheetName = candidateNames[sourceIndex]
	rows, err := readDataRows(sources[sourceIndex], header)
	if err != nil {
		return Table{}, err
	}
	if hasZeroPaddedFormat(file) {
		err = restoreLeadingZeros(rows, iterateSheet(file, info.SheetName, excelize.Options{}))
	}
	return Table{Header: header, Rows: rows, Workbook: &info}, err
}

// requireExpandedSize can trust the declared sizes, because archive/zip fails a read past them.
func requireExpandedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return NewFormatError()
	}
	remainingBytes := uint64(maxExpandedMegabytes << 20)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return apperror.TooLarge("workbook_too_large").With("Max", maxExpandedMegabytes)
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

func listVisibleSheets(file *excelize.File) []string {
	names := file.GetSheetList()
	return slices.DeleteFunc(names[:min(len(names), maxSheetCount)], func(name string) bool {
		isVisible, err := file.GetSheetVisible(name)
		return err != nil || !isVisible
	})
}

func iterateSheet(file *excelize.File, sheetName string, options excelize.Options) rowSource {
	return func(yield func(Row, error) bool) {
		rows, err := file.Rows(sheetName)
		if err != nil {
			yield(Row{}, err)
			return
		}
		defer rows.Close()
		for number := 1; rows.Next(); number++ {
			cells, err := rows.Columns(options)
			if !yield(Row{Number: number, Cells: cells}, err) {
				return
			}
		}
		if err := rows.Error(); err != nil {
			yield(Row{}, err)
		}
	}
}

// hasZeroPaddedFormat spares most workbooks a second reading. No built-in format pads a number.
func hasZeroPaddedFormat(file *excelize.File) bool {
	for styleID := 0; ; styleID++ {
		style, err := file.GetStyle(styleID)
		if err != nil { // styleID is past the last style.
			return false
		}
		if style.CustomNumFmt != nil && zeroPaddedFormatPattern.MatchString(*style.CustomNumFmt) {
			return true
		}
	}
}

// restoreLeadingZeros replaces the number 1000 by the postcode "01000" that its cell displays.
// Other number formats are ignored, because they round coordinates and reorder dates.
func restoreLeadingZeros(rows []Row, displayedRows rowSource) error {
	for displayed, err := range displayedRows {
		if err != nil {
			return NewFormatError()
		}
		if len(rows) == 0 {
			break
		}
		if displayed.Number != rows[0].Number {
			continue
		}
		for index, value := range rows[0].Cells {
			text := displayed.GetCell(index)
			if zeroPaddedPattern.MatchString(text) && strings.TrimLeft(digitGroupRemover.Replace(text), "0") == value {
				rows[0].Cells[index] = text
			}
		}
		rows = rows[1:]
	}
	return nil
}
