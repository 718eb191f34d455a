package company_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/testserver"
)

func TestNewCompanyTakesOverItsFoundersPlanAndSites(t *testing.T) {
	t.Parallel()
	founder := createFirm(t).technician
	founder.Delete(founder.GetMemberPath()).RequireStatus(http.StatusNoContent)
	founder.OrderPlan(api.PlanIDProSolo)
	site := founder.CreateSite()

	company := testserver.Decode[api.Company](founder.Post("/company", api.CompanyInput{Name: "New firm"}), http.StatusCreated)

	assert.Equal(t, api.RoleCompanyAdmin, founder.RefreshUser().User.Role)
	assert.Equal(t, api.PlanIDProSolo, founder.User.PlanID)
	assert.Equal(t, &company.ID, founder.GetSite(site.ID).CompanyID)
}

func TestViewerIsToldWhenANewCompanyTakesOverTheSite(t *testing.T) {
	t.Parallel()
	founder := createFirm(t).technician
	founder.Delete(founder.GetMemberPath()).RequireStatus(http.StatusNoContent)
	site, viewer := founder.CreateSite(), founder.Server.CreateCustomer(api.PlanIDFree)
	founder.Server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	socket := viewer.ConnectSocket()

	founder.Post("/company", api.CompanyInput{Name: "New firm"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, site.ID, testserver.WaitForEvents[api.RecordReference](socket, event.SiteChanged, 1)[0].ID)
}

func TestCompanyCannotBeCreatedByACustomerOrByAMemberOfAnother(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	input := api.CompanyInput{Name: "New firm"}

	firm.technician.Post("/company", input).RequireError(http.StatusConflict, "already_in_company")
	firm.server.CreateCustomer(api.PlanIDFree).Post("/company", input).RequireError(http.StatusForbidden, "professional_required")
}

func TestDeletionSignsOutTheOtherMembersAndHidesTheSites(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	viewer := firm.server.CreateCustomer(api.PlanIDFree)
	firm.server.AddSiteMember(firm.site.ID, viewer, api.SiteRoleViewer)

	firm.admin.DeleteWithPassword("/company").RequireStatus(http.StatusNoContent)

	firm.technician.Get("/me").RequireStatus(http.StatusUnauthorized)
	firm.admin.RequireSiteNotFound(firm.site.ID)
	viewer.RequireSiteNotFound(firm.site.ID)
}

func TestPurgeRemovesADeletedCompanyWithItsSitesAndLogo(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	uploadLogo(t, firm.admin).RequireStatus(http.StatusOK)
	firm.admin.DeleteWithPassword("/company").RequireStatus(http.StatusNoContent)

	firm.server.RunJob("purge_deleted_accounts")

	assert.Zero(t, firm.server.CountRows("companies", "true"))
	assert.Zero(t, firm.server.CountRows("sites", "true"))
	assert.Equal(t, 1, firm.server.CountRows("file_deletions", "true"))
}

func TestDeletionIsRefusedToATechnicianOrWithAWrongPassword(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)

	firm.technician.DeleteWithPassword("/company").RequireStatus(http.StatusForbidden)
	firm.admin.SendJSON(http.MethodDelete, "/company", api.PasswordConfirmation{Password: "wrong"}).RequireInvalidField("password")

	assert.Equal(t, *firm.admin.User.CompanyID, getCompany(firm.admin).ID)
}
