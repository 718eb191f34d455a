package account_test

import (
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestDeletionEndsSessionsAndSignInsAtOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDFree)
	socket := customer.ConnectSocket()

	customer.DeleteWithPassword("/me").RequireStatus(http.StatusNoContent)

	socket.WaitForDisconnect()
	customer.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.SubmitSignIn(customer.User.Email, testserver.Password).RequireStatus(http.StatusUnauthorized)
}

func TestAccountIsKeptWithAWrongPassword(t *testing.T) {
	t.Parallel()
	customer := testserver.Start(t).CreateCustomer(api.PlanIDFree)

	customer.SendJSON(http.MethodDelete, "/me", api.PasswordConfirmation{Password: "wrong"}).RequireInvalidField("password")

	customer.Get("/me").RequireStatus(http.StatusOK)
}

func TestLastAdminDeletesTheirAccountOnlyAfterTheCompany(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)
	admin.DeleteWithPassword("/me").RequireError(http.StatusConflict, "last_admin")

	admin.DeleteWithPassword("/company").RequireStatus(http.StatusNoContent)

	admin.DeleteWithPassword("/me").RequireStatus(http.StatusNoContent)
}

func TestNewAccountWithADeletedAddressInheritsNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDCustomer)
	site := customer.CreateSite()
	customer.DeleteWithPassword("/me").RequireStatus(http.StatusNoContent)
	input := testserver.NewSignUpInput(api.AccountTypeCustomer)
	input.Email = customer.User.Email

	newCustomer := server.SignUp(input)

	assert.Equal(t, api.PlanIDFree, newCustomer.User.PlanID)
	newCustomer.RequireSiteNotFound(site.ID)
}

func TestViewerLosesASiteAtOnceWhenItsOnlyPartyDeletesTheirAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer, viewer := server.CreateCustomer(api.PlanIDFree), server.CreateCustomer(api.PlanIDFree)
	site := customer.CreateSite()
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)

	customer.DeleteWithPassword("/me").RequireStatus(http.StatusNoContent)

	viewer.RequireSiteNotFound(site.ID)
}

func TestPurgeLeavesNoRowOrFileOfTheAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDFree)
	site := customer.CreateSite()
	customer.OrderPlan(api.PlanIDCustomer)
	customer.CreateInstallation(site.ID)
	customer.CreatePhoto(site.ID)
	customer.Invite(api.InvitationKindSiteViewer, "guest@example.com", &site.ID)
	customer.DeleteWithPassword("/me").RequireStatus(http.StatusNoContent)

	server.RunJob("purge_deleted_accounts")
	server.RunJob("delete_queued_files")

	// The outbox holds the confirmation e-mail until it is sent.
	var tablesWithTraces []string
	require.NoError(t, server.DB.Raw(`
		SELECT tablename FROM pg_tables
		WHERE schemaname = 'public' AND tablename <> 'outbox_entries'
			AND query_to_xml(format('SELECT t::text FROM %I.%I t', schemaname, tablename), false, false, '')::text ~ ?`,
		fmt.Sprintf("%s|%s|%s|%s", customer.User.ID, customer.User.Email, customer.User.DisplayName, site.ID),
	).Scan(&tablesWithTraces).Error)
	assert.Empty(t, tablesWithTraces)
	_, err := server.Bucket.List(nil).Next(t.Context())
	assert.ErrorIs(t, err, io.EOF)
}
