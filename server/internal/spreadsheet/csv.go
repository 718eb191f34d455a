package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"fulmara/internal/apperror"
)

// Bounds the cells of one record, which the CSV reader allocates at once.
const maxLineBytes = 100_000

var (
	separators     = []rune{'\t', ';', ',', '|'}
	textMediaTypes = []string{"text/plain", "text/csv", "text/tab-separated-values"}
	// Excel for Mac ends lines with CR, and fixed-width exports pad with NUL.
	textNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\x00", "")
)

func readCSV(content []byte, scoreHeader HeaderScorer) (Table, error) {
	decoded, err := decodeText(content)
	text := textNormalizer.Replace(string(decoded))
	if err != nil || !isPlainText(text) {
		return Table{}, NewFormatError()
	}
	sources := make([]rowSource, len(separators))
	for index, separator := range separators {
		sources[index] = iterateRecords(text, separator)
	}
	header, sourceIndex, err := findHeader(sources, scoreHeader)
	if err != nil {
		return Table{}, err
	}
	rows, err := readDataRows(sources[sourceIndex], header)
	if err != nil {
		return Table{}, err
	}
	return Table{Header: header, Rows: rows}, requireClosedQuotes(text, separators[sourceIndex])
}

func isPlainText(text string) bool {
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return false
		}
	}
	mediaType, err := mimetype.DetectReader(strings.NewReader(text))
	return err == nil && slices.ContainsFunc(textMediaTypes, mediaType.Is)
}

func newRecordReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// Trimming would also skip the tabs around an empty cell.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

func iterateRecords(text string, separator rune) rowSource {
	return func(yield func(Row, error) bool) {
		reader := newRecordReader(text, separator)
		reader.LazyQuotes = true // For the seconds of 45°30'15"N.
		cellLineBreakCount := 0
		for {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			if err != nil {
				yield(Row{}, err)
				return
			}
			lineNumber, _ := reader.FieldPos(0)
			if !yield(Row{Number: lineNumber - cellLineBreakCount, Cells: cells}, nil) {
				return
			}
			for _, cell := range cells {
				cellLineBreakCount += strings.Count(cell, "\n")
			}
		}
	}
}

// requireClosedQuotes refuses a quoted cell that does not end with a quote. LazyQuotes would add
// the following rows to that cell.
func requireClosedQuotes(text string, separator rune) error {
	reader := newRecordReader(text, separator)
	reader.ReuseRecord = true
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return apperror.Invalid("unclosed_quote").With("Line", parseError.StartLine)
		}
	}
}
