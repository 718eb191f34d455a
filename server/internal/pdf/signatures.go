package pdf

import "slices"

const (
	signaturePadding       = 4.0
	handwritingHeight      = 14.0
	verificationQRCodeSize = 26.0
)

// Signature is a box that a person signs by hand.
type Signature struct {
	Role   string
	Name   string
	Detail string
	// Prompt stands below the line to sign on.
	Prompt string
}

// Verification says how to check a document. Without a URL it shows no QR code.
type Verification struct {
	Title string
	Text  string
	URL   string
}

// AddSignatureBlock adds the signature boxes side by side and the verification below them, on one page.
func (d *Document) AddSignatureBlock(signatures []Signature, verification Verification) {
	columnStep := (contentWidth + blockGap) / float64(len(signatures))
	textWidth := columnStep - blockGap - 2*signaturePadding
	columns := make([][]textLine, len(signatures))
	for index, signature := range signatures {
		columns[index] = slices.Concat(
			d.wrapText(signature.Role, captionStyle, textWidth),
			d.wrapText(signature.Name, subheadingStyle, textWidth),
			d.wrapText(signature.Detail, captionStyle, textWidth),
		)
	}
	lineOffset := signaturePadding + computeMaxHeight(columns) + handwritingHeight
	boxHeight := lineOffset + captionStyle.lineHeight + signaturePadding

	d.beginBlock(boxHeight + blockGap + verificationQRCodeSize)
	for index, signature := range signatures {
		left := contentLeft + float64(index)*columnStep
		textLeft, lineY := left+signaturePadding, d.y+lineOffset
		d.outlineBox(box{left, d.y, columnStep - blockGap, boxHeight})
		d.drawLines(columns[index], textLeft, d.y+signaturePadding, alignLeft)
		d.setStroke(secondaryTextColor, hairlineWidth)
		d.file.Line(textLeft, lineY, textLeft+textWidth, lineY)
		d.drawLabel(signature.Prompt, captionStyle, textLeft, lineY+3, alignLeft)
	}
	d.y += boxHeight + blockGap
	d.drawVerification(verification)
}

func (d *Document) drawVerification(verification Verification) {
	textLeft := contentLeft
	if verification.URL != "" {
		d.drawQRCode(verification.URL, contentLeft, d.y, verificationQRCodeSize)
		textLeft += verificationQRCodeSize + blockGap/2
	}
	d.drawLines(slices.Concat(
		d.wrapText(verification.Title, bodyStrongStyle, contentRight-textLeft),
		d.wrapText(verification.Text, captionStyle, contentRight-textLeft),
		d.wrapText(verification.URL, captionStyle.withColor(primaryColor), contentRight-textLeft),
	), textLeft, d.y+blockGap/2, alignLeft)
	d.y += verificationQRCodeSize + blockGap
}
