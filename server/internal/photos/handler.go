package photos

import (
	"bytes"
	"context"
	"errors"
	"image/jpeg"
	"image/png"
	"io"
	"mime/multipart"
	"net/http"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/identity"
)

const fileField = "file"

var (
	errFileMissing     = apierror.InvalidField(fileField, "the multipart body has no complete part named file")
	errUnsupportedType = apierror.New(http.StatusUnsupportedMediaType, "unsupported_file_type", "file is neither a JPEG nor a PNG image").WithField(fileField)
)

// Handler serves the photo operations of the API.
type Handler struct {
	store *Store
}

// NewHandler returns a Handler on store.
func NewHandler(store *Store) *Handler {
	return &Handler{store: store}
}

// UploadPhoto stores one page of the caller's prescription.
func (handler *Handler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	content, err := readFilePart(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, errFileMissing
	}
	if !isSupportedImage(content) {
		return nil, errUnsupportedType
	}
	key := photoKey{identity.GetNurseID(ctx), request.PrescriptionID, request.PhotoID}
	if err := handler.store.savePhoto(ctx, key, content); err != nil {
		return nil, err
	}
	return api.UploadPhoto204Response{}, nil
}

// DownloadPhoto returns one page of the caller's prescription.
func (handler *Handler) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	content, err := handler.store.loadPhoto(photoKey{identity.GetNurseID(ctx), request.PrescriptionID, request.PhotoID})
	if err != nil {
		return nil, err
	}
	return api.DownloadPhoto200ImageResponse{
		Body:          bytes.NewReader(content),
		ContentType:   http.DetectContentType(content),
		ContentLength: int64(len(content)),
	}, nil
}

// readFilePart relies on the router's limit on the body size.
func readFilePart(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == fileField {
			return io.ReadAll(part)
		}
	}
}

// isSupportedImage parses only the header: decoding the pixels would let a small file use gigabytes.
func isSupportedImage(content []byte) bool {
	_, jpegErr := jpeg.DecodeConfig(bytes.NewReader(content))
	_, pngErr := png.DecodeConfig(bytes.NewReader(content))
	return jpegErr == nil || pngErr == nil
}
