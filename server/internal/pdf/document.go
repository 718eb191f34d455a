// Package pdf lays out A4 documents in Fulmara's style. Lengths are in millimeters unless named otherwise.
package pdf

import (
	"bytes"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

// ContentType is the media type of a PDF file.
const ContentType = "application/pdf"

const (
	pageWidth     = 210.0
	pageHeight    = 297.0
	contentLeft   = 18.0
	contentRight  = pageWidth - contentLeft
	contentWidth  = contentRight - contentLeft
	contentTop    = 24.0
	contentBottom = pageHeight - 20
	blockGap      = 4.0
	cornerRadius  = 2.0
	// A taller table, grid or row may continue on the next page.
	maxUnbrokenHeight = 100.0
)

// Options holds a document's metadata and the texts that its pages repeat.
type Options struct {
	Title     string
	Subject   string
	Issuer    string
	Reference string
	Language  string
	CreatedAt time.Time
	// Watermark is printed across every page, unless it is empty.
	Watermark        string
	FormatPageNumber func(pageNumber, pageCount int) string
}

// Document is a sequence of blocks that flows over pages. Encode reports any error of a block.
type Document struct {
	file    *fpdf.Fpdf
	options Options
	// y is the top of the next block on the current page.
	y               float64
	pendingHeadings []heading
	sectionCount    int
	imageCount      int
}

// NewDocument returns a document with one empty page.
func NewDocument(options Options) *Document {
	file := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	file.SetAutoPageBreak(false, 0)
	// fpdf pads font tables in place, so concurrent documents cannot share the bytes.
	file.AddUTF8FontFromBytes(fontFamily, regularWeight, bytes.Clone(regularFont))
	file.AddUTF8FontFromBytes(fontFamily, strongWeight, bytes.Clone(semiBoldFont))
	file.SetTitle(sanitizeText(options.Title), true)
	file.SetSubject(sanitizeText(options.Subject), true)
	file.SetAuthor(sanitizeText(options.Issuer), true)
	file.SetCreator(ProductName, false)
	file.SetLang(options.Language)
	file.SetCreationDate(options.CreatedAt)
	file.SetModificationDate(options.CreatedAt)
	file.SetLineCapStyle("round")
	file.SetLineJoinStyle("round")
	file.AddPage()
	return &Document{file: file, options: options, y: letterheadTop}
}

// Encode adds each page's header, footer and watermark, and returns the file.
func (d *Document) Encode() ([]byte, error) {
	for pageIndex := range d.file.PageCount() {
		d.decoratePage(pageIndex + 1)
	}
	var output bytes.Buffer
	if err := d.file.Output(&output); err != nil {
		return nil, fmt.Errorf("encode PDF of %d pages: %w", d.file.PageCount(), err)
	}
	return output.Bytes(), nil
}

// beginBlock draws the pending headings, on a new page unless minHeight fits below them.
func (d *Document) beginBlock(minHeight float64) {
	for _, pending := range d.pendingHeadings {
		minHeight += pending.computeHeight()
	}
	if !d.hasRoomFor(minHeight) {
		d.addPage()
	}
	for _, pending := range d.pendingHeadings {
		d.drawHeading(pending)
	}
	d.pendingHeadings = nil
}

// computeLeadingHeight returns the room that rows need where they start: all of a short block, or else its first row.
func computeLeadingHeight(rows [][][]textLine, rowPadding float64) float64 {
	totalHeight := 0.0
	for _, cells := range rows {
		totalHeight += computeMaxHeight(cells) + 2*rowPadding
		if totalHeight > maxUnbrokenHeight {
			return min(computeMaxHeight(rows[0])+2*rowPadding, maxUnbrokenHeight)
		}
	}
	return totalHeight
}

func (d *Document) hasRoomFor(height float64) bool {
	return d.y+height <= contentBottom
}

func (d *Document) addPage() {
	d.file.AddPage()
	d.y = contentTop
}
