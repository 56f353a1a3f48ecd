package mergerules

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

type patientRules struct {
	// childEntities lists the entities that have a patientId, parents first.
	childEntities []api.EntityName
}

type childHandler func(api.EntityName, uuid.UUID) error

func isHidden(patient records.Fields) bool {
	return patient["deletedAt"] != nil
}

func (rules patientRules) mergePatient(tx *records.Transaction, change *records.Change) error {
	switch {
	case change.IsDeleted:
		// A phone that billed a deleted patient offline sends the patient back, hidden.
		return discardUnless(isHidden(change.Proposed), nil)
	case change.Stored == nil:
		return nil
	case change.Operation == records.Delete:
		return rules.deletePatient(tx, change)
	case isHidden(change.Stored):
		change.Proposed["deletedAt"] = change.Stored["deletedAt"]
		return nil
	case isHidden(change.Proposed):
		return deleteUpcomingCare(tx, change.RecordID)
	default:
		return nil
	}
}

// deletePatient erases the patient's records, or hides the patient if another phone has validated or billed care.
func (rules patientRules) deletePatient(tx *records.Transaction, change *records.Change) error {
	isBilled, err := hasBilledCare(tx, change.RecordID)
	if err != nil {
		return err
	}
	handleChild := tx.Delete
	if isBilled {
		change.Proposed = change.Stored.With(records.Fields{"deletedAt": records.FormatTimestamp(time.Now())})
		// The deleting phone has erased its copies.
		handleChild = tx.Touch
		if err := deleteUpcomingCare(tx, change.RecordID); err != nil {
			return err
		}
	}
	return rules.handleAllChildren(tx, change.RecordID, handleChild)
}

// handleAllChildren goes from children to parents: a phone keeps the parents of any validated visit that it still holds.
func (rules patientRules) handleAllChildren(tx *records.Transaction, patientID uuid.UUID, handle childHandler) error {
	for _, name := range slices.Backward(rules.childEntities) {
		if err := forEachChild(tx, name, patientID, "true", handle); err != nil {
			return err
		}
	}
	return nil
}

func deleteUpcomingCare(tx *records.Transaction, patientID uuid.UUID) error {
	if err := forEachChild(tx, api.EntityNameVisit, patientID, "status = 'planned'", tx.Delete); err != nil {
		return err
	}
	return forEachChild(tx, api.EntityNameReminder, patientID, "NOT done", tx.Delete)
}

func forEachChild(tx *records.Transaction, name api.EntityName, patientID uuid.UUID, condition string, handle childHandler) error {
	children, err := tx.List(name, "patient_id = @patient AND "+condition, records.Arguments{"patient": patientID})
	if err != nil {
		return err
	}
	for _, child := range children {
		if err := handle(name, child.ID("id")); err != nil {
			return err
		}
	}
	return nil
}

func hasBilledCare(tx *records.Transaction, patientID uuid.UUID) (bool, error) {
	arguments := records.Arguments{"patient": patientID}
	hasVisit, err := tx.Exists(api.EntityNameVisit, "patient_id = @patient AND status = 'validated'", arguments)
	if err != nil || hasVisit {
		return hasVisit, err
	}
	return tx.Exists(api.EntityNameInvoice, "patient_id = @patient AND number IS NOT NULL", arguments)
}
