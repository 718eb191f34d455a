package testserver

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/app"
	"fulmara/internal/config"
	"fulmara/internal/provider/xweather/xweathertest"
)

// WithSources creates the sources from environment as the production binary does. The caller
// must set the URL of each source that it enables to a server of its own.
func WithSources(t testing.TB, environment map[string]string) Option {
	return func(settings *Settings) {
		maps.Copy(settings.Environment, environment)
		serverConfig, err := config.Parse(settings.Environment)
		require.NoError(t, err)
		settings.Sources, err = app.CreateSources(serverConfig.Monitoring, settings.Clock, settings.Logger)
		require.NoError(t, err)
	}
}

// StartWithXweather runs a server whose job "poll_xweather" queries a feed on loopback.
func StartWithXweather(t testing.TB, options ...Option) (*Server, *xweathertest.Server) {
	t.Helper()
	var feed *xweathertest.Server
	server := Start(t, append(options, func(settings *Settings) {
		feed = xweathertest.StartServer(t, settings.Clock)
		WithSources(t, feed.GetEnvironment())(settings)
	})...)
	return server, feed
}

// TryRunJob is RunJob for a job that is expected to fail.
func (s *Server) TryRunJob(name string) error {
	return s.app.Jobs.RunJob(s.T.Context(), name)
}

// PairSensor pairs a sensor that has the default field names, after applying the changes.
func (c *Client) PairSensor(installationID uuid.UUID, changes ...func(*api.SensorInput)) api.SensorPairing {
	c.Server.T.Helper()
	input := api.SensorInput{Name: "North counter"}
	for _, applyChange := range changes {
		applyChange(&input)
	}
	return Decode[api.SensorPairing](c.Post("/installations/"+installationID.String()+"/sensors", input), http.StatusCreated)
}

// PostReadings sends a plain JSON message with a sensor's key.
func (s *Server) PostReadings(key string, payload JSON) *Response {
	s.T.Helper()
	return s.NewClient(key).Post("/ingest/sensor-readings", payload)
}
