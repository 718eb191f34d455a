package pdf

import "slices"

const (
	metricPadding = 3.5
	factPadding   = 1.4
)

// Fact is a labelled value.
type Fact struct {
	Label string
	Value string
}

// AddMetrics adds a row of cards with the key figures.
func (d *Document) AddMetrics(metrics ...Fact) {
	columnStep := (contentWidth + blockGap) / float64(len(metrics))
	cardWidth := columnStep - blockGap
	cards := make([][]textLine, len(metrics))
	for index, metric := range metrics {
		cards[index] = slices.Concat(
			d.wrapText(metric.Value, headlineStyle, cardWidth-2*metricPadding),
			d.wrapText(metric.Label, captionStyle, cardWidth-2*metricPadding),
		)
	}
	height := computeMaxHeight(cards) + 2*metricPadding

	d.beginBlock(height)
	for index, lines := range cards {
		left := contentLeft + float64(index)*columnStep
		d.outlineBox(box{left, d.y, cardWidth, height})
		d.drawLines(lines, left+metricPadding, d.y+metricPadding, alignLeft)
	}
	d.y += height + blockGap
}

// AddFacts adds a grid of the facts that have a value.
func (d *Document) AddFacts(columnCount int, facts ...Fact) {
	columnWidth := contentWidth / float64(columnCount)
	var cells [][]textLine
	for _, fact := range facts {
		if fact.Value != "" {
			cells = append(cells, slices.Concat(
				d.wrapText(fact.Label, captionStyle, columnWidth-blockGap),
				d.wrapText(fact.Value, bodyStyle, columnWidth-blockGap),
			))
		}
	}
	rows := slices.Collect(slices.Chunk(cells, columnCount))
	d.beginBlock(computeLeadingHeight(rows, factPadding))
	for _, row := range rows {
		height := computeMaxHeight(row) + 2*factPadding
		d.beginBlock(height)
		for index, lines := range row {
			d.drawLines(lines, contentLeft+float64(index)*columnWidth, d.y+factPadding, alignLeft)
		}
		d.y += height
		d.drawRule(d.y, borderColor)
	}
	d.y += blockGap
}

func computeMaxHeight(columns [][]textLine) float64 {
	height := 0.0
	for _, lines := range columns {
		height = max(height, sumLineHeights(lines))
	}
	return height
}
