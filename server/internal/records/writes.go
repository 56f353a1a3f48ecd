package records

import (
	"fmt"

	"github.com/google/uuid"

	"chevet.fr/server/api"
)

// Put creates or replaces a record, given as a generated API type or as Fields.
func (tx *Transaction) Put(name api.EntityName, record any) error {
	fields, err := Encode(record)
	if err != nil {
		return err
	}
	key := Key{name, fields.ID("id")}
	if err := tx.Preload(key); err != nil {
		return err
	}
	tx.bufferWrite(key, recordState{fields: tx.store.entitiesByName[name].defaults.With(fields)})
	return nil
}

// Update changes fields of a record that exists. It takes no version if no value differs.
func (tx *Transaction) Update(name api.EntityName, id uuid.UUID, changes Fields) error {
	stored, exists, err := tx.Find(name, id)
	if err != nil {
		return err
	}
	if !exists {
		return fmt.Errorf("update %s %s: the record does not exist", name, id)
	}
	encodedChanges, err := Encode(changes)
	if err != nil {
		return err
	}
	if updated := stored.With(encodedChanges); !updated.Equal(stored) {
		tx.bufferWrite(Key{name, id}, recordState{fields: updated})
	}
	return nil
}

// Delete replaces a record with a tombstone.
func (tx *Transaction) Delete(name api.EntityName, id uuid.UUID) error {
	key := Key{name, id}
	state, err := tx.loadState(key)
	if err != nil || state.isDeleted {
		return err
	}
	tx.bufferWrite(key, recordState{isDeleted: true})
	if state.fields == nil {
		return nil
	}
	for _, listener := range tx.store.deleteListeners[name] {
		if err := listener(tx, state.fields); err != nil {
			return err
		}
	}
	return nil
}

// Touch gives a record a new version, so that every phone pulls it again.
func (tx *Transaction) Touch(name api.EntityName, id uuid.UUID) error {
	stored, exists, err := tx.Find(name, id)
	if exists {
		tx.bufferWrite(Key{name, id}, recordState{fields: stored})
	}
	return err
}
