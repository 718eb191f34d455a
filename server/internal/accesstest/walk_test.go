// Package accesstest walks every operation of openapi.yaml, so that no route can miss its access check.
package accesstest

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/contract"
	"fulmara/internal/testserver"
)

// fixture holds two unrelated accounts. The site belongs to owner, a company admin.
type fixture struct {
	server   *testserver.Server
	owner    *testserver.Client
	site     api.Site
	outsider *testserver.Client
}

// requestSender sends, as the outsider, a request that carries one of the owner's ids.
type requestSender = func() *testserver.Response

// accessCases maps "operationId" or "operationId/variant" to a function that prepares its records.
type accessCases map[string]func(fixture) requestSender

func listCases() accessCases {
	cases := accessCases{}
	for _, featureCases := range []accessCases{
		siteCases, accountCases, fieldworkCases, studyCases, alertCases,
		messagingCases, reportCases, monitoringCases, transferCases,
	} {
		maps.Copy(cases, featureCases)
	}
	return cases
}

func (f fixture) prepareRequest(method, path string, body any) requestSender {
	return func() *testserver.Response { return f.outsider.SendJSON(method, path, body) }
}

type operation struct {
	*openapi3.Operation
	method string
	path   string
}

func listOperations() []operation {
	pathParameter := regexp.MustCompile(`\{\w+\}`)
	var operations []operation
	for path, pathItem := range contract.GetDocument().Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{definition, method, pathParameter.ReplaceAllString(path, uuid.NewString())})
		}
	}
	return operations
}

func (o operation) isPublic() bool {
	return o.Security != nil && len(*o.Security) == 0
}

func (o operation) isBackOffice() bool {
	return strings.HasPrefix(o.path, "/admin/")
}

func (o operation) acceptsRecordID() bool {
	for _, parameter := range o.Parameters {
		if containsRecordID(parameter.Value.Schema) {
			return true
		}
	}
	if o.RequestBody == nil {
		return false
	}
	for _, content := range o.RequestBody.Value.Content {
		if containsRecordID(content.Schema) {
			return true
		}
	}
	return false
}

// containsRecordID ignores a property named "id", which is the id of the record being created.
func containsRecordID(reference *openapi3.SchemaRef) bool {
	if reference == nil {
		return false
	}
	schema := reference.Value
	for name, property := range schema.Properties {
		if name != "id" && containsRecordID(property) {
			return true
		}
	}
	return schema.Format == "uuid" || containsRecordID(schema.Items) ||
		slices.ContainsFunc(slices.Concat(schema.OneOf, schema.AllOf), containsRecordID)
}

func TestEveryOperationThatAcceptsAnIDHasACase(t *testing.T) {
	isCovered := map[string]bool{}
	for name := range listCases() {
		operationID, _, _ := strings.Cut(name, "/")
		isCovered[operationID] = true
	}
	for _, operation := range listOperations() {
		if operation.Security == nil && !operation.isBackOffice() && operation.acceptsRecordID() {
			assert.True(t, isCovered[operation.OperationID], "%s has no access case", operation.OperationID)
		}
	}
}

// An unknown route also answers 404, so its case would pass without testing anything.
func TestEveryCaseNamesAnOperation(t *testing.T) {
	var operationIDs []string
	for _, operation := range listOperations() {
		operationIDs = append(operationIDs, operation.OperationID)
	}

	for name := range listCases() {
		operationID, _, _ := strings.Cut(name, "/")
		assert.Contains(t, operationIDs, operationID)
	}
}

func TestOperationIsNotFoundAndChangesNothingWithAnotherAccountsID(t *testing.T) {
	for name, prepareCase := range listCases() {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			owner := server.CreateCompanyAdmin(api.PlanIDEnterprise)
			outsider := server.CreateCompanyAdmin(api.PlanIDEnterprise)
			sendRequest := prepareCase(fixture{server: server, owner: owner, site: owner.CreateSite(), outsider: outsider})
			server.WaitForOutbox()
			expectedDigests := hashTables(t, server)
			listEvents := recordEvents(t, server)

			sendRequest().RequireError(http.StatusNotFound, "not_found")

			assert.Equal(t, expectedDigests, hashTables(t, server))
			assert.Empty(t, listEvents())
		})
	}
}

func TestOperationIsUnauthenticatedWithoutCredentials(t *testing.T) {
	anonymous := testserver.Start(t).NewClient("")
	for _, operation := range listOperations() {
		if !operation.isPublic() {
			response := anonymous.SendJSON(operation.method, operation.path, testserver.JSON{})
			assert.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
		}
	}
}

func TestBackOfficeOperationIsForbiddenToACompanyAdmin(t *testing.T) {
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDEnterprise)
	for _, operation := range listOperations() {
		if operation.isBackOffice() {
			response := admin.SendJSON(operation.method, operation.path, nil)
			assert.Equal(t, http.StatusForbidden, response.Status, operation.OperationID)
		}
	}
}
