package tariffs

import (
	"context"

	"chevet.fr/server/api"
)

// Handler serves GET /tariffs.
type Handler struct {
	store *Store
}

// NewHandler returns a handler that reads store.
func NewHandler(store *Store) *Handler {
	return &Handler{store: store}
}

// ListTariffs returns every version, or 304 when the caller holds them all.
func (handler *Handler) ListTariffs(ctx context.Context, request api.ListTariffsRequestObject) (api.ListTariffsResponseObject, error) {
	// The ETag is read first: a version published in between is then downloaded twice, not missed.
	etag, err := handler.store.ComputeETag(ctx)
	if err != nil {
		return nil, err
	}
	if knownETag := request.Params.IfNoneMatch; knownETag != nil && *knownETag == etag {
		return api.ListTariffs304Response{}, nil
	}
	tables, err := handler.store.List(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListTariffs200JSONResponse{
		Body:    api.TariffList{Tables: tables},
		Headers: api.ListTariffs200ResponseHeaders{ETag: etag},
	}, nil
}
