package monitoring_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// listStormChecks reads one item per page, so that every use also tests the cursor.
func listStormChecks(client *testserver.Client) []api.StormCheck {
	client.Server.RunJob("summarize_strikes")
	var checks []api.StormCheck
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.StormCheckPage](client.Get("/storm-checks?limit=1&cursor="+*cursor), http.StatusOK)
		checks, cursor = append(checks, page.Items...), page.NextCursor
	}
	return checks
}

func createProtectedSite(admin *testserver.Client, name string, lat float64) (api.Site, api.Installation) {
	site := admin.CreateSite(withPosition(lat, 4.85), func(input *api.SiteInput) { input.Name = name })
	return site, admin.CreateInstallation(site.ID)
}

func TestStormChecksRankCounterIncreasesThenNearestStrikes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	farSite, _ := createProtectedSite(admin, "Far", 44)
	nearSite, _ := createProtectedSite(admin, "Near", 45)
	_, hitInstallation := createProtectedSite(admin, "Hit", 46)
	createProtectedSite(admin, "Calm", 47)
	server.IngestEvents(server.NewStrike(farSite, 4000), server.NewStrike(nearSite, 3000), server.NewStrike(nearSite, 300))
	key := admin.PairSensor(hitInstallation.ID).Key
	for count := range 2 {
		server.PostReadings(key, testserver.JSON{"strike_count": count}).RequireStatus(http.StatusOK)
	}

	checks := listStormChecks(admin)

	require.Len(t, checks, 3)
	assert.Equal(t, []string{"Hit", "Near", "Far"}, []string{checks[0].SiteName, checks[1].SiteName, checks[2].SiteName})
	assert.True(t, checks[0].HasCounterIncrease)
	assert.Equal(t, 2, checks[1].GroundStrikeCount)
	assert.InDelta(t, 300, *checks[1].NearestDistanceM, 1)
}

func TestStormCheckIgnoresTheStrikesOfAnInspectedDay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	site, installation := createProtectedSite(admin, "Warehouse", 45)
	server.IngestEvents(server.NewStrike(site, 300))
	server.Clock.Advance(time.Hour)
	admin.CreateInspection(installation.ID)
	require.Empty(t, listStormChecks(admin))

	server.Clock.Advance(24 * time.Hour)
	server.IngestEvents(server.NewStrike(site, 4000))

	assert.InDelta(t, 4000, *listStormChecks(admin)[0].NearestDistanceM, 1)
}

func TestStormChecksHideTheSitesOfOtherAccounts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	site, _ := createProtectedSite(server.CreateCompanyAdmin(api.PlanIDProTeam), "Warehouse", 45)
	server.IngestEvents(server.NewStrike(site, 300))

	assert.Empty(t, listStormChecks(server.CreateCompanyAdmin(api.PlanIDProTeam)))
}
