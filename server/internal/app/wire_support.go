package app

import (
	"chevet.fr/server/internal/ads"
	"chevet.fr/server/internal/agents"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/content"
	"chevet.fr/server/internal/support"
	"chevet.fr/server/internal/tariffs"
)

// The aliases give the embedded fields distinct names.
type (
	adHandler      = ads.Handler
	agentHandler   = agents.Handler
	contentHandler = content.Handler
	ticketHandler  = support.Handler
)

type supportHandlers struct {
	*adHandler
	*agentHandler
	*contentHandler
	*ticketHandler
	agents.TariffPublisher
}

func (app *App) wireSupport() (supportHandlers, error) {
	settings, err := config.Parse[support.Settings](app.environment)
	if err != nil {
		return supportHandlers{}, err
	}
	tickets, err := support.NewHandler(support.Dependencies{
		Settings: settings,
		Database: app.Database,
		Records:  app.Records,
		Signals:  app.Signals,
		Limiter:  app.Limiter,
	})
	if err != nil {
		return supportHandlers{}, err
	}
	tariffStore, err := tariffs.NewStore(app.Database)
	if err != nil {
		return supportHandlers{}, err
	}
	handlers := supportHandlers{
		adHandler:       ads.NewHandler(app.Database),
		agentHandler:    agents.NewHandler(app.Database, app.Limiter, app.Config.JWTSecret),
		contentHandler:  content.NewHandler(app.Database, app.Limiter),
		ticketHandler:   tickets,
		TariffPublisher: agents.TariffPublisher{Store: tariffStore},
	}
	app.authenticators["agentToken"] = handlers.AuthenticateAgent
	app.addCommand("create-agent", "EMAIL NAME: create an agent, or reset one. Reads the password from standard input.", handlers.RunCreateCommand)
	app.addCommand("disable-agent", "EMAIL: refuse an agent's sign-ins and tokens.", handlers.RunDisableCommand)
	return handlers, nil
}
