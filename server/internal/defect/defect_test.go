package defect_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

var withFailedSpd = testserver.WithItem(api.InspectionItem{
	Key: api.InspectionItemKeySpd, Verdict: new(api.ItemVerdictFail), Note: new("L2 <red> & {{hot}}"),
})

func startWithDefect(t *testing.T) (*testserver.Client, api.Defect) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDProTeam)
	inspection := admin.CreateInspection(admin.CreateInstallation(admin.CreateSite().ID).ID, withFailedSpd)
	return admin, admin.ListDefects(inspection.SiteID)[0]
}

func addTechnician(admin *testserver.Client, siteID uuid.UUID) *testserver.Client {
	technician := admin.Server.CreateTechnician(admin)
	admin.Server.AddSiteMember(siteID, technician, api.SiteRoleProfessional)
	return technician
}

func addCustomer(server *testserver.Server, siteID uuid.UUID) *testserver.Client {
	customer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(siteID, customer, api.SiteRoleCustomer)
	return customer
}

func fixDefect(client *testserver.Client, defect api.Defect, body any) *testserver.Response {
	return client.Post("/defects/"+defect.ID.String()+"/fix", body)
}

func assignDefect(client *testserver.Client, defect api.Defect, assignee *testserver.Client) *testserver.Response {
	return client.Put("/defects/"+defect.ID.String(), api.DefectInput{Version: defect.Version, DueOn: defect.DueOn, AssigneeID: &assignee.User.ID})
}

func TestSiteStatusIsOkAfterFixWithoutBody(t *testing.T) {
	admin, defect := startWithDefect(t)

	fixDefect(admin, defect, nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.SiteStatusOk, admin.GetSite(defect.SiteID).Status)
}

func TestFixRecordsEvidenceWithLocalDateOfRepair(t *testing.T) {
	admin, defect := startWithDefect(t)
	admin.Server.Clock.Advance(72 * time.Hour)
	photos := api.PhotoReferences{{ID: uuid.New(), Caption: new("New cartridge")}}

	fixed := testserver.Decode[api.Defect](fixDefect(admin, defect, testserver.JSON{
		"note": "Replaced", "photos": photos, "fixedAt": "2027-06-16T22:30:00Z",
	}), http.StatusOK)

	assert.Equal(t, "2027-06-17", fixed.FixedOn.String())
	assert.Equal(t, &admin.User.DisplayName, fixed.FixedByName)
	assert.Equal(t, new("Replaced"), fixed.FixNote)
	assert.Equal(t, photos, fixed.FixPhotos)
}

func TestFixIsAppliedOnceFor20IdenticalConcurrentRequests(t *testing.T) {
	admin, defect := startWithDefect(t)

	statusCounts := testserver.CountStatuses(20, func(int) *testserver.Response {
		return fixDefect(admin, defect, testserver.JSON{"note": "Replaced"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statusCounts)
	assert.Equal(t, 2, admin.ListDefects(defect.SiteID)[0].Version)
}

func TestFixConflictsWhenAnotherUserFixedDefect(t *testing.T) {
	admin, defect := startWithDefect(t)
	fixDefect(addTechnician(admin, defect.SiteID), defect, nil)

	fixDefect(admin, defect, nil).RequireError(http.StatusConflict, "defect_fixed")
}

func TestFixConflictsWhenItemFailedAgainAfterRepair(t *testing.T) {
	admin, defect := startWithDefect(t)
	fixedAt := admin.Server.Clock.Now().Add(time.Hour)
	admin.Server.Clock.Advance(2 * time.Hour)
	admin.CreateInspection(defect.InstallationID, withFailedSpd)

	fixDefect(admin, defect, api.DefectFixInput{FixedAt: &fixedAt}).RequireError(http.StatusConflict, "defect_failed_again")
}

func TestFixRefusesTimeInFutureOrBeforeDefect(t *testing.T) {
	admin, defect := startWithDefect(t)
	for _, fixedAt := range []string{"2027-06-15T10:03:00Z", "2027-06-14T10:00:00Z"} {
		fixDefect(admin, defect, testserver.JSON{"fixedAt": fixedAt}).RequireInvalidField("fixedAt")
	}
}

func TestFixIsForbiddenForCustomer(t *testing.T) {
	admin, defect := startWithDefect(t)

	fixDefect(addCustomer(admin.Server, defect.SiteID), defect, nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestListOmitsFixedDefectWithOpenFilter(t *testing.T) {
	admin, defect := startWithDefect(t)
	fixDefect(admin, defect, nil)

	assert.Empty(t, testserver.Decode[api.DefectPage](admin.Get("/defects?state=open"), http.StatusOK).Items)
}

func TestListFollowsReassignmentWithAssigneeFilter(t *testing.T) {
	admin, defect := startWithDefect(t)
	technician := addTechnician(admin, defect.SiteID)
	listAssigned := func(assignee *testserver.Client) []api.Defect {
		return testserver.Decode[api.DefectPage](admin.Get("/defects?assigneeId="+assignee.User.ID.String()), http.StatusOK).Items
	}

	assignDefect(admin, defect, technician).RequireStatus(http.StatusOK)

	assert.Len(t, listAssigned(technician), 1)
	assert.Empty(t, listAssigned(admin))
}

func TestUpdateRefusesAssigneeWhoCannotWorkOnSite(t *testing.T) {
	admin, defect := startWithDefect(t)

	assignDefect(admin, defect, addCustomer(admin.Server, defect.SiteID)).RequireStatus(http.StatusNotFound)
}

func TestUpdateRefusesDueDateBeforeDefect(t *testing.T) {
	admin, defect := startWithDefect(t)

	admin.Put("/defects/"+defect.ID.String(), testserver.JSON{"version": 1, "dueOn": "2027-06-14"}).RequireInvalidField("dueOn")
}

func TestDefectIsUnassignedOnceAssigneeLeavesSite(t *testing.T) {
	admin, defect := startWithDefect(t)
	assignDefect(admin, defect, addTechnician(admin, defect.SiteID)).RequireStatus(http.StatusOK)

	admin.Server.ExecuteSQL("DELETE FROM site_members")

	assert.Nil(t, admin.ListDefects(defect.SiteID)[0].AssigneeID)
}

func TestAssigneesAreAdminsAndProfessionalsOfSite(t *testing.T) {
	admin, defect := startWithDefect(t)
	technician := addTechnician(admin, defect.SiteID)
	addCustomer(admin.Server, defect.SiteID)
	admin.Server.CreateTechnician(admin)

	assignees := testserver.Decode[api.AssigneePage](admin.Get("/sites/"+defect.SiteID.String()+"/assignees"), http.StatusOK)

	assert.ElementsMatch(t, []api.Assignee{
		{ID: admin.User.ID, DisplayName: admin.User.DisplayName},
		{ID: technician.User.ID, DisplayName: technician.User.DisplayName},
	}, assignees.Items)
}

func TestTextHasItemNameInReaderLanguageAndVerbatimNote(t *testing.T) {
	admin, defect := startWithDefect(t)
	customer := addCustomer(admin.Server, defect.SiteID).SetLanguage(api.LanguageEs)

	assert.Equal(t, "Protectores de sobretensiones: L2 <red> & {{hot}}", customer.ListDefects(defect.SiteID)[0].Text)
}
