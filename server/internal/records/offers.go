package records

import (
	"context"
	"fmt"
	"maps"
	"net/http"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
)

var errNotRestored = apierror.New(http.StatusConflict, "not_restored", "cursor does not precede a restore")

// offerHistory is what the server learned about the offered records from other sources.
type offerHistory struct {
	// isNewest is true when the offer is more recent than the backup and than other phones' offers.
	isNewest map[uuid.UUID]bool
	// editedFields names the fields that mutations changed since the restore.
	editedFields map[uuid.UUID][]string
}

// ApplyOffers recovers from one phone what a restored backup lacks. cursorText is the phone's cursor from before the restore.
func (store *Store) ApplyOffers(ctx context.Context, nurseID uuid.UUID, cursorText string, offers []api.Offer) ([]api.OfferRefusal, error) {
	position, err := decodeCursor(cursorText)
	if err != nil {
		return nil, err
	}
	refusals := []api.OfferRefusal{}
	err = store.Write(ctx, nurseID, func(tx *Transaction) error {
		if !tx.counter.IsRestored || position.Epoch == tx.counter.Epoch {
			return errNotRestored
		}
		history, err := tx.registerOffers(offers, position.Version)
		if err != nil {
			return err
		}
		for index, offer := range offers {
			refusal, err := extractRefusal(tx.applyOffer(offer, history))
			if err != nil {
				return err
			}
			if refusal != nil {
				refusals = append(refusals, api.OfferRefusal{OfferIndex: index, Error: *refusal})
			}
		}
		return nil
	})
	return refusals, err
}

// registerOffers preloads the offered records and notes how recent their offers are.
func (tx *Transaction) registerOffers(offers []api.Offer, cursorVersion int64) (offerHistory, error) {
	history := offerHistory{isNewest: map[uuid.UUID]bool{}, editedFields: map[uuid.UUID][]string{}}
	var keys []Key
	recordIDs := make([]uuid.UUID, len(offers))
	for index, offer := range offers {
		recordIDs[index] = offer.RecordID
		keys = append(keys, Key{offer.Entity, offer.RecordID})
		if offer.Fields != nil {
			keys = append(keys, listReferences(*offer.Fields)...)
		}
	}
	if err := tx.preloadWithReferences(keys); err != nil || cursorVersion <= tx.counter.RestoredVersion {
		return history, err
	}
	var newestIDs []uuid.UUID
	err := tx.database.Raw(`
		INSERT INTO record_offers (nurse_id, record_id, cursor_version)
		SELECT ?, record_id, ? FROM unnest(CAST(? AS uuid[])) record_id GROUP BY record_id
		ON CONFLICT (nurse_id, record_id) DO UPDATE SET cursor_version = excluded.cursor_version
		WHERE record_offers.cursor_version < excluded.cursor_version
		RETURNING record_id`, tx.NurseID, cursorVersion, formatIDArray(recordIDs)).Scan(&newestIDs).Error
	if err != nil {
		return history, fmt.Errorf("register offers: %w", err)
	}
	var edits []mutationOutcome
	err = tx.database.Select("record_id", "changed_fields").
		Where("nurse_id = ? AND record_id = ANY(CAST(? AS uuid[]))", tx.NurseID, formatIDArray(newestIDs)).
		Where("applied_at > (SELECT restored_at FROM sync_epoch)").
		Find(&edits).Error
	if err != nil {
		return history, fmt.Errorf("read the edits since the restore: %w", err)
	}
	for _, id := range newestIDs {
		history.isNewest[id] = true
	}
	for _, edit := range edits {
		history.editedFields[edit.RecordID] = append(history.editedFields[edit.RecordID], edit.ChangedFields...)
	}
	return history, nil
}

func (tx *Transaction) applyOffer(offer api.Offer, history offerHistory) error {
	change, err := tx.newChange(Restore, Key{offer.Entity, offer.RecordID}, nil)
	if err != nil {
		return err
	}
	change.IsStaleOffer = !history.isNewest[offer.RecordID]
	editedFields := history.editedFields[offer.RecordID]
	if offer.Fields == nil {
		if change.IsStaleOffer || len(editedFields) > 0 {
			return ErrDiscard
		}
		// The server accepted this deletion before the restore, from a phone that had seen the record.
		change.Operation, change.Previous = Delete, change.Stored
		return tx.applyChange(change)
	}
	change.Sent = *offer.Fields
	if err := tx.store.entitiesByName[offer.Entity].proposeRestore(change, editedFields); err != nil {
		return err
	}
	return tx.applyChange(change)
}

func (entity *entity) proposeRestore(change *Change, editedFields []string) error {
	if change.Stored == nil && entity.isCreatedByServer() {
		return ErrDiscard
	}
	if err := entity.setPhoneRecord(change, change.Sent); err != nil {
		return err
	}
	switch {
	case change.IsDeleted && (change.IsStaleOffer || len(editedFields) > 0):
		change.Proposed = nil
	case change.Stored == nil:
		change.Proposed = maps.Clone(change.PhoneRecord)
	case change.IsStaleOffer:
		change.Proposed = maps.Clone(change.Stored)
	default:
		change.Proposed = change.PhoneRecord.With(change.Stored.Pick(editedFields...))
	}
	return nil
}
