package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
)

// NursePassword is the password of every account that SignUpNurse creates.
const NursePassword = "tournee-du-matin"

// Client calls one instance with one token. ID and Email are set by SignUpNurse.
type Client struct {
	ID    uuid.UUID
	Email string
	Token string

	server *Server
}

// Response is an HTTP response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client that sends token, or no token if it is empty.
func (server *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: server}
}

// SignUpNurse creates an account without a profile.
func (server *Server) SignUpNurse(t testing.TB) *Client {
	t.Helper()
	credentials := api.Credentials{Email: uuid.NewString() + "@chevet.example", Password: NursePassword}
	grant := Decode[api.SessionGrant](t, server.NewClient("").Send(t, http.MethodPost, "/auth/signup", credentials))
	return &Client{ID: grant.Account.ID, Email: credentials.Email, Token: grant.Token, server: server}
}

// Send encodes body as JSON, unless it is nil, and sends the request.
func (client *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	var content bytes.Buffer
	if body != nil {
		require.NoError(t, json.NewEncoder(&content).Encode(body))
	}
	request, err := http.NewRequestWithContext(t.Context(), method, client.server.URL+path, &content)
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	return client.SendRequest(t, request)
}

// SendRequest adds the client's token to request and sends it.
func (client *Client) SendRequest(t testing.TB, request *http.Request) Response {
	t.Helper()
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	response, err := client.server.httpClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

// Decode returns the JSON body of a successful response.
func Decode[Body any](t testing.TB, response Response) Body {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// GetError returns the JSON body of a failed response.
func (response Response) GetError(t testing.TB) api.ErrorBody {
	t.Helper()
	require.GreaterOrEqual(t, response.Status, http.StatusBadRequest, "response body: %s", response.Body)
	var body api.ErrorBody
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}
