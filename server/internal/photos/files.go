package photos

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
)

const directoryPermissions = 0o700

// photoDirectory holds the pages of one prescription. Its path and its file names
// are made of parsed ids only, never of text that a client chose.
type photoDirectory string

func getNurseDirectory(root string, nurseID uuid.UUID) string {
	return filepath.Join(root, nurseID.String())
}

func newPhotoDirectory(root string, nurseID, prescriptionID uuid.UUID) photoDirectory {
	return photoDirectory(filepath.Join(getNurseDirectory(root, nurseID), prescriptionID.String()))
}

func (directory photoDirectory) getPath(fileName string) string {
	return filepath.Join(string(directory), fileName)
}

func (directory photoDirectory) readPhoto(photoID uuid.UUID) ([]byte, error) {
	return os.ReadFile(directory.getPath(photoID.String()))
}

// writePhoto renames a complete temporary file, so that a crash leaves no partial photo.
func (directory photoDirectory) writePhoto(photoID uuid.UUID, content []byte) error {
	if err := os.MkdirAll(string(directory), directoryPermissions); err != nil {
		return err
	}
	file, err := os.CreateTemp(string(directory), "upload-")
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), directory.getPath(photoID.String()))
	}
	if err != nil {
		return fmt.Errorf("write photo %s: %w", photoID, errors.Join(err, os.Remove(file.Name())))
	}
	return nil
}

func (directory photoDirectory) deletePhotosExcept(keptIDs []uuid.UUID) error {
	if len(keptIDs) == 0 {
		return os.RemoveAll(string(directory))
	}
	entries, err := os.ReadDir(string(directory))
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	keptNames := uuid.UUIDs(keptIDs).Strings()
	for _, entry := range entries {
		if !slices.Contains(keptNames, entry.Name()) {
			err = errors.Join(err, os.Remove(directory.getPath(entry.Name())))
		}
	}
	return err
}
