package accounts

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/ratelimit"
)

const (
	resetLifetime    = 15 * time.Minute
	maxResetFailures = 5
)

var resetRequestsRule = ratelimit.Rule{Name: "password_resets", Limit: 5, Window: time.Hour}

var errInvalidCode = apierror.New(http.StatusBadRequest, "invalid_code", "code is wrong, used or expired").WithField("code")

type passwordReset struct {
	ID       uuid.UUID
	Email    string
	Language api.PasswordResetRequestLanguage
	// CodeHash is nil until the mail task has generated the code.
	CodeHash     []byte
	FailureCount int
	// MailDueAt is nil once the mail is sent.
	MailDueAt *time.Time
	ExpiresAt time.Time
}

// RequestPasswordReset replaces any pending reset of the address. Only the mail
// task looks the account up, so neither the answer nor its timing reveals it.
func (handler *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if err := handler.limitClientAddress(ctx); err != nil {
		return nil, err
	}
	email := identity.NormalizeEmail(request.Body.Email)
	if err := handler.limiter.Consume(ctx, resetRequestsRule, email); err != nil {
		return nil, err
	}

	now := getCurrentTime()
	reset := passwordReset{ID: uuid.New(), Email: email, Language: api.PasswordResetRequestLanguageFr, MailDueAt: &now, ExpiresAt: now.Add(resetLifetime)}
	if request.Body.Language != nil {
		reset.Language = *request.Body.Language
	}
	err := handler.database.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "language", "code_hash", "failure_count", "mail_due_at", "expires_at"}),
	}).Create(&reset).Error
	if err != nil {
		return nil, fmt.Errorf("store password reset %s: %w", reset.ID, err)
	}
	if err := handler.enqueueResetMail(ctx, reset.ID); err != nil {
		handler.logger.Warn("reset mail left to the sweep", "reset_id", reset.ID, "error", err)
	}
	return api.RequestPasswordReset204Response{}, nil
}

// VerifyPasswordReset lets the app refuse a wrong code before it asks for the new password.
func (handler *Handler) VerifyPasswordReset(ctx context.Context, request api.VerifyPasswordResetRequestObject) (api.VerifyPasswordResetResponseObject, error) {
	_, err := handler.checkResetCode(ctx, identity.NormalizeEmail(request.Body.Email), request.Body.Code)
	return api.VerifyPasswordReset204Response{}, err
}

// CompletePasswordReset consumes the code, replaces the password and signs this phone in.
func (handler *Handler) CompletePasswordReset(ctx context.Context, request api.CompletePasswordResetRequestObject) (api.CompletePasswordResetResponseObject, error) {
	email := identity.NormalizeEmail(request.Body.Email)
	resetID, err := handler.checkResetCode(ctx, email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	owner, err := findNurseByEmail(ctx, handler.database, email)
	if err != nil {
		return nil, err
	}
	audit.SetActor(ctx, owner.ID)
	if owner.PasswordHash, err = hashNewPassword("newPassword", request.Body.NewPassword); err != nil {
		return nil, err
	}
	if err := handler.consumeReset(ctx, resetID, owner); err != nil {
		return nil, err
	}
	if err := handler.limiter.Reset(ctx, passwordAttemptsRule, email); err != nil {
		return nil, err
	}
	grant, err := handler.openSession(ctx, owner, request.Body.DeviceName)
	return api.CompletePasswordReset200JSONResponse(grant), err
}

func (handler *Handler) consumeReset(ctx context.Context, resetID uuid.UUID, owner nurse) error {
	return handler.database.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		result := transaction.Where("id = ?", resetID).Delete(&passwordReset{})
		if result.Error != nil {
			return fmt.Errorf("consume password reset %s: %w", resetID, result.Error)
		}
		if result.RowsAffected == 0 {
			return errInvalidCode
		}
		return replacePassword(transaction, owner, uuid.Nil)
	})
}

// One statement compares and counts, so concurrent guesses cannot exceed the limit.
const attemptResetCode = `
	UPDATE password_resets SET failure_count = failure_count + (code_hash IS DISTINCT FROM @codeHash )::int
	WHERE email = @email AND expires_at > now() AND failure_count < @maxFailures
	RETURNING id, code_hash IS NOT DISTINCT FROM @codeHash AS is_correct`

func (handler *Handler) checkResetCode(ctx context.Context, email, code string) (resetID uuid.UUID, err error) {
	if err := handler.limitClientAddress(ctx); err != nil {
		return uuid.Nil, err
	}
	var attempt struct {
		ID        uuid.UUID
		IsCorrect bool
	}
	arguments := map[string]any{"email": email, "codeHash": handler.hashResetCode(code), "maxFailures": maxResetFailures}
	if err := handler.database.WithContext(ctx).Raw(attemptResetCode, arguments).Scan(&attempt).Error; err != nil {
		return uuid.Nil, fmt.Errorf("check a reset code: %w", err)
	}
	if !attempt.IsCorrect {
		return uuid.Nil, errInvalidCode
	}
	return attempt.ID, nil
}

// hashResetCode is keyed: a plain hash of eight digits could be reversed from a database dump.
func (handler *Handler) hashResetCode(code string) []byte {
	hash := hmac.New(sha256.New, handler.secret)
	hash.Write([]byte("password_reset:" + code))
	return hash.Sum(nil)
}
