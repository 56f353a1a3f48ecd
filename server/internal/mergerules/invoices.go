package mergerules

import (
	"maps"
	"slices"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

func isDraft(invoice records.Fields) bool {
	return invoice["status"] == "draft"
}

func wasEverQueued(invoice records.Fields) bool {
	return invoice["number"] != nil
}

// mergeInvoice replaces a draft as a whole, since lines from one phone and totals from another would not add up.
func mergeInvoice(tx *records.Transaction, change *records.Change) error {
	switch {
	case change.Operation == records.Delete:
		return keepUsedInvoice(tx, change.Stored)
	case change.Operation == records.Update && !isDraft(change.Previous):
		return discardIf(change.Stored == nil, nil)
	case isDraft(change.PhoneRecord):
		if err := discardIf(isDraftSuperseded(tx, change)); err != nil {
			return err
		}
	}
	change.Proposed = maps.Clone(change.PhoneRecord)
	return nil
}

func keepUsedInvoice(tx *records.Transaction, invoice records.Fields) error {
	if wasEverQueued(invoice) {
		return records.ErrDiscard
	}
	return discardIf(hasValidatedVisit(tx, invoice))
}

func isDraftSuperseded(tx *records.Transaction, change *records.Change) (bool, error) {
	phoneRevision, storedRevision := change.PhoneRecord.Int("revision"), change.Stored.Int("revision")
	switch {
	case change.Stored != nil && phoneRevision == storedRevision:
		return !isDraft(change.Stored) || change.IsStaleOffer, nil
	case change.Stored != nil:
		return phoneRevision < storedRevision, nil
	case change.IsDeleted && change.Operation != records.Create:
		isUsed, err := hasValidatedVisit(tx, change.PhoneRecord)
		return !isUsed, err
	default:
		return areAllVisitsFrozen(tx, change.PhoneRecord)
	}
}

func hasValidatedVisit(tx *records.Transaction, invoice records.Fields) (bool, error) {
	visits, err := listVisits(tx, invoice)
	return slices.ContainsFunc(visits, func(visit records.Fields) bool {
		return isValidated(visit) && visit.ID("invoiceId") == invoice.ID("id")
	}), err
}

func areAllVisitsFrozen(tx *records.Transaction, invoice records.Fields) (bool, error) {
	visits, err := listVisits(tx, invoice)
	if err != nil {
		return false, err
	}
	for _, visit := range visits {
		if isFrozen, err := isVisitFrozen(tx, visit); !isFrozen {
			return false, err
		}
	}
	return len(visits) > 0, nil
}

// listVisits returns nil in place of each visit that does not exist.
func listVisits(tx *records.Transaction, invoice records.Fields) ([]records.Fields, error) {
	var keys []records.Key
	for _, id := range invoice.IDs("visitIds") {
		keys = append(keys, records.Key{Entity: api.EntityNameVisit, ID: id})
	}
	if err := tx.Preload(keys...); err != nil {
		return nil, err
	}
	visits := make([]records.Fields, len(keys))
	for index, key := range keys {
		visit, _, err := tx.Find(key.Entity, key.ID)
		if err != nil {
			return nil, err
		}
		visits[index] = visit
	}
	return visits, nil
}
