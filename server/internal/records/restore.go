package records

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

// RestoreListener runs in the transaction that changes the epoch. Its error cancels the change.
type RestoreListener func(ctx context.Context, tx *gorm.DB) error

// OnRestore registers a listener for MarkRestored.
func (store *Store) OnRestore(listener RestoreListener) {
	store.restoreListeners = append(store.restoreListeners, listener)
}

// MarkRestored starts a new epoch, which makes every phone offer its records again.
// It must run after a backup is loaded and before any instance serves.
func (store *Store) MarkRestored(ctx context.Context) error {
	err := store.database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, statement := range []string{
			"UPDATE sync_epoch SET epoch = gen_random_uuid(), restored_at = now()",
			"UPDATE version_counters SET restored_version = version",
			"DELETE FROM record_offers",
		} {
			if err := tx.Exec(statement).Error; err != nil {
				return err
			}
		}
		for _, listener := range store.restoreListeners {
			if err := listener(ctx, tx); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("start a new epoch: %w", err)
	}
	return nil
}
