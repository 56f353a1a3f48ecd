package app

import "chevet.fr/server/internal/accountdeletion"

type accountDeletionHandlers struct{ *accountdeletion.Handler }

func (app *App) wireAccountDeletion() accountDeletionHandlers {
	return accountDeletionHandlers{accountdeletion.NewHandler(app.handlers.accountHandlers.Handler, app.Records, app.photos)}
}
