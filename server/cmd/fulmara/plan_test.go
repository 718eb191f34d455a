package main

import (
	"net/http"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/testserver"
)

func TestClientCannotRaiseItsOwnPlan(t *testing.T) {
	server := testserver.Start(t).StartProcess(testserver.BuildProductionBinary(t), emailtest.StartServer(t).GetConfig())
	client := server.SignUp(testserver.NewSignUpInput(api.AccountTypeProfessional))

	order := client.OrderPlan(api.PlanIDEnterprise)
	client.Post("/admin/orders/"+order.ID.String()+"/activate", nil).RequireStatus(http.StatusForbidden)
	client.Post("/subscription/orders", testserver.JSON{"planId": "enterprise", "state": "activated"}).RequireInvalidField("state")
	client.Put("/me", testserver.JSON{"displayName": "A", "language": "en", "planId": "enterprise"}).RequireInvalidField("planId")
	client.Put("/me", testserver.JSON{"displayName": "A", "language": "en", "role": "platform_admin"}).RequireInvalidField("role")
	client.Put("/company", testserver.JSON{"version": 1, "name": "A", "planId": "enterprise"}).RequireInvalidField("planId")

	assert.Equal(t, api.OrderStatePending, order.State)
	assert.Equal(t, api.PlanIDFree, client.RefreshUser().User.PlanID)
}

func TestGrantAdminLetsAUserActivateAnOrder(t *testing.T) {
	setup, binaryPath := testserver.Start(t), testserver.BuildProductionBinary(t)
	server := setup.StartProcess(binaryPath, emailtest.StartServer(t).GetConfig())
	client := server.SignUp(testserver.NewSignUpInput(api.AccountTypeProfessional))
	operator := server.SignUp(testserver.NewSignUpInput(api.AccountTypeCustomer))
	order := client.OrderPlan(api.PlanIDEnterprise)

	command := exec.Command(binaryPath, "grant-admin", operator.User.Email)
	command.Env = []string{"DATABASE_URL=" + setup.DatabaseURL}
	require.NoError(t, command.Run())

	operator.Post("/admin/orders/"+order.ID.String()+"/activate", nil).RequireStatus(http.StatusOK)
	assert.Equal(t, api.PlanIDEnterprise, client.RefreshUser().User.PlanID)
}
