package support_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func startWithAccounts(t *testing.T) (server *testserver.Server, nurse, agent *testserver.Client) {
	t.Helper()
	server = testserver.Start(t, nil)
	return server, server.SignUpNurse(t), server.CreateAgent(t)
}

func postTicket(t *testing.T, nurse *testserver.Client, ticket api.NewTicket) api.Ticket {
	t.Helper()
	return testserver.Decode[api.Ticket](t, nurse.Send(t, http.MethodPost, "/tickets", ticket))
}

func openTicket(t *testing.T, nurse *testserver.Client, ticketType api.TicketType) api.Ticket {
	t.Helper()
	return postTicket(t, nurse, api.NewTicket{ID: uuid.New(), Type: ticketType})
}

func listTickets(t *testing.T, nurse *testserver.Client) []api.Ticket {
	t.Helper()
	return testserver.Decode[api.TicketList](t, nurse.Send(t, http.MethodGet, "/tickets", nil)).Tickets
}

func listAgentTickets(t *testing.T, agent *testserver.Client, query string) []api.AgentTicket {
	t.Helper()
	return testserver.Decode[api.AgentTicketPage](t, agent.Send(t, http.MethodGet, "/agent/tickets"+query, nil)).Items
}

func getTicketPath(ticket api.Ticket, suffix string) string {
	return "/tickets/" + ticket.ID.String() + suffix
}

func buildMessage(text string) api.NewTicketMessage {
	return api.NewTicketMessage{ID: uuid.New(), Text: text}
}

func sendMessage(t *testing.T, nurse *testserver.Client, ticket api.Ticket, message api.NewTicketMessage) api.TicketMessage {
	t.Helper()
	return testserver.Decode[api.TicketMessage](t, nurse.Send(t, http.MethodPost, getTicketPath(ticket, "/messages"), message))
}

func answerTicket(t *testing.T, agent *testserver.Client, ticket api.Ticket, text string) api.TicketMessage {
	t.Helper()
	return testserver.Decode[api.TicketMessage](t, agent.Send(t, http.MethodPost, "/agent"+getTicketPath(ticket, "/messages"), buildMessage(text)))
}

func runAgentAction(t *testing.T, agent *testserver.Client, ticket api.Ticket, action string) testserver.Response {
	t.Helper()
	return agent.Send(t, http.MethodPost, "/agent"+getTicketPath(ticket, "/"+action), nil)
}

func listMessages(t *testing.T, nurse *testserver.Client, ticket api.Ticket, query string) api.TicketMessagePage {
	t.Helper()
	return testserver.Decode[api.TicketMessagePage](t, nurse.Send(t, http.MethodGet, getTicketPath(ticket, "/messages"+query), nil))
}
