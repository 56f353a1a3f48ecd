package photos

import (
	"fmt"
	"os"

	"chevet.fr/server/internal/records"
)

// DeleteAllPhotos removes the files of the transaction's nurse at once. A rollback does not bring them back.
func (store *Store) DeleteAllPhotos(tx *records.Transaction) error {
	if err := os.RemoveAll(getNurseDirectory(store.root, tx.NurseID)); err != nil {
		return fmt.Errorf("delete the photos of nurse %s: %w", tx.NurseID, err)
	}
	return nil
}
