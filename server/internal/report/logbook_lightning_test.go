package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

const (
	// The source stays live for three days after each batch.
	ingestSources = `[{"name": "test", "label": "Test network", "attribution": "Data by Test.", "accuracyM": 150,
		"expectedIntervalS": 259200, "area": "-90,-180,90,180"}]`
	secondDay = "from=2027-06-16&to=2027-06-16"
)

// newMonitoredFixture returns a fixture on its second day, whose site has had lightning data since the first.
func newMonitoredFixture(t *testing.T) fixture {
	f := newFixture(t)
	f.server = f.server.StartInstance(testserver.WithEnvironment("INGEST_SOURCES", ingestSources))
	f.server.IngestEvents()
	f.server.AdvanceClock(oneDay)
	return f
}

func (f fixture) recordStrikes(strikes ...api.WeatherEventInput) {
	f.server.IngestEvents(strikes...)
	f.server.RunJob("summarize_strikes")
}

func (f fixture) recordSimulatedStrike() {
	batch := testserver.JSON{"source": "test", "isSimulated": true, "events": []api.WeatherEventInput{f.server.NewStrike(f.site, 800)}}
	f.server.PostBatch(batch).RequireStatus(http.StatusOK)
	f.server.RunJob("summarize_strikes")
}

func TestLogbookListsADayOfStrikesWithItsSource(t *testing.T) {
	f := newMonitoredFixture(t)

	f.recordStrikes(f.server.NewStrike(f.site, 3200, testserver.WithPeakCurrent(-34)), f.server.NewStrike(f.site, 1200))

	assertContainsAll(t, f.readLogbook(secondDay), "defects 1 Days with lightning",
		"16 June 2027 Test network 2 2 1.2 km −34 kA", "Test network: positions accurate to about 150 m. Data by Test.")
}

func TestLogbookSaysThatAPeakCurrentWasNotMeasured(t *testing.T) {
	f := newMonitoredFixture(t)

	f.recordStrikes(f.server.NewStrike(f.site, 800))

	assert.Contains(t, f.readLogbook(secondDay), "800 m Not measured")
}

func TestLogbookLeavesOutSimulatedStrikes(t *testing.T) {
	f := newMonitoredFixture(t)

	f.recordSimulatedStrike()

	assertContainsAll(t, f.readLogbook(secondDay), "0 Days with lightning", "no source reported a flash")
}

func TestNoPDFWarnsOfASimulatedStrike(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspection()
	f.server.AdvanceClock(time.Hour)

	f.recordSimulatedStrike()

	assert.NotContains(t, f.readLogbook(wholeYear), "A strike was recorded")
	assert.NotContains(t, f.renderText(inspection.ID), "A strike was recorded")
}

func TestLogbookWarnsOfARealStrikeThatFollowsASimulatedOne(t *testing.T) {
	f := newFixture(t)
	f.createInspection()
	f.server.AdvanceClock(time.Hour)
	f.recordSimulatedStrike()

	f.recordStrikes(f.server.NewStrike(f.site, 800))

	assert.Contains(t, f.readLogbook(wholeYear), "A strike was recorded")
}

func TestLogbookGivesNoNumberOfDaysForASiteThatWasNotMonitored(t *testing.T) {
	assertContainsAll(t, newFixture(t).readLogbook(wholeYear), "Unknown Days with lightning", "No lightning source monitored this site")
}

func TestLogbookDoesNotCountASimulatorAsMonitoring(t *testing.T) {
	f := newMonitoredFixture(t)

	f.server.ExecuteSQL("UPDATE feed_sources SET is_simulated = true")

	assert.Contains(t, f.readLogbook(secondDay), "No lightning source monitored this site")
}

func TestLogbookListsAnOutageAndGivesTheDaysAsAMinimum(t *testing.T) {
	f := newMonitoredFixture(t)
	f.server.AdvanceClock(4 * oneDay)

	f.recordStrikes(f.server.NewStrike(f.site, 800))

	text := f.readLogbook("from=2027-06-16&to=2027-06-20")
	assert.Regexp(t, `≥ 1 Days with lightning .* From To 16 June 2027, 00:00 20 June 2027`, text)
}

func TestLogbookListsTheTimeBeforeTheSiteWasAddedAsAGap(t *testing.T) {
	f := newMonitoredFixture(t)
	f.site = f.customer.CreateSite()
	f.server.AdvanceClock(time.Hour)

	assertContainsAll(t, f.readLogbook(secondDay), "Unknown Days with lightning", "From To 16 June 2027, 00:00 16 June 2027")
}
