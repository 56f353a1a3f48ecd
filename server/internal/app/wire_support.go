package app

import (
	"chevet.fr/server/internal/ads"
	"chevet.fr/server/internal/agents"
	"chevet.fr/server/internal/content"
)

// The aliases give the embedded fields distinct names.
type (
	adHandler      = ads.Handler
	agentHandler   = agents.Handler
	contentHandler = content.Handler
)

type supportHandlers struct {
	*adHandler
	*agentHandler
	*contentHandler
}

func (app *App) wireSupport() (supportHandlers, error) {
	handlers := supportHandlers{
		adHandler:      ads.NewHandler(app.Database),
		agentHandler:   agents.NewHandler(app.Database, app.Limiter, app.Config.JWTSecret),
		contentHandler: content.NewHandler(app.Database, app.Limiter),
	}
	app.authenticators["agentToken"] = handlers.AuthenticateAgent
	app.addCommand("create-agent", "EMAIL NAME: create an agent, or reset one. Reads the password from standard input.", handlers.RunCreateCommand)
	app.addCommand("disable-agent", "EMAIL: refuse an agent's sign-ins and tokens.", handlers.RunDisableCommand)
	return handlers, nil
}
