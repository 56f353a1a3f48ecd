package photos_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/photos"
	"chevet.fr/server/internal/records"
)

func TestHardDeletedPatientLeavesNoPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto(t, f.photoID)

	f.pushMutation(t, "delete", "patient", f.patientID, records.Fields{})

	assert.Empty(t, f.listFileNames(t))
}

func TestSoftDeletedPatientKeepsPhotos(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto(t, f.photoID)

	f.pushMutation(t, "update", "patient", f.patientID, records.Fields{"deletedAt": "2027-01-08T09:00:00.000Z"})

	assert.Equal(t, http.StatusOK, f.downloadPhoto(t).Status)
}

func TestRemovingAPageDeletesOnlyItsFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto(t, f.photoID)
	f.uploadPhoto(t, f.secondPhotoID)

	f.pushMutation(t, "update", "prescription", f.prescriptionID, records.Fields{"photoIds": []string{f.secondPhotoID}})

	assert.Equal(t, []string{f.secondPhotoID}, f.listFileNames(t))
}

func TestInterruptedCleanupIsCompletedLater(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto(t, f.photoID)
	app := f.server.App
	// The state that a crash leaves between the commit and the deletion of the files.
	require.NoError(t, app.Database.Exec("INSERT INTO photo_cleanups SELECT nurse_id, id FROM prescriptions").Error)
	require.NoError(t, app.Database.Exec("DELETE FROM prescriptions").Error)
	store, err := photos.NewStore(photos.Settings{FileDirectory: f.server.Environment["FILE_DIRECTORY"]}, app.Database, app.Records, app.Logger)
	require.NoError(t, err)

	require.NoError(t, store.RunPendingCleanups(t.Context()))

	assert.Empty(t, f.listFileNames(t))
}
