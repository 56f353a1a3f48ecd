package agents_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func listTariffs(t *testing.T, nurse *testserver.Client) []api.TariffTable {
	t.Helper()
	return testserver.Decode[api.TariffList](t, nurse.Send(t, http.MethodGet, "/tariffs", nil)).Tables
}

func TestPublishedTariffIsServedToNurses(t *testing.T) {
	server := testserver.Start(t, nil)
	nurse := server.SignUpNurse(t)
	expected := listTariffs(t, nurse)[0]
	expected.Version = "next"
	expected.ValidFrom.Time = expected.ValidFrom.AddDate(50, 0, 0)

	response := server.CreateAgent(t).Send(t, http.MethodPost, "/agent/tariffs", expected)

	require.Equal(t, http.StatusNoContent, response.Status)
	assert.Contains(t, listTariffs(t, nurse), expected)
}

func TestPublishedVersionCannotBeChanged(t *testing.T) {
	server := testserver.Start(t, nil)
	table := listTariffs(t, server.SignUpNurse(t))[0]
	table.SecondActPercent = 40

	response := server.CreateAgent(t).Send(t, http.MethodPost, "/agent/tariffs", table)

	assert.Equal(t, http.StatusConflict, response.Status)
}
