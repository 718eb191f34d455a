package schedule

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestAddMonthsClampsToTheEndOfTheMonth(t *testing.T) {
	january31 := time.Date(2027, time.January, 31, 0, 0, 0, 0, time.UTC)
	for monthCount, expectedDate := range map[int]string{1: "2027-02-28", 2: "2027-03-31", 13: "2028-02-29", -2: "2026-11-30"} {
		assert.Equal(t, expectedDate, AddMonths(january31, monthCount).Format(time.DateOnly))
	}
}

func TestTodayDependsOnTheTimeZone(t *testing.T) {
	now := time.Date(2027, time.June, 14, 22, 30, 0, 0, time.UTC)
	for timeZone, expectedDate := range map[string]string{"Europe/Paris": "2027-06-15", "Atlantic/Canary": "2027-06-14"} {
		assert.Equal(t, expectedDate, GetToday(now, timeZone).Format(time.DateOnly))
	}
}
