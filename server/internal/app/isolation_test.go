package app_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/signals"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

// isolationCheck calls one operation as another nurse, with the practice's ids, and asserts that it reveals nothing.
type isolationCheck func(t *testing.T, other *testphone.Phone)

func (practice *practice) listIsolationChecks() map[string]isolationCheck {
	const get, post, put = http.MethodGet, http.MethodPost, http.MethodPut
	ticketPath, contentPath := practice.getTicketPath(), practice.getContentPath()
	passwordChange := api.PasswordChange{CurrentPassword: testserver.NursePassword, NewPassword: "tournee-du-soir"}
	eligibilityQuery := records.Fields{"patient": practice.invoice.Fields["patient"], "careDate": testphone.Today}
	return map[string]isolationCheck{
		"renewSession":       practice.expectStatus(200, post, "/auth/renew", nil),
		"logOut":             practice.expectStatus(204, post, "/auth/logout", nil),
		"listSessions":       practice.expectStatus(200, get, "/auth/sessions", nil),
		"revokeSession":      practice.expectStatus(404, http.MethodDelete, "/auth/sessions/"+practice.sessionID.String(), nil),
		"changePassword":     practice.expectStatus(204, put, "/auth/password", passwordChange),
		"deleteAccount":      practice.expectStatus(204, post, accountDeletionPath, api.AccountDeletion{CurrentPassword: testserver.NursePassword}),
		"getAccount":         practice.expectStatus(200, get, "/me", nil),
		"saveProfile":        practice.expectStatus(400, put, "/me", practice.profile.Fields),
		"syncRecords":        practice.checkSyncIsolation,
		"offerRecords":       practice.checkOfferIsolation,
		"listenToSignals":    practice.checkSignalIsolation,
		"uploadPhoto":        practice.checkUploadIsolation,
		"downloadPhoto":      practice.checkDownloadIsolation,
		"listTariffs":        practice.expectStatus(200, get, "/tariffs", nil),
		"listInvoices":       practice.expectStatus(200, get, "/invoices", nil),
		"sendInvoice":        practice.checkSendIsolation,
		"checkEligibility":   practice.expectStatus(200, post, "/eligibility", eligibilityQuery),
		"listTickets":        practice.expectStatus(200, get, "/tickets", nil),
		"openTicket":         practice.expectStatus(409, post, "/tickets", records.Fields{"id": practice.ticketID, "type": "support"}),
		"listTicketMessages": practice.expectStatus(404, get, ticketPath+"/messages", nil),
		"sendTicketMessage":  practice.expectStatus(404, post, ticketPath+"/messages", records.Fields{"id": practice.messageID, "text": "Hello"}),
		"markTicketRead":     practice.expectStatus(204, put, ticketPath+"/read-receipt", records.Fields{"readUntil": "2100-01-01T00:00:00Z"}),
		"listContent":        practice.expectStatus(200, get, "/content?kind=tutorial", nil),
		"getContent":         practice.expectStatus(200, get, contentPath, nil),
		"listQuestions":      practice.expectStatus(200, get, contentPath+"/questions", nil),
		"askQuestion":        practice.expectStatus(409, post, contentPath+"/questions", records.Fields{"id": practice.questionID, "text": "How?"}),
	}
}

func (practice *practice) assertResponse(t *testing.T, expectedStatus int, response testserver.Response) {
	t.Helper()
	body := string(response.Body)
	assert.Equal(t, expectedStatus, response.Status, body)
	privateValues := []string{markerSSN, practice.owner.Email}
	// An error may repeat an id of the request.
	if response.Status < http.StatusBadRequest {
		privateValues = append(privateValues, practice.owner.ID.String(), practice.sessionID.String(), practice.ticketID.String())
	}
	for _, value := range privateValues {
		assert.NotContains(t, body, value)
	}
}

func (practice *practice) expectStatus(expected int, method, path string, body any) isolationCheck {
	return func(t *testing.T, other *testphone.Phone) {
		practice.assertResponse(t, expected, other.Send(t, method, path, body))
	}
}

func (practice *practice) checkSyncIsolation(t *testing.T, other *testphone.Phone) {
	mutations := []api.Mutation{practice.patient.Update(records.Fields{"lastName": "Changed"})}
	for _, record := range practice.records {
		mutations = append(mutations, record.Delete())
	}

	other.Exchange(t, mutations...)
	other.Synchronize(t)

	assert.Empty(t, other.Records)
}

func (practice *practice) checkOfferIsolation(t *testing.T, other *testphone.Phone) {
	var offers []api.Offer
	for _, record := range practice.records {
		offers = append(offers, api.Offer{Entity: record.Entity, RecordID: record.ID})
	}

	response := other.Send(t, http.MethodPost, "/sync/offers", api.OfferRequest{Cursor: *practice.owner.Cursor, Offers: offers})
	other.Synchronize(t)

	assert.Equal(t, http.StatusOK, response.Status, string(response.Body))
	assert.Empty(t, other.Records)
}

func (practice *practice) checkSignalIsolation(t *testing.T, other *testphone.Phone) {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", other.Token}}
	socket, handshake, err := dialer.DialContext(t.Context(), strings.Replace(practice.server.URL, "http", "ws", 1)+"/signals", nil)
	require.NoError(t, err)
	defer handshake.Body.Close()
	defer socket.Close()
	var signal api.Signal
	require.NoError(t, socket.ReadJSON(&signal))
	require.Equal(t, "subscribed", signal.Topic)

	practice.server.App.Signals.Publish(t.Context(), practice.owner.ID, signals.Signal{Topic: "owner"})
	practice.server.App.Signals.Publish(t.Context(), other.ID, signals.Signal{Topic: "other"})

	require.NoError(t, socket.ReadJSON(&signal))
	assert.Equal(t, "other", signal.Topic)
}

// copyPrescription gives other a patient and a prescription with the same ids, photo id included.
func (practice *practice) copyPrescription(t *testing.T, other *testphone.Phone) {
	other.Synchronize(t, practice.patient.Create(), practice.prescription.Create())
}

func (practice *practice) checkUploadIsolation(t *testing.T, other *testphone.Phone) {
	practice.copyPrescription(t, other)

	practice.assertResponse(t, http.StatusNoContent, practice.uploadPhoto(t, other, "another photo"))
}

func (practice *practice) checkDownloadIsolation(t *testing.T, other *testphone.Phone) {
	practice.copyPrescription(t, other)

	practice.assertResponse(t, http.StatusNotFound, other.Send(t, http.MethodGet, practice.photoPath, nil))
}

func (practice *practice) checkSendIsolation(t *testing.T, other *testphone.Phone) {
	practice.assertResponse(t, http.StatusNotFound, practice.sendInvoice(t, other))
}

func TestAnotherNursesIDsRevealAndChangeNothing(t *testing.T) {
	practice := startPractice(t)
	// The server accepts offers only after a restore.
	_, err := practice.server.RunCommand(t, "", "restore")
	require.NoError(t, err)
	checks := practice.listIsolationChecks()
	require.ElementsMatch(t, slices.Collect(maps.Keys(listOperations(t)[nurseScheme])), slices.Collect(maps.Keys(checks)),
		"every operation secured by nurseToken needs an entry in listIsolationChecks")

	for operationID, check := range checks {
		t.Run(operationID, func(t *testing.T) {
			expected := practice.readOwnerData(t)

			check(t, testphone.New(practice.server.SignUpNurse(t)))

			assert.Equal(t, expected, practice.readOwnerData(t))
		})
	}
}
