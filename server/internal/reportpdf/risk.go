package reportpdf

import (
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/pdf"
)

type riskBody struct {
	writer
	result api.RiskCalculation
}

func (b riskBody) buildSummary() summary {
	result := b.result
	tone, verdictID := pdf.ToneAlert, "pdf.risk.too_high"
	if result.IsTolerable {
		tone, verdictID = pdf.ToneOK, "pdf.risk.tolerable"
	}
	ratio := b.translateWith("app.risk.result.ratio", locale.Params{"Ratio": b.formatSignificant(result.R1/result.TolerableRisk, 3)})
	var notices []pdf.Callout
	if len(result.Solutions) == 0 {
		notices = append(notices, b.newWarning("app.risk.solutions.none"))
	}
	if len(result.Lines) == 0 {
		notices = append(notices, b.newWarning("app.risk.lines.empty"))
	}
	return summary{
		verdict: pdf.Callout{Tone: tone, Title: b.translate(verdictID), Text: b.translate(verdictID+"_text") + " " + ratio},
		notices: notices,
		metrics: []pdf.Fact{
			b.newFact("app.risk.result.r1", b.formatScientific(result.R1)),
			b.newFact("app.risk.result.limit", b.formatScientific(result.TolerableRisk)),
		},
	}
}

func (b riskBody) writeDetails() {
	inputs := b.result.Inputs
	b.AddHeading(b.translate("app.risk.result.protection"))
	b.AddFacts(3, b.listProtectionFacts(inputs.LpsClass, inputs.EntranceSpdLevel, inputs.CoordinatedSpdLevel)...)
	if len(b.result.Solutions) > 0 {
		b.writeSolutions()
	}
	b.writeInputs()
	b.writeWorking()
	b.AddHeading(b.translate("app.studies.result"))
	b.writeComponents()
	b.writeZoneRisks()
}

func (b riskBody) listProtectionFacts(lpsClass api.LpsClass, entranceLevel, coordinatedLevel api.SpdLevel) []pdf.Fact {
	return []pdf.Fact{
		b.newCategoryFact("lpsClass", lpsClass),
		b.newCategoryFact("entranceSpdLevel", entranceLevel),
		b.newCategoryFact("coordinatedSpdLevel", coordinatedLevel),
	}
}

func (b riskBody) writeSolutions() {
	rows := make([]pdf.Row, len(b.result.Solutions))
	for index, solution := range b.result.Solutions {
		for _, measure := range b.listProtectionFacts(solution.LpsClass, solution.EntranceSpdLevel, solution.CoordinatedSpdLevel) {
			rows[index] = append(rows[index], pdf.Cell{Text: measure.Value})
		}
		rows[index] = append(rows[index], pdf.Cell{Text: b.formatScientific(solution.R1), Tone: pdf.ToneOK})
	}
	b.AddHeading(b.translate("app.risk.solutions.title"))
	b.AddTable([]pdf.Column{
		b.newColumn("app.studies.categories.lpsClass.label", 5),
		b.newColumn("app.studies.categories.entranceSpdLevel.label", 5),
		b.newColumn("app.studies.categories.coordinatedSpdLevel.label", 5),
		{Title: "R1", Weight: 3, IsNumeric: true},
	}, rows)
}

func (b riskBody) writeComponents() {
	hasLines, countsFailures := len(b.result.Lines) > 0, false
	for _, zone := range b.result.Zones {
		countsFailures = countsFailures || (hasLines && zone.Lo > 0)
	}
	risks := b.result.Components
	components := []struct {
		symbol    string
		risk      float64
		isCounted bool
	}{
		{"RA", risks.Ra, true}, {"RB", risks.Rb, true},
		{"RC", risks.Rc, countsFailures}, {"RM", risks.Rm, countsFailures},
		{"RU", risks.Ru, hasLines}, {"RV", risks.Rv, hasLines},
		{"RW", risks.Rw, countsFailures}, {"RZ", risks.Rz, countsFailures},
	}
	rows := make([]pdf.Row, len(components))
	for index, component := range components {
		label := joinDetails(component.symbol, b.translateEnum("app.risk.components", strings.ToLower(component.symbol)))
		rows[index] = pdf.Row{{Text: label}, {}, {Detail: b.translate("pdf.risk.not_counted")}}
		if component.isCounted {
			rows[index] = b.newRiskRow(label, component.risk, pdf.TonePrimary)
		}
	}
	b.writeRiskBars("app.risk.components.title", rows)
	b.AddFootnote(b.translate("app.risk.components.hint"))
}

func (b riskBody) writeZoneRisks() {
	var rows []pdf.Row
	for _, zone := range b.result.Zones {
		rows = append(rows, b.newRiskRow(zone.Name, zone.R1, pdf.TonePrimary))
	}
	totalTone := pdf.ToneAlert
	if b.result.IsTolerable {
		totalTone = pdf.ToneOK
	}
	b.writeRiskBars("app.risk.result.byZone", append(rows,
		b.newRiskRow(b.translate("app.risk.result.r1"), b.result.R1, totalTone),
		b.newRiskRow(b.translate("app.risk.result.limit"), b.result.TolerableRisk, pdf.ToneNeutral),
	))
}

func (b riskBody) newRiskRow(label string, risk float64, tone pdf.Tone) pdf.Row {
	fullScale := max(b.result.R1, b.result.TolerableRisk)
	return pdf.Row{{Text: label}, {BarRatio: risk / fullScale, Tone: tone}, {Text: b.formatScientific(risk), IsStrong: true}}
}

func (b riskBody) writeRiskBars(titleID string, rows []pdf.Row) {
	b.AddSubheading(b.translate(titleID))
	b.AddTable([]pdf.Column{{Weight: 9}, {Weight: 6}, {Weight: 3.5, IsNumeric: true}}, rows)
}
