package router

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/identity"
)

// observeRequest logs, measures and audits a request. It names the operation
// and never the URL, headers or body, which may hold patient data or a token.
func (router *router) observeRequest(ctx *gin.Context) {
	startedAt := time.Now()
	event := audit.Event{Action: router.getOperation(ctx).id, ClientAddress: ctx.ClientIP()}
	ctx.Request = ctx.Request.WithContext(audit.WithEvent(ctx.Request.Context(), &event))

	ctx.Next()

	duration := time.Since(startedAt)
	event.Status = ctx.Writer.Status()
	if principal := identity.GetPrincipal(ctx.Request.Context()); principal.ID != uuid.Nil {
		event.ActorID, event.SessionID = principal.ID, &principal.SessionID
	}
	attributes := []slog.Attr{
		slog.String("operation", event.Action),
		slog.Int("status", event.Status),
		slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if event.ActorID != uuid.Nil {
		router.Audit.Record(event)
		attributes = append(attributes, slog.String("actor_id", event.ActorID.String()))
	}
	router.Metrics.ObserveRequest(event.Action, event.Status, duration)
	router.Logger.LogAttrs(ctx.Request.Context(), slog.LevelInfo, "request", attributes...)
}

// auditPathParameters runs after validation, so that only well-formed ids are stored.
func auditPathParameters(ctx *gin.Context) {
	for _, parameter := range ctx.Params {
		audit.AddResourceIDs(ctx.Request.Context(), parameter.Value)
	}
}
