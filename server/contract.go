// Package server embeds the API contract, against which requests and socket payloads are validated.
package server

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

//go:embed openapi.yaml
var contractSource []byte

// LoadContract parses openapi.yaml once and returns the shared document.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	contract, err := openapi3.NewLoader().LoadFromData(contractSource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return contract, nil
})
