package pdf

import "slices"

const (
	letterheadTop      = 14.0
	logoWidth          = 58.0
	logoHeight         = 18.0
	letterheadMarkSize = 10.0
	titlePadding       = 7.0
	titleQRCodeSize    = 24.0
)

// Letterhead identifies the issuer of a document.
type Letterhead struct {
	Name    string
	Details []string
	// LogoJPEG is optional.
	LogoJPEG []byte
}

// AddLetterhead adds the issuer's logo, or else its name, with its details on the right.
func (d *Document) AddLetterhead(letterhead Letterhead) {
	const detailsWidth = 100.0
	var details []textLine
	leftHeight := logoHeight
	if letterhead.LogoJPEG == nil {
		name := d.wrapText(letterhead.Name, headlineStyle, contentWidth-detailsWidth-blockGap)
		d.drawLines(name, contentLeft, d.y, alignLeft)
		leftHeight = sumLineHeights(name)
	} else {
		d.drawImage(letterhead.LogoJPEG, "jpg", box{contentLeft, d.y, logoWidth, logoHeight}, alignLeft)
		details = d.wrapText(letterhead.Name, subheadingStyle, detailsWidth)
	}
	for _, detail := range letterhead.Details {
		details = append(details, d.truncateText(detail, captionStyle, detailsWidth, 3)...)
	}
	d.drawLines(details, contentRight, d.y, alignRight)
	d.y += max(leftHeight, sumLineHeights(details)) + blockGap
}

// AddProductLetterhead heads a document that no company issues.
func (d *Document) AddProductLetterhead() {
	d.drawProductMark(contentLeft, d.y, letterheadMarkSize)
	d.drawLabel(ProductName, headlineStyle, contentLeft+letterheadMarkSize+3, d.y+letterheadMarkSize/2, alignLeft)
	d.y += letterheadMarkSize + blockGap
}

// TitleBlock is the dark panel at the top of the first page.
type TitleBlock struct {
	Title   string
	Subject string
	Detail  string
	Facts   []Fact
	// VerificationURL is shown as a QR code, unless it is empty.
	VerificationURL string
}

// AddTitleBlock adds the title, with the facts side by side below it.
func (d *Document) AddTitleBlock(block TitleBlock) {
	const innerLeft, innerWidth = contentLeft + titlePadding, contentWidth - 2*titlePadding
	const textWidth = innerWidth - titleQRCodeSize - blockGap
	lines := slices.Concat(
		d.wrapText(block.Title, titleStyle.withColor(surfaceColor), textWidth),
		d.truncateText(block.Subject, headingStyle.withColor(accentColor), textWidth, 2),
		d.truncateText(block.Detail, leadStyle.withColor(inverseSecondaryColor), textWidth, 2),
	)
	// A draft leaves room for the QR code, so that its pages break like those of the published file.
	headHeight := max(sumLineHeights(lines), titleQRCodeSize)

	columnWidth := innerWidth / float64(len(block.Facts))
	columns := make([][]textLine, len(block.Facts))
	for index, fact := range block.Facts {
		columns[index] = slices.Concat(
			d.wrapText(fact.Label, captionStyle.withColor(inverseSecondaryColor), columnWidth),
			d.truncateText(fact.Value, bodyStrongStyle.withColor(surfaceColor), columnWidth, 2),
		)
	}

	factsTop := d.y + titlePadding + headHeight + blockGap
	bottom := factsTop + computeMaxHeight(columns) + titlePadding - 1
	d.fillBox(box{contentLeft, d.y, contentWidth, bottom - d.y}, textColor, cornerRadius)
	d.drawLines(lines, innerLeft, d.y+titlePadding, alignLeft)
	for index, column := range columns {
		d.drawLines(column, innerLeft+float64(index)*columnWidth, factsTop, alignLeft)
	}
	if block.VerificationURL != "" {
		d.drawQRCode(block.VerificationURL, contentRight-titlePadding-titleQRCodeSize, d.y+titlePadding, titleQRCodeSize)
	}
	d.y = bottom + blockGap
}
