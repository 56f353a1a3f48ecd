package app

type photoHandlers struct{}

func (app *App) wirePhotos() (photoHandlers, error) {
	return photoHandlers{}, nil
}
