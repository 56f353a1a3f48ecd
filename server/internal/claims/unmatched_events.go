package claims

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

type unmatchedEvent struct {
	NurseID uuid.UUID
	Number  int
	ID      string
	Content api.InvoiceEvent `gorm:"serializer:json"`
}

func storeUnmatchedEvent(tx *records.Transaction, number int, event api.InvoiceEvent) error {
	row := unmatchedEvent{NurseID: tx.NurseID, Number: number, ID: event.ID, Content: event}
	if err := tx.DB().Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store an event about unknown invoice number %d: %w", number, err)
	}
	return nil
}

// takeUnmatchedEvents removes and returns the events kept for number, and matches their payments to invoiceID.
func takeUnmatchedEvents(tx *records.Transaction, number int, invoiceID uuid.UUID) ([]api.InvoiceEvent, error) {
	var rows []unmatchedEvent
	err := tx.DB().Raw("DELETE FROM unmatched_events WHERE nurse_id = ? AND number = ? RETURNING *", tx.NurseID, number).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("take the events about invoice number %d: %w", number, err)
	}
	events := make([]api.InvoiceEvent, len(rows))
	for index, row := range rows {
		events[index] = row.Content
		if row.Content.Type != api.InvoiceEventTypePaid {
			continue
		}
		// A paid event has the id of its payment.
		if err := matchPayment(tx, uuid.MustParse(row.ID), invoiceID); err != nil {
			return nil, err
		}
	}
	return events, nil
}

// matchPayment overrides the invoice that the nurse may have assigned the payment to.
func matchPayment(tx *records.Transaction, paymentID, invoiceID uuid.UUID) error {
	payment, _, err := tx.Find(api.EntityNamePayment, paymentID)
	if err != nil {
		return err
	}
	if err := logManualPayment(tx, payment.ID("invoiceId"), paymentID, nil); err != nil {
		return err
	}
	return tx.Update(api.EntityNamePayment, paymentID, records.Fields{"invoiceId": invoiceID, "isMatched": true})
}
