package records

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"chevet.fr/server/api"
)

// outcomeRetentionDays is how long a repeated mutation is recognized.
const outcomeRetentionDays = 180

// mutationOutcome is a row of mutation_outcomes.
type mutationOutcome struct {
	ID            uuid.UUID      `json:"id"`
	RecordID      uuid.UUID      `json:"record_id"`
	ChangedFields []string       `json:"changed_fields" gorm:"serializer:json"`
	Refusal       *api.ErrorBody `json:"refusal" gorm:"serializer:json"`
}

func (tx *Transaction) loadOutcomes(mutations []api.Mutation) (map[uuid.UUID]mutationOutcome, error) {
	ids := make([]uuid.UUID, len(mutations))
	for index, mutation := range mutations {
		ids[index] = mutation.ID
	}
	var outcomes []mutationOutcome
	// With id = ANY(...), PostgreSQL may read all of the nurse's outcomes.
	err := tx.database.Raw(`
		SELECT found.* FROM unnest(CAST(? AS uuid[])) requested_id,
		LATERAL (SELECT id, refusal FROM mutation_outcomes WHERE nurse_id = ? AND id = requested_id LIMIT 1) found`,
		formatIDArray(ids), tx.NurseID).Find(&outcomes).Error
	if err != nil {
		return nil, fmt.Errorf("read mutation outcomes: %w", err)
	}
	outcomesByID := make(map[uuid.UUID]mutationOutcome, len(mutations))
	for _, outcome := range outcomes {
		outcomesByID[outcome.ID] = outcome
	}
	return outcomesByID, nil
}

func (tx *Transaction) addOutcomes(compound *compoundStatement) error {
	return addInsert(compound, `
		INSERT INTO mutation_outcomes (nurse_id, id, record_id, changed_fields, refusal)
		SELECT ?, id, record_id, changed_fields, refusal FROM jsonb_populate_recordset(NULL::mutation_outcomes, ?)`,
		tx.NurseID, tx.bufferedOutcomes)
}

// listChangedFields counts a creation or a deletion as a change of the id alone.
func listChangedFields(before, after recordState) []string {
	if before.isDeleted != after.isDeleted || (before.fields == nil) != (after.fields == nil) {
		return []string{"id"}
	}
	var names []string
	for name, value := range after.fields {
		if !reflect.DeepEqual(value, before.fields[name]) {
			names = append(names, name)
		}
	}
	return names
}

// DeleteExpiredOutcomes bounds the size of mutation_outcomes.
func (store *Store) DeleteExpiredOutcomes(ctx context.Context) error {
	err := store.database.WithContext(ctx).
		Exec("DELETE FROM mutation_outcomes WHERE applied_at < now() - make_interval(days => ?)", outcomeRetentionDays).Error
	if err != nil {
		return fmt.Errorf("delete expired mutation outcomes: %w", err)
	}
	return nil
}
