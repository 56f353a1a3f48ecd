package claims

import (
	"fmt"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// checkPaymentChange lets a phone write a patient's payments only.
func checkPaymentChange(_ *records.Transaction, change *records.Change) error {
	for _, payment := range []records.Fields{change.Stored, change.Proposed} {
		if payment == nil || (payment.String("payer") == string(api.PayerPatient) && payment["remittanceId"] == nil) {
			continue
		}
		if change.Operation == records.Restore {
			// The gateway lists the remittance again, since the event cursor was restored too.
			return records.ErrDiscard
		}
		return records.Refuse("server_owned", "payer", fmt.Sprintf("payment %s is not a patient's, so only a remittance can write it", change.RecordID))
	}
	if change.Proposed == nil {
		return nil
	}
	if change.Proposed["invoiceId"] == nil {
		return records.Refuse("invalid_field", "invoiceId", "invoiceId is null; a patient's payment needs an invoice")
	}
	if amountCents := change.Proposed.Int("amountCents"); amountCents <= 0 {
		return records.Refuse("invalid_field", "amountCents", fmt.Sprintf("amountCents is %d; expected a positive amount", amountCents))
	}
	return nil
}

// checkRemittanceChange lets a phone update a remittance, where only reconciledOn is writable.
func checkRemittanceChange(_ *records.Transaction, change *records.Change) error {
	if change.Stored == nil || change.Proposed == nil {
		return records.Refuse("server_owned", "id", fmt.Sprintf("a phone cannot create or delete remittance %s", change.RecordID))
	}
	return nil
}
