package monitoring

import (
	"math"
	"slices"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/optional"
	"fulmara/internal/provider"
)

const (
	forecastHorizon  = 12 * time.Hour
	hazardousGustKmh = 90
)

// listHazardHours returns one entry for each hazard of each hour.
func listHazardHours(hours []provider.Hour) []api.ForecastHazard {
	hazardHours := []api.ForecastHazard{}
	for _, hour := range hours {
		addHazard := func(hazard api.StormHazard, gustKmh *float64) {
			hazardHours = append(hazardHours, api.ForecastHazard{
				Hazard: hazard, StartsAt: hour.StartsAt.UTC(), EndsAt: hour.StartsAt.UTC().Add(time.Hour), GustKmh: gustKmh,
			})
		}
		if hour.HasThunder {
			addHazard(api.StormHazardThunder, nil)
		}
		if hour.HasHail {
			addHazard(api.StormHazardHail, nil)
		}
		if hour.GustKmh >= hazardousGustKmh {
			addHazard(api.StormHazardWind, new(math.Round(hour.GustKmh)))
		} else if hour.MeanWindKmh >= hazardousGustKmh {
			// The source has no gusts here, but they are never weaker than the mean wind.
			addHazard(api.StormHazardWind, nil)
		}
	}
	return hazardHours
}

func isWithinHorizon(hourStart, now time.Time) bool {
	return hourStart.Add(time.Hour).After(now) && !hourStart.After(now.Add(forecastHorizon))
}

// coversHorizon reports whether a forecast has enough hours for "no hazard" to be true.
func coversHorizon(hours []provider.Hour, now time.Time) bool {
	var coveredDuration time.Duration
	for _, hour := range hours {
		if isWithinHorizon(hour.StartsAt, now) {
			coveredDuration += time.Hour
		}
	}
	return coveredDuration >= forecastHorizon
}

// summarizeHazards returns one entry for each hazard within the horizon, the earliest first. An
// entry extends past the horizon while its hazard continues.
func summarizeHazards(hazardHours []api.ForecastHazard, now time.Time) []api.ForecastHazard {
	summaries := []api.ForecastHazard{}
	for _, hour := range hazardHours {
		index := slices.IndexFunc(summaries, func(summary api.ForecastHazard) bool { return summary.Hazard == hour.Hazard })
		isUpcoming := isWithinHorizon(hour.StartsAt, now)
		switch {
		case index < 0 && isUpcoming:
			summaries = append(summaries, hour)
		case index >= 0 && (isUpcoming || summaries[index].EndsAt.Equal(hour.StartsAt)):
			summaries[index].EndsAt = hour.EndsAt
			if optional.GetOr(hour.GustKmh, 0) > optional.GetOr(summaries[index].GustKmh, 0) {
				summaries[index].GustKmh = hour.GustKmh
			}
		}
	}
	return summaries
}
