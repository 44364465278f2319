// Package model holds the records of the API contract, generated from api/openapi.yaml.
package model
