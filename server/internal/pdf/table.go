package pdf

import "slices"

const (
	cellPaddingX = 2.0
	cellPaddingY = 1.6
	barHeight    = 2.4
)

// Column is a column of a table. The columns share the page's width in proportion to their Weight.
type Column struct {
	Title     string
	Weight    float64
	IsNumeric bool
}

// Cell is a text with an optional, smaller Detail below it. Both keep their line breaks.
type Cell struct {
	Text     string
	Detail   string
	IsStrong bool
	Tone     Tone
	// BarRatio, from 0 to 1, draws a bar over that share of the cell's width.
	BarRatio float64
}

// Row has one cell for each column.
type Row []Cell

type tableColumn struct {
	textLeft, textWidth float64
	align               alignment
}

type table struct {
	*Document
	columns []tableColumn
	header  [][]textLine
}

// AddTable adds a table that repeats its header on each page. Without column titles it has no header.
func (d *Document) AddTable(columns []Column, rows []Row) {
	t := d.newTable(columns)
	wrappedRows := make([][][]textLine, len(rows))
	for index, row := range rows {
		wrappedRows[index] = t.wrapRow(row)
	}
	d.beginBlock(computeMaxHeight(t.header) + 2*cellPaddingY + computeLeadingHeight(wrappedRows, cellPaddingY))
	t.drawHeader()
	for index, cells := range wrappedRows {
		if index > 0 && !d.hasRoomFor(min(computeMaxHeight(cells)+2*cellPaddingY, maxUnbrokenHeight)) {
			d.addPage()
			t.drawHeader()
		}
		t.drawBars(rows[index])
		t.drawRow(cells)
	}
	d.y += blockGap
}

func (d *Document) newTable(columns []Column) table {
	totalWeight := 0.0
	for _, column := range columns {
		totalWeight += column.Weight
	}
	t := table{Document: d}
	left := contentLeft
	for _, column := range columns {
		width := contentWidth * column.Weight / totalWeight
		layout := tableColumn{textLeft: left + cellPaddingX, textWidth: width - 2*cellPaddingX}
		if column.IsNumeric {
			layout.align = alignRight
		}
		t.columns = append(t.columns, layout)
		t.header = append(t.header, d.wrapText(column.Title, captionStrongStyle, layout.textWidth))
		left += width
	}
	return t
}

func (t table) wrapRow(row Row) [][]textLine {
	cells := make([][]textLine, len(row))
	for index, cell := range row {
		style := bodyStyle
		if cell.IsStrong || cell.Tone != ToneNeutral {
			style = bodyStrongStyle.withTone(cell.Tone)
		}
		width := t.columns[index].textWidth
		cells[index] = slices.Concat(t.wrapParagraphs(cell.Text, style, width), t.wrapParagraphs(cell.Detail, captionStyle, width))
	}
	return cells
}

func (t table) drawHeader() {
	if textHeight := computeMaxHeight(t.header); textHeight > 0 {
		t.fillBox(box{contentLeft, t.y, contentWidth, textHeight + 2*cellPaddingY}, backgroundColor, 1)
		t.drawCells(t.header)
	}
}

func (t table) drawBars(row Row) {
	top := t.y + cellPaddingY + (bodyStyle.lineHeight-barHeight)/2
	for index, cell := range row {
		if column := t.columns[index]; cell.BarRatio > 0 {
			t.fillBox(box{column.textLeft, top, cell.BarRatio * column.textWidth, barHeight}, colorsByTone[cell.Tone].foreground, 0)
		}
	}
}

// drawRow draws the lines that fit on the page, and the others on the following pages.
func (t table) drawRow(cells [][]textLine) {
	for {
		fitting := make([][]textLine, len(cells))
		for index, lines := range cells {
			fitting[index], cells[index] = splitLines(lines, contentBottom-t.y-cellPaddingY)
		}
		t.drawCells(fitting)
		if computeMaxHeight(cells) == 0 {
			t.drawRule(t.y, borderColor)
			return
		}
		t.addPage()
		t.drawHeader()
	}
}

func (t table) drawCells(cells [][]textLine) {
	for index, lines := range cells {
		column := t.columns[index]
		t.drawLines(lines, column.textLeft+float64(column.align)*column.textWidth, t.y+cellPaddingY, column.align)
	}
	t.y += computeMaxHeight(cells) + 2*cellPaddingY
}

func splitLines(lines []textLine, maxHeight float64) (fitting, remaining []textLine) {
	height := 0.0
	for index, line := range lines {
		if height += line.style.lineHeight; height > maxHeight {
			return lines[:index], lines[index:]
		}
	}
	return lines, nil
}
