package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout is generous, because it only ends a test that has already failed.
	WaitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls condition on the test's goroutine, so condition may use require.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(WaitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// LiveConnection is a subscription to /live.
type LiveConnection struct {
	connection *websocket.Conn
	t          *testing.T
}

// ConnectLive subscribes until the test ends.
func (c *Client) ConnectLive() *LiveConnection {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.URL, "http", "ws", 1)+"/live", c.Header)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { connection.Close() })
	return &LiveConnection{connection: connection, t: c.t}
}

// RequireMessage fails the test unless the next message names exactly expectedTypes.
func (l *LiveConnection) RequireMessage(expectedTypes ...string) {
	l.t.Helper()
	require.NoError(l.t, l.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	var actual Object
	require.NoError(l.t, l.connection.ReadJSON(&actual))
	RequireSchema(l.t, "LiveMessage", actual)
	require.ElementsMatch(l.t, expectedTypes, actual["changedTypes"])
}
