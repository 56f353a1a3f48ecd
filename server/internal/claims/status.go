package claims

import (
	"cmp"
	"slices"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/pointers"
	"chevet.fr/server/internal/records"
)

// shareState is where one payer stands with the latest revision that billed it.
type shareState struct {
	revision    int
	billedCents int
	status      api.InvoiceStatus
	// statusEvent is the event that gave the share its status.
	statusEvent api.InvoiceEvent
}

// shareProgress orders a share's statuses: an event never moves a share backwards.
var shareProgress = []api.InvoiceStatus{
	api.InvoiceStatusQueued, api.InvoiceStatusSent, api.InvoiceStatusAcknowledged, api.InvoiceStatusPaid, api.InvoiceStatusRejected,
}

func (claim *invoice) computeShareState(payer api.Payer) shareState {
	payerEvents := slices.DeleteFunc(slices.Clone(claim.Events), func(event api.InvoiceEvent) bool { return pointers.GetValue(event.Payer) != payer })
	state := shareState{status: api.InvoiceStatusQueued}
	for _, event := range payerEvents {
		if event.Type == api.InvoiceEventTypeQueued && event.Revision > state.revision {
			state.revision, state.billedCents = event.Revision, pointers.GetValue(event.AmountCents)
		}
	}
	for _, event := range payerEvents {
		status := getEventStatus(event)
		if event.Revision == state.revision && slices.Index(shareProgress, status) > slices.Index(shareProgress, state.status) {
			state.status, state.statusEvent = status, event
		}
	}
	if state.status == api.InvoiceStatusRejected {
		receivedCents := payerEvents.sumAmounts(api.InvoiceEventTypePaid) + payerEvents.sumAmounts(api.InvoiceEventTypePaidManually)
		// A later revision can change a share without billing its payer again. A draft's share of 0 is not withdrawn yet.
		state.status = claim.resolveRejection(payer, cmp.Or(claim.getShareCents(payer), state.billedCents)-receivedCents)
	}
	return state
}

func getEventStatus(event api.InvoiceEvent) api.InvoiceStatus {
	if event.Type == api.InvoiceEventTypePaidManually {
		return api.InvoiceStatusPaid
	}
	return api.InvoiceStatus(event.Type)
}

// resolveRejection returns the status of a rejected share, which stays rejected only while the nurse expects money.
func (claim *invoice) resolveRejection(payer api.Payer, unpaidCents int) api.InvoiceStatus {
	isWrittenOff := slices.ContainsFunc(claim.WriteOffs, func(writeOff api.WriteOff) bool {
		return writeOff.Payer == payer && writeOff.AmountCents >= unpaidCents
	})
	switch {
	case unpaidCents <= 0:
		return api.InvoiceStatusPaid
	case isWrittenOff:
		return api.InvoiceStatusAcknowledged
	default:
		return api.InvoiceStatusRejected
	}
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

// decodeStatusFields decodes only what computeServerFields reads.
func decodeStatusFields(fields records.Fields) (invoice, error) {
	return records.Decode[invoice](fields.Pick("number", "status", "fundShareCents", "complementaryShareCents", "events", "writeOffs"))
}

// computeServerFields returns the fields that follow from the event log and the write-offs. A draft stays a draft.
func (claim *invoice) computeServerFields() records.Fields {
	rejections := []api.InvoiceRejection{}
	var shareStatuses []api.InvoiceStatus
	for _, payer := range insurers {
		share := claim.computeShareState(payer)
		if share.billedCents == 0 {
			continue
		}
		shareStatuses = append(shareStatuses, share.status)
		if share.status == api.InvoiceStatusRejected {
			rejections = append(rejections, api.InvoiceRejection{
				Payer: payer, Revision: share.revision, RejectCode: pointers.GetValue(share.statusEvent.RejectCode), RejectText: share.statusEvent.RejectText,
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
		"paidCents":  claim.Events.sumAmounts(api.InvoiceEventTypePaid),
		"paidOn":     claim.Events.findLatestPaymentDate(),
	}
}
