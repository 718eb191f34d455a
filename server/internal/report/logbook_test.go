package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/pdf/pdftest"
	"fulmara/internal/testserver"
)

const (
	oneDay    = 24 * time.Hour
	wholeYear = "from=2027-01-01&to=2027-12-31"
)

func (f fixture) getLogbookPath(query string) string {
	return "/sites/" + f.site.ID.String() + "/logbook?" + query
}

func (f fixture) readLogbook(query string) string {
	return pdftest.ReadText(f.t, f.customer.Get(f.getLogbookPath(query)).RequireStatus(http.StatusOK).Body)
}

func (f fixture) fixDefect() {
	fixPath := "/defects/" + f.admin.ListDefects(f.site.ID)[0].ID.String() + "/fix"
	f.admin.Post(fixPath, testserver.JSON{"note": "Cartridge replaced"}).RequireStatus(http.StatusOK)
}

func TestViewerOnTheFreePlanExportsTheLogbook(t *testing.T) {
	f := newFixture(t)

	response := f.addViewer().Get(f.getLogbookPath(wholeYear)).RequireStatus(http.StatusOK)

	assertContainsAll(t, pdftest.ReadText(t, response.Body), "Site logbook", f.site.Address, "No installation is recorded")
}

func TestLogbookListsInspectionsDefectsRepairsAndCounterReadings(t *testing.T) {
	f := newFixture(t)
	f.createInspection(withFailedSPD, testserver.WithItem(api.InspectionItem{
		Key: api.InspectionItemKeyCounter, Verdict: new(api.ItemVerdictOk), Value: new(7.0),
	}))
	f.server.AdvanceClock(2 * oneDay)
	f.fixDefect()

	assertContainsAll(t, f.readLogbook(wholeYear),
		"1 Inspections 0 Open defects 1 Fixed defects", "Failed Found defective: Surge protectors. 6.4 Ω",
		"Fixed on 17 June 2027", "Cartridge replaced", "15 June 2027 Inspection 7")
}

func TestLogbookLeavesOutADraftInspection(t *testing.T) {
	f := newFixture(t)
	f.createInspection(testserver.WithDraftState)

	assert.Contains(t, f.readLogbook(wholeYear), "0 Inspections")
}

func TestLogbookListsAnEarlierDefectThatIsStillOpen(t *testing.T) {
	f := newFixture(t)
	f.createInspection(withFailedSPD)
	f.server.AdvanceClock(2 * oneDay)

	assert.Contains(t, f.readLogbook("from=2027-06-16&to=2027-06-17"), "0 Inspections 1 Open defects")
}

func TestLogbookLeavesOutADefectThatWasFixedBeforeThePeriod(t *testing.T) {
	f := newFixture(t)
	f.createInspection(withFailedSPD)
	f.fixDefect()
	f.server.AdvanceClock(2 * oneDay)

	assert.Contains(t, f.readLogbook("from=2027-06-16&to=2027-06-17"), "0 Open defects 0 Fixed defects")
}

func TestLogbookWarnsOfAnOverdueInspection(t *testing.T) {
	f := newFixture(t)
	f.admin.CreateInstallation(f.site.ID)
	f.server.AdvanceClock(oneDay)

	assertContainsAll(t, f.readLogbook(wholeYear), "due by 15 June 2027 has not been recorded", "Never inspected")
}

func TestLogbookPeriodEndsTodayAtTheLatest(t *testing.T) {
	assert.Contains(t, newFixture(t).readLogbook(wholeYear), "From 1 January 2027 To 15 June 2027")
}

func TestLogbookRefusesAnInvalidPeriod(t *testing.T) {
	f := newFixture(t)

	for _, query := range []string{
		"from=2027-06-02&to=2027-06-01", "from=2027-06-16&to=2027-06-17", "from=0001-01-01&to=2027-06-01", "from=2027-06-01",
	} {
		assert.Equal(t, http.StatusUnprocessableEntity, f.customer.Get(f.getLogbookPath(query)).Status, query)
	}
}

func TestLogbookHasAllItsTextsAndGlyphsInEveryLanguage(t *testing.T) {
	f := newMonitoredFixture(t)
	f.createInspection(withFailedSPD)
	f.recordStrikes(f.server.NewStrike(f.site, 800))

	for _, language := range locale.Languages {
		text := f.readLogbook(wholeYear + "&language=" + string(language))

		assert.Contains(t, text, locale.Translate(language, "pdf.logbook.gaps", nil))
		assert.NotRegexp(t, `□|<no value>|%!|\b(pdf|app)\.[a-z]`, text)
	}
}
