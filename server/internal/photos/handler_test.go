package photos_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDownloadReturnsTheUploadedBytes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto(t, f.photoID)

	actual := f.downloadPhoto(t)

	assert.Equal(t, encodeJPEG(t), actual.Body)
	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
}

func TestPNGIsServedAsPNGWhateverItsName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))

	f.uploadPart(t, f.photoID, "file", content.Bytes())

	assert.Equal(t, "image/png", f.downloadPhoto(t).Header.Get("Content-Type"))
}

func TestRepeatedUploadKeepsOneFileNamedByTheServer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.uploadPhoto(t, f.photoID)
	f.uploadPhoto(t, f.photoID)

	assert.Equal(t, []string{f.photoID}, f.listFileNames(t))
}

func TestRefusedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	testCases := []struct {
		name, photoID, fieldName string
		content                  []byte
		expectedCode             string
	}{
		{"PDF", f.photoID, "file", []byte("%PDF-1.7"), "unsupported_file_type"},
		{"JPEG signature without an image", f.photoID, "file", []byte("\xff\xd8\xff text"), "unsupported_file_type"},
		{"empty file", f.photoID, "file", nil, "unsupported_file_type"},
		{"other field name", f.photoID, "image", encodeJPEG(t), "invalid_field"},
		{"photo that the prescription does not list", uuid.NewString(), "file", encodeJPEG(t), "not_found"},
		{"file above 12 MiB", f.photoID, "file", append(encodeJPEG(t), make([]byte, 12<<20)...), "body_too_large"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			actual := f.uploadPart(t, testCase.photoID, testCase.fieldName, testCase.content)

			assert.Equal(t, testCase.expectedCode, actual.GetError(t).Code)
			assert.Empty(t, f.listFileNames(t))
		})
	}
}

func TestAnotherNurseCannotDownloadAPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadPhoto(t, f.photoID)
	f.nurse = f.server.SignUpNurse(t)

	assert.Equal(t, http.StatusNotFound, f.downloadPhoto(t).Status)
}

func TestAnotherNurseCannotUploadToAPrescription(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.nurse = f.server.SignUpNurse(t)

	actual := f.uploadPart(t, f.photoID, "file", encodeJPEG(t))

	assert.Equal(t, http.StatusNotFound, actual.Status)
	assert.Empty(t, f.listFileNames(t))
}
