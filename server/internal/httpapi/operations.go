package httpapi

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"klasno/server"
)

var validationOptions = &openapi3filter.Options{
	AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	// The handler then receives the validated value, not a second, case-insensitive decoding.
	KeepValidatedValue: true,
	// The details quote the rejected value, which may be a password.
	SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()},
}

// operationTable maps a method and Gin route, such as "GET /lessons/:id", to its operation.
type operationTable map[string]*routers.Route

func loadOperations() (operationTable, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	table := operationTable{}
	toGinRoute := strings.NewReplacer("{", ":", "}", "")
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			table[method+" "+toGinRoute.Replace(path)] = &routers.Route{
				Spec: contract, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return table, nil
}

func (t operationTable) findRoute(c *gin.Context) *routers.Route {
	method := c.Request.Method
	if method == http.MethodHead {
		method = http.MethodGet
	}
	return t[method+" "+c.FullPath()]
}

func (t operationTable) validateRequest(c *gin.Context) {
	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: t.findRoute(c), Options: validationOptions,
	})
	if err != nil {
		writeInvalidRequest(c, err)
	}
}
