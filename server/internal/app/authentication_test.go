package app_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

const (
	noScheme    = ""
	nurseScheme = "nurseToken"
	agentScheme = "agentToken"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type route struct{ method, path string }

// listOperations returns the routes of the OpenAPI file by security scheme, then by operationId.
func listOperations(t *testing.T) map[string]map[string]route {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	operations := map[string]map[string]route{noScheme: {}, nurseScheme: {}, agentScheme: {}}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			security := document.Security
			if operation.Security != nil {
				security = *operation.Security
			}
			scheme := noScheme
			if len(security) > 0 {
				scheme = slices.Collect(maps.Keys(security[0]))[0]
			}
			require.Contains(t, operations, scheme)
			operations[scheme][operation.OperationID] = route{method, pathParameterPattern.ReplaceAllString(path, "1")}
		}
	}
	return operations
}

func assertUnauthorized(t *testing.T, client *testserver.Client, routes map[string]route) {
	t.Helper()
	for operationID, route := range routes {
		assert.Equal(t, http.StatusUnauthorized, client.Send(t, route.method, route.path, nil).Status, operationID)
	}
}

func TestOnlyTheExpectedOperationsArePublic(t *testing.T) {
	expected := []string{"signUp", "logIn", "requestPasswordReset", "verifyPasswordReset", "completePasswordReset", "logInAgent", "listAds", "getAdImage"}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(listOperations(t)[noScheme])))
}

func TestEverySecuredOperationAnswers401(t *testing.T) {
	server := testserver.Start(t, nil)
	operations := listOperations(t)

	t.Run("without a token", func(t *testing.T) {
		assertUnauthorized(t, server.NewClient(""), operations[nurseScheme])
		assertUnauthorized(t, server.NewClient(""), operations[agentScheme])
	})

	t.Run("to a token of the other role", func(t *testing.T) {
		assertUnauthorized(t, server.CreateAgent(t), operations[nurseScheme])
		assertUnauthorized(t, server.SignUpNurse(t), operations[agentScheme])
	})

	t.Run("to a revoked token", func(t *testing.T) {
		nurse := server.SignUpNurse(t)
		nurse.Send(t, http.MethodPost, "/auth/logout", nil)

		assertUnauthorized(t, nurse, operations[nurseScheme])
	})
}
