package sharing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestCustomerKeepsTheSiteWhenTheCompanyDeletesIt(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	site.admin.Delete(site.path).RequireStatus(http.StatusNoContent)

	site.admin.RequireSiteNotFound(site.ID)
	assert.Nil(t, site.customer.GetSite(site.ID).CompanyID)
	assert.Contains(t, site.server.Mail.WaitForMessage(t, site.customer.User.Email).Subject, "no longer manages Warehouse")
}

func TestCompanyKeepsTheSiteOnItsOwnPlanWhenTheCustomerDeletesIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer, admin := server.CreateCustomer(api.PlanIDFree), server.CreateListedCompanyAdmin()
	site := customer.CreateSite()
	appointCompany(customer, site.ID, admin).RequireStatus(http.StatusNoContent)

	customer.Delete("/sites/" + site.ID.String()).RequireStatus(http.StatusNoContent)

	customer.RequireSiteNotFound(site.ID)
	assert.Nil(t, admin.GetSite(site.ID).OwnerID)
	assert.Equal(t, new(*admin.User.Plan.MaxSites-1), admin.RefreshUser().User.RemainingSiteCount)
}

func TestRepeatedDeletionByOnePartyDoesNotRemoveTheSite(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	statuses := testserver.CountStatuses(4, func(int) *testserver.Response { return site.admin.Delete(site.path) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusNotFound: 3}, statuses)
	assert.Equal(t, site.ID, site.customer.GetSite(site.ID).ID)
}

func TestSiteIsRemovedWhenBothPartiesDeleteItAtOnce(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)
	parties := []*testserver.Client{site.admin, site.customer}

	statuses := testserver.CountStatuses(2, func(index int) *testserver.Response { return parties[index].Delete(site.path) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 2}, statuses)
	assert.Zero(t, site.server.CountRows("sites", "true"))
}
