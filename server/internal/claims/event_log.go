package claims

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/pointers"
	"chevet.fr/server/internal/records"
)

// eventLog is an invoice's history. What is computed from it depends neither on
// the order of the events nor on their repetition.
type eventLog []api.InvoiceEvent

// newServerEvent returns an event whose id is the same each time that the server records that fact.
func newServerEvent(eventType api.InvoiceEventType, revision int, payer api.Payer) api.InvoiceEvent {
	return api.InvoiceEvent{
		ID:         fmt.Sprintf("%s:%d:%s", eventType, revision, payer),
		Type:       eventType,
		Revision:   revision,
		Payer:      &payer,
		OccurredAt: time.Now(),
	}
}

// addEvents skips the events whose id the log already holds.
func (log *eventLog) addEvents(events ...api.InvoiceEvent) {
	for _, event := range events {
		if !slices.ContainsFunc(*log, func(logged api.InvoiceEvent) bool { return logged.ID == event.ID }) {
			event.OccurredAt = event.OccurredAt.UTC().Truncate(time.Millisecond)
			*log = append(*log, event)
		}
	}
}

func (log *eventLog) removeEvent(eventID string) {
	*log = slices.DeleteFunc(*log, func(event api.InvoiceEvent) bool { return event.ID == eventID })
}

func (log *eventLog) sumAmounts(eventType api.InvoiceEventType) (totalCents int) {
	for _, event := range *log {
		if event.Type == eventType {
			totalCents += pointers.GetValue(event.AmountCents)
		}
	}
	return totalCents
}

func (log *eventLog) findLatestPaymentDate() *types.Date {
	var latest *types.Date
	for _, event := range *log {
		if event.PaidOn != nil && pointers.GetValue(event.AmountCents) >= 0 && (latest == nil || event.PaidOn.After(latest.Time)) {
			latest = event.PaidOn
		}
	}
	return latest
}

// appendInvoiceEvents adds events to an invoice's log and recomputes its status. A repeat writes nothing.
func appendInvoiceEvents(tx *records.Transaction, invoiceID uuid.UUID, events ...api.InvoiceEvent) error {
	fields, isFound, err := tx.Find(api.EntityNameInvoice, invoiceID)
	if err != nil {
		return err
	}
	if !isFound {
		return fmt.Errorf("numbered invoice %s does not exist", invoiceID)
	}
	claim, err := decodeStatusFields(fields)
	if err != nil {
		return err
	}
	eventCount := len(claim.Events)
	if claim.Events.addEvents(events...); len(claim.Events) == eventCount {
		return nil
	}
	return tx.Update(api.EntityNameInvoice, invoiceID, claim.computeServerFields())
}
