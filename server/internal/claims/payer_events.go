package claims

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/pointers"
	"chevet.fr/server/internal/records"
)

// eventMatcher applies gateway events to one nurse's invoices.
type eventMatcher struct {
	tx                 *records.Transaction
	invoiceIDsByNumber map[int]*uuid.UUID
}

func applyPayerEvents(tx *records.Transaction, events []gateway.Event) error {
	invoices, err := tx.List(api.EntityNameInvoice, "number = ANY (CAST(@numbers AS integer[]))", records.Arguments{"numbers": formatQuotedNumbers(events)})
	if err != nil {
		return err
	}
	matcher := eventMatcher{tx: tx, invoiceIDsByNumber: map[int]*uuid.UUID{}}
	for _, fields := range invoices {
		matcher.invoiceIDsByNumber[fields.Int("number")] = new(fields.ID("id"))
	}
	for _, event := range events {
		if event.Type == gateway.EventRemittance {
			err = matcher.applyRemittance(event)
		} else {
			err = matcher.applyVerdict(event)
		}
		if err != nil {
			return fmt.Errorf("apply gateway event %s: %w", event.ID, err)
		}
	}
	return nil
}

// formatQuotedNumbers returns a PostgreSQL array literal.
func formatQuotedNumbers(events []gateway.Event) string {
	var numbers []string
	for _, event := range events {
		numbers = append(numbers, strconv.Itoa(event.Number))
		for _, item := range pointers.GetValue(event.Remittance).Items {
			numbers = append(numbers, strconv.Itoa(item.Number))
		}
	}
	return "{" + strings.Join(numbers, ",") + "}"
}

// applyVerdict applies an acknowledgement or a rejection.
func (matcher eventMatcher) applyVerdict(event gateway.Event) error {
	return matcher.logEvent(event.Number, api.InvoiceEvent{
		ID:         event.ID.String(),
		Type:       api.InvoiceEventType(event.Type),
		Revision:   event.Revision,
		OccurredAt: event.OccurredAt,
		Payer:      &event.Payer,
		RejectCode: event.RejectCode,
		RejectText: event.RejectText,
	})
}

// applyRemittance stores a transfer under its event's id, with payments that add up to its amount.
func (matcher eventMatcher) applyRemittance(event gateway.Event) error {
	if _, isStored, err := matcher.tx.Find(api.EntityNameRemittance, event.ID); err != nil || isStored {
		return err
	}
	transfer := event.Remittance
	unexplainedCents := transfer.AmountCents
	for index, item := range transfer.Items {
		unexplainedCents -= item.AmountCents
		if err := matcher.applyItem(event, index, item); err != nil {
			return err
		}
	}
	if unexplainedCents != 0 {
		if err := matcher.tx.Put(api.EntityNamePayment, newPayment(event, len(transfer.Items), unexplainedCents)); err != nil {
			return err
		}
	}
	return matcher.tx.Put(api.EntityNameRemittance, api.Remittance{
		ID: event.ID, Payer: &event.Payer, Reference: &transfer.Reference, AmountCents: &transfer.AmountCents, PaidOn: &transfer.PaidOn,
	})
}

func (matcher eventMatcher) applyItem(event gateway.Event, index int, item gateway.RemittanceItem) error {
	payment := newPayment(event, index, item.AmountCents)
	payment.InvoiceNumber, payment.InvoiceID = &item.Number, matcher.invoiceIDsByNumber[item.Number]
	payment.IsMatched = new(payment.InvoiceID != nil)
	if err := matcher.tx.Put(api.EntityNamePayment, payment); err != nil {
		return err
	}
	return matcher.logEvent(item.Number, api.InvoiceEvent{
		ID:          payment.ID.String(),
		Type:        api.InvoiceEventTypePaid,
		Revision:    item.Revision,
		OccurredAt:  event.OccurredAt,
		Payer:       &event.Payer,
		AmountCents: &item.AmountCents,
		PaidOn:      &payment.PaidOn,
	})
}

// newPayment derives the payment's id, so that a transfer replayed after a restore makes the same records.
func newPayment(event gateway.Event, index, amountCents int) api.Payment {
	return api.Payment{
		ID:           uuid.NewSHA1(event.ID, []byte(strconv.Itoa(index))),
		RemittanceID: &event.ID,
		IsMatched:    new(false),
		Payer:        event.Payer,
		Method:       api.PaymentMethodTransfer,
		AmountCents:  amountCents,
		PaidOn:       event.Remittance.PaidOn,
	}
}

func (matcher eventMatcher) logEvent(number int, event api.InvoiceEvent) error {
	invoiceID := matcher.invoiceIDsByNumber[number]
	if invoiceID == nil {
		return storeUnmatchedEvent(matcher.tx, number, event)
	}
	return appendInvoiceEvents(matcher.tx, *invoiceID, event)
}
