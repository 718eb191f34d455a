// Package testserver runs the real server for tests, each on a database of its own.
package testserver

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"
	"gorm.io/gorm"

	"fulmara/internal/app"
	"fulmara/internal/config"
	"fulmara/internal/email/emailtest"
)

// IngestAPIKey is the test server's INGEST_API_KEY.
const IngestAPIKey = "test-ingest-key"

// Settings is what a test can change before the server starts.
type Settings struct {
	app.Dependencies
	Environment map[string]string
}

// Option changes the settings.
type Option func(*Settings)

// WithEnvironment sets one environment variable of the server.
func WithEnvironment(name, value string) Option {
	return func(settings *Settings) { settings.Environment[name] = value }
}

// Server is a running instance. Periodic jobs run only through RunJob.
type Server struct {
	T           testing.TB
	URL         string
	DatabaseURL string
	DB          *gorm.DB
	Clock       *FakeClock
	Mail        *emailtest.Recorder
	Bucket      *blob.Bucket
	// Stop shuts the instance down before the test ends.
	Stop func()

	app        *app.App
	settings   Settings
	httpClient *http.Client
}

type immediateActivation struct{}

func (immediateActivation) IsImmediate() bool { return true }

// Start runs a server on a new database until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{T: t, Clock: NewFakeClock(), Mail: &emailtest.Recorder{}}
	server.settings = Settings{
		Dependencies: app.Dependencies{
			Clock:           server.Clock,
			Logger:          slog.New(slog.NewTextHandler(newLogWriter(t), &slog.HandlerOptions{Level: slog.LevelError})),
			Bucket:          memblob.OpenBucket(nil),
			EmailSender:     server.Mail,
			OrderActivation: immediateActivation{},
		},
		Environment: map[string]string{
			"DATABASE_URL":             CreateDatabase(t),
			"DATABASE_MAX_CONNECTIONS": "8",
			"REDIS_URL":                "redis://" + miniredis.RunT(t).Addr(),
			"JWT_SECRET":               "test-secret-0123456789-0123456789",
			"INGEST_API_KEY":           IngestAPIKey,
			"BCRYPT_COST":              "4",
			"RUN_JOBS":                 "false",
		},
	}
	server.startApp(options)
	return server
}

// StartInstance runs another instance on the same database, Redis, files, clock and mailbox.
func (s *Server) StartInstance(options ...Option) *Server {
	s.T.Helper()
	instance := &Server{T: s.T, Clock: s.Clock, Mail: s.Mail, settings: s.settings}
	instance.settings.Environment = maps.Clone(s.settings.Environment)
	instance.startApp(options)
	return instance
}

// RunJob executes a periodic job now.
func (s *Server) RunJob(name string) {
	s.T.Helper()
	require.NoError(s.T, s.app.Jobs.RunJob(s.T.Context(), name))
}

func (s *Server) startApp(options []Option) {
	t := s.T
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	s.settings.Environment["PUBLIC_URL"] = s.URL
	for _, applyOption := range options {
		applyOption(&s.settings)
	}

	serverConfig, err := config.Parse(s.settings.Environment)
	require.NoError(t, err)
	s.app, err = app.New(serverConfig, s.settings.Dependencies)
	require.NoError(t, err)
	s.DB, s.DatabaseURL, s.Bucket = s.app.DB, serverConfig.DatabaseURL, s.settings.Bucket
	s.httpClient = newHTTPClient()

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.app.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, s.app.Close())
	})
	t.Cleanup(s.Stop)
	s.waitUntilReady()
}

// waitUntilReady retries, because the health check gives a busy database only two seconds.
func (s *Server) waitUntilReady() {
	s.T.Helper()
	require.Eventually(s.T, func() bool {
		response, err := s.NewClient("").TrySendBytes(http.MethodGet, "/health", "", nil)
		return err == nil && response.Status == http.StatusOK
	}, WaitTimeout, 20*time.Millisecond, "the server did not become ready")
}
