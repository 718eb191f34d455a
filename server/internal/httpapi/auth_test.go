package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func startServer(t *testing.T, options ...testserver.Option) *testserver.Server {
	t.Parallel()
	return testserver.Start(t, options...)
}

func failSignInTenTimes(server *testserver.Server, email string) {
	for range 10 {
		server.SubmitSignIn(email, "wrong-password").RequireStatus(http.StatusUnauthorized)
	}
}

func TestProfessionalBecomesAdminOfANewCompanyAtSignUp(t *testing.T) {
	input := testserver.NewSignUpInput(api.AccountTypeProfessional)
	input.CompanyName = new("Foudre Conseil")

	user := startServer(t).SignUp(input).User

	assert.Equal(t, api.RoleCompanyAdmin, user.Role)
	assert.Equal(t, input.CompanyName, user.CompanyName)
}

func TestSignUpRefusesPrivilegedFields(t *testing.T) {
	anonymous := startServer(t).NewClient("")
	for field, value := range map[string]any{"role": "platform_admin", "planId": "enterprise", "verified": true} {
		anonymous.Post("/auth/signup", testserver.JSON{
			"email": "ana@example.com", "password": testserver.Password, "displayName": "Ana",
			"language": "en", "accountType": "customer", field: value,
		}).RequireInvalidField(field)
	}
}

func TestSignUpRefusesAKnownEmailInAnotherLetterCase(t *testing.T) {
	server := startServer(t)
	input := testserver.NewSignUpInput(api.AccountTypeCustomer)
	input.Email = strings.ToUpper(server.CreateCustomer(api.PlanIDFree).User.Email)

	server.NewClient("").Post("/auth/signup", input).RequireError(http.StatusConflict, "email_taken")
}

func TestSignUpRefusesAPasswordOver72Bytes(t *testing.T) {
	input := testserver.NewSignUpInput(api.AccountTypeCustomer)
	input.Password = strings.Repeat("é", 37)

	startServer(t).NewClient("").Post("/auth/signup", input).RequireInvalidField("password")
}

func TestSignInRefusesA72BytePasswordWithASuffix(t *testing.T) {
	server := startServer(t)
	input := testserver.NewSignUpInput(api.AccountTypeCustomer)
	input.Password = strings.Repeat("é", 36)
	server.SignUp(input)

	server.SubmitSignIn(input.Email, input.Password+"x").RequireInvalidField("password")
}

func TestSignInIgnoresLetterCaseAndSpacesInTheEmail(t *testing.T) {
	server := startServer(t)
	user := server.CreateCustomer(api.PlanIDFree).User

	response := server.SubmitSignIn(" "+strings.ToUpper(user.Email)+" ", testserver.Password)

	assert.Equal(t, user.ID, testserver.Decode[api.Session](response, http.StatusOK).User.ID)
}

func TestSignInAnswersAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	server := startServer(t)
	expectedBody := server.SubmitSignIn(server.CreateCustomer(api.PlanIDFree).User.Email, "wrong-password").Body

	response := server.SubmitSignIn("unknown@example.com", "wrong-password")

	assert.Equal(t, expectedBody, response.RequireStatus(http.StatusUnauthorized).Body)
}

func TestSignInIsRateLimitedAfterTenFailuresForKnownAndUnknownEmails(t *testing.T) {
	server := startServer(t)
	for _, email := range []string{server.CreateCustomer(api.PlanIDFree).User.Email, "unknown@example.com"} {
		failSignInTenTimes(server, email)

		server.SubmitSignIn(email, testserver.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
	}
}

func TestSignInSucceedsAgainAfterTheRateLimitWindow(t *testing.T) {
	server := startServer(t)
	email := server.CreateCustomer(api.PlanIDFree).User.Email
	failSignInTenTimes(server, email)

	server.Clock.Advance(15 * time.Minute)

	server.SubmitSignIn(email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulSignInsAreNotRateLimited(t *testing.T) {
	server := startServer(t)
	email := server.CreateCustomer(api.PlanIDFree).User.Email

	for range 12 {
		server.SubmitSignIn(email, testserver.Password).RequireStatus(http.StatusOK)
	}
}

func TestTokenIsRefusedAfterSignOut(t *testing.T) {
	customer := startServer(t).CreateCustomer(api.PlanIDFree)

	customer.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	customer.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenIsRefusedByAServerWithAnotherSecret(t *testing.T) {
	server := startServer(t)
	otherInstance := server.StartInstance(testserver.WithEnvironment("JWT_SECRET", strings.Repeat("x", 32)))

	server.CreateCustomer(api.PlanIDFree).WithServer(otherInstance).Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSessionEndsAfter90IdleDays(t *testing.T) {
	customer := startServer(t).CreateCustomer(api.PlanIDFree)

	customer.Server.Clock.Advance(91 * 24 * time.Hour)

	customer.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSessionLastsWhileItIsUsed(t *testing.T) {
	customer := startServer(t).CreateCustomer(api.PlanIDFree)

	for range 3 {
		customer.Server.Clock.Advance(60 * 24 * time.Hour)
		customer.Get("/me").RequireStatus(http.StatusOK)
	}
}
