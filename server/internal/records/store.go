// Package records stores the entities that phones synchronize.
//
// Every write locks the nurse's version counter and stamps each changed row from it, so her
// rows commit in version order and a pull by version misses none. See docs/sync.md.
package records

import (
	"context"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/signals"
)

// Topic is the signal topic for changed records.
const Topic = "records"

// Arguments holds the values of a statement's @name placeholders.
type Arguments = map[string]any

// Store reads and writes the records of every entity. Register rules and listeners before serving.
type Store struct {
	database         *gorm.DB
	hub              *signals.Hub
	entities         []*entity
	entitiesByName   map[api.EntityName]*entity
	mergeRules       map[api.EntityName][]Rule
	rules            map[api.EntityName][]Rule
	deleteListeners  map[api.EntityName][]DeleteListener
	restoreListeners []RestoreListener
}

// NewStore reads the fields of each entity from document.
func NewStore(database *gorm.DB, document *openapi3.T, hub *signals.Hub) (*Store, error) {
	store := &Store{
		database:        database,
		hub:             hub,
		entitiesByName:  map[api.EntityName]*entity{},
		mergeRules:      map[api.EntityName][]Rule{},
		rules:           map[api.EntityName][]Rule{},
		deleteListeners: map[api.EntityName][]DeleteListener{},
	}
	for _, registered := range registrations {
		described, err := newEntity(registered, document)
		if err != nil {
			return nil, err
		}
		store.entities = append(store.entities, described)
		store.entitiesByName[described.name] = described
	}
	return store, nil
}

// ListEntitiesWithField returns the entities that have the named field, parents first.
func (store *Store) ListEntitiesWithField(fieldName string) []api.EntityName {
	var names []api.EntityName
	for _, described := range store.entities {
		if described.schemas[fieldName] != nil {
			names = append(names, described.name)
		}
	}
	return names
}

// Write runs write under the nurse's version lock, commits, and signals her phones if a record changed.
func (store *Store) Write(ctx context.Context, nurseID uuid.UUID, write func(*Transaction) error) error {
	_, err := store.runTransaction(ctx, nurseID, "", write)
	return err
}

// Find reads one record without taking the nurse's lock.
func (store *Store) Find(ctx context.Context, nurseID uuid.UUID, name api.EntityName, id uuid.UUID) (Fields, bool, error) {
	key := Key{name, id}
	states, err := store.loadStates(store.database.WithContext(ctx), nurseID, []Key{key})
	return states[key].fields, states[key].fields != nil, err
}

// runTransaction returns the committed transaction. origin is the phone that needs no signal.
func (store *Store) runTransaction(ctx context.Context, nurseID uuid.UUID, origin string, write func(*Transaction) error) (*Transaction, error) {
	var tx *Transaction
	err := store.database.WithContext(ctx).Transaction(func(database *gorm.DB) error {
		counter, err := lockCounter(database, nurseID)
		if err != nil {
			return err
		}
		tx = newTransaction(store, database, nurseID, counter)
		if err := write(tx); err != nil {
			return err
		}
		return tx.flush()
	})
	if err != nil {
		return nil, fmt.Errorf("write records of nurse %s: %w", nurseID, err)
	}
	// The commit stands even if the caller has disconnected.
	ctx = context.WithoutCancel(ctx)
	if tx.version != tx.counter.Version {
		store.hub.Publish(ctx, nurseID, signals.Signal{Topic: Topic, Origin: origin})
	}
	for _, callback := range tx.commitCallbacks {
		callback(ctx)
	}
	return tx, nil
}
