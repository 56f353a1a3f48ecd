package claims_test

import (
	"fmt"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testserver"
)

// fixture is one nurse on a server of her own.
type fixture struct {
	t       *testing.T
	server  *testserver.Server
	gateway *fakeGateway
	nurse   *testserver.Client
}

func startFixture(t *testing.T, overrides config.Environment) fixture {
	t.Helper()
	t.Parallel()
	fake := startFakeGateway(t)
	environment := config.Environment{"GATEWAY_URL": fake.url, "GATEWAY_POLL_INTERVAL": "1s", "CLAIM_SWEEP_INTERVAL": "1h"}
	maps.Copy(environment, overrides)
	return fixture{t: t, server: testserver.Start(t, environment), gateway: fake}.addNurse()
}

func (f fixture) addNurse() fixture {
	f.nurse = f.server.SignUpNurse(f.t)
	patient := records.Fields{"id": patientID, "isPalliative": false, "address": "", "createdAt": "2027-01-08T08:00:00.000Z"}
	require.Empty(f.t, f.pushRecord("patient", billedPatient.With(patient)))
	return f
}

const patientID = "5b0e4f0c-7a43-4d0b-9c57-0d6f1f6b2a11"

var billedPatient = records.Fields{
	"lastName": "Martin", "firstName": "Jeanne", "birthDate": "1948-03-12", "birthRank": 1, "ssn": "248036912304549", "insuredName": nil,
	"fundCode": "016910000", "fundScheme": "general", "complementaryId": "75500017", "memberNo": "A1", "fullExemption": false,
}

func buildLine(visitID uuid.UUID, amountCents int) records.Fields {
	return records.Fields{
		"visitId": visitID, "performedAt": "2027-01-08T09:00", "prescriptionId": nil, "kind": "act", "actCode": "injection", "letterKey": "AMI",
		"coefficient": 1, "unitRateCents": amountCents, "percent": 100, "rank": 1, "amountCents": amountCents, "reason": "only_act", "fundRatePercent": 60,
	}
}

// buildAmounts returns the fields that bill one visit: 60% to the fund and 40% to the insurer.
func buildAmounts(visitID uuid.UUID, totalCents int) records.Fields {
	return records.Fields{
		"visitIds": []any{visitID.String()}, "lines": []any{buildLine(visitID, totalCents)}, "totalCents": totalCents,
		"fundShareCents": totalCents * 6 / 10, "complementaryShareCents": totalCents * 4 / 10, "patientShareCents": 0,
	}
}

// buildInvoice returns a queued invoice of 1000 cents.
func buildInvoice(overrides records.Fields) records.Fields {
	return buildAmounts(uuid.New(), 1000).With(records.Fields{
		"id": uuid.NewString(), "patientId": patientID, "careDate": "2027-01-08", "revision": 1, "status": "queued", "mode": "card",
		"billsRemainderToPatient": false, "patient": billedPatient, "prescriptions": []any{}, "createdAt": "2027-01-08T08:00:00.000Z",
	}).With(overrides)
}

// pushMutation returns the code of the refusal, or "".
func (f fixture) pushMutation(mutation records.Fields) string {
	request := records.Fields{"cursor": nil, "mutations": []any{mutation.With(records.Fields{"id": uuid.New()})}}
	response := testserver.Decode[api.SyncResponse](f.t, f.nurse.Send(f.t, http.MethodPost, "/sync", request))
	if len(response.Refusals) == 0 {
		return ""
	}
	return response.Refusals[0].Error.Code
}

func (f fixture) pushRecord(entity api.EntityName, record records.Fields) string {
	return f.pushMutation(records.Fields{"entity": entity, "recordId": record["id"], "operation": "create", "fields": record})
}

func (f fixture) pushDeletion(entity api.EntityName, record records.Fields) string {
	return f.pushMutation(records.Fields{"entity": entity, "recordId": record["id"], "operation": "delete", "fields": records.Fields{}})
}

// pushUpdate changes an invoice that the phone holds as previous.
func (f fixture) pushUpdate(previous, changes records.Fields) string {
	return f.pushMutation(records.Fields{"entity": "invoice", "recordId": previous["id"], "operation": "update", "fields": changes, "previous": previous})
}

func (f fixture) reloadInvoice(invoice records.Fields) records.Fields {
	stored, _, err := f.server.App.Records.Find(f.t.Context(), f.nurse.ID, api.EntityNameInvoice, invoice.ID("id"))
	require.NoError(f.t, err)
	return stored
}

func (f fixture) queueInvoice(overrides records.Fields) records.Fields {
	invoice := buildInvoice(overrides)
	require.Empty(f.t, f.pushRecord("invoice", invoice))
	return f.reloadInvoice(invoice)
}

func (f fixture) queueNextRevision(invoice, changes records.Fields) records.Fields {
	require.Empty(f.t, f.pushUpdate(invoice, changes.With(records.Fields{"status": "queued", "revision": invoice.Int("revision") + 1})))
	return f.reloadInvoice(invoice)
}

func (f fixture) sendInvoice(invoice records.Fields) testserver.Response {
	body := invoice.Pick("revision", "totalCents").With(records.Fields{"invoiceId": invoice["id"]})
	return f.nurse.Send(f.t, http.MethodPost, fmt.Sprintf("/invoices/%d/send", invoice.Int("number")), body)
}

func (f fixture) createSentInvoice() records.Fields {
	invoice := f.queueInvoice(nil)
	require.Equal(f.t, http.StatusOK, f.sendInvoice(invoice).Status)
	return f.reloadInvoice(invoice)
}

func (f fixture) createRejectedInvoice(payer api.Payer) records.Fields {
	invoice := f.createSentInvoice()
	f.gateway.emitEvents(f.t, f.buildRejection(invoice, payer))
	return f.reloadInvoice(invoice)
}

func (f fixture) pullRecords() api.SyncResponse {
	return testserver.Decode[api.SyncResponse](f.t, f.nurse.Send(f.t, http.MethodPost, "/sync", records.Fields{"cursor": nil, "mutations": []any{}}))
}

// listPayments returns the named fields of the nurse's payments.
func (f fixture) listPayments(names ...string) []records.Fields {
	var payments []records.Fields
	require.NoError(f.t, f.server.App.Records.Write(f.t.Context(), f.nurse.ID, func(tx *records.Transaction) error {
		stored, err := tx.List(api.EntityNamePayment, "true", nil)
		for _, payment := range stored {
			payments = append(payments, payment.Pick(names...))
		}
		return err
	}))
	return payments
}

func (f fixture) buildEvent(fields records.Fields) records.Fields {
	return records.Fields{"id": uuid.New(), "nurseId": f.nurse.ID, "payer": "fund", "occurredAt": "2027-01-11T06:00:00Z"}.With(fields)
}

func (f fixture) buildRejection(invoice records.Fields, payer api.Payer) records.Fields {
	return f.buildEvent(invoice.Pick("number", "revision").With(records.Fields{"type": "rejected", "payer": payer, "rejectCode": "0460 051"}))
}

// buildRemittance returns a transfer from the fund. itemCents maps invoice numbers to amounts.
func (f fixture) buildRemittance(amountCents int, itemCents map[int]int) records.Fields {
	items := []any{}
	for number, cents := range itemCents {
		items = append(items, records.Fields{"number": number, "revision": 1, "amountCents": cents})
	}
	return f.buildEvent(records.Fields{
		"type":       "remittance",
		"remittance": records.Fields{"reference": "CPAM-1", "paidOn": "2027-01-12", "amountCents": amountCents, "items": items},
	})
}
