package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/contract"
	"fulmara/internal/testserver"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, contract.GetDocument().Validate(t.Context()))
}

func TestFieldErrorGivesTheRangeInTheUsersLanguage(t *testing.T) {
	customer := startServer(t).CreateCustomer(api.PlanIDFree).SetLanguage(api.LanguageFr)

	response := customer.Post("/sites", testserver.JSON{"name": "Silo", "address": "Lyon", "inspectionRadiusKm": 0})

	assert.Equal(t, "Saisissez une valeur comprise entre 0,1 et 20.", response.RequireInvalidField("inspectionRadiusKm"))
}

func TestErrorFollowsAcceptLanguageBeforeSignIn(t *testing.T) {
	response := startServer(t).NewClient("").WithHeader("Accept-Language", "de, es-MX;q=0.8").Get("/me")

	assert.Equal(t, "Vuelva a iniciar sesión.", response.RequireError(http.StatusUnauthorized, "unauthenticated").Message)
}

func TestBodyOverOneMegabyteIsRefusedBeforeItIsParsed(t *testing.T) {
	customer := startServer(t).CreateCustomer(api.PlanIDFree)

	response := customer.SendBytes(http.MethodPost, "/sites", "application/json", bytes.Repeat([]byte("x"), 1_000_001))

	response.RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestMalformedJSONIsRefused(t *testing.T) {
	customer := startServer(t).CreateCustomer(api.PlanIDFree)

	response := customer.SendBytes(http.MethodPost, "/sites", "application/json", []byte(`{"name":`))

	response.RequireError(http.StatusUnprocessableEntity, "invalid_request")
}

func TestTextWithNULIsRefused(t *testing.T) {
	customer := startServer(t).CreateCustomer(api.PlanIDFree)

	response := customer.Post("/sites", testserver.JSON{"name": "a\x00b", "address": "Lyon"})

	response.RequireError(http.StatusUnprocessableEntity, "invalid_character")
}

func TestInvalidQueryParameterIsNamed(t *testing.T) {
	startServer(t).CreateCustomer(api.PlanIDFree).Get("/sites?limit=501").RequireInvalidField("limit")
}

func TestUnknownRouteGetsTheErrorBody(t *testing.T) {
	startServer(t).NewClient("").Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}
