package strike_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// The smallest spans read raw strikes, and the others each level of stored cells.
var halfSpansDeg = []float64{0.03, 0.06, 0.12, 0.25, 0.5, 1, 2, 4, 8, 16, 32, 44}

func listClusters(client *testserver.Client, center api.Site, halfSpanDeg float64) []api.StrikeCluster {
	path := fmt.Sprintf("/strike-overlay?south=%f&west=%f&north=%f&east=%f",
		*center.Lat-halfSpanDeg, *center.Lng-halfSpanDeg, *center.Lat+halfSpanDeg, *center.Lng+halfSpanDeg)
	return testserver.Decode[api.StrikeOverlay](client.Get(path), http.StatusOK).Clusters
}

func generateStrikes(server *testserver.Server, center api.Site, count int, maxDistanceM float64) []api.WeatherEventInput {
	random := rand.New(rand.NewPCG(3, 4))
	strikes := make([]api.WeatherEventInput, count)
	for index := range strikes {
		strikes[index] = server.NewStrike(center, 0, withOffset(random.Float64()*360, random.Float64()*maxDistanceM))
	}
	return strikes
}

func TestOverlayCountsEachRecentStrikeOnceAtEveryZoom(t *testing.T) {
	server, customer, site := startWithSite(t, func(input *api.SiteInput) { input.Lat, input.Lng = new(-32.0), new(0.0) })
	server.IngestEvents(server.NewStrike(site, 0, testserver.WithStrikeAge(25*time.Hour)))
	server.IngestEvents(generateStrikes(server, site, 60, 2000)...)
	server.RunJob("summarize_strikes")
	server.IngestEvents(generateStrikes(server, site, 40, 2000)...)

	for _, halfSpanDeg := range halfSpansDeg {
		strikeCount := 0
		for _, cluster := range listClusters(customer, site, halfSpanDeg) {
			strikeCount += cluster.StrikeCount
		}
		assert.Equal(t, 100, strikeCount, "half span %g", halfSpanDeg)
	}
}

func TestSingleStrikeKeepsItsPositionAtEveryZoom(t *testing.T) {
	server, customer, site := startWithSite(t)
	strike := server.NewStrike(site, 1234)
	server.IngestEvents(strike)
	server.RunJob("summarize_strikes")

	for _, halfSpanDeg := range halfSpansDeg {
		clusters := listClusters(customer, site, halfSpanDeg)
		require.Len(t, clusters, 1)
		assert.InDelta(t, strike.Lat, clusters[0].Lat, 1e-5)
		assert.InDelta(t, strike.Lng, clusters[0].Lng, 1e-5)
	}
}

func TestOverlayHasAtMost484Clusters(t *testing.T) {
	server, customer, site := startWithSite(t)
	server.IngestEvents(generateStrikes(server, site, 5000, 200_000)...)
	server.RunJob("summarize_strikes")

	clusterCount := len(listClusters(customer, site, 1.3))

	assert.Greater(t, clusterCount, 400)
	assert.LessOrEqual(t, clusterCount, 484)
}

func TestOverlayCoversBothSidesOfTheAntimeridian(t *testing.T) {
	server, customer, site := startWithSite(t, func(input *api.SiteInput) { input.Lat, input.Lng = new(-17.0), new(179.9) })
	server.IngestEvents(server.NewStrike(site, 0), server.NewStrike(site, 50_000), server.NewStrike(site, 500_000))

	response := customer.Get("/strike-overlay?south=-18&west=179&north=-16&east=-179")

	assert.Len(t, testserver.Decode[api.StrikeOverlay](response, http.StatusOK).Clusters, 2)
}

func TestOverlayIsRefusedWhenNorthIsBelowSouth(t *testing.T) {
	_, customer, _ := startWithSite(t)

	customer.Get("/strike-overlay?south=46&west=4&north=45&east=5").RequireInvalidField("north")
}
