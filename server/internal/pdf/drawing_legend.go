package pdf

import "codeberg.org/go-pdf/fpdf"

const legendPadding = 5.0

// LegendEntry explains the marker of one tone.
type LegendEntry struct {
	Tone  Tone
	Label string
}

// DrawLegend fills the strip below the drawing: entries on the left, a scale bar on the right.
func (g Drawing) DrawLegend(entries []LegendEntry, formatLength func(lengthM float64) string) {
	d := g.document
	x, centerY := contentLeft+legendPadding, g.frame.top+g.frame.height+legendHeight/2
	for _, entry := range entries {
		d.drawMarker(x+markerRadius, centerY, entry.Tone)
		x += 3.5 * markerRadius
		d.drawLabel(entry.Label, captionStyle, x, centerY, alignLeft)
		x += d.file.GetStringWidth(entry.Label) + legendPadding
	}

	barLengthM := roundUpToStandard(minScaleBarWidth * g.ScaleDenominator / millimetersPerMeter)
	barRight := contentRight - legendPadding
	barLeft := barRight - g.scaleLength(barLengthM)
	d.setStroke(textColor, 1.5*hairlineWidth)
	d.file.Line(barLeft, centerY, barRight, centerY)
	d.file.Line(barLeft, centerY-1, barLeft, centerY+1)
	d.file.Line(barRight, centerY-1, barRight, centerY+1)
	d.drawLabel(formatLength(barLengthM), captionStrongStyle, barLeft-2, centerY, alignRight)
}

// DrawNorthArrow marks the top of the drawing as north.
func (g Drawing) DrawNorthArrow() {
	x, top := contentRight-legendPadding-1, g.frame.top+legendPadding
	g.document.drawLabel("N", captionStrongStyle, x, top, alignCenter)
	g.document.file.SetFillColor(textColor.splitChannels())
	g.document.file.Polygon([]fpdf.PointType{{X: x, Y: top + 2}, {X: x + 2, Y: top + 8}, {X: x, Y: top + 6.5}, {X: x - 2, Y: top + 8}}, "F")
}
