package reportpdf

import (
	"strconv"

	"fulmara/internal/locale"
	"fulmara/internal/pdf"
)

func (b eseBody) writeDetails() {
	result := b.result
	b.AddHeading(b.translate("app.studies.detail.inputs"))
	b.AddFacts(3,
		b.newFact("app.common.protectionLevel", b.formatLevel(result.Level)),
		b.newFact("app.studies.ese.buildingHeight", b.formatRecorded(b.formatEntered(result.Inputs.BuildingHeightM, "m"))),
		b.newFact("app.studies.ese.reduction", b.formatBoolean(result.ReductionFactor < 1)),
	)
	b.writePlan()
	b.writeMasts()
	if len(result.Points) > 0 {
		b.writePoints()
	}
	b.writeWorking()
	b.writeRules()
}

func (b eseBody) writeMasts() {
	rows := make([]pdf.Row, len(b.result.Masts))
	for index, result := range b.result.Masts {
		mast := b.result.Inputs.Masts[index]
		deltaT := pdf.Cell{Text: b.formatEntered(&result.DeltaTUs, "µs")}
		if result.IsDeltaTCapped {
			deltaT.Detail = b.translateWith("pdf.ese.declared", locale.Params{"Value": b.formatEntered(&mast.DeltaTUs, "µs")})
		}
		rows[index] = pdf.Row{
			{Text: getMastLabel(index), Tone: pdf.TonePrimary},
			{Text: b.getMastName(index), Detail: b.formatPlanPosition(mast.Lat, mast.Lng)},
			deltaT,
			{Text: b.formatEntered(&mast.HeightM, "m")},
			{Text: b.formatLength(result.RpM), IsStrong: true},
		}
	}
	b.AddHeading(b.translate("app.studies.ese.rods"))
	b.AddTable([]pdf.Column{
		{Weight: 1},
		b.newColumn("app.studies.ese.rod", 6),
		{Title: "ΔT", Weight: 2.7, IsNumeric: true},
		b.newNumericColumn("app.studies.ese.height", 3.2),
		b.newNumericColumn("app.studies.ese.radius", 3.2),
	}, rows)
}

func (b eseBody) writePoints() {
	rows := make([]pdf.Row, len(b.result.Points))
	for index, result := range b.result.Points {
		point := b.result.Inputs.Points[index]
		radius, margin := b.formatLength(result.RpM), b.formatLength(floorMargin(result.MarginM))
		coverageID := "pdf.ese.uncovered"
		if result.IsCovered {
			coverageID = "pdf.ese.covered"
		}
		if result.IsMastTooShort {
			radius, margin, coverageID = "–", "–", "app.studies.ese.mastTooShort"
		}
		rows[index] = pdf.Row{
			{Text: strconv.Itoa(index + 1), Tone: getPointTone(result)},
			{Text: point.Name, Detail: b.formatPlanPosition(point.Lat, point.Lng)},
			{Text: b.formatEntered(&point.ElevationM, "m")},
			{Text: b.formatQuantity(result.HeightM, "m", 2)},
			{Text: radius},
			{Text: b.formatLength(result.DistanceM), Detail: b.translateWith("pdf.ese.from_mast", locale.Params{"Label": getMastLabel(result.MastIndex)})},
			{Text: margin, IsStrong: true},
			{Text: b.translate(coverageID), Tone: getPointTone(result)},
		}
	}
	b.AddHeading(b.translate("app.studies.ese.points"))
	b.AddTable([]pdf.Column{
		{Weight: 1},
		b.newColumn("app.studies.ese.point", 4.3),
		b.newNumericColumn("app.studies.ese.elevation", 1.9),
		{Title: "h", Weight: 1.5, IsNumeric: true},
		{Title: "Rp", Weight: 1.5, IsNumeric: true},
		b.newNumericColumn("pdf.ese.distance", 1.7),
		b.newNumericColumn("pdf.ese.margin", 1.8),
		b.newColumn("app.studies.result", 2.4),
	}, rows)
	b.AddFootnote(b.translate("pdf.ese.margin_note"))
}

func (b eseBody) writeWorking() {
	result := b.result
	symbols := b.translateWith("app.studies.ese.symbols", locale.Params{"Radius": b.formatLength(result.SphereRadiusM), "Level": result.Level})
	if result.ReductionFactor < 1 {
		symbols += " " + b.translateWith("app.studies.ese.reductionApplied", locale.Params{"Factor": result.ReductionFactor})
	}
	b.AddHeading(b.translate("app.studies.working"))
	b.AddFacts(2,
		pdf.Fact{Label: "h ≥ 5 m", Value: "Rp = √(h(2r − h) + Δ(2r + Δ))"},
		pdf.Fact{Label: "2 m ≤ h < 5 m", Value: "Rp = h × Rp(5) / 5"},
	)
	b.AddParagraph(symbols)
}

func (b eseBody) writeRules() {
	result := b.result
	isTallText := b.formatBoolean(result.NeedsSideProtection)
	if !result.NeedsSideProtection && result.Inputs.BuildingHeightM == nil {
		isTallText = b.translate("pdf.not_assessed")
	}
	b.AddHeading(b.translate("app.studies.ese.requirements"))
	b.writeResults(
		b.newResultRow("app.studies.downConductors", b.translate("app.studies.ese.downConductorRule"), "≥ "+b.formatCount(result.DownConductorCount)),
		b.newResultRow("app.studies.earthResistance", b.translate("app.studies.ese.earthRule"), "≤ "+b.formatEntered(&result.MaxEarthResistanceOhm, "Ω")),
		b.newResultRow("app.studies.ese.tallBuilding", b.translate("app.studies.ese.tallBuildingRule"), isTallText),
	)
}
