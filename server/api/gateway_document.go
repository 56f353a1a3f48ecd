package api

import (
	"embed"
	"net/url"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed gateway.openapi.yaml openapi.yaml
var gatewayFiles embed.FS

// LoadGatewayDocument returns the parsed contract of the claims gateway. Callers share it and must not modify it.
var LoadGatewayDocument = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	loader.ReadFromURIFunc = func(_ *openapi3.Loader, location *url.URL) ([]byte, error) {
		return gatewayFiles.ReadFile(location.Path)
	}
	return loader.LoadFromFile("gateway.openapi.yaml")
})
