package app

type supportHandlers struct{}

func (app *App) wireSupport() (supportHandlers, error) {
	return supportHandlers{}, nil
}
