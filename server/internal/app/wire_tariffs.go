package app

import "chevet.fr/server/internal/tariffs"

type tariffHandlers struct{ *tariffs.Handler }

func (app *App) wireTariffs() (tariffHandlers, error) {
	store, err := tariffs.NewStore(app.Database)
	if err != nil {
		return tariffHandlers{}, err
	}
	return tariffHandlers{tariffs.NewHandler(store)}, nil
}
