package company_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// firm has one site, to which its technician is assigned.
type firm struct {
	server            *testserver.Server
	admin, technician *testserver.Client
	site              api.Site
}

func createFirm(t *testing.T) firm {
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	technician := server.CreateTechnician(admin)
	return firm{server: server, admin: admin, technician: technician, site: technician.CreateSite()}
}

func changeRole(admin, member *testserver.Client, role api.CompanyRole) *testserver.Response {
	return admin.Put(member.GetMemberPath(), api.CompanyMemberInput{Role: role})
}

func TestMembersBeyondThePlansSeatsAreListedAsReadOnly(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	firm.admin.OrderPlan(api.PlanIDProSolo)

	members := testserver.Decode[api.CompanyMemberList](firm.technician.Get("/company/members"), http.StatusOK).Items

	require.Len(t, members, 2)
	assert.Equal(t, firm.admin.User.ID, members[0].ID)
	assert.False(t, members[0].IsReadOnly)
	assert.True(t, members[1].IsReadOnly)
}

func TestHandoverSwapsTheRolesAndTheirAccess(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)

	firm.admin.Post(firm.technician.GetMemberPath()+"/handover", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.SiteRoleAdmin, firm.technician.GetSite(firm.site.ID).Role)
	assert.Equal(t, api.RoleTechnician, firm.admin.RefreshUser().User.Role)
	firm.admin.RequireSiteNotFound(firm.site.ID)
}

func TestLastAdminCannotStepDownOrLeave(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)

	changeRole(firm.admin, firm.admin, api.CompanyRoleTechnician).RequireError(http.StatusConflict, "last_admin")
	firm.admin.Delete(firm.admin.GetMemberPath()).RequireError(http.StatusConflict, "last_admin")
}

func TestOneAdminRemainsWhenTwoDemoteEachOtherAtOnce(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	changeRole(firm.admin, firm.technician, api.CompanyRoleCompanyAdmin).RequireStatus(http.StatusNoContent)
	admins := []*testserver.Client{firm.admin, firm.technician}

	statuses := testserver.CountStatuses(2, func(index int) *testserver.Response {
		return changeRole(admins[index], admins[1-index], api.CompanyRoleTechnician)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusForbidden: 1}, statuses)
}

func TestTechnicianCannotManageMembers(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)

	changeRole(firm.technician, firm.technician, api.CompanyRoleCompanyAdmin).RequireStatus(http.StatusForbidden)
	firm.technician.Delete(firm.admin.GetMemberPath()).RequireStatus(http.StatusForbidden)
	firm.technician.AssignSites(firm.technician, firm.admin.CreateSite().ID).RequireStatus(http.StatusForbidden)
}

func TestRemovedMemberIsSignedOutAndDisconnected(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	socket := firm.technician.ConnectSocket()

	firm.admin.Delete(firm.technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	firm.technician.Get("/me").RequireStatus(http.StatusUnauthorized)
	socket.WaitForDisconnect()
}

func TestRemovedMemberKeepsOnlyTheSitesThatOthersSharedWithThem(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	outsideSite := firm.server.CreateCustomer(api.PlanIDFree).CreateSite()
	firm.server.AddSiteMember(outsideSite.ID, firm.technician, api.SiteRoleProfessional)

	firm.admin.Delete(firm.technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	formerMember := firm.technician.StartOtherSession()
	assert.Equal(t, api.PlanIDFree, formerMember.User.PlanID)
	assert.Equal(t, api.SiteRoleProfessional, formerMember.GetSite(outsideSite.ID).Role)
	formerMember.RequireSiteNotFound(firm.site.ID)
}

func TestSuccessorTakesOverTheSitesAndOpenDefects(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	successor := firm.server.CreateTechnician(firm.admin)
	firm.createAssignedDefect()

	firm.admin.Delete(firm.technician.GetMemberPath() + "?successorId=" + successor.User.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &successor.User.ID, successor.ListDefects(firm.site.ID)[0].AssigneeID)
}

func TestOpenDefectIsUnassignedWhenItsAssigneeLeaves(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	firm.createAssignedDefect()

	firm.technician.Delete(firm.technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	assert.Nil(t, firm.admin.ListDefects(firm.site.ID)[0].AssigneeID)
}

func (f firm) createAssignedDefect() {
	installation := f.technician.CreateInstallation(f.site.ID)
	f.technician.CreateInspection(installation.ID, testserver.WithFailedItem(api.InspectionItemKeyRodHead))
	f.server.ExecuteSQL("UPDATE defects SET assignee_id = ?", f.technician.User.ID)
}

func TestAssignmentsChangeForManySitesAtOnce(t *testing.T) {
	t.Parallel()
	firm := createFirm(t)
	firstSite, secondSite := firm.admin.CreateSite(), firm.admin.CreateSite()
	path := firm.technician.GetMemberPath() + "/assignments"

	firm.admin.Post(path, api.AssignmentChangeInput{
		AddedSiteIds:   []uuid.UUID{firstSite.ID, secondSite.ID, secondSite.ID},
		RemovedSiteIds: []uuid.UUID{firm.site.ID},
	}).RequireStatus(http.StatusNoContent)

	assignments := testserver.Decode[api.AssignmentPage](firm.admin.Get(path), http.StatusOK).Items
	assert.ElementsMatch(t, []api.RecordReference{{ID: firstSite.ID}, {ID: secondSite.ID}}, assignments)
	firm.technician.RequireSiteNotFound(firm.site.ID)
}
