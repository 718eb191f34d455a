package testserver

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/contract"
)

// JSON is a request body written by hand.
type JSON = map[string]any

// Response is a complete HTTP response.
type Response struct {
	Status   int
	Header   http.Header
	Body     []byte
	Duration time.Duration

	t       testing.TB
	request *http.Request
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return gorillamux.NewRouter(contract.GetDocument())
})

// RequireStatus fails the test unless the response has the status.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s %s: %.2000s", r.request.Method, r.request.URL.Path, r.Body)
	return r
}

// RequireError fails the test unless the response is the error, and returns it.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	body := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "%s", r.Body)
	return body
}

// RequireInvalidField fails the test unless the response is a 422 naming the field, and returns its message.
func (r *Response) RequireInvalidField(field string) string {
	r.t.Helper()
	body := Decode[api.Error](r, http.StatusUnprocessableEntity)
	require.NotNil(r.t, body.Fields, "%s", r.Body)
	require.Contains(r.t, *body.Fields, field)
	return (*body.Fields)[field]
}

// Decode requires the status and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}

// CountStatuses sends requestCount requests at once and returns how many got each status.
func CountStatuses(requestCount int, sendRequest func(index int) *Response) map[int]int {
	var mutex sync.Mutex
	var group sync.WaitGroup
	countByStatus := map[int]int{}
	for index := range requestCount {
		group.Go(func() {
			status := sendRequest(index).Status
			mutex.Lock()
			defer mutex.Unlock()
			countByStatus[status]++
		})
	}
	group.Wait()
	return countByStatus
}

func (r *Response) assertMatchesContract() {
	r.t.Helper()
	router, err := getContractRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(r.request)
	if err != nil {
		assert.Equal(r.t, http.StatusNotFound, r.Status, "%s is not in openapi.yaml", r.request.URL.Path)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: route, PathParams: pathParams},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json"),
		},
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body))
	assert.NoError(r.t, err, "%s %s", r.request.Method, r.request.URL.Path)
}
