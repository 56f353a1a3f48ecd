package support_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/testserver"
)

func TestNewServerHasNoTicketAndNoContact(t *testing.T) {
	server := testserver.Start(t, config.Environment{"SUPPORT_PHONE": "", "SUPPORT_EMAIL": ""})

	response := server.SignUpNurse(t).Send(t, http.MethodGet, "/tickets", nil)

	assert.JSONEq(t, `{"tickets": [], "contacts": {"phone": null, "email": null, "socialLinks": []}}`, string(response.Body))
}

func TestRepeatedTicketIsStoredOnce(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	expected := openTicket(t, nurse, api.TicketTypeProduct)

	actual := postTicket(t, nurse, api.NewTicket{ID: expected.ID, Type: expected.Type})

	assert.Equal(t, expected, actual)
	assert.Equal(t, []api.Ticket{expected}, listTickets(t, nurse))
}

func TestTicketIsOutOfAnotherNursesReach(t *testing.T) {
	server := testserver.Start(t, nil)
	ticket := openTicket(t, server.SignUpNurse(t), api.TicketTypeSupport)
	otherNurse := server.SignUpNurse(t)
	messagesPath := getTicketPath(ticket, "/messages")

	assert.Empty(t, listTickets(t, otherNurse))
	assert.Equal(t, http.StatusNotFound, otherNurse.Send(t, http.MethodGet, messagesPath, nil).Status)
	assert.Equal(t, http.StatusNotFound, otherNurse.Send(t, http.MethodPost, messagesPath, buildMessage("Bonjour")).Status)
	assert.Equal(t, http.StatusConflict, otherNurse.Send(t, http.MethodPost, "/tickets", api.NewTicket{ID: ticket.ID, Type: ticket.Type}).Status)
}

func TestAgentListsOpenTicketsWithTheirAuthor(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	expected := openTicket(t, nurse, api.TicketTypeAccounting)
	answerTicket(t, agent, openTicket(t, nurse, api.TicketTypeProduct), "Bonjour")

	actual := listAgentTickets(t, agent, "?status=open")

	require.Len(t, actual, 1)
	assert.Equal(t, expected, actual[0].Ticket)
	assert.Equal(t, nurse.Email, actual[0].Nurse.Email)
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	ticket := openTicket(t, nurse, api.TicketTypeSupport)
	first, second := answerTicket(t, agent, ticket, "Un"), answerTicket(t, agent, ticket, "Deux")

	nurse.Send(t, http.MethodPut, getTicketPath(ticket, "/read-receipt"), api.ReadReceipt{ReadUntil: second.SentAt})
	nurse.Send(t, http.MethodPut, getTicketPath(ticket, "/read-receipt"), api.ReadReceipt{ReadUntil: first.SentAt})

	assert.Equal(t, second.SentAt, listTickets(t, nurse)[0].ReadUntil)
}

func TestReadPositionDoesNotCoverFutureReplies(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	ticket := openTicket(t, nurse, api.TicketTypeSupport)

	nurse.Send(t, http.MethodPut, getTicketPath(ticket, "/read-receipt"), api.ReadReceipt{ReadUntil: ticket.OpenedAt.AddDate(1, 0, 0)})

	assert.Equal(t, ticket.OpenedAt, listTickets(t, nurse)[0].ReadUntil)
}
