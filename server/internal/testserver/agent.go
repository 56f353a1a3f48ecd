package testserver

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
)

// AgentPassword is the password of every account that CreateAgent creates.
const AgentPassword = "assistance-chevet"

// CreateAgent creates an agent named Inès with the server's command, and signs her in.
func (server *Server) CreateAgent(t testing.TB) *Client {
	t.Helper()
	credentials := api.AgentCredentials{Email: uuid.NewString() + "@chevet.example", Password: AgentPassword}
	_, err := server.RunCommand(t, AgentPassword+"\n", "create-agent", credentials.Email, "Inès")
	require.NoError(t, err)
	grant := Decode[api.AgentGrant](t, server.NewClient("").Send(t, http.MethodPost, "/agent/login", credentials))
	return &Client{Email: credentials.Email, Token: grant.Token, server: server}
}
