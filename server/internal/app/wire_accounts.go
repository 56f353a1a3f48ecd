package app

import (
	"chevet.fr/server/internal/accounts"
	"chevet.fr/server/internal/config"
)

type accountHandlers struct{ *accounts.Handler }

func (app *App) wireAccounts() (accountHandlers, error) {
	settings, err := config.Parse[accounts.Settings](app.environment)
	if err != nil {
		return accountHandlers{}, err
	}
	handler := accounts.NewHandler(accounts.Dependencies{
		Settings: settings,
		Secret:   app.Config.JWTSecret,
		Database: app.Database,
		Limiter:  app.Limiter,
	})
	app.authenticators["nurseToken"] = handler.AuthenticateNurse
	return accountHandlers{handler}, nil
}
