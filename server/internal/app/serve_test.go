package app_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/app"
	"chevet.fr/server/internal/config"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

func TestInstancesThatStartTogetherAllMigrate(t *testing.T) {
	environment := testserver.NewEnvironment(t, nil)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error {
			instance, err := app.New(t.Context(), environment, io.Discard)
			if err != nil {
				return err
			}
			return instance.Close()
		})
	}

	assert.NoError(t, instances.Wait())
}

func TestUnknownCommandListsTheCommands(t *testing.T) {
	_, err := testserver.Start(t, nil).RunCommand(t, "", "start")

	assert.ErrorContains(t, err, `unknown command "start"`)
	assert.ErrorContains(t, err, "serve")
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	server := testserver.Start(t, nil)
	nurse := server.SignUpNurse(t)
	blockingTransaction := server.App.Database.Begin()
	require.NoError(t, blockingTransaction.Exec("LOCK TABLE sessions").Error)
	var response testserver.Response
	var background sync.WaitGroup
	background.Go(func() { response = nurse.Send(t, http.MethodGet, "/auth/sessions", nil) })
	testserver.WaitUntil(t, "the request waits for the lock", func() bool {
		var waitingCount int64
		query := server.App.Database.Table("pg_stat_activity").Where("datname = current_database() AND wait_event = 'relation'")
		require.NoError(t, query.Count(&waitingCount).Error)
		return waitingCount > 0
	})

	background.Go(server.Stop)
	testserver.WaitUntil(t, "the server drains", func() bool { return strings.Contains(server.ReadLog(), "draining") })
	require.NoError(t, blockingTransaction.Commit().Error)
	background.Wait()

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestReadinessFailsDuringTheShutdownDelay(t *testing.T) {
	server := testserver.Start(t, config.Environment{"SHUTDOWN_DELAY": "3s"})
	getReadiness := func() int { return server.NewClient("").Send(t, http.MethodGet, "/readyz", nil).Status }
	require.Equal(t, http.StatusOK, getReadiness())

	go server.Stop()
	testserver.WaitUntil(t, "the server drains", func() bool { return strings.Contains(server.ReadLog(), "draining") })

	assert.Equal(t, http.StatusServiceUnavailable, getReadiness())
}

func TestSyncSucceedsWithoutRedis(t *testing.T) {
	failingRedis := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(failingRedis.Close)
	server := testserver.Start(t, config.Environment{"REDIS_URL": "redis://" + failingRedis.Listener.Addr().String()})
	reminder := testphone.BuildRecord(t, api.EntityNameReminder, nil)

	response := testphone.New(server.SignUpNurse(t)).Post(t, reminder.Create())

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestMetrics(t *testing.T) {
	server := testserver.Start(t, config.Environment{"METRICS_ADDRESS": "127.0.0.1:0"})
	nurse := server.SignUpNurse(t)

	t.Run("are not on the public listener", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, nurse.Send(t, http.MethodGet, "/metrics", nil).Status)
	})

	t.Run("count requests by operation and status", func(t *testing.T) {
		addressPattern := regexp.MustCompile(`"metrics_address":"(.+?)"`)
		testserver.WaitUntil(t, "metrics are served", func() bool { return addressPattern.MatchString(server.ReadLog()) })
		metricsURL := "http://" + addressPattern.FindStringSubmatch(server.ReadLog())[1] + "/metrics"
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, metricsURL, nil)
		require.NoError(t, err)

		response := server.NewClient("").SendRequest(t, request)

		assert.Contains(t, string(response.Body), `chevet_http_request_duration_seconds_count{operation="signUp",status="201"} 1`)
	})
}
