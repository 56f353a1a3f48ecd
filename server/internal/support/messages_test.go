package support_test

import (
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func TestConcurrentRepeatsStoreOneMessage(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	ticket, message := openTicket(t, nurse, api.TicketTypeSupport), buildMessage("Bonjour")

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { sendMessage(t, nurse, ticket, message) })
	}
	requests.Wait()

	assert.Len(t, listMessages(t, nurse, ticket, "").Messages, 1)
}

func TestReplyCarriesTheAgentsName(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	ticket := openTicket(t, nurse, api.TicketTypeSupport)

	answerTicket(t, agent, ticket, "Bonjour")

	actual := listMessages(t, nurse, ticket, "").Messages[0]
	assert.True(t, actual.FromAgent)
	assert.Equal(t, new("Inès"), actual.AgentName)
}

func TestRepeatedMessageLeavesTheTicketAnswered(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	ticket, message := openTicket(t, nurse, api.TicketTypeSupport), buildMessage("Une question")
	sendMessage(t, nurse, ticket, message)
	answerTicket(t, agent, ticket, "Une réponse")

	sendMessage(t, nurse, ticket, message)

	assert.Equal(t, api.TicketStatusAnswered, listTickets(t, nurse)[0].Status)
}

func TestNewMessageReopensAClosedTicket(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	ticket := openTicket(t, nurse, api.TicketTypeSupport)
	runAgentAction(t, agent, ticket, "close")
	require.Equal(t, api.TicketStatusClosed, listTickets(t, nurse)[0].Status)

	sendMessage(t, nurse, ticket, buildMessage("Encore une question"))

	assert.Equal(t, api.TicketStatusOpen, listTickets(t, nurse)[0].Status)
}

func TestOverlongMessageIsRefusedWithItsLimit(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	ticket := openTicket(t, nurse, api.TicketTypeSupport)

	response := nurse.Send(t, http.MethodPost, getTicketPath(ticket, "/messages"), buildMessage(strings.Repeat("é", 2001)))

	assert.Contains(t, response.GetError(t).Message, "2000")
}

func TestSecondPageStartsAfterTheHundredthMessage(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	ticket := openTicket(t, nurse, api.TicketTypeSupport)
	for index := range 101 {
		sendMessage(t, nurse, ticket, buildMessage(strconv.Itoa(index+1)))
	}
	firstPage := listMessages(t, nurse, ticket, "")
	require.True(t, firstPage.HasMore)

	secondPage := listMessages(t, nurse, ticket, "?after="+firstPage.Messages[99].ID.String())

	require.Len(t, secondPage.Messages, 1)
	assert.Equal(t, "101", secondPage.Messages[0].Text)
}

func TestUnknownPositionListsFromTheFirstMessage(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	ticket := openTicket(t, nurse, api.TicketTypeSupport)
	expected := sendMessage(t, nurse, ticket, buildMessage("Bonjour"))

	actual := listMessages(t, nurse, ticket, "?after="+uuid.NewString())

	assert.Equal(t, []api.TicketMessage{expected}, actual.Messages)
}
