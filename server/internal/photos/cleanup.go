package photos

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// photoCleanup commits with the change that drops photos, so their files are deleted even after a crash.
type photoCleanup struct {
	NurseID        uuid.UUID
	PrescriptionID uuid.UUID
}

func (store *Store) handlePrescriptionChange(tx *records.Transaction, change *records.Change) error {
	proposedIDs := change.Proposed.IDs(photoIDsField)
	for _, photoID := range change.Stored.IDs(photoIDsField) {
		if !slices.Contains(proposedIDs, photoID) {
			return store.scheduleCleanup(tx, change.RecordID)
		}
	}
	return nil
}

func (store *Store) handlePrescriptionDeletion(tx *records.Transaction, prescription records.Fields) error {
	return store.scheduleCleanup(tx, prescription.ID("id"))
}

func (store *Store) scheduleCleanup(tx *records.Transaction, prescriptionID uuid.UUID) error {
	cleanup := photoCleanup{NurseID: tx.NurseID, PrescriptionID: prescriptionID}
	tx.AfterCommit(func(ctx context.Context) {
		if err := store.runCleanup(ctx, cleanup); err != nil {
			store.logger.Warn("photo cleanup failed and will be retried", "prescriptionId", prescriptionID, "error", err)
		}
	})
	return tx.DB().Clauses(clause.OnConflict{DoNothing: true}).Create(&cleanup).Error
}

// runCleanup deletes the files that the prescription does not list now. Running it twice is harmless.
func (store *Store) runCleanup(ctx context.Context, cleanup photoCleanup) error {
	return store.records.Write(ctx, cleanup.NurseID, func(tx *records.Transaction) error {
		prescription, _, err := tx.Find(api.EntityNamePrescription, cleanup.PrescriptionID)
		if err != nil {
			return err
		}
		directory := newPhotoDirectory(store.root, cleanup.NurseID, cleanup.PrescriptionID)
		if err := directory.deletePhotosExcept(prescription.IDs(photoIDsField)); err != nil {
			return err
		}
		return tx.DB().
			Where("nurse_id = ? AND prescription_id = ?", cleanup.NurseID, cleanup.PrescriptionID).
			Delete(&photoCleanup{}).Error
	})
}

// RunPendingCleanups completes the cleanups that a crash or a file error interrupted.
func (store *Store) RunPendingCleanups(ctx context.Context) error {
	var cleanups []photoCleanup
	if err := store.database.WithContext(ctx).Find(&cleanups).Error; err != nil {
		return fmt.Errorf("list photo cleanups: %w", err)
	}
	var err error
	for _, cleanup := range cleanups {
		err = errors.Join(err, store.runCleanup(ctx, cleanup))
	}
	return err
}
