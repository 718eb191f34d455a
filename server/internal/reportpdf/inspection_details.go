package reportpdf

import (
	"fmt"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

var toneByItemVerdict = map[api.ItemVerdict]pdf.Tone{
	api.ItemVerdictOk: pdf.ToneOK, api.ItemVerdictWarn: pdf.ToneWarning, api.ItemVerdictFail: pdf.ToneAlert, api.ItemVerdictNotChecked: pdf.ToneNeutral,
}

func (b inspectionBody) writeDetails() {
	inspection := b.inspection
	b.AddHeading(b.translate("pdf.inspection.visit"))
	b.AddFacts(3,
		b.newFact("app.inspections.fields.kind", b.translateEnum("app.inspections.kind", inspection.Kind)),
		b.newFact("app.inspections.fields.date", b.formatDate(inspection.Date)),
		b.newFact("app.inspections.fields.author", inspection.AuthorName),
		b.newFact("app.inspections.fields.instrument", b.formatRecorded(optional.GetOr(inspection.Instrument, ""))),
		b.newFact("app.inspections.fields.accompaniedBy", optional.GetOr(inspection.AccompaniedBy, "")),
	)
	b.AddHeading(b.translate("app.installations.detailTitle"))
	b.writeInstallation(b.installation)
	b.writeChecklist()
	b.writeEarthMeasurements()
	if len(b.defects) > 0 {
		b.AddHeading(b.translate("pdf.defects.title"))
		b.writeDefects(b.defects, b.installation)
	}
	if inspection.Note != nil {
		b.AddHeading(b.translate("app.inspections.fields.generalNote"))
		b.AddParagraph(*inspection.Note)
	}
}

func (b inspectionBody) writeChecklist() {
	rows := make([]pdf.Row, len(b.inspection.Items))
	for index, item := range b.inspection.Items {
		rows[index] = pdf.Row{
			{Text: b.getItemText(item.Key, b.installation, "title"), Detail: b.getItemScope(item.Key), IsStrong: true},
			{Text: b.translateEnum("app.inspections.verdict", *item.Verdict), Tone: toneByItemVerdict[*item.Verdict]},
			{Text: b.formatItemValue(item)},
			{Text: optional.GetOr(item.Note, "")},
		}
	}
	b.AddHeading(b.translate("pdf.inspection.checklist"))
	b.AddTable([]pdf.Column{
		b.newColumn("pdf.inspection.item", 5.6),
		b.newColumn("app.studies.result", 2.9),
		b.newColumn("app.inspections.fields.reading", 2.8),
		b.newColumn("pdf.inspection.observations", 6.2),
	}, rows)
}

// getItemScope omits the hint of the earth item, which is an instruction to the inspector.
func (b inspectionBody) getItemScope(key api.InspectionItemKey) string {
	if key == api.InspectionItemKeyEarthResistance {
		return ""
	}
	return b.getItemText(key, b.installation, "hint")
}

func (b inspectionBody) formatItemValue(item api.InspectionItem) string {
	switch {
	case item.Key == api.InspectionItemKeyEarthResistance:
		return b.formatResistance(b.inspection.EarthOhm)
	case item.Key != api.InspectionItemKeyCounter:
		return ""
	case item.Value == nil:
		return b.translate("app.common.notRecorded")
	default:
		return b.formatNumber(*item.Value, 0)
	}
}

func (b inspectionBody) writeEarthMeasurements() {
	item, _ := b.inspection.FindItem(api.InspectionItemKeyEarthResistance)
	measurements := optional.GetList(item.Measurements)
	if len(measurements) == 0 {
		return
	}
	fullScaleOhm := max(optional.GetOr(b.inspection.EarthOhm, 0), model.EarthLimitOhm)
	rows := make([]pdf.Row, len(measurements))
	for index, measurement := range measurements {
		var bar, outcome pdf.Cell
		if measurement.ValueOhm != nil {
			tone, outcomeID := pdf.ToneOK, "pdf.earth.within_limit"
			if *measurement.ValueOhm > model.EarthLimitOhm {
				tone, outcomeID = pdf.ToneAlert, "pdf.earth.above_limit"
			}
			bar = pdf.Cell{BarRatio: min(*measurement.ValueOhm/fullScaleOhm, 1), Tone: tone}
			outcome = pdf.Cell{Text: b.translateWith(outcomeID, locale.Params{"Limit": model.EarthLimitOhm}), Tone: tone}
		}
		rows[index] = pdf.Row{{Text: measurement.Name}, {Text: b.formatResistance(measurement.ValueOhm), IsStrong: true}, bar, outcome}
	}
	b.AddHeading(b.translate("pdf.earth.title"))
	b.AddTable([]pdf.Column{
		b.newColumn("pdf.earth.test_point", 5),
		b.newNumericColumn("app.inspections.fields.resistance", 2.9),
		{Weight: 4},
		b.newColumn("app.studies.result", 5.6),
	}, rows)
}

// getItemText returns the "title" or "hint" of a checklist item, which can depend on the installation's type.
func (f formatter) getItemText(key api.InspectionItemKey, installation model.Installation, textName string) string {
	itemName := string(key)
	switch {
	case key == api.InspectionItemKeyRodHead && installation.Type == api.InstallationTypeMesh:
		itemName = "roofMesh"
	case key == api.InspectionItemKeyDownConductors && installation.Type == api.InstallationTypeShieldedRoom:
		itemName = "shield"
	}
	return f.translate(fmt.Sprintf("app.inspections.item.%s.%s", itemName, textName))
}
