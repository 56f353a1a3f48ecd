// Package testphone speaks the sync protocol in tests, as one of a nurse's phones.
package testphone

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testserver"
)

// Today is the date of every phone and of sample records.
const Today = "2027-01-08"

// Phone holds a cursor and the records that it has pulled.
type Phone struct {
	*testserver.Client
	Cursor  *string
	Records map[records.Key]records.Fields
}

// Response is a SyncResponse with untyped records.
type Response struct {
	api.SyncResponse
	Records map[api.EntityName][]records.Fields `json:"records"`
}

// New returns a phone that has never synchronized.
func New(nurse *testserver.Client) *Phone {
	return &Phone{Client: nurse, Records: map[records.Key]records.Fields{}}
}

// Post sends one request to /sync and returns its raw response.
func (phone *Phone) Post(t testing.TB, mutations ...api.Mutation) testserver.Response {
	t.Helper()
	return phone.Send(t, http.MethodPost, "/sync", map[string]any{
		"cursor": phone.Cursor, "today": Today, "mutations": append([]api.Mutation{}, mutations...),
	})
}

// Exchange makes one round trip and applies its page.
func (phone *Phone) Exchange(t testing.TB, mutations ...api.Mutation) Response {
	t.Helper()
	response := testserver.Decode[Response](t, phone.Post(t, mutations...))
	phone.Cursor = &response.Cursor
	for name, list := range response.Records {
		for _, fields := range list {
			phone.Records[records.Key{Entity: name, ID: fields.ID("id")}] = fields
		}
	}
	for _, tombstone := range response.Tombstones {
		delete(phone.Records, records.Key{Entity: tombstone.Entity, ID: tombstone.RecordID})
	}
	return response
}

// Synchronize pushes mutations, requires that none is refused, and pulls every page.
func (phone *Phone) Synchronize(t testing.TB, mutations ...api.Mutation) {
	t.Helper()
	response := phone.Exchange(t, mutations...)
	require.Empty(t, response.Refusals)
	for response.HasMore {
		response = phone.Exchange(t)
	}
}

// Find returns the phone's copy of record, or nil.
func (phone *Phone) Find(record Record) records.Fields {
	return phone.Records[record.Key]
}

// ListRefusalCodes returns the code of each refusal, in order.
func (response Response) ListRefusalCodes() []string {
	codes := make([]string, len(response.Refusals))
	for index, refusal := range response.Refusals {
		codes[index] = refusal.Error.Code
	}
	return codes
}
