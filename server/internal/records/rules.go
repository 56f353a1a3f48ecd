package records

import (
	"errors"
	"net/http"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
)

// Operation is what a phone asks for.
type Operation string

// The first three are the operations of a mutation. Restore is an offer after a restore from backup.
const (
	Create  Operation = "create"
	Update  Operation = "update"
	Delete  Operation = "delete"
	Restore Operation = "restore"
)

// Change is one write that a phone asks for, as rules see it.
type Change struct {
	Operation Operation
	Entity    api.EntityName
	RecordID  uuid.UUID
	// Stored is nil when the record does not exist.
	Stored Fields
	// Proposed is the record to store, or nil for none. Rules may modify or replace it.
	Proposed Fields
	// Sent holds the fields as they arrived. Its server-owned fields are not validated.
	Sent Fields
	// Previous is the record as the phone held it before the change, if it was sent. It is not validated.
	Previous Fields
	// PhoneRecord is the record as the phone holds it after the change, with the server-owned
	// fields of Stored. It is nil for a deletion, and for an update without Previous.
	PhoneRecord Fields
	// IsDeleted is true when the record has a tombstone.
	IsDeleted bool
	// IsStaleOffer is true for a Restore from a phone that knows less than the server.
	IsStaleOffer bool
}

// Rule returns nil, ErrDiscard or a refusal. Any other error fails the whole request.
// A rule must not write before it has decided, because a refusal rolls nothing back.
type Rule func(tx *Transaction, change *Change) error

// DeleteListener runs in the transaction that deletes a record.
type DeleteListener func(tx *Transaction, deleted Fields) error

// ErrDiscard drops a change without asking for the nurse's attention. Her phone gets the stored record.
var ErrDiscard = errors.New("the change is superseded")

// Refuse returns the error that marks a change as needing attention on the phone.
func Refuse(code, field, message string) error {
	return apierror.New(http.StatusUnprocessableEntity, code, message).WithField(field)
}

// AddMergeRule registers a rule that computes Proposed when phones conflict. It sees every change.
func (store *Store) AddMergeRule(name api.EntityName, rule Rule) {
	store.mergeRules[name] = append(store.mergeRules[name], rule)
}

// AddRule registers a rule that runs after the merge rules, for an offer or when Proposed differs from Stored.
func (store *Store) AddRule(name api.EntityName, rule Rule) {
	store.rules[name] = append(store.rules[name], rule)
}

// OnDelete registers a listener for every deletion, by a phone or by the server.
func (store *Store) OnDelete(name api.EntityName, listener DeleteListener) {
	store.deleteListeners[name] = append(store.deleteListeners[name], listener)
}

// applyChange runs the rules and buffers their result.
func (tx *Transaction) applyChange(change *Change) error {
	if err := tx.runRules(tx.store.mergeRules[change.Entity], change); err != nil {
		return err
	}
	// The server-owned fields of an offer are absent from Proposed, and a rule may want them.
	isOfferedRecord := change.Operation == Restore && change.Proposed != nil
	if isOfferedRecord || !change.Proposed.Equal(change.Stored) {
		if err := tx.runRules(tx.store.rules[change.Entity], change); err != nil {
			return err
		}
	}
	switch {
	case change.Operation == Delete && change.Proposed == nil:
		return tx.Delete(change.Entity, change.RecordID)
	case change.Proposed.Equal(change.Stored):
		return nil
	case change.Stored == nil:
		return tx.Put(change.Entity, change.Proposed)
	default:
		return tx.Update(change.Entity, change.RecordID, change.Proposed)
	}
}

func (tx *Transaction) runRules(rules []Rule, change *Change) error {
	for _, rule := range rules {
		if err := rule(tx, change); err != nil {
			return err
		}
	}
	return nil
}

// extractRefusal separates the result of a change into a refusal and an error that fails the request.
func extractRefusal(result error) (refusal *api.ErrorBody, err error) {
	if failure, isRefusal := errors.AsType[*apierror.Error](result); isRefusal && failure.Status < http.StatusInternalServerError {
		refusal = new(failure.Body())
	} else if !errors.Is(result, ErrDiscard) {
		err = result
	}
	return refusal, err
}
