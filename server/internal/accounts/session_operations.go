package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/identity"
)

// RenewSession extends the session. The previous token stays valid until its
// own expiry, so a lost reply does not sign the phone out.
func (handler *Handler) RenewSession(ctx context.Context, _ api.RenewSessionRequestObject) (api.RenewSessionResponseObject, error) {
	principal := identity.GetPrincipal(ctx)
	expiresAt := getCurrentTime().Add(sessionLifetime)
	if err := handler.database.WithContext(ctx).Model(&session{ID: principal.SessionID}).Update("expires_at", expiresAt).Error; err != nil {
		return nil, fmt.Errorf("renew session %s: %w", principal.SessionID, err)
	}
	grant, err := handler.createGrant(ctx, principal, expiresAt)
	return api.RenewSession200JSONResponse(grant), err
}

// ListSessions returns the nurse's signed-in phones.
func (handler *Handler) ListSessions(ctx context.Context, _ api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	principal := identity.GetPrincipal(ctx)
	var sessions []session
	err := handler.database.WithContext(ctx).Where("nurse_id = ? AND expires_at > now()", principal.ID).
		Order(clause.OrderBy{Expression: gorm.Expr("id = ? DESC, last_seen_at DESC", principal.SessionID)}).Find(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list the sessions of nurse %s: %w", principal.ID, err)
	}
	response := make(api.ListSessions200JSONResponse, len(sessions))
	for index, listed := range sessions {
		response[index] = api.DeviceSession{
			ID:         listed.ID,
			DeviceName: listed.DeviceName,
			CreatedAt:  listed.CreatedAt,
			LastSeenAt: listed.LastSeenAt,
			IsCurrent:  listed.ID == principal.SessionID,
		}
	}
	return response, nil
}

// RevokeSession signs one of the nurse's phones out.
func (handler *Handler) RevokeSession(ctx context.Context, request api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, handler.deleteSession(ctx, request.SessionID)
}

// LogOut signs the calling phone out.
func (handler *Handler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, handler.deleteSession(ctx, identity.GetPrincipal(ctx).SessionID)
}

func (handler *Handler) deleteSession(ctx context.Context, sessionID uuid.UUID) error {
	result := handler.database.WithContext(ctx).Where("nurse_id = ? AND id = ?", identity.GetNurseID(ctx), sessionID).Delete(&session{})
	if result.Error != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.NotFound(fmt.Sprintf("session %s does not exist", sessionID))
	}
	return nil
}
