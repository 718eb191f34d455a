package reportpdf

import (
	"math"
	"slices"
	"strconv"

	"fulmara/internal/api"
	"fulmara/internal/geo"
	"fulmara/internal/locale"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

func (b eseBody) writePlan() {
	var masts, circleBounds, points, corners []pdf.Position
	for index, mast := range b.result.Inputs.Masts {
		center, radiusM := b.projectToPlan(mast.Lat, mast.Lng), b.result.Masts[index].RpM
		masts = append(masts, center)
		circleBounds = append(circleBounds,
			pdf.Position{X: center.X - radiusM, Y: center.Y - radiusM}, pdf.Position{X: center.X + radiusM, Y: center.Y + radiusM})
	}
	for index, point := range b.result.Inputs.Points {
		points = append(points, b.projectToPlan(point.Lat, point.Lng))
		if optional.GetOr(point.IsCorner, false) {
			corners = append(corners, points[index])
		}
	}

	b.AddHeading(b.translate("pdf.ese.plan"))
	drawing := b.AddDrawing(slices.Concat(circleBounds, points))
	drawing.DrawStructure(corners)
	for index, center := range masts {
		drawing.DrawCircularZone(center, b.result.Masts[index].RpM)
	}
	for index, center := range masts {
		drawing.DrawMarker(center, pdf.TonePrimary, getMastLabel(index))
	}
	for index, position := range points {
		drawing.DrawMarker(position, getPointTone(b.result.Points[index]), strconv.Itoa(index+1))
	}
	drawing.DrawNorthArrow()
	drawing.DrawLegend([]pdf.LegendEntry{
		{Tone: pdf.TonePrimary, Label: b.translate("app.studies.ese.rod")},
		{Tone: pdf.ToneOK, Label: b.translate("pdf.ese.covered")},
		{Tone: pdf.ToneAlert, Label: b.translate("pdf.ese.uncovered")},
	}, b.formatRequiredLength)
	b.AddFootnote(joinNonEmpty(" ", b.formatScale(drawing), b.translate("pdf.ese.plan_note"), b.describeOrigin()))
}

// describeOrigin returns "" when the design's coordinates do not locate the building.
func (b eseBody) describeOrigin() string {
	origin := b.getOrigin()
	if !origin.IsGeoreferenced || b.isLocationApproximate() {
		return ""
	}
	return b.translateWith("pdf.ese.origin", locale.Params{"Coordinates": b.formatCoordinates(origin.Lat, origin.Lng)})
}

func (b eseBody) getOrigin() api.EseOrigin {
	firstMast := b.result.Inputs.Masts[0]
	return optional.GetOr(b.result.Inputs.Origin, api.EseOrigin{Lat: firstMast.Lat, Lng: firstMast.Lng, IsGeoreferenced: true})
}

func (f formatter) formatScale(drawing pdf.Drawing) string {
	return f.translateWith("pdf.scale", locale.Params{"Denominator": drawing.ScaleDenominator})
}

// projectToPlan returns the offset east and north of the design's origin.
func (b eseBody) projectToPlan(lat, lng float64) pdf.Position {
	origin := b.getOrigin()
	return pdf.Position{
		X: math.Remainder(lng-origin.Lng, 360) * geo.MetersPerDegree * math.Cos(origin.Lat*math.Pi/180),
		Y: (lat - origin.Lat) * geo.MetersPerDegree,
	}
}

func (b eseBody) formatPlanPosition(lat, lng float64) string {
	position := b.projectToPlan(lat, lng)
	return b.translateWith("app.studies.ese.position", locale.Params{"East": b.formatLength(position.X), "North": b.formatLength(position.Y)})
}

// getMastLabel returns a letter, because points have the numbers. A design has at most 20 masts.
func getMastLabel(index int) string {
	return string(rune('A' + index))
}

func getPointTone(point api.EsePointResult) pdf.Tone {
	if point.IsCovered {
		return pdf.ToneOK
	}
	return pdf.ToneAlert
}
