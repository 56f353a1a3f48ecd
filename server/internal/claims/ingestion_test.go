package claims_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/records"
)

func TestAGroupedTransferPaysEachInvoice(t *testing.T) {
	f := startFixture(t, nil)
	first, second := f.createSentInvoice(), f.createSentInvoice()

	f.gateway.emitEvents(t, f.buildRemittance(1150, map[int]int{1: 600, 2: 550}))

	assert.Equal(t, records.Fields{"paidCents": 600.0, "paidOn": "2027-01-12"}, f.reloadInvoice(first).Pick("paidCents", "paidOn"))
	assert.Equal(t, records.Fields{"paidCents": 550.0, "paidOn": "2027-01-12"}, f.reloadInvoice(second).Pick("paidCents", "paidOn"))
}

func TestARecoveryLowersTheAmountPaid(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice()

	f.gateway.emitEvents(t, f.buildRemittance(600, map[int]int{1: 600}), f.buildRemittance(-150, map[int]int{1: -150}))

	assert.Equal(t, 450, f.reloadInvoice(invoice).Int("paidCents"))
}

func TestKeepsMoneyThatMatchesNoInvoice(t *testing.T) {
	f := startFixture(t, nil)

	f.gateway.emitEvents(t, f.buildRemittance(725, map[int]int{99: 700}))

	assert.ElementsMatch(t, []records.Fields{
		{"invoiceId": nil, "invoiceNumber": 99.0, "amountCents": 700.0},
		{"invoiceId": nil, "invoiceNumber": nil, "amountCents": 25.0},
	}, f.listPayments("invoiceId", "invoiceNumber", "amountCents"))
}

func TestUnmatchedMoneyDoesNotPayALaterInvoiceWithThatNumber(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.emitEvents(t, f.buildRemittance(600, map[int]int{1: 600}))

	assert.Equal(t, 0, f.createSentInvoice().Int("paidCents"))
}

func TestAPaymentLeavesACorrectionInDraft(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createRejectedInvoice("complementary")
	require.Empty(t, f.pushUpdate(invoice, records.Fields{"status": "draft", "revision": 2}))

	f.gateway.emitEvents(t, f.buildRemittance(600, map[int]int{1: 600}))

	assert.Equal(t, records.Fields{"status": "draft", "paidCents": 600.0}, f.reloadInvoice(invoice).Pick("status", "paidCents"))
}

func TestInvalidEventsAreKeptAndDoNotBlockTheOthers(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice()
	rejection := f.buildRejection(invoice, "fund")

	f.gateway.emitEvents(t,
		rejection.With(records.Fields{"nurseId": uuid.New()}),
		rejection.With(records.Fields{"rejectText": "a\x00b"}),
		rejection.With(records.Fields{"type": "remittance"}),
		rejection.With(records.Fields{"occurredAt": "9999-12-31T23:00:00-05:00"}),
		rejection.With(records.Fields{"type": "remittance", "remittance": records.Fields{"reference": "", "paidOn": "0000-01-01", "amountCents": 1, "items": []any{}}}),
		f.buildRemittance(600, map[int]int{1: 600}))

	var invalidEventCount int64
	require.NoError(t, f.server.App.Database.Table("invalid_events").Count(&invalidEventCount).Error)
	assert.EqualValues(t, 5, invalidEventCount)
	assert.Equal(t, "paid", f.reloadInvoice(invoice)["status"])
}

func TestItemsThatAddUpBeyond32BitsDoNotBlockTheStream(t *testing.T) {
	f := startFixture(t, nil)
	itemCents := map[int]int{}
	for index := range 22 {
		itemCents[index+1] = 100_000_000
	}

	f.gateway.emitEvents(t, f.buildRemittance(0, itemCents))

	assert.Contains(t, f.listPayments("amountCents"), records.Fields{"amountCents": -2_200_000_000.0})
}
