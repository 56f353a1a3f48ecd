// Package accounts manages nurses' accounts, passwords and sessions.
package accounts

import (
	"context"
	"time"

	"gorm.io/gorm"

	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/ratelimit"
	"chevet.fr/server/internal/tokens"
)

const rateLimitWindow = 15 * time.Minute

// Settings holds the environment variables of the package.
type Settings struct {
	SessionLifetime    time.Duration `env:"SESSION_LIFETIME" envDefault:"720h"`
	RequestsPerAddress int           `env:"AUTH_REQUESTS_PER_ADDRESS" envDefault:"100"`
}

// Handler implements the operations of areas/accounts.yaml, except those of /me.
type Handler struct {
	settings Settings
	database *gorm.DB
	signer   *tokens.Signer
	limiter  *ratelimit.Limiter
}

// Dependencies holds what a Handler needs.
type Dependencies struct {
	Settings Settings
	Secret   string
	Database *gorm.DB
	Limiter  *ratelimit.Limiter
}

// NewHandler returns a Handler.
func NewHandler(dependencies Dependencies) *Handler {
	return &Handler{
		settings: dependencies.Settings,
		database: dependencies.Database,
		signer:   tokens.NewSigner(dependencies.Secret, identity.RoleNurse),
		limiter:  dependencies.Limiter,
	}
}

// limitClientAddress applies the limit that all public operations share.
func (handler *Handler) limitClientAddress(ctx context.Context) error {
	rule := ratelimit.Rule{Name: "auth_per_address", Limit: handler.settings.RequestsPerAddress, Window: rateLimitWindow}
	return handler.limiter.Consume(ctx, rule, identity.GetClientAddress(ctx))
}
