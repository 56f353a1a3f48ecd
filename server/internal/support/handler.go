// Package support holds the tickets and messages between nurses and agents, and the reader exchange.
package support

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/database"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/ratelimit"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/signals"
)

var writesPerNurseRule = ratelimit.Rule{Name: "support_writes", Limit: 300, Window: 15 * time.Minute}

type supportTicket struct {
	api.Ticket
	NurseID uuid.UUID
	SortKey api.SortKey
}

// Dependencies holds what a Handler needs.
type Dependencies struct {
	Settings Settings
	Database *gorm.DB
	Records  *records.Store
	Signals  *signals.Hub
	Limiter  *ratelimit.Limiter
}

// Handler serves /tickets and /agent/tickets.
type Handler struct {
	contacts api.SupportContacts
	database *gorm.DB
	records  *records.Store
	signals  *signals.Hub
	limiter  *ratelimit.Limiter
}

// NewHandler fails if a configured contact is malformed.
func NewHandler(dependencies Dependencies) (*Handler, error) {
	contacts, err := parseContacts(dependencies.Settings)
	if err != nil {
		return nil, err
	}
	return &Handler{
		contacts: contacts,
		database: dependencies.Database,
		records:  dependencies.Records,
		signals:  dependencies.Signals,
		limiter:  dependencies.Limiter,
	}, nil
}

// getTicket answers 404 unless the caller is an agent or the nurse who opened the ticket.
func getTicket(ctx context.Context, connection *gorm.DB, ticketID uuid.UUID) (supportTicket, error) {
	query := connection.WithContext(ctx).Where("id = ?", ticketID)
	if identity.GetPrincipal(ctx).Role != identity.RoleAgent {
		query = query.Where("nurse_id = ?", identity.GetNurseID(ctx))
	}
	return database.GetRow[supportTicket](query, "ticket", ticketID)
}

// writeAndSignal runs write under the nurse's lock, then tells her phones to download her tickets.
func (handler *Handler) writeAndSignal(ctx context.Context, nurseID uuid.UUID, write func(*records.Transaction) error) error {
	return handler.records.Write(ctx, nurseID, func(transaction *records.Transaction) error {
		transaction.AfterCommit(func(ctx context.Context) {
			handler.signals.Publish(ctx, nurseID, signals.Signal{Topic: "support"})
		})
		return write(transaction)
	})
}

type ticketEdit func(transaction *records.Transaction, ticket *supportTicket) error

// updateTicket reads the ticket under its nurse's lock, applies edit and stores the result.
func (handler *Handler) updateTicket(ctx context.Context, ticketID uuid.UUID, edit ticketEdit) (api.Ticket, error) {
	ticket, err := getTicket(ctx, handler.database, ticketID)
	if err != nil {
		return api.Ticket{}, err
	}
	err = handler.writeAndSignal(ctx, ticket.NurseID, func(transaction *records.Transaction) (err error) {
		if ticket, err = getTicket(ctx, transaction.DB(), ticketID); err != nil {
			return err
		}
		if err := edit(transaction, &ticket); err != nil {
			return err
		}
		return transaction.DB().Model(&ticket).
			Select("status", "updated_at", "exchange_status", "last_message_id", "read_until").UpdateColumns(&ticket).Error
	})
	return ticket.Ticket, err
}

// recordActivity sets the status and advances UpdatedAt, even if this instance's clock is behind another's.
func (ticket *supportTicket) recordActivity(status api.TicketStatus) {
	ticket.Status = status
	ticket.UpdatedAt = time.UnixMilli(max(time.Now().UnixMilli(), ticket.UpdatedAt.UnixMilli()+1)).UTC()
}
