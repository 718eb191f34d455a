package httpapi_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestRequestIsLoggedUnderItsRouteWithoutItsValues(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	defer logFile.Close()
	server := startServer(t, func(settings *testserver.Settings) { settings.Logger = slog.New(slog.NewJSONHandler(logFile, nil)) })
	customer := server.CreateCustomer(api.PlanIDFree)

	customer.Get("/verify/private-code")
	customer.Get("/directory?query=private-name")
	server.SubmitSignIn("private-address", "private-password")
	server.Stop()

	content, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(content), `"method":"GET","route":"/verify/:code","status":404`)
	for _, value := range []string{"private-", customer.Token, customer.User.Email} {
		assert.NotContains(t, string(content), value)
	}
}
