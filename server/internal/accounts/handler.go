// Package accounts manages nurses' accounts, passwords and sessions.
package accounts

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/jobs"
	"chevet.fr/server/internal/mail"
	"chevet.fr/server/internal/ratelimit"
	"chevet.fr/server/internal/tokens"
)

const rateLimitWindow = 15 * time.Minute

// Settings holds the environment variables of the package.
type Settings struct {
	RequestsPerAddress int `env:"AUTH_REQUESTS_PER_ADDRESS" envDefault:"100"`
	Mail               mail.Settings
}

// Dependencies holds what a Handler needs.
type Dependencies struct {
	Settings Settings
	Secret   string
	Database *gorm.DB
	Limiter  *ratelimit.Limiter
	Jobs     *jobs.Runner
	Logger   *slog.Logger
}

// Handler implements the operations under /auth.
type Handler struct {
	addressRule ratelimit.Rule
	secret      []byte
	database    *gorm.DB
	signer      *tokens.Signer
	limiter     *ratelimit.Limiter
	jobs        *jobs.Runner
	mailSender  *mail.Sender
	logger      *slog.Logger
}

// NewHandler returns a Handler, or an error if the mail settings are invalid.
func NewHandler(dependencies Dependencies) (*Handler, error) {
	mailSender, err := mail.NewSender(dependencies.Settings.Mail)
	if err != nil {
		return nil, err
	}
	return &Handler{
		addressRule: ratelimit.Rule{Name: "auth_per_address", Limit: dependencies.Settings.RequestsPerAddress, Window: rateLimitWindow},
		secret:      []byte(dependencies.Secret),
		database:    dependencies.Database,
		signer:      tokens.NewSigner(dependencies.Secret, identity.RoleNurse),
		limiter:     dependencies.Limiter,
		jobs:        dependencies.Jobs,
		mailSender:  mailSender,
		logger:      dependencies.Logger,
	}, nil
}

// limitClientAddress applies the limit that all public operations share.
func (handler *Handler) limitClientAddress(ctx context.Context) error {
	return handler.limiter.Consume(ctx, handler.addressRule, ratelimit.GetAddressSubject(identity.GetClientAddress(ctx)))
}

// DeleteExpired removes the sessions and password resets that can no longer be used.
func (handler *Handler) DeleteExpired(ctx context.Context) error {
	return errors.Join(
		handler.database.WithContext(ctx).Where("expires_at <= now()").Delete(&session{}).Error,
		handler.database.WithContext(ctx).Where("expires_at <= now()").Delete(&passwordReset{}).Error,
	)
}
