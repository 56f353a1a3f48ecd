package accounts

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/identity"
)

// The status is not 401, which would sign the phone out.
var errWrongPassword = apierror.New(http.StatusForbidden, "wrong_password", "currentPassword is wrong").WithField("currentPassword")

// ConfirmPassword returns an error unless currentPassword is that of the calling nurse.
func (handler *Handler) ConfirmPassword(ctx context.Context, currentPassword string) error {
	_, err := handler.getConfirmedNurse(ctx, currentPassword)
	return err
}

func (handler *Handler) getConfirmedNurse(ctx context.Context, currentPassword string) (nurse, error) {
	owner, err := getNurse(ctx, handler.database, identity.GetNurseID(ctx))
	if err != nil {
		return nurse{}, err
	}
	isCorrect, err := handler.checkPassword(ctx, owner.Email, owner.PasswordHash, currentPassword)
	if err != nil {
		return nurse{}, err
	}
	if !isCorrect {
		return nurse{}, errWrongPassword
	}
	return owner, nil
}

// ChangePassword replaces the password and signs the nurse's other phones out.
func (handler *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	owner, err := handler.getConfirmedNurse(ctx, request.Body.CurrentPassword)
	if err != nil {
		return nil, err
	}
	if owner.PasswordHash, err = hashNewPassword("newPassword", request.Body.NewPassword); err != nil {
		return nil, err
	}
	err = handler.database.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		return replacePassword(transaction, owner, identity.GetPrincipal(ctx).SessionID)
	})
	return api.ChangePassword204Response{}, err
}

// replacePassword stores owner.PasswordHash, cancels a pending reset, and revokes every session but keptSessionID.
func replacePassword(transaction *gorm.DB, owner nurse, keptSessionID uuid.UUID) error {
	if err := transaction.Where("email = ?", owner.Email).Delete(&passwordReset{}).Error; err != nil {
		return fmt.Errorf("cancel the password reset of nurse %s: %w", owner.ID, err)
	}
	if err := transaction.Model(&nurse{}).Where("id = ?", owner.ID).Update("password_hash", owner.PasswordHash).Error; err != nil {
		return fmt.Errorf("store the password of nurse %s: %w", owner.ID, err)
	}
	if err := transaction.Where("nurse_id = ? AND id <> ?", owner.ID, keptSessionID).Delete(&session{}).Error; err != nil {
		return fmt.Errorf("revoke the sessions of nurse %s: %w", owner.ID, err)
	}
	return nil
}
