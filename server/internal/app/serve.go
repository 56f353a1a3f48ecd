package app

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"chevet.fr/server/internal/router"
)

const (
	readHeaderTimeout = 10 * time.Second
	// A photo on a weak mobile connection takes minutes.
	transferTimeout  = 3 * time.Minute
	idleTimeout      = 2 * time.Minute
	drainTimeout     = 20 * time.Second
	readinessTimeout = 3 * time.Second
	maxHeaderBytes   = 16 << 10
)

// addWorker registers a function that runs during Serve and returns when its context ends.
func (app *App) addWorker(run func(context.Context)) {
	app.workers = append(app.workers, run)
}

func (app *App) runServeCommand(ctx context.Context, _ []string, _ io.Reader, _ io.Writer) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", app.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return app.Serve(ctx, listener)
}

// Serve answers requests and runs the background work until ctx ends. It then
// fails readiness, drains the requests in progress and stops the background work.
func (app *App) Serve(ctx context.Context, listener net.Listener) error {
	handler, err := router.New(router.Options{
		Handlers:       app.handlers,
		Authenticators: app.authenticators,
		TrustedProxies: app.Config.TrustedProxies,
		CheckReadiness: app.checkReadiness,
		Logger:         app.Logger,
		Metrics:        app.metrics,
		Audit:          app.Audit,
	})
	if err != nil {
		return err
	}

	group, stopContext := errgroup.WithContext(ctx)
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	defer stopBackground()
	app.startBackgroundWork(backgroundContext, group)

	server := app.newHTTPServer(handler)
	group.Go(func() error { return ignoreServerClosed(server.Serve(listener)) })
	group.Go(func() error {
		<-stopContext.Done()
		defer stopBackground()
		return app.drainRequests(backgroundContext, server)
	})
	app.Logger.Info("listening", "address", listener.Addr().String())
	return group.Wait()
}

func (app *App) startBackgroundWork(ctx context.Context, group *errgroup.Group) {
	group.Go(func() error { return app.Jobs.Run(ctx) })
	for _, run := range app.workers {
		group.Go(func() error {
			run(ctx)
			return nil
		})
	}
	if app.Config.MetricsAddress != "" {
		group.Go(func() error { return app.serveMetrics(ctx) })
	}
}

// serveMetrics uses a listener of its own, so that the public one never exposes metrics.
func (app *App) serveMetrics(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", app.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	server := app.newHTTPServer(app.metrics.NewHandler())
	context.AfterFunc(ctx, func() { _ = server.Close() })
	app.Logger.Info("serving metrics", "metrics_address", listener.Addr().String())
	return ignoreServerClosed(server.Serve(listener))
}

func (app *App) drainRequests(ctx context.Context, server *http.Server) error {
	app.isDraining.Store(true)
	app.Logger.Info("draining")
	// The load balancer needs this time to see the failing readiness probe.
	time.Sleep(app.Config.ShutdownDelay)

	timeoutContext, cancel := context.WithTimeout(ctx, drainTimeout)
	defer cancel()
	if err := server.Shutdown(timeoutContext); err != nil {
		return errors.Join(fmt.Errorf("drain requests within %s: %w", drainTimeout, err), server.Close())
	}
	return nil
}

// checkReadiness ignores Redis: without it requests succeed, and only jobs and signals are delayed.
func (app *App) checkReadiness(ctx context.Context) error {
	if app.isDraining.Load() {
		return errors.New("the instance is draining")
	}
	timeoutContext, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return app.pool.PingContext(timeoutContext)
}

func (app *App) newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(app.Logger.Handler(), slog.LevelWarn),
	}
}

func ignoreServerClosed(err error) error {
	if errors.Is(err, http.ErrServerClosed) {
		return nil
	}
	return err
}
