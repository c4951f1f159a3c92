package client

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
)

// The prefixes of the Engine.IO 4 and Socket.IO 5 packets that the server uses.
const (
	pingPacket         = "2"
	pongPacket         = "3"
	connectPacket      = "40"
	disconnectPacket   = "41"
	eventPacket        = "42"
	ackPacket          = "43"
	connectErrorPacket = "44"
)

const replyTimeout = 30 * time.Second

// ErrClosed is the result of a command whose socket closed before the acknowledgement.
var ErrClosed = errors.New("socket is closed")

// EventHandler receives each server event, in order, on the socket's read goroutine.
type EventHandler func(name string, payload json.RawMessage)

// Socket is a Socket.IO connection that never reconnects. The benchmarks hold thousands of them
// beside the server, so it has one goroutine and leaves payloads undecoded; the Go client library
// decodes each into maps, and its import makes a program ignore SIGINT.
type Socket struct {
	connection  *websocket.Conn
	writeMutex  sync.Mutex
	lastAckID   atomic.Int64
	pendingAcks sync.Map // the ack ID's digits -> chan []byte
	closed      chan struct{}
}

// Dial connects and completes the handshake.
func Dial(ctx context.Context, baseURL, accessToken string, handleEvent EventHandler) (*Socket, error) {
	url := strings.Replace(baseURL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, _, err := websocket.DefaultDialer.DialContext(ctx, url, nil) //nolint:bodyclose // the dialer closes it
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", url, err)
	}
	socket := &Socket{connection: connection, closed: make(chan struct{})}
	if err := socket.authenticate(accessToken); err != nil {
		socket.Close()
		return nil, fmt.Errorf("socket handshake: %w", err)
	}
	go socket.readPackets(handleEvent)
	return socket, nil
}

// Closed is closed once the connection has ended.
func (s *Socket) Closed() <-chan struct{} { return s.closed }

// Close drops the connection without a disconnect packet.
func (s *Socket) Close() { _ = s.connection.Close() }

// Emit sends an event that requests no acknowledgement.
func (s *Socket) Emit(name string, payload any) error {
	return s.writeJSON(eventPacket, []any{name, payload})
}

// Send sends a command and decodes the acknowledgement's data into reply, which may be nil.
func (s *Socket) Send(ctx context.Context, name string, payload, reply any) error {
	ackID := fmt.Sprint(s.lastAckID.Add(1))
	ackBody := make(chan []byte, 1)
	s.pendingAcks.Store(ackID, ackBody)
	defer s.pendingAcks.Delete(ackID)
	if err := s.writeJSON(eventPacket+ackID, []any{name, payload}); err != nil {
		return fmt.Errorf("%s: %w", name, err)
	}

	var err error
	select {
	case body := <-ackBody:
		err = decodeAck(body, reply)
	case <-s.closed:
		err = ErrClosed
	case <-ctx.Done():
		err = ctx.Err()
	case <-time.After(replyTimeout):
		err = fmt.Errorf("no acknowledgement within %s", replyTimeout)
	}
	if err != nil {
		return fmt.Errorf("%s: %w", name, err)
	}
	return nil
}

func decodeAck(body []byte, reply any) error {
	acks := [1]struct {
		Data  any
		Error *RefusalError
	}{{Data: reply}}
	if err := json.Unmarshal(body, &acks); err != nil {
		return err
	}
	if acks[0].Error != nil {
		return acks[0].Error
	}
	return nil
}

func (s *Socket) authenticate(accessToken string) error {
	if err := s.connection.SetReadDeadline(time.Now().Add(replyTimeout)); err != nil {
		return err
	}
	if _, _, err := s.connection.ReadMessage(); err != nil { // Engine.IO's open packet
		return err
	}
	if err := s.writeJSON(connectPacket, map[string]string{"token": accessToken}); err != nil {
		return err
	}
	_, packet, err := s.connection.ReadMessage()
	if err != nil {
		return err
	}
	if body, isRefused := bytes.CutPrefix(packet, []byte(connectErrorPacket)); isRefused {
		var connectError struct{ Data RefusalError }
		return errors.Join(json.Unmarshal(body, &connectError), &connectError.Data)
	}
	return s.connection.SetReadDeadline(time.Time{})
}

func (s *Socket) readPackets(handleEvent EventHandler) {
	defer close(s.closed)
	defer s.Close()
	for {
		_, packet, err := s.connection.ReadMessage()
		if err != nil || string(packet) == disconnectPacket {
			return
		}
		if string(packet) == pingPacket {
			_ = s.write([]byte(pongPacket)) // a failure also ends the next read
		} else if body, isEvent := bytes.CutPrefix(packet, []byte(eventPacket+`["`)); isEvent {
			name, payload, _ := bytes.Cut(body, []byte(`",`))
			handleEvent(string(name), bytes.TrimSuffix(payload, []byte("]")))
		} else if body, isAck := bytes.CutPrefix(packet, []byte(ackPacket)); isAck {
			idLength := bytes.IndexByte(body, '[')
			if ackBody, isPending := s.pendingAcks.Load(string(body[:idLength])); isPending {
				ackBody.(chan []byte) <- body[idLength:]
			}
		}
	}
}

func (s *Socket) writeJSON(prefix string, value any) error {
	body, err := json.Marshal(value)
	if err != nil {
		return err
	}
	return s.write(append([]byte(prefix), body...))
}

func (s *Socket) write(packet []byte) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, packet)
}
