package app

type claimHandlers struct{}

func (app *App) wireClaims() (claimHandlers, error) {
	return claimHandlers{}, nil
}
