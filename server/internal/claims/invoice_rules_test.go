package claims_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/records"
)

func TestRefusesAnInvalidInvoiceWithoutUsingANumber(t *testing.T) {
	f := startFixture(t, nil)
	for name, testCase := range map[string]struct {
		overrides    records.Fields
		expectedCode string
	}{
		"lines that miss the total":  {records.Fields{"totalCents": 1001, "fundShareCents": 601}, "invoice_inconsistent"},
		"shares that miss the total": {records.Fields{"patientShareCents": 1}, "invoice_inconsistent"},
		"a line of another visit":    {records.Fields{"visitIds": []any{uuid.New()}}, "invoice_inconsistent"},
		"a server-owned status":      {records.Fields{"status": "paid"}, "invalid_transition"},
		"a first revision of 2":      {records.Fields{"revision": 2}, "invoice_not_rejected"},
		"a date that does not exist": {records.Fields{"patient": billedPatient.With(records.Fields{"birthDate": "1948-02-31"})}, "invalid_field"},
	} {
		assert.Equal(t, testCase.expectedCode, f.pushRecord("invoice", buildInvoice(testCase.overrides)), name)
	}

	assert.Equal(t, 1, f.queueInvoice(nil).Int("number"))
}

func TestADraftHasNoNumber(t *testing.T) {
	f := startFixture(t, nil)

	draft := f.queueInvoice(records.Fields{"status": "draft", "number": 7})

	assert.Nil(t, draft["number"])
}

func TestConcurrentInvoicesGetNumbersWithoutGaps(t *testing.T) {
	f := startFixture(t, nil)
	numbers := make([]int, 10)

	var group sync.WaitGroup
	for index := range numbers {
		group.Go(func() { numbers[index] = f.queueInvoice(nil).Int("number") })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{1, 2, 3, 4, 5, 6, 7, 8, 9, 10}, numbers)
}

func TestRefusesASecondInvoiceForAVisitWithoutUsingANumber(t *testing.T) {
	f := startFixture(t, nil)
	amounts := buildAmounts(uuid.New(), 1000)
	f.queueInvoice(amounts)

	assert.Equal(t, "visit_already_billed", f.pushRecord("invoice", buildInvoice(amounts)))
	assert.Equal(t, 2, f.queueInvoice(nil).Int("number"))
}

func TestIgnoresTheSameBillFromASecondPhone(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice()

	assert.Empty(t, f.pushRecord("invoice", invoice.With(records.Fields{"status": "queued", "mode": "degraded"})))
	assert.Equal(t, invoice, f.reloadInvoice(invoice))
}

func TestRefusesOtherAmountsForAQueuedRevision(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.queueInvoice(nil)

	assert.Equal(t, "invoice_frozen", f.pushUpdate(invoice, buildAmounts(invoice.IDs("visitIds")[0], 2000)))
}

func TestRefusesOtherAmountsForASupersededRevision(t *testing.T) {
	f := startFixture(t, nil)
	firstRevision := f.createRejectedInvoice("fund")
	f.queueNextRevision(firstRevision, nil)

	otherBill := firstRevision.With(buildAmounts(firstRevision.IDs("visitIds")[0], 2000)).With(records.Fields{"status": "queued"})

	assert.Equal(t, "invoice_frozen", f.pushRecord("invoice", otherBill))
}

func TestAPhoneCannotMarkASentInvoicePaid(t *testing.T) {
	f := startFixture(t, nil)

	assert.Equal(t, "invalid_transition", f.pushUpdate(f.createSentInvoice(), records.Fields{"status": "paid"}))
}

func TestThePaperSheetDateStaysEditable(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice()

	require.Empty(t, f.pushUpdate(invoice, records.Fields{"paperSheetSentOn": "2027-01-09"}))

	assert.Equal(t, "2027-01-09", f.reloadInvoice(invoice)["paperSheetSentOn"])
}

func TestOnlyARejectedInvoiceCanBeReopened(t *testing.T) {
	f := startFixture(t, nil)

	assert.Equal(t, "invoice_not_rejected", f.pushUpdate(f.createSentInvoice(), records.Fields{"status": "draft", "revision": 2}))
}

func TestANumberedInvoiceKeepsItsVisits(t *testing.T) {
	f := startFixture(t, nil)
	changes := buildAmounts(uuid.New(), 1000).With(records.Fields{"status": "draft", "revision": 2})

	assert.Equal(t, "invoice_frozen", f.pushUpdate(f.createRejectedInvoice("fund"), changes))
}

func buildDailyFeeAmounts(performedAt string) records.Fields {
	visitID := uuid.New()
	line := buildLine(visitID, 1000).With(records.Fields{"reason": "daily_fee", "performedAt": performedAt})
	return buildAmounts(visitID, 1000).With(records.Fields{"lines": []any{line}})
}

func TestAPatientHasOneDailyFeePerDate(t *testing.T) {
	f := startFixture(t, nil)
	f.queueInvoice(buildDailyFeeAmounts("2027-01-08T07:00"))

	assert.Equal(t, "visit_already_billed", f.pushRecord("invoice", buildInvoice(buildDailyFeeAmounts("2027-01-08T19:00"))))
	assert.Empty(t, f.pushRecord("invoice", buildInvoice(buildDailyFeeAmounts("2027-01-09T07:00"))))
}

func TestACorrectionThatDropsTheDailyFeeFreesIt(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.queueInvoice(buildDailyFeeAmounts("2027-01-08T07:00"))
	f.gateway.emitEvents(t, f.buildRejection(invoice, "fund"))

	f.queueNextRevision(f.reloadInvoice(invoice), buildAmounts(invoice.IDs("visitIds")[0], 1000))

	assert.Empty(t, f.pushRecord("invoice", buildInvoice(buildDailyFeeAmounts("2027-01-08T19:00"))))
}
