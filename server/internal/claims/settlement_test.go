package claims_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/records"
)

// buildCheque returns the insurer's direct payment of its whole share.
func buildCheque(invoice records.Fields) records.Fields {
	return records.Fields{"id": uuid.New(), "invoiceId": invoice["id"], "payer": "complementary", "method": "cheque", "amountCents": 400, "paidOn": "2027-01-08"}
}

func (f fixture) setWriteOffs(invoice records.Fields, writeOffs ...records.Fields) records.Fields {
	require.Empty(f.t, f.pushUpdate(invoice, records.Fields{"writeOffs": append([]records.Fields{}, writeOffs...)}))
	return f.reloadInvoice(invoice)
}

var insurerWriteOff = records.Fields{"payer": "complementary", "amountCents": 400}

func TestAPhoneCreatesOnlyDirectPayments(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice()
	for name, testCase := range map[string]struct {
		overrides    records.Fields
		expectedCode string
	}{
		"an insurer's cheque":  {nil, ""},
		"a patient's cheque":   {records.Fields{"payer": "patient"}, ""},
		"part of a remittance": {records.Fields{"remittanceId": uuid.New()}, "server_owned"},
		"a negative amount":    {records.Fields{"amountCents": -1}, "invalid_field"},
		"31 February":          {records.Fields{"paidOn": "2027-02-31"}, "invalid_field"},
	} {
		assert.Equal(t, testCase.expectedCode, f.pushRecord("payment", buildCheque(invoice).With(testCase.overrides)), name)
	}
}

func TestAPhoneCannotDeleteARemittedPayment(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.emitEvents(t, f.buildRemittance(600, nil))

	actualCode := f.pushDeletion("payment", f.listPayments("id")[0])

	assert.Equal(t, "server_owned", actualCode)
}

func TestAnInsurersChequeClearsItsRejection(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createRejectedInvoice("complementary")

	require.Empty(t, f.pushRecord("payment", buildCheque(invoice)))

	assert.Equal(t, records.Fields{"status": "paid", "rejections": []any{}}, f.reloadInvoice(invoice).Pick("status", "rejections"))
}

func TestDeletingTheChequeRestoresTheRejection(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createRejectedInvoice("complementary")
	cheque := buildCheque(invoice)
	require.Empty(t, f.pushRecord("payment", cheque))

	require.Empty(t, f.pushDeletion("payment", cheque))

	assert.Equal(t, "rejected", f.reloadInvoice(invoice)["status"])
}

func TestAWriteOffClearsARejection(t *testing.T) {
	f := startFixture(t, nil)

	invoice := f.setWriteOffs(f.createRejectedInvoice("complementary"), insurerWriteOff)

	assert.Equal(t, records.Fields{"status": "acknowledged", "rejections": []any{}}, invoice.Pick("status", "rejections"))
}

func TestReinstatingAShareRestoresItsRejection(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.setWriteOffs(f.createRejectedInvoice("complementary"), insurerWriteOff)

	assert.Equal(t, "rejected", f.setWriteOffs(invoice)["status"])
}

func TestALaterRevisionDoesNotBillAWrittenOffShare(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.setWriteOffs(f.createRejectedInvoice("complementary"), insurerWriteOff)
	f.gateway.emitEvents(t, f.buildRejection(invoice, "fund"))

	f.sendInvoice(f.queueNextRevision(f.reloadInvoice(invoice), nil))

	assert.Equal(t, []gateway.Share{{Payer: "fund", AmountCents: 600}}, f.gateway.listCalls()[1].Shares)
}

func TestAChequeForAShareThatALaterRevisionLoweredClearsItsRejection(t *testing.T) {
	f := startFixture(t, nil)
	firstRevision := f.createRejectedInvoice("fund")
	f.sendInvoice(f.queueNextRevision(firstRevision, records.Fields{"fundShareCents": 900, "complementaryShareCents": 100}))
	f.gateway.emitEvents(t, f.buildRejection(firstRevision, "complementary"))

	require.Empty(t, f.pushRecord("payment", buildCheque(firstRevision).With(records.Fields{"amountCents": 100})))

	assert.Equal(t, "paid", f.reloadInvoice(firstRevision)["status"])
}

// updatePayment changes the nurse's only payment, and returns the code of the refusal.
func (f fixture) updatePayment(changes records.Fields) string {
	return f.pushMutation(records.Fields{"entity": "payment", "recordId": f.listPayments("id")[0]["id"], "operation": "update", "fields": changes})
}

func TestAssignedMoneyClearsARejection(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createRejectedInvoice("fund")
	f.gateway.emitEvents(t, f.buildRemittance(600, map[int]int{99: 600}))

	require.Empty(t, f.updatePayment(records.Fields{"invoiceId": invoice["id"]}))

	assert.Equal(t, "paid", f.reloadInvoice(invoice)["status"])
}

func TestAPhoneCannotChangeTheAmountOfUnmatchedMoney(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.emitEvents(t, f.buildRemittance(600, nil))

	assert.Equal(t, "server_owned", f.updatePayment(records.Fields{"amountCents": 601}))
}

func TestAPhoneCannotMoveAMatchedPayment(t *testing.T) {
	f := startFixture(t, nil)
	f.createSentInvoice()
	f.gateway.emitEvents(t, f.buildRemittance(600, map[int]int{1: 600}))

	assert.Equal(t, "server_owned", f.updatePayment(records.Fields{"invoiceId": nil}))
}
