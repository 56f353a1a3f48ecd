package app

// syncServices holds what wireSync creates for the other areas.
type syncServices struct{}

type syncHandlers struct{}

func (app *App) wireSync() (syncHandlers, error) {
	return syncHandlers{}, nil
}
