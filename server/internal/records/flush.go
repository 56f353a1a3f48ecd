package records

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

type bufferedWrite struct {
	version int64
	// hasStoredTombstone is true when the tombstones table holds the key.
	hasStoredTombstone bool
}

func (tx *Transaction) bufferWrite(key Key, state recordState) {
	write, isBuffered := tx.bufferedWrites[key]
	if !isBuffered {
		write.hasStoredTombstone = tx.states[key].isDeleted
	}
	tx.version++
	write.version = tx.version
	tx.bufferedWrites[key] = write
	tx.writtenKeys[key] = true
	tx.states[key] = state
}

// compoundStatement joins data-modifying statements in a WITH clause, to run them in one round trip.
type compoundStatement struct {
	clauses   []string
	arguments []any
}

func (compound *compoundStatement) add(statement string, arguments ...any) {
	compound.clauses = append(compound.clauses, fmt.Sprintf("step%d AS (%s)", len(compound.clauses), statement))
	compound.arguments = append(compound.arguments, arguments...)
}

// flush stores the buffered writes and mutation outcomes, and advances the counter.
func (tx *Transaction) flush() error {
	var compound compoundStatement
	for _, described := range tx.store.entities {
		if err := tx.addEntityWrites(&compound, described); err != nil {
			return err
		}
	}
	if err := tx.addOutcomes(&compound); err != nil {
		return err
	}
	if len(compound.clauses) == 0 {
		return nil
	}
	statement := "WITH " + strings.Join(compound.clauses, ", ") + " UPDATE version_counters SET version = ? WHERE nurse_id = ?"
	if err := tx.database.Exec(statement, append(compound.arguments, tx.version, tx.NurseID)...).Error; err != nil {
		return fmt.Errorf("store %d records: %w", len(tx.bufferedWrites), err)
	}
	clear(tx.bufferedWrites)
	tx.bufferedOutcomes = nil
	return nil
}

func (tx *Transaction) addEntityWrites(compound *compoundStatement, described *entity) error {
	var upsertedRows, tombstoneRows []map[string]any
	var deletedIDs, recreatedIDs []uuid.UUID
	for key, write := range tx.bufferedWrites {
		if key.Entity != described.name {
			continue
		}
		state := tx.states[key]
		if state.isDeleted {
			deletedIDs = append(deletedIDs, key.ID)
			tombstoneRows = append(tombstoneRows, map[string]any{"id": key.ID, "entity": key.Entity, "version": write.version})
			continue
		}
		upsertedRows = append(upsertedRows, described.toColumnValues(state.fields, write.version))
		if write.hasStoredTombstone {
			recreatedIDs = append(recreatedIDs, key.ID)
		}
	}
	if len(deletedIDs) > 0 {
		compound.add("DELETE FROM "+described.table+" WHERE nurse_id = ? AND id = ANY(CAST(? AS uuid[]))",
			tx.NurseID, formatIDArray(deletedIDs))
	}
	if len(recreatedIDs) > 0 {
		compound.add("DELETE FROM tombstones WHERE nurse_id = ? AND id = ANY(CAST(? AS uuid[])) AND entity = ?",
			tx.NurseID, formatIDArray(recreatedIDs), described.name)
	}
	if err := addInsert(compound, described.upsertStatement, tx.NurseID, upsertedRows); err != nil {
		return err
	}
	return addInsert(compound, `
		INSERT INTO tombstones (nurse_id, id, entity, version)
		SELECT ?, id, entity, version FROM jsonb_populate_recordset(NULL::tombstones, ?)
		ON CONFLICT (nurse_id, id, entity) DO UPDATE SET version = excluded.version`, tx.NurseID, tombstoneRows)
}

// addInsert adds a statement whose two parameters are the nurse's id and rows as a JSON array.
func addInsert[Row any](compound *compoundStatement, statement string, nurseID uuid.UUID, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode %d rows: %w", len(rows), err)
	}
	compound.add(statement, nurseID, string(encodedRows))
	return nil
}

func (entity *entity) toColumnValues(fields Fields, version int64) map[string]any {
	values := make(map[string]any, len(entity.columns)+1)
	for name, column := range entity.columns {
		values[column] = fields[name]
	}
	values["version"] = version
	return values
}

func (entity *entity) buildUpsert() string {
	columns, assignments := "version", "version = excluded.version"
	for _, name := range entity.fieldNames {
		column := `"` + entity.columns[name] + `"`
		columns += ", " + column
		assignments += ", " + column + " = excluded." + column
	}
	return fmt.Sprintf(`
		INSERT INTO %[1]s (nurse_id, %[2]s)
		SELECT ?, %[2]s FROM jsonb_populate_recordset(NULL::%[1]s, ?)
		ON CONFLICT (nurse_id, id) DO UPDATE SET %[3]s`, entity.table, columns, assignments)
}
