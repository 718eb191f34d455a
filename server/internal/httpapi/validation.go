package httpapi

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"fulmara/internal/contract"
)

const defaultMaxBodyBytes = 1_000_000

// getRoutes indexes the contract's operations by method and Gin path, as in "GET /sites/:id".
var getRoutes = sync.OnceValue(func() map[string]*routers.Route {
	document := contract.GetDocument()
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes
})

func getRoute(c *gin.Context) *routers.Route {
	return getRoutes()[c.Request.Method+" "+c.FullPath()]
}

// getSecurityScheme returns the name of the operation's first scheme, or "" when it is public.
func getSecurityScheme(route *routers.Route) string {
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	for _, requirement := range requirements {
		for name := range requirement {
			return name
		}
	}
	return ""
}

func validateRequest(c *gin.Context) {
	route := getRoute(c)
	maxBodyBytes := getMaxBodyBytes(route.Operation)
	if c.Request.ContentLength > maxBodyBytes {
		respondWithError(c, &http.MaxBytesError{Limit: maxBodyBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      removeSecurity(route),
		Options: &openapi3filter.Options{
			MultiError:         true,
			KeepValidatedValue: true,
			ExcludeRequestBody: !hasValidatedBody(route.Operation),
		},
	})
	if err != nil {
		respondWithError(c, contract.ConvertError(err, ""))
	}
}

// removeSecurity hides the requirements that authenticateRequest has enforced from the validator,
// which would read a whole upload into memory to check them.
func removeSecurity(route *routers.Route) *routers.Route {
	publicRoute, publicOperation := *route, *route.Operation
	publicOperation.Security = openapi3.NewSecurityRequirements()
	publicRoute.Operation = &publicOperation
	return &publicRoute
}

func getMaxBodyBytes(operation *openapi3.Operation) int64 {
	if limit, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
		return int64(limit)
	}
	return defaultMaxBodyBytes
}

// Uploads are streamed to their handler, and ingest validates each record on its own.
func hasValidatedBody(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil &&
		operation.RequestBody.Value.Content["application/json"] != nil &&
		operation.Extensions["x-skip-body-validation"] != true
}
