// Package api holds the HTTP contract and the Gin interfaces generated from it.
//
// Each file in areas/ describes one area of the API. They are merged into
// openapi.yaml, from which the Go and TypeScript types are generated.
package api

//go:generate go tool -modfile=../tools/generate/go.mod yq eval-all --from-file merge.yq --split-exp "\"openapi.yaml\"" --no-doc areas/common.yaml areas/accounts.yaml areas/profile.yaml areas/sync.yaml areas/patients.yaml areas/prescriptions.yaml areas/photos.yaml areas/visits.yaml areas/billing.yaml areas/claims.yaml areas/vitals.yaml areas/reminders.yaml areas/card-readers.yaml areas/services.yaml areas/support.yaml areas/content.yaml areas/agents.yaml
//go:generate go tool -modfile=../tools/generate/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
