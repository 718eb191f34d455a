package testserver

import (
	"fmt"
	"net"
	"net/http"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"fulmara/internal/email/emailtest"
)

// Deployment is the production binary with a database, Redis, SMTP server and directory of its own.
type Deployment struct {
	// Environment can be changed before StartProcess.
	Environment map[string]string
	SMTP        *emailtest.Server

	t          testing.TB
	binaryPath string
}

// BuildDeployment compiles cmd/fulmara.
func BuildDeployment(t testing.TB) *Deployment {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "fulmara")
	output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "fulmara/cmd/fulmara").CombinedOutput()
	require.NoError(t, err, "%s", output)

	smtpServer := emailtest.StartServer(t)
	smtp := smtpServer.GetConfig()
	return &Deployment{t: t, binaryPath: binaryPath, SMTP: smtpServer, Environment: map[string]string{
		"DATABASE_URL":    CreateDatabase(t),
		"REDIS_URL":       "redis://" + miniredis.RunT(t).Addr(),
		"STORAGE_URL":     "file://" + t.TempDir(),
		"PUBLIC_URL":      "https://fulmara.test",
		"LISTEN_HOST":     "127.0.0.1",
		"JWT_SECRET":      "test-secret-0123456789-0123456789",
		"INGEST_API_KEY":  IngestAPIKey,
		"BCRYPT_COST":     "4",
		"SMTP_HOST":       smtp.Host,
		"SMTP_PORT":       strconv.Itoa(smtp.Port),
		"SMTP_ENCRYPTION": smtp.Encryption,
		"SMTP_FROM":       smtp.From,
		"RUN_JOBS":        "false",
	}}
}

// RunCommand runs a subcommand of the binary, such as grant-admin.
func (d *Deployment) RunCommand(args ...string) {
	d.t.Helper()
	output, err := d.createCommand(args...).CombinedOutput()
	require.NoError(d.t, err, "%s", output)
}

// StartProcess runs "fulmara serve" until the test ends or Stop kills it.
// The Server has no DB, Clock or Mail, so only the builders that go through HTTP work on it.
func (d *Deployment) StartProcess() *Server {
	t := d.t
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	command := d.createCommand("serve")
	command.Env = append(command.Env, fmt.Sprintf("PORT=%d", listener.Addr().(*net.TCPAddr).Port))
	command.Stderr = t.Output()
	require.NoError(t, command.Start())
	server := &Server{T: t, URL: "http://" + listener.Addr().String(), DatabaseURL: d.Environment["DATABASE_URL"], httpClient: newHTTPClient()}
	server.Stop = sync.OnceFunc(func() {
		_ = command.Process.Kill() // It fails only when the process has already exited.
		_ = command.Wait()         // It reports the signal.
	})
	t.Cleanup(server.Stop)

	require.Eventually(t, func() bool {
		response, err := server.NewClient("").TrySendBytes(http.MethodGet, "/health", "", nil)
		return err == nil && response.Status == http.StatusOK
	}, WaitTimeout, 50*time.Millisecond, "the production server did not become healthy")
	return server
}

func (d *Deployment) createCommand(args ...string) *exec.Cmd {
	command := exec.Command(d.binaryPath, args...)
	for name, value := range d.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}
