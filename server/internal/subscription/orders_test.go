package subscription_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/plan"
	"fulmara/internal/testserver"
)

func withManualActivation(settings *testserver.Settings) {
	settings.OrderActivation = plan.ManualActivation{}
}

func getSubscription(client *testserver.Client) api.Subscription {
	return testserver.Decode[api.Subscription](client.Get("/subscription"), http.StatusOK)
}

func activateOrder(server *testserver.Server, order api.Order) *testserver.Response {
	return server.CreatePlatformAdmin().Post("/admin/orders/"+order.ID.String()+"/activate", nil)
}

func TestCompanysMembersGetThePlanThatItsAdminOrders(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDFree)
	technician := server.CreateTechnician(admin)
	socket := technician.ConnectSocket()

	order := admin.OrderPlan(api.PlanIDProTeam)

	assert.Equal(t, api.OrderStateActivated, order.State)
	testserver.WaitForEvents[api.RecordReference](socket, event.UserChanged, 1)
	assert.Equal(t, api.PlanIDProTeam, technician.RefreshUser().User.PlanID)
}

func TestTechnicianCannotOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	technician := server.CreateTechnician(server.CreateCompanyAdmin(api.PlanIDProTeam))

	technician.Post("/subscription/orders", api.OrderInput{PlanID: api.PlanIDFree}).
		RequireError(http.StatusForbidden, "plan_managed_by_admin")
}

func TestPlanChangesOnlyOnceAPlatformAdminActivatesTheOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withManualActivation)
	customer := server.CreateCustomer(api.PlanIDFree)
	order := customer.OrderPlan(api.PlanIDCustomer)
	require.Equal(t, api.PlanIDFree, getSubscription(customer).Plan.ID)

	activateOrder(server, order).RequireStatus(http.StatusOK)

	assert.Equal(t, api.PlanIDCustomer, getSubscription(customer).Plan.ID)
}

func TestPlatformAdminIsEmailedAboutANewOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withManualActivation)
	platformAdmin := server.CreatePlatformAdmin().SetLanguage(api.LanguageFr)

	server.CreateCustomer(api.PlanIDFree).OrderPlan(api.PlanIDProTeam)

	message := server.Mail.WaitForMessage(t, platformAdmin.User.Email)
	assert.Equal(t, "Nouvelle commande 1001", message.Subject)
	assert.Contains(t, message.Paragraphs[0], "Pro Équipe")
}

func TestDeclinedOrderKeepsThePlanAndGivesTheBuyerItsReason(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withManualActivation)
	customer := server.CreateCustomer(api.PlanIDFree)
	order := customer.OrderPlan(api.PlanIDCustomer)
	server.Mail.WaitForMessage(t, customer.User.Email)

	server.CreatePlatformAdmin().Post("/admin/orders/"+order.ID.String()+"/decline", api.OrderDeclineInput{Reason: "Not paid"})

	subscription := getSubscription(customer)
	assert.Equal(t, api.PlanIDFree, subscription.Plan.ID)
	assert.Equal(t, new("Not paid"), subscription.LatestOrder.DeclineReason)
	assert.Contains(t, server.Mail.WaitForMessage(t, customer.User.Email).Paragraphs[0], "Reason: Not paid")
}

func TestCancelledOrderCannotBeActivated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withManualActivation)
	customer := server.CreateCustomer(api.PlanIDFree)
	order := customer.OrderPlan(api.PlanIDCustomer)
	customer.Delete("/subscription/orders/" + order.ID.String()).RequireStatus(http.StatusNoContent)

	activateOrder(server, order).RequireError(http.StatusConflict, "order_closed")

	assert.Equal(t, api.PlanIDFree, getSubscription(customer).Plan.ID)
}

func TestNewOrderReplacesThePendingOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withManualActivation)
	customer := server.CreateCustomer(api.PlanIDFree)
	customer.OrderPlan(api.PlanIDCustomer)

	expectedOrder := customer.OrderPlan(api.PlanIDProSolo)

	pending := testserver.Decode[api.OrderPage](server.CreatePlatformAdmin().Get("/admin/orders?state=pending"), http.StatusOK)
	assert.Equal(t, []api.Order{expectedOrder}, pending.Items)
}

func TestFreePlanNeedsNoActivation(t *testing.T) {
	t.Parallel()
	customer := testserver.Start(t, withManualActivation).CreateCustomer(api.PlanIDCustomer)

	customer.OrderPlan(api.PlanIDFree)

	assert.Equal(t, api.PlanIDFree, getSubscription(customer).Plan.ID)
}

func TestRepeatedRequestFilesOneOrder(t *testing.T) {
	t.Parallel()
	customer := testserver.Start(t, withManualActivation).CreateCustomer(api.PlanIDFree)
	input := api.OrderInput{ID: new(uuid.New()), PlanID: api.PlanIDCustomer}

	statuses := testserver.CountStatuses(5, func(int) *testserver.Response { return customer.Post("/subscription/orders", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 4}, statuses)
}

func TestOrderPagesRunFromNewestToOldest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer, platformAdmin := server.CreateCustomer(api.PlanIDFree), server.CreatePlatformAdmin()
	olderOrder, newerOrder := customer.OrderPlan(api.PlanIDCustomer), customer.OrderPlan(api.PlanIDProSolo)

	firstPage := testserver.Decode[api.OrderPage](platformAdmin.Get("/admin/orders?limit=1"), http.StatusOK)
	secondPage := testserver.Decode[api.OrderPage](platformAdmin.Get("/admin/orders?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []api.Order{newerOrder, olderOrder}, slices.Concat(firstPage.Items, secondPage.Items))
}
