package postgrestest

import (
	"bytes"
	"io"
	"net"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

const proxyBufferBytes = 64 << 10

// readyForQueryIdle is the message that ends PostgreSQL's reply when no transaction is open.
var readyForQueryIdle = []byte("Z\x00\x00\x00\x05I")

// Proxy forwards loopback connections to PostgreSQL and can lose the reply to a commit.
type Proxy struct {
	// URL addresses the database through the proxy.
	URL        string
	commandTag atomic.Pointer[string]
}

// StartProxy forwards to databaseURL until the test ends.
func StartProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	settings, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(settings.Host, settings.Port)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	// The proxy reads the replies, so they must not be encrypted.
	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(settings.User, settings.Password),
		Host: listener.Addr().String(), Path: settings.Database, RawQuery: "sslmode=disable",
	}
	proxy := &Proxy{URL: proxyURL.String()}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forwardConnection(client, network, address)
		}
	}()
	return proxy
}

// DropNextCommitReply lets the next statement that completes with commandTag, such as "INSERT 0 1",
// commit, and then closes its connection instead of confirming the commit.
func (p *Proxy) DropNextCommitReply(commandTag string) { p.commandTag.Store(&commandTag) }

func (p *Proxy) forwardConnection(client net.Conn, network, address string) {
	defer func() { _ = client.Close() }()
	database, err := net.Dial(network, address)
	if err != nil {
		return
	}
	defer func() { _ = database.Close() }()
	go func() {
		_, _ = io.Copy(database, client)
		_ = database.Close()
	}()

	hasMatched := false
	buffer := make([]byte, proxyBufferBytes)
	for byteCount, err := database.Read(buffer); err == nil; byteCount, err = database.Read(buffer) {
		reply := buffer[:byteCount]
		if tag := p.commandTag.Load(); tag != nil && bytes.Contains(reply, []byte(*tag+"\x00")) {
			hasMatched = p.commandTag.CompareAndSwap(tag, nil)
		}
		if hasMatched && bytes.HasSuffix(reply, readyForQueryIdle) {
			return
		}
		if _, err := client.Write(reply); err != nil {
			return
		}
	}
}
