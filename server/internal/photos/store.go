// Package photos stores and serves the photographed pages of prescriptions.
//
// A prescription's photoIds decide which files may exist. Files are written and deleted
// under the nurse's version lock, so an upload cannot outlive a concurrent deletion.
package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/records"
)

// Settings holds the package's environment variables.
type Settings struct {
	// FileDirectory must be shared by all instances of the server.
	FileDirectory string `env:"FILE_DIRECTORY,notEmpty"`
}

// Store keeps photo files in step with the prescriptions that list them.
type Store struct {
	root     string
	database *gorm.DB
	records  *records.Store
	logger   *slog.Logger
}

type photoKey struct {
	nurseID        uuid.UUID
	prescriptionID uuid.UUID
	photoID        uuid.UUID
}

var errPhotoNotFound = apierror.NotFound("the prescription has no such photo")

// NewStore creates the photo directory and subscribes to changes of prescriptions.
func NewStore(settings Settings, database *gorm.DB, recordStore *records.Store, logger *slog.Logger) (*Store, error) {
	root := filepath.Join(settings.FileDirectory, "photos")
	if err := os.MkdirAll(root, directoryPermissions); err != nil {
		return nil, fmt.Errorf("FILE_DIRECTORY is not writable: %w", err)
	}
	store := &Store{root: root, database: database, records: recordStore, logger: logger}
	recordStore.AddMergeRule(api.EntityNamePrescription, mergePhotoIDs)
	recordStore.AddRule(api.EntityNamePrescription, store.handlePrescriptionChange)
	recordStore.OnDelete(api.EntityNamePrescription, store.handlePrescriptionDeletion)
	return store, nil
}

func (store *Store) savePhoto(ctx context.Context, key photoKey, content []byte) error {
	return store.records.Write(ctx, key.nurseID, func(tx *records.Transaction) error {
		prescription, _, err := tx.Find(api.EntityNamePrescription, key.prescriptionID)
		if err != nil {
			return err
		}
		if !slices.Contains(prescription.IDs(photoIDsField), key.photoID) {
			return errPhotoNotFound
		}
		return newPhotoDirectory(store.root, key.nurseID, key.prescriptionID).writePhoto(key.photoID, content)
	})
}

func (store *Store) loadPhoto(key photoKey) ([]byte, error) {
	content, err := newPhotoDirectory(store.root, key.nurseID, key.prescriptionID).readPhoto(key.photoID)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errPhotoNotFound
	}
	return content, err
}
