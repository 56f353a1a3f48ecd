package records

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
)

// row is a record as the API's JSON, or a tombstone when Record is nil.
type row struct {
	Key
	Version int64
	Record  []byte
}

// selectRows returns the statement that reads the rows of @nurse that meet condition.
func (entity *entity) selectRows(condition string) string {
	return fmt.Sprintf("SELECT text '%s' AS entity, id, version, %s AS record FROM %s WHERE nurse_id = @nurse AND (%s)",
		entity.name, entity.jsonExpression, entity.table, condition)
}

func selectTombstones(condition string) string {
	return "SELECT entity, id, version, CAST(NULL AS json) AS record FROM tombstones WHERE nurse_id = @nurse AND (" + condition + ")"
}

// scanRows passes each row of statement to consume, until consume returns false.
func scanRows(database *gorm.DB, statement string, arguments Arguments, consume func(row) bool) error {
	result, err := database.Raw(statement, arguments).Rows()
	if err != nil {
		return fmt.Errorf("query records: %w", err)
	}
	defer func() { _ = result.Close() }()
	for result.Next() {
		var scanned row
		if err := result.Scan(&scanned.Entity, &scanned.ID, &scanned.Version, &scanned.Record); err != nil {
			return fmt.Errorf("scan a record: %w", err)
		}
		if !consume(scanned) {
			break
		}
	}
	if err := result.Err(); err != nil {
		return fmt.Errorf("read records: %w", err)
	}
	return nil
}

func queryRows(database *gorm.DB, statement string, arguments Arguments) ([]row, error) {
	var rows []row
	err := scanRows(database, statement, arguments, func(scanned row) bool {
		rows = append(rows, scanned)
		return true
	})
	return rows, err
}

func (scanned row) decodeState() (recordState, error) {
	if scanned.Record == nil {
		return recordState{isDeleted: true}, nil
	}
	var state recordState
	if err := json.Unmarshal(scanned.Record, &state.fields); err != nil {
		return state, fmt.Errorf("decode %s %s: %w", scanned.Entity, scanned.ID, err)
	}
	return state, nil
}

// loadStates reads the records and tombstones of keys with one query. It ignores unknown entities.
func (store *Store) loadStates(database *gorm.DB, nurseID uuid.UUID, keys []Key) (map[Key]recordState, error) {
	idsByEntity := groupIDs(keys)
	arguments := Arguments{"nurse": nurseID}
	var statements []string
	for _, described := range store.entities {
		if ids := idsByEntity[described.name]; len(ids) > 0 {
			arguments[string(described.name)] = formatIDArray(ids)
			statements = append(statements, fmt.Sprintf(
				"SELECT found.* FROM unnest(CAST(@%s AS uuid[])) requested_id, LATERAL (%s UNION ALL %s LIMIT 1) found",
				described.name,
				described.selectRows("id = requested_id"),
				selectTombstones(fmt.Sprintf("id = requested_id AND entity = '%s'", described.name))))
		}
	}
	states := make(map[Key]recordState, len(keys))
	if len(statements) == 0 {
		return states, nil
	}
	rows, err := queryRows(database, strings.Join(statements, " UNION ALL "), arguments)
	if err != nil {
		return nil, err
	}
	for _, scanned := range rows {
		if states[scanned.Key], err = scanned.decodeState(); err != nil {
			return nil, err
		}
	}
	return states, nil
}

func listRecords(database *gorm.DB, nurseID uuid.UUID, described *entity, condition string, arguments Arguments) ([]Fields, error) {
	rows, err := queryRows(database, described.selectRows(condition), withNurse(arguments, nurseID))
	if err != nil {
		return nil, err
	}
	list := make([]Fields, len(rows))
	for index, scanned := range rows {
		state, err := scanned.decodeState()
		if err != nil {
			return nil, err
		}
		list[index] = state.fields
	}
	return list, nil
}

func withNurse(arguments Arguments, nurseID uuid.UUID) Arguments {
	return Fields(arguments).With(Fields{"nurse": nurseID})
}

// groupIDs returns the distinct ids of each entity.
func groupIDs(keys []Key) map[api.EntityName][]uuid.UUID {
	idsByEntity := map[api.EntityName][]uuid.UUID{}
	isGrouped := make(map[Key]bool, len(keys))
	for _, key := range keys {
		if !isGrouped[key] {
			isGrouped[key] = true
			idsByEntity[key.Entity] = append(idsByEntity[key.Entity], key.ID)
		}
	}
	return idsByEntity
}

// formatIDArray returns a PostgreSQL array literal. GORM would expand a slice to one parameter
// per element, which defeats the prepared statement cache.
func formatIDArray(ids []uuid.UUID) string {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}"
}
