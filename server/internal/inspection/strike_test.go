package inspection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

// startAfterStrike returns a fixture whose site was struck one hour ago.
func startAfterStrike(t *testing.T) fixture {
	f := startFixture(t)
	f.server.Clock.Advance(time.Hour)
	f.server.IngestEvents(f.server.NewStrike(f.admin.GetSite(f.installation.SiteID), 500))
	f.server.Clock.Advance(time.Hour)
	require.NotNil(t, f.getInstallation().StrikeDueOn)
	return f
}

func TestFinishClearsStrikeDeadline(t *testing.T) {
	f := startAfterStrike(t)

	f.createInspection(withKind(api.InspectionKindPostStrike))

	assert.Nil(t, f.getInstallation().StrikeDueOn)
}

func TestStrikeDeadlineStandsAfterPartialInspection(t *testing.T) {
	f := startAfterStrike(t)

	f.createInspection(withUncheckedItem(api.InspectionItemKeyRodHead, "No roof access"))

	assert.NotNil(t, f.getInstallation().StrikeDueOn)
}

func TestStrikeDeadlineStandsWhenEarlierInspectionSyncsAfterStrike(t *testing.T) {
	f := startAfterStrike(t)

	f.createInspection(func(input *api.InspectionInput) { input.FinishedAt = new(f.server.Clock.Now().Add(-90 * time.Minute)) })

	assert.Equal(t, "2027-07-15", f.getInstallation().NextInspectionOn.String())
}

func TestStrikeDeadlineStandsWhenEarlierVisitIsFinishedAfterStrike(t *testing.T) {
	f := startAfterStrike(t)

	f.createInspection(withDayOffset(-2), func(input *api.InspectionInput) { input.FinishedAt = new(f.server.Clock.Now()) })

	assert.Equal(t, "2027-07-15", f.getInstallation().NextInspectionOn.String())
}
