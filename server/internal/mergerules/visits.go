package mergerules

import (
	"fmt"
	"slices"
	"time"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// careFields merge as one unit once a visit is validated. Its other fields merge one by one.
var careFields = []string{
	"status", "plannedAt", "plannedActs", "performedActs", "performedAt",
	"careLocation", "travel", "isUrgent", "skipReason", "validatedAt", "invoiceId",
}

// billedFields are those whose loss the nurse must hear of.
var billedFields = []string{"performedActs", "travel", "isUrgent"}

func isValidated(visit records.Fields) bool {
	return visit["status"] == "validated"
}

func mergeVisit(tx *records.Transaction, change *records.Change) error {
	switch {
	case change.Operation == records.Restore:
		mergeOfferedVisit(change)
		return nil
	case change.Stored == nil:
		return discardIf(change.IsDeleted && change.Operation == records.Update && !isCareEntry(change), nil)
	case change.Operation == records.Delete:
		return discardUnless(canRevertCare(tx, change))
	case isValidated(change.PhoneRecord) && changesCare(change):
		return mergeValidatedCare(tx, change)
	case isValidated(change.Stored) && changesCare(change):
		return mergeUnvalidatedCare(tx, change)
	default:
		return nil
	}
}

// isCareEntry is true for the updates that bring back a visit which another phone deleted.
func isCareEntry(change *records.Change) bool {
	return isValidated(change.Sent) || change.PhoneRecord["status"] == "done"
}

func changesCare(change *records.Change) bool {
	for _, name := range careFields {
		if _, isSent := change.Sent[name]; isSent {
			return true
		}
	}
	return false
}

func takeCareFrom(source records.Fields, change *records.Change) {
	change.Proposed = change.Proposed.With(source.Pick(careFields...))
}

// mergeValidatedCare lets the last validation win, until its invoice is queued.
func mergeValidatedCare(tx *records.Transaction, change *records.Change) error {
	isFrozen, err := isVisitFrozen(tx, change.Stored)
	isUndoneElsewhere := !isValidated(change.Stored) && !isValidated(change.Sent)
	switch {
	case err != nil:
		return err
	case isFrozen && !change.PhoneRecord.Pick(billedFields...).Equal(change.Stored.Pick(billedFields...)):
		return records.Refuse("visit_already_billed", "performedActs", fmt.Sprintf("visit %s is billed with other care", change.RecordID))
	case isFrozen || isUndoneElsewhere:
		takeCareFrom(change.Stored, change)
	default:
		takeCareFrom(change.PhoneRecord, change)
		markConcurrentValidations(change)
	}
	return nil
}

// markConcurrentValidations gives a visit validated on two phones a validatedAt that neither holds.
// An undo from one of them then cannot remove the other's validation before pulling it.
func markConcurrentValidations(change *records.Change) {
	storedText, phoneText := change.Stored.String("validatedAt"), change.PhoneRecord.String("validatedAt")
	latest, err := time.Parse(time.RFC3339, max(storedText, phoneText))
	if err == nil && isValidated(change.Stored) && storedText != phoneText {
		change.Proposed["validatedAt"] = records.FormatTimestamp(latest.Add(time.Millisecond))
	}
}

// mergeUnvalidatedCare keeps a validated visit, unless the nurse undoes that very validation.
func mergeUnvalidatedCare(tx *records.Transaction, change *records.Change) error {
	isUndo, err := canRevertCare(tx, change)
	if !isUndo {
		takeCareFrom(change.Stored, change)
	}
	return err
}

// canRevertCare is true when the phone had seen the stored care and no claim rests on it.
func canRevertCare(tx *records.Transaction, change *records.Change) (bool, error) {
	if change.Stored["status"] == "planned" {
		return true, nil
	}
	if !change.Previous.Pick("status", "validatedAt").Equal(change.Stored.Pick("status", "validatedAt")) {
		return false, nil
	}
	invoice, err := findInvoiceOf(tx, change.Stored)
	return !wasEverQueued(invoice), err
}

func isVisitFrozen(tx *records.Transaction, visit records.Fields) (bool, error) {
	invoice, err := findInvoiceOf(tx, visit)
	return invoice != nil && !isDraft(invoice), err
}

// findInvoiceOf returns nil unless the visit and an invoice name each other.
func findInvoiceOf(tx *records.Transaction, visit records.Fields) (invoice records.Fields, err error) {
	if visit["invoiceId"] != nil {
		invoice, _, err = tx.Find(api.EntityNameInvoice, visit.ID("invoiceId"))
	}
	if !slices.Contains(invoice.IDs("visitIds"), visit.ID("id")) {
		invoice = nil
	}
	return invoice, err
}

// mergeOfferedVisit recovers a validation even if another phone has since skipped or deleted the visit.
func mergeOfferedVisit(change *records.Change) {
	switch {
	case change.IsStaleOffer:
	case isValidated(change.PhoneRecord):
		change.Proposed = change.PhoneRecord.With(change.Proposed)
		takeCareFrom(change.PhoneRecord, change)
	case isValidated(change.Proposed):
		takeCareFrom(change.Stored, change)
	}
}
