package logging_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/testserver"
)

func TestLoggerRemovesTheValueThatPostgreSQLQuotes(t *testing.T) {
	server := testserver.Start(t, nil)
	err := server.App.Database.Exec("SELECT (?::text)::uuid", "248036912304549").Error
	require.ErrorContains(t, err, "248036912304549")

	server.App.Logger.Error("request failed", "error", fmt.Errorf("store a patient: %w", err))

	assert.Contains(t, server.ReadLog(), `"error":"store a patient: ERROR: data exception (SQLSTATE 22P02)"`)
}
