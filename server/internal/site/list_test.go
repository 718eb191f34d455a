package site_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestPagesContainEachSiteOnce(t *testing.T) {
	customer := createCustomer(t, api.PlanIDCustomer)
	expectedSites := []api.Site{customer.CreateSite(), customer.CreateSite(), customer.CreateSite()}

	firstPage := testserver.Decode[api.SitePage](customer.Get("/sites?limit=2"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	lastPage := testserver.Decode[api.SitePage](customer.Get("/sites?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.ElementsMatch(t, expectedSites, append(firstPage.Items, lastPage.Items...))
	assert.Nil(t, lastPage.NextCursor)
}

func TestSiteIsListedOnceForAUserWithTwoRoles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	server.AddSiteMember(admin.CreateSite().ID, admin, api.SiteRoleProfessional)

	assert.Len(t, testserver.Decode[api.SitePage](admin.Get("/sites"), http.StatusOK).Items, 1)
}

func TestUnassignedTechnicianListsNoCompanySite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	admin.CreateSite()

	assert.Empty(t, testserver.Decode[api.SitePage](server.CreateTechnician(admin).Get("/sites"), http.StatusOK).Items)
}

func TestSiteIsNotFoundForAPlatformAdmin(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)
	site := customer.CreateSite()

	customer.Server.CreatePlatformAdmin().Get("/sites/"+site.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestListRefusesAMalformedCursor(t *testing.T) {
	createCustomer(t, api.PlanIDFree).Get("/sites?cursor=nonsense").RequireInvalidField("cursor")
}
