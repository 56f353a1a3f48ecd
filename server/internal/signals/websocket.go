package signals

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/identity"
)

const (
	pingInterval = 45 * time.Second
	pongTimeout  = 2 * pingInterval
	writeTimeout = 10 * time.Second
	// Phones send only control frames.
	maxMessageBytes = 128
)

var upgrader = websocket.Upgrader{
	Subprotocols: []string{"bearer"},
	// The token is not a cookie, so a page on another origin has no credentials to abuse.
	CheckOrigin: func(*http.Request) bool { return true },
}

// upgradeResponse takes over the connection where other responses write a body.
type upgradeResponse func(http.ResponseWriter)

func (upgrade upgradeResponse) VisitListenToSignalsResponse(writer http.ResponseWriter) error {
	upgrade(writer)
	return nil
}

// ListenToSignals implements GET /signals.
func (hub *Hub) ListenToSignals(ctx context.Context, _ api.ListenToSignalsRequestObject) (api.ListenToSignalsResponseObject, error) {
	request, _ := ctx.Value(gin.ContextRequestKey).(*http.Request)
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, apierror.InvalidField("Upgrade", "header Upgrade must be websocket")
	}
	nurseID := identity.GetNurseID(ctx)
	queue, err := hub.subscribe(ctx, nurseID)
	if err != nil {
		return nil, err
	}
	return upgradeResponse(func(writer http.ResponseWriter) {
		defer hub.unsubscribe(ctx, nurseID, queue)
		// Upgrade answers the request itself when it fails.
		if connection, err := upgrader.Upgrade(writer, request, nil); err == nil {
			defer func() { _ = connection.Close() }()
			hub.writeSignals(ctx, connection, queue)
		}
	}), nil
}

// writeSignals is the connection's only writer. It returns when the connection must close.
func (hub *Hub) writeSignals(ctx context.Context, connection *websocket.Conn, queue subscriber) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilClosed(connection)
	}()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for {
		select {
		case message, isOpen := <-queue:
			if !isOpen || !writeFrame(connection, websocket.TextMessage, message) {
				return
			}
		case <-pings.C:
			if identity.Reauthenticate(ctx) != nil || !writeFrame(connection, websocket.PingMessage, "") {
				return
			}
		case <-disconnected:
			return
		case <-hub.stopped:
			return
		}
	}
}

// writeFrame returns false when the connection is broken.
func writeFrame(connection *websocket.Conn, messageType int, message string) bool {
	return connection.SetWriteDeadline(time.Now().Add(writeTimeout)) == nil &&
		connection.WriteMessage(messageType, []byte(message)) == nil
}

// readUntilClosed processes pong and close frames.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}
