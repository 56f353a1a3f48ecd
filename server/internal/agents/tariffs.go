package agents

import (
	"context"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/tariffs"
)

// TariffPublisher serves /agent/tariffs.
type TariffPublisher struct {
	Store *tariffs.Store
}

// PublishTariff adds a version, and records in the audit log which agent did.
func (publisher TariffPublisher) PublishTariff(ctx context.Context, request api.PublishTariffRequestObject) (api.PublishTariffResponseObject, error) {
	audit.AddResourceIDs(ctx, request.Body.Version)
	return api.PublishTariff204Response{}, publisher.Store.Publish(ctx, *request.Body)
}
