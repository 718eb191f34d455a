package pdf

import "strconv"

const (
	sectionTopGap      = 2.5
	sectionNumberWidth = 8.0
	headingBottomGap   = 1.2
	sectionRuleGap     = 2.4
)

type heading struct {
	lines []textLine
	// sectionNumber is 0 for a subheading.
	sectionNumber int
}

// AddHeading starts a numbered section. It stays on the page of the block that follows it.
func (d *Document) AddHeading(title string) {
	d.sectionCount++
	lines := d.wrapText(title, headingStyle, contentWidth-sectionNumberWidth)
	d.pendingHeadings = append(d.pendingHeadings, heading{lines: lines, sectionNumber: d.sectionCount})
}

// AddSubheading starts a part of a section.
func (d *Document) AddSubheading(title string) {
	d.pendingHeadings = append(d.pendingHeadings, heading{lines: d.wrapText(title, subheadingStyle, contentWidth)})
}

func (h heading) computeHeight() float64 {
	height := sumLineHeights(h.lines) + headingBottomGap
	if h.sectionNumber > 0 {
		height += sectionTopGap + sectionRuleGap
	}
	return height
}

func (d *Document) drawHeading(h heading) {
	top := d.y
	d.y += h.computeHeight()
	if h.sectionNumber == 0 {
		d.drawLines(h.lines, contentLeft, top, alignLeft)
		return
	}
	number := textLine{strconv.Itoa(h.sectionNumber), headingStyle.withColor(primaryColor)}
	d.drawLines([]textLine{number}, contentLeft, top+sectionTopGap, alignLeft)
	d.drawLines(h.lines, contentLeft+sectionNumberWidth, top+sectionTopGap, alignLeft)
	d.drawRule(d.y-sectionRuleGap, textColor)
	d.file.Bookmark(h.lines[0].text, 0, top)
}
