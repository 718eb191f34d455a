package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/schedule"
	"fulmara/internal/testserver"
)

const oneDay = 24 * time.Hour

// deadlineFixture is an installation whose site has a 1 km inspection radius, on 2027-06-15 at noon local time.
type deadlineFixture struct {
	server       *testserver.Server
	admin        *testserver.Client
	site         api.Site
	installation api.Installation
}

func createDeadlineFixture(t *testing.T) deadlineFixture {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	site := admin.CreateSite(func(input *api.SiteInput) { input.InspectionRadiusKm = new(1.0) })
	return deadlineFixture{server: server, admin: admin, site: site, installation: admin.CreateInstallation(site.ID)}
}

func (f deadlineFixture) ingestStrike(age time.Duration) {
	f.server.IngestEvents(f.server.NewStrike(f.site, 500, testserver.WithStrikeAge(age)))
}

func (f deadlineFixture) finishInspection(age time.Duration) {
	finishedAt := f.server.Clock.Now().Add(-age)
	f.admin.CreateInspection(f.installation.ID, func(input *api.InspectionInput) {
		input.FinishedAt, input.Date = &finishedAt, api.Date{Time: schedule.GetToday(finishedAt, f.site.TimeZone)}
	})
}

// fetchDueDate returns "" when no deadline is running.
func (f deadlineFixture) fetchDueDate() string {
	if dueOn := f.admin.GetSite(f.site.ID).StrikeDueOn; dueOn != nil {
		return dueOn.String()
	}
	return ""
}

func TestDeadlineIsOneMonthAfterTheLocalDayOfTheStrike(t *testing.T) {
	f := createDeadlineFixture(t)
	f.server.Clock.Set(time.Date(2027, time.August, 30, 22, 30, 0, 0, time.UTC))

	f.ingestStrike(0)

	assert.Equal(t, "2027-09-30", f.fetchDueDate())
}

func TestNoDeadlineStartsOutsideTheInspectionRadius(t *testing.T) {
	f := createDeadlineFixture(t)

	f.server.IngestEvents(f.server.NewStrike(f.site, 1001))

	assert.Empty(t, f.fetchDueDate())
}

func TestNoDeadlineStartsForASatelliteFlash(t *testing.T) {
	f := createDeadlineFixture(t)

	f.server.IngestEvents(f.server.NewStrike(f.site, 0, testserver.WithDischargeType(api.DischargeTypeUnknown)))

	assert.Empty(t, f.fetchDueDate())
}

func TestDeadlineStartsDuringTheAlertCooldown(t *testing.T) {
	f := createDeadlineFixture(t)
	f.server.IngestEvents(f.server.NewStrike(f.site, 4000))

	f.ingestStrike(0)

	assert.Equal(t, "2027-07-15", f.fetchDueDate())
}

func TestLaterStrikeDoesNotPostponeTheDeadline(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(3 * oneDay)

	f.ingestStrike(0)

	assert.Equal(t, "2027-07-12", f.fetchDueDate())
}

func TestEarlierStrikeThatArrivesLateAdvancesTheDeadline(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(0)

	f.ingestStrike(3 * oneDay)

	assert.Equal(t, "2027-07-12", f.fetchDueDate())
}

func TestInstallationAddedDuringAStormGetsItsOwnDeadline(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(time.Minute)
	added := f.admin.CreateInstallation(f.site.ID)

	f.ingestStrike(0)

	assert.Equal(t, new(f.server.Clock.Now()), f.admin.GetInstallation(added.ID).UninspectedStrikeAt)
}

func TestInspectionAfterTheStrikeClearsTheDeadline(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(time.Hour)

	f.finishInspection(0)

	assert.Empty(t, f.fetchDueDate())
}

func TestDeadlineStandsWhenAnEarlierInspectionSyncsAfterTheStrike(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(0)

	f.finishInspection(time.Hour)

	assert.Equal(t, "2027-07-15", f.fetchDueDate())
}

func TestDeadlineStartsWhenAnInstallationAndItsEarlierInspectionSyncAfterTheStrike(t *testing.T) {
	f := createDeadlineFixture(t)
	f.server.Clock.Advance(3 * time.Hour)
	f.ingestStrike(time.Hour)
	f.installation = f.admin.CreateInstallation(f.site.ID)

	f.finishInspection(2 * time.Hour)

	assert.Equal(t, "2027-07-15", f.admin.GetInstallation(f.installation.ID).NextInspectionOn.String())
}

func TestDeadlineStartsWhenASiteAndItsEarlierInspectionSyncAfterTheStrike(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(time.Hour)
	f.site = f.admin.CreateSite()
	f.installation = f.admin.CreateInstallation(f.site.ID)

	f.finishInspection(2 * time.Hour)

	assert.Equal(t, "2027-07-15", f.fetchDueDate())
}

func TestOlderInspectionThatSyncsLastRestartsNoDeadline(t *testing.T) {
	f := createDeadlineFixture(t)
	f.server.Clock.Advance(3 * time.Hour)
	f.ingestStrike(time.Hour)
	f.finishInspection(0)

	f.finishInspection(oneDay)

	assert.Empty(t, f.fetchDueDate())
}

func TestDeadlineStartsAgainAfterAnInspectionDuringTheCooldown(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(2 * time.Minute)
	f.finishInspection(time.Minute)

	f.ingestStrike(0)

	assert.Equal(t, "2027-07-15", f.fetchDueDate())
}

func TestNoDeadlineStartsForALateStrikeThatPrecedesTheInspection(t *testing.T) {
	f := createDeadlineFixture(t)
	f.finishInspection(0)

	f.ingestStrike(time.Hour)

	assert.Empty(t, f.fetchDueDate())
}

func TestDeadlineMovesToTheFirstStrikeAfterTheInspection(t *testing.T) {
	f := createDeadlineFixture(t)
	for _, age := range []time.Duration{4 * oneDay, 2 * oneDay, oneDay} {
		f.ingestStrike(age)
	}

	f.finishInspection(3 * oneDay)

	assert.Equal(t, "2027-07-13", f.fetchDueDate())
}

func TestDeadlineMovesToAStrikeThatOnlyTheDailySummaryRecords(t *testing.T) {
	f := createDeadlineFixture(t)
	for _, age := range []time.Duration{2 * oneDay, 2 * time.Hour, 0} {
		f.ingestStrike(age)
	}
	f.server.RunJob("summarize_strikes")
	f.server.Clock.Advance(10 * oneDay)
	f.server.RunJob("delete_expired_strikes")

	f.finishInspection(10*oneDay + time.Hour)

	assert.Equal(t, "2027-07-15", f.fetchDueDate())
}

func TestCounterIncreaseStartsTheDeadline(t *testing.T) {
	f := createDeadlineFixture(t)

	require.NoError(t, schedule.RecordCounterIncrease(f.server.DB, f.installation.ID, f.server.Clock.Now()))

	assert.Equal(t, "2027-07-15", f.fetchDueDate())
}

func TestDeadlineMovesToACounterIncreaseAfterTheInspection(t *testing.T) {
	f := createDeadlineFixture(t)
	f.ingestStrike(4 * oneDay)
	require.NoError(t, schedule.RecordCounterIncrease(f.server.DB, f.installation.ID, f.server.Clock.Now()))

	f.finishInspection(oneDay)

	assert.Equal(t, "2027-07-15", f.fetchDueDate())
}
