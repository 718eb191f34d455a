package pdf

import "slices"

// Callout is a statement on a tinted panel. Title and Text are each optional.
type Callout struct {
	Tone  Tone
	Title string
	Text  string
}

type calloutSize struct {
	titleStyle, textStyle textStyle
	padding, bottomGap    float64
}

// AddVerdict adds the main statement of a document.
func (d *Document) AddVerdict(callout Callout) {
	d.addCallout(callout, calloutSize{headlineStyle, leadStyle, 5, blockGap})
}

// AddNotices adds smaller statements.
func (d *Document) AddNotices(callouts ...Callout) {
	for _, callout := range callouts {
		d.addCallout(callout, calloutSize{bodyStrongStyle, bodyStyle, 2.5, blockGap / 2})
	}
}

func (d *Document) addCallout(callout Callout, size calloutSize) {
	iconDiameter := size.titleStyle.lineHeight
	textLeft := contentLeft + size.padding + 1.5*iconDiameter
	textWidth := contentRight - size.padding - textLeft
	lines := slices.Concat(
		d.wrapText(callout.Title, size.titleStyle.withTone(callout.Tone), textWidth),
		d.wrapText(callout.Text, size.textStyle, textWidth),
	)
	height := sumLineHeights(lines) + 2*size.padding

	d.beginBlock(height)
	d.fillBox(box{contentLeft, d.y, contentWidth, height}, colorsByTone[callout.Tone].container, cornerRadius)
	iconOffset := size.padding + iconDiameter/2
	d.drawToneIcon(callout.Tone, contentLeft+iconOffset, d.y+iconOffset, iconDiameter)
	d.drawLines(lines, textLeft, d.y+size.padding, alignLeft)
	d.y += height + size.bottomGap
}
