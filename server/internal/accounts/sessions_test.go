package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func logInOnTablet(t *testing.T, server *testserver.Server, nurse *testserver.Client) *testserver.Client {
	t.Helper()
	credentials := api.Credentials{Email: nurse.Email, Password: testserver.NursePassword, DeviceName: new("Tablet")}
	grant := testserver.Decode[api.SessionGrant](t, server.NewClient("").Send(t, http.MethodPost, "/auth/login", credentials))
	return server.NewClient(grant.Token)
}

func listSessions(t *testing.T, client *testserver.Client) []api.DeviceSession {
	t.Helper()
	return testserver.Decode[[]api.DeviceSession](t, client.Send(t, http.MethodGet, "/auth/sessions", nil))
}

func getTokenStatus(t *testing.T, client *testserver.Client) int {
	t.Helper()
	return client.Send(t, http.MethodGet, "/auth/sessions", nil).Status
}

func TestSessions(t *testing.T) {
	server := testserver.Start(t, nil)
	const advanceDays = "UPDATE sessions SET expires_at = expires_at - make_interval(days => ?) WHERE nurse_id = ?"

	t.Run("are listed with the current one first", func(t *testing.T) {
		phone := server.SignUpNurse(t)
		logInOnTablet(t, server, phone)

		sessions := listSessions(t, phone)

		require.Len(t, sessions, 2)
		assert.True(t, sessions[0].IsCurrent)
		assert.Equal(t, "Tablet", sessions[1].DeviceName)
	})

	t.Run("are revoked on every instance at once", func(t *testing.T) {
		phone := server.SignUpNurse(t)
		tablet := logInOnTablet(t, server.StartInstance(t, nil), phone)

		phone.Send(t, http.MethodDelete, "/auth/sessions/"+listSessions(t, tablet)[0].ID.String(), nil)

		assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, tablet))
		assert.Equal(t, http.StatusOK, getTokenStatus(t, phone))
	})

	t.Run("end at sign-out", func(t *testing.T) {
		phone := server.SignUpNurse(t)

		phone.Send(t, http.MethodPost, "/auth/logout", nil)

		assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, phone))
	})

	t.Run("expire without a renewal", func(t *testing.T) {
		phone := server.SignUpNurse(t)

		server.RunSQL(t, advanceDays, 31, phone.ID)

		assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, phone))
	})

	t.Run("last 30 days from a renewal", func(t *testing.T) {
		phone := server.SignUpNurse(t)
		server.RunSQL(t, advanceDays, 29, phone.ID)

		grant := testserver.Decode[api.SessionGrant](t, phone.Send(t, http.MethodPost, "/auth/renew", nil))
		server.RunSQL(t, advanceDays, 29, phone.ID)

		assert.Equal(t, http.StatusOK, getTokenStatus(t, server.NewClient(grant.Token)))
	})
}

func TestChangePassword(t *testing.T) {
	server := testserver.Start(t, nil)
	change := api.PasswordChange{CurrentPassword: testserver.NursePassword, NewPassword: "tournee-du-soir"}

	t.Run("replaces the password", func(t *testing.T) {
		phone := server.SignUpNurse(t)

		phone.Send(t, http.MethodPut, "/auth/password", change)

		assert.Equal(t, http.StatusUnauthorized, logIn(t, server, phone.Email, testserver.NursePassword).Status)
		assert.Equal(t, http.StatusOK, logIn(t, server, phone.Email, "tournee-du-soir").Status)
	})

	t.Run("signs out the other phones only", func(t *testing.T) {
		phone := server.SignUpNurse(t)
		tablet := logInOnTablet(t, server, phone)

		phone.Send(t, http.MethodPut, "/auth/password", change)

		assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, tablet))
		assert.Equal(t, http.StatusOK, getTokenStatus(t, phone))
	})

	t.Run("refuses a wrong current password with 403", func(t *testing.T) {
		wrongChange := api.PasswordChange{CurrentPassword: "wrong-password", NewPassword: "tournee-du-soir"}

		response := server.SignUpNurse(t).Send(t, http.MethodPut, "/auth/password", wrongChange)

		assert.Equal(t, http.StatusForbidden, response.Status)
	})
}
