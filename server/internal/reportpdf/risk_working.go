package reportpdf

import "fulmara/internal/pdf"

const (
	factorColumnCount = 5
	minPlainFactor    = 0.001
)

var componentFormulas = []pdf.Fact{
	{Label: "RA", Value: "ND·PTA·PB·LA"}, {Label: "RU", Value: "(NL + NDJ)·PTU·PEB·PLD·CLD·LA"},
	{Label: "RB", Value: "ND·PB·LB"}, {Label: "RV", Value: "(NL + NDJ)·PEB·PLD·CLD·LB"},
	{Label: "RC", Value: "ND·PC·LC"}, {Label: "RW", Value: "(NL + NDJ)·PSPD·PLD·CLD·LC"},
	{Label: "RM", Value: "NM·PM·LC"}, {Label: "RZ", Value: "NI·PSPD·PLI·CLI·LC"},
}

type riskFactor struct {
	symbol string
	value  float64
}

func (b riskBody) writeWorking() {
	result := b.result
	b.AddHeading(b.translate("app.studies.working"))
	b.AddFacts(2, componentFormulas...)
	b.AddFootnote(b.translate("app.risk.result.units") + " " + b.translate("pdf.risk.presence"))
	b.writeFactors(b.translate("app.risk.steps.structure"), []riskFactor{
		{"AD", result.Ad}, {"AM", result.Am}, {"ND", result.Nd}, {"NM", result.Nm},
		{"PB", result.Pb}, {"PEB", result.Peb}, {"PSPD", result.Pspd}, {"KS1", result.Ks1},
	})
	for _, line := range result.Lines {
		b.writeFactors(line.Name, []riskFactor{
			{"AL", line.Al}, {"AI", line.Ai}, {"CI", line.Ci}, {"CE", line.Ce}, {"CT", line.Ct},
			{"NL", line.Nl}, {"NI", line.Ni}, {"NDJ", line.Ndj}, {"CLD", line.Cld}, {"CLI", line.Cli},
			{"PLD", line.Pld}, {"PLI", line.Pli}, {"KS3", line.Ks3}, {"KS4", line.Ks4},
		})
	}
	for _, zone := range result.Zones {
		b.writeFactors(zone.Name, []riskFactor{
			{"f", zone.Presence}, {"rt", zone.Rt}, {"rp", zone.Rp}, {"rf", zone.Rf}, {"hz", zone.Hz},
			{"LF", zone.Lf}, {"LO", zone.Lo}, {"PTA", zone.Pta}, {"PTU", zone.Ptu}, {"KS2", zone.Ks2},
			{"PC", zone.Pc}, {"PM", zone.Pm}, {"LA", zone.La}, {"LB", zone.Lb}, {"LC", zone.Lc},
		})
	}
}

func (b riskBody) writeFactors(title string, factors []riskFactor) {
	facts := make([]pdf.Fact, len(factors))
	for index, factor := range factors {
		facts[index] = pdf.Fact{Label: factor.symbol, Value: b.formatScientific(factor.value)}
		if factor.value >= minPlainFactor {
			facts[index].Value = b.formatSignificant(factor.value, 4)
		}
	}
	b.AddSubheading(title)
	b.AddFacts(factorColumnCount, facts...)
}
