package app

import (
	"time"

	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/photos"
)

type photoHandlers struct{ *photos.Handler }

func (app *App) wirePhotos() (photoHandlers, error) {
	settings, err := config.Parse[photos.Settings](app.environment)
	if err != nil {
		return photoHandlers{}, err
	}
	if app.photos, err = photos.NewStore(settings, app.Database, app.Records, app.Logger); err != nil {
		return photoHandlers{}, err
	}
	app.Jobs.Schedule("photos:run_pending_cleanups", 10*time.Minute, app.photos.RunPendingCleanups)
	return photoHandlers{photos.NewHandler(app.photos)}, nil
}
