package app

import (
	"context"
	"time"

	"chevet.fr/server/internal/config"
)

// handlers implements api.StrictServerInterface with the methods of every area.
type handlers struct {
	accountHandlers
	syncHandlers
	claimHandlers
	photoHandlers
	tariffHandlers
	supportHandlers
	accountDeletionHandlers
}

func (app *App) wireAreas() (err error) {
	if err = app.wireCore(); err != nil {
		return err
	}
	if app.handlers.accountHandlers, err = app.wireAccounts(); err != nil {
		return err
	}
	// The areas after this one use syncServices.
	if app.handlers.syncHandlers, err = app.wireSync(); err != nil {
		return err
	}
	if app.handlers.claimHandlers, err = app.wireClaims(); err != nil {
		return err
	}
	if app.handlers.photoHandlers, err = app.wirePhotos(); err != nil {
		return err
	}
	app.handlers.accountDeletionHandlers = app.wireAccountDeletion()
	if app.handlers.tariffHandlers, err = app.wireTariffs(); err != nil {
		return err
	}
	app.handlers.supportHandlers, err = app.wireSupport()
	return err
}

type auditSettings struct {
	Retention time.Duration `env:"AUDIT_RETENTION" envDefault:"8760h"`
}

func (app *App) wireCore() error {
	settings, err := config.Parse[auditSettings](app.environment)
	if err != nil {
		return err
	}
	app.addCommand("serve", "Serve the API and run the background jobs.", app.runServeCommand)
	app.Jobs.Schedule("audit:flush", time.Second, app.Audit.Flush)
	app.Jobs.Schedule("audit:delete_expired", time.Hour, func(ctx context.Context) error {
		return app.Audit.DeleteBefore(ctx, time.Now().Add(-settings.Retention))
	})
	app.Jobs.Schedule("rate_limits:delete_expired", time.Hour, app.Limiter.DeleteExpired)
	return nil
}
