package router

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/identity"
)

const (
	defaultMaxBodyBytes   = 64 << 10
	maxBodyBytesExtension = "x-max-body-bytes"
)

// ginPathReplacer turns /tickets/{id} into /tickets/:id.
var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

var unknownOperation = &operation{id: "unknown"}

type route struct {
	method string
	path   string
}

// operation is what the middleware needs from one OpenAPI operation.
type operation struct {
	id string
	// authenticate is nil for a public operation.
	authenticate identity.Authenticator
	parameters   openapi3.Parameters
	// bodySchema is nil unless the request body is JSON.
	bodySchema      *openapi3.Schema
	isBodyRequired  bool
	maxBodyBytes    int64
	hasJSONResponse bool
}

func (router *router) getOperation(ctx *gin.Context) *operation {
	if found, isKnown := router.operations[route{ctx.Request.Method, ctx.FullPath()}]; isKnown {
		return found
	}
	return unknownOperation
}

func loadOperations(authenticators map[string]identity.Authenticator) (map[route]*operation, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	operations := map[route]*operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			loaded := newOperation(pathItem, definition)
			security := document.Security
			if definition.Security != nil {
				security = *definition.Security
			}
			if loaded.authenticate, err = findAuthenticator(security, authenticators); err != nil {
				return nil, fmt.Errorf("operation %s: %w", loaded.id, err)
			}
			operations[route{method, ginPathReplacer.Replace(path)}] = loaded
		}
	}
	return operations, nil
}

func newOperation(pathItem *openapi3.PathItem, definition *openapi3.Operation) *operation {
	created := &operation{
		id:           definition.OperationID,
		parameters:   slices.Concat(pathItem.Parameters, definition.Parameters),
		maxBodyBytes: defaultMaxBodyBytes,
	}
	if maxBodyBytes, isSet := definition.Extensions[maxBodyBytesExtension].(float64); isSet {
		created.maxBodyBytes = int64(maxBodyBytes)
	}
	if body := definition.RequestBody; body != nil && body.Value.Content[gin.MIMEJSON] != nil {
		created.bodySchema = body.Value.Content[gin.MIMEJSON].Schema.Value
		created.isBodyRequired = body.Value.Required
	}
	if response := definition.Responses.Status(http.StatusOK); response != nil {
		created.hasJSONResponse = response.Value.Content[gin.MIMEJSON] != nil
	}
	return created
}

func findAuthenticator(security openapi3.SecurityRequirements, authenticators map[string]identity.Authenticator) (identity.Authenticator, error) {
	if len(security) == 0 {
		return nil, nil
	}
	schemes := slices.Collect(maps.Keys(security[0]))
	if len(security) != 1 || len(schemes) != 1 {
		return nil, fmt.Errorf("security is %v, expected one scheme", security)
	}
	authenticate, isRegistered := authenticators[schemes[0]]
	if !isRegistered {
		return nil, fmt.Errorf("security scheme %s has no authenticator", schemes[0])
	}
	return authenticate, nil
}
