package mergerules_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

// practice has a stored patient, prescription and planned visit. A mutation built from an
// outdated Record stands for a phone that has not pulled.
type practice struct {
	*testphone.Phone
	server       *testserver.Server
	patient      testphone.Record
	prescription testphone.Record
	plannedVisit testphone.Record
	// validation holds the changes that turn plannedVisit into validatedVisit, billed by draft.
	validation     records.Fields
	validatedVisit testphone.Record
	draft          testphone.Record
}

func startPractice(t *testing.T) practice {
	t.Helper()
	fixture := practice{server: testserver.Start(t, nil)}
	fixture.Phone = testphone.New(fixture.server.SignUpNurse(t))
	fixture.patient = testphone.BuildRecord(t, api.EntityNamePatient, nil)
	parent := records.Fields{"patientId": fixture.patient.ID}
	fixture.prescription = testphone.BuildRecord(t, api.EntityNamePrescription, parent)
	fixture.plannedVisit = testphone.BuildRecord(t, api.EntityNameVisit, parent)
	fixture.draft = testphone.BuildRecord(t, api.EntityNameInvoice, parent.With(records.Fields{"visitIds": []any{fixture.plannedVisit.ID}}))
	fixture.validation = records.Fields{
		"status":        "validated",
		"validatedAt":   "2027-01-08T08:05:00.000Z",
		"invoiceId":     fixture.draft.ID.String(),
		"performedActs": []any{map[string]any{"actCode": "sc_injection", "prescriptionId": fixture.prescription.ID.String()}},
	}
	fixture.validatedVisit = fixture.plannedVisit.With(fixture.validation)
	fixture.Synchronize(t, fixture.patient.Create(), fixture.prescription.Create(), fixture.plannedVisit.Create())
	return fixture
}

func (fixture practice) validateVisit(t *testing.T) {
	t.Helper()
	fixture.Synchronize(t, fixture.plannedVisit.Update(fixture.validation), fixture.draft.Create())
}

func (fixture practice) billVisit(t *testing.T) {
	t.Helper()
	fixture.validateVisit(t)
	require.NoError(t, fixture.server.App.Records.Write(t.Context(), fixture.ID, func(tx *records.Transaction) error {
		return tx.Update(api.EntityNameInvoice, fixture.draft.ID, records.Fields{"status": "sent", "number": 1})
	}))
}
