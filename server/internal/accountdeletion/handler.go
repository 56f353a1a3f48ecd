// Package accountdeletion deletes a nurse's account with her data in every area.
package accountdeletion

import (
	"context"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/accounts"
	"chevet.fr/server/internal/claims"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/photos"
	"chevet.fr/server/internal/records"
)

// Handler implements the deleteAccount operation.
type Handler struct {
	accounts *accounts.Handler
	records  *records.Store
	photos   *photos.Store
}

// NewHandler returns a Handler.
func NewHandler(accountHandler *accounts.Handler, recordStore *records.Store, photoStore *photos.Store) *Handler {
	return &Handler{accounts: accountHandler, records: recordStore, photos: photoStore}
}

// DeleteAccount holds the nurse's version lock, so no claim or photo can arrive during the deletion.
func (handler *Handler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := handler.accounts.ConfirmPassword(ctx, request.Body.CurrentPassword); err != nil {
		return nil, err
	}
	// Files go last and before the commit: a failure leaves an account to delete again, never
	// photos without an owner. A disconnection must not roll the rows back once files are gone.
	err := handler.records.Write(context.WithoutCancel(ctx), identity.GetNurseID(ctx), func(tx *records.Transaction) error {
		if err := claims.CheckAllDelivered(tx); err != nil {
			return err
		}
		if err := accounts.DeleteNurse(tx.DB(), tx.NurseID); err != nil {
			return err
		}
		return handler.photos.DeleteAllPhotos(tx)
	})
	return api.DeleteAccount204Response{}, err
}
