package reportpdf

import (
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

type inspectionBody struct {
	writer
	inspection   model.Inspection
	installation model.Installation
	defects      []model.Defect
}

func (b inspectionBody) buildSummary() summary {
	return summary{verdict: b.buildVerdict(), notices: b.listNotices(), metrics: []pdf.Fact{
		b.newFact("pdf.inspection.highest_resistance", b.formatResistance(b.inspection.EarthOhm)),
		b.newFact("pdf.inspection.defect_count", b.formatCount(len(b.defects))),
		b.newFact("app.installations.schedule.next", b.formatDate(b.installation.NextInspectionOn)),
	}}
}

func (b inspectionBody) buildVerdict() pdf.Callout {
	hasWarning := slices.ContainsFunc(b.inspection.Items, func(item api.InspectionItem) bool { return *item.Verdict == api.ItemVerdictWarn })
	tone, titleID := pdf.ToneOK, "pdf.inspection.passed"
	switch {
	case *b.inspection.Verdict == api.InspectionVerdictFail:
		tone, titleID = pdf.ToneAlert, "pdf.inspection.failed"
	case b.inspection.IsPartial:
		tone, titleID = pdf.ToneWarning, "pdf.inspection.partial"
	case hasWarning || len(b.defects) > 0:
		tone, titleID = pdf.ToneWarning, "pdf.inspection.passed_with_reservations"
	}

	sentences := slices.Concat(b.describeDefects(), b.describeItems())
	return pdf.Callout{Tone: tone, Title: b.translate(titleID), Text: joinNonEmpty(" ", sentences...)}
}

// describeItems names the checklist items that are not ok, by verdict.
func (b inspectionBody) describeItems() []string {
	var sentences []string
	for _, verdict := range []api.ItemVerdict{api.ItemVerdictFail, api.ItemVerdictWarn, api.ItemVerdictNotChecked} {
		if titles := b.listItemTitles(verdict); titles != "" {
			sentences = append(sentences, b.translateWith("pdf.inspection.items."+string(verdict), locale.Params{"Items": titles}))
		}
	}
	return sentences
}

func (b inspectionBody) describeDefects() []string {
	visit := locale.Params{"Date": b.formatDate(b.inspection.Date), "Count": len(b.defects)}
	if len(b.defects) == 0 {
		return []string{b.translateWith("pdf.inspection.no_defect", visit)}
	}
	found := b.translateWith("pdf.inspection.defects_found", visit)
	open := slices.DeleteFunc(slices.Clone(b.defects), func(defect model.Defect) bool { return defect.State == api.DefectStateFixed })
	if len(open) == 0 {
		return []string{found, b.translate("pdf.inspection.all_fixed")}
	}
	mostUrgent := slices.MinFunc(open, func(first, second model.Defect) int { return first.DueOn.Compare(second.DueOn) })
	return []string{found, b.translateWith("pdf.inspection.to_fix", locale.Params{"Count": len(open), "Date": b.formatDate(mostUrgent.DueOn)})}
}

func (b inspectionBody) listItemTitles(verdict api.ItemVerdict) string {
	var titles []string
	for _, item := range b.inspection.Items {
		if *item.Verdict == verdict {
			titles = append(titles, b.getItemText(item.Key, b.installation, "title"))
		}
	}
	return joinNonEmpty(", ", titles...)
}

func (b inspectionBody) listNotices() []pdf.Callout {
	notices := b.listInstallationNotices(b.installation)
	if b.inspection.IsPartial {
		notices = append(notices, b.newWarning("app.inspections.partialNotice"))
	}
	earth, _ := b.inspection.FindItem(api.InspectionItemKeyEarthResistance)
	if optional.GetOr(b.inspection.EarthOhm, 0) > model.EarthLimitOhm && *earth.Verdict != api.ItemVerdictFail {
		text := b.translateWith("pdf.earth.overridden", locale.Params{"Limit": model.EarthLimitOhm})
		notices = append(notices, pdf.Callout{Tone: pdf.ToneWarning, Text: text})
	}
	isUnmeasured := func(measurement api.EarthMeasurement) bool { return measurement.ValueOhm == nil }
	if b.inspection.EarthOhm != nil && slices.ContainsFunc(optional.GetList(earth.Measurements), isUnmeasured) {
		notices = append(notices, b.newWarning("pdf.earth.incomplete"))
	}
	if !b.inspection.IsCurrent {
		notices = append(notices, pdf.Callout{Text: b.translate("pdf.inspection.not_latest")})
	}
	return notices
}

func (f formatter) formatResistance(valueOhm *float64) string {
	if valueOhm == nil {
		return f.translate("app.inspections.notMeasured")
	}
	return f.formatEntered(valueOhm, "Ω")
}
