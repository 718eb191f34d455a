package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

const newPassword = "a-new-password"

func changePassword(client *testserver.Client, currentPassword string) *testserver.Response {
	return client.Put("/me/password", api.PasswordChangeInput{Password: currentPassword, NewPassword: newPassword})
}

func TestOnlyTheNewPasswordSignsInAfterAChange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateCustomer(api.PlanIDFree)

	changePassword(user, testserver.Password).RequireStatus(http.StatusNoContent)

	server.SubmitSignIn(user.User.Email, testserver.Password).RequireStatus(http.StatusUnauthorized)
	server.SubmitSignIn(user.User.Email, newPassword).RequireStatus(http.StatusOK)
	assert.Equal(t, "Your Fulmara password was changed", server.Mail.WaitForMessage(t, user.User.Email).Subject)
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateCustomer(api.PlanIDFree)
	otherSession := user.StartOtherSession()
	socket := otherSession.ConnectSocket()

	changePassword(user, testserver.Password)

	socket.WaitForDisconnect()
	otherSession.Get("/me").RequireStatus(http.StatusUnauthorized)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestPasswordChangeIsRateLimitedAfterTenWrongPasswords(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateCustomer(api.PlanIDFree)
	for range 10 {
		changePassword(user, "wrong").RequireInvalidField("password")
	}

	changePassword(user, testserver.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestNewPasswordIsRefusedOver72Bytes(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateCustomer(api.PlanIDFree)
	input := api.PasswordChangeInput{Password: testserver.Password, NewPassword: strings.Repeat("é", 37)}

	user.Put("/me/password", input).RequireInvalidField("newPassword")
}
