package app

type tariffHandlers struct{}

func (app *App) wireTariffs() (tariffHandlers, error) {
	return tariffHandlers{}, nil
}
