package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/testserver"
)

func failLogIns(t *testing.T, server *testserver.Server, email string, attemptCount int) {
	t.Helper()
	for range attemptCount {
		require.Equal(t, http.StatusUnauthorized, logIn(t, server, email, "wrong-password").Status)
	}
}

func logInThroughProxy(t *testing.T, server *testserver.Server, forwardedAddress string) testserver.Response {
	t.Helper()
	body := strings.NewReader(`{"email": "unknown@chevet.example", "password": "wrong-password"}`)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/auth/login", body)
	require.NoError(t, err)
	request.Header.Set("X-Forwarded-For", forwardedAddress)
	return server.NewClient("").SendRequest(t, request)
}

func TestPasswordAttemptLimit(t *testing.T) {
	server := testserver.Start(t, nil)

	t.Run("adds up the failures of two instances", func(t *testing.T) {
		nurse := server.SignUpNurse(t)
		failLogIns(t, server, nurse.Email, 5)
		failLogIns(t, server.StartInstance(t, nil), nurse.Email, 5)

		response := logIn(t, server, nurse.Email, testserver.NursePassword)

		assert.Equal(t, http.StatusTooManyRequests, response.Status)
		assert.NotEmpty(t, response.Header.Get("Retry-After"))
	})

	t.Run("applies to an unknown address too", func(t *testing.T) {
		failLogIns(t, server, "unknown@chevet.example", 10)

		assert.Equal(t, http.StatusTooManyRequests, logIn(t, server, "unknown@chevet.example", "wrong-password").Status)
	})

	t.Run("starts again after a successful sign-in", func(t *testing.T) {
		nurse := server.SignUpNurse(t)
		failLogIns(t, server, nurse.Email, 9)
		logIn(t, server, nurse.Email, testserver.NursePassword)

		assert.Equal(t, http.StatusOK, logIn(t, server, nurse.Email, testserver.NursePassword).Status)
	})
}

func TestAddressLimit(t *testing.T) {
	t.Run("ignores X-Forwarded-For by default", func(t *testing.T) {
		server := testserver.Start(t, config.Environment{"AUTH_REQUESTS_PER_ADDRESS": "1"})
		logInThroughProxy(t, server, "192.0.2.1")

		assert.Equal(t, http.StatusTooManyRequests, logInThroughProxy(t, server, "192.0.2.2").Status)
	})

	t.Run("tells apart the clients of a trusted proxy", func(t *testing.T) {
		server := testserver.Start(t, config.Environment{"AUTH_REQUESTS_PER_ADDRESS": "1", "TRUSTED_PROXIES": "127.0.0.1"})
		logInThroughProxy(t, server, "192.0.2.1")

		assert.Equal(t, http.StatusUnauthorized, logInThroughProxy(t, server, "192.0.2.2").Status)
	})
}
