package realtime

import (
	"time"

	"github.com/gorilla/websocket"
)

const (
	queueLength  = 64
	writeTimeout = 10 * time.Second
	// pingInterval is below the 60-second idle timeout of common proxies.
	pingInterval = 30 * time.Second
	pongTimeout  = 2*pingInterval + writeTimeout
	// maxMessageBytes is small because clients have nothing to send.
	maxMessageBytes = 512
)

// client is a subscriber. The Hub closes queue to disconnect it.
type client struct {
	queue chan *websocket.PreparedMessage
}

func newClient() *client { return &client{queue: make(chan *websocket.PreparedMessage, queueLength)} }

// writeMessages is the connection's only writer, and closes it on return.
func (c *client) writeMessages(connection *websocket.Conn) {
	defer connection.Close()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err := error(nil); err == nil; {
		select {
		case message, isOpen := <-c.queue:
			if !isOpen {
				return
			}
			err = writeMessage(connection, message)
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
}

func writeMessage(connection *websocket.Conn, message *websocket.PreparedMessage) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WritePreparedMessage(message)
}

// readUntilClosed discards messages until the peer disconnects, stops answering pings or
// exceeds maxMessageBytes.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}
