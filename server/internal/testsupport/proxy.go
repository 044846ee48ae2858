package testsupport

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"
)

// ProxyMode is what a Proxy does with a connection.
type ProxyMode int

const (
	// ProxyForwards passes bytes in both directions.
	ProxyForwards ProxyMode = iota
	// ProxyRefuses closes each connection, like a server that is down.
	ProxyRefuses
	// ProxyStalls accepts each connection and never answers, like a server that is frozen.
	ProxyStalls
)

// Proxy simulates the outage of a server that the test must not stop.
type Proxy struct {
	Address     string
	target      string
	mutex       sync.Mutex
	mode        ProxyMode
	connections []net.Conn
}

// StartProxy forwards a loopback port to the TCP address target, until the end of the test.
func StartProxy(t testing.TB, target string) *Proxy {
	t.Helper()
	listener := ListenOnLoopback(t)
	proxy := &Proxy{Address: listener.Addr().String(), target: target}
	t.Cleanup(func() { proxy.SetMode(ProxyRefuses) })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.handleConnection(context.WithoutCancel(t.Context()), connection)
		}
	}()
	return proxy
}

// SetMode closes the open connections, and applies mode to new ones.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) handleConnection(ctx context.Context, client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	switch p.mode {
	case ProxyStalls:
	case ProxyRefuses:
		_ = client.Close()
	case ProxyForwards:
		server, err := new(net.Dialer).DialContext(ctx, "tcp", p.target)
		if err != nil {
			_ = client.Close()
			return
		}
		go copyAndClose(client, server)
		go copyAndClose(server, client)
	}
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
