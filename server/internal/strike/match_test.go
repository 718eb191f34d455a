package strike_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/geo"
	"fulmara/internal/testserver"
)

func TestStrikeAlertsOnlyWithinTheRadius(t *testing.T) {
	for name, testCase := range map[string]struct {
		site                  geo.Point
		bearingDeg, distanceM float64
		expectedCount         int
	}{
		"4,999 m":                       {geo.Point{Lat: 45.76, Lng: 4.85}, 90, 4999, 1},
		"5,000 m north":                 {geo.Point{Lat: 45.76, Lng: 4.85}, 0, 5000, 1},
		"5,001 m":                       {geo.Point{Lat: 45.76, Lng: 4.85}, 90, 5001, 0},
		"eastward across longitude 180": {geo.Point{Lat: -16.8, Lng: 179.99}, 90, 3000, 1},
		"westward across longitude 180": {geo.Point{Lat: -16.8, Lng: -179.99}, 270, 3000, 1},
		"across the north pole":         {geo.Point{Lat: 89.99, Lng: 10}, 0, 4000, 1},
		"beside the south pole":         {geo.Point{Lat: -89.95, Lng: 10}, 130, 4999, 1},
		"longitude 0":                   {geo.Point{Lat: 0, Lng: 0}, 0, 0, 1},
	} {
		t.Run(name, func(t *testing.T) {
			server, customer, site := startWithSite(t, func(input *api.SiteInput) {
				input.Lat, input.Lng = &testCase.site.Lat, &testCase.site.Lng
			})

			server.IngestEvents(server.NewStrike(site, 0, withOffset(testCase.bearingDeg, testCase.distanceM)))

			assert.Len(t, customer.ListAlerts(), testCase.expectedCount)
		})
	}
}

func withOffset(bearingDeg, distanceM float64) func(*api.WeatherEventInput) {
	return func(strike *api.WeatherEventInput) {
		position := geo.ComputeDestination(geo.Point{Lat: strike.Lat, Lng: strike.Lng}, bearingDeg, distanceM)
		strike.Lat, strike.Lng = position.Lat, position.Lng
	}
}

type alertFigures struct {
	siteID           string
	startTime        time.Time
	strikeCount      int
	nearestDistanceM float64
}

// computeAlertsByBruteForce compares every site with every strike, in time order.
func computeAlertsByBruteForce(sites []api.Site, strikes []api.WeatherEventInput) []*alertFigures {
	var alerts []*alertFigures
	for _, site := range sites {
		var current *alertFigures
		for _, strike := range strikes {
			distanceM := geo.ComputeDistanceM(geo.Point{Lat: *site.Lat, Lng: *site.Lng}, geo.Point{Lat: strike.Lat, Lng: strike.Lng})
			if distanceM > site.AlertRadiusKm*1000 {
				continue
			}
			if current == nil || strike.Time.Sub(current.startTime) >= 30*time.Minute {
				current = &alertFigures{siteID: site.ID.String(), startTime: strike.Time, nearestDistanceM: distanceM}
				alerts = append(alerts, current)
			}
			current.strikeCount++
			current.nearestDistanceM = min(current.nearestDistanceM, distanceM)
		}
	}
	return alerts
}

func TestStormGivesTheAlertsOfABruteForceCalculation(t *testing.T) {
	for name, batchSize := range map[string]int{"one batch": 1500, "many batches": 100} {
		t.Run(name, func(t *testing.T) {
			server, customer, origin := startWithSite(t)
			customer.SetPlan(api.PlanIDEnterprise)
			random := rand.New(rand.NewPCG(1, 2))
			sites := []api.Site{origin}
			for range 30 {
				sites = append(sites, customer.CreateSite(func(input *api.SiteInput) {
					input.Lat, input.Lng = new(*origin.Lat+random.Float64()*0.6), new(*origin.Lng+random.Float64())
					input.AlertRadiusKm = new(1 + random.Float64()*19)
				}))
			}
			// The storm moves north-east at 22 km/h for 3 hours and 20 minutes.
			strikes := make([]api.WeatherEventInput, 1500)
			for index := range strikes {
				strikes[index] = server.NewStrike(origin, 0,
					withOffset(45, float64(index)*50),
					withOffset(random.Float64()*360, random.NormFloat64()*12_000),
					testserver.WithStrikeAge(time.Duration(len(strikes)-index)*8*time.Second))
			}
			expectedAlerts := computeAlertsByBruteForce(sites, strikes)

			for batch := range slices.Chunk(strikes, batchSize) {
				slices.Reverse(batch)
				server.IngestEvents(batch...)
				if random.IntN(2) == 0 {
					server.RunJob("summarize_strikes")
				}
			}
			server.RunJob("summarize_strikes")

			var actualAlerts []*alertFigures
			for _, alert := range customer.ListAlerts() {
				summary := alert.Details.Strike
				actualAlerts = append(actualAlerts, &alertFigures{alert.SiteID.String(), alert.OccurredAt, summary.StrikeCount, summary.NearestDistanceM})
			}
			require.Greater(t, len(expectedAlerts), 50)
			assert.ElementsMatch(t, expectedAlerts, actualAlerts)
		})
	}
}
