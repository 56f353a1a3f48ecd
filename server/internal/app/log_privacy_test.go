package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testserver"
)

// sendFailingRequests puts the marker in a URL, in invalid fields, and in a row that PostgreSQL rejects.
func (practice *practice) sendFailingRequests(t *testing.T) {
	t.Helper()
	for _, path := range []string{"/" + markerSSN, "/invoices?since=" + markerSSN, "/tickets/" + markerSSN + "/messages"} {
		practice.owner.Send(t, http.MethodGet, path, nil).GetError(t)
	}
	require.NotEmpty(t, practice.owner.Exchange(t, practice.patient.Update(records.Fields{"birthDate": markerSSN})).Refusals)

	practice.server.RunSQL(t, "ALTER TABLE patients ADD CHECK (false) NOT VALID")
	practice.owner.Post(t, practice.patient.Update(records.Fields{"lastName": "Changed"}))
	require.Contains(t, practice.server.ReadLog(), "violates check constraint")
}

func TestLogsHoldNoPatientDataOrCredential(t *testing.T) {
	practice := startPractice(t)
	practice.sendFailingRequests(t)
	database := practice.server.StartInstance(t, nil).App.Database
	practice.server.Stop()

	var auditRows []string
	require.NoError(t, database.Raw("SELECT event::text FROM audit_events AS event").Scan(&auditRows).Error)
	require.NotEmpty(t, auditRows)
	logs := practice.server.ReadLog() + strings.Join(auditRows, "\n")

	for _, privateValue := range []string{markerSSN, practice.owner.Email, practice.owner.Token, testserver.NursePassword} {
		assert.NotContains(t, logs, privateValue)
	}
}
