package reportpdf

import (
	"fmt"

	"fulmara/internal/locale"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

func (b conventionalBody) writeAirTermination() {
	result := b.result
	angle := b.translate(conventionalPrefix + "notApplicable")
	radius := angle
	if result.IsAngleMethodApplicable {
		angle, radius = b.formatNumber(*result.ProtectionAngleDeg, 1)+"°", b.formatLength(*result.ProtectionRadiusM)
	}
	b.AddHeading(b.translate(conventionalPrefix + "airTermination"))
	b.writeSideView()
	b.writeResults(
		b.newResultRow(conventionalPrefix+"angle", "", angle),
		b.newResultRow(conventionalPrefix+"radius", "", radius),
		b.newResultRow(conventionalPrefix+"sphere", "", b.formatLength(result.SphereRadiusM)),
		b.newResultRow(conventionalPrefix+"mesh", "", b.formatMeshSize()),
	)
}

func (b conventionalBody) writeSideView() {
	roofY, cornerX := b.result.Inputs.HeightM, b.result.RoofCornerDistanceM
	radiusM := optional.GetOr(b.result.ProtectionRadiusM, 0)
	tip := pdf.Position{Y: roofY + b.result.Inputs.RodHeightM}
	groundEndX := 1.05 * max(cornerX, radiusM)
	groundStart, groundEnd := pdf.Position{X: -groundEndX}, pdf.Position{X: groundEndX}

	drawing := b.AddDrawing([]pdf.Position{groundStart, groundEnd, tip})
	drawing.DrawStructure([]pdf.Position{{X: -cornerX}, {X: -cornerX, Y: roofY}, {X: cornerX, Y: roofY}, {X: cornerX}})
	drawing.DrawLine(groundStart, groundEnd, pdf.ToneNeutral)
	if b.result.IsAngleMethodApplicable {
		drawing.DrawPolygonalZone([]pdf.Position{{X: -radiusM, Y: roofY}, tip, {X: radiusM, Y: roofY}})
	}
	drawing.DrawLine(pdf.Position{Y: roofY}, tip, pdf.TonePrimary)
	drawing.DrawMarker(tip, pdf.TonePrimary, "h = "+b.formatEntered(&b.result.Inputs.RodHeightM, "m"))
	drawing.DrawLegend([]pdf.LegendEntry{{Tone: pdf.TonePrimary, Label: b.translate("pdf.conventional.tip")}}, b.formatRequiredLength)
	b.AddFootnote(b.translate(conventionalPrefix+"sideView") + ". " + b.formatScale(drawing))
}

func (b conventionalBody) writeDownConductors() {
	result, separation := b.result, b.result.Separation
	formula := fmt.Sprintf("s = ki × kc × ℓ / km = %s × %s × %s / %s", b.formatNumber(separation.Ki, 2),
		b.formatNumber(separation.Kc, 2), b.formatNumber(separation.ConductorLengthM, 2), b.formatNumber(separation.Km, 2))
	b.AddHeading(b.translate("app.studies.downConductors"))
	b.writeResults(
		b.newResultRow(conventionalPrefix+"conductorCount",
			b.explainLength("perimeter", b.formatLength(result.PerimeterM)), b.formatCount(result.DownConductorCount)),
		b.newResultRow(conventionalPrefix+"spacing",
			b.explainLength("maxSpacing", b.formatLength(result.MaxDownConductorSpacingM)), b.formatLength(result.DownConductorSpacingM)),
		b.newResultRow(conventionalPrefix+"separation", formula, b.formatRequiredLength(separation.DistanceM)),
	)
}

func (b conventionalBody) writeEarthTermination() {
	resistance := b.newResultRow("app.studies.earthResistance", "", "≤ "+b.formatEntered(&b.result.MaxEarthResistanceOhm, "Ω"))
	b.AddHeading(b.translate(conventionalPrefix + "earthTermination"))
	b.writeResults(append(b.listElectrodeRows(), resistance)...)
}

func (b conventionalBody) listElectrodeRows() []pdf.Row {
	electrode := b.result.Electrode
	if electrode == nil {
		return []pdf.Row{b.newResultRow(conventionalPrefix+"electrode",
			b.translate(conventionalPrefix+"resistivityNeeded"), b.translate(conventionalPrefix+"notComputed"))}
	}
	ringExplanation := b.translate(conventionalPrefix + "ringSufficient")
	if electrode.RingExtensionM > 0 {
		ringExplanation = b.explainLength("ringExtension", b.formatRequiredLength(electrode.RingExtensionM))
	}
	return []pdf.Row{
		b.newResultRow(conventionalPrefix+"electrode",
			b.explainLength("electrodeVertical", b.formatRequiredLength(electrode.VerticalLengthM)), b.formatRequiredLength(electrode.HorizontalLengthM)),
		b.newResultRow(conventionalPrefix+"ring", ringExplanation, b.formatLength(electrode.RingRadiusM)),
	}
}

func (b conventionalBody) explainLength(textName, length string) string {
	return b.translateWith(conventionalPrefix+textName, locale.Params{"Length": length})
}
