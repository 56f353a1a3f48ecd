package app

import (
	"time"

	"chevet.fr/server/internal/accounts"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/jobs"
)

type accountHandlers struct{ *accounts.Handler }

func (app *App) wireAccounts() (accountHandlers, error) {
	settings, err := config.Parse[accounts.Settings](app.environment)
	if err != nil {
		return accountHandlers{}, err
	}
	handler, err := accounts.NewHandler(accounts.Dependencies{
		Settings: settings,
		Secret:   app.Config.JWTSecret,
		Database: app.Database,
		Limiter:  app.Limiter,
		Jobs:     app.Jobs,
		Logger:   app.Logger,
	})
	if err != nil {
		return accountHandlers{}, err
	}
	app.authenticators["nurseToken"] = handler.AuthenticateNurse
	jobs.HandleTask(app.Jobs, accounts.ResetMailTask, handler.SendResetMail)
	app.Jobs.Schedule("accounts:enqueue_due_reset_mails", 5*time.Second, handler.EnqueueDueResetMails)
	app.Jobs.Schedule("accounts:delete_expired", time.Hour, handler.DeleteExpired)
	return accountHandlers{handler}, nil
}
