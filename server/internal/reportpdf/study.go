package reportpdf

import (
	"fmt"
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

var locationFactorNames = map[api.LocationFactor]string{0.25: "amongTaller", 0.5: "amongSimilar", 1: "isolated", 2: "hilltop"}

// studyBody adds what every study has to the body of its kind.
type studyBody struct {
	writer
	study          model.Study
	method         api.StudyMethod
	hasSiteChanged bool
	kindBody       body
}

func (w writer) newStudyBody(study model.Study) (body, error) {
	hasSiteChanged, err := study.HasSiteChanged()
	if err != nil {
		return nil, err
	}
	calculation, err := study.Calculation.ValueByDiscriminator()
	if err != nil {
		return nil, err
	}
	b := studyBody{writer: w, study: study, hasSiteChanged: hasSiteChanged}
	switch result := calculation.(type) {
	case api.LevelCalculation:
		b.method, b.kindBody = result.Method, levelBody{w, result}
	case api.EseCalculation:
		b.method, b.kindBody = result.Method, eseBody{w, result}
	case api.ConventionalCalculation:
		b.method, b.kindBody = result.Method, conventionalBody{w, result}
	case api.RiskCalculation:
		b.method, b.kindBody = result.Method, riskBody{w, result}
	default:
		return nil, fmt.Errorf("no report layout for %T", result)
	}
	return b, nil
}

func (b studyBody) buildSummary() summary {
	overview := b.kindBody.buildSummary()
	if b.hasSiteChanged {
		overview.notices = slices.Insert(overview.notices, 0, pdf.Callout{
			Tone: pdf.ToneWarning, Title: b.translate("app.studies.siteChanged.title"), Text: b.translate("pdf.study.site_changed"),
		})
	}
	overview.notices = append(overview.notices, pdf.Callout{Title: b.getMethodText("name"), Text: b.getMethodText("notAssessed")})
	return overview
}

func (b studyBody) writeDetails() {
	b.kindBody.writeDetails()
	b.AddHeading(b.translate("app.studies.method.title"))
	b.AddParagraph(b.getMethodText("scope") + " " + b.translate("app.studies.method.secondarySources"))
	b.AddFacts(3,
		b.newFact("pdf.study.method", b.getMethodText("name")),
		b.newFact("pdf.study.author", b.study.AuthorName),
		b.newFact("pdf.study.date", b.formatLocalDate(b.study.CreatedAt)),
	)
}

func (b studyBody) getMethodText(name string) string {
	return b.translate(fmt.Sprintf("app.studies.method.%s.%s", b.method, name))
}

// newCategoryFact returns the chosen option of one of the studies' categories.
func (f formatter) newCategoryFact(category string, option any) pdf.Fact {
	groupID := "app.studies.categories." + category
	return f.newFact(groupID+".label", f.translateEnum(groupID+".options", option))
}

func (f formatter) formatLocationFactor(factor api.LocationFactor) string {
	return joinDetails(
		f.translateWith("app.sites.locationFactor.coefficient", locale.Params{"Value": float64(factor)}),
		f.translateEnum("app.sites.locationFactor", locationFactorNames[factor]),
	)
}

func (f formatter) newFlashDensityFact(flashDensity float64) pdf.Fact {
	return f.newFact("app.sites.fields.flashDensity", f.formatEntered(&flashDensity, f.translate("app.sites.fields.flashDensityUnit")))
}

func (f formatter) newFlashDensitySourceFact(thunderstormDays *float64, source *string) pdf.Fact {
	text := optional.GetOr(source, "")
	if thunderstormDays != nil {
		text = joinDetails(f.translateWith("pdf.study.thunderstorm_days", locale.Params{"Days": *thunderstormDays}), text)
	}
	return f.newFact("app.studies.flashDensity.source", f.formatRecorded(text))
}

// newResultRow returns a row of writeResults.
func (f formatter) newResultRow(labelID, explanation, value string) pdf.Row {
	return pdf.Row{{Text: f.translate(labelID)}, {Detail: explanation}, {Text: value, IsStrong: true}}
}

func (w writer) writeResults(rows ...pdf.Row) {
	w.AddTable([]pdf.Column{{Weight: 6}, {Weight: 8}, {Weight: 3.5, IsNumeric: true}}, rows)
}
