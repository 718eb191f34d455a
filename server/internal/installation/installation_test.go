package installation_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func startWithSite(t *testing.T) (*testserver.Client, api.Site) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDProTeam)
	return admin, admin.CreateSite()
}

func getPath(installation api.Installation) string {
	return "/installations/" + installation.ID.String()
}

func newBody(siteID uuid.UUID, fields testserver.JSON) testserver.JSON {
	body := testserver.JSON{"siteId": siteID, "standard": "iec_62305", "type": "single_rod"}
	maps.Copy(body, fields)
	return body
}

func TestCreateIsDueTodayWithMinimalBody(t *testing.T) {
	admin, site := startWithSite(t)

	installation := testserver.Decode[api.Installation](admin.Post("/installations", newBody(site.ID, nil)), http.StatusCreated)

	assert.Equal(t, "2027-06-15", installation.NextInspectionOn.String())
}

func TestCreateStoresEveryField(t *testing.T) {
	admin, site := startWithSite(t)
	var fields testserver.JSON
	require.NoError(t, json.Unmarshal([]byte(`{
		"name": "Roof <b>rod</b> ⚡", "standard": "nf_c_17_102", "equivalentStandard": "UNE 21186",
		"standardEdition": "2011", "type": "ese_rod", "maker": "Maker", "model": "M-60", "level": "III",
		"deltaTUs": 60, "mastHeightM": 5.5, "installedOn": "1984-05-02", "lastInspectionOn": "2026-09-01",
		"inspectionIntervalMonths": 24, "hasCounter": true, "hasSurgeProtector": false, "hasRadioactiveHead": true,
		"counterReading": 0, "components": [{"name": "Copper tape", "quantity": 2}], "note": "Key at reception",
		"earthTestPoints": [{"id": "0b6f6f0e-4d1c-4c57-9b7e-6a1f4a7f2a01", "name": "North pit"}],
		"photos": [{"id": "0b6f6f0e-4d1c-4c57-9b7e-6a1f4a7f2a02", "caption": "Mast"}]
	}`), &fields))

	created := testserver.Decode[testserver.JSON](admin.Post("/installations", newBody(site.ID, fields)), http.StatusCreated)

	assert.Subset(t, created, fields)
}

func TestSiteIsDueWhenTypedLastInspectionIsOverOneYearOld(t *testing.T) {
	admin, site := startWithSite(t)

	admin.Post("/installations", newBody(site.ID, testserver.JSON{"lastInspectionOn": "2026-06-14"}))

	assert.Equal(t, api.SiteStatusDue, admin.GetSite(site.ID).Status)
}

func TestCreateNamesInvalidField(t *testing.T) {
	admin, site := startWithSite(t)
	fieldsByInvalidField := map[string]testserver.JSON{
		"inspectionIntervalMonths": {"inspectionIntervalMonths": 24, "level": "II"},
		"installedOn":              {"installedOn": "2027-06-16"},
		"lastInspectionOn":         {"lastInspectionOn": "0026-06-16"},
		"counterReadAt":            {"counterReading": 1, "counterReadAt": "2027-06-15T10:03:00Z"},
		"type":                     {"type": "kite"},
		"earthTestPoints.1.name": {
			"earthTestPoints": []api.EarthTestPoint{{ID: uuid.New(), Name: "Pit"}, {ID: uuid.New(), Name: "pit "}},
		},
	}
	for field, fields := range fieldsByInvalidField {
		admin.Post("/installations", newBody(site.ID, fields)).RequireInvalidField(field)
	}

	assert.Zero(t, admin.GetSite(site.ID).InstallationCount)
}

