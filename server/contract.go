// Package fulmara holds the API contract, from which both sides' types are generated.
package fulmara

import _ "embed"

//go:generate go run ./tools/bundleopenapi
//go:generate go tool oapi-codegen -config internal/api/oapi-codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config internal/httpapi/oapi-codegen.yaml openapi.yaml

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
