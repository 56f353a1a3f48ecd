// Package mergerules resolves the conflicts between phones that a field-by-field merge would get wrong.
package mergerules

import (
	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// Register adds the rules to store.
func Register(store *records.Store) {
	patients := patientRules{childEntities: store.ListEntitiesWithField("patientId")}
	store.AddMergeRule(api.EntityNameProfile, checkProfile)
	store.AddMergeRule(api.EntityNamePatient, patients.mergePatient)
	store.AddMergeRule(api.EntityNamePrescription, keepUsedPrescription)
	store.AddMergeRule(api.EntityNameVisit, mergeVisit)
	store.AddMergeRule(api.EntityNameVisit, patients.eraseWithdrawnCare)
	store.AddMergeRule(api.EntityNameInvoice, mergeInvoice)
	for _, name := range patients.childEntities {
		store.AddMergeRule(name, checkParentPatient)
	}
}

func checkProfile(tx *records.Transaction, change *records.Change) error {
	if change.RecordID != tx.NurseID {
		return records.Refuse("invalid_field", "id", "profile.id must be the nurse's id")
	}
	if change.Operation == records.Delete {
		return records.ErrDiscard
	}
	return nil
}

// keepUsedPrescription keeps the prescription that justifies a validated visit or a claim.
func keepUsedPrescription(tx *records.Transaction, change *records.Change) error {
	if change.Operation != records.Delete || change.Stored == nil {
		return nil
	}
	arguments := records.Arguments{"patient": change.Stored.ID("patientId"), "prescription": change.RecordID}
	isPerformed, err := tx.Exists(api.EntityNameVisit, `
		patient_id = @patient AND status = 'validated'
		AND jsonb_contains(performed_acts, jsonb_build_array(jsonb_build_object('prescriptionId', CAST(@prescription AS uuid))))`,
		arguments)
	if err != nil || isPerformed {
		return discardIf(isPerformed, err)
	}
	// Only the invoice names a prescription that was recorded after its visit.
	return discardIf(tx.Exists(api.EntityNameInvoice, `
		patient_id = @patient AND number IS NOT NULL
		AND jsonb_contains(prescriptions, jsonb_build_array(jsonb_build_object('id', CAST(@prescription AS uuid))))`,
		arguments))
}

func discardIf(isDiscarded bool, err error) error {
	if err == nil && isDiscarded {
		return records.ErrDiscard
	}
	return err
}

func discardUnless(isKept bool, err error) error {
	return discardIf(!isKept, err)
}
