// Package router serves the generated API behind the checks that the OpenAPI file declares.
package router

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/metrics"
)

// A smaller response fits in a few packets, so compressing it only costs CPU time.
const minCompressedBytes = 8 << 10

func init() {
	gin.SetMode(gin.ReleaseMode)
	// Requests are validated against the OpenAPI file; the generated types have no binding tags.
	binding.Validator = nil
}

// Options holds the dependencies of the router.
type Options struct {
	Handlers api.StrictServerInterface
	// Authenticators is keyed by the name of an OpenAPI security scheme.
	Authenticators map[string]identity.Authenticator
	TrustedProxies []string
	CheckReadiness func(context.Context) error
	Logger         *slog.Logger
	Metrics        *metrics.Metrics
	Audit          *audit.Log
}

type router struct {
	Options
	operations map[route]*operation
}

// New returns the handler of the public listener.
func New(options Options) (http.Handler, error) {
	operations, err := loadOperations(options.Authenticators)
	if err != nil {
		return nil, err
	}
	router := &router{Options: options, operations: operations}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	// The probes precede the middleware, which keeps them out of logs and metrics.
	engine.GET("/healthz", reportHealth)
	engine.GET("/readyz", router.reportReadiness)

	engine.Use(
		router.observeRequest,
		setSecurityHeaders,
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes), gzip.WithCustomShouldCompressFn(router.shouldCompress)),
		router.recoverPanic,
	)
	engine.NoRoute(func(ctx *gin.Context) { router.writeError(ctx, apierror.NotFound("no operation has this path")) })
	engine.NoMethod(func(ctx *gin.Context) { router.writeError(ctx, errMethodNotAllowed) })
	router.registerOperations(engine.Group("", router.authenticateRequest, router.validateRequest, auditPathParameters))
	return engine, nil
}

func (router *router) registerOperations(group gin.IRouter) {
	strictHandler := api.NewStrictHandlerWithOptions(router.Handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  router.writeDecodingError,
		HandlerErrorFunc:         router.writeError,
		ResponseErrorHandlerFunc: router.writeError,
	})
	api.RegisterHandlersWithOptions(group, strictHandler, api.GinServerOptions{
		ErrorHandler: func(ctx *gin.Context, err error, _ int) { router.writeDecodingError(ctx, err) },
	})
}

// copyContext gives each handler a context of its own. Gin reuses the original
// for another request, while goroutines of database/sql may still read it.
func copyContext(handle api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx *gin.Context, request any) (any, error) {
		return handle(ctx.Copy(), request)
	}
}

func setSecurityHeaders(ctx *gin.Context) {
	ctx.Header("Cache-Control", "no-store")
	ctx.Header("X-Content-Type-Options", "nosniff")
}

func (router *router) shouldCompress(ctx *gin.Context) bool {
	return router.getOperation(ctx).hasJSONResponse && strings.Contains(ctx.GetHeader("Accept-Encoding"), "gzip")
}

func reportHealth(ctx *gin.Context) {
	ctx.JSON(http.StatusOK, gin.H{"status": "ok"})
}

func (router *router) reportReadiness(ctx *gin.Context) {
	if err := router.CheckReadiness(ctx.Request.Context()); err != nil {
		router.Logger.Warn("not ready", "error", err)
		router.writeError(ctx, errUnavailable)
		return
	}
	reportHealth(ctx)
}
