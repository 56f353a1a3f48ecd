package audit

import (
	"context"

	"github.com/google/uuid"
)

type eventKey struct{}

// WithEvent returns a context in which handlers can complete the request's event.
func WithEvent(ctx context.Context, event *Event) context.Context {
	return context.WithValue(ctx, eventKey{}, event)
}

// SetActor attributes a public request, such as a sign-in, to an account.
func SetActor(ctx context.Context, actorID uuid.UUID) {
	if event, isRequest := ctx.Value(eventKey{}).(*Event); isRequest {
		event.ActorID = actorID
	}
}

// AddResourceIDs names what the request accessed, besides its path parameters.
func AddResourceIDs(ctx context.Context, resourceIDs ...string) {
	if event, isRequest := ctx.Value(eventKey{}).(*Event); isRequest {
		event.ResourceIDs = append(event.ResourceIDs, resourceIDs...)
	}
}
