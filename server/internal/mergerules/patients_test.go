package mergerules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
)

var hiding = records.Fields{"deletedAt": "2027-01-08T10:00:00.000Z"}

func TestDeletingAnUnbilledPatientErasesEveryRecord(t *testing.T) {
	fixture := startPractice(t)
	vitalSign := testphone.BuildRecord(t, api.EntityNameVitalSign, records.Fields{"patientId": fixture.patient.ID})

	fixture.Synchronize(t, vitalSign.Create(), fixture.patient.Delete())

	assert.Empty(t, fixture.Records)
}

func TestDeletingAPatientAfterHerKnownDraftErasesEveryRecord(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)

	fixture.Synchronize(t, fixture.validatedVisit.Delete(), fixture.draft.Delete(), fixture.patient.Delete())

	assert.Empty(t, fixture.Records)
}

func TestDeletingAPatientBilledElsewhereHidesHerAndReturnsHerRecords(t *testing.T) {
	fixture := startPractice(t)
	fixture.billVisit(t)
	clear(fixture.Records)

	fixture.Synchronize(t, fixture.patient.Delete())

	assert.NotNil(t, fixture.Find(fixture.patient)["deletedAt"])
	assert.Len(t, fixture.Records, 4)
}

func TestDeletedPatientDoesNotComeBack(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.patient.Delete())

	fixture.Synchronize(t,
		fixture.patient.Update(records.Fields{"address": "3 rue Neuve"}),
		fixture.patient.Create(), fixture.prescription.Create(), fixture.plannedVisit.Create())

	assert.Empty(t, fixture.Records)
}

func TestHiddenPatientStaysHidden(t *testing.T) {
	fixture := startPractice(t)

	fixture.Synchronize(t, fixture.patient.Update(hiding), fixture.patient.Update(records.Fields{"deletedAt": nil}))

	assert.Equal(t, "2027-01-08T10:00:00.000Z", fixture.Find(fixture.patient)["deletedAt"])
}

func TestHiddenPatientHasNoPlannedVisit(t *testing.T) {
	fixture := startPractice(t)
	lateVisit := testphone.BuildRecord(t, api.EntityNameVisit, records.Fields{"patientId": fixture.patient.ID})

	fixture.Synchronize(t, fixture.patient.Update(hiding), lateVisit.Create())

	assert.Nil(t, fixture.Find(fixture.plannedVisit))
	assert.Nil(t, fixture.Find(lateVisit))
}

func TestPrescriptionOfAValidatedVisitIsNotDeleted(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)

	fixture.Synchronize(t, fixture.prescription.Delete())

	assert.Equal(t, fixture.prescription.Fields, fixture.Find(fixture.prescription))
}

func TestPrescriptionThatOnlyAClaimCitesIsNotDeleted(t *testing.T) {
	fixture := startPractice(t)
	fixture.billVisit(t)
	cited := testphone.BuildRecord(t, api.EntityNamePrescription, records.Fields{"patientId": fixture.patient.ID})
	fixture.Synchronize(t, cited.Create())
	require.NoError(t, fixture.server.App.Records.Write(t.Context(), fixture.ID, func(tx *records.Transaction) error {
		return tx.Update(api.EntityNameInvoice, fixture.draft.ID, records.Fields{"prescriptions": []any{map[string]any{
			"id": cited.ID.String(), "prescriberId": "691234561", "prescriberName": nil, "issuedOn": "2027-01-08", "exemption": nil,
		}}})
	}))

	fixture.Synchronize(t, cited.Delete())

	assert.Equal(t, cited.Fields, fixture.Find(cited))
}

func TestValidationUndoneForADeletedPatientLeavesNoRecord(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.patient.Delete())
	fixture.validateVisit(t)

	fixture.Synchronize(t, fixture.validatedVisit.Update(undo))

	assert.Empty(t, fixture.Records)
}

func TestEditOfARecordCreatedForADeletedPatientNeedsNoAttention(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.patient.Delete())
	late := testphone.BuildRecord(t, api.EntityNamePrescription, records.Fields{"patientId": fixture.patient.ID})

	response := fixture.Exchange(t, late.Create(), late.Update(records.Fields{"durationDays": 2}))

	assert.Empty(t, response.Refusals)
}
