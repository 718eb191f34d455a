package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/model"
	"fulmara/internal/schedule"
)

func TestComputePeriodicDueOn(t *testing.T) {
	installedOn := time.Date(2019, time.March, 4, 0, 0, 0, 0, time.UTC)
	inspectedOn := time.Date(2026, time.August, 31, 0, 0, 0, 0, time.UTC)
	cases := map[string]struct {
		installation model.Installation
		expectedDate string
	}{
		"counts from the last inspection": {
			model.Installation{InspectionIntervalMonths: 12, InstalledOn: &installedOn, LastInspectionOn: &inspectedOn},
			"2027-08-31",
		},
		"counts from the install date without an inspection": {
			model.Installation{InspectionIntervalMonths: 24, InstalledOn: &installedOn},
			"2021-03-04",
		},
		"clamps to the end of the month": {
			model.Installation{InspectionIntervalMonths: 6, LastInspectionOn: &inspectedOn},
			"2027-02-28",
		},
		"is the local day of recording without any date": {
			model.Installation{InspectionIntervalMonths: 12, CreatedAt: time.Date(2027, time.January, 8, 23, 30, 0, 0, time.UTC)},
			"2027-01-09",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			dueOn := schedule.ComputePeriodicDueOn(testCase.installation, "Europe/Paris")

			assert.Equal(t, testCase.expectedDate, dueOn.Format(time.DateOnly))
		})
	}
}
