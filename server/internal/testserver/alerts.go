package testserver

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/email"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/geo"
)

// NewStrike returns a ground strike at the current time, distanceM east of the site, after applying the changes.
func (s *Server) NewStrike(site api.Site, distanceM float64, changes ...func(*api.WeatherEventInput)) api.WeatherEventInput {
	position := geo.ComputeDestination(geo.Point{Lat: *site.Lat, Lng: *site.Lng}, 90, distanceM)
	strike := api.WeatherEventInput{
		ExternalID: uuid.NewString(), Kind: api.WeatherEventKindStrike, Lat: position.Lat, Lng: position.Lng, Time: s.DB.NowFunc(),
	}
	for _, applyChange := range changes {
		applyChange(&strike)
	}
	return strike
}

// WithStrikeAge moves a strike into the past.
func WithStrikeAge(age time.Duration) func(*api.WeatherEventInput) {
	return func(strike *api.WeatherEventInput) { strike.Time = strike.Time.Add(-age) }
}

// WithPeakCurrent sets a strike's current.
func WithPeakCurrent(currentKA float64) func(*api.WeatherEventInput) {
	return func(strike *api.WeatherEventInput) { strike.IntensityKA = &currentKA }
}

// WithDischargeType sets a strike's discharge type.
func WithDischargeType(dischargeType api.DischargeType) func(*api.WeatherEventInput) {
	return func(strike *api.WeatherEventInput) { strike.DischargeType = &dischargeType }
}

// PostBatch sends a body to the ingest route.
func (s *Server) PostBatch(body any) *Response {
	s.T.Helper()
	return s.NewClient(IngestAPIKey).Post("/ingest/weather-events", body)
}

// IngestEvents sends the events as one batch of the source "test".
func (s *Server) IngestEvents(events ...api.WeatherEventInput) api.IngestResult {
	s.T.Helper()
	body := JSON{"source": "test", "events": append([]api.WeatherEventInput{}, events...)}
	return Decode[api.IngestResult](s.PostBatch(body), http.StatusOK)
}

// ListAlerts returns all the user's alerts, newest first.
func (c *Client) ListAlerts() []api.Alert {
	c.Server.T.Helper()
	var alerts []api.Alert
	for cursor := new(""); cursor != nil; {
		page := Decode[api.AlertPage](c.Get("/alerts?limit=500&cursor="+*cursor), http.StatusOK)
		alerts, cursor = append(alerts, page.Items...), page.NextCursor
	}
	return alerts
}

// WaitForOutbox waits until every outbox entry has been delivered or has failed permanently.
func (s *Server) WaitForOutbox() {
	s.T.Helper()
	require.Eventually(s.T, func() bool { return s.CountRows("outbox_entries", "failed_at IS NULL") == 0 },
		WaitTimeout, 20*time.Millisecond, "the outbox still has pending entries")
}

// WithSMTPServer makes the server send e-mail by SMTP instead of recording it in Mail.
func WithSMTPServer(t testing.TB, smtpServer *emailtest.Server) Option {
	t.Helper()
	sender, err := email.NewSMTPSender(smtpServer.GetConfig())
	require.NoError(t, err)
	return func(settings *Settings) { settings.EmailSender = sender }
}
