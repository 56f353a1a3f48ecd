package agents_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func logIn(t *testing.T, server *testserver.Server, email, password string) testserver.Response {
	t.Helper()
	return server.NewClient("").Send(t, http.MethodPost, "/agent/login", api.AgentCredentials{Email: email, Password: password})
}

// assertOperationsRefused calls every operation that needs a token, under /agent/ or outside it.
func assertOperationsRefused(t *testing.T, client *testserver.Client, isAgentAPI bool) {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	operationCount := 0
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			isPublic := operation.Security != nil && len(*operation.Security) == 0
			if isPublic || strings.HasPrefix(path, "/agent/") != isAgentAPI {
				continue
			}
			response := client.Send(t, method, pathParameterPattern.ReplaceAllString(path, uuid.NewString()), nil)
			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s %s", method, path)
			operationCount++
		}
	}
	assert.Greater(t, operationCount, 10)
}

func TestNurseCannotCallAnyAgentOperation(t *testing.T) {
	assertOperationsRefused(t, testserver.Start(t, nil).SignUpNurse(t), true)
}

func TestAgentCannotCallAnyNurseOperation(t *testing.T) {
	assertOperationsRefused(t, testserver.Start(t, nil).CreateAgent(t), false)
}

func TestNurseCredentialsDoNotSignInAsAgent(t *testing.T) {
	server := testserver.Start(t, nil)

	response := logIn(t, server, server.SignUpNurse(t).Email, testserver.NursePassword)

	assert.Equal(t, "invalid_credentials", response.GetError(t).Code)
}

func TestSignInIsLimitedAfterTenWrongPasswords(t *testing.T) {
	server := testserver.Start(t, nil)
	agent := server.CreateAgent(t)
	for range 10 {
		require.Equal(t, http.StatusUnauthorized, logIn(t, server, agent.Email, "wrong-password").Status)
	}

	assert.Equal(t, http.StatusTooManyRequests, logIn(t, server, agent.Email, testserver.AgentPassword).Status)
}

func TestDisabledAgentLosesAccess(t *testing.T) {
	server := testserver.Start(t, nil)
	agent := server.CreateAgent(t)

	_, err := server.RunCommand(t, "", "disable-agent", agent.Email)

	require.NoError(t, err)
	assert.Equal(t, http.StatusUnauthorized, agent.Send(t, http.MethodGet, "/agent/content", nil).Status)
	assert.Equal(t, http.StatusUnauthorized, logIn(t, server, agent.Email, testserver.AgentPassword).Status)
}

func TestCreatingAnAgentAgainReplacesTheCredentials(t *testing.T) {
	server := testserver.Start(t, nil)
	agent := server.CreateAgent(t)

	_, err := server.RunCommand(t, "another-password\r\n", "create-agent", strings.ToUpper(agent.Email), "Inès")

	require.NoError(t, err)
	assert.Equal(t, http.StatusUnauthorized, agent.Send(t, http.MethodGet, "/agent/content", nil).Status)
	assert.Equal(t, http.StatusOK, logIn(t, server, agent.Email, "another-password").Status)
}

func TestCreateAgentRefusesAShortPassword(t *testing.T) {
	_, err := testserver.Start(t, nil).RunCommand(t, "short", "create-agent", "ines@chevet.example", "Inès")

	assert.ErrorContains(t, err, "password must have 10 characters or more")
}

func TestDisableAgentNamesAnUnknownAddress(t *testing.T) {
	_, err := testserver.Start(t, nil).RunCommand(t, "", "disable-agent", "nobody@chevet.example")

	assert.EqualError(t, err, `no agent has EMAIL "nobody@chevet.example"`)
}
