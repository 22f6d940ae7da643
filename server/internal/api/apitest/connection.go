package apitest

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/stretchr/testify/require"
)

// Connection is a request whose body the test sends, and whose response it reads, at its own pace.
type Connection struct {
	net.Conn
	client  *Client
	request *http.Request
}

// Dial opens a TCP connection to the server until the test ends.
func (c *Client) Dial() net.Conn {
	c.t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(c.URL, "http://"))
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(WaitTimeout)))
	return connection
}

// StartRequest sends only the headers of a request whose body will have contentLength bytes.
func (c *Client) StartRequest(method, path string, contentLength int) *Connection {
	c.t.Helper()
	var headers strings.Builder
	require.NoError(c.t, c.Header.Write(&headers))
	connection := &Connection{Conn: c.Dial(), client: c, request: c.newRequest(method, path, nil)}
	_, err := fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: test\r\nContent-Length: %d\r\n%s\r\n", method, path, contentLength, &headers)
	require.NoError(c.t, err)
	return connection
}

// ReadResponse reads the whole response.
func (c *Connection) ReadResponse() *Response {
	c.client.t.Helper()
	received, err := http.ReadResponse(bufio.NewReader(c.Conn), c.request)
	require.NoError(c.client.t, err)
	response, err := c.client.readResponse(received)
	require.NoError(c.client.t, err)
	return response
}
