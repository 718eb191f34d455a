package access_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// Each action is attempted by each role, on a site of its own that has an open defect.
func TestEachRoleCanDoExactlyWhatTheAccessTableSays(t *testing.T) {
	const (
		readers  = "customer technician professional admin viewer"
		editors  = "customer technician professional admin"
		workers  = "technician professional admin"
		managers = "customer admin"
	)
	for name, testCase := range map[string]struct {
		allowedRoles string
		sendRequest  func(*testserver.Client, siteFixture) *testserver.Response
	}{
		"read the site": {readers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get(f.path)
		}},
		"read the members": {readers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get(f.path + "/members")
		}},
		"read an installation": {readers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get("/installations/" + f.defect.InstallationID.String())
		}},
		"read the alerts": {readers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get("/alerts?siteId=" + f.siteID.String())
		}},
		"read the events": {readers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get(f.path + "/events")
		}},
		"read the defects": {readers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get("/defects?siteId=" + f.siteID.String())
		}},
		"read a finished inspection": {readers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get("/inspections/" + f.defect.InspectionID.String())
		}},
		"edit the site": {editors, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Put(f.path, api.SiteInput{Version: new(1), Name: "Renamed", Address: "Lyon", Lat: new(45.7), Lng: new(4.8)})
		}},
		"add an installation": {editors, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Post("/installations", testserver.NewInstallationInput(f.siteID))
		}},
		"save a study": {workers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Post("/studies", testserver.NewStudyInput(f.siteID, api.StudyKindLevel))
		}},
		"inspect": {workers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Post("/inspections", c.Server.NewInspectionInput(f.defect.InstallationID))
		}},
		"fix a defect": {workers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Post("/defects/"+f.defect.ID.String()+"/fix", testserver.JSON{})
		}},
		"write a report": {workers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Post("/reports", api.ReportInput{SiteID: f.siteID, SourceID: f.defect.InspectionID})
		}},
		"invite a member": {managers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Post("/invitations", api.InvitationInput{Kind: api.InvitationKindSiteViewer, Email: "guest@example.com", SiteID: &f.siteID})
		}},
		"list the invitations": {managers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Get("/invitations?siteId=" + f.siteID.String())
		}},
		"remove a member": {managers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Delete(f.path + "/members/" + f.otherViewerID.String())
		}},
		"end the appointment": {managers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Delete(f.path + "/company")
		}},
		"delete the site": {managers, func(c *testserver.Client, f siteFixture) *testserver.Response {
			return c.Delete(f.path)
		}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			users := createUsers(testserver.Start(t))
			for role, user := range users {
				status := testCase.sendRequest(user, createSite(users)).Status

				switch {
				case slices.Contains(strings.Fields(testCase.allowedRoles), role):
					assert.Less(t, status, http.StatusMultipleChoices, role)
				case slices.Contains(strings.Fields(readers), role):
					assert.Equal(t, http.StatusForbidden, status, role)
				default:
					assert.Equal(t, http.StatusNotFound, status, role)
				}
			}
		})
	}
}

func TestExactlyTheReadersOfASiteReceiveItsAlerts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	users := createUsers(server)

	server.IngestEvents(server.NewStrike(users["admin"].GetSite(createSite(users).siteID), 1000))

	var alertedRoles []string
	for role, user := range users {
		if server.CountRows("alerts", "user_id = ?", user.User.ID) > 0 {
			alertedRoles = append(alertedRoles, role)
		}
	}
	assert.ElementsMatch(t, []string{"customer", "technician", "professional", "admin", "viewer"}, alertedRoles)
}

type siteFixture struct {
	siteID, otherViewerID uuid.UUID
	path                  string
	defect                api.Defect
}

func createUsers(server *testserver.Server) map[string]*testserver.Client {
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	return map[string]*testserver.Client{
		"admin":                 admin,
		"technician":            server.CreateTechnician(admin),
		"professional":          server.CreateCompanyAdmin(api.PlanIDProSolo),
		"customer":              server.CreateCustomer(api.PlanIDEnterprise),
		"viewer":                server.CreateCompanyAdmin(api.PlanIDEnterprise),
		"unassigned_technician": server.CreateTechnician(admin),
		"platform_admin":        server.CreatePlatformAdmin(),
	}
}

func createSite(users map[string]*testserver.Client) siteFixture {
	admin := users["admin"]
	server, siteID := admin.Server, admin.CreateSite().ID
	otherViewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(siteID, users["customer"], api.SiteRoleCustomer)
	server.AddSiteMember(siteID, users["technician"], api.SiteRoleProfessional)
	server.AddSiteMember(siteID, users["professional"], api.SiteRoleProfessional)
	server.AddSiteMember(siteID, users["viewer"], api.SiteRoleViewer)
	server.AddSiteMember(siteID, otherViewer, api.SiteRoleViewer)
	admin.CreateInspection(admin.CreateInstallation(siteID).ID, testserver.WithFailedItem(api.InspectionItemKeyRodHead))
	return siteFixture{siteID, otherViewer.User.ID, "/sites/" + siteID.String(), admin.ListDefects(siteID)[0]}
}
