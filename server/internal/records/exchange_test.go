package records_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

func startPhone(t *testing.T) (*testserver.Server, *testphone.Phone) {
	t.Helper()
	server := testserver.Start(t, nil)
	return server, testphone.New(server.SignUpNurse(t))
}

func createPatient(t *testing.T, phone *testphone.Phone) testphone.Record {
	t.Helper()
	patient := testphone.BuildRecord(t, api.EntityNamePatient, nil)
	phone.Synchronize(t, patient.Create())
	return patient
}

func buildCreations(t *testing.T, count int, name api.EntityName, overrides records.Fields) []api.Mutation {
	t.Helper()
	mutations := make([]api.Mutation, count)
	for index := range mutations {
		mutations[index] = testphone.BuildRecord(t, name, overrides).Create()
	}
	return mutations
}

func TestPushedValueReturnsInItsStoredForm(t *testing.T) {
	_, phone := startPhone(t)
	patient := createPatient(t, phone)
	for field, testCase := range map[string]struct{ sent, expected string }{
		"createdAt":   {"2027-01-08T10:00:00.18Z", "2027-01-08T10:00:00.180Z"},
		"householdId": {"0B9F5A52-6C0E-4A56-9D55-3F1D1C9A7E10", "0b9f5a52-6c0e-4a56-9d55-3f1d1c9a7e10"},
	} {
		t.Run(field, func(t *testing.T) {
			phone.Synchronize(t, patient.Update(records.Fields{field: testCase.sent}))

			assert.Equal(t, testCase.expected, phone.Find(patient)[field])
		})
	}
}

func TestRepeatedMutationGetsItsFirstRefusal(t *testing.T) {
	_, phone := startPhone(t)
	patient := testphone.BuildRecord(t, api.EntityNamePatient, nil)
	earlyVisit := testphone.BuildRecord(t, api.EntityNameVisit, records.Fields{"patientId": patient.ID}).Create()
	phone.Exchange(t, earlyVisit, patient.Create())

	assert.Equal(t, []string{"parent_missing"}, phone.Exchange(t, earlyVisit).ListRefusalCodes())
}

func TestUnknownEntityOrFieldRefusesOnlyItsMutation(t *testing.T) {
	_, phone := startPhone(t)
	patient := testphone.BuildRecord(t, api.EntityNamePatient, nil)
	unknownEntity := patient.Create()
	unknownEntity.Entity = "nurses"

	response := phone.Exchange(t, unknownEntity, patient.Create(), patient.Update(records.Fields{"nurse\x00Id": 1}))

	assert.Equal(t, []string{"unknown_entity", "unknown_field"}, response.ListRefusalCodes())
	assert.Equal(t, patient.Fields, phone.Find(patient))
}

func TestCreationIgnoresServerOwnedFields(t *testing.T) {
	_, phone := startPhone(t)
	draft := testphone.BuildRecord(t, api.EntityNameInvoice, records.Fields{"patientId": createPatient(t, phone).ID})

	phone.Synchronize(t, draft.With(records.Fields{"number": 7, "paidCents": 1103}).Create())

	assert.Equal(t, records.Fields{"number": nil, "paidCents": 0.0}, phone.Find(draft).Pick("number", "paidCents"))
}

func TestPhoneCannotCreateARemittance(t *testing.T) {
	_, phone := startPhone(t)

	response := phone.Exchange(t, testphone.BuildRecord(t, api.EntityNameRemittance, nil).Create())

	assert.Equal(t, []string{"server_owned"}, response.ListRefusalCodes())
}

func TestOlderAppMayOmitANullableField(t *testing.T) {
	_, phone := startPhone(t)
	patient := testphone.BuildRecord(t, api.EntityNamePatient, nil)
	creation := patient.With(nil).Create()
	delete(creation.Fields, "allergies")

	phone.Synchronize(t, creation)

	assert.Equal(t, patient.Fields, phone.Find(patient))
}

