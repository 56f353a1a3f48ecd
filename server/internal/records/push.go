package records

import (
	"github.com/google/uuid"

	"chevet.fr/server/api"
)

// push applies mutations in order. A mutation that was seen before only repeats its outcome.
func (tx *Transaction) push(mutations []api.Mutation) ([]api.Refusal, error) {
	outcomes, err := tx.loadOutcomes(mutations)
	if err != nil {
		return nil, err
	}
	var keys []Key
	for _, mutation := range mutations {
		keys = append(append(keys, getMutationKey(mutation)), listReferences(mutation.Fields)...)
		if mutation.Entity == string(api.EntityNameInvoice) {
			// A submission quotes the nurse's profile.
			keys = append(keys, Key{api.EntityNameProfile, tx.NurseID})
		}
	}
	if err := tx.preloadWithReferences(keys); err != nil {
		return nil, err
	}
	refusals := []api.Refusal{}
	for _, mutation := range mutations {
		outcome, isRepeated := outcomes[mutation.ID]
		if !isRepeated {
			if outcome, err = tx.applyNewMutation(mutation); err != nil {
				return nil, err
			}
			outcomes[mutation.ID] = outcome
		}
		if outcome.Refusal != nil {
			refusals = append(refusals, api.Refusal{MutationID: mutation.ID, Error: *outcome.Refusal})
		}
	}
	return refusals, nil
}

func (tx *Transaction) applyNewMutation(mutation api.Mutation) (mutationOutcome, error) {
	key := getMutationKey(mutation)
	stateBefore := tx.states[key]
	refusal, err := extractRefusal(tx.applyMutation(mutation))
	outcome := mutationOutcome{
		ID:            mutation.ID,
		RecordID:      mutation.RecordID,
		ChangedFields: listChangedFields(stateBefore, tx.states[key]),
		Refusal:       refusal,
	}
	tx.bufferedOutcomes = append(tx.bufferedOutcomes, outcome)
	return outcome, err
}

// preloadWithReferences caches what rules will read, so that they add no query per mutation.
func (tx *Transaction) preloadWithReferences(keys []Key) error {
	if err := tx.Preload(keys...); err != nil {
		return err
	}
	var references []Key
	for _, state := range tx.states {
		references = append(references, listReferences(state.fields)...)
	}
	return tx.Preload(references...)
}

func listReferences(fields Fields) []Key {
	var keys []Key
	if id := fields.ID("patientId"); id != uuid.Nil {
		keys = append(keys, Key{api.EntityNamePatient, id})
	}
	if id := fields.ID("invoiceId"); id != uuid.Nil {
		keys = append(keys, Key{api.EntityNameInvoice, id})
	}
	return keys
}
