package api

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"ascent/internal/apperror"
)

// liveBufferBytes is set so that a client does not keep the HTTP server's larger buffers.
const liveBufferBytes = 256

func (h *handlers) watchChanges(c *gin.Context) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  liveBufferBytes,
		WriteBufferSize: liveBufferBytes,
		CheckOrigin:     h.isOriginAllowed,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			if status == http.StatusForbidden {
				writeError(c, errOriginForbidden)
				return
			}
			writeError(c, apperror.New(http.StatusBadRequest, "malformed_request", "%v", reason))
		},
	}
	h.Hub.Serve(func() (*websocket.Conn, error) { return upgrader.Upgrade(c.Writer, c.Request, nil) })
}
