package support

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/database"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/paging"
	"chevet.fr/server/internal/records"
)

const maxListedTickets = 200

// ListTickets returns the caller's most recently active tickets.
func (handler *Handler) ListTickets(ctx context.Context, _ api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	nurseID := identity.GetNurseID(ctx)
	var tickets []api.Ticket
	err := handler.database.WithContext(ctx).Model(&supportTicket{}).
		Where("nurse_id = ?", nurseID).Order("updated_at DESC").Limit(maxListedTickets).Find(&tickets).Error
	if err != nil {
		return nil, fmt.Errorf("list the tickets of nurse %s: %w", nurseID, err)
	}
	return api.ListTickets200JSONResponse{Tickets: tickets, Contacts: handler.contacts}, nil
}

// OpenTicket creates a ticket, or returns the one that the request repeats.
func (handler *Handler) OpenTicket(ctx context.Context, request api.OpenTicketRequestObject) (api.OpenTicketResponseObject, error) {
	nurseID, requested := identity.GetNurseID(ctx), *request.Body
	if requested.ReaderID != nil && requested.Type != api.TicketTypeReaderExchange {
		return nil, apierror.InvalidField("readerId", fmt.Sprintf("readerId is set, but type is %s", requested.Type))
	}
	if err := handler.limiter.Consume(ctx, writesPerNurseRule, nurseID.String()); err != nil {
		return nil, err
	}
	var ticket supportTicket
	err := handler.writeAndSignal(ctx, nurseID, func(transaction *records.Transaction) (err error) {
		if ticket, err = findOrCreateTicket(transaction, requested); err != nil {
			return err
		}
		if !ticket.hasExchangeStatus(api.ExchangeStatusRequested) {
			return nil
		}
		// Also for a repeated request: a second phone marks the reader faulty again before it asks.
		return setReaderStatus(transaction, ticket.ReaderID, api.CardReaderStatusExchangeRequested)
	})
	return api.OpenTicket200JSONResponse(ticket.Ticket), err
}

func findOrCreateTicket(transaction *records.Transaction, requested api.NewTicket) (supportTicket, error) {
	var ticket supportTicket
	// If both match, the one with the id is the older: it had ended before the other was requested.
	lookup := transaction.DB().
		Where("nurse_id = ?", transaction.NurseID).
		Where("id = ? OR (type = ? AND exchange_status = 'requested')", requested.ID, requested.Type).
		Order("opened_at").Limit(1).Find(&ticket)
	if lookup.Error != nil || lookup.RowsAffected > 0 {
		return ticket, lookup.Error
	}

	ticket = buildTicket(transaction.NurseID, requested)
	err := transaction.DB().Create(&ticket).Error
	if database.IsUniqueViolation(err) {
		return ticket, apierror.New(http.StatusConflict, "id_taken", fmt.Sprintf("id %s is not available", requested.ID)).WithField("id")
	}
	return ticket, err
}

func buildTicket(nurseID uuid.UUID, requested api.NewTicket) supportTicket {
	now := time.Now().UTC().Truncate(time.Millisecond)
	ticket := api.Ticket{ID: requested.ID, Type: requested.Type, Status: api.TicketStatusOpen, OpenedAt: now, UpdatedAt: now, ReadUntil: now}
	if requested.Type == api.TicketTypeReaderExchange {
		ticket.ReaderID = requested.ReaderID
		ticket.DueBy = new(now.Add(exchangeDeadline))
		ticket.ExchangeStatus = new(api.ExchangeStatusRequested)
	}
	return supportTicket{Ticket: ticket, NurseID: nurseID, SortKey: paging.BuildSortKey(now, requested.ID)}
}

// MarkTicketRead advances the read position. It ignores an unknown ticket, so that a receipt is never retried in vain.
func (handler *Handler) MarkTicketRead(ctx context.Context, request api.MarkTicketReadRequestObject) (api.MarkTicketReadResponseObject, error) {
	err := handler.writeAndSignal(ctx, identity.GetNurseID(ctx), func(transaction *records.Transaction) error {
		return transaction.DB().Exec(
			"UPDATE support_tickets SET read_until = greatest(read_until, least(?, updated_at)) WHERE id = ? AND nurse_id = ?",
			request.Body.ReadUntil, request.TicketID, transaction.NurseID,
		).Error
	})
	return api.MarkTicketRead204Response{}, err
}
