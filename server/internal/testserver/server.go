// Package testserver runs the real server for a test, on its own database and Redis namespace.
package testserver

import (
	"context"
	"maps"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/app"
	"chevet.fr/server/internal/config"
)

const (
	waitTimeout      = time.Minute
	waitPollInterval = 20 * time.Millisecond
)

// Server is one running instance.
type Server struct {
	URL         string
	App         *app.App
	Environment config.Environment
	// Stop drains the instance and waits for it. It also runs when the test ends.
	Stop func()

	log        *logBuffer
	httpClient *http.Client
}

// Start runs a server on an empty database. overrides may be nil.
func Start(t testing.TB, overrides config.Environment) *Server {
	t.Helper()
	return startInstance(t, NewEnvironment(t, overrides))
}

// StartInstance runs another instance on the same database and Redis namespace.
func (server *Server) StartInstance(t testing.TB, overrides config.Environment) *Server {
	t.Helper()
	environment := maps.Clone(server.Environment)
	maps.Copy(environment, overrides)
	return startInstance(t, environment)
}

func startInstance(t testing.TB, environment config.Environment) *Server {
	t.Helper()
	log := &logBuffer{}
	instance, err := app.New(t.Context(), environment, log)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	var serving sync.WaitGroup
	serving.Go(func() {
		assert.NoError(t, instance.Serve(ctx, listener))
		_ = listener.Close()
	})
	httpClient := &http.Client{Transport: &http.Transport{}}
	stop := sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		serving.Wait()
		assert.NoError(t, instance.Close())
		if t.Failed() {
			t.Log("server log:\n" + log.String())
		}
	})
	t.Cleanup(stop)
	return &Server{
		URL:         "http://" + listener.Addr().String(),
		App:         instance,
		Environment: environment,
		Stop:        stop,
		log:         log,
		httpClient:  httpClient,
	}
}

// RunCommand runs a subcommand as a separate process would, and returns its standard output.
func (server *Server) RunCommand(t testing.TB, stdin string, args ...string) (string, error) {
	t.Helper()
	instance, err := app.New(t.Context(), server.Environment, server.log)
	require.NoError(t, err)
	var stdout strings.Builder
	err = instance.RunCommand(t.Context(), args, strings.NewReader(stdin), &stdout)
	require.NoError(t, instance.Close())
	return stdout.String(), err
}

// RunSQL executes a statement on the server's database.
func (server *Server) RunSQL(t testing.TB, statement string, values ...any) {
	t.Helper()
	require.NoError(t, server.App.Database.Exec(statement, values...).Error)
}

// WaitUntil polls isMet, with a timeout that is generous enough for a loaded machine.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isMet() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(waitPollInterval)
	}
}

// ReadLog returns everything that the instance has logged.
func (server *Server) ReadLog() string {
	return server.log.String()
}

type logBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (buffer *logBuffer) Write(line []byte) (int, error) {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.content.Write(line)
}

func (buffer *logBuffer) String() string {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.content.String()
}
