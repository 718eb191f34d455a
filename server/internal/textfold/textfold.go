// Package textfold normalizes text for comparison.
package textfold

import (
	"strings"
	"unicode"

	"golang.org/x/text/runes"
	"golang.org/x/text/unicode/norm"
)

var (
	markRemover = runes.Remove(runes.In(unicode.Mn))
	// These letters have no Unicode decomposition.
	letterReplacer = strings.NewReplacer("œ", "oe", "æ", "ae", "ß", "ss", "ø", "o", "ł", "l", "đ", "d", "ı", "i")
)

// Fold returns text in lower case and without accents.
func Fold(text string) string {
	if !strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII }) {
		return strings.ToLower(text)
	}
	return letterReplacer.Replace(strings.ToLower(markRemover.String(norm.NFKD.String(text))))
}

// SplitWords returns the folded runs of letters and digits in text.
func SplitWords(text string) []string {
	return strings.FieldsFunc(Fold(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// NormalizeEmail returns the form in which e-mail addresses are stored and compared.
func NormalizeEmail(address string) string {
	return strings.ToLower(strings.TrimSpace(address))
}

// TrimOptional removes surrounding spaces, and returns nil for a text that is absent or blank.
func TrimOptional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}
