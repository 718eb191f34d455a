package sharing_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func listMembers(reader *testserver.Client, path string) api.SiteMemberPage {
	return testserver.Decode[api.SiteMemberPage](reader.Get(path), http.StatusOK)
}

func TestEachMemberIsListedOnceUnderTheirHighestRole(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)
	site.admin.AssignSites(site.admin, site.ID).RequireStatus(http.StatusNoContent)

	firstPage := listMembers(site.customer, site.path+"/members?limit=2")
	secondPage := listMembers(site.customer, site.path+"/members?cursor="+*firstPage.NextCursor)

	var roles []api.SiteRole
	for _, member := range slices.Concat(firstPage.Items, secondPage.Items) {
		roles = append(roles, member.Role)
	}
	assert.ElementsMatch(t, []api.SiteRole{api.SiteRoleAdmin, api.SiteRoleCustomer, api.SiteRoleProfessional}, roles)
}

func TestEmailAddressesAreShownOnlyToThoseWhoManageMembers(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	assert.Contains(t, string(site.customer.Get(site.path+"/members").Body), site.admin.User.Email)
	assert.NotContains(t, string(site.technician.Get(site.path+"/members").RequireStatus(http.StatusOK).Body), "@")
}

func TestRemovedMemberLosesTheSite(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	site.customer.Delete(site.path + "/members/" + site.technician.User.ID.String()).RequireStatus(http.StatusNoContent)

	site.technician.RequireSiteNotFound(site.ID)
}

func TestViewerCanLeaveASite(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)
	viewer := site.server.CreateCustomer(api.PlanIDFree)
	site.server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)

	viewer.Delete(site.path + "/members/" + viewer.User.ID.String()).RequireStatus(http.StatusNoContent)

	viewer.RequireSiteNotFound(site.ID)
}

func TestCompanyCannotRemoveTheCustomer(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	site.admin.Delete(site.path + "/members/" + site.customer.User.ID.String()).RequireStatus(http.StatusNotFound)

	assert.Equal(t, api.SiteRoleCustomer, site.customer.GetSite(site.ID).Role)
}
