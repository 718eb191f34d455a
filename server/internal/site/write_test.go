package site_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/testserver"
)

func createCustomer(t *testing.T, planID api.PlanID) *testserver.Client {
	t.Parallel()
	return testserver.Start(t).CreateCustomer(planID)
}

func newRenameInput(site api.Site, name string) api.SiteInput {
	input := testserver.NewSiteInput()
	input.Name, input.Version = name, &site.Version
	return input
}

func TestNewSiteIsOkWithOnlyANameAndAnAddress(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)

	response := customer.Post("/sites", testserver.JSON{"name": "Barn", "address": "Corbas"})

	assert.Equal(t, api.SiteStatusOk, testserver.Decode[api.Site](response, http.StatusCreated).Status)
}

func TestOneSiteIsCreatedFromTwentyIdenticalConcurrentRequests(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)
	input := testserver.NewSiteInput()
	input.ID = new(uuid.New())

	statuses := testserver.CountStatuses(20, func(int) *testserver.Response { return customer.Post("/sites", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statuses)
}

func TestCreateConflictsWhenItsIDWasUsedWithAnotherBody(t *testing.T) {
	customer := createCustomer(t, api.PlanIDCustomer)
	site := customer.CreateSite()

	response := customer.Post("/sites", api.SiteInput{ID: &site.ID, Name: "Other", Address: "Lyon"})

	response.RequireError(http.StatusConflict, "already_exists")
}

func TestOneOfEightConcurrentCreatesGetsThePlansLastSite(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)

	statuses := testserver.CountStatuses(8, func(int) *testserver.Response {
		return customer.Post("/sites", testserver.NewSiteInput())
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusForbidden: 7}, statuses)
}

func TestTechnicianCanWorkOnTheSiteThatTheyCreate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	technician := server.CreateTechnician(server.CreateCompanyAdmin(api.PlanIDProTeam))

	site := technician.CreateSite()

	assert.Equal(t, api.SitePermissions{CanEdit: true, CanWork: true}, site.Permissions)
}

func TestUpdateClearsAFieldThatIsLeftOut(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)
	site := customer.CreateSite(func(input *api.SiteInput) { input.HeightM = new(12.0) })

	response := customer.Put("/sites/"+site.ID.String(), newRenameInput(site, "Silo"))

	assert.Nil(t, testserver.Decode[api.Site](response, http.StatusOK).HeightM)
}

func TestOneOfConcurrentUpdatesOfTheSameVersionIsApplied(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)
	site := customer.CreateSite()

	statuses := testserver.CountStatuses(5, func(int) *testserver.Response {
		return customer.Put("/sites/"+site.ID.String(), newRenameInput(site, "Silo"))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, statuses)
}

func TestUpdateIsAppliedOnceWhenRepeatedWithItsIdempotencyKey(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree).WithHeader("Idempotency-Key", "edit-1")
	site := customer.CreateSite()
	customer.Put("/sites/"+site.ID.String(), newRenameInput(site, "Silo")).RequireStatus(http.StatusOK)

	response := customer.Put("/sites/"+site.ID.String(), newRenameInput(site, "Silo"))

	assert.Equal(t, 2, testserver.Decode[api.Site](response, http.StatusOK).Version)
}

func TestOnlyTheNewerSiteIsReadOnlyAfterADowngrade(t *testing.T) {
	customer := createCustomer(t, api.PlanIDCustomer)
	olderSite := customer.CreateSite()
	customer.Server.Clock.Advance(time.Minute)
	newerSite := customer.CreateSite()

	customer.SetPlan(api.PlanIDFree)

	customer.Put("/sites/"+olderSite.ID.String(), newRenameInput(olderSite, "Silo")).RequireStatus(http.StatusOK)
	customer.Put("/sites/"+newerSite.ID.String(), newRenameInput(newerSite, "Silo")).RequireError(http.StatusForbidden, "plan_limit")
}

func TestReaderOnAnotherInstanceIsToldOfAnUpdate(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)
	site := customer.CreateSite()
	viewer := customer.Server.CreateCustomer(api.PlanIDFree)
	customer.Server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	socket := viewer.WithServer(customer.Server.StartInstance()).ConnectSocket()

	customer.Put("/sites/"+site.ID.String(), newRenameInput(site, "Silo")).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.RecordReference{{ID: site.ID}}, testserver.WaitForEvents[api.RecordReference](socket, event.SiteChanged, 1))
}

func TestInvalidFieldIsNamed(t *testing.T) {
	customer := createCustomer(t, api.PlanIDFree)
	for expectedField, fields := range map[string]testserver.JSON{
		"name":               {"name": "  ", "address": "Lyon"},
		"address":            {"name": "Barn"},
		"lat":                {"name": "Barn", "address": "Lyon", "lat": 91, "lng": 0},
		"lng":                {"name": "Barn", "address": "Lyon", "lat": 45},
		"heightM":            {"name": "Barn", "address": "Lyon", "heightM": 0},
		"locationFactor":     {"name": "Barn", "address": "Lyon", "locationFactor": 3},
		"inspectionRadiusKm": {"name": "Barn", "address": "Lyon", "inspectionRadiusKm": 6},
		"customerEmail":      {"name": "Barn", "address": "Lyon", "customerEmail": "nobody"},
		"ownerId":            {"name": "Barn", "address": "Lyon", "ownerId": uuid.New()},
	} {
		customer.Post("/sites", fields).RequireInvalidField(expectedField)
	}
}

func TestUserTextIsStoredUnchanged(t *testing.T) {
	const name = "=<b>100%</b> ' \" ⚡🏠\r\nx"

	site := createCustomer(t, api.PlanIDFree).CreateSite(func(input *api.SiteInput) { input.Name = name })

	assert.Equal(t, name, site.Name)
}
