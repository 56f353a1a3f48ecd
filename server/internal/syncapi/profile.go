package syncapi

import (
	"context"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/accounts"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/records"
)

// GetAccount implements GET /me.
func (handler *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := accounts.FindAccount(ctx, handler.database, identity.GetNurseID(ctx))
	return api.GetAccount200JSONResponse(account), err
}

// SaveProfile implements PUT /me. The profile is a synchronized record, so her phones pull it.
func (handler *Handler) SaveProfile(ctx context.Context, request api.SaveProfileRequestObject) (api.SaveProfileResponseObject, error) {
	nurseID := identity.GetNurseID(ctx)
	if request.Body.ID != nurseID {
		return nil, apierror.InvalidField("id", "id must be the account's id")
	}
	err := handler.store.Write(ctx, nurseID, func(tx *records.Transaction) error {
		return tx.Put(api.EntityNameProfile, request.Body)
	})
	if err != nil {
		return nil, err
	}
	account, err := accounts.FindAccount(ctx, handler.database, nurseID)
	return api.SaveProfile200JSONResponse(account), err
}
