package photos_test

import (
	"bytes"
	"encoding/json"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testserver"
)

// fixture is a nurse with one prescription that lists two photos, not uploaded yet.
type fixture struct {
	server         *testserver.Server
	nurse          *testserver.Client
	patientID      string
	prescriptionID string
	photoID        string
	secondPhotoID  string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t, nil)
	created := fixture{server, server.SignUpNurse(t), uuid.NewString(), uuid.NewString(), uuid.NewString(), uuid.NewString()}
	created.pushMutation(t, "create", "patient", created.patientID, readFields(t, "patient.json"))
	created.pushMutation(t, "create", "prescription", created.prescriptionID, readFields(t, "prescription.json").With(records.Fields{
		"patientId": created.patientID,
		"photoIds":  []string{created.photoID, created.secondPhotoID},
	}))
	return created
}

func readFields(t *testing.T, fileName string) (fields records.Fields) {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &fields))
	return fields
}

func encodeJPEG(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	return content.Bytes()
}

func (f fixture) pushMutation(t *testing.T, operation, entity, recordID string, fields records.Fields) {
	t.Helper()
	mutation := map[string]any{"id": uuid.New(), "entity": entity, "recordId": recordID, "operation": operation, "fields": fields}
	response := f.nurse.Send(t, http.MethodPost, "/sync", map[string]any{"cursor": nil, "mutations": []any{mutation}})
	require.Empty(t, testserver.Decode[api.SyncResponse](t, response).Refusals)
}

func (f fixture) getPhotoPath(photoID string) string {
	return "/prescriptions/" + f.prescriptionID + "/photos/" + photoID
}

func (f fixture) uploadPart(t *testing.T, photoID, fieldName string, content []byte) testserver.Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(fieldName, "Marchand ordonnance.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, f.server.URL+f.getPhotoPath(photoID), &body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return f.nurse.SendRequest(t, request)
}

func (f fixture) uploadPhoto(t *testing.T, photoID string) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, f.uploadPart(t, photoID, "file", encodeJPEG(t)).Status)
}

func (f fixture) downloadPhoto(t *testing.T) testserver.Response {
	t.Helper()
	return f.nurse.Send(t, http.MethodGet, f.getPhotoPath(f.photoID), nil)
}

func (f fixture) listFileNames(t *testing.T) (names []string) {
	t.Helper()
	err := filepath.WalkDir(f.server.Environment["FILE_DIRECTORY"], func(_ string, entry os.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return err
	})
	require.NoError(t, err)
	return names
}
