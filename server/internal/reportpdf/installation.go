package reportpdf

import (
	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

// GetInstallationName returns the installation's name, or else that of its type.
func GetInstallationName(language api.Language, installation model.Installation) string {
	return optional.GetOr(installation.Name, formatter{language}.translateEnum("app.installations.type", installation.Type))
}

func (w writer) writeInstallation(installation model.Installation, otherFacts ...pdf.Fact) {
	const fieldPrefix = "app.installations.fields."
	level := ""
	if installation.Level != nil {
		level = w.formatLevel(*installation.Level)
	}
	standard := joinDetails(w.translateEnum("app.installations.standard", installation.Standard),
		optional.GetOr(installation.EquivalentStandard, ""), optional.GetOr(installation.StandardEdition, ""))
	interval := w.translateWith("app.installations.intervalMonths", locale.Params{"Months": installation.InspectionIntervalMonths})
	facts := []pdf.Fact{
		w.newFact(fieldPrefix+"type", w.translateEnum("app.installations.type", installation.Type)),
		w.newFact(fieldPrefix+"standard", standard),
		w.newFact("app.common.protectionLevel", w.formatRecorded(level)),
		w.newFact(fieldPrefix+"maker", optional.GetOr(installation.Maker, "")),
		w.newFact(fieldPrefix+"model", optional.GetOr(installation.Model, "")),
		w.newFact(fieldPrefix+"installedOn", w.formatRecorded(w.formatOptionalDate(installation.InstalledOn))),
		w.newFact(fieldPrefix+"deltaTUs", w.formatEntered(installation.DeltaTUs, "µs")),
		w.newFact(fieldPrefix+"mastHeightM", w.formatEntered(installation.MastHeightM, "m")),
		w.newFact(fieldPrefix+"inspectionIntervalMonths", interval),
	}
	w.AddSubheading(GetInstallationName(w.language, installation))
	w.AddFacts(3, append(facts, otherFacts...)...)
	if len(installation.Components) > 0 {
		w.writeComponentList(installation)
	}
}

func (w writer) writeComponentList(installation model.Installation) {
	rows := make([]pdf.Row, len(installation.Components))
	for index, component := range installation.Components {
		rows[index] = pdf.Row{{Text: component.Name}, {}}
		if component.Quantity != nil {
			rows[index][1].Text = w.formatCount(*component.Quantity)
		}
	}
	w.AddTable([]pdf.Column{
		w.newColumn("app.installations.components.title", 8), w.newNumericColumn("app.installations.components.quantity", 1),
	}, rows)
}

// listInstallationNotices returns the warnings that hold for an installation now.
func (w writer) listInstallationNotices(installation model.Installation) []pdf.Callout {
	var notices []pdf.Callout
	if installation.HasRadioactiveHead {
		notices = append(notices, pdf.Callout{
			Tone: pdf.ToneAlert, Title: w.translate("app.installations.radioactive.title"), Text: w.translate("app.installations.radioactive.message"),
		})
	}
	if installation.UninspectedStrikeAt != nil {
		params := locale.Params{"StrikeDate": w.formatLocalDate(*installation.UninspectedStrikeAt), "DueDate": w.formatDate(*installation.StrikeDueOn)}
		notices = append(notices, pdf.Callout{
			Tone:  pdf.ToneWarning,
			Title: w.translate("app.installations.schedule.strikeTitle"),
			Text:  w.translateWith("app.installations.schedule.strikeMessage", params),
		})
	}
	return notices
}
