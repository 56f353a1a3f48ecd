package claims

import (
	"fmt"
	"slices"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// applyInvoiceRules lets a phone edit a draft, queue it, and reopen a rejected invoice as the next revision.
func (service *Service) applyInvoiceRules(tx *records.Transaction, change *records.Change) error {
	if change.Operation == records.Delete {
		return nil
	}
	// A new invoice follows the same rules as a first draft.
	stored, err := records.Decode[invoice](records.Fields{"status": api.InvoiceStatusDraft, "revision": 1}.With(change.Stored))
	if err != nil {
		return err
	}
	if change.Operation == records.Restore && change.Sent["number"] != nil {
		return service.restoreInvoice(tx, change, stored)
	}
	proposed, err := decodePhoneInvoice(change.Proposed)
	if err != nil {
		return err
	}

	if proposed.Revision < stored.Revision {
		return checkSupersededRevision(tx, proposed)
	}
	if proposed.Revision == stored.Revision && stored.Status != api.InvoiceStatusDraft {
		return keepFrozenRevision(change, stored, proposed)
	}
	if err := checkTransition(stored, proposed); err != nil {
		return err
	}
	if proposed.Status == api.InvoiceStatusDraft {
		return nil
	}
	proposed.addQueuedEvents()
	return service.registerInvoice(tx, change, proposed)
}

func checkTransition(stored, proposed invoice) error {
	if proposed.Status != api.InvoiceStatusDraft && proposed.Status != api.InvoiceStatusQueued {
		return refuseStatus(stored, proposed)
	}
	isReopened := proposed.Revision == stored.Revision+1 && stored.Status == api.InvoiceStatusRejected
	if proposed.Revision != stored.Revision && !isReopened {
		return records.Refuse("invoice_not_rejected", "revision",
			fmt.Sprintf("revision %d cannot follow revision %d with status %s", proposed.Revision, stored.Revision, stored.Status))
	}
	if stored.Number != 0 && (proposed.PatientID != stored.PatientID || !containsAll(proposed.VisitIDs, stored.VisitIDs)) {
		return records.Refuse("invoice_frozen", "visitIds", fmt.Sprintf("invoice number %d must keep its patient and its visits", stored.Number))
	}
	return nil
}

// keepFrozenRevision reduces a change of a queued revision to the fields that stay editable.
func keepFrozenRevision(change *records.Change, stored, proposed invoice) error {
	if proposed.Status == api.InvoiceStatusDraft {
		// Another phone reopened and queued this revision first.
		return records.ErrDiscard
	}
	if !proposed.hasSameContent(stored) {
		return refuseFrozenRevision(proposed)
	}
	if proposed.Status != stored.Status && proposed.Status != api.InvoiceStatusQueued {
		return refuseStatus(stored, proposed)
	}
	if _, isQueuedAgain := change.Sent["status"]; isQueuedAgain {
		return records.ErrDiscard
	}
	return proposeEditableFields(change, stored.Events)
}

// proposeEditableFields proposes the stored invoice with events, and with the two fields that a queued revision lets a phone edit.
func proposeEditableFields(change *records.Change, events eventLog) error {
	edited := change.Stored.With(change.Proposed.Pick("paperSheetSentOn", "writeOffs"))
	claim, err := decodeStatusFields(edited)
	if err != nil {
		return err
	}
	claim.Events = events
	change.Proposed = edited.With(claim.computeServerFields())
	return nil
}

// checkSupersededRevision ignores a late repeat of an earlier revision, and refuses one that bills something else.
func checkSupersededRevision(tx *records.Transaction, proposed invoice) error {
	earlier, isFound, err := findSubmission(tx.DB(), submissionKey{tx.NurseID, proposed.Number, proposed.Revision})
	if err != nil {
		return err
	}
	if isFound && !slices.EqualFunc(earlier.Content.Lines, proposed.listBilledLines(), isSameLine) {
		return refuseFrozenRevision(proposed)
	}
	return records.ErrDiscard
}

func refuseStatus(stored, proposed invoice) error {
	return records.Refuse("invalid_transition", "status", fmt.Sprintf("a phone cannot change status from %s to %s", stored.Status, proposed.Status))
}

func refuseFrozenRevision(proposed invoice) error {
	return records.Refuse("invoice_frozen", "lines",
		fmt.Sprintf("revision %d of invoice number %d was queued with other content", proposed.Revision, proposed.Number))
}

func containsAll[Item comparable](items, requiredItems []Item) bool {
	return !slices.ContainsFunc(requiredItems, func(item Item) bool { return !slices.Contains(items, item) })
}
