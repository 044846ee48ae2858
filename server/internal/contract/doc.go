// Package contract holds the types and the Echo bindings that are generated from openapi.yaml.
package contract

//go:generate go tool -modfile=../../tools/codegen.mod oapi-codegen -config codegen.yaml ../../openapi.yaml
