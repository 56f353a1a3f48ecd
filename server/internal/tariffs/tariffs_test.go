package tariffs_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/tariffs"
	"chevet.fr/server/internal/testserver"
)

type fixture struct {
	server *testserver.Server
	nurse  *testserver.Client
	store  *tariffs.Store
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t, nil)
	store, err := tariffs.NewStore(server.App.Database)
	require.NoError(t, err)
	return fixture{server: server, nurse: server.SignUpNurse(t), store: store}
}

func (fixture fixture) requestTariffs(t *testing.T, etag string) testserver.Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, fixture.server.URL+"/tariffs", nil)
	require.NoError(t, err)
	if etag != "" {
		request.Header.Set("If-None-Match", etag)
	}
	return fixture.nurse.SendRequest(t, request)
}

func (fixture fixture) listTables(t *testing.T) []api.TariffTable {
	t.Helper()
	return testserver.Decode[api.TariffList](t, fixture.requestTariffs(t, "")).Tables
}

func (fixture fixture) buildNextTable(t *testing.T) api.TariffTable {
	t.Helper()
	table := fixture.listTables(t)[2]
	table.Version = "2027-11-01"
	table.RatesCents["AMI"] = 345
	return table
}

func TestServesTheShippedVersionsInOrder(t *testing.T) {
	t.Parallel()
	tables := startFixture(t).listTables(t)

	actual := make([]string, len(tables))
	for index, table := range tables {
		actual[index] = table.Version
	}
	assert.Equal(t, []string{"2024-01-28", "2026-06-21", "2026-11-06"}, actual)
}

func TestAnswersNotModifiedToTheCurrentETag(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	etag := fixture.requestTariffs(t, "").Header.Get("ETag")

	assert.Equal(t, http.StatusNotModified, fixture.requestTariffs(t, etag).Status)
}

func TestServesAPublishedVersionToAPhoneWithTheOldETag(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	etag := fixture.requestTariffs(t, "").Header.Get("ETag")
	expected := fixture.buildNextTable(t)

	require.NoError(t, fixture.store.Publish(t.Context(), expected))

	tables := testserver.Decode[api.TariffList](t, fixture.requestTariffs(t, etag)).Tables
	require.Len(t, tables, 4)
	assert.Equal(t, expected, tables[3])
}

func TestPublishingTheSameContentTwiceStoresItOnce(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	require.NoError(t, fixture.store.Publish(t.Context(), fixture.buildNextTable(t)))

	require.NoError(t, fixture.store.Publish(t.Context(), fixture.buildNextTable(t)))

	assert.Len(t, fixture.listTables(t), 4)
}

func TestRefusesToChangeAVersion(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	require.NoError(t, fixture.store.Publish(t.Context(), fixture.buildNextTable(t)))

	for _, version := range []string{"2026-11-06", "2027-11-01"} {
		table := fixture.buildNextTable(t)
		table.Version = version
		table.RatesCents["AMI"] = 999

		var failure *apierror.Error
		require.ErrorAs(t, fixture.store.Publish(t.Context(), table), &failure)
		assert.Equal(t, "tariff_version_exists", failure.Code)
	}
}

func TestNamesTheFieldOfAnInvalidTable(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	defectsByField := map[string]func(table *api.TariffTable){
		"territory":                   func(table *api.TariffTable) { table.Territory = "75" },
		"ratesCents.MAU":              func(table *api.TariffTable) { delete(table.RatesCents, "MAU") },
		"ratesCents.IK":               func(table *api.TariffTable) { table.RatesCents["IK"] = -1 },
		"acts.1.code":                 func(table *api.TariffTable) { table.Acts[1].Code = table.Acts[0].Code },
		"acts.0.letterKey":            func(table *api.TariffTable) { table.Acts[0].LetterKey = "AIS" },
		"acts.0.family":               func(table *api.TariffTable) { table.Acts[0].Family = "unknown" },
		"acts.0.group":                func(table *api.TariffTable) { table.Acts[0].Cumulation = api.TariffActCumulationGroup },
		"acts.0.coefficient":          func(table *api.TariffTable) { table.Acts[0].Coefficient = 1.005 },
		"acts.0.limits.notOnDayWith":  func(table *api.TariffTable) { table.Acts[0].Limits.NotOnDayWith = &api.ActCodes{"unknown"} },
		"surcharges.night":            func(table *api.TariffTable) { table.Surcharges.Night.End = "23:00" },
		"surcharges.deepNight":        func(table *api.TariffTable) { table.Surcharges.DeepNight.Start = "19:00" },
		"travel.dailyBands.1.percent": func(table *api.TariffTable) { table.Travel.DailyBands[1].Percent = 100 },
	}

	for expected, addDefect := range defectsByField {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			table := fixture.buildNextTable(t)
			addDefect(&table)

			var failure *apierror.Error
			require.ErrorAs(t, fixture.store.Publish(t.Context(), table), &failure)
			assert.Equal(t, expected, failure.Field)
		})
	}
}
