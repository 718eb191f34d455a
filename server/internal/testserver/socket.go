package testserver

import (
	"encoding/json"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// WaitTimeout bounds every wait for something asynchronous.
const WaitTimeout = 90 * time.Second

// PollInterval is how often such a wait checks its condition.
const PollInterval = 2 * time.Millisecond

// Packet prefixes of the Engine.IO 4 and Socket.IO 5 protocols.
const (
	pingPacket       = "2"
	pongPacket       = "3"
	connectPacket    = "40"
	disconnectPacket = "41"
	eventPacket      = "42"
	ackPacket        = "43"
)

var packetPattern = regexp.MustCompile(`^(4\d|\d)(\d*)`)

// SocketEvent is an event that the server emitted.
type SocketEvent struct {
	Payload    json.RawMessage
	ReceivedAt time.Time
}

// Socket is a minimal Socket.IO client that records what it receives.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn

	mutex            sync.Mutex
	eventsByName     map[string][]SocketEvent
	acknowledgements map[string]json.RawMessage
	emitCount        int
	isDisconnected   bool
}

// ConnectSocket opens a socket as the client's user.
func (c *Client) ConnectSocket() *Socket {
	c.Server.T.Helper()
	socket, err := c.TryConnectSocket()
	require.NoError(c.Server.T, err)
	return socket
}

// TryConnectSocket is ConnectSocket that returns a refusal instead of failing the test.
func (c *Client) TryConnectSocket() (*Socket, error) {
	url := "ws" + strings.TrimPrefix(c.Server.URL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, _, err := new(websocket.Dialer).DialContext(c.Server.T.Context(), url, nil) //nolint:bodyclose // The dialer closes it.
	if err != nil {
		return nil, err
	}
	socket := &Socket{
		t:                c.Server.T,
		connection:       connection,
		eventsByName:     map[string][]SocketEvent{},
		acknowledgements: map[string]json.RawMessage{},
	}
	c.Server.T.Cleanup(socket.Close)

	if _, _, err := connection.ReadMessage(); err != nil {
		return nil, fmt.Errorf("read open packet: %w", err)
	}
	if err := socket.sendPacket(fmt.Sprintf(`%s{"token":%q}`, connectPacket, c.Token)); err != nil {
		return nil, err
	}
	if err := socket.readHandshakeReply(); err != nil {
		return nil, err
	}
	go socket.receivePackets()
	return socket, nil
}

// readHandshakeReply keeps the events that precede the reply, as socket.io-client does.
func (s *Socket) readHandshakeReply() error {
	for {
		_, packet, err := s.connection.ReadMessage()
		switch {
		case err != nil:
			return fmt.Errorf("read handshake reply: %w", err)
		case strings.HasPrefix(string(packet), connectPacket):
			return nil
		case strings.HasPrefix(string(packet), eventPacket):
			s.recordPacket(packet)
		default:
			return fmt.Errorf("handshake refused: %s", packet)
		}
	}
}

// Close drops the connection.
func (s *Socket) Close() {
	_ = s.connection.Close()
}

// Emit sends an event and returns its acknowledgement.
func (s *Socket) Emit(name string, payload any) json.RawMessage {
	s.t.Helper()
	arguments, err := json.Marshal([]any{name, payload})
	require.NoError(s.t, err)
	s.mutex.Lock()
	s.emitCount++
	ackID := strconv.Itoa(s.emitCount)
	s.mutex.Unlock()
	require.NoError(s.t, s.sendPacket(eventPacket+ackID+string(arguments)))

	var acknowledgement json.RawMessage
	s.waitUntil("acknowledgement of "+name, func() bool {
		acknowledgement = s.acknowledgements[ackID]
		return acknowledgement != nil
	})
	return acknowledgement
}

// ListEvents returns the events of one name received so far.
func (s *Socket) ListEvents(name string) []SocketEvent {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.eventsByName[name]
}

// WaitForDisconnect fails the test unless the server ends the connection.
func (s *Socket) WaitForDisconnect() {
	s.t.Helper()
	s.waitUntil("disconnection", func() bool { return s.isDisconnected })
}

// WaitForEvents waits until the socket has received minCount events of one name, and decodes them all.
func WaitForEvents[T any](socket *Socket, name string, minCount int) []T {
	socket.t.Helper()
	socket.waitUntil(fmt.Sprintf("%d %s events", minCount, name), func() bool {
		return len(socket.eventsByName[name]) >= minCount
	})
	events := socket.ListEvents(name)
	payloads := make([]T, len(events))
	for index, event := range events {
		require.NoError(socket.t, json.Unmarshal(event.Payload, &payloads[index]))
	}
	return payloads
}

func (s *Socket) waitUntil(description string, isSatisfied func() bool) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return isSatisfied()
	}, WaitTimeout, PollInterval, "timeout waiting for %s", description)
}

func (s *Socket) sendPacket(packet string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, []byte(packet))
}

func (s *Socket) receivePackets() {
	for {
		_, packet, err := s.connection.ReadMessage()
		if err == nil && string(packet) == pingPacket {
			err = s.sendPacket(pongPacket)
		}
		if err != nil || string(packet) == disconnectPacket {
			break
		}
		s.recordPacket(packet)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isDisconnected = true
}

func (s *Socket) recordPacket(packet []byte) {
	header := packetPattern.FindSubmatch(packet)
	var arguments []json.RawMessage
	if header == nil || json.Unmarshal(packet[len(header[0]):], &arguments) != nil {
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch string(header[1]) {
	case eventPacket:
		name := strings.Trim(string(arguments[0]), `"`)
		s.eventsByName[name] = append(s.eventsByName[name], SocketEvent{Payload: arguments[1], ReceivedAt: time.Now()})
	case ackPacket:
		s.acknowledgements[string(header[2])] = arguments[0]
	}
}
