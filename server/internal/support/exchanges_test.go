package support_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testserver"
)

func reportFaultyReader(t *testing.T, server *testserver.Server, nurse *testserver.Client) api.Ticket {
	t.Helper()
	reader := api.CardReader{ID: uuid.New(), Serial: "SC-1042", Status: api.CardReaderStatusFaulty, LastSeenAt: time.Now()}
	require.NoError(t, server.App.Records.Write(t.Context(), nurse.ID, func(transaction *records.Transaction) error {
		return transaction.Put(api.EntityNameCardReader, reader)
	}))
	return postTicket(t, nurse, api.NewTicket{ID: uuid.New(), Type: api.TicketTypeReaderExchange, ReaderID: &reader.ID})
}

func getReaderStatus(t *testing.T, server *testserver.Server) string {
	t.Helper()
	var status string
	require.NoError(t, server.App.Database.Raw("SELECT status FROM card_readers").Row().Scan(&status))
	return status
}

func TestExchangeIsDueAfter24HoursEvenWithoutAReader(t *testing.T) {
	ticket := openTicket(t, testserver.Start(t, nil).SignUpNurse(t), api.TicketTypeReaderExchange)

	assert.Equal(t, 24*time.Hour, ticket.DueBy.Sub(ticket.OpenedAt))
}

func TestSecondReportReturnsTheRequestedExchange(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	expected := openTicket(t, nurse, api.TicketTypeReaderExchange)

	assert.Equal(t, expected, openTicket(t, nurse, api.TicketTypeReaderExchange))
}

func TestEachNurseHasHerOwnExchange(t *testing.T) {
	server := testserver.Start(t, nil)

	first := openTicket(t, server.SignUpNurse(t), api.TicketTypeReaderExchange)
	second := openTicket(t, server.SignUpNurse(t), api.TicketTypeReaderExchange)

	assert.NotEqual(t, first.ID, second.ID)
}

func TestReportMovesTheReaderToExchangeRequested(t *testing.T) {
	server := testserver.Start(t, nil)

	reportFaultyReader(t, server, server.SignUpNurse(t))

	assert.Equal(t, "exchange_requested", getReaderStatus(t, server))
}

func TestEndingAnExchangeSetsTheReaderStatus(t *testing.T) {
	for action, expected := range map[string]string{"complete-exchange": "replaced", "cancel-exchange": "paired"} {
		t.Run(action, func(t *testing.T) {
			server, nurse, agent := startWithAccounts(t)

			runAgentAction(t, agent, reportFaultyReader(t, server, nurse), action)

			assert.Equal(t, expected, getReaderStatus(t, server))
		})
	}
}

func TestLateRepeatOfAReportLeavesTheReaderReplaced(t *testing.T) {
	server, nurse, agent := startWithAccounts(t)
	ticket := reportFaultyReader(t, server, nurse)
	runAgentAction(t, agent, ticket, "complete-exchange")

	postTicket(t, nurse, api.NewTicket{ID: ticket.ID, Type: ticket.Type, ReaderID: ticket.ReaderID})

	assert.Equal(t, "replaced", getReaderStatus(t, server))
}

func TestRequestedExchangeCannotBeClosed(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)

	response := runAgentAction(t, agent, openTicket(t, nurse, api.TicketTypeReaderExchange), "close")

	assert.Equal(t, "exchange_requested", response.GetError(t).Code)
}

func TestOnlyARequestedExchangeCanBeCompleted(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)

	response := runAgentAction(t, agent, openTicket(t, nurse, api.TicketTypeProduct), "complete-exchange")

	assert.Equal(t, http.StatusConflict, response.Status)
}

func TestOverdueListKeepsOnlyLateRequestedExchanges(t *testing.T) {
	server, nurse, agent := startWithAccounts(t)
	runAgentAction(t, agent, openTicket(t, nurse, api.TicketTypeReaderExchange), "complete-exchange")
	expected := reportFaultyReader(t, server, nurse)
	require.NoError(t, server.App.Database.Exec("UPDATE support_tickets SET due_by = now() - interval '1 minute'").Error)
	openTicket(t, server.SignUpNurse(t), api.TicketTypeReaderExchange)

	actual := listAgentTickets(t, agent, "?overdue=true")

	require.Len(t, actual, 1)
	assert.Equal(t, expected.ID, actual[0].Ticket.ID)
	assert.Equal(t, new("SC-1042"), actual[0].ReaderSerial)
}
