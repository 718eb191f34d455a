package pdf

import "strings"

const (
	millimetersPerPoint = 25.4 / 72
	// The height of Inter's capitals, as a share of the font size.
	capHeightRatio = 0.727
)

// alignment is the share of a line's width that lies left of its anchor.
type alignment float64

const (
	alignLeft   alignment = 0
	alignCenter alignment = 0.5
	alignRight  alignment = 1
)

// textLine is sanitized text that needs no further wrapping.
type textLine struct {
	text  string
	style textStyle
}

func sumLineHeights(lines []textLine) float64 {
	height := 0.0
	for _, line := range lines {
		height += line.style.lineHeight
	}
	return height
}

func (d *Document) setTextStyle(style textStyle) {
	d.file.SetFont(fontFamily, style.weight, style.sizePt)
	d.file.SetTextColor(style.color.splitChannels())
}

// wrapText breaks text at spaces, and inside a word that exceeds maxWidth. Line breaks count as spaces.
// fpdf's SplitText is not used because it also breaks at the no-break spaces inside numbers.
func (d *Document) wrapText(text string, style textStyle, maxWidth float64) []textLine {
	d.setTextStyle(style)
	var lines []textLine
	for remainder := strings.TrimSpace(sanitizeText(text)); remainder != ""; {
		endIndex := d.findLineEnd(remainder, maxWidth)
		lines = append(lines, textLine{strings.TrimSpace(remainder[:endIndex]), style})
		remainder = strings.TrimSpace(remainder[endIndex:])
	}
	return lines
}

func (d *Document) findLineEnd(text string, maxWidth float64) int {
	width, lastSpaceIndex := 0.0, 0
	for index, character := range text {
		if character == ' ' {
			lastSpaceIndex = index
		}
		width += d.file.GetStringWidth(string(character))
		if width > maxWidth && lastSpaceIndex > 0 {
			return lastSpaceIndex
		}
		if width > maxWidth && index > 0 {
			return index
		}
	}
	return len(text)
}

// wrapParagraphs is wrapText that keeps line breaks. A run of blank lines becomes one.
func (d *Document) wrapParagraphs(text string, style textStyle, maxWidth float64) []textLine {
	var lines []textLine
	for paragraph := range strings.Lines(strings.TrimSpace(text)) {
		wrapped := d.wrapText(paragraph, style, maxWidth)
		if len(wrapped) == 0 && len(lines) > 0 && lines[len(lines)-1].text != "" {
			wrapped = []textLine{{style: style}}
		}
		lines = append(lines, wrapped...)
	}
	return lines
}

// truncateText is wrapText with at most maxLineCount lines. An ellipsis marks a cut.
func (d *Document) truncateText(text string, style textStyle, maxWidth float64, maxLineCount int) []textLine {
	ellipsisWidth := style.sizePt * millimetersPerPoint
	lines := d.wrapText(text, style, maxWidth-ellipsisWidth)
	if len(lines) > maxLineCount {
		lines = lines[:maxLineCount]
		lines[maxLineCount-1].text += "…"
	}
	return lines
}

func (d *Document) drawLines(lines []textLine, anchorX, top float64, align alignment) {
	for _, line := range lines {
		d.setTextStyle(line.style)
		capHeight := line.style.sizePt * millimetersPerPoint * capHeightRatio
		left := anchorX - float64(align)*d.file.GetStringWidth(line.text)
		d.file.Text(left, top+(line.style.lineHeight+capHeight)/2, line.text)
		top += line.style.lineHeight
	}
}

// drawLabel draws one line that is centered vertically on centerY.
func (d *Document) drawLabel(text string, style textStyle, anchorX, centerY float64, align alignment) {
	d.drawLines([]textLine{{sanitizeText(text), style}}, anchorX, centerY-style.lineHeight/2, align)
}

// AddParagraph adds text of any length.
func (d *Document) AddParagraph(text string) {
	d.addFlowingText(text, leadStyle)
}

// AddFootnote adds small, secondary text.
func (d *Document) AddFootnote(text string) {
	d.addFlowingText(text, captionStyle)
}

func (d *Document) addFlowingText(text string, style textStyle) {
	const maxUnbrokenLineCount = 6
	lines := d.wrapParagraphs(text, style, contentWidth)
	d.beginBlock(sumLineHeights(lines[:min(len(lines), maxUnbrokenLineCount)]))
	for _, line := range lines {
		d.beginBlock(style.lineHeight)
		d.drawLines([]textLine{line}, contentLeft, d.y, alignLeft)
		d.y += style.lineHeight
	}
	d.y += blockGap
}
