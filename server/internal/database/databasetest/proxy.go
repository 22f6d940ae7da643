package databasetest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback connections to PostgreSQL, so that a test can simulate an outage without
// stopping the database server.
type Proxy struct {
	// URL is the database's URL through the proxy.
	URL string

	network, address string
	mutex            sync.Mutex
	isDown           bool
	connections      []net.Conn
}

// StartProxy forwards to the database at databaseURL until the test ends.
func StartProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: listener.Addr().String(), Path: config.Database}
	proxy := &Proxy{URL: proxyURL.String()}
	proxy.network, proxy.address = pgconn.NetworkAddress(config.Host, config.Port)
	t.Cleanup(func() {
		listener.Close()
		proxy.SetDown(true)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client)
		}
	}()
	return proxy
}

// SetDown closes every open connection. While isDown is true, new ones are closed too.
func (p *Proxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) forward(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		client.Close()
		return
	}
	server, err := net.Dial(p.network, p.address)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go copyAndClose(client, server)
	go copyAndClose(server, client)
}

func copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