func TestFirstSyncStartsWithTheWorkingSet(t *testing.T) {
	_, phone := startPhone(t)
	patient := createPatient(t, phone)
	currentVisit := testphone.BuildRecord(t, api.EntityNameVisit, records.Fields{"patientId": patient.ID})
	phone.Synchronize(t, currentVisit.Create())
	phone.Synchronize(t, buildCreations(t, 30, api.EntityNameVisit, records.Fields{"patientId": patient.ID, "plannedAt": "2025-03-01T09:00"})...)

	response := testphone.New(phone.Client).Exchange(t)

	assert.Equal(t, map[api.EntityName][]records.Fields{"patient": {patient.Fields}, "visit": {currentVisit.Fields}}, response.Records)
	assert.True(t, response.IsWorkingSetComplete)
	assert.Equal(t, 30, response.RemainingCount)
}

func TestPageOfLargeRecordsStopsAtItsByteLimit(t *testing.T) {
	_, phone := startPhone(t)
	largeVisit := records.Fields{"patientId": createPatient(t, phone).ID, "note": strings.Repeat("€", 2000)}
	otherPhone := testphone.New(phone.Client)
	otherPhone.Synchronize(t)

	phone.Synchronize(t, buildCreations(t, 400, api.EntityNameVisit, largeVisit)...)

	assert.True(t, otherPhone.Exchange(t).HasMore)
	assert.False(t, otherPhone.Exchange(t).HasMore)
}

func TestPushReturnsItsRecordsAsAnotherPhonePullsThem(t *testing.T) {
	_, phone := startPhone(t)
	parent := records.Fields{"patientId": createPatient(t, phone).ID}
	otherPhone := testphone.New(phone.Client)

	phone.Synchronize(t, slices.Concat(buildCreations(t, 1, api.EntityNameVisit, parent), buildCreations(t, 1, api.EntityNameInvoice, parent))...)
	otherPhone.Synchronize(t)

	assert.Equal(t, otherPhone.Records, phone.Records)
}

func TestBatchAboveTheCountLimitIsRefused(t *testing.T) {
	_, phone := startPhone(t)
	deletion := testphone.BuildRecord(t, api.EntityNameReminder, nil).Delete()

	response := phone.Post(t, slices.Repeat([]api.Mutation{deletion}, 1001)...)

	require.Equal(t, http.StatusBadRequest, response.Status)
	assert.Equal(t, "mutations", *response.GetError(t).Field)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	_, phone := startPhone(t)
	phone.Cursor = new("42")

	response := phone.Post(t)

	require.Equal(t, http.StatusBadRequest, response.Status)
	assert.Equal(t, "cursor", *response.GetError(t).Field)
}

func TestOnlyExpiredOutcomesAreDeleted(t *testing.T) {
	server, phone := startPhone(t)
	createPatient(t, phone)
	require.NoError(t, server.App.Database.Exec("UPDATE mutation_outcomes SET applied_at = now() - interval '181 days'").Error)
	recentPatient := createPatient(t, phone)

	require.NoError(t, server.App.Records.DeleteExpiredOutcomes(t.Context()))

	var actual []string
	require.NoError(t, server.App.Database.Table("mutation_outcomes").Pluck("record_id", &actual).Error)
	assert.Equal(t, []string{recentPatient.ID.String()}, actual)
}

func TestTransactionPlansAnIndexScanWhileATableIsSmall(t *testing.T) {
	server, phone := startPhone(t)
	createPatient(t, phone)
	require.NoError(t, server.App.Database.Exec("ANALYZE patients").Error)

	var planLines []string
	require.NoError(t, server.App.Records.Write(t.Context(), phone.ID, func(tx *records.Transaction) error {
		return tx.DB().Raw("EXPLAIN SELECT * FROM patients WHERE nurse_id = ?", phone.ID).Scan(&planLines).Error
	}))

	assert.Contains(t, planLines[0], "Index Scan")
}
