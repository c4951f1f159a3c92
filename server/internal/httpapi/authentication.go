package httpapi

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
)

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
