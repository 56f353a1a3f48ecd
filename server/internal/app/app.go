// Package app wires the server's packages together. Each area has its own wire_*.go file.
package app

import (
	"context"
	"database/sql"
	"errors"
	"io"
	"log/slog"
	"sync/atomic"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/database"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/jobs"
	"chevet.fr/server/internal/logging"
	"chevet.fr/server/internal/metrics"
	"chevet.fr/server/internal/photos"
	"chevet.fr/server/internal/ratelimit"
)

// App is one instance of the server.
type App struct {
	Config   config.Config
	Logger   *slog.Logger
	Database *gorm.DB
	Redis    *redis.Client
	Jobs     *jobs.Runner
	Limiter  *ratelimit.Limiter
	Audit    *audit.Log
	syncServices

	environment    config.Environment
	pool           *sql.DB
	metrics        *metrics.Metrics
	photos         *photos.Store
	handlers       handlers
	authenticators map[string]identity.Authenticator
	commands       map[string]command
	workers        []func(context.Context)
	isDraining     atomic.Bool
}

// New reads the settings, connects to PostgreSQL, wires every area and migrates the database.
func New(ctx context.Context, environment config.Environment, logOutput io.Writer) (*App, error) {
	settings, err := config.Load(environment)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("REDIS_URL is not a valid Redis URL")
	}
	// By default go-redis ignores deadlines, so a stalled Redis would stall requests.
	redisOptions.ContextTimeoutEnabled = true
	pool, err := database.OpenPool(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	app := &App{
		Config:         settings,
		Logger:         logging.NewLogger(logOutput, settings.LogLevel),
		Redis:          redis.NewClient(redisOptions),
		environment:    environment,
		pool:           pool,
		metrics:        metrics.New(pool),
		authenticators: map[string]identity.Authenticator{},
		commands:       map[string]command{},
	}
	if err := app.initialize(ctx); err != nil {
		return nil, errors.Join(err, app.closeConnections())
	}
	return app, nil
}

func (app *App) initialize(ctx context.Context) (err error) {
	if app.Database, err = database.OpenGORM(app.pool); err != nil {
		return err
	}
	app.Jobs = jobs.NewRunner(app.Redis, app.Config.RedisNamespace, app.Logger, app.metrics.ObserveJob)
	app.Limiter = ratelimit.NewLimiter(app.Database)
	app.Audit = audit.NewLog(app.Database, app.Logger)
	if err := app.wireAreas(); err != nil {
		return err
	}
	return database.Migrate(ctx, app.pool)
}

// Close stores the last audit events and closes the connections.
func (app *App) Close() error {
	return errors.Join(app.Audit.Flush(context.Background()), app.closeConnections())
}

func (app *App) closeConnections() error {
	return errors.Join(app.Redis.Close(), app.pool.Close())
}
