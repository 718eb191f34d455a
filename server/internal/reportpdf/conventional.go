package reportpdf

import (
	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

const conventionalPrefix = "app.studies.conventional."

type conventionalBody struct {
	writer
	result api.ConventionalCalculation
}

func (b conventionalBody) buildSummary() summary {
	result := b.result
	var notices []pdf.Callout
	if result.NeedsSideProtection {
		notices = append(notices, b.newWarning(conventionalPrefix+"sideProtection"))
	}
	if result.Electrode == nil {
		notices = append(notices, pdf.Callout{
			Tone: pdf.ToneWarning, Title: b.translate("pdf.conventional.no_electrode"), Text: b.translate(conventionalPrefix + "resistivityNeeded"),
		})
	}
	return summary{verdict: b.buildVerdict(), notices: notices, metrics: []pdf.Fact{
		b.newFact("app.common.protectionLevel", b.formatLevel(result.Level)),
		b.newFact(conventionalPrefix+"mesh", b.formatMeshSize()),
		b.newFact("app.studies.downConductors", b.formatCount(result.DownConductorCount)),
	}}
}

func (b conventionalBody) buildVerdict() pdf.Callout {
	result := b.result
	params := locale.Params{"Radius": b.formatLength(result.SphereRadiusM), "Distance": b.formatLength(result.RoofCornerDistanceM)}
	tone, titleID, textName := pdf.ToneWarning, "pdf.conventional.uncovered", "roofUncovered"
	switch {
	case !result.IsAngleMethodApplicable:
		titleID, textName = conventionalPrefix+"angleInvalidTitle", "angleInvalid"
	case result.IsRoofCovered:
		tone, titleID, textName = pdf.ToneOK, "pdf.conventional.covered", "roofCovered"
	}
	return pdf.Callout{Tone: tone, Title: b.translate(titleID), Text: b.translateWith(conventionalPrefix+textName, params)}
}

func (b conventionalBody) writeDetails() {
	inputs := b.result.Inputs
	b.AddHeading(b.translate("app.studies.detail.inputs"))
	b.AddFacts(3,
		b.newFact("app.studies.dimensions", b.formatDimensions(inputs.LengthM, inputs.WidthM, inputs.HeightM)),
		b.newFact(conventionalPrefix+"rodHeight", b.formatEntered(&inputs.RodHeightM, "m")),
		b.newFact(conventionalPrefix+"soilResistivity", b.formatRecorded(b.formatEntered(inputs.SoilResistivityOhmM, "Ω·m"))),
		b.newFact(conventionalPrefix+"conductorLength", b.formatEntered(&b.result.Separation.ConductorLengthM, "m")),
		b.newCategoryFact("separationMaterial", optional.GetOr(inputs.SeparationMaterial, api.SeparationMaterialAir)),
		b.newFact(conventionalPrefix+"unevenEarth", b.formatBoolean(optional.GetOr(inputs.HasUnevenEarthResistance, false))),
	)
	b.writeAirTermination()
	b.writeDownConductors()
	b.writeEarthTermination()
}

func (b conventionalBody) formatMeshSize() string {
	return b.formatNumber(b.result.MeshSizeM, 1) + " × " + b.formatLength(b.result.MeshSizeM)
}
