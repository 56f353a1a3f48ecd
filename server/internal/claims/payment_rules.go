package claims

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// applyPaymentRules lets a phone write direct payments and assign unmatched ones, and keeps their invoices' logs in step.
func applyPaymentRules(tx *records.Transaction, change *records.Change) error {
	if err := checkPaymentChange(change); err != nil {
		return err
	}
	if err := logManualPayment(tx, change.Stored.ID("invoiceId"), change.RecordID, nil); err != nil {
		return err
	}
	return logManualPayment(tx, change.Proposed.ID("invoiceId"), change.RecordID, change.Proposed)
}

func checkPaymentChange(change *records.Change) error {
	isRemitted := change.Stored["remittanceId"] != nil || change.Proposed["remittanceId"] != nil
	amountCents := change.Proposed.Int("amountCents")
	switch {
	case isAssignment(change):
		return nil
	case isRemitted && change.Operation == records.Restore:
		// The gateway lists the remittance again, since the event cursor was restored too.
		return records.ErrDiscard
	case isRemitted:
		return records.Refuse("server_owned", "remittanceId", fmt.Sprintf("payment %s has a remittanceId, so only the server can write it", change.RecordID))
	case change.Proposed != nil && amountCents <= 0:
		return records.Refuse("invalid_field", "amountCents", fmt.Sprintf("amountCents is %d; expected a positive amount", amountCents))
	default:
		return nil
	}
}

// isAssignment is true when change edits only the invoiceId of a payment that the server did not match.
func isAssignment(change *records.Change) bool {
	return change.Stored["isMatched"] == false && change.Proposed.Equal(change.Stored.With(change.Proposed.Pick("invoiceId")))
}

// logManualPayment replaces the event of paymentID in the invoice's log, so that an insurer that has paid
// is not billed again. A nil payment, or a patient's, leaves no event.
func logManualPayment(tx *records.Transaction, invoiceID, paymentID uuid.UUID, payment records.Fields) error {
	fields, _, err := tx.Find(api.EntityNameInvoice, invoiceID)
	if err != nil || fields["number"] == nil {
		return err
	}
	claim, err := decodeStatusFields(fields)
	if err != nil {
		return err
	}
	eventID := fmt.Sprintf("%s:%s", api.InvoiceEventTypePaidManually, paymentID)
	claim.Events.removeEvent(eventID)
	if payer := api.Payer(payment.String("payer")); slices.Contains(insurers, payer) {
		// The revision of a share that was never billed is 0.
		event := newServerEvent(api.InvoiceEventTypePaidManually, max(claim.computeShareState(payer).revision, 1), payer)
		event.ID, event.AmountCents = eventID, new(payment.Int("amountCents"))
		claim.Events.addEvents(event)
	}
	return tx.Update(api.EntityNameInvoice, invoiceID, claim.computeServerFields())
}

// checkRemittanceChange lets a phone update a remittance, where only reconciledOn is writable.
func checkRemittanceChange(_ *records.Transaction, change *records.Change) error {
	if change.Stored == nil || change.Proposed == nil {
		return records.Refuse("server_owned", "id", fmt.Sprintf("a phone cannot create or delete remittance %s", change.RecordID))
	}
	return nil
}
