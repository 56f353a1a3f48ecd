package accounts_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/testserver"
)

var codeLinePattern = regexp.MustCompile(`(?m)^\d{8}$`)

type resetFixture struct {
	server *testserver.Server
	mails  chan string
}

func newResetFixture(t *testing.T) resetFixture {
	t.Helper()
	port, mails := startSMTPSink(t)
	return resetFixture{server: testserver.Start(t, config.Environment{"SMTP_PORT": port}), mails: mails}
}

func (fixture resetFixture) requestReset(t *testing.T, email string) testserver.Response {
	t.Helper()
	return fixture.server.NewClient("").Send(t, http.MethodPost, "/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func (fixture resetFixture) receiveCode(t *testing.T) string {
	t.Helper()
	testserver.WaitUntil(t, "a mail arrives", func() bool { return len(fixture.mails) > 0 })
	return codeLinePattern.FindString(<-fixture.mails)
}

func (fixture resetFixture) startReset(t *testing.T) (nurse *testserver.Client, code string) {
	t.Helper()
	nurse = fixture.server.SignUpNurse(t)
	fixture.requestReset(t, nurse.Email)
	return nurse, fixture.receiveCode(t)
}

func (fixture resetFixture) completeReset(t *testing.T, email, code string) testserver.Response {
	t.Helper()
	completion := api.PasswordResetCompletion{Email: email, Code: code, NewPassword: "tournee-du-soir"}
	return fixture.server.NewClient("").Send(t, http.MethodPost, "/auth/password-reset/complete", completion)
}

func getWrongCode(code string) string {
	if code == "00000000" {
		return "11111111"
	}
	return "00000000"
}

func TestPasswordReset(t *testing.T) {
	fixture := newResetFixture(t)

	t.Run("replaces the password", func(t *testing.T) {
		nurse, code := fixture.startReset(t)

		fixture.completeReset(t, nurse.Email, code)

		assert.Equal(t, http.StatusOK, logIn(t, fixture.server, nurse.Email, "tournee-du-soir").Status)
	})

	t.Run("signs every phone out", func(t *testing.T) {
		nurse, code := fixture.startReset(t)

		fixture.completeReset(t, nurse.Email, code)

		assert.Equal(t, http.StatusUnauthorized, getTokenStatus(t, nurse))
	})

	t.Run("lifts the limit on password attempts", func(t *testing.T) {
		nurse, code := fixture.startReset(t)
		failLogIns(t, fixture.server, nurse.Email, 10)

		fixture.completeReset(t, nurse.Email, code)

		assert.Equal(t, http.StatusOK, logIn(t, fixture.server, nurse.Email, "tournee-du-soir").Status)
	})

	t.Run("refuses the sixth request of an hour", func(t *testing.T) {
		for range 5 {
			require.Equal(t, http.StatusNoContent, fixture.requestReset(t, "repeated@chevet.example").Status)
		}

		assert.Equal(t, http.StatusTooManyRequests, fixture.requestReset(t, "repeated@chevet.example").Status)
	})

	t.Run("mails a code whose task was lost", func(t *testing.T) {
		nurse := fixture.server.SignUpNurse(t)

		fixture.server.RunSQL(t, `INSERT INTO password_resets (id, email, language, failure_count, mail_due_at, expires_at)
			VALUES (gen_random_uuid(), ?, 'fr', 0, now(), now() + interval '15 minutes')`, nurse.Email)

		assert.Equal(t, http.StatusOK, fixture.completeReset(t, nurse.Email, fixture.receiveCode(t)).Status)
	})
}

func TestResetCode(t *testing.T) {
	fixture := newResetFixture(t)

	t.Run("works once", func(t *testing.T) {
		nurse, code := fixture.startReset(t)
		require.Equal(t, http.StatusOK, fixture.completeReset(t, nurse.Email, code).Status)

		assert.Equal(t, "invalid_code", fixture.completeReset(t, nurse.Email, code).GetError(t).Code)
	})

	t.Run("expires after 15 minutes", func(t *testing.T) {
		nurse, code := fixture.startReset(t)

		fixture.server.RunSQL(t, "UPDATE password_resets SET expires_at = expires_at - interval '15 minutes'")

		assert.Equal(t, "invalid_code", fixture.completeReset(t, nurse.Email, code).GetError(t).Code)
	})

	t.Run("survives four wrong attempts", func(t *testing.T) {
		nurse, code := fixture.startReset(t)
		for range 4 {
			fixture.completeReset(t, nurse.Email, getWrongCode(code))
		}

		assert.Equal(t, http.StatusOK, fixture.completeReset(t, nurse.Email, code).Status)
	})

	t.Run("is void after five wrong attempts", func(t *testing.T) {
		nurse, code := fixture.startReset(t)
		for range 5 {
			fixture.completeReset(t, nurse.Email, getWrongCode(code))
		}

		assert.Equal(t, "invalid_code", fixture.completeReset(t, nurse.Email, code).GetError(t).Code)
	})

	t.Run("is replaced by a later one", func(t *testing.T) {
		nurse, firstCode := fixture.startReset(t)
		fixture.requestReset(t, nurse.Email)
		fixture.receiveCode(t)

		assert.Equal(t, "invalid_code", fixture.completeReset(t, nurse.Email, firstCode).GetError(t).Code)
	})

	t.Run("does not open another account", func(t *testing.T) {
		_, code := fixture.startReset(t)
		otherNurse, _ := fixture.startReset(t)

		assert.Equal(t, "invalid_code", fixture.completeReset(t, otherNurse.Email, code).GetError(t).Code)
	})
}

func TestResetOfAnUnknownAddress(t *testing.T) {
	fixture := newResetFixture(t)
	response := fixture.requestReset(t, "unknown@chevet.example")

	t.Run("is answered like that of an account", func(t *testing.T) {
		assert.Equal(t, http.StatusNoContent, response.Status)
		assert.Equal(t, "invalid_code", fixture.completeReset(t, "unknown@chevet.example", "00000000").GetError(t).Code)
	})

	t.Run("sends no mail", func(t *testing.T) {
		testserver.WaitUntil(t, "the mail task has run", func() bool {
			var dueCount int64
			require.NoError(t, fixture.server.App.Database.Table("password_resets").Where("mail_due_at IS NOT NULL").Count(&dueCount).Error)
			return dueCount == 0
		})

		assert.Empty(t, fixture.mails)
	})
}
