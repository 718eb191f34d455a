package reportpdf

import (
	"fmt"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
	"fulmara/internal/protection"
)

type levelBody struct {
	writer
	result api.LevelCalculation
}

func (b levelBody) buildSummary() summary {
	result := b.result
	verdict := pdf.Callout{
		Tone:  pdf.TonePrimary,
		Title: b.translateWith("pdf.level.required", locale.Params{"Level": result.Level}),
		Text:  b.translate("pdf.level.required_text"),
	}
	if result.Level == api.RequiredLevelNone {
		verdict = pdf.Callout{Tone: pdf.ToneOK, Title: b.translate("pdf.level.none"), Text: b.translate("pdf.level.none_text")}
	}

	basisID, governingNc := "app.studies.level.ordinaryBuilding", result.Nc
	var notices []pdf.Callout
	if method := result.CoefficientMethod; method != nil {
		basisID = "app.studies.level.stricterGoverns"
		if result.Level != result.SimplifiedLevel {
			governingNc = method.Nc
		}
		if method.NeedsAdditionalMeasures {
			notices = append(notices, b.newWarning("app.studies.level.additionalMeasures"))
		}
	}
	verdict.Text += " " + b.translate(basisID)

	return summary{verdict: verdict, notices: notices, metrics: []pdf.Fact{
		b.newFact("app.studies.level.required", b.formatRequiredLevel(result.Level)),
		b.newFact("app.studies.level.nd", b.formatFrequency(result.Nd)),
		b.newFact("app.studies.level.nc", b.formatFrequency(governingNc)),
	}}
}

func (b levelBody) writeDetails() {
	result := b.result
	b.writeInputs()
	b.AddHeading(b.translate("app.studies.working"))
	b.AddSubheading(b.translate("app.studies.method.simplified.name"))
	b.writeResults(
		b.newResultRow("app.studies.level.ae", "Ae = LW + 6H(L + W) + 9πH²", b.formatQuantity(result.Ae, "m²", 0)),
		b.newResultRow("app.studies.level.nd", "Nd = Ng × Ae × Cd × 10⁻⁶", b.formatFrequency(result.Nd)),
		b.newResultRow("app.studies.level.nc", b.translate("pdf.level.simplified_nc"), b.formatFrequency(result.Nc)),
		b.newEfficiencyRow(result.Efficiency, result.SimplifiedLevel, protection.SimplifiedThresholds),
	)

	if method := result.CoefficientMethod; method != nil {
		product := fmt.Sprintf("C = C2 × C3 × C4 × C5 = %s × %s × %s × %s",
			b.formatNumber(method.C2, 2), b.formatNumber(method.C3, 2), b.formatNumber(method.C4, 2), b.formatNumber(method.C5, 2))
		b.AddSubheading(b.translate("app.studies.level.coefficientMethod"))
		b.writeResults(
			b.newResultRow("app.studies.level.c", product, b.formatNumber(method.C, 3)),
			b.newResultRow("app.studies.level.nc", b.translate("pdf.level.coefficient_nc"), b.formatFrequency(method.Nc)),
			b.newEfficiencyRow(method.Efficiency, method.Level, protection.CoefficientThresholds),
		)
	}
}

func (b levelBody) writeInputs() {
	inputs := b.result.Inputs
	b.AddHeading(b.translate("app.studies.detail.inputs"))
	b.AddFacts(3,
		b.newFact("app.studies.dimensions", b.formatDimensions(inputs.LengthM, inputs.WidthM, inputs.HeightM)),
		b.newFlashDensityFact(b.result.FlashDensity),
		b.newFlashDensitySourceFact(inputs.ThunderstormDays, inputs.FlashDensitySource),
		b.newFact("app.sites.fields.locationFactor", b.formatLocationFactor(inputs.LocationFactor)),
		b.newCategoryFact("structureMaterial", optional.GetOr(inputs.StructureMaterial, api.BuildingMaterialOrdinary)),
		b.newCategoryFact("roofMaterial", optional.GetOr(inputs.RoofMaterial, api.BuildingMaterialOrdinary)),
		b.newCategoryFact("contents", optional.GetOr(inputs.Contents, api.BuildingContentsOrdinary)),
		b.newCategoryFact("occupancy", optional.GetOr(inputs.Occupancy, api.BuildingOccupancyOrdinary)),
		b.newCategoryFact("consequences", optional.GetOr(inputs.Consequences, api.StrikeConsequencesOrdinary)),
	)
}

func (b levelBody) newEfficiencyRow(efficiency *float64, level api.RequiredLevel, thresholds protection.EfficiencyThresholds) pdf.Row {
	explanation := "Nd ≤ Nc"
	if efficiency != nil {
		explanation = b.translateWith("app.studies.level.efficiency", locale.Params{"Value": b.formatPercent(*efficiency)})
		explanation += "\n" + b.translateWith("pdf.level.thresholds", locale.Params{
			"I": b.formatPercent(thresholds.LevelI), "II": b.formatPercent(thresholds.LevelII), "III": b.formatPercent(thresholds.LevelIII),
		})
	}
	return b.newResultRow("app.studies.level.conclusion", explanation, b.formatRequiredLevel(level))
}

func (b levelBody) formatRequiredLevel(level api.RequiredLevel) string {
	if level == api.RequiredLevelNone {
		return b.translate("app.studies.level.noneRequired")
	}
	return b.formatLevel(level)
}

func (b levelBody) formatFrequency(strikesPerYear float64) string {
	return b.formatSignificant(strikesPerYear, 2)
}

func (b levelBody) formatPercent(ratio float64) string {
	return b.formatQuantity(ratio*100, "%", 2)
}
