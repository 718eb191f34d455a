package testserver

import (
	"maps"
	"net"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"fulmara/internal/email"
)

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort(t testing.TB) string {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

// StartCommand runs command until kill is called or the test ends. Either sends it SIGKILL.
func StartCommand(t testing.TB, command *exec.Cmd) (kill func()) {
	t.Helper()
	command.Stderr = t.Output()
	require.NoError(t, command.Start())
	kill = sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait() // Reports the signal as an error.
	})
	t.Cleanup(kill)
	return kill
}

// StartRedis runs a real Redis that persists nothing, so a restart wipes it.
func StartRedis(t testing.TB, port string) (kill func()) {
	t.Helper()
	return StartCommand(t, exec.CommandContext(t.Context(),
		"redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", t.TempDir()))
}

// BuildProductionBinary compiles cmd/fulmara and returns its path.
func BuildProductionBinary(t testing.TB) string {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "fulmara")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-buildvcs=false", "-o", binaryPath, "fulmara/cmd/fulmara").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

// StartProcess runs the production binary on the database and Redis of s, with the system clock.
// The result has only T, URL and Stop, which kills the process.
func (s *Server) StartProcess(binaryPath string, smtp email.SMTPConfig, options ...Option) *Server {
	s.T.Helper()
	port := FindFreePort(s.T)
	settings := Settings{Environment: maps.Clone(s.settings.Environment)}
	maps.Copy(settings.Environment, map[string]string{
		"LISTEN_HOST":     "127.0.0.1",
		"PORT":            port,
		"STORAGE_URL":     "file://" + s.T.TempDir(),
		"SMTP_HOST":       smtp.Host,
		"SMTP_PORT":       strconv.Itoa(smtp.Port),
		"SMTP_ENCRYPTION": smtp.Encryption,
		"SMTP_FROM":       smtp.From,
	})
	for _, applyOption := range options {
		applyOption(&settings)
	}
	command := exec.CommandContext(s.T.Context(), binaryPath, "serve")
	for name, value := range settings.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	process := &Server{T: s.T, URL: "http://127.0.0.1:" + port, Stop: StartCommand(s.T, command), httpClient: newHTTPClient()}
	process.waitUntilReady()
	return process
}
