package accounts

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/mail"
)

// ResetMailTask is the type of the task that mails a reset code. Its payload is the reset's id.
const ResetMailTask = "accounts:send_reset_mail"

const (
	// resetMailLease is the time after which a mail that was not sent is due again.
	resetMailLease = time.Minute
	resetCodeCount = 100_000_000
)

// The text takes the code, then its lifetime in minutes.
var resetMailTemplates = map[api.PasswordResetRequestLanguage]mail.Message{
	api.PasswordResetRequestLanguageFr: {
		Subject: "Votre code Chevet",
		Text: "Bonjour,\n\nVoici votre code pour choisir un nouveau mot de passe\u00a0:\n\n%s\n\n" +
			"Il est valable %.0f minutes. Ne le communiquez à personne, pas même à l’assistance Chevet.\n\n" +
			"Si vous n’avez rien demandé, ignorez ce message\u00a0: votre mot de passe reste inchangé.\n",
	},
	api.PasswordResetRequestLanguageEn: {
		Subject: "Your Chevet code",
		Text: "Hello,\n\nHere is your code to choose a new password:\n\n%s\n\n" +
			"It is valid for %.0f minutes. Do not share it with anyone, not even Chevet support.\n\n" +
			"If you did not ask for it, ignore this message: your password is unchanged.\n",
	},
}

func (handler *Handler) enqueueResetMail(ctx context.Context, resetID uuid.UUID) error {
	return handler.jobs.Enqueue(ctx, ResetMailTask, resetID)
}

// EnqueueDueResetMails recovers the mails whose task failed or was lost with Redis's data.
func (handler *Handler) EnqueueDueResetMails(ctx context.Context) error {
	var resetIDs []uuid.UUID
	err := handler.database.WithContext(ctx).Model(&passwordReset{}).Where("mail_due_at <= now() AND expires_at > now()").Pluck("id", &resetIDs).Error
	if err != nil {
		return fmt.Errorf("list the due reset mails: %w", err)
	}
	for _, resetID := range resetIDs {
		if err := handler.enqueueResetMail(ctx, resetID); err != nil {
			return err
		}
	}
	return nil
}

// SendResetMail handles ResetMailTask. A repeated task finds the lease taken and does nothing.
func (handler *Handler) SendResetMail(ctx context.Context, resetID uuid.UUID) error {
	now := time.Now()
	reset := passwordReset{ID: resetID}
	result := handler.database.WithContext(ctx).Model(&reset).Clauses(clause.Returning{}).
		Where("mail_due_at <= ? AND expires_at > ?", now, now).Update("mail_due_at", now.Add(resetMailLease))
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	owner, err := findNurseByEmail(ctx, handler.database, reset.Email)
	if err != nil {
		return err
	}
	if owner.ID != uuid.Nil {
		if err := handler.mailNewCode(ctx, reset); err != nil {
			return fmt.Errorf("mail password reset %s: %w", resetID, err)
		}
	}
	return handler.database.WithContext(ctx).Model(&reset).Update("mail_due_at", nil).Error
}

// mailNewCode generates the code here, so that neither PostgreSQL nor Redis ever holds it.
func (handler *Handler) mailNewCode(ctx context.Context, reset passwordReset) error {
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%08d", number)
	if err := handler.database.WithContext(ctx).Model(&reset).Update("code_hash", handler.hashResetCode(code)).Error; err != nil {
		return err
	}
	template := resetMailTemplates[reset.Language]
	text := fmt.Sprintf(template.Text, code, resetLifetime.Minutes())
	return handler.mailSender.Send(ctx, mail.Message{To: reset.Email, Subject: template.Subject, Text: text})
}
