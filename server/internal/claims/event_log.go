package claims

import (
	"fmt"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"chevet.fr/server/api"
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

// shareState is where one payer stands with the latest revision that billed it.
type shareState struct {
	revision      int
	billedCents   int
	receivedCents int
	status        api.InvoiceStatus
	// statusEvent is the event that gave the share its status.
	statusEvent api.InvoiceEvent
}

// shareProgress orders a share's statuses: an event never moves a share backwards.
var shareProgress = []api.InvoiceStatus{
	api.InvoiceStatusQueued, api.InvoiceStatusSent, api.InvoiceStatusAcknowledged, api.InvoiceStatusPaid, api.InvoiceStatusRejected,
}

func (log *eventLog) computeShareState(payer api.Payer) shareState {
	payerEvents := slices.DeleteFunc(slices.Clone(*log), func(event api.InvoiceEvent) bool { return event.Payer == nil || *event.Payer != payer })
	state := shareState{status: api.InvoiceStatusQueued}
	for _, event := range payerEvents {
		if event.Type == api.InvoiceEventTypeQueued && event.Revision > state.revision {
			state.revision, state.billedCents = event.Revision, getValue(event.AmountCents)
		}
		if event.Type == api.InvoiceEventTypePaid {
			state.receivedCents += getValue(event.AmountCents)
		}
	}
	for _, event := range payerEvents {
		status := api.InvoiceStatus(event.Type)
		if event.Revision == state.revision && slices.Index(shareProgress, status) > slices.Index(shareProgress, state.status) {
			state.status, state.statusEvent = status, event
		}
	}
	// A payer that has paid in full has nothing left to reject, as when its code means "already paid".
	if state.status == api.InvoiceStatusRejected && state.receivedCents >= state.billedCents {
		state.status = api.InvoiceStatusPaid
	}
	return state
}

func (log *eventLog) findLatestPaymentDate() *types.Date {
	var latest *types.Date
	for _, event := range *log {
		if event.PaidOn != nil && getValue(event.AmountCents) >= 0 && (latest == nil || event.PaidOn.After(latest.Time)) {
			latest = event.PaidOn
		}
	}
	return latest
}

// statusPrecedence picks the invoice's status among those of its shares.
var statusPrecedence = []api.InvoiceStatus{
	api.InvoiceStatusRejected, api.InvoiceStatusQueued, api.InvoiceStatusPaid, api.InvoiceStatusAcknowledged, api.InvoiceStatusSent,
}

func selectInvoiceStatus(shareStatuses []api.InvoiceStatus) api.InvoiceStatus {
	for _, status := range statusPrecedence {
		if slices.Contains(shareStatuses, status) {
			return status
		}
	}
	// No insurer is billed, so none owes anything.
	return api.InvoiceStatusPaid
}

// computeServerFields returns the fields that follow from the event log. A draft stays a draft.
func (claim *invoice) computeServerFields() records.Fields {
	rejections := []api.InvoiceRejection{}
	var shareStatuses []api.InvoiceStatus
	paidCents := 0
	for _, payer := range insurers {
		share := claim.Events.computeShareState(payer)
		paidCents += share.receivedCents
		if share.billedCents == 0 {
			continue
		}
		shareStatuses = append(shareStatuses, share.status)
		if share.status == api.InvoiceStatusRejected {
			rejections = append(rejections, api.InvoiceRejection{
				Payer: payer, Revision: share.revision, RejectCode: getValue(share.statusEvent.RejectCode), RejectText: share.statusEvent.RejectText,
			})
		}
	}
	status := claim.Status
	if status != api.InvoiceStatusDraft {
		status = selectInvoiceStatus(shareStatuses)
	}
	return records.Fields{
		"number":     claim.Number,
		"status":     string(status),
		"events":     append(eventLog{}, claim.Events...),
		"rejections": rejections,
		"paidCents":  paidCents,
		"paidOn":     claim.Events.findLatestPaymentDate(),
	}
}

// getValue returns the zero value for a nil pointer.
func getValue[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
