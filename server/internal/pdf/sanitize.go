package pdf

import (
	"fmt"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const (
	// fpdf encodes each character in 16 bits.
	maxCodePoint = 0xFFFF
	// A character that cannot be printed leaves a mark, because dropping it could change a meaning.
	missingGlyph = '□'
)

var getFont = sync.OnceValue(func() *sfnt.Font {
	font, err := sfnt.Parse(regularFont)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	return font
})

// sanitizeText returns text as one line of characters that the font can print.
func sanitizeText(text string) string {
	var buffer sfnt.Buffer
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp) {
			return ' '
		}
		if unicode.In(character, unicode.Cf, unicode.Variation_Selector) {
			return -1
		}
		glyphIndex, err := getFont().GlyphIndex(&buffer, character)
		if err != nil || glyphIndex == 0 || character > maxCodePoint {
			return missingGlyph
		}
		return character
	}, norm.NFC.String(text))
}
