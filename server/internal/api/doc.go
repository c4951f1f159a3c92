// Package api holds the types generated from openapi.yaml: HTTP bodies and socket payloads.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
