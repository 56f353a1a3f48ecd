package support

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/records"
)

const exchangeDeadline = 24 * time.Hour

// CompleteExchange marks the reader replaced and closes the ticket.
func (handler *Handler) CompleteExchange(ctx context.Context, request api.CompleteExchangeRequestObject) (api.CompleteExchangeResponseObject, error) {
	ticket, err := handler.endExchange(ctx, request.TicketID, api.ExchangeStatusCompleted, api.CardReaderStatusReplaced)
	return api.CompleteExchange200JSONResponse(ticket), err
}

// CancelExchange puts the reader back in use and closes the ticket.
func (handler *Handler) CancelExchange(ctx context.Context, request api.CancelExchangeRequestObject) (api.CancelExchangeResponseObject, error) {
	ticket, err := handler.endExchange(ctx, request.TicketID, api.ExchangeStatusCancelled, api.CardReaderStatusPaired)
	return api.CancelExchange200JSONResponse(ticket), err
}

func (handler *Handler) endExchange(ctx context.Context, ticketID uuid.UUID, outcome api.ExchangeStatus, readerStatus api.CardReaderStatus) (api.Ticket, error) {
	return handler.updateTicket(ctx, ticketID, func(transaction *records.Transaction, ticket *supportTicket) error {
		if ticket.hasExchangeStatus(outcome) {
			return nil
		}
		if !ticket.hasExchangeStatus(api.ExchangeStatusRequested) {
			return apierror.New(http.StatusConflict, "no_requested_exchange", fmt.Sprintf("ticket %s has no requested exchange", ticketID))
		}
		ticket.ExchangeStatus = &outcome
		ticket.recordActivity(api.TicketStatusClosed)
		return setReaderStatus(transaction, ticket.ReaderID, readerStatus)
	})
}

func (ticket *supportTicket) hasExchangeStatus(status api.ExchangeStatus) bool {
	return ticket.ExchangeStatus != nil && *ticket.ExchangeStatus == status
}

// setReaderStatus does nothing for a reader that never paired or that the nurse has removed.
func setReaderStatus(transaction *records.Transaction, readerID *uuid.UUID, status api.CardReaderStatus) error {
	if readerID == nil {
		return nil
	}
	if _, isFound, err := transaction.Find(api.EntityNameCardReader, *readerID); err != nil || !isFound {
		return err
	}
	return transaction.Update(api.EntityNameCardReader, *readerID, records.Fields{"status": string(status)})
}
