package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/smtp"
	"net/textproto"
	"net/url"
	"time"
)

const smtpTimeout = 30 * time.Second

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

type transportSecurity int

const (
	securityStartTLS transportSecurity = iota
	securityImplicitTLS
	securityNone
)

// smtpServer is a parsed SMTP_URL.
type smtpServer struct {
	host        string
	address     string
	security    transportSecurity
	tlsConfig   *tls.Config
	credentials *url.Userinfo
}

// parseSMTPURL keeps rawURL out of its errors, because it may hold a password.
func parseSMTPURL(rawURL string) (smtpServer, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || defaultPorts[parsed.Scheme] == "" || parsed.Hostname() == "" {
		return smtpServer{}, errors.New(
			"SMTP_URL must be smtp://[user:password@]host[:port] or smtps://…, with the credentials percent-encoded")
	}
	port := parsed.Port()
	if port == "" {
		port = defaultPorts[parsed.Scheme]
	}
	server := smtpServer{
		host:        parsed.Hostname(),
		address:     net.JoinHostPort(parsed.Hostname(), port),
		tlsConfig:   &tls.Config{ServerName: parsed.Hostname(), MinVersion: tls.VersionTLS12},
		credentials: parsed.User,
	}
	switch {
	case parsed.Scheme == "smtps":
		server.security = securityImplicitTLS
	case isLoopback(server.host):
		server.security = securityNone
	}
	return server, nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

// smtpSession is one authenticated connection, which sends several messages.
type smtpSession struct {
	connection net.Conn
	client     *smtp.Client
}

// openSession connects, negotiates TLS and authenticates. Cancelling ctx closes the connection,
// and the caller must cancel it after use.
func (s smtpServer) openSession(ctx context.Context, clientName string) (*smtpSession, error) {
	dialer := net.Dialer{Timeout: smtpTimeout}
	connection, err := dialer.DialContext(ctx, "tcp", s.address)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	if err := connection.SetDeadline(time.Now().Add(smtpTimeout)); err != nil {
		return nil, err
	}

	stream := connection
	if s.security == securityImplicitTLS {
		stream = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(stream, s.host)
	if err != nil {
		return nil, fmt.Errorf("read greeting: %w", err)
	}
	if err := client.Hello(clientName); err != nil {
		return nil, fmt.Errorf("EHLO: %w", err)
	}
	if s.security == securityStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS is required for host %s: %w", s.host, err)
		}
	}
	if s.credentials != nil {
		password, _ := s.credentials.Password()
		if err := client.Auth(smtp.PlainAuth("", s.credentials.Username(), password, s.host)); err != nil {
			return nil, fmt.Errorf("AUTH PLAIN: %w", err)
		}
	}
	return &smtpSession{connection: connection, client: client}, nil
}

// sendMessage returns the server's reply if it refused this one message, and an error if the
// session is unusable for every message.
func (s *smtpSession) sendMessage(from, to string, body []byte) (*textproto.Error, error) {
	if err := s.connection.SetDeadline(time.Now().Add(smtpTimeout)); err != nil {
		return nil, err
	}
	if err := s.client.Mail(from); err != nil {
		return nil, fmt.Errorf("MAIL FROM %s: %w", from, err)
	}
	err := s.writeMessage(to, body)
	if refusal, ok := errors.AsType[*textproto.Error](err); ok {
		// A failed RSET surfaces on the next MAIL FROM.
		_ = s.client.Reset()
		return refusal, nil
	}
	return nil, err
}

func (s *smtpSession) writeMessage(to string, body []byte) error {
	if err := s.client.Rcpt(to); err != nil {
		return err
	}
	writer, err := s.client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(body); err != nil {
		return err
	}
	return writer.Close()
}
