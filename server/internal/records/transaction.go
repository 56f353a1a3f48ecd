package records

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
)

// Key identifies one of a nurse's records.
type Key struct {
	Entity api.EntityName
	ID     uuid.UUID
}

// recordState is the zero value for a record that never existed.
type recordState struct {
	fields    Fields
	isDeleted bool
}

// Transaction reads and writes one nurse's records under her version lock.
//
// It caches reads and buffers writes, so a batch costs a few statements whatever its size.
// Callers must not modify the Fields that it returns.
type Transaction struct {
	NurseID uuid.UUID

	store    *Store
	database *gorm.DB
	// counter is the state at the start of the transaction; version is the last one assigned.
	counter          versionCounter
	version          int64
	states           map[Key]recordState
	bufferedWrites   map[Key]bufferedWrite
	bufferedOutcomes []mutationOutcome
	writtenKeys      map[Key]bool
	commitCallbacks  []func(context.Context)
}

func newTransaction(store *Store, database *gorm.DB, nurseID uuid.UUID, counter versionCounter) *Transaction {
	return &Transaction{
		NurseID:        nurseID,
		store:          store,
		database:       database,
		counter:        counter,
		version:        counter.Version,
		states:         map[Key]recordState{},
		bufferedWrites: map[Key]bufferedWrite{},
		writtenKeys:    map[Key]bool{},
	}
}

// DB is for tables that are not entities. It does not see buffered writes.
func (tx *Transaction) DB() *gorm.DB {
	return tx.database
}

// AfterCommit runs callback once the transaction has committed.
func (tx *Transaction) AfterCommit(callback func(context.Context)) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// Preload caches the records of keys with one query.
func (tx *Transaction) Preload(keys ...Key) error {
	missingKeys := slices.DeleteFunc(slices.Clone(keys), func(key Key) bool {
		_, isCached := tx.states[key]
		return isCached
	})
	loaded, err := tx.store.loadStates(tx.database, tx.NurseID, missingKeys)
	if err != nil {
		return err
	}
	for _, key := range missingKeys {
		tx.states[key] = loaded[key]
	}
	return nil
}

// Find returns false when the record does not exist.
func (tx *Transaction) Find(name api.EntityName, id uuid.UUID) (Fields, bool, error) {
	state, err := tx.loadState(Key{name, id})
	return state.fields, state.fields != nil, err
}

// IsDeleted reports whether the record has a tombstone.
func (tx *Transaction) IsDeleted(name api.EntityName, id uuid.UUID) (bool, error) {
	state, err := tx.loadState(Key{name, id})
	return state.isDeleted, err
}

// List returns the nurse's records that meet the SQL condition, buffered writes included.
func (tx *Transaction) List(name api.EntityName, condition string, arguments Arguments) ([]Fields, error) {
	if err := tx.flush(); err != nil {
		return nil, err
	}
	list, err := listRecords(tx.database, tx.NurseID, tx.store.entitiesByName[name], condition, arguments)
	for _, fields := range list {
		tx.states[Key{name, fields.ID("id")}] = recordState{fields: fields}
	}
	return list, err
}

// Exists reports whether one of the nurse's records meets the SQL condition, buffered writes included.
func (tx *Transaction) Exists(name api.EntityName, condition string, arguments Arguments) (bool, error) {
	if err := tx.flush(); err != nil {
		return false, err
	}
	rows, err := queryRows(tx.database, tx.store.entitiesByName[name].selectRows(condition)+" LIMIT 1", withNurse(arguments, tx.NurseID))
	return len(rows) > 0, err
}

func (tx *Transaction) loadState(key Key) (recordState, error) {
	if state, isCached := tx.states[key]; isCached {
		return state, nil
	}
	err := tx.Preload(key)
	return tx.states[key], err
}
