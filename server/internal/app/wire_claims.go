package app

import (
	"chevet.fr/server/internal/claims"
	"chevet.fr/server/internal/config"
)

type claimHandlers struct{ *claims.Handler }

func (app *App) wireClaims() (claimHandlers, error) {
	settings, err := config.Parse[claims.Settings](app.environment)
	if err != nil {
		return claimHandlers{}, err
	}
	service, err := claims.NewService(settings, app.Database, app.Records, app.Jobs, app.Logger)
	if err != nil {
		return claimHandlers{}, err
	}
	return claimHandlers{claims.NewHandler(service, app.Limiter)}, nil
}
