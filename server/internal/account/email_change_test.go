package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

const newEmail = "new@example.com"

func fetchEmailChangeCode(user *testserver.Client, address string) string {
	input := api.EmailChangeRequestInput{Email: strings.ToUpper(address), Password: testserver.Password}
	user.Post("/me/email-changes", input).RequireStatus(http.StatusNoContent)
	return user.Server.WaitForCode(address)
}

func changeEmail(user *testserver.Client, code string) *testserver.Response {
	return user.Post("/me/email-changes/confirm", api.EmailChangeInput{Code: code})
}

func TestOnlyTheNewAddressSignsInOnceItsCodeIsUsed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)

	changeEmail(user, fetchEmailChangeCode(user, newEmail)).RequireStatus(http.StatusOK)

	server.SubmitSignIn(newEmail, testserver.Password).RequireStatus(http.StatusOK)
	server.SubmitSignIn(user.User.Email, testserver.Password).RequireStatus(http.StatusUnauthorized)
	assert.Contains(t, server.Mail.WaitForMessage(t, user.User.Email).Paragraphs[0], newEmail)
}

func TestEmailChangeIsRefusedWithAWrongPassword(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateCustomer(api.PlanIDFree)

	user.Post("/me/email-changes", api.EmailChangeRequestInput{Email: newEmail, Password: "wrong"}).RequireInvalidField("password")
}

func TestAddressIsKeptWithAnExpiredCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)
	code := fetchEmailChangeCode(user, newEmail)
	server.Clock.Advance(30 * time.Minute)

	changeEmail(user, code).RequireError(http.StatusUnprocessableEntity, "code_expired")

	assert.NotEqual(t, newEmail, user.RefreshUser().User.Email)
}

func TestCodeOfOneAddressDoesNotConfirmALaterRequest(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateCustomer(api.PlanIDFree)
	code := fetchEmailChangeCode(user, newEmail)
	fetchEmailChangeCode(user, "other@example.com")

	changeEmail(user, code).RequireError(http.StatusUnprocessableEntity, "code_invalid")
}

func TestEmailChangeConflictsWithAnotherAccountsAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, otherUser := server.CreateCustomer(api.PlanIDFree), server.CreateCustomer(api.PlanIDFree)

	changeEmail(user, fetchEmailChangeCode(user, otherUser.User.Email)).RequireError(http.StatusConflict, "email_taken")
}

func TestResetCodeSentToThePreviousAddressIsInvalidAfterAnEmailChange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)
	resetCode := fetchResetCode(user)
	changeEmail(user, fetchEmailChangeCode(user, newEmail)).RequireStatus(http.StatusOK)

	resetPassword(server, newEmail, resetCode).RequireError(http.StatusUnprocessableEntity, "code_invalid")
}
