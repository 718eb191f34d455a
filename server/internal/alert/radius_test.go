package alert_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func updateRadius(client *testserver.Client, input api.AlertRadiusInput) int {
	return testserver.Decode[api.AlertRadiusResult](client.Put("/alert-radius", input), http.StatusOK).SiteCount
}

func TestWiderRadiusAlertsOnlyTheChosenSite(t *testing.T) {
	server, admin, site := startWithSite(t)
	neighbor := admin.CreateSite()

	updateRadius(admin, api.AlertRadiusInput{SiteID: &site.ID, AlertRadiusKm: 20})
	server.IngestEvents(server.NewStrike(site, 19_000))

	assert.Equal(t, api.SiteStatusAlert, admin.GetSite(site.ID).Status)
	assert.Equal(t, api.SiteStatusOk, admin.GetSite(neighbor.ID).Status)
}

func TestRadiusForAllSitesSkipsThoseThatTheUserOnlyViews(t *testing.T) {
	server, admin, viewedSite := startWithSite(t)
	customer := server.CreateCustomer(api.PlanIDCustomer)
	ownSite := customer.CreateSite()
	server.AddSiteMember(viewedSite.ID, customer, api.SiteRoleViewer)

	updateRadius(customer, api.AlertRadiusInput{AlertRadiusKm: 8, InspectionRadiusKm: new(0.5)})

	assert.Equal(t, new(0.5), customer.GetSite(ownSite.ID).InspectionRadiusKm)
	assert.Equal(t, viewedSite, admin.GetSite(viewedSite.ID))
}

func TestRadiusForAllSitesSkipsThoseBeyondThePlan(t *testing.T) {
	server, admin, _ := startWithSite(t)
	server.Clock.Advance(time.Minute)
	admin.CreateSite()
	admin.SetPlan(api.PlanIDFree)

	assert.Equal(t, 1, updateRadius(admin, api.AlertRadiusInput{AlertRadiusKm: 8}))
}

func TestViewerCannotChangeTheRadius(t *testing.T) {
	server, _, site := startWithSite(t)
	viewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)

	viewer.Put("/alert-radius", api.AlertRadiusInput{SiteID: &site.ID, AlertRadiusKm: 8}).RequireStatus(http.StatusForbidden)
}

func TestInvalidRadiusIsRefusedWithItsField(t *testing.T) {
	_, admin, _ := startWithSite(t)

	admin.Put("/alert-radius", api.AlertRadiusInput{AlertRadiusKm: 21}).RequireInvalidField("alertRadiusKm")
	admin.Put("/alert-radius", api.AlertRadiusInput{AlertRadiusKm: 2, InspectionRadiusKm: new(3.0)}).RequireInvalidField("inspectionRadiusKm")
}
