package accounts

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/database"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/passwords"
	"chevet.fr/server/internal/ratelimit"
)

var passwordAttemptsRule = ratelimit.Rule{Name: "password_attempts", Limit: 10, Window: rateLimitWindow}

var (
	errEmailTaken         = apierror.New(http.StatusConflict, "email_taken", "email already has an account").WithField("email")
	errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "email and password match no account")
)

// SignUp creates an account and opens its first session.
func (handler *Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	email := identity.NormalizeEmail(request.Body.Email)
	if err := validateEmail(email); err != nil {
		return nil, err
	}
	if err := handler.limitClientAddress(ctx); err != nil {
		return nil, err
	}
	passwordHash, err := hashNewPassword("password", request.Body.Password)
	if err != nil {
		return nil, err
	}

	created := nurse{ID: uuid.New(), Email: email, PasswordHash: passwordHash, CreatedAt: getCurrentTime()}
	err = handler.database.WithContext(ctx).Create(&created).Error
	if database.IsUniqueViolation(err) {
		return nil, errEmailTaken
	}
	if err != nil {
		return nil, fmt.Errorf("create nurse %s: %w", created.ID, err)
	}
	audit.SetActor(ctx, created.ID)

	grant, err := handler.openSession(ctx, created, request.Body.DeviceName)
	return api.SignUp201JSONResponse(grant), err
}

// LogIn opens a session. An unknown address and a wrong password get the same answer.
func (handler *Handler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	if err := handler.limitClientAddress(ctx); err != nil {
		return nil, err
	}
	email := identity.NormalizeEmail(request.Body.Email)
	owner, err := findNurseByEmail(ctx, handler.database, email)
	if err != nil {
		return nil, err
	}
	audit.SetActor(ctx, owner.ID)

	isCorrect, err := handler.checkPassword(ctx, email, owner.PasswordHash, request.Body.Password)
	if err != nil {
		return nil, err
	}
	if !isCorrect {
		return nil, errInvalidCredentials
	}
	grant, err := handler.openSession(ctx, owner, request.Body.DeviceName)
	return api.LogIn200JSONResponse(grant), err
}

// checkPassword counts the attempt before comparing, so that concurrent guesses are counted too.
func (handler *Handler) checkPassword(ctx context.Context, email, passwordHash, password string) (isCorrect bool, err error) {
	if err := handler.limiter.Consume(ctx, passwordAttemptsRule, email); err != nil {
		return false, err
	}
	if !passwords.Matches(passwordHash, password) {
		return false, nil
	}
	return true, handler.limiter.Reset(ctx, passwordAttemptsRule, email)
}

func hashNewPassword(field, password string) (string, error) {
	if err := passwords.Validate(field, password); err != nil {
		return "", err
	}
	return passwords.Hash(password)
}

// getCurrentTime has the precision of the API's date-time format.
func getCurrentTime() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
