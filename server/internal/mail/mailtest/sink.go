// Package mailtest runs a real SMTP server on loopback and keeps what it receives, for tests.
package mailtest

import (
	"bytes"
	"io"
	"mime"
	"net"
	netmail "net/mail"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jordan-wright/email"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

var linkPattern = regexp.MustCompile(`https?://\S+`)

// Message is one received email.
type Message struct {
	To      string // the envelope recipient
	Header  netmail.Header
	Subject string
	Text    string
	HTML    string
}

// Link returns the first URL of the text part.
func (m Message) Link() string {
	return linkPattern.FindString(m.Text)
}

// Sink is an SMTP server that stops when its test ends.
type Sink struct {
	// IsDown makes the sink refuse every session, as a relay does during an outage.
	IsDown atomic.Bool
	// RefusedRecipients holds, as keys, the addresses for which RCPT TO fails.
	RefusedRecipients sync.Map

	address  string
	mutex    sync.Mutex
	messages []Message
}

// NewSink starts a Sink on a free port.
func NewSink(t testing.TB) *Sink {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	sink := &Sink{address: listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if sink.IsDown.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
		}
		return &session{sink: sink}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() {
		_ = server.Close()
		_ = listener.Close()
	})
	return sink
}

// URL returns the value for SMTP_URL.
func (s *Sink) URL() string {
	return "smtp://" + s.address
}

// ListMessages returns, in order of arrival, the messages that WaitForMessage has not consumed.
func (s *Sink) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// WaitForMessage consumes the oldest message for address, and waits for one if there is none.
func (s *Sink) WaitForMessage(t testing.TB, address string) Message {
	t.Helper()
	var message Message
	require.Eventually(t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.messages, func(candidate Message) bool { return candidate.To == address })
		if index < 0 {
			return false
		}
		message = s.messages[index]
		s.messages = slices.Delete(s.messages, index, index+1)
		return true
	}, waitTimeout, pollInterval, "no message for %s", address)
	return message
}

type session struct {
	sink      *Sink
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	if _, isRefused := s.sink.RefusedRecipients.Load(address); isRefused {
		return &smtp.SMTPError{Code: 450, Message: "mailbox unavailable"}
	}
	s.recipient = address
	return nil
}

func (s *session) Data(reader io.Reader) error {
	raw, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	envelope, err := netmail.ReadMessage(bytes.NewReader(raw))
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(envelope.Header.Get("Subject"))
	if err != nil {
		return err
	}
	parsed, err := email.NewEmailFromReader(bytes.NewReader(raw))
	if err != nil {
		return err
	}
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.messages = append(s.sink.messages, Message{
		To: s.recipient, Header: envelope.Header, Subject: subject, Text: string(parsed.Text), HTML: string(parsed.HTML),
	})
	return nil
}
