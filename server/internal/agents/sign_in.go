// Package agents holds the accounts of the support team.
package agents

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/passwords"
	"chevet.fr/server/internal/ratelimit"
	"chevet.fr/server/internal/tokens"
)

const tokenLifetime = 12 * time.Hour

var (
	attemptsPerAddressRule = ratelimit.Rule{Name: "agent_logins_per_address", Limit: 100, Window: 15 * time.Minute}
	attemptsPerEmailRule   = ratelimit.Rule{Name: "agent_password_attempts", Limit: 10, Window: 15 * time.Minute}

	errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "email and password match no agent")
)

type agent struct {
	ID           uuid.UUID
	Email        string
	Name         string
	PasswordHash string
	SessionID    uuid.UUID
	IsDisabled   bool
	CreatedAt    time.Time
}

// Handler signs agents in and runs the commands that manage their accounts.
type Handler struct {
	database *gorm.DB
	limiter  *ratelimit.Limiter
	signer   *tokens.Signer
}

// NewHandler returns a Handler that signs tokens with secret.
func NewHandler(database *gorm.DB, limiter *ratelimit.Limiter, secret string) *Handler {
	return &Handler{database: database, limiter: limiter, signer: tokens.NewSigner(secret, identity.RoleAgent)}
}

// LogInAgent returns a token. An unknown address, a disabled agent and a wrong password get the same answer.
func (handler *Handler) LogInAgent(ctx context.Context, request api.LogInAgentRequestObject) (api.LogInAgentResponseObject, error) {
	email := identity.NormalizeEmail(request.Body.Email)
	if err := handler.limiter.Consume(ctx, attemptsPerAddressRule, ratelimit.GetAddressSubject(identity.GetClientAddress(ctx))); err != nil {
		return nil, err
	}
	if err := handler.limiter.Consume(ctx, attemptsPerEmailRule, email); err != nil {
		return nil, err
	}
	var found agent
	if err := handler.database.WithContext(ctx).Where("email = ? AND NOT is_disabled", email).Find(&found).Error; err != nil {
		return nil, fmt.Errorf("find an agent by email: %w", err)
	}
	audit.SetActor(ctx, found.ID)
	if !passwords.Matches(found.PasswordHash, request.Body.Password) {
		return nil, errInvalidCredentials
	}
	if err := handler.limiter.Reset(ctx, attemptsPerEmailRule, email); err != nil {
		return nil, err
	}

	expiresAt := time.Now().UTC().Add(tokenLifetime).Truncate(time.Second)
	token, err := handler.signer.Sign(identity.Principal{ID: found.ID, SessionID: found.SessionID}, expiresAt)
	return api.LogInAgent200JSONResponse{Token: token, ExpiresAt: expiresAt}, err
}

// AuthenticateAgent is the identity.Authenticator of the agentToken scheme.
func (handler *Handler) AuthenticateAgent(ctx context.Context, token string) (identity.Principal, error) {
	principal, err := handler.signer.Verify(token)
	if err != nil {
		return identity.Principal{}, err
	}
	err = handler.database.WithContext(ctx).
		Where("id = ? AND session_id = ? AND NOT is_disabled", principal.ID, principal.SessionID).Take(&agent{}).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return identity.Principal{}, identity.ErrUnauthorized
	}
	if err != nil {
		return identity.Principal{}, fmt.Errorf("check agent %s: %w", principal.ID, err)
	}
	return principal, nil
}
