// Package syncapi serves the operations through which phones exchange records.
package syncapi

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/pointers"
	"chevet.fr/server/internal/records"
)

// Handler implements /sync, /sync/offers and /me.
type Handler struct {
	database *gorm.DB
	store    *records.Store
}

// NewHandler returns a handler over store.
func NewHandler(database *gorm.DB, store *records.Store) *Handler {
	return &Handler{database: database, store: store}
}

type syncResponse records.ExchangeResponse

func (response syncResponse) VisitSyncRecordsResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(writer).Encode(response)
}

// SyncRecords implements POST /sync.
func (handler *Handler) SyncRecords(ctx context.Context, request api.SyncRecordsRequestObject) (api.SyncRecordsResponseObject, error) {
	body := request.Body
	for _, mutation := range body.Mutations {
		audit.AddResourceIDs(ctx, mutation.RecordID.String())
	}
	today := time.Now()
	if body.Today != nil {
		today = body.Today.Time
	}
	response, err := handler.store.Exchange(ctx, records.ExchangeRequest{
		NurseID:    identity.GetNurseID(ctx),
		DatabaseID: pointers.GetValue(body.DatabaseID),
		Cursor:     pointers.GetValue(body.Cursor),
		Mutations:  body.Mutations,
		Today:      today,
		IsFullPull: pointers.GetValue(body.IsFullPull),
	})
	return syncResponse(response), err
}

// OfferRecords implements POST /sync/offers.
func (handler *Handler) OfferRecords(ctx context.Context, request api.OfferRecordsRequestObject) (api.OfferRecordsResponseObject, error) {
	for _, offer := range request.Body.Offers {
		audit.AddResourceIDs(ctx, offer.RecordID.String())
	}
	refusals, err := handler.store.ApplyOffers(ctx, identity.GetNurseID(ctx), request.Body.Cursor, request.Body.Offers)
	return api.OfferRecords200JSONResponse{Refusals: refusals}, err
}
