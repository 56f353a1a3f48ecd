package claims_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testserver"
)

// restoreEmptyBackup loses every claim, as a backup older than them would. It returns the phone's cursor from before.
func (f fixture) restoreEmptyBackup() string {
	cursor := f.pullRecords().Cursor
	for _, table := range []string{"invoices", "payments", "remittances", "invoice_numbers", "billed_items", "submissions"} {
		require.NoError(f.t, f.server.App.Database.Exec("DELETE FROM "+table).Error)
	}
	require.NoError(f.t, f.server.App.Database.Exec("UPDATE gateway_cursor SET value = ''").Error)
	_, err := f.server.RunCommand(f.t, "", "restore")
	require.NoError(f.t, err)
	return cursor
}

func (f fixture) offerInvoice(cursor string, invoice records.Fields) []api.OfferRefusal {
	offers := []any{records.Fields{"entity": "invoice", "recordId": invoice["id"], "fields": invoice}}
	response := f.nurse.Send(f.t, http.MethodPost, "/sync/offers", records.Fields{"cursor": cursor, "offers": offers})
	return testserver.Decode[api.OfferResponse](f.t, response).Refusals
}

func TestNumberingResumesAboveTheGatewaysHighestNumber(t *testing.T) {
	f := startFixture(t, nil)
	f.createSentInvoice()
	f.createSentInvoice()

	f.restoreEmptyBackup()

	assert.Equal(t, 3, f.queueInvoice(nil).Int("number"))
}

func TestRestoreFailsWithoutTheGateway(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.setStatus(http.StatusServiceUnavailable)

	_, err := f.server.RunCommand(t, "", "restore")

	assert.ErrorContains(t, err, "the gateway is unavailable")
}

func TestAnOfferedInvoiceKeepsItsNumberRevisionAndHistory(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.queueNextRevision(f.createRejectedInvoice("fund"), nil)
	f.sendInvoice(invoice)
	invoice = f.reloadInvoice(invoice)

	require.Empty(t, f.offerInvoice(f.restoreEmptyBackup(), invoice))

	assert.Equal(t, invoice, f.reloadInvoice(invoice))
}

func TestAnInvoiceKeepsANumberThatOnlyTheGatewayKnows(t *testing.T) {
	f := startFixture(t, nil)
	asHeldByPhone := buildInvoice(nil)
	f.sendInvoice(f.queueInvoice(asHeldByPhone))
	f.restoreEmptyBackup()

	f.sendInvoice(f.queueInvoice(asHeldByPhone))

	calls := f.gateway.listCalls()
	require.Len(t, calls, 2)
	assert.Equal(t, calls[0], calls[1])
}

func TestAnUndeliveredInvoiceWhoseNumberWasTakenGetsANewOne(t *testing.T) {
	f := startFixture(t, nil)
	undelivered := f.queueInvoice(nil)
	cursor := f.restoreEmptyBackup()
	f.queueInvoice(nil)

	require.Empty(t, f.offerInvoice(cursor, undelivered))
	f.sendInvoice(f.reloadInvoice(undelivered))

	assert.Equal(t, records.Fields{"number": 2.0, "status": "sent"}, f.reloadInvoice(undelivered).Pick("number", "status"))
}

func TestAPaymentReplayedBeforeItsInvoiceIsOfferedIsMatchedOnce(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice()
	f.gateway.emitEvents(t, f.buildRemittance(600, map[int]int{1: 600}))
	invoice = f.reloadInvoice(invoice)
	cursor := f.restoreEmptyBackup()
	testserver.WaitUntil(t, "the payment is replayed", func() bool { return len(f.listPayments()) == 1 })

	require.Empty(t, f.offerInvoice(cursor, invoice))

	assert.Equal(t, 600, f.reloadInvoice(invoice).Int("paidCents"))
	assert.Equal(t, []records.Fields{{"invoiceId": invoice["id"]}}, f.listPayments("invoiceId"))
}

func TestRefusesAnOfferWithInvalidEvents(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice().With(records.Fields{"events": []any{"paid"}})

	refusals := f.offerInvoice(f.restoreEmptyBackup(), invoice)

	require.Len(t, refusals, 1)
	assert.Equal(t, "events", *refusals[0].Error.Field)
}
