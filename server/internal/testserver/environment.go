package testserver

import (
	"context"
	"crypto/rand"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/config"
)

// NewEnvironment returns the settings of a server with an empty database and
// Redis namespace, which are deleted when the test ends.
func NewEnvironment(t testing.TB, overrides config.Environment) config.Environment {
	t.Helper()
	name := "chevet_test_" + strings.ToLower(rand.Text())
	// Unless the test supplies its own, the gateway and the SMTP server fail every request.
	failingServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusServiceUnavailable)
	}))
	t.Cleanup(failingServer.Close)
	host, port, err := net.SplitHostPort(failingServer.Listener.Addr().String())
	require.NoError(t, err)

	environment := config.Environment{
		"DATABASE_URL":              createDatabase(t, name),
		"DATABASE_MAX_CONNECTIONS":  "6",
		"REDIS_URL":                 reserveRedisNamespace(t, name),
		"REDIS_NAMESPACE":           name,
		"JWT_SECRET":                rand.Text() + rand.Text(),
		"GATEWAY_URL":               failingServer.URL,
		"GATEWAY_TOKEN":             rand.Text(),
		"SMTP_HOST":                 host,
		"SMTP_PORT":                 port,
		"MAIL_FROM":                 "Chevet <no-reply@chevet.example>",
		"FILE_DIRECTORY":            t.TempDir(),
		"SUPPORT_PHONE":             "+33199001234",
		"SUPPORT_EMAIL":             "support@chevet.example",
		"AUTH_REQUESTS_PER_ADDRESS": "100000",
	}
	maps.Copy(environment, overrides)
	return environment
}

func getRequiredVariable(t testing.TB, name string) string {
	t.Helper()
	value := os.Getenv(name)
	require.NotEmpty(t, value, "%s is not set; `npm run test:server` sets it", name)
	return value
}

func getDatabaseURL(t testing.TB, databaseName string) string {
	t.Helper()
	databaseURL, err := url.Parse(getRequiredVariable(t, "DATABASE_URL"))
	require.NoError(t, err)
	databaseURL.Path = "/" + databaseName
	return databaseURL.String()
}

func createDatabase(t testing.TB, name string) (databaseURL string) {
	t.Helper()
	runMaintenanceStatement(t, "CREATE DATABASE "+name+" ENCODING 'UTF8' TEMPLATE template0")
	t.Cleanup(func() { runMaintenanceStatement(t, "DROP DATABASE "+name+" WITH (FORCE)") })
	return getDatabaseURL(t, name)
}

func runMaintenanceStatement(t testing.TB, statement string) {
	t.Helper()
	// t.Context() has already ended when a cleanup function runs.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getDatabaseURL(t, "postgres"))
	require.NoError(t, err)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, connection.Close(ctx))
	require.NoError(t, err)
}

func reserveRedisNamespace(t testing.TB, namespace string) (redisURL string) {
	t.Helper()
	redisURL = getRequiredVariable(t, "REDIS_URL")
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	t.Cleanup(func() {
		ctx := context.Background()
		client := redis.NewClient(options)
		keys, err := client.Keys(ctx, "*"+namespace+"*").Result()
		require.NoError(t, err)
		for _, key := range keys {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, client.Close())
	})
	return redisURL
}
