package claims

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/records"
)

const ingestionConcurrency = 4

// ingestEvents applies the gateway's new events. The cursor moves after a page is applied,
// and applying an event twice changes nothing, so a crash or a second instance is harmless.
func (service *Service) ingestEvents(ctx context.Context) error {
	database := service.database.WithContext(ctx)
	var cursor string
	if err := database.Raw("SELECT value FROM gateway_cursor").Scan(&cursor).Error; err != nil {
		return fmt.Errorf("read the gateway cursor: %w", err)
	}
	for {
		page, err := service.gateway.ListEvents(ctx, cursor)
		if err != nil {
			return err
		}
		if err := service.applyPage(ctx, page); err != nil || page.Cursor == cursor {
			return err
		}
		result := database.Exec("UPDATE gateway_cursor SET value = ? WHERE value = ?", page.Cursor, cursor)
		if result.Error != nil {
			return fmt.Errorf("store gateway cursor %q: %w", page.Cursor, result.Error)
		}
		if isOvertaken := result.RowsAffected == 0; isOvertaken || !page.HasMore {
			return nil
		}
		cursor = page.Cursor
	}
}

func (service *Service) applyPage(ctx context.Context, page gateway.EventPage) error {
	eventsByNurse := map[uuid.UUID][]gateway.Event{}
	for _, event := range page.Events {
		eventsByNurse[event.NurseID] = append(eventsByNurse[event.NurseID], event)
	}
	var knownNurseIDs []uuid.UUID
	err := service.database.WithContext(ctx).Table("nurses").Where("id IN ?", slices.Collect(maps.Keys(eventsByNurse))).Pluck("id", &knownNurseIDs).Error
	if err != nil {
		return fmt.Errorf("find the nurses of %d events: %w", len(page.Events), err)
	}

	var group errgroup.Group
	group.SetLimit(ingestionConcurrency)
	for _, event := range page.InvalidEvents {
		group.Go(func() error { return service.storeInvalidEvent(ctx, event) })
	}
	for nurseID, events := range eventsByNurse {
		group.Go(func() error {
			if !slices.Contains(knownNurseIDs, nurseID) {
				return service.storeUnknownNurseEvents(ctx, events)
			}
			return service.store.Write(ctx, nurseID, func(tx *records.Transaction) error { return applyPayerEvents(tx, events) })
		})
	}
	return group.Wait()
}

func (service *Service) storeUnknownNurseEvents(ctx context.Context, events []gateway.Event) error {
	for _, event := range events {
		content, err := json.Marshal(event)
		if err != nil {
			return fmt.Errorf("encode event %s: %w", event.ID, err)
		}
		reason := fmt.Sprintf("no nurse has id %s", event.NurseID)
		if err := service.storeInvalidEvent(ctx, gateway.InvalidEvent{Content: content, Reason: reason}); err != nil {
			return err
		}
	}
	return nil
}

func (service *Service) storeInvalidEvent(ctx context.Context, event gateway.InvalidEvent) error {
	id := uuid.NewSHA1(uuid.Nil, event.Content)
	err := service.database.WithContext(ctx).
		Exec("INSERT INTO invalid_events (id, content, reason) VALUES (?, ?, ?) ON CONFLICT DO NOTHING", id, []byte(event.Content), event.Reason).Error
	if err != nil {
		return fmt.Errorf("store invalid event %s: %w", id, err)
	}
	service.logger.ErrorContext(ctx, "gateway event stored in invalid_events", "id", id, "reason", event.Reason)
	return nil
}
