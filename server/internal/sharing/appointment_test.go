package sharing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/testserver"
)

// sharedSite was created by the admin's company, and has a customer and an assigned technician.
type sharedSite struct {
	api.Site
	server                      *testserver.Server
	admin, technician, customer *testserver.Client
	path                        string
}

func createSharedSite(t *testing.T) sharedSite {
	server := testserver.Start(t)
	admin, customer := server.CreateCompanyAdmin(api.PlanIDProTeam), server.CreateCustomer(api.PlanIDCustomer)
	site, technician := admin.CreateSite(), server.CreateTechnician(admin)
	server.AddSiteMember(site.ID, customer, api.SiteRoleCustomer)
	admin.AssignSites(technician, site.ID).RequireStatus(http.StatusNoContent)
	return sharedSite{site, server, admin, technician, customer, "/sites/" + site.ID.String()}
}

func appointCompany(customer *testserver.Client, siteID uuid.UUID, admin *testserver.Client) *testserver.Response {
	return customer.Put("/sites/"+siteID.String()+"/company", api.AppointmentInput{CompanyID: *admin.User.CompanyID})
}

func TestAppointedCompanyManagesTheSiteWithoutUsingItsOwnPlan(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer, admin := server.CreateCustomer(api.PlanIDFree), server.CreateListedCompanyAdmin()
	site := customer.CreateSite()
	server.Mail.WaitForMessage(t, admin.User.Email) // The approval of the listing.

	appointCompany(customer, site.ID, admin).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.SiteRoleAdmin, admin.GetSite(site.ID).Role)
	assert.Equal(t, admin.User.Plan.MaxSites, admin.RefreshUser().User.RemainingSiteCount)
	assert.Contains(t, server.Mail.WaitForMessage(t, admin.User.Email).Subject, "appointed your company")
}

func TestUnlistedCompanyCanBeAppointedByOneOfItsCustomers(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	appointCompany(site.customer, site.customer.CreateSite().ID, site.admin).RequireStatus(http.StatusNoContent)
}

func TestAppointmentConflictsWhileAnotherCompanyManagesTheSite(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	appointCompany(site.customer, site.ID, site.server.CreateListedCompanyAdmin()).RequireError(http.StatusConflict, "site_has_company")
}

func TestCompanyCannotAppointAnotherCompany(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	appointCompany(site.admin, site.ID, site.server.CreateListedCompanyAdmin()).RequireError(http.StatusForbidden, "forbidden")
}

func TestCompanyAndItsTechniciansLoseTheSiteWhenTheAppointmentEnds(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)
	socket := site.technician.ConnectSocket()

	site.customer.Delete(site.path + "/company").RequireStatus(http.StatusNoContent)

	site.admin.RequireSiteNotFound(site.ID)
	site.technician.RequireSiteNotFound(site.ID)
	assert.Equal(t, site.ID, testserver.WaitForEvents[api.RecordReference](socket, event.SiteChanged, 1)[0].ID)
}

func TestSiteMovesToTheCustomersPlanWhenTheAppointmentEnds(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)

	site.customer.Delete(site.path + "/company").RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(9), site.customer.RefreshUser().User.RemainingSiteCount)
	assert.Equal(t, new(500), site.admin.RefreshUser().User.RemainingSiteCount)
}

func TestOnlyTheCompanysInvitationsAreWithdrawnWhenTheAppointmentEnds(t *testing.T) {
	t.Parallel()
	site := createSharedSite(t)
	site.admin.Invite(api.InvitationKindSiteViewer, "from-company@example.com", &site.ID)
	expected := site.customer.Invite(api.InvitationKindSiteViewer, "from-customer@example.com", &site.ID)

	site.customer.Delete(site.path + "/company").RequireStatus(http.StatusNoContent)

	pending := testserver.Decode[api.InvitationPage](site.customer.Get("/invitations?siteId="+site.ID.String()), http.StatusOK)
	assert.Equal(t, []api.Invitation{expected.Invitation}, pending.Items)
}

func TestAppointmentCannotEndWithoutACustomer(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)

	admin.Delete("/sites/"+admin.CreateSite().ID.String()+"/company").RequireError(http.StatusConflict, "site_has_no_customer")
}

func TestCompanyCannotBeAppointedOnceItsPlanHasNoListing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer, admin := server.CreateCustomer(api.PlanIDFree), server.CreateListedCompanyAdmin()
	admin.OrderPlan(api.PlanIDFree)

	appointCompany(customer, customer.CreateSite().ID, admin).RequireError(http.StatusNotFound, "not_found")
}
