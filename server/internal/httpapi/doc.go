// Package httpapi serves the HTTP operations of openapi.yaml with Gin.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
