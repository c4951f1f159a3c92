package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"klasno/server"
	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/metrics"
)

const (
	maxBodyBytes   = 256 << 10
	requestTimeout = 10 * time.Second

	ipv6SubscriberPrefixBits = 64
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

// observeRequest logs the operation's ID and never the URL, which may hold a token.
func (t operationTable) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	operationID := "unknown"
	if route := t.findRoute(c); route != nil {
		operationID = route.Operation.OperationID
	}
	duration := time.Since(startedAt)
	metrics.RequestDuration.WithLabelValues(operationID, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
	level, attributes := slog.LevelInfo, []any{"operation", operationID, "status", c.Writer.Status(), "duration_ms", duration.Milliseconds()}
	if failure := c.Errors.Last(); failure != nil {
		level, attributes = slog.LevelError, append(attributes, "error", failure.Err)
	}
	slog.Log(c.Request.Context(), level, "request", attributes...)
}

// newAuthenticator enforces each operation's security requirements from openapi.yaml.
func (t operationTable) newAuthenticator(sessions *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := t.findRoute(c)
		if route == nil {
			writeError(c, fmt.Errorf("route %s %s is not in openapi.yaml", c.Request.Method, c.FullPath()))
			return
		}
		requirements := route.Spec.Security
		if route.Operation.Security != nil {
			requirements = *route.Operation.Security
		}
		if len(requirements) == 0 {
			return
		}
		principal, err := sessions.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err == nil {
			err = checkScheme(principal, requirements)
		}
		if err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(auth.WithPrincipal(c.Request.Context(), principal))
	}
}

func checkScheme(principal auth.Principal, requirements openapi3.SecurityRequirements) error {
	scheme := "user"
	if principal.IsGuest() {
		scheme = "guest"
	}
	if !slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool {
		_, isAccepted := requirement[scheme]
		return isAccepted
	}) {
		return apperror.Forbidden(api.ErrorCodeForbidden, "the operation does not accept a %s session", scheme)
	}
	return nil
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

// limitRequest bounds the size of the body and the duration of the request.
func limitRequest(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	// The later read deadline leaves time to answer a request whose context has timed out.
	_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(2 * requestTimeout))
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// getClientAddress returns the key of the caller's rate limits, inside a generated operation's
// handler: an IPv4 address, or an IPv6 prefix, because one subscriber has all of its addresses.
func getClientAddress(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
