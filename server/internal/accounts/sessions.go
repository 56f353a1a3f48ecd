package accounts

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/identity"
)

const (
	// sessionLifetime runs from the last renewal. The app renews once a day.
	sessionLifetime = 30 * 24 * time.Hour
	// lastSeenPrecision bounds how often a request writes to its session.
	lastSeenPrecision = 15 * time.Minute
)

// session is one signed-in phone. Deleting the row revokes its tokens.
type session struct {
	ID         uuid.UUID
	NurseID    uuid.UUID
	DeviceName string
	CreatedAt  time.Time
	LastSeenAt time.Time
	ExpiresAt  time.Time
}

func (handler *Handler) openSession(ctx context.Context, owner nurse, deviceName *string) (api.SessionGrant, error) {
	now := getCurrentTime()
	opened := session{ID: uuid.New(), NurseID: owner.ID, CreatedAt: now, LastSeenAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if deviceName != nil {
		opened.DeviceName = *deviceName
	}
	err := handler.database.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		// The lock keeps a sign-in with the old password from outliving a concurrent password change.
		err := transaction.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("id = ? AND password_hash = ?", owner.ID, owner.PasswordHash).Take(&nurse{}).Error
		if err != nil {
			return err
		}
		return transaction.Create(&opened).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.SessionGrant{}, errInvalidCredentials
	}
	if err != nil {
		return api.SessionGrant{}, fmt.Errorf("open a session for nurse %s: %w", owner.ID, err)
	}
	audit.AddResourceIDs(ctx, opened.ID.String())
	return handler.createGrant(ctx, identity.Principal{ID: owner.ID, SessionID: opened.ID}, opened.ExpiresAt)
}

func (handler *Handler) createGrant(ctx context.Context, principal identity.Principal, expiresAt time.Time) (api.SessionGrant, error) {
	account, err := FindAccount(ctx, handler.database, principal.ID)
	if err != nil {
		return api.SessionGrant{}, err
	}
	token, err := handler.signer.Sign(principal, expiresAt)
	return api.SessionGrant{Token: token, ExpiresAt: expiresAt, Account: account}, err
}

// AuthenticateNurse is the identity.Authenticator of the nurseToken scheme.
func (handler *Handler) AuthenticateNurse(ctx context.Context, token string) (identity.Principal, error) {
	principal, err := handler.signer.Verify(token)
	if err != nil {
		return identity.Principal{}, err
	}
	var lastSeenAt time.Time
	err = handler.database.WithContext(ctx).
		Raw("SELECT last_seen_at FROM sessions WHERE id = ? AND nurse_id = ? AND expires_at > now()", principal.SessionID, principal.ID).
		Row().Scan(&lastSeenAt)
	if errors.Is(err, sql.ErrNoRows) {
		return identity.Principal{}, identity.ErrUnauthorized
	}
	if err == nil && time.Since(lastSeenAt) > lastSeenPrecision {
		err = handler.database.WithContext(ctx).Model(&session{ID: principal.SessionID}).Update("last_seen_at", getCurrentTime()).Error
	}
	if err != nil {
		return identity.Principal{}, fmt.Errorf("check session %s: %w", principal.SessionID, err)
	}
	return principal, nil
}
