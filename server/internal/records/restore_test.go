package records_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

var backedUpTables = []string{"patients", "visits", "tombstones", "version_counters", "mutation_outcomes"}

// startRestorablePhone adds a gateway that has received no claim, since the restore command queries it.
func startRestorablePhone(t *testing.T) (*testserver.Server, *testphone.Phone) {
	t.Helper()
	routes := http.NewServeMux()
	routes.HandleFunc("GET /nurses/{id}/numbers", func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = writer.Write([]byte(`[]`))
	})
	gateway := httptest.NewServer(routes)
	t.Cleanup(gateway.Close)
	server := testserver.Start(t, config.Environment{"GATEWAY_URL": gateway.URL})
	return server, testphone.New(server.SignUpNurse(t))
}

func createBackup(t *testing.T, server *testserver.Server) {
	t.Helper()
	for _, table := range backedUpTables {
		require.NoError(t, server.App.Database.Exec("CREATE TABLE backup_"+table+" AS TABLE "+table).Error)
	}
}

func loadBackup(t *testing.T, server *testserver.Server) {
	t.Helper()
	for _, table := range backedUpTables {
		require.NoError(t, server.App.Database.Exec("DELETE FROM "+table+"; INSERT INTO "+table+" TABLE backup_"+table).Error)
	}
}

func restoreBackup(t *testing.T, server *testserver.Server) {
	t.Helper()
	loadBackup(t, server)
	_, err := server.RunCommand(t, "", "restore")
	require.NoError(t, err)
}

func postOffer(t *testing.T, phone *testphone.Phone, record testphone.Record) testserver.Response {
	t.Helper()
	return phone.Send(t, http.MethodPost, "/sync/offers", map[string]any{
		"cursor": phone.Cursor,
		"offers": []any{map[string]any{"entity": record.Entity, "recordId": record.ID, "fields": phone.Find(record)}},
	})
}

// offerRecord offers the phone's copy of record, or its deletion, then pulls everything again.
func offerRecord(t *testing.T, phone *testphone.Phone, record testphone.Record) {
	t.Helper()
	require.Empty(t, testserver.Decode[api.OfferResponse](t, postOffer(t, phone, record)).Refusals)
	phone.Cursor = nil
	phone.Synchronize(t)
}

func startSecondPhone(t *testing.T, phone *testphone.Phone) *testphone.Phone {
	t.Helper()
	tablet := testphone.New(phone.Client)
	tablet.Synchronize(t)
	return tablet
}

func TestCursorFromBeforeARestoreAppliesNoMutation(t *testing.T) {
	server, phone := startRestorablePhone(t)
	patient := createPatient(t, phone)
	createBackup(t, server)
	restoreBackup(t, server)

	response := phone.Post(t, patient.Delete())

	assert.Equal(t, "epoch_changed", response.GetError(t).Code)
	assert.Equal(t, patient.Fields, startSecondPhone(t, phone).Find(patient))
}

func TestBackupLoadedWithoutTheRestoreCommandIsReported(t *testing.T) {
	server, phone := startRestorablePhone(t)
	createBackup(t, server)
	createPatient(t, phone)
	loadBackup(t, server)

	assert.Equal(t, "restore_required", phone.Post(t).GetError(t).Code)
}

func TestOfferWithoutARestoreIsRefused(t *testing.T) {
	_, phone := startRestorablePhone(t)

	assert.Equal(t, "not_restored", postOffer(t, phone, createPatient(t, phone)).GetError(t).Code)
}

func TestOlderOfferDoesNotReplaceANewerOne(t *testing.T) {
	server, phone := startRestorablePhone(t)
	patient := createPatient(t, phone)
	createBackup(t, server)
	phone.Synchronize(t, patient.Update(records.Fields{"address": "older"}))
	tablet := startSecondPhone(t, phone)
	phone.Synchronize(t, patient.Update(records.Fields{"address": "newer"}))
	restoreBackup(t, server)

	offerRecord(t, phone, patient)
	offerRecord(t, tablet, patient)

	assert.Equal(t, "newer", tablet.Find(patient)["address"])
}

func TestOfferKeepsTheFieldsEditedSinceTheRestore(t *testing.T) {
	server, phone := startRestorablePhone(t)
	patient := createPatient(t, phone)
	createBackup(t, server)
	phone.Synchronize(t, patient.Update(records.Fields{"address": "before the restore"}))
	restoreBackup(t, server)
	startSecondPhone(t, phone).Synchronize(t, patient.Update(records.Fields{"allergies": "after the restore"}))

	offerRecord(t, phone, patient)

	expected := records.Fields{"address": "before the restore", "allergies": "after the restore"}
	assert.Equal(t, expected, phone.Find(patient).Pick("address", "allergies"))
}

func TestOfferedDeletionRemovesARestoredPatient(t *testing.T) {
	server, phone := startRestorablePhone(t)
	patient := createPatient(t, phone)
	createBackup(t, server)
	phone.Synchronize(t, patient.Delete())
	restoreBackup(t, server)

	offerRecord(t, phone, patient)

	assert.Nil(t, phone.Find(patient))
}

func TestStaleOfferDoesNotBringBackADeletedVisit(t *testing.T) {
	server, phone := startRestorablePhone(t)
	visit := testphone.BuildRecord(t, api.EntityNameVisit, records.Fields{"patientId": createPatient(t, phone).ID})
	phone.Synchronize(t, visit.Create())
	startSecondPhone(t, phone).Synchronize(t, visit.Delete())
	createBackup(t, server)
	restoreBackup(t, server)

	offerRecord(t, phone, visit)

	assert.Nil(t, phone.Find(visit))
}

func TestOfferedValidationOutlivesADeletionSinceTheRestore(t *testing.T) {
	server, phone := startRestorablePhone(t)
	visit := testphone.BuildRecord(t, api.EntityNameVisit, records.Fields{"patientId": createPatient(t, phone).ID})
	phone.Synchronize(t, visit.Create())
	createBackup(t, server)
	phone.Synchronize(t, visit.Update(records.Fields{"status": "validated"}))
	restoreBackup(t, server)
	startSecondPhone(t, phone).Synchronize(t, visit.Delete())

	offerRecord(t, phone, visit)

	assert.Equal(t, "validated", phone.Find(visit)["status"])
}
