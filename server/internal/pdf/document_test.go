package pdf

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/pdf/pdftest"
)

func newTestDocument() *Document {
	return NewDocument(Options{FormatPageNumber: func(pageNumber, pageCount int) string { return fmt.Sprintf("%d/%d", pageNumber, pageCount) }})
}

func encodeDocument(t *testing.T, document *Document) []byte {
	file, err := document.Encode()
	require.NoError(t, err)
	return file
}

func TestParagraphIsReadBackAsText(t *testing.T) {
	cases := map[string]struct{ text, expected string }{
		"symbols":            {"Ω Δ µ ≤ √ π 10⁻⁵ m² ℓ", "Ω Δ µ ≤ √ π 10⁻⁵ m² ℓ"},
		"accents":            {"Éçœ ñ ão e\u0301", "Éçœ ñ ão é"},
		"PDF syntax":         {`a) Tj (b \ %%EOF {nb}`, `a) Tj (b \ %%EOF {nb}`},
		"emoji":              {"before 🌩\ufe0f after", "before □ after"},
		"unsupported script": {"避雷 rod", "□□ rod"},
		"control characters": {"a\tb\r\nc\u202ed", "a b cd"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			document := newTestDocument()
			document.AddParagraph(testCase.text)

			assert.Equal(t, testCase.expected+" Fulmara 1/1", pdftest.ReadText(t, encodeDocument(t, document)))
		})
	}
}

func TestWordWiderThanItsColumnIsSplitWithoutLoss(t *testing.T) {
	document, word := newTestDocument(), strings.Repeat("Wé", 100)

	lines := document.wrapText(word, bodyStyle, 30)

	joined := ""
	for _, line := range lines {
		assert.LessOrEqual(t, document.file.GetStringWidth(line.text), 30.0)
		joined += line.text
	}
	assert.Equal(t, word, joined)
}

func TestLineIsNotBrokenAtANoBreakSpace(t *testing.T) {
	lines := newTestDocument().wrapText("Surface de 4\u00a0827\u00a0m²", bodyStyle, 22)

	assert.Equal(t, []textLine{{"Surface de", bodyStyle}, {"4\u00a0827\u00a0m²", bodyStyle}}, lines)
}

func TestTableRepeatsItsHeaderOnEveryPage(t *testing.T) {
	document := newTestDocument()
	rows := make([]Row, 100)
	for index := range rows {
		rows[index] = Row{{Text: "row"}}
	}
	document.AddTable([]Column{{Title: "Header", Weight: 1}}, rows)

	pages := pdftest.ReadPages(t, encodeDocument(t, document))

	require.Greater(t, len(pages), 1)
	for _, page := range pages {
		assert.True(t, strings.HasPrefix(page, "Header row"), page)
	}
}

func TestRowTallerThanAPageKeepsEveryLineAboveTheFooter(t *testing.T) {
	document := newTestDocument()
	document.AddTable([]Column{{Title: "Header", Weight: 1}}, []Row{{{Text: strings.Repeat("line\n", 400)}}})

	lineCount := 0
	for _, lines := range pdftest.ReadLines(t, encodeDocument(t, document)) {
		for _, line := range lines {
			if line.Text == "line" && pageHeight-line.YPt*millimetersPerPoint <= contentBottom {
				lineCount++
			}
		}
	}

	assert.Equal(t, 400, lineCount)
}

func TestHeadingMovesToThePageOfItsFirstBlock(t *testing.T) {
	document := newTestDocument()
	document.y = contentBottom - photoHeight
	document.AddHeading("Photos")
	document.AddPhotos([]Photo{{Title: "Photo 1"}})

	assert.Contains(t, pdftest.ReadPages(t, encodeDocument(t, document))[1], "1 Photos Photo 1")
}

func TestDrawingPlacesPointsAtItsStatedScale(t *testing.T) {
	document := newTestDocument()
	west, east := Position{X: -30}, Position{X: 40, Y: 10}
	drawing := document.AddDrawing([]Position{west, east})
	drawing.DrawMarker(west, ToneOK, "W")
	drawing.DrawMarker(east, ToneOK, "E")

	labels := pdftest.ReadLines(t, encodeDocument(t, document))[0]

	assert.InDelta(t, 500, drawing.ScaleDenominator, 0)
	assert.InDelta(t, 140, (labels[1].XPt-labels[0].XPt)*millimetersPerPoint, 0.01)
	assert.InDelta(t, 20, (labels[1].YPt-labels[0].YPt)*millimetersPerPoint, 0.01)
}

func TestFileNameIsNeverEmptyOrLong(t *testing.T) {
	assert.Equal(t, "document.pdf", BuildFileName("🌩 ../"))
	assert.Equal(t, strings.Repeat("a", 60)+".pdf", BuildFileName(strings.Repeat("A", 200)))
}

func TestShortParagraphIsNotSplitAcrossPages(t *testing.T) {
	document := newTestDocument()
	document.y = contentBottom - 1.5*leadStyle.lineHeight

	document.AddParagraph("first\nsecond")

	assert.Contains(t, pdftest.ReadPages(t, encodeDocument(t, document))[1], "first second")
}
