// Package server holds the code generation directives of the module.
package server

//go:generate go tool -modfile=tools/generate/go.mod oapi-codegen -config api/models.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/generate/go.mod oapi-codegen -config api/server.codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/generate/go.mod sqlc generate
