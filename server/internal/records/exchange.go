package records

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
)

// ExchangeRequest is a phone's push and its position. An empty Cursor starts a first sync.
type ExchangeRequest struct {
	NurseID    uuid.UUID
	DatabaseID string
	Cursor     string
	Mutations  []api.Mutation
	Today      time.Time
	IsFullPull bool
}

// ExchangeResponse is a SyncResponse whose records stay as the JSON that PostgreSQL rendered.
type ExchangeResponse struct {
	api.SyncResponse
	Records map[api.EntityName][]json.RawMessage `json:"records"`
}

// pushResult is the state from which the pull of an exchange starts.
type pushResult struct {
	position      cursor
	latestVersion int64
	refusals      []api.Refusal
	// pushedStates holds the resulting state of each record that the phone pushed.
	pushedStates map[Key]recordState
}

// Exchange applies the request's mutations, then reads the next page for its cursor.
func (store *Store) Exchange(ctx context.Context, request ExchangeRequest) (ExchangeResponse, error) {
	database := store.database.WithContext(ctx)
	var pushed pushResult
	var err error
	if len(request.Mutations) == 0 {
		pushed, err = store.skipPush(database, request)
	} else {
		pushed, err = store.runPush(ctx, request)
	}
	if err != nil {
		return ExchangeResponse{}, err
	}
	position := pushed.position
	if request.Cursor == "" || request.IsFullPull {
		if position.FullPull, err = store.startFullPull(database, request.NurseID, position.Version, request.Today); err != nil {
			return ExchangeResponse{}, err
		}
	}
	existingRows, err := store.continueFullPull(database, request.NurseID, &position.FullPull)
	if err != nil {
		return ExchangeResponse{}, err
	}
	changes, err := pullChanges(database, request.NurseID, store.entities, &position, pushed.latestVersion)
	if err != nil {
		return ExchangeResponse{}, err
	}
	response := ExchangeResponse{SyncResponse: api.SyncResponse{
		Refusals:             pushed.refusals,
		Cursor:               position.encode(),
		HasMore:              changes.isFull || position.FullPull.Phase != phaseComplete,
		RemainingCount:       int(max(position.FullPull.RemainingCount, 0)),
		IsWorkingSetComplete: position.FullPull.Phase != phaseWorkingSet,
		ServerTime:           time.Now().UTC().Truncate(time.Millisecond),
	}}
	err = response.setRecords(append(existingRows, changes.rows...), pushed.pushedStates)
	return response, err
}

func (request ExchangeRequest) readPosition(counter versionCounter) (cursor, error) {
	if request.Cursor == "" {
		return cursor{Epoch: counter.Epoch, Version: counter.Version}, nil
	}
	return readCursor(request.Cursor, counter)
}

func (store *Store) skipPush(database *gorm.DB, request ExchangeRequest) (pushResult, error) {
	counter, err := readCounter(database, request.NurseID)
	if err != nil {
		return pushResult{}, err
	}
	position, err := request.readPosition(counter)
	return pushResult{position: position, latestVersion: counter.Version, refusals: []api.Refusal{}}, err
}

func (store *Store) runPush(ctx context.Context, request ExchangeRequest) (pushResult, error) {
	result := pushResult{pushedStates: map[Key]recordState{}}
	tx, err := store.runTransaction(ctx, request.NurseID, request.DatabaseID, func(tx *Transaction) (err error) {
		if result.position, err = request.readPosition(tx.counter); err != nil {
			return err
		}
		result.refusals, err = tx.push(request.Mutations)
		return err
	})
	if err != nil {
		return result, err
	}
	result.latestVersion = tx.version
	for _, mutation := range request.Mutations {
		if key := getMutationKey(mutation); store.entitiesByName[key.Entity] != nil {
			result.pushedStates[key] = tx.states[key]
		}
	}
	if result.position.Version == tx.counter.Version && tx.hasWrittenOnly(result.pushedStates) {
		// pushedStates holds every change after the cursor, so the pull needs no query.
		result.position.Version = tx.version
	}
	return result, nil
}

func (tx *Transaction) hasWrittenOnly(states map[Key]recordState) bool {
	for key := range tx.writtenKeys {
		if _, isListed := states[key]; !isListed {
			return false
		}
	}
	return true
}

// setRecords lists each record once, in its latest state. Pushed records are listed even when
// they took no version, so that the phone drops a change that the server discarded.
func (response *ExchangeResponse) setRecords(rows []row, pushedStates map[Key]recordState) error {
	response.Records = map[api.EntityName][]json.RawMessage{}
	response.Tombstones = []api.Tombstone{}
	lastIndexes := make(map[Key]int, len(rows))
	for index, pulled := range rows {
		lastIndexes[pulled.Key] = index
	}
	for index, pulled := range rows {
		if lastIndexes[pulled.Key] == index {
			response.addRecord(pulled.Key, pulled.Record)
		}
	}
	for key, state := range pushedStates {
		if _, isPulled := lastIndexes[key]; isPulled {
			continue
		}
		if state.fields == nil {
			response.addRecord(key, nil)
			continue
		}
		record, err := json.Marshal(state.fields)
		if err != nil {
			return fmt.Errorf("encode %s %s: %w", key.Entity, key.ID, err)
		}
		response.addRecord(key, record)
	}
	return nil
}

func (response *ExchangeResponse) addRecord(key Key, record []byte) {
	if record == nil {
		response.Tombstones = append(response.Tombstones, api.Tombstone{Entity: key.Entity, RecordID: key.ID})
	} else {
		response.Records[key.Entity] = append(response.Records[key.Entity], record)
	}
}
