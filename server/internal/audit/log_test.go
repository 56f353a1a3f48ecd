package audit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/audit"
	"chevet.fr/server/internal/testserver"
)

func listEvents(t *testing.T, server *testserver.Server, actorID uuid.UUID, action string) []audit.Event {
	t.Helper()
	var events []audit.Event
	require.NoError(t, server.App.Database.Where("actor_id = ? AND action = ?", actorID, action).Find(&events).Error)
	return events
}

func waitForEvent(t *testing.T, server *testserver.Server, actorID uuid.UUID, action string) audit.Event {
	t.Helper()
	testserver.WaitUntil(t, action+" is audited", func() bool { return len(listEvents(t, server, actorID, action)) > 0 })
	return listEvents(t, server, actorID, action)[0]
}

func TestAuditLog(t *testing.T) {
	server := testserver.Start(t, nil)

	t.Run("attributes a failed sign-in to its account", func(t *testing.T) {
		nurse := server.SignUpNurse(t)

		server.NewClient("").Send(t, http.MethodPost, "/auth/login", api.Credentials{Email: nurse.Email, Password: "wrong-password"})

		event := waitForEvent(t, server, nurse.ID, "logIn")
		assert.Equal(t, http.StatusUnauthorized, event.Status)
		assert.Equal(t, "127.0.0.1", event.ClientAddress)
	})

	t.Run("names the ids that a request asked for", func(t *testing.T) {
		nurse := server.SignUpNurse(t)

		nurse.Send(t, http.MethodDelete, "/auth/sessions/0b9f5a52-6c0e-4a56-9d55-3f1d1c9a7e10", nil)

		assert.Equal(t, []string{"0b9f5a52-6c0e-4a56-9d55-3f1d1c9a7e10"}, waitForEvent(t, server, nurse.ID, "revokeSession").ResourceIDs)
	})

	t.Run("stores the last events of an instance that stops", func(t *testing.T) {
		instance := server.StartInstance(t, nil)
		nurse := instance.SignUpNurse(t)

		instance.Stop()

		assert.Len(t, listEvents(t, server, nurse.ID, "signUp"), 1)
	})

	t.Run("deletes only the events before the cutoff", func(t *testing.T) {
		earlierNurse := server.SignUpNurse(t)
		waitForEvent(t, server, earlierNurse.ID, "signUp")
		cutoff := time.Now()
		laterNurse := server.SignUpNurse(t)
		waitForEvent(t, server, laterNurse.ID, "signUp")

		require.NoError(t, server.App.Audit.DeleteBefore(t.Context(), cutoff))

		assert.Empty(t, listEvents(t, server, earlierNurse.ID, "signUp"))
		assert.Len(t, listEvents(t, server, laterNurse.ID, "signUp"), 1)
	})
}
