package emailtest

import (
	"io"
	"net"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"fulmara/internal/email"
)

// Server is an SMTP server on a free loopback port.
type Server struct {
	port       int
	smtpServer *smtp.Server
	replyLock  sync.RWMutex

	mutex        sync.Mutex
	messages     []ReceivedMessage
	attemptCount int
	replyCode    int
}

// StartServer starts a Server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	server := &Server{}
	server.Start(t)
	t.Cleanup(server.Stop)
	return server
}

// Start accepts connections: on a free port the first time, and on the same port after Stop.
func (s *Server) Start(t testing.TB) {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: s.port})
	require.NoError(t, err)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: s}, nil
	}))
	s.port, s.smtpServer = listener.Addr().(*net.TCPAddr).Port, smtpServer
	// Serve returns an error only after Stop.
	go func() { _ = smtpServer.Serve(listener) }()
}

// Stop closes the port and the open connections. The received messages are kept.
func (s *Server) Stop() {
	_ = s.smtpServer.Close() // It fails only when the server is already closed.
}

// GetConfig returns the settings that make an email.SMTPSender use this server.
func (s *Server) GetConfig() email.SMTPConfig {
	return email.SMTPConfig{
		Host:       "127.0.0.1",
		Port:       s.port,
		Encryption: email.EncryptionNone,
		From:       "Fulmara <no-reply@fulmara.test>",
		// Longer than any wait, so that a blocked attempt stays blocked.
		Timeout: 10 * time.Minute,
	}
}

// SetReplyCode makes the server refuse every recipient with code. Zero accepts them again.
func (s *Server) SetReplyCode(code int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.replyCode = code
}

// BlockReplies makes the server hang before it answers a recipient, until unblock is called.
func (s *Server) BlockReplies() (unblock func()) {
	s.replyLock.Lock()
	return s.replyLock.Unlock
}

// CountAttempts returns the number of recipients that the server accepted or refused.
func (s *Server) CountAttempts() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.attemptCount
}

// ListMessages returns the accepted messages, oldest first.
func (s *Server) ListMessages() []ReceivedMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// WaitForMessages returns the accepted messages once there are at least count of them.
func (s *Server) WaitForMessages(t testing.TB, count int) []ReceivedMessage {
	t.Helper()
	require.Eventually(t, func() bool { return len(s.ListMessages()) >= count },
		waitTimeout, pollInterval, "the SMTP server did not receive %d messages", count)
	return s.ListMessages()
}

// WaitForAttempts waits until the server has accepted or refused at least count recipients.
func (s *Server) WaitForAttempts(t testing.TB, count int) {
	t.Helper()
	require.Eventually(t, func() bool { return s.CountAttempts() >= count },
		waitTimeout, pollInterval, "the SMTP server did not see %d delivery attempts", count)
}

// session implements smtp.Session.
type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Reset()                               { s.recipients = nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	s.server.attemptCount++
	replyCode := s.server.replyCode
	s.server.mutex.Unlock()

	s.server.replyLock.RLock()
	defer s.server.replyLock.RUnlock()
	if replyCode != 0 {
		return &smtp.SMTPError{Code: replyCode, Message: "recipient refused"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := ParseMessage(reader)
	if err != nil {
		return err
	}
	message.Recipients = s.recipients
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}
