package app_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

const accountDeletionPath = "/auth/account-deletion"

func (practice *practice) deleteAccount(t *testing.T, password string) testserver.Response {
	t.Helper()
	return practice.owner.Send(t, http.MethodPost, accountDeletionPath, api.AccountDeletion{CurrentPassword: password})
}

func TestAccountDeletionLeavesNoRowOfTheNurse(t *testing.T) {
	practice := startPractice(t)

	require.Equal(t, http.StatusNoContent, practice.deleteAccount(t, testserver.NursePassword).Status)

	for table, rows := range practice.readOwnerRows(t) {
		assert.Empty(t, rows, table)
	}
}

func TestEveryNurseIDColumnCascades(t *testing.T) {
	var tables []string

	require.NoError(t, testserver.Start(t, nil).App.Database.Raw(`
		SELECT table_name::text FROM information_schema.columns WHERE column_name = 'nurse_id'
		EXCEPT SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'nurses'::regclass AND confdeltype = 'c'`).Scan(&tables).Error)

	assert.Empty(t, tables, "nurse_id needs REFERENCES nurses (id) ON DELETE CASCADE")
}

func TestAccountDeletionRemovesThePhotos(t *testing.T) {
	practice := startPractice(t)
	directory := filepath.Join(practice.server.Environment["FILE_DIRECTORY"], "photos", practice.owner.ID.String())
	require.DirExists(t, directory)

	practice.deleteAccount(t, testserver.NursePassword)

	assert.NoDirExists(t, directory)
}

func TestAccountDeletionWithAWrongPasswordChangesNothing(t *testing.T) {
	practice := startPractice(t)
	expected := practice.readOwnerData(t)

	assert.Equal(t, "wrong_password", practice.deleteAccount(t, "wrong-password").GetError(t).Code)

	assert.Equal(t, expected, practice.readOwnerData(t))
}

func TestAccountDeletionWithAnUndeliveredClaimChangesNothing(t *testing.T) {
	practice := startPractice(t)
	practice.server.RunSQL(t, "UPDATE submissions SET reply = NULL, due_at = 'infinity', leased_until = 'infinity'")
	expected := practice.readOwnerData(t)

	assert.Equal(t, "claims_undelivered", practice.deleteAccount(t, testserver.NursePassword).GetError(t).Code)

	assert.Equal(t, expected, practice.readOwnerData(t))
}
