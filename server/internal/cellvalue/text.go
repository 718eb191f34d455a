// Package cellvalue parses text, numbers, dates and coordinates as people write them in spreadsheets.
package cellvalue

import (
	"errors"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// The reasons for which a cell is not parsed.
var (
	ErrInvalid    = errors.New("cell value is invalid")
	ErrAmbiguous  = errors.New("cell value has two readings")
	ErrOutOfRange = errors.New("cell value is out of range")
)

var (
	blankValues = []string{"", "-", "--", "–", "—", "/", "?", "n/a", "n.a.", "n/d", "n/c", "null"}
	// #N/A, #REF!, #DIV/0!, #NOM?, #¡VALOR! and the like.
	formulaErrorPattern = regexp.MustCompile(`^#(N/[AD]|[¡¿]?[\p{Lu}/0]+[!?])$`)
	// CSV exporters write ="01000" to keep a leading zero in Excel.
	textFormulaPattern = regexp.MustCompile(`^="(\d+)"$`)
)

// CleanText returns text on one line, in composed form, with single spaces and no control characters.
func CleanText(text string) string {
	words := strings.FieldsFunc(norm.NFC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200b' || character == '\ufeff'
	})
	return strings.Join(words, " ")
}

// CleanParagraphs is CleanText that keeps line breaks.
func CleanParagraphs(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = CleanText(line)
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// UnwrapDigits returns the digits of ="01000", and any other text unchanged.
func UnwrapDigits(text string) string {
	if match := textFormulaPattern.FindStringSubmatch(text); match != nil {
		return match[1]
	}
	return text
}

// IsBlank reports whether a cleaned text stands for no value.
func IsBlank(text string) bool {
	return slices.ContainsFunc(blankValues, func(blank string) bool { return strings.EqualFold(text, blank) })
}

// IsFormulaError reports whether a cleaned text is the result of a failed formula.
func IsFormulaError(text string) bool {
	return formulaErrorPattern.MatchString(text)
}
