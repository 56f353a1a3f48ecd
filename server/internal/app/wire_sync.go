package app

import (
	"context"
	"fmt"
	"io"
	"time"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/mergerules"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/signals"
	"chevet.fr/server/internal/syncapi"
)

// syncServices holds what wireSync creates for the other areas.
type syncServices struct {
	Records *records.Store
	Signals *signals.Hub
}

type syncHandlers struct {
	*syncapi.Handler
	*signals.Hub
}

func (app *App) wireSync() (syncHandlers, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return syncHandlers{}, err
	}
	app.Signals = signals.NewHub(app.Redis, app.Config.RedisNamespace, app.Logger)
	if app.Records, err = records.NewStore(app.Database, document, app.Signals); err != nil {
		return syncHandlers{}, err
	}
	mergerules.Register(app.Records)
	app.addWorker(app.Signals.Run)
	app.Jobs.Schedule("mutation_outcomes:delete_expired", time.Hour, app.Records.DeleteExpiredOutcomes)
	app.addCommand("restore", "After loading a backup, and before serving: make phones offer their records again.", app.runRestoreCommand)
	return syncHandlers{syncapi.NewHandler(app.Database, app.Records), app.Signals}, nil
}

func (app *App) runRestoreCommand(ctx context.Context, args []string, _ io.Reader, stdout io.Writer) error {
	if len(args) > 0 {
		return fmt.Errorf("restore takes no arguments, received %q; load the backup with pg_restore first", args)
	}
	if err := app.Records.MarkRestored(ctx); err != nil {
		return err
	}
	_, err := fmt.Fprintln(stdout, "Started a new epoch. Phones will offer their records at their next sync.")
	return err
}
