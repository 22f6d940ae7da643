package realtime

import (
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const readTimeout = time.Minute

func connect(t *testing.T, hub *Hub) *websocket.Conn {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		hub.Serve(func() (*websocket.Conn, error) { return new(websocket.Upgrader).Upgrade(writer, request, nil) })
	}))
	t.Cleanup(server.Close)
	connection, response, err := websocket.DefaultDialer.Dial("ws://"+server.Listener.Addr().String(), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	return connection
}

// drainUntilDisconnected returns the number of messages that arrive before the hub disconnects.
func drainUntilDisconnected(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	for messageCount := 0; ; messageCount++ {
		if _, _, err := connection.ReadMessage(); err != nil {
			require.False(t, os.IsTimeout(err), "the connection is still open")
			return messageCount
		}
	}
}

func TestASlowClientIsDisconnectedAndOthersAreUnaffected(t *testing.T) {
	// The total is far more than the slow client's queue and socket buffers hold.
	const messageCount = 400
	message := strings.Repeat("x", 64<<10)
	hub := NewHub()
	slow, healthy := connect(t, hub), connect(t, hub)

	for range messageCount {
		require.NoError(t, hub.Broadcast(message))
		_, actual, err := healthy.ReadMessage()
		require.NoError(t, err)
		require.Len(t, actual, len(message)+len(`""`))
	}

	assert.Less(t, drainUntilDisconnected(t, slow), messageCount)
}

func TestAClientThatSendsALargeMessageIsDisconnected(t *testing.T) {
	connection := connect(t, NewHub())
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, make([]byte, maxMessageBytes+1)))
	assert.Zero(t, drainUntilDisconnected(t, connection))
}

func TestCloseDisconnectsCurrentAndLaterClients(t *testing.T) {
	hub := NewHub()
	current := connect(t, hub)

	hub.Close()

	assert.Zero(t, drainUntilDisconnected(t, current))
	assert.Zero(t, drainUntilDisconnected(t, connect(t, hub)))
}
