package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/config"
	"fulmara/internal/plan"
	"fulmara/internal/testserver"
)

func TestPricesComeFromTheConfiguration(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithEnvironment("PLAN_PRICES", "customer:9.90"), testserver.WithEnvironment("PLAN_CURRENCY", "CHF"))
	customer := server.CreateCustomer(api.PlanIDFree)

	offers := testserver.Decode[api.PlanOfferList](customer.Get("/plans"), http.StatusOK).Items

	expectedPrice := &api.MonthlyPrice{Amount: 9.9, Currency: "CHF"}
	require.Len(t, offers, 5)
	assert.Equal(t, expectedPrice, offers[1].Price)
	assert.Nil(t, offers[4].Price)
	assert.Equal(t, expectedPrice, customer.OrderPlan(api.PlanIDCustomer).Price)
}

func TestPriceListIsRefusedWhenInvalid(t *testing.T) {
	for _, settings := range []config.Subscription{
		{MonthlyPrices: map[api.PlanID]float64{"gold": 5}, Currency: "EUR"},
		{MonthlyPrices: map[api.PlanID]float64{api.PlanIDFree: 5}, Currency: "EUR"},
		{MonthlyPrices: map[api.PlanID]float64{api.PlanIDCustomer: -5}, Currency: "EUR"},
		{Currency: "euros"},
	} {
		assert.Error(t, settings.Validate(), "%v", settings)
	}
}

func TestSubscriptionCountsTheCompanysSitesAndUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	technician := server.CreateTechnician(server.CreateCompanyAdmin(api.PlanIDProTeam))
	technician.CreateSite()

	subscription := getSubscription(technician)

	expected := api.Subscription{Plan: plan.Get(api.PlanIDProTeam), SiteCount: 1, UserCount: 2, IsActivationImmediate: true}
	assert.Equal(t, expected, subscription)
}

func TestPreviewNamesWhatTheDowngradeThenMakesReadOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	technician, olderSite := server.CreateTechnician(admin), admin.CreateSite()
	server.Clock.Advance(time.Minute)
	newerSite := admin.CreateSite(func(input *api.SiteInput) { input.Name = "Newer site" })

	preview := testserver.Decode[api.PlanChangePreview](admin.Get("/subscription/preview?planId=free"), http.StatusOK)
	admin.OrderPlan(api.PlanIDFree)

	assert.Equal(t, api.PlanChangePreview{
		ReadOnlySiteCount: 1,
		ReadOnlySiteNames: []string{"Newer site"},
		ReadOnlyUserNames: []string{technician.User.DisplayName},
		LostFeatures:      []api.PlanFeature{"alerts", "studies", "reports", "directoryListing"},
	}, preview)
	assert.False(t, admin.GetSite(olderSite.ID).IsReadOnly)
	assert.True(t, admin.GetSite(newerSite.ID).IsReadOnly)
	assert.False(t, admin.RefreshUser().User.IsReadOnly)
	assert.True(t, technician.RefreshUser().User.IsReadOnly)
}

func TestPreviewIsEmptyForAnUpgrade(t *testing.T) {
	t.Parallel()
	customer := testserver.Start(t).CreateCustomer(api.PlanIDFree)
	customer.CreateSite()

	response := customer.Get("/subscription/preview?planId=enterprise")

	assert.JSONEq(t, `{"readOnlySiteCount":0,"readOnlySiteNames":[],"readOnlyUserNames":[],"lostFeatures":[]}`, string(response.Body))
}
