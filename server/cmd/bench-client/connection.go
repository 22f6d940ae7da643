package main

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"time"
)

const readBufferBytes = 64 << 10

// connection is one keep-alive HTTP/1.1 connection. It replaces http.Client, whose two goroutines
// a connection would make this command slower than the servers that it measures.
type connection struct {
	address  string
	deadline time.Time
	socket   net.Conn
	reader   *bufio.Reader
	body     bytes.Buffer
}

// send returns a body that is valid until the next call.
func (c *connection) send(request []byte) (status int, body []byte, err error) {
	if c.socket == nil {
		if err := c.open(); err != nil {
			return 0, nil, err
		}
	}
	if _, err := c.socket.Write(request); err != nil {
		return 0, nil, err
	}
	response, err := http.ReadResponse(c.reader, nil)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	c.body.Reset()
	_, err = c.body.ReadFrom(response.Body)
	if response.Close {
		c.close()
	}
	return response.StatusCode, c.body.Bytes(), err
}

func (c *connection) open() (err error) {
	if c.socket, err = net.Dial("tcp", c.address); err != nil {
		return err
	}
	c.reader = bufio.NewReaderSize(c.socket, readBufferBytes)
	return c.socket.SetDeadline(c.deadline)
}

func (c *connection) close() {
	if c.socket != nil {
		c.socket.Close()
		c.socket = nil
	}
}
