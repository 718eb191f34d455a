package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestOnlyAPlatformAdminCanRaiseAPlanInTheProductionBinary(t *testing.T) {
	deployment := testserver.BuildDeployment(t)
	server := deployment.StartProcess()
	client := server.SignUp(testserver.NewSignUpInput(api.AccountTypeProfessional))

	order := client.OrderPlan(api.PlanIDEnterprise)
	activationPath := "/admin/orders/" + order.ID.String() + "/activate"
	client.Post(activationPath, nil).RequireStatus(http.StatusForbidden)
	client.Post("/subscription/orders", testserver.JSON{"planId": "enterprise", "state": "activated"}).RequireInvalidField("state")
	client.Put("/me", testserver.JSON{"displayName": "A", "language": "en", "planId": "enterprise"}).RequireInvalidField("planId")
	client.Put("/me", testserver.JSON{"displayName": "A", "language": "en", "role": "platform_admin"}).RequireInvalidField("role")
	client.Put("/company", testserver.JSON{"version": 1, "name": "A", "planId": "enterprise"}).RequireInvalidField("planId")
	assert.Equal(t, api.OrderStatePending, order.State)
	assert.Equal(t, api.PlanIDFree, client.RefreshUser().User.PlanID)

	platformAdmin := server.SignUp(testserver.NewSignUpInput(api.AccountTypeCustomer))
	deployment.RunCommand("grant-admin", platformAdmin.User.Email)
	platformAdmin.Post(activationPath, nil).RequireStatus(http.StatusOK)
	assert.Equal(t, api.PlanIDEnterprise, client.RefreshUser().User.PlanID)
}
