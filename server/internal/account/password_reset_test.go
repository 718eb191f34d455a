package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func requestReset(server *testserver.Server, address string) *testserver.Response {
	return server.NewClient("").Post("/auth/password-resets", api.PasswordResetRequestInput{Email: address})
}

func fetchResetCode(user *testserver.Client) string {
	requestReset(user.Server, user.User.Email).RequireStatus(http.StatusNoContent)
	return user.Server.WaitForCode(user.User.Email)
}

func resetPassword(server *testserver.Server, address, code string) *testserver.Response {
	input := api.PasswordResetInput{Email: address, Code: code, NewPassword: newPassword}
	return server.NewClient("").Post("/auth/password-resets/confirm", input)
}

func TestResetSetsThePasswordAndReplacesEverySession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)

	response := resetPassword(server, strings.ToUpper(user.User.Email), fetchResetCode(user))

	server.NewClient(testserver.Decode[api.Session](response, http.StatusOK).Token).Get("/me").RequireStatus(http.StatusOK)
	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.SubmitSignIn(user.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)
	code := fetchResetCode(user)
	resetPassword(server, user.User.Email, code).RequireStatus(http.StatusOK)

	resetPassword(server, user.User.Email, code).RequireError(http.StatusUnprocessableEntity, "code_used")
}

func TestResetCodeChangesNothingAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)
	code := fetchResetCode(user)
	server.Clock.Advance(30 * time.Minute)

	resetPassword(server, user.User.Email, code).RequireError(http.StatusUnprocessableEntity, "code_expired")

	server.SubmitSignIn(user.User.Email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestResetCodeIsInvalidForAnotherAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := fetchResetCode(server.CreateCustomer(api.PlanIDFree))

	resetPassword(server, server.CreateCustomer(api.PlanIDFree).User.Email, code).
		RequireError(http.StatusUnprocessableEntity, "code_invalid")
}

func TestResetCodeIsInvalidAfterAPasswordChange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)
	code := fetchResetCode(user)
	changePassword(user, testserver.Password)

	resetPassword(server, user.User.Email, code).RequireError(http.StatusUnprocessableEntity, "code_invalid")
}

func TestResetAnswersAlikeForKnownAndUnknownAddressesUpToTheRateLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	collectAnswers := func(address string) (answers []string) {
		for range 11 {
			for _, response := range []*testserver.Response{requestReset(server, address), resetPassword(server, address, "AAAA-AAAA")} {
				answers = append(answers, fmt.Sprintf("%d %s", response.Status, response.Body))
			}
		}
		return answers
	}

	knownAnswers := collectAnswers(server.CreateCustomer(api.PlanIDFree).User.Email)

	assert.Equal(t, knownAnswers, collectAnswers("unknown@example.com"))
	assert.Contains(t, knownAnswers[20], "429")
	assert.Contains(t, knownAnswers[21], "429")
}
