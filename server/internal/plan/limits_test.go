package plan_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func insertSites(owner *testserver.Client, siteCount int) {
	owner.Server.ExecuteSQL(`INSERT INTO sites (id, company_id, plan_holder_id, name, address, created_at)
		SELECT gen_random_uuid(), ?, ?, 'Site', 'Lyon', ? FROM generate_series(1, ?)`,
		owner.User.CompanyID, owner.User.CompanyID, owner.Server.Clock.Now(), siteCount)
}

func insertTechnicians(admin *testserver.Client, technicianCount int) {
	admin.Server.ExecuteSQL(`INSERT INTO users (id, email, password_hash, display_name, role, company_id, language, created_at)
		SELECT gen_random_uuid(), gen_random_uuid(), '', 'Technician', 'technician', ?, 'en', ? FROM generate_series(1, ?)`,
		admin.User.CompanyID, admin.Server.Clock.Now(), technicianCount)
}

func TestEachPlanAllowsExactlyItsNumberOfSites(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for planID, maxSites := range map[api.PlanID]int{"free": 1, "customer": 10, "pro_solo": 50, "pro_team": 500} {
		admin := server.CreateCompanyAdmin(planID)
		insertSites(admin, maxSites-1)

		admin.Post("/sites", testserver.NewSiteInput()).RequireStatus(http.StatusCreated)
		refusal := admin.Post("/sites", testserver.NewSiteInput()).RequireError(http.StatusForbidden, "plan_limit")

		assert.Contains(t, refusal.Message, fmt.Sprintf("allows %d site", maxSites))
	}
}

func TestEnterprisePlanHasNoSiteLimit(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDEnterprise)
	insertSites(admin, 1000)

	assert.False(t, admin.CreateSite().IsReadOnly)
}

func TestEachPlanAllowsExactlyItsNumberOfUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for planID, maxUsers := range map[api.PlanID]int{"free": 1, "customer": 1, "pro_solo": 1, "pro_team": 10, "enterprise": 100} {
		admin := server.CreateCompanyAdmin(planID)
		if maxUsers > 1 {
			insertTechnicians(admin, maxUsers-2)
			admin.Invite(api.InvitationKindTechnician, "last@example.com", nil)
		}

		response := admin.Post("/invitations", api.InvitationInput{Kind: api.InvitationKindTechnician, Email: "excess@example.com"})

		response.RequireError(http.StatusForbidden, "plan_limit")
	}
}

func TestExcessMemberCanReadButNotWriteAfterADowngrade(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	technician := server.CreateTechnician(admin)
	site := technician.CreateSite()

	admin.OrderPlan(api.PlanIDProSolo)

	assert.Equal(t, site.Name, technician.GetSite(site.ID).Name)
	technician.Post("/sites", testserver.NewSiteInput()).RequireError(http.StatusForbidden, "plan_limit")
	technician.Post("/installations", testserver.NewInstallationInput(site.ID)).RequireError(http.StatusForbidden, "plan_limit")
}

func TestExcessSiteCanBeDeletedButNotSharedAfterADowngrade(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProSolo)
	admin.CreateSite()
	server.Clock.Advance(time.Minute)
	excessSite := admin.CreateSite()

	admin.OrderPlan(api.PlanIDFree)

	input := api.InvitationInput{Kind: api.InvitationKindSiteViewer, Email: "guest@example.com", SiteID: &excessSite.ID}
	admin.Post("/invitations", input).RequireError(http.StatusForbidden, "plan_limit")
	admin.Delete("/sites/" + excessSite.ID.String()).RequireStatus(http.StatusNoContent)
}

func TestOnlyTheProfessionalPlansIncludeStudiesAndReports(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for planID, expectedStatus := range map[api.PlanID]int{"free": 403, "customer": 403, "pro_solo": 201, "pro_team": 201, "enterprise": 201} {
		admin := server.CreateCompanyAdmin(planID)
		site := admin.CreateSite()
		inspection := admin.CreateInspection(admin.CreateInstallation(site.ID).ID)

		admin.Post("/studies", testserver.NewStudyInput(site.ID, api.StudyKindLevel)).RequireStatus(expectedStatus)
		admin.Post("/reports", api.ReportInput{SiteID: site.ID, SourceID: inspection.ID}).RequireStatus(expectedStatus)
	}
}
