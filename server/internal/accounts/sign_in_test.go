package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func signUp(t *testing.T, server *testserver.Server, email, password string) testserver.Response {
	t.Helper()
	return server.NewClient("").Send(t, http.MethodPost, "/auth/signup", api.Credentials{Email: email, Password: password})
}

func logIn(t *testing.T, server *testserver.Server, email, password string) testserver.Response {
	t.Helper()
	return server.NewClient("").Send(t, http.MethodPost, "/auth/login", api.Credentials{Email: email, Password: password})
}

func TestSignUp(t *testing.T) {
	server := testserver.Start(t, nil)

	t.Run("opens a session for an account without a profile", func(t *testing.T) {
		grant := testserver.Decode[api.SessionGrant](t, signUp(t, server, "camille@chevet.example", "tournee-du-matin"))

		assert.Equal(t, "camille@chevet.example", grant.Account.Email)
		assert.Nil(t, grant.Account.Profile)
	})

	t.Run("refuses an address that differs from an account's only by case", func(t *testing.T) {
		nurse := server.SignUpNurse(t)

		response := signUp(t, server, strings.ToUpper(nurse.Email), "tournee-du-soir")

		assert.Equal(t, "email_taken", response.GetError(t).Code)
	})

	t.Run("refuses an address with a display name", func(t *testing.T) {
		response := signUp(t, server, "Camille <c@chevet.example>", "tournee-du-matin")

		assert.Equal(t, new("email"), response.GetError(t).Field)
	})

	t.Run("refuses a password of 9 characters", func(t *testing.T) {
		response := signUp(t, server, "short@chevet.example", "ééééééééé")

		assert.Equal(t, "password_too_short", response.GetError(t).Code)
	})

	t.Run("refuses a password of more than 72 bytes", func(t *testing.T) {
		response := signUp(t, server, "long@chevet.example", strings.Repeat("é", 37))

		assert.Equal(t, "password_too_long", response.GetError(t).Code)
	})
}

func TestLogIn(t *testing.T) {
	server := testserver.Start(t, nil)

	t.Run("ignores the case and the surrounding spaces of the address", func(t *testing.T) {
		nurse := server.SignUpNurse(t)

		response := logIn(t, server, " "+strings.ToUpper(nurse.Email)+" ", testserver.NursePassword)

		assert.Equal(t, nurse.ID, testserver.Decode[api.SessionGrant](t, response).Account.ID)
	})

	t.Run("answers an unknown address like a wrong password", func(t *testing.T) {
		expected := logIn(t, server, server.SignUpNurse(t).Email, "wrong-password")

		actual := logIn(t, server, "unknown@chevet.example", "wrong-password")

		assert.Equal(t, http.StatusUnauthorized, actual.Status)
		assert.Equal(t, expected.GetError(t), actual.GetError(t))
	})

	t.Run("refuses a password that only starts with the 72 correct bytes", func(t *testing.T) {
		password := strings.Repeat("é", 36)
		signUp(t, server, "prefix@chevet.example", password)

		response := logIn(t, server, "prefix@chevet.example", password+"x")

		assert.Equal(t, "invalid_credentials", response.GetError(t).Code)
	})
}
