package signals_test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/signals"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

// subscribeToSignals returns once Redis has confirmed the subscription.
func subscribeToSignals(t *testing.T, server *testserver.Server, token string) *websocket.Conn {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", token}}
	connection, response, err := dialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1)+"/signals", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(30*time.Second)))
	require.Equal(t, "subscribed", readTopic(t, connection))
	return connection
}

func readTopic(t *testing.T, connection *websocket.Conn) string {
	t.Helper()
	var signal signals.Signal
	require.NoError(t, connection.ReadJSON(&signal))
	return signal.Topic
}

func TestPushSignalsAPhoneOnAnotherInstance(t *testing.T) {
	server := testserver.Start(t, nil)
	nurse := server.SignUpNurse(t)
	connection := subscribeToSignals(t, server.StartInstance(t, nil), nurse.Token)

	testphone.New(nurse).Synchronize(t, testphone.BuildRecord(t, api.EntityNamePatient, nil).Create())

	assert.Equal(t, "records", readTopic(t, connection))
}

func TestSignalReachesEveryPhoneOfItsNurseAndNoOther(t *testing.T) {
	server := testserver.Start(t, nil)
	nurse, otherNurse := server.SignUpNurse(t), server.SignUpNurse(t)
	phone, tablet := subscribeToSignals(t, server, nurse.Token), subscribeToSignals(t, server, nurse.Token)
	subscribeToSignals(t, server, otherNurse.Token)

	server.App.Signals.Publish(t.Context(), otherNurse.ID, signals.Signal{Topic: "records"})
	server.App.Signals.Publish(t.Context(), nurse.ID, signals.Signal{Topic: "support"})

	assert.Equal(t, []string{"support", "support"}, []string{readTopic(t, phone), readTopic(t, tablet)})
}

func TestShutdownClosesWebsockets(t *testing.T) {
	server := testserver.Start(t, nil)
	connection := subscribeToSignals(t, server, server.SignUpNurse(t).Token)

	server.Stop()

	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), "actual error: %v", err)
}
