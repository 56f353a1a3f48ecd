package claims

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

func buildEvent(eventType api.InvoiceEventType, payer api.Payer, revision, amountCents int) api.InvoiceEvent {
	return api.InvoiceEvent{ID: uuid.NewString(), Type: eventType, Payer: &payer, Revision: revision, AmountCents: &amountCents}
}

// computeAfter returns the state of an invoice that billed 600 to the fund and 400 to the insurer in revision 1.
func computeAfter(events ...api.InvoiceEvent) records.Fields {
	claim := invoice{Status: api.InvoiceStatusQueued}
	claim.Events.addEvents(
		buildEvent("queued", "fund", 1, 600), buildEvent("queued", "complementary", 1, 400),
		buildEvent("sent", "fund", 1, 0), buildEvent("sent", "complementary", 1, 0))
	claim.Events.addEvents(events...)
	return claim.computeServerFields()
}

func TestStatusFollowsFromTheEvents(t *testing.T) {
	fundRejection := buildEvent("rejected", "fund", 1, 0)
	fundPayment := buildEvent("paid", "fund", 1, 600)
	fundResend := eventLog{fundRejection, buildEvent("queued", "fund", 2, 600), buildEvent("sent", "fund", 2, 0)}
	insurerRejection := buildEvent("rejected", "complementary", 1, 0)

	for name, testCase := range map[string]struct {
		events   eventLog
		expected string
	}{
		"one acknowledgement is enough":                        {eventLog{buildEvent("acknowledged", "fund", 1, 0)}, "acknowledged"},
		"a short payment makes the invoice paid":               {eventLog{buildEvent("paid", "fund", 1, 100)}, "paid"},
		"a rejection outranks another payer's payment":         {eventLog{fundPayment, insurerRejection}, "rejected"},
		"a payer's full payment clears its own rejection":      {eventLog{fundRejection, fundPayment}, "paid"},
		"a payer's short payment leaves its rejection":         {eventLog{fundRejection, buildEvent("paid", "fund", 1, 599)}, "rejected"},
		"a recovery brings a cleared rejection back":           {eventLog{fundRejection, fundPayment, buildEvent("paid", "fund", 1, -600)}, "rejected"},
		"a later revision answers the rejection":               {fundResend, "sent"},
		"a payment of a superseded revision changes no status": {slices.Concat(fundResend, eventLog{fundPayment}), "sent"},
		"a payer that was not billed again can still reject":   {slices.Concat(fundResend, eventLog{insurerRejection}), "rejected"},
		"a withdrawn share no longer counts":                   {eventLog{fundPayment, insurerRejection, buildEvent("queued", "complementary", 2, 0)}, "paid"},
		"a share in the queue outranks another's payment":      {eventLog{fundPayment, insurerRejection, buildEvent("queued", "complementary", 2, 400)}, "queued"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, computeAfter(testCase.events...)["status"])
		})
	}
}

func TestStateIgnoresTheOrderAndRepetitionOfEvents(t *testing.T) {
	events := eventLog{
		buildEvent("acknowledged", "fund", 1, 0), buildEvent("rejected", "fund", 1, 0), buildEvent("queued", "fund", 2, 600),
		buildEvent("sent", "fund", 2, 0), buildEvent("paid", "fund", 2, 600), buildEvent("paid", "complementary", 1, 250),
	}
	events = slices.Concat(events, events)
	random := rand.New(rand.NewPCG(1, 2))

	for range 200 {
		random.Shuffle(len(events), func(first, second int) { events[first], events[second] = events[second], events[first] })
		actual := computeAfter(events...).Pick("status", "paidCents")
		assert.Equal(t, records.Fields{"status": "paid", "paidCents": 850}, actual)
	}
}
