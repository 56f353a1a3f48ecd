package app_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

// markerSSN is in the practice's profile, patient, invoice, photo and support message.
const markerSSN = "185057800608491"

// practice is a nurse who has used every feature.
type practice struct {
	server       *testserver.Server
	owner        *testphone.Phone
	records      []testphone.Record
	profile      testphone.Record
	patient      testphone.Record
	prescription testphone.Record
	invoice      testphone.Record
	photoPath    string
	sessionID    uuid.UUID
	ticketID     uuid.UUID
	messageID    uuid.UUID
	contentID    uuid.UUID
	questionID   uuid.UUID
}

func startAcceptingGateway(t *testing.T) (url string) {
	t.Helper()
	replies := map[string]string{
		"POST /submissions":             `{"outcome": "accepted"}`,
		"POST /eligibility":             `{"fund": null, "complementary": null}`,
		"GET /nurses/{nurseId}/numbers": `[]`,
	}
	mux := http.NewServeMux()
	for pattern, reply := range replies {
		mux.HandleFunc(pattern, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, reply) })
	}
	gateway := httptest.NewServer(mux)
	t.Cleanup(gateway.Close)
	return gateway.URL
}

func startPractice(t *testing.T) *practice {
	t.Helper()
	server := testserver.Start(t, config.Environment{"GATEWAY_URL": startAcceptingGateway(t), "LOG_LEVEL": "debug"})
	created := &practice{server: server, owner: testphone.New(server.SignUpNurse(t))}
	created.sessionID = testserver.Decode[[]api.DeviceSession](t, created.owner.Send(t, http.MethodGet, "/auth/sessions", nil))[0].ID
	created.pushRecords(t)
	created.contactSupport(t)
	require.Equal(t, http.StatusNoContent, created.uploadPhoto(t, created.owner, markerSSN).Status)
	testserver.Decode[api.SendReply](t, created.sendInvoice(t, created.owner))
	return created
}

func (practice *practice) pushRecords(t *testing.T) {
	t.Helper()
	photoID := uuid.New()
	practice.profile = testphone.BuildRecord(t, api.EntityNameProfile, records.Fields{"id": practice.owner.ID, "billingId": markerSSN})
	practice.patient = testphone.BuildRecord(t, api.EntityNamePatient, records.Fields{"ssn": markerSSN})
	patientFields := records.Fields{"patientId": practice.patient.ID}
	practice.prescription = testphone.BuildRecord(t, api.EntityNamePrescription, patientFields.With(records.Fields{"prescriberId": "691234561", "photoIds": []uuid.UUID{photoID}}))
	visit := testphone.BuildRecord(t, api.EntityNameVisit, patientFields)
	practice.invoice = testphone.BuildRecord(t, api.EntityNameInvoice, patientFields.With(records.Fields{
		"status": "queued", "visitIds": []uuid.UUID{visit.ID}, "totalCents": 315, "fundShareCents": 315,
		"lines": []records.Fields{{
			"visitId": visit.ID, "performedAt": "2027-01-08T09:00", "prescriptionId": nil, "kind": "act", "actCode": "sc_injection", "letterKey": "AMI",
			"coefficient": 1, "unitRateCents": 315, "percent": 100, "rank": 1, "amountCents": 315, "reason": "only_act", "fundRatePercent": 100,
		}},
	}))
	practice.invoice.Fields["patient"].(map[string]any)["ssn"] = markerSSN
	practice.photoPath = fmt.Sprintf("/prescriptions/%s/photos/%s", practice.prescription.ID, photoID)

	practice.records = []testphone.Record{practice.profile, practice.patient, practice.prescription, visit, practice.invoice}
	for _, record := range practice.records {
		practice.owner.Synchronize(t, record.Create())
	}
}

func (practice *practice) contactSupport(t *testing.T) {
	t.Helper()
	practice.ticketID, practice.messageID, practice.contentID, practice.questionID = uuid.New(), uuid.New(), uuid.New(), uuid.New()
	tutorial := records.Fields{"kind": "tutorial", "title": "Billing", "body": "How to bill.", "mediaUrl": "https://www.youtube.com/watch?v=aaaaaaaaaaa"}
	responses := []testserver.Response{
		practice.server.CreateAgent(t).Send(t, http.MethodPut, "/agent"+practice.getContentPath(), tutorial),
		practice.owner.Send(t, http.MethodPost, practice.getContentPath()+"/questions", records.Fields{"id": practice.questionID, "text": "Why?"}),
		practice.owner.Send(t, http.MethodPost, "/tickets", records.Fields{"id": practice.ticketID, "type": "support"}),
		practice.owner.Send(t, http.MethodPost, practice.getTicketPath()+"/messages", records.Fields{"id": practice.messageID, "text": markerSSN}),
	}
	for _, response := range responses {
		testserver.Decode[any](t, response)
	}
}

func (practice *practice) getTicketPath() string  { return "/tickets/" + practice.ticketID.String() }
func (practice *practice) getContentPath() string { return "/content/" + practice.contentID.String() }

func (practice *practice) sendInvoice(t *testing.T, phone *testphone.Phone) testserver.Response {
	t.Helper()
	return phone.Send(t, http.MethodPost, "/invoices/1/send", records.Fields{"invoiceId": practice.invoice.ID, "revision": 1, "totalCents": 315})
}

// uploadPhoto sends a PNG file that ends with trailingText.
func (practice *practice) uploadPhoto(t *testing.T, phone *testphone.Phone, trailingText string) testserver.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "photo.png")
	require.NoError(t, err)
	require.NoError(t, png.Encode(file, image.NewGray(image.Rect(0, 0, 1, 1))))
	_, err = io.WriteString(file, trailingText)
	require.NoError(t, err)
	require.NoError(t, form.Close())

	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, practice.server.URL+practice.photoPath, &body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return phone.SendRequest(t, request)
}

// readOwnerData returns the owner's rows and photo.
func (practice *practice) readOwnerData(t *testing.T) map[string][]string {
	t.Helper()
	data := practice.readOwnerRows(t)
	data["photo"] = []string{string(practice.owner.Send(t, http.MethodGet, practice.photoPath, nil).Body)}
	return data
}

// readOwnerRows returns the owner's rows in every table that has a nurse_id.
func (practice *practice) readOwnerRows(t *testing.T) map[string][]string {
	t.Helper()
	database := practice.server.App.Database
	var tables []string
	require.NoError(t, database.Raw("SELECT table_name FROM information_schema.columns WHERE column_name = 'nurse_id'").Scan(&tables).Error)
	ownerColumns := map[string]string{"nurses": "id"}
	for _, table := range tables {
		ownerColumns[table] = "nurse_id"
	}

	data := map[string][]string{}
	for table, column := range ownerColumns {
		var rows []string
		query := fmt.Sprintf("SELECT stored::text FROM %s AS stored WHERE %s = ? ORDER BY 1", table, column)
		require.NoError(t, database.Raw(query, practice.owner.ID).Scan(&rows).Error)
		data[table] = rows
	}
	return data
}
