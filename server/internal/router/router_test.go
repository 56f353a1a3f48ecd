package router_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func postBody(t *testing.T, server *testserver.Server, path string, body io.Reader) testserver.Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+path, body)
	require.NoError(t, err)
	return server.NewClient("").SendRequest(t, request)
}

func buildDeletion() map[string]any {
	return map[string]any{"id": uuid.New(), "entity": "reminder", "recordId": uuid.New(), "operation": "delete", "fields": map[string]any{}}
}

func TestInvalidRequestNamesTheField(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)
	invalidDeletion := buildDeletion()
	invalidDeletion["recordId"] = "42"
	type object = map[string]any
	cases := map[string]struct {
		method, path  string
		body          any
		expectedField string
	}{
		"missing field":       {http.MethodPost, "/auth/login", object{"email": "a@chevet.example"}, "password"},
		"wrong type":          {http.MethodPost, "/auth/login", object{"email": 1, "password": ""}, "email"},
		"text over its limit": {http.MethodPost, "/auth/login", api.Credentials{Email: strings.Repeat("a", 255)}, "email"},
		"NUL character":       {http.MethodPost, "/auth/login", api.Credentials{Email: "a\x00@chevet.example"}, "email"},
		"combined schema":     {http.MethodPost, "/auth/password-reset/complete", api.PasswordResetCompletion{Code: "12"}, "code"},
		"nested field":        {http.MethodPost, "/sync", object{"cursor": nil, "mutations": []any{invalidDeletion}}, "mutations.0.recordId"},
		"batch over its limit": {
			http.MethodPost, "/sync", object{"cursor": nil, "mutations": slices.Repeat([]any{buildDeletion()}, 1001)}, "mutations",
		},
		"path parameter": {http.MethodDelete, "/auth/sessions/42", nil, "sessionId"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := nurse.Send(t, testCase.method, testCase.path, testCase.body)

			assert.Equal(t, http.StatusBadRequest, response.Status)
			assert.Equal(t, &testCase.expectedField, response.GetError(t).Field, "response body: %s", response.Body)
		})
	}
}

func TestErrorsShareOneShape(t *testing.T) {
	server := testserver.Start(t, nil)

	t.Run("unknown path", func(t *testing.T) {
		assert.Equal(t, "not_found", server.NewClient("").Send(t, http.MethodGet, "/unknown", nil).GetError(t).Code)
	})

	t.Run("wrong method", func(t *testing.T) {
		assert.Equal(t, "method_not_allowed", server.NewClient("").Send(t, http.MethodGet, "/auth/login", nil).GetError(t).Code)
	})

	t.Run("malformed JSON", func(t *testing.T) {
		assert.Equal(t, "malformed_request", postBody(t, server, "/auth/login", strings.NewReader(`{"email":`)).GetError(t).Code)
	})

	t.Run("unexpected failure, whose cause stays in the log", func(t *testing.T) {
		nurse := server.SignUpNurse(t)
		server.RunSQL(t, "DROP TABLE sessions")

		response := nurse.Send(t, http.MethodGet, "/auth/sessions", nil)

		assert.JSONEq(t, `{"code": "internal_error", "message": "the server failed; its log has the cause"}`, string(response.Body))
		assert.Contains(t, server.ReadLog(), "SQLSTATE 42P01")
	})
}

func TestBodyLimit(t *testing.T) {
	server := testserver.Start(t, nil)

	t.Run("refuses a declared length before the body is sent", func(t *testing.T) {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		require.NoError(t, err)
		defer connection.Close()

		_, err = fmt.Fprint(connection, "POST /auth/login HTTP/1.1\r\nHost: chevet.example\r\nContent-Length: 1000000000\r\n\r\n")
		require.NoError(t, err)

		statusLine, err := bufio.NewReader(connection).ReadString('\n')
		require.NoError(t, err)
		assert.Equal(t, "HTTP/1.1 413 Request Entity Too Large\r\n", statusLine)
	})

	t.Run("refuses a chunked body at the limit", func(t *testing.T) {
		bodyOfUnknownLength := io.MultiReader(strings.NewReader(strings.Repeat(" ", 65537)))

		actual := postBody(t, server, "/auth/login", bodyOfUnknownLength).GetError(t)

		assert.Equal(t, api.ErrorBody{Code: "body_too_large", Message: "the request body exceeds 65536 bytes"}, actual)
	})
}
