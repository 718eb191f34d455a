package pdf

import (
	"math"

	"codeberg.org/go-pdf/fpdf"
)

const (
	drawingMargin       = 11.0
	maxDrawingHeight    = 122.0
	legendHeight        = 12.0
	minScaleBarWidth    = 20.0
	markerRadius        = 1.3
	zoneOpacity         = 0.09
	millimetersPerMeter = 1000
	// A drawing of a single point still needs a finite scale.
	minScaleDenominator = 10
)

// Position is a point of a drawing, in meters to the right of and above its origin.
type Position struct {
	X, Y float64
}

// Drawing is a framed area with a standard scale, such as 1:500.
type Drawing struct {
	ScaleDenominator float64

	document *Document
	frame    box
	center   Position
}

// AddDrawing adds an empty drawing at the largest standard scale that shows all of positions.
func (d *Document) AddDrawing(positions []Position) Drawing {
	lowest, highest := positions[0], positions[0]
	for _, position := range positions {
		lowest = Position{min(lowest.X, position.X), min(lowest.Y, position.Y)}
		highest = Position{max(highest.X, position.X), max(highest.Y, position.Y)}
	}
	metersPerMillimeter := max((highest.X-lowest.X)/(contentWidth-2*drawingMargin), (highest.Y-lowest.Y)/maxDrawingHeight)
	drawing := Drawing{
		ScaleDenominator: roundUpToStandard(max(metersPerMillimeter*millimetersPerMeter, minScaleDenominator)),
		document:         d,
		center:           Position{(lowest.X + highest.X) / 2, (lowest.Y + highest.Y) / 2},
	}
	height := drawing.scaleLength(highest.Y-lowest.Y) + 2*drawingMargin

	d.beginBlock(height + legendHeight)
	drawing.frame = box{contentLeft, d.y, contentWidth, height}
	d.outlineBox(box{contentLeft, d.y, contentWidth, height + legendHeight})
	d.drawRule(d.y+height, borderColor)
	d.y += height + legendHeight + blockGap/2
	return drawing
}

// roundUpToStandard returns the next value of the series that scale rules carry.
func roundUpToStandard(value float64) float64 {
	magnitude := math.Pow(10, math.Floor(math.Log10(value)))
	for _, factor := range []float64{1, 1.25, 2, 2.5, 5, 7.5} {
		if factor*magnitude >= value {
			return factor * magnitude
		}
	}
	return 10 * magnitude
}

func (g Drawing) scaleLength(lengthM float64) float64 {
	return lengthM * millimetersPerMeter / g.ScaleDenominator
}

func (g Drawing) projectPosition(position Position) (x, y float64) {
	return g.frame.left + g.frame.width/2 + g.scaleLength(position.X-g.center.X),
		g.frame.top + g.frame.height/2 - g.scaleLength(position.Y-g.center.Y)
}

func (g Drawing) projectPolygon(corners []Position) []fpdf.PointType {
	points := make([]fpdf.PointType, len(corners))
	for index, corner := range corners {
		points[index].X, points[index].Y = g.projectPosition(corner)
	}
	return points
}

// DrawStructure draws the outline of a building.
func (g Drawing) DrawStructure(corners []Position) {
	g.document.file.SetFillColor(backgroundColor.splitChannels())
	g.document.setStroke(secondaryTextColor, 2*hairlineWidth)
	g.document.file.Polygon(g.projectPolygon(corners), "FD")
}

// DrawLine draws a straight line.
func (g Drawing) DrawLine(start, end Position, tone Tone) {
	points := g.projectPolygon([]Position{start, end})
	g.document.setStroke(colorsByTone[tone].foreground, 2*hairlineWidth)
	g.document.file.Line(points[0].X, points[0].Y, points[1].X, points[1].Y)
}

// DrawCircularZone draws a translucent protected area.
func (g Drawing) DrawCircularZone(center Position, radiusM float64) {
	x, y := g.projectPosition(center)
	g.drawZone(func(style string) { g.document.file.Circle(x, y, g.scaleLength(radiusM), style) })
}

// DrawPolygonalZone draws a translucent protected area.
func (g Drawing) DrawPolygonalZone(corners []Position) {
	g.drawZone(func(style string) { g.document.file.Polygon(g.projectPolygon(corners), style) })
}

func (g Drawing) drawZone(drawShape func(style string)) {
	file := g.document.file
	file.SetFillColor(primaryColor.splitChannels())
	file.SetAlpha(zoneOpacity, "Normal")
	drawShape("F")
	file.SetAlpha(1, "Normal")
	g.document.setStroke(primaryColor, 1.5*hairlineWidth)
	drawShape("D")
}

// DrawMarker draws a labelled point.
func (g Drawing) DrawMarker(position Position, tone Tone, label string) {
	x, y := g.projectPosition(position)
	g.document.drawMarker(x, y, tone)
	g.document.drawLabel(label, captionStrongStyle.withTone(tone), x+1.5*markerRadius, y-2*markerRadius, alignLeft)
}

// drawMarker gives each tone its own shape, so that a monochrome print keeps the meaning.
func (d *Document) drawMarker(x, y float64, tone Tone) {
	d.file.SetFillColor(colorsByTone[tone].foreground.splitChannels())
	switch tone {
	case TonePrimary:
		const radius = 1.4 * markerRadius
		d.file.Polygon([]fpdf.PointType{{X: x, Y: y - radius}, {X: x + radius, Y: y}, {X: x, Y: y + radius}, {X: x - radius, Y: y}}, "F")
	case ToneAlert:
		d.file.Rect(x-markerRadius, y-markerRadius, 2*markerRadius, 2*markerRadius, "F")
	default:
		d.file.Circle(x, y, markerRadius, "F")
	}
}
