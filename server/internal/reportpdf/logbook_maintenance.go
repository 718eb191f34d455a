package reportpdf

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/pdf"
	"fulmara/internal/schedule"
)

// MaintenanceHistory holds a site's installations and their records of one period, oldest first.
type MaintenanceHistory struct {
	Installations []model.Installation
	// Inspections are final.
	Inspections []model.Inspection
	// Defects are those that were open on a day of the period.
	Defects         []model.Defect
	CounterReadings []model.CounterReading
}

type maintenanceSections struct {
	writer
	MaintenanceHistory
}

func (s maintenanceSections) listMetrics() []pdf.Fact {
	openCount := 0
	for _, defect := range s.Defects {
		if defect.State == api.DefectStateOpen {
			openCount++
		}
	}
	return []pdf.Fact{
		s.newFact("app.inspections.historyTitle", s.formatCount(len(s.Inspections))),
		s.newFact("pdf.logbook.open_defects", s.formatCount(openCount)),
		s.newFact("pdf.logbook.fixed_defects", s.formatCount(len(s.Defects)-openCount)),
	}
}

func (s maintenanceSections) listNotices(exportedAt time.Time) []pdf.Callout {
	if len(s.Installations) == 0 {
		return []pdf.Callout{s.newWarning("pdf.logbook.no_installation")}
	}
	var notices []pdf.Callout
	for _, installation := range s.Installations {
		installationNotices := s.listInstallationNotices(installation)
		if installation.NextInspectionOn.Before(schedule.GetToday(exportedAt, s.site.TimeZone)) {
			text := s.translateWith("pdf.logbook.overdue", locale.Params{"Date": s.formatDate(installation.NextInspectionOn)})
			installationNotices = append(installationNotices, pdf.Callout{Tone: pdf.ToneWarning, Text: text})
		}
		for _, notice := range installationNotices {
			notice.Title = joinDetails(GetInstallationName(s.language, installation), notice.Title)
			notices = append(notices, notice)
		}
	}
	return notices
}

func (s maintenanceSections) writeSections() {
	if len(s.Installations) == 0 {
		return
	}
	s.AddHeading(s.translate("app.installations.title"))
	for _, installation := range s.Installations {
		lastInspection := cmp.Or(s.formatOptionalDate(installation.LastInspectionOn), s.translate("app.installations.schedule.never"))
		s.writeInstallation(installation,
			s.newFact("app.installations.fields.lastInspectionOn", lastInspection),
			s.newFact("app.installations.schedule.next", s.formatDate(installation.NextInspectionOn)))
	}
	writeRecordSection(s, "app.inspections.historyTitle", s.Inspections,
		func(inspection model.Inspection) uuid.UUID { return inspection.InstallationID }, s.writeInspections)
	writeRecordSection(s, "pdf.defects.title", s.Defects,
		func(defect model.Defect) uuid.UUID { return defect.InstallationID }, s.writeDefects)
	writeRecordSection(s, "app.installations.history.counter", s.CounterReadings,
		func(reading model.CounterReading) uuid.UUID { return reading.InstallationID }, s.writeCounterReadings)
}

// writeRecordSection adds a section with one table for each installation that has records.
func writeRecordSection[Record any](
	s maintenanceSections, titleID string, records []Record,
	getInstallationID func(Record) uuid.UUID, writeTable func([]Record, model.Installation),
) {
	s.AddHeading(s.translate(titleID))
	if len(records) == 0 {
		s.AddParagraph(s.translate("pdf.logbook.no_record"))
	}
	recordsByInstallationID := map[uuid.UUID][]Record{}
	for _, record := range records {
		installationID := getInstallationID(record)
		recordsByInstallationID[installationID] = append(recordsByInstallationID[installationID], record)
	}
	for _, installation := range s.Installations {
		if group := recordsByInstallationID[installation.ID]; len(group) > 0 {
			s.AddSubheading(GetInstallationName(s.language, installation))
			writeTable(group, installation)
		}
	}
}

func (w writer) writeInspections(inspections []model.Inspection, installation model.Installation) {
	rows := make([]pdf.Row, len(inspections))
	for index, inspection := range inspections {
		rows[index] = pdf.Row{
			{Text: w.formatDate(inspection.Date), Detail: w.translateEnum("app.inspections.kind", inspection.Kind), IsStrong: true},
			{Text: inspection.AuthorName},
			inspectionBody{writer: w, inspection: inspection, installation: installation}.newResultCell(),
			{Text: w.formatResistance(inspection.EarthOhm)},
		}
	}
	w.AddTable([]pdf.Column{
		w.newColumn("pdf.logbook.date", 4.6),
		w.newColumn("app.inspections.fields.author", 3.6),
		w.newColumn("app.studies.result", 6.3),
		w.newNumericColumn("pdf.inspection.highest_resistance", 3),
	}, rows)
}

// newResultCell returns the verdict, with every finding that explains or limits it.
func (b inspectionBody) newResultCell() pdf.Cell {
	findings := b.describeItems()
	if b.inspection.IsPartial {
		findings = append(findings, b.translate("app.inspections.partialNotice"))
	}
	if defectCount := len(b.inspection.Defects); defectCount > 0 {
		findings = append(findings, b.translateWith("pdf.logbook.with_defects", locale.Params{"Count": defectCount}))
	}

	tone, resultID := pdf.ToneOK, "app.inspections.result.pass"
	switch {
	case *b.inspection.Verdict == api.InspectionVerdictFail:
		tone, resultID = pdf.ToneAlert, "app.inspections.result.fail"
	case b.inspection.IsPartial:
		tone, resultID = pdf.ToneWarning, "app.inspections.result.partial"
	}
	return pdf.Cell{Text: b.translate(resultID), Detail: joinNonEmpty("\n", findings...), Tone: tone}
}

func (w writer) writeCounterReadings(readings []model.CounterReading, _ model.Installation) {
	rows := make([]pdf.Row, len(readings))
	for index, reading := range readings {
		rows[index] = pdf.Row{
			{Text: w.formatLocalDate(reading.ReadAt), IsStrong: true},
			{Text: w.translateEnum("app.installations.history.source", reading.Source)},
			{Text: w.formatCount(reading.Value)},
		}
	}
	w.AddTable([]pdf.Column{
		w.newColumn("pdf.logbook.date", 4.6),
		w.newColumn("pdf.logbook.source", 8.4),
		w.newNumericColumn("app.installations.fields.counterReading", 4.5),
	}, rows)
}
