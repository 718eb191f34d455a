package monitoring

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/provider"
)

func TestHazardSummary(t *testing.T) {
	now := time.Date(2027, 6, 15, 10, 0, 0, 0, time.UTC)
	addHours := func(hourCount int) time.Time { return now.Add(time.Duration(hourCount) * time.Hour) }
	for name, testCase := range map[string]struct {
		hours           []provider.Hour
		expectedHazards []api.ForecastHazard
	}{
		"omits gusts below 90 km/h":    {hours: []provider.Hour{{StartsAt: now, GustKmh: 89.9}}},
		"omits an hour that has ended": {hours: []provider.Hour{{StartsAt: addHours(-1), HasThunder: true}}},
		"omits hail after 12 hours":    {hours: []provider.Hour{{StartsAt: addHours(13), HasHail: true}}},
		"has the strongest gust": {
			[]provider.Hour{{StartsAt: now, GustKmh: 90}, {StartsAt: addHours(2), GustKmh: 120}, {StartsAt: addHours(3), GustKmh: 95}},
			[]api.ForecastHazard{{Hazard: api.StormHazardWind, StartsAt: now, EndsAt: addHours(4), GustKmh: new(120.0)}},
		},
		"has no gust figure for a strong mean wind": {
			[]provider.Hour{{StartsAt: now, MeanWindKmh: 90}},
			[]api.ForecastHazard{{Hazard: api.StormHazardWind, StartsAt: now, EndsAt: addHours(1)}},
		},
		"has the true end of a hazard that starts in 12 hours": {
			[]provider.Hour{{StartsAt: addHours(12), HasHail: true}, {StartsAt: addHours(13), HasHail: true}, {StartsAt: addHours(20), HasHail: true}},
			[]api.ForecastHazard{{Hazard: api.StormHazardHail, StartsAt: addHours(12), EndsAt: addHours(14)}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ElementsMatch(t, testCase.expectedHazards, summarizeHazards(listHazardHours(testCase.hours), now))
		})
	}
}
