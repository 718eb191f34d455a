package reportpdf

import (
	"cmp"
	"math"
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

type eseBody struct {
	writer
	result api.EseCalculation
}

func (b eseBody) buildSummary() summary {
	result := b.result
	var notices []pdf.Callout
	if slices.ContainsFunc(result.Masts, func(mast api.EseMastResult) bool { return mast.IsDeltaTCapped }) {
		notices = append(notices, b.newWarning("app.studies.ese.deltaTCapped"))
	}
	if result.NeedsSideProtection {
		notices = append(notices, pdf.Callout{
			Tone: pdf.ToneWarning, Title: b.translate("app.studies.ese.tallBuilding"), Text: b.translate("app.studies.ese.tallBuildingRule"),
		})
	}
	if b.isLocationApproximate() {
		notices = append(notices, b.newWarning("pdf.ese.approximate_location"))
	}

	radius := b.newFact("app.studies.ese.radius", b.formatLength(result.RpM))
	if len(result.Masts) > 1 {
		radius.Label = joinDetails(radius.Label, b.getMastName(0))
	}
	coverage := b.translate("pdf.not_assessed")
	if len(result.Points) > 0 {
		coverage = b.formatCount(result.CoveredPointCount) + " / " + b.formatCount(len(result.Points))
	}
	return summary{verdict: b.buildVerdict(), notices: notices, metrics: []pdf.Fact{
		b.newFact("app.common.protectionLevel", b.formatLevel(result.Level)),
		radius,
		b.newFact("app.studies.ese.pointsCovered", coverage),
	}}
}

func (b eseBody) buildVerdict() pdf.Callout {
	points := b.result.Points
	if len(points) == 0 {
		return pdf.Callout{Tone: pdf.ToneWarning, Title: b.translate("pdf.ese.unchecked"), Text: b.translate("app.studies.ese.noPoints")}
	}
	uncovered := slices.DeleteFunc(slices.Clone(points), func(point api.EsePointResult) bool { return point.IsCovered })
	if len(uncovered) == 0 {
		return pdf.Callout{Tone: pdf.ToneOK, Title: b.translate("pdf.ese.all_covered"), Text: b.describeWorstPoint(points)}
	}
	sentences := []string{b.describeWorstPoint(uncovered)}
	if len(uncovered) > 1 {
		sentences = append(sentences, b.translateWith("app.studies.ese.othersUncovered", locale.Params{"Count": len(uncovered) - 1}))
	}
	return pdf.Callout{
		Tone:  pdf.ToneAlert,
		Title: b.translateWith("pdf.ese.not_all_covered", locale.Params{"Count": len(uncovered)}),
		Text:  joinNonEmpty(" ", append(sentences, b.listRemedies()...)...),
	}
}

func (b eseBody) describeWorstPoint(points []api.EsePointResult) string {
	worst := slices.MinFunc(points, func(first, second api.EsePointResult) int { return cmp.Compare(first.MarginM, second.MarginM) })
	params := locale.Params{"Name": worst.Name, "Distance": b.formatLength(math.Abs(floorMargin(worst.MarginM)))}
	switch {
	case worst.IsCovered:
		return b.translateWith("app.studies.ese.smallestMargin", params)
	case worst.IsMastTooShort:
		return b.translateWith("app.studies.ese.mastTooShortFor", params)
	default:
		return b.translateWith("app.studies.ese.outside", params)
	}
}

func (b eseBody) listRemedies() []string {
	result := b.result
	var remedies []string
	heightRemedyID := "app.studies.ese.heightRemedy"
	if result.MinimumDeltaTUs != nil {
		params := locale.Params{"Count": len(result.Masts), "Value": b.formatEntered(result.MinimumDeltaTUs, "µs")}
		remedies = append(remedies, b.translateWith("app.studies.ese.deltaTRemedy", params))
		heightRemedyID = "app.studies.ese.heightAlternative"
	}
	if result.MinimumMastHeightM != nil {
		remedies = append(remedies, b.translateWith(heightRemedyID, locale.Params{"Value": b.formatLength(*result.MinimumMastHeightM)}))
	}
	if result.NeedsAnotherRod {
		remedies = append(remedies, b.translate("app.studies.ese.anotherRod"))
	}
	return remedies
}

func (b eseBody) getMastName(index int) string {
	defaultName := b.translateWith("app.studies.ese.rodName", locale.Params{"Number": index + 1})
	return optional.GetOr(b.result.Inputs.Masts[index].Name, defaultName)
}

// floorMargin rounds down to 0.1 m, so that a point 2 cm outside never reads as 0 m outside.
func floorMargin(marginM float64) float64 {
	return math.Floor(marginM*10) / 10
}
