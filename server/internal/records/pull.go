package records

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
)

const (
	maxPageRows  = 1000
	maxPageBytes = 2 << 20
)

type page struct {
	rows   []row
	isFull bool
}

func (result page) getLastVersion() int64 {
	return result.rows[len(result.rows)-1].Version
}

// queryPage merges selections by version. One statement reads one snapshot, and a nurse's rows
// commit in version order, so the page has no gap.
func queryPage(database *gorm.DB, selections []string, direction string, arguments Arguments) (page, error) {
	ordering := fmt.Sprintf(" ORDER BY version %s LIMIT %d", direction, maxPageRows)
	statement := "SELECT * FROM ((" + strings.Join(selections, ordering+") UNION ALL (") + ordering + ")) merged" + ordering
	var result page
	byteCount := 0
	err := scanRows(database, statement, arguments, func(scanned row) bool {
		result.rows = append(result.rows, scanned)
		byteCount += len(scanned.Record)
		result.isFull = len(result.rows) == maxPageRows || byteCount >= maxPageBytes
		return !result.isFull
	})
	return result, err
}

// queryBacklogPage is queryPage for a backlog of many pages. PostgreSQL underestimates the rows of a
// large practice, and would sort the whole backlog for each page instead of following the indexes.
func queryBacklogPage(database *gorm.DB, selections []string, direction string, arguments Arguments) (result page, err error) {
	err = database.Transaction(func(tx *gorm.DB) error {
		// A sort that cannot be avoided then gets a cost that would trigger JIT compilation.
		if err := tx.Exec("SELECT set_config('enable_sort', 'off', true), set_config('jit', 'off', true)").Error; err != nil {
			return fmt.Errorf("disable sorting: %w", err)
		}
		result, err = queryPage(tx, selections, direction, arguments)
		return err
	})
	return result, err
}

// pullChanges reads a page of the rows of entities after position, and advances position.
func pullChanges(database *gorm.DB, nurseID uuid.UUID, entities []*entity, position *cursor, latestVersion int64) (page, error) {
	if position.Version == latestVersion {
		return page{}, nil
	}
	const condition = "version > @version AND version <= @latest"
	selections := []string{selectTombstones(condition)}
	for _, described := range entities {
		selections = append(selections, described.selectRows(condition))
	}
	query := queryPage
	if latestVersion-position.Version > maxPageRows {
		query = queryBacklogPage
	}
	changes, err := query(database, selections, "ASC", Arguments{"nurse": nurseID, "version": position.Version, "latest": latestVersion})
	position.Version = latestVersion
	if changes.isFull {
		position.Version = changes.getLastVersion()
	}
	return changes, err
}

// EntityPage is a page of the changed records of one entity.
type EntityPage struct {
	Records []json.RawMessage
	Cursor  string
	HasMore bool
}

// PullEntity reads the records changed after since, which is "", a sync cursor or an EntityPage cursor.
func (store *Store) PullEntity(ctx context.Context, nurseID uuid.UUID, name api.EntityName, since string) (EntityPage, error) {
	database := store.database.WithContext(ctx)
	counter, err := readCounter(database, nurseID)
	if err != nil {
		return EntityPage{}, err
	}
	position := cursor{Epoch: counter.Epoch}
	if since != "" {
		if position, err = readCursor(since, counter); err != nil {
			return EntityPage{}, err
		}
	}
	changes, err := pullChanges(database, nurseID, []*entity{store.entitiesByName[name]}, &position, counter.Version)
	if err != nil {
		return EntityPage{}, err
	}
	result := EntityPage{Records: []json.RawMessage{}, Cursor: position.encode(), HasMore: changes.isFull}
	for _, changed := range changes.rows {
		if changed.Record != nil {
			result.Records = append(result.Records, changed.Record)
		}
	}
	return result, nil
}
