package gateway

import (
	"encoding/json"
	"fmt"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/validation"
)

// decodeMessage checks body against the contract's schema named schemaName, then decodes it.
func decodeMessage[Message any](schemaName string, body []byte) (Message, error) {
	var message Message
	contract, err := api.LoadGatewayDocument()
	if err != nil {
		return message, err
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return message, err
	}
	if failure := validation.ValidateValue(contract.Components.Schemas[schemaName].Value, value); failure != nil {
		// Not wrapped: an *apierror.Error would be shown to the phone as its own fault.
		return message, fmt.Errorf("invalid %s: %s", schemaName, failure.Message)
	}
	err = json.Unmarshal(body, &message)
	return message, err
}

func decodeResponse[Message any](schemaName string, body []byte) (Message, error) {
	message, err := decodeMessage[Message](schemaName, body)
	if err != nil {
		return message, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return message, nil
}

// decodeEventPage checks each event separately, so that an invalid one does not block the stream.
func decodeEventPage(body []byte) (EventPage, error) {
	var encodedPage struct {
		Events  []json.RawMessage `json:"events"`
		Cursor  *string           `json:"cursor"`
		HasMore bool              `json:"hasMore"`
	}
	if err := json.Unmarshal(body, &encodedPage); err != nil {
		return EventPage{}, fmt.Errorf("%w: decode a page of events: %w", ErrUnavailable, err)
	}
	if encodedPage.Cursor == nil {
		// Storing an empty cursor would replay every event.
		return EventPage{}, fmt.Errorf("%w: a page of events has no cursor", ErrUnavailable)
	}
	page := EventPage{Cursor: *encodedPage.Cursor, HasMore: encodedPage.HasMore}
	for _, content := range encodedPage.Events {
		if event, err := decodeMessage[Event]("Event", content); err != nil {
			page.InvalidEvents = append(page.InvalidEvents, InvalidEvent{Content: content, Reason: err.Error()})
		} else {
			page.Events = append(page.Events, event)
		}
	}
	return page, nil
}
