package records

import (
	"fmt"
	"maps"

	"chevet.fr/server/api"
)

// applyMutation returns nil, ErrDiscard, a refusal or a failure.
func (tx *Transaction) applyMutation(mutation api.Mutation) error {
	described := tx.store.entitiesByName[api.EntityName(mutation.Entity)]
	if described == nil {
		return Refuse("unknown_entity", "entity", fmt.Sprintf("entity %q does not exist", mutation.Entity))
	}
	change, err := tx.newChange(Operation(mutation.Operation), getMutationKey(mutation), mutation.Fields)
	if err != nil {
		return err
	}
	if mutation.Previous != nil {
		change.Previous = *mutation.Previous
	}
	switch mutation.Operation {
	case api.MutationOperationCreate:
		err = described.proposeCreate(change)
	case api.MutationOperationUpdate:
		err = described.proposeUpdate(change)
	case api.MutationOperationDelete:
	}
	if err != nil {
		return err
	}
	return tx.applyChange(change)
}

func getMutationKey(mutation api.Mutation) Key {
	return Key{api.EntityName(mutation.Entity), mutation.RecordID}
}

func (tx *Transaction) newChange(operation Operation, key Key, sent Fields) (*Change, error) {
	state, err := tx.loadState(key)
	return &Change{
		Operation: operation,
		Entity:    key.Entity,
		RecordID:  key.ID,
		Stored:    state.fields,
		IsDeleted: state.isDeleted,
		Sent:      sent,
	}, err
}

// proposeCreate keeps a record that exists: another phone generated it first, and may have edited it.
func (entity *entity) proposeCreate(change *Change) error {
	if entity.isCreatedByServer() {
		return Refuse("server_owned", "entity", fmt.Sprintf("only the server creates a %s", entity.name))
	}
	if err := entity.setPhoneRecord(change, change.Sent); err != nil {
		return err
	}
	change.Proposed = maps.Clone(change.Stored)
	if change.Stored == nil {
		change.Proposed = maps.Clone(change.PhoneRecord)
	}
	return nil
}

// proposeUpdate lets the last arrival win, field by field.
func (entity *entity) proposeUpdate(change *Change) error {
	changedFields, err := entity.readPhoneFields(change.Sent)
	if err != nil {
		return err
	}
	if len(changedFields) == 0 {
		return ErrDiscard
	}
	if change.Previous != nil {
		if err := entity.setPhoneRecord(change, change.Previous.With(changedFields)); err != nil {
			return err
		}
	}
	switch {
	case change.Stored != nil:
		change.Proposed = change.Stored.With(changedFields)
	case change.PhoneRecord != nil:
		change.Proposed = maps.Clone(change.PhoneRecord)
	case change.IsDeleted:
		return ErrDiscard
	default:
		return Refuse("record_missing", "recordId", fmt.Sprintf("%s %s does not exist", entity.name, change.RecordID))
	}
	return nil
}

func (entity *entity) setPhoneRecord(change *Change, record Fields) error {
	phoneFields, err := entity.readPhoneFields(record)
	if err != nil {
		return err
	}
	phoneFields["id"] = change.RecordID.String()
	if change.Stored != nil {
		change.PhoneRecord = change.Stored.With(phoneFields)
		return nil
	}
	change.PhoneRecord = entity.defaults.With(phoneFields)
	return entity.checkComplete(change.PhoneRecord)
}
