// Package pdftest reads back the documents of package pdf.
package pdftest

import (
	"bytes"
	"image"
	"image/jpeg"
	"strings"
	"testing"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

// Line is one line of text. Its position is that of its baseline's start, from the bottom left corner.
type Line struct {
	Text     string
	XPt, YPt float64
}

// ReadLines returns the lines of each page, in drawing order.
func ReadLines(t testing.TB, file []byte) [][]Line {
	t.Helper()
	reader, err := pdf.NewReader(bytes.NewReader(file), int64(len(file)))
	require.NoError(t, err)
	// The library's own text extraction drops the high byte of characters above U+00FF.
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	pages := make([][]Line, reader.NumPage())
	for index := range pages {
		var line Line
		pdf.Interpret(reader.Page(index+1).V.Key("Contents"), func(operands *pdf.Stack, operator string) {
			switch operator {
			case "Td":
				line.YPt, line.XPt = operands.Pop().Float64(), operands.Pop().Float64()
			case "Tj":
				line.Text, err = decoder.String(operands.Pop().RawString())
				require.NoError(t, err)
				pages[index] = append(pages[index], line)
			}
		})
	}
	return pages
}

// ReadPages returns the text of each page, with one plain space for any run of white space.
func ReadPages(t testing.TB, file []byte) []string {
	t.Helper()
	var pages []string
	for _, lines := range ReadLines(t, file) {
		var words []string
		for _, line := range lines {
			words = append(words, strings.Fields(line.Text)...)
		}
		pages = append(pages, strings.Join(words, " "))
	}
	return pages
}

// ReadText returns the text of ReadPages as one string.
func ReadText(t testing.TB, file []byte) string {
	t.Helper()
	return strings.Join(ReadPages(t, file), " ")
}

// ReadJPEGs returns the distinct JPEG images that the file embeds, in no particular order.
func ReadJPEGs(t testing.TB, file []byte) []image.Image {
	t.Helper()
	var images []image.Image
	for stream := range bytes.SplitSeq(file, []byte("stream\n")) {
		if bytes.HasPrefix(stream, []byte{0xFF, 0xD8}) {
			decoded, err := jpeg.Decode(bytes.NewReader(stream))
			require.NoError(t, err)
			images = append(images, decoded)
		}
	}
	return images
}
