package support

import (
	"context"
	"fmt"
	"net/http"

	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/paging"
	"chevet.fr/server/internal/records"
)

type agentTicketRow struct {
	api.Ticket
	api.TicketAuthor
	ReaderSerial *string
	SortKey      api.SortKey
}

// ListAgentTickets returns a page of all nurses' tickets.
func (handler *Handler) ListAgentTickets(ctx context.Context, request api.ListAgentTicketsRequestObject) (api.ListAgentTicketsResponseObject, error) {
	query := handler.database.WithContext(ctx).Table("support_tickets AS ticket").
		Select("ticket.*, nurses.email, profiles.first_name, profiles.last_name, card_readers.serial AS reader_serial").
		Joins("JOIN nurses ON nurses.id = ticket.nurse_id").
		Joins("LEFT JOIN profiles ON profiles.nurse_id = ticket.nurse_id AND profiles.id = ticket.nurse_id").
		Joins("LEFT JOIN card_readers ON card_readers.nurse_id = ticket.nurse_id AND card_readers.id = ticket.reader_id")
	rows, hasMore, err := paging.ReadPage[agentTicketRow](filterTickets(query, request.Params), request.Params.Before)
	if err != nil {
		return nil, err
	}
	items := make([]api.AgentTicket, len(rows))
	for index, row := range rows {
		items[index] = api.AgentTicket{Ticket: row.Ticket, Nurse: row.TicketAuthor, ReaderSerial: row.ReaderSerial, SortKey: row.SortKey}
	}
	return api.ListAgentTickets200JSONResponse{Items: items, HasMore: hasMore}, nil
}

func filterTickets(query *gorm.DB, filter api.ListAgentTicketsParams) *gorm.DB {
	if filter.Status != nil {
		query = query.Where("ticket.status = ?", *filter.Status)
	}
	if filter.Type != nil {
		query = query.Where("ticket.type = ?", *filter.Type)
	}
	if filter.Overdue != nil && *filter.Overdue {
		query = query.Where("exchange_status = 'requested' AND due_by < now()")
	}
	return query
}

// CloseTicket closes a ticket, unless that would leave its exchange unresolved.
func (handler *Handler) CloseTicket(ctx context.Context, request api.CloseTicketRequestObject) (api.CloseTicketResponseObject, error) {
	closed, err := handler.updateTicket(ctx, request.TicketID, func(_ *records.Transaction, ticket *supportTicket) error {
		if ticket.hasExchangeStatus(api.ExchangeStatusRequested) {
			message := fmt.Sprintf("ticket %s has a requested exchange; complete or cancel it", ticket.ID)
			return apierror.New(http.StatusConflict, "exchange_requested", message)
		}
		ticket.recordActivity(api.TicketStatusClosed)
		return nil
	})
	return api.CloseTicket200JSONResponse(closed), err
}
