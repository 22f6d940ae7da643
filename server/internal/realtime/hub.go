// Package realtime broadcasts small messages to WebSocket clients.
package realtime

import (
	"encoding/json"
	"sync"

	"github.com/gorilla/websocket"
)

// Hub is the set of connected clients.
type Hub struct {
	mutex    sync.Mutex
	clients  map[*client]struct{}
	isClosed bool
}

// NewHub returns a Hub with no clients.
func NewHub() *Hub { return &Hub{clients: map[*client]struct{}{}} }

// Serve runs upgrade, which answers its own failure, and takes over the connection. It does not
// block, so the HTTP server can release the request's goroutine and buffers. The client is
// subscribed first, so it misses no message that follows its handshake.
func (h *Hub) Serve(upgrade func() (*websocket.Conn, error)) {
	subscriber := newClient()
	h.add(subscriber)
	connection, err := upgrade()
	if err != nil {
		h.remove(subscriber)
		return
	}
	go subscriber.writeMessages(connection)
	go func() {
		defer h.remove(subscriber)
		readUntilClosed(connection)
	}()
}

// Broadcast queues message as JSON for every client, and disconnects those whose queue is full.
// It never waits for a client.
func (h *Hub) Broadcast(message any) error {
	data, err := json.Marshal(message)
	if err != nil {
		return err
	}
	prepared, err := websocket.NewPreparedMessage(websocket.TextMessage, data)
	if err != nil {
		return err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.clients {
		select {
		case subscriber.queue <- prepared:
		default:
			h.removeLocked(subscriber)
		}
	}
	return nil
}

// Close disconnects every client, and any that connects later.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	for subscriber := range h.clients {
		h.removeLocked(subscriber)
	}
}

func (h *Hub) add(subscriber *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clients[subscriber] = struct{}{}
	if h.isClosed {
		h.removeLocked(subscriber)
	}
}

func (h *Hub) remove(subscriber *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(subscriber)
}

func (h *Hub) removeLocked(subscriber *client) {
	if _, ok := h.clients[subscriber]; ok {
		delete(h.clients, subscriber)
		close(subscriber.queue)
	}
}
