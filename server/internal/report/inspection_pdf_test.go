package report_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

var withFailedSPD = testserver.WithFailedItem(api.InspectionItemKeySpd)

func withEarthMeasurements(verdict api.ItemVerdict, northOhm, southOhm *float64) func(*api.InspectionInput) {
	return testserver.WithItem(api.InspectionItem{
		Key: api.InspectionItemKeyEarthResistance, Verdict: &verdict, Note: new("Rocky ground"),
		Measurements: &[]api.EarthMeasurement{
			{TestPointID: uuid.New(), Name: "North pit", ValueOhm: northOhm},
			{TestPointID: uuid.New(), Name: "South pit", ValueOhm: southOhm},
		},
	})
}

func TestInspectionReportPrintsItsMeasurementsAndDefects(t *testing.T) {
	f := newFixture(t)

	text := f.renderText(f.createInspection(withEarthMeasurements(api.ItemVerdictFail, new(6.4), new(12.8))).ID)

	assertContainsAll(t, text,
		"The installation failed its inspection", "found 1 defect. 1 repair is due by 15 July 2027. Found defective: Earth resistance.",
		"12.8 Ω Highest earth resistance", "North pit 6.4 Ω Within the 10 Ω limit", "South pit 12.8 Ω Above the 10 Ω limit",
		"Earth resistance – Rocky ground Found on 15 June 2027 High", "15 June 2028 Next inspection")
}

func TestInspectionReportRoundsNoMeasurementToZeroOrToTheLimit(t *testing.T) {
	f := newFixture(t)

	text := f.renderText(f.createInspection(withEarthMeasurements(api.ItemVerdictFail, new(0.004), new(10.001))).ID)

	assertContainsAll(t, text, "North pit 0.004 Ω", "South pit 10.001 Ω Above")
}

func TestInspectionReportSaysThatATestPointWasNotMeasured(t *testing.T) {
	f := newFixture(t)

	text := f.renderText(f.createInspection(withEarthMeasurements(api.ItemVerdictOk, new(6.4), nil)).ID)

	assertContainsAll(t, text, "South pit Not measured", "Not every earth test point was measured")
}

func TestPartialInspectionIsNotReportedAsPassed(t *testing.T) {
	f := newFixture(t)

	text := f.renderText(f.createInspection(withEarthMeasurements(api.ItemVerdictNotChecked, nil, nil)).ID)

	assertContainsAll(t, text, "only partly inspected", "Not checked: Earth resistance.", "Not measured Highest earth resistance")
	assert.NotRegexp(t, `passed|\b0 Ω`, text)
}

func TestInspectionReportSaysThatTheCounterWasNotRead(t *testing.T) {
	f := newFixture(t)

	assert.Contains(t, f.renderText(f.createInspection().ID), "Display, housing and fixing OK Not recorded")
}

func TestInspectionReportWarnsOfAnAcceptedResistanceAboveTheLimit(t *testing.T) {
	f := newFixture(t)

	text := f.renderText(f.createInspection(withEarthMeasurements(api.ItemVerdictWarn, new(6.4), new(14.0))).ID)

	assertContainsAll(t, text, "passed, with reservations", "the inspector did not fail it")
}

func TestPassedInspectionHasReservationsWithADefectOutsideTheChecklist(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspection(func(input *api.InspectionInput) {
		input.Defects = &[]api.InspectionDefect{{Text: " Gas pipe not bonded ", Severity: api.DefectSeverityLow}}
	})

	assertContainsAll(t, f.renderText(inspection.ID), "passed, with reservations", "1 Gas pipe not bonded")
}

func TestInspectionReportWarnsOfARadioactiveHead(t *testing.T) {
	f := newFixture(t)
	installation := f.admin.CreateInstallation(f.site.ID, func(input *api.InstallationInput) { input.HasRadioactiveHead = new(true) })

	assert.Contains(t, f.renderText(f.admin.CreateInspection(installation.ID).ID), "Radioactive head: do not handle")
}

func TestInspectionReportWarnsOfAStrikeSinceTheVisit(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspection()
	f.server.Clock.Advance(24 * time.Hour)

	f.server.IngestEvents(f.server.NewStrike(f.site, 300))

	assert.Contains(t, f.renderText(inspection.ID), "A strike was recorded on 16 June 2027.")
}

func TestInspectionReportSaysWhenALaterInspectionExists(t *testing.T) {
	f := newFixture(t)
	earlier := f.createInspection()
	f.server.Clock.Advance(24 * time.Hour)

	f.admin.CreateInspection(earlier.InstallationID)

	assert.Contains(t, f.renderText(earlier.ID), "This installation has been inspected again since.")
}

func TestInspectionReportListsADefectThatAnEarlierInspectionOpened(t *testing.T) {
	f := newFixture(t)
	earlier := f.createInspection(withFailedSPD)
	f.server.Clock.Advance(24 * time.Hour)

	text := f.renderText(f.admin.CreateInspection(earlier.InstallationID, withFailedSPD).ID)

	assertContainsAll(t, text, "The visit of 16 June 2027 found 1 defect.", "Surge protectors Found on 15 June 2027")
}

func TestInspectionReportPrintsARepairMadeBeforePublication(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspection(withFailedSPD)

	f.fixDefect()

	assertContainsAll(t, f.renderText(inspection.ID), "Every repair has since been recorded as done.", "Fixed on 15 June 2027", "Cartridge replaced")
}
