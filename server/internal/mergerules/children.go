package mergerules

import (
	"fmt"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// checkParentPatient runs when a record is attached to a patient.
func checkParentPatient(tx *records.Transaction, change *records.Change) error {
	patientID := change.Proposed.ID("patientId")
	if patientID == uuid.Nil || patientID == change.Stored.ID("patientId") {
		return nil
	}
	isAccepted, err := isAcceptedByPatient(tx, change, patientID)
	if err == nil && !isAccepted && change.Stored == nil {
		// With a tombstone, the phone's later edits of the record are dropped instead of refused.
		err = tx.Delete(change.Entity, change.RecordID)
	}
	return discardUnless(isAccepted, err)
}

func isAcceptedByPatient(tx *records.Transaction, change *records.Change, patientID uuid.UUID) (bool, error) {
	patient, exists, err := tx.Find(api.EntityNamePatient, patientID)
	if err != nil || exists {
		return !isHidden(patient) || !isUpcomingCare(change), err
	}
	isDeleted, err := tx.IsDeleted(api.EntityNamePatient, patientID)
	if err != nil {
		return false, err
	}
	if !isDeleted {
		return false, records.Refuse("parent_missing", "patientId", fmt.Sprintf("patient %s does not exist", patientID))
	}
	return isKeptWithoutPatient(tx, change, patientID)
}

func isUpcomingCare(change *records.Change) bool {
	return (change.Entity == api.EntityNameVisit && change.Proposed["status"] == "planned") ||
		(change.Entity == api.EntityNameReminder && change.Proposed["done"] == false)
}

// isKeptWithoutPatient accepts billed care for a deleted patient, and the records that go with it.
func isKeptWithoutPatient(tx *records.Transaction, change *records.Change, patientID uuid.UUID) (bool, error) {
	switch {
	case change.Entity == api.EntityNameVisit:
		return isValidated(change.Proposed), nil
	case change.Entity == api.EntityNameInvoice && !isDraft(change.Proposed):
		return true, nil
	case isUpcomingCare(change):
		return false, nil
	default:
		return hasBilledCare(tx, patientID)
	}
}

// eraseWithdrawnCare deletes what was kept for a deleted patient when its validation is undone.
func (rules patientRules) eraseWithdrawnCare(tx *records.Transaction, change *records.Change) error {
	if !isValidated(change.Stored) || isValidated(change.Proposed) {
		return nil
	}
	patientID := change.Stored.ID("patientId")
	if isDeleted, err := tx.IsDeleted(api.EntityNamePatient, patientID); !isDeleted {
		return err
	}
	if err := tx.Delete(api.EntityNameVisit, change.RecordID); err != nil {
		return err
	}
	isBilled, err := hasBilledCare(tx, patientID)
	if err == nil && !isBilled {
		err = rules.handleAllChildren(tx, patientID, tx.Delete)
	}
	return discardIf(true, err)
}