func TestCreateStoresOneRecordFor20IdenticalConcurrentRequests(t *testing.T) {
	admin, site := startWithSite(t)
	body := newBody(site.ID, testserver.JSON{"id": uuid.New()})

	statusCounts := testserver.CountStatuses(20, func(int) *testserver.Response { return admin.Post("/installations", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statusCounts)
	assert.Equal(t, 1, admin.GetSite(site.ID).InstallationCount)
}

func TestCreateIsForbiddenForViewer(t *testing.T) {
	admin, site := startWithSite(t)
	viewer := admin.Server.CreateCustomer(api.PlanIDFree)
	admin.Server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)

	viewer.Post("/installations", newBody(site.ID, nil)).RequireError(http.StatusForbidden, "forbidden")
}

func TestCreateIsRefusedOnReadOnlySite(t *testing.T) {
	admin, _ := startWithSite(t)
	admin.Server.Clock.Advance(time.Minute)
	newerSite := admin.CreateSite()
	admin.SetPlan(api.PlanIDFree)

	admin.Post("/installations", newBody(newerSite.ID, nil)).RequireError(http.StatusForbidden, "plan_limit")
}

func TestUpdateClearsAbsentField(t *testing.T) {
	admin, site := startWithSite(t)
	installation := admin.CreateInstallation(site.ID, func(input *api.InstallationInput) { input.Maker = new("Maker") })

	admin.Put(getPath(installation), newBody(site.ID, testserver.JSON{"version": 1})).RequireStatus(http.StatusOK)

	assert.Nil(t, admin.GetInstallation(installation.ID).Maker)
}

func TestUpdateConflictsWithStaleVersion(t *testing.T) {
	admin, site := startWithSite(t)
	path := getPath(admin.CreateInstallation(site.ID))
	body := newBody(site.ID, testserver.JSON{"version": 1})
	admin.Put(path, body)

	admin.Put(path, body).RequireError(http.StatusConflict, "version_conflict")
}

func TestUpdateIsAppliedOnceWhenRepeatedWithIdempotencyKey(t *testing.T) {
	admin, site := startWithSite(t)
	path := getPath(admin.CreateInstallation(site.ID))
	body := newBody(site.ID, testserver.JSON{"version": 1})
	client := admin.WithHeader("Idempotency-Key", "operation-1")
	client.Put(path, body)

	repeated := testserver.Decode[api.Installation](client.Put(path, body), http.StatusOK)

	assert.Equal(t, 2, repeated.Version)
}

func TestUpdateKeepsInspectionResultsWhenEditedFromOlderCopy(t *testing.T) {
	admin, site := startWithSite(t)
	installation := admin.CreateInstallation(site.ID, func(input *api.InstallationInput) { input.CounterReading = new(3) })
	admin.Server.Clock.Advance(time.Hour)
	admin.CreateInspection(installation.ID, withCounterValue(5))

	updated := testserver.Decode[api.Installation](admin.Put(getPath(installation), newBody(site.ID, testserver.JSON{
		"version": 1, "lastInspectionOn": "2020-01-01", "counterReading": 3, "counterReadAt": installation.CounterReadAt,
	})), http.StatusOK)

	assert.Equal(t, "2028-06-15", updated.NextInspectionOn.String())
	assert.Equal(t, new(5), updated.CounterReading)
}

func TestDeleteRemovesOpenDefects(t *testing.T) {
	admin, site := startWithSite(t)
	installation := admin.CreateInstallation(site.ID)
	admin.CreateInspection(installation.ID, testserver.WithFailedItem(api.InspectionItemKeySpd))

	admin.Delete(getPath(installation)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, admin.ListDefects(site.ID))
}

func TestDeleteIsForbiddenForTechnicianOnceInspected(t *testing.T) {
	admin, site := startWithSite(t)
	technician := admin.Server.CreateTechnician(admin)
	admin.Server.AddSiteMember(site.ID, technician, api.SiteRoleProfessional)
	installation := admin.CreateInstallation(site.ID)
	admin.CreateInspection(installation.ID)

	technician.Delete(getPath(installation)).RequireError(http.StatusForbidden, "forbidden")
}

func TestDeleteConflictsWhenCustomerAndCompanyShareInspections(t *testing.T) {
	admin, site := startWithSite(t)
	customer := admin.Server.CreateCustomer(api.PlanIDFree)
	admin.Server.AddSiteMember(site.ID, customer, api.SiteRoleCustomer)
	installation := admin.CreateInstallation(site.ID)
	admin.CreateInspection(installation.ID)

	for _, party := range []*testserver.Client{admin, customer} {
		party.Delete(getPath(installation)).RequireError(http.StatusConflict, "installation_history_shared")
	}
}

func TestDeleteConflictsForCustomerWhileDraftExists(t *testing.T) {
	admin, site := startWithSite(t)
	customer := admin.Server.CreateCustomer(api.PlanIDFree)
	admin.Server.AddSiteMember(site.ID, customer, api.SiteRoleCustomer)
	draft := admin.CreateInspection(admin.CreateInstallation(site.ID).ID, testserver.WithDraftState)
	path := "/installations/" + draft.InstallationID.String()

	customer.Delete(path).RequireError(http.StatusConflict, "installation_has_draft")

	admin.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestListPagesThroughVisibleSitesOnly(t *testing.T) {
	admin, site := startWithSite(t)
	expected := []api.Installation{admin.CreateInstallation(site.ID), admin.CreateInstallation(admin.CreateSite().ID)}
	outsider := admin.Server.CreateCustomer(api.PlanIDFree)
	outsider.CreateInstallation(outsider.CreateSite().ID)

	first := testserver.Decode[api.InstallationPage](admin.Get("/installations?limit=1"), http.StatusOK)
	second := testserver.Decode[api.InstallationPage](admin.Get("/installations?cursor="+*first.NextCursor), http.StatusOK)

	assert.ElementsMatch(t, expected, append(first.Items, second.Items...))
}

func TestAssigneesAreProfessionalsOfSite(t *testing.T) {
	admin, site := startWithSite(t)
	technician := admin.Server.CreateTechnician(admin)
	admin.Server.AddSiteMember(site.ID, technician, api.SiteRoleProfessional)
	admin.Server.AddSiteMember(site.ID, admin.Server.CreateCustomer(api.PlanIDFree), api.SiteRoleViewer)

	installation := admin.CreateInstallation(site.ID)

	assert.Equal(t, []api.Assignee{{ID: technician.User.ID, DisplayName: technician.User.DisplayName}}, installation.Assignees)
}
