package claims_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testserver"
)

func (f fixture) waitForStatus(invoice records.Fields, status string) {
	testserver.WaitUntil(f.t, "the invoice is "+status, func() bool { return f.reloadInvoice(invoice)["status"] == status })
}

func TestARepeatedSendReturnsTheStoredReply(t *testing.T) {
	f := startFixture(t, nil)
	invoice := f.createSentInvoice()

	assert.JSONEq(t, `{"outcome": "accepted"}`, string(f.sendInvoice(invoice).Body))
	assert.Len(t, f.gateway.listCalls(), 1)
}

func TestARejectedReplyRejectsEveryBilledShare(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.setReply(records.Fields{"outcome": "rejected", "rejectCode": "0250 050"})

	invoice := f.createSentInvoice()

	assert.Equal(t, "rejected", invoice["status"])
	assert.Len(t, invoice["rejections"], 2)
}

func TestAnotherNursesNumberIsNotFound(t *testing.T) {
	f := startFixture(t, nil)

	assert.Equal(t, http.StatusNotFound, f.addNurse().sendInvoice(f.queueInvoice(nil)).Status)
}

func TestAnInvalidReplyLeavesTheInvoiceQueued(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.setReply(records.Fields{"outcome": "rejected"})
	invoice := f.queueInvoice(nil)

	assert.Equal(t, "gateway_unavailable", f.sendInvoice(invoice).GetError(t).Code)
	assert.Equal(t, "queued", f.reloadInvoice(invoice)["status"])
}

func TestATaskRetriesAFailedSend(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.setStatus(http.StatusBadGateway)
	invoice := f.queueInvoice(nil)
	require.Equal(t, http.StatusServiceUnavailable, f.sendInvoice(invoice).Status)

	f.gateway.setStatus(http.StatusOK)

	f.waitForStatus(invoice, "sent")
	assert.Len(t, f.gateway.listCalls(), 1)
}

func TestTheSweepDeliversAClaimThatNoPhoneSends(t *testing.T) {
	f := startFixture(t, config.Environment{"CLAIM_SWEEP_INTERVAL": "1s"})

	f.waitForStatus(f.queueInvoice(nil), "sent")

	assert.Len(t, f.gateway.listCalls(), 1)
}

func TestScenario25AClaimWhoseTaskIsArchivedIsDeliveredOnce(t *testing.T) {
	f := startFixture(t, config.Environment{"CLAIM_SWEEP_INTERVAL": "1s"})
	inspector, queueName := asynq.NewInspectorFromRedisClient(f.server.App.Redis), f.server.App.Config.RedisNamespace
	require.NoError(t, inspector.PauseQueue(queueName))
	invoice := f.queueInvoice(nil)
	testserver.WaitUntil(t, "a task is archived", func() bool {
		// The call fails until the first task creates the queue.
		archivedCount, err := inspector.ArchiveAllPendingTasks(queueName)
		return err == nil && archivedCount > 0
	})
	require.Empty(t, f.gateway.listCalls())

	require.NoError(t, inspector.UnpauseQueue(queueName))

	f.waitForStatus(invoice, "sent")
	assert.Len(t, f.gateway.listCalls(), 1)
}

func TestAKeyThatTheGatewayHoldsWithOtherContentIsRejectedAsADuplicate(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.setStatus(http.StatusUnprocessableEntity)

	assert.JSONEq(t, `{"outcome": "rejected", "rejectCode": "0180 051"}`, string(f.sendInvoice(f.queueInvoice(nil)).Body))
}

func TestASubmissionOmitsUnpaidActs(t *testing.T) {
	f := startFixture(t, nil)
	visitID := uuid.New()

	f.sendInvoice(f.queueInvoice(buildAmounts(visitID, 1000).With(records.Fields{"lines": []any{buildLine(visitID, 1000), buildLine(visitID, 0)}})))

	assert.Len(t, f.gateway.listCalls()[0].Lines, 1)
}

func TestALaterRevisionBillsOnlyTheRejectedShare(t *testing.T) {
	f := startFixture(t, nil)

	f.sendInvoice(f.queueNextRevision(f.createRejectedInvoice("complementary"), nil))

	assert.Equal(t, []gateway.Share{{Payer: "complementary", AmountCents: 400}}, f.gateway.listCalls()[1].Shares)
}

func TestALaterRevisionBillsAPayerThatHadNoShare(t *testing.T) {
	f := startFixture(t, nil)
	exempt := f.queueInvoice(records.Fields{"fundShareCents": 1000, "complementaryShareCents": 0})
	f.gateway.emitEvents(t, f.buildRejection(exempt, "fund"))

	f.sendInvoice(f.queueNextRevision(f.reloadInvoice(exempt), records.Fields{"fundShareCents": 600, "complementaryShareCents": 400}))

	assert.Equal(t, []gateway.Share{{Payer: "fund", AmountCents: 600}, {Payer: "complementary", AmountCents: 400}}, f.gateway.listCalls()[0].Shares)
}

func TestPassingAShareToThePatientClearsItsRejectionWithoutASubmission(t *testing.T) {
	f := startFixture(t, nil)

	invoice := f.queueNextRevision(f.createRejectedInvoice("complementary"), records.Fields{"complementaryShareCents": 0, "patientShareCents": 400})

	assert.Equal(t, records.Fields{"status": "sent", "rejections": []any{}}, invoice.Pick("status", "rejections"))
}

func TestListsTheInvoicesChangedSinceACursor(t *testing.T) {
	f := startFixture(t, nil)
	f.queueInvoice(nil)
	cursor := testserver.Decode[api.InvoicePage](t, f.nurse.Send(t, http.MethodGet, "/invoices", nil)).Cursor
	later := f.queueInvoice(nil)

	page := testserver.Decode[struct{ Invoices []records.Fields }](t, f.nurse.Send(t, http.MethodGet, "/invoices?since="+url.QueryEscape(cursor), nil))

	assert.Equal(t, []records.Fields{later}, page.Invoices)
}

func TestEligibilityReturnsThePayersAnswer(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.setReply(records.Fields{"fund": nil, "complementary": records.Fields{"complementaryId": "1", "memberNo": "B2"}})

	response := f.nurse.Send(t, http.MethodPost, "/eligibility", records.Fields{"patient": billedPatient, "careDate": "2027-01-08"})

	assert.JSONEq(t, `{"fund": null, "complementary": {"complementaryId": "1", "memberNo": "B2"}}`, string(response.Body))
}

func TestARefusedEligibilityRequestIsNoServerFault(t *testing.T) {
	f := startFixture(t, nil)
	f.gateway.setStatus(http.StatusUnprocessableEntity)

	response := f.nurse.Send(t, http.MethodPost, "/eligibility", records.Fields{"patient": billedPatient, "careDate": "2027-01-08"})

	assert.Equal(t, "gateway_unavailable", response.GetError(t).Code)
}
