package records

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func (store *Store) startFullPull(database *gorm.DB, nurseID uuid.UUID, version int64, today time.Time) (fullPull, error) {
	if version == 0 {
		return fullPull{}, nil
	}
	counts := []string{"(SELECT count(*) FROM tombstones WHERE nurse_id = @nurse)"}
	for _, described := range store.entities {
		counts = append(counts, "(SELECT count(*) FROM "+described.table+" WHERE nurse_id = @nurse)")
	}
	started := fullPull{Phase: phaseWorkingSet, StartVersion: version, NextVersion: version, TodayUnix: uint32(today.Unix())} //nolint:gosec // A date outside 1970-2106 only selects another working set.
	err := database.Raw("SELECT "+strings.Join(counts, " + "), Arguments{"nurse": nurseID}).Scan(&started.RemainingCount).Error
	if err != nil {
		return started, fmt.Errorf("count records: %w", err)
	}
	return started, nil
}

// continueFullPull reads the next page and advances progress.
func (store *Store) continueFullPull(database *gorm.DB, nurseID uuid.UUID, progress *fullPull) ([]row, error) {
	if progress.Phase == phaseComplete {
		return nil, nil
	}
	result, err := queryBacklogPage(database, store.selectPhaseRows(progress.Phase), "DESC", Arguments{
		"nurse":   nurseID,
		"version": progress.NextVersion,
		"today":   time.Unix(int64(progress.TodayUnix), 0).UTC().Format(time.DateOnly),
	})
	progress.RemainingCount -= int64(len(result.rows))
	switch {
	case result.isFull:
		progress.NextVersion = result.getLastVersion() - 1
	case progress.Phase == phaseWorkingSet && progress.RemainingCount > 0:
		progress.Phase, progress.NextVersion = phaseHistory, progress.StartVersion
	default:
		*progress = fullPull{}
	}
	return result.rows, err
}

// selectPhaseRows includes tombstones in the history, because the phone may hold records from an earlier pull.
func (store *Store) selectPhaseRows(phase fullPullPhase) []string {
	const condition = "version <= @version"
	var selections []string
	membership, excludedWorkingSet := "IS TRUE", "false"
	if phase == phaseHistory {
		membership, excludedWorkingSet = "IS NOT TRUE", "true"
		selections = append(selections, selectTombstones(condition))
	}
	for _, described := range store.entities {
		// A selection that is always empty has no order, which would prevent a merge of the index scans.
		if described.workingSet == excludedWorkingSet {
			continue
		}
		selections = append(selections, described.selectRows(fmt.Sprintf("%s AND (%s) %s", condition, described.workingSet, membership)))
	}
	return selections
}
