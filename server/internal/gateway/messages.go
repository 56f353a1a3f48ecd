package gateway

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"chevet.fr/server/api"
)

// Submission is one revision of an invoice, as the gateway receives it.
type Submission struct {
	NurseID        uuid.UUID                 `json:"nurseId"`
	Number         int                       `json:"number"`
	Revision       int                       `json:"revision"`
	InvoiceID      uuid.UUID                 `json:"invoiceId"`
	ProfessionalID string                    `json:"professionalId"`
	BillingID      string                    `json:"billingId"`
	Mode           api.InvoiceMode           `json:"mode"`
	TotalCents     int                       `json:"totalCents"`
	Shares         []Share                   `json:"shares"`
	Patient        api.InvoicePatient        `json:"patient"`
	Prescriptions  []api.InvoicePrescription `json:"prescriptions"`
	Lines          []api.InvoiceLine         `json:"lines"`
}

// Share is what a submission bills one payer.
type Share struct {
	Payer       api.Payer `json:"payer"`
	AmountCents int       `json:"amountCents"`
}

// EventType is what a payer did.
type EventType string

// The values of EventType.
const (
	EventAcknowledged EventType = "acknowledged"
	EventRejected     EventType = "rejected"
	EventRemittance   EventType = "remittance"
)

// Event is a payer's message. An EventRemittance has Remittance; the others have Number and Revision.
type Event struct {
	ID         uuid.UUID   `json:"id"`
	Type       EventType   `json:"type"`
	NurseID    uuid.UUID   `json:"nurseId"`
	Payer      api.Payer   `json:"payer"`
	OccurredAt time.Time   `json:"occurredAt"`
	Number     int         `json:"number,omitempty"`
	Revision   int         `json:"revision,omitempty"`
	RejectCode *string     `json:"rejectCode,omitempty"`
	RejectText *string     `json:"rejectText,omitempty"`
	Remittance *Remittance `json:"remittance,omitempty"`
}

// Remittance is one bank transfer.
type Remittance struct {
	Reference   string           `json:"reference"`
	PaidOn      types.Date       `json:"paidOn"`
	AmountCents int              `json:"amountCents"`
	Items       []RemittanceItem `json:"items"`
}

// RemittanceItem is the part of a transfer for one invoice. AmountCents is negative for a recovery.
type RemittanceItem struct {
	Number      int `json:"number"`
	Revision    int `json:"revision"`
	AmountCents int `json:"amountCents"`
}

// InvalidEvent is a listed event that breaks the contract.
type InvalidEvent struct {
	Content json.RawMessage
	Reason  string
}

// EventPage is a page of the event stream. Cursor requests the next one.
type EventPage struct {
	Events        []Event
	InvalidEvents []InvalidEvent
	Cursor        string
	HasMore       bool
}

// ReceivedNumber is an invoice number that the gateway has seen.
type ReceivedNumber struct {
	Number    int       `json:"number"`
	InvoiceID uuid.UUID `json:"invoiceId"`
}
