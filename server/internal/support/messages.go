package support

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/records"
)

const messagePageSize = 100

type supportMessage struct {
	TicketID uuid.UUID
	ID       uuid.UUID
	// AgentID is nil on the nurse's messages.
	AgentID *uuid.UUID
	Text    string
	SentAt  time.Time
}

// SendTicketMessage adds the nurse's message.
func (handler *Handler) SendTicketMessage(ctx context.Context, request api.SendTicketMessageRequestObject) (api.SendTicketMessageResponseObject, error) {
	if err := handler.limiter.Consume(ctx, writesPerNurseRule, identity.GetNurseID(ctx).String()); err != nil {
		return nil, err
	}
	message := supportMessage{TicketID: request.TicketID, ID: request.Body.ID, Text: request.Body.Text}
	stored, err := handler.addMessage(ctx, message, api.TicketStatusOpen)
	return api.SendTicketMessage200JSONResponse(stored), err
}

// AnswerTicket adds an agent's message.
func (handler *Handler) AnswerTicket(ctx context.Context, request api.AnswerTicketRequestObject) (api.AnswerTicketResponseObject, error) {
	agentID := identity.GetPrincipal(ctx).ID
	message := supportMessage{TicketID: request.TicketID, ID: request.Body.ID, Text: request.Body.Text, AgentID: &agentID}
	stored, err := handler.addMessage(ctx, message, api.TicketStatusAnswered)
	return api.AnswerTicket200JSONResponse(stored), err
}

// ListTicketMessages returns a page of one of the nurse's tickets.
func (handler *Handler) ListTicketMessages(ctx context.Context, request api.ListTicketMessagesRequestObject) (api.ListTicketMessagesResponseObject, error) {
	page, err := handler.readMessagePage(ctx, request.TicketID, request.Params.After)
	return api.ListTicketMessages200JSONResponse(page), err
}

// ListAgentTicketMessages returns a page of any ticket.
func (handler *Handler) ListAgentTicketMessages(ctx context.Context, request api.ListAgentTicketMessagesRequestObject) (api.ListAgentTicketMessagesResponseObject, error) {
	page, err := handler.readMessagePage(ctx, request.TicketID, request.Params.After)
	return api.ListAgentTicketMessages200JSONResponse(page), err
}

// addMessage stores message and gives its ticket the status. A repeated id changes nothing.
func (handler *Handler) addMessage(ctx context.Context, message supportMessage, status api.TicketStatus) (api.TicketMessage, error) {
	var stored api.TicketMessage
	_, err := handler.updateTicket(ctx, message.TicketID, func(transaction *records.Transaction, ticket *supportTicket) error {
		readStoredMessage := func() *gorm.DB {
			return selectMessages(transaction.DB(), message.TicketID).Where("message.id = ?", message.ID).Find(&stored)
		}
		if lookup := readStoredMessage(); lookup.Error != nil || lookup.RowsAffected > 0 {
			return lookup.Error
		}
		ticket.recordActivity(status)
		ticket.LastMessageID = &message.ID
		message.SentAt = ticket.UpdatedAt
		if err := transaction.DB().Create(&message).Error; err != nil {
			return fmt.Errorf("store message %s: %w", message.ID, err)
		}
		return readStoredMessage().Error
	})
	return stored, err
}

func (handler *Handler) readMessagePage(ctx context.Context, ticketID uuid.UUID, afterID *uuid.UUID) (api.TicketMessagePage, error) {
	if _, err := getTicket(ctx, handler.database, ticketID); err != nil {
		return api.TicketMessagePage{}, err
	}
	var messages []api.TicketMessage
	err := selectMessages(handler.database.WithContext(ctx), ticketID).
		Where("sent_at > coalesce((SELECT sent_at FROM support_messages WHERE ticket_id = ? AND id = ?), '-infinity')", ticketID, afterID).
		Order("sent_at").Limit(messagePageSize + 1).Find(&messages).Error
	if err != nil {
		return api.TicketMessagePage{}, fmt.Errorf("list the messages of ticket %s: %w", ticketID, err)
	}
	return api.TicketMessagePage{Messages: messages[:min(len(messages), messagePageSize)], HasMore: len(messages) > messagePageSize}, nil
}

// selectMessages selects the columns of api.TicketMessage.
func selectMessages(database *gorm.DB, ticketID uuid.UUID) *gorm.DB {
	return database.Table("support_messages AS message").
		Select("message.id, ticket_id, text, sent_at, agent_id IS NOT NULL AS from_agent, agents.name AS agent_name").
		Joins("LEFT JOIN agents ON agents.id = agent_id").
		Where("ticket_id = ?", ticketID)
}
