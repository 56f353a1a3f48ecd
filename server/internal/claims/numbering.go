package claims

import (
	"encoding/json"
	"fmt"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/records"
)

// addQueuedEvents records whom the revision bills: a payer that rejected its share or had none.
// A payer that is still processing or has paid is not billed again; a share that fell to 0 is withdrawn.
func (claim *invoice) addQueuedEvents() {
	for _, payer := range insurers {
		state := claim.computeShareState(payer)
		shareCents := claim.getShareCents(payer)
		if state.status == api.InvoiceStatusRejected || (state.billedCents == 0) != (shareCents == 0) {
			event := newServerEvent(api.InvoiceEventTypeQueued, claim.Revision, payer)
			event.AmountCents = &shareCents
			claim.Events.addEvents(event)
		}
	}
}

// listQueuedShares returns the shares of the current revision that the gateway has not taken yet.
func (claim *invoice) listQueuedShares() []gateway.Share {
	var shares []gateway.Share
	for _, payer := range insurers {
		state := claim.computeShareState(payer)
		if state.revision == claim.Revision && state.billedCents > 0 && state.status == api.InvoiceStatusQueued {
			shares = append(shares, gateway.Share{Payer: payer, AmountCents: state.billedCents})
		}
	}
	return shares
}

// encodeSubmission returns nil when the revision bills no one. The number is added at delivery.
func encodeSubmission(tx *records.Transaction, claim invoice) (*string, error) {
	shares := claim.listQueuedShares()
	if len(shares) == 0 {
		return nil, nil
	}
	profile, _, err := tx.Find(api.EntityNameProfile, tx.NurseID)
	if err != nil {
		return nil, err
	}
	content, err := json.Marshal(gateway.Submission{
		NurseID:        tx.NurseID,
		Revision:       claim.Revision,
		InvoiceID:      claim.ID,
		ProfessionalID: profile.String("professionalId"),
		BillingID:      profile.String("billingId"),
		Mode:           claim.Mode,
		TotalCents:     claim.TotalCents,
		Shares:         shares,
		Patient:        claim.Patient,
		Prescriptions:  claim.Prescriptions,
		Lines:          claim.listBilledLines(),
	})
	return new(string(content)), err
}

// registerStatement takes one round trip per claim. It writes nothing and returns no row if another
// invoice bills one of the items. The nurse's version lock makes max(number) + 1 safe.
const registerStatement = `
WITH conflicts AS (
	SELECT FROM unnest(CAST(@itemIDs AS uuid[])) requested_id
	WHERE (SELECT invoice_id FROM billed_items WHERE nurse_id = @nurseID AND item_id = requested_id) <> @invoiceID
), existing AS (
	SELECT number FROM invoice_numbers WHERE nurse_id = @nurseID AND invoice_id = @invoiceID
), assigned AS (
	INSERT INTO invoice_numbers (nurse_id, number, invoice_id)
	SELECT @nurseID, (SELECT coalesce(max(number), 0) + 1 FROM invoice_numbers WHERE nurse_id = @nurseID), @invoiceID
	WHERE NOT EXISTS (TABLE conflicts) AND NOT EXISTS (TABLE existing)
	RETURNING number
), numbered AS (
	SELECT number, false AS is_new FROM existing WHERE NOT EXISTS (TABLE conflicts)
	UNION ALL
	SELECT number, true FROM assigned
), items AS (
	INSERT INTO billed_items (nurse_id, item_id, invoice_id)
	SELECT @nurseID, unnest(CAST(@itemIDs AS uuid[])), @invoiceID FROM numbered
	ON CONFLICT DO NOTHING
), submission AS (
	INSERT INTO submissions (nurse_id, number, revision, content, due_at)
	SELECT @nurseID, number, @revision, CAST(@content AS json), now() + make_interval(secs => @dueSeconds)
	FROM numbered WHERE @hasContent
	ON CONFLICT DO NOTHING
)
TABLE numbered`

// registerInvoice gives claim its number, reserves its visits and daily fees, stores its submission, and sets its server-owned fields in change.
func (service *Service) registerInvoice(tx *records.Transaction, change *records.Change, claim invoice) error {
	content, err := encodeSubmission(tx, claim)
	if err != nil {
		return err
	}
	var numbering struct {
		Number int
		IsNew  bool
	}
	result := tx.DB().Raw(registerStatement, map[string]any{
		"nurseID":    tx.NurseID,
		"invoiceID":  claim.ID,
		"itemIDs":    claim.formatBilledItemIDs(),
		"revision":   claim.Revision,
		"content":    content,
		"hasContent": content != nil,
		"dueSeconds": service.settings.SweepInterval.Seconds(),
	}).Find(&numbering)
	if result.Error != nil {
		return fmt.Errorf("number invoice %s: %w", claim.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return records.Refuse("visit_already_billed", "visitIds", fmt.Sprintf("another invoice bills a visit or a daily fee of invoice %s", claim.ID))
	}
	if err := releaseDroppedItems(tx, claim); err != nil {
		return err
	}

	if !numbering.IsNew && change.Stored["number"] == nil {
		// The number was reserved by a restore, so its events may have arrived first.
		events, err := takeUnmatchedEvents(tx, numbering.Number, claim.ID)
		if err != nil {
			return err
		}
		claim.Events.addEvents(events...)
	}
	claim.Number = numbering.Number
	change.Proposed = change.Proposed.With(claim.computeServerFields())
	return nil
}
