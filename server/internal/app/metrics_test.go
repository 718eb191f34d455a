package app_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/email"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/outbox"
	"fulmara/internal/testserver"
)

func startWithMetrics(t *testing.T, options ...testserver.Option) (server *testserver.Server, metricsURL string) {
	address := "127.0.0.1:" + testserver.FindFreePort(t)
	return testserver.Start(t, append(options, testserver.WithEnvironment("METRICS_ADDRESS", address))...), "http://" + address + "/metrics"
}

func waitForMetric(t *testing.T, metricsURL, expectedLine string) {
	t.Helper()
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		response, err := http.Get(metricsURL)
		require.NoError(t, err)
		defer response.Body.Close()
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		assert.Contains(t, string(body), "\n"+expectedLine+"\n")
	}, testserver.WaitTimeout, testserver.PollInterval)
}

func TestMetricsTimeEachRoute(t *testing.T) {
	t.Parallel()
	server, metricsURL := startWithMetrics(t)

	server.NewClient("").Get("/sites")

	waitForMetric(t, metricsURL, `fulmara_http_request_duration_seconds_count{method="GET",route="/sites",status="401"} 1`)
}

func TestMetricsShowAnEmailThatIsBeingRetried(t *testing.T) {
	t.Parallel()
	smtpServer := emailtest.StartServer(t)
	smtpServer.SetReplyCode(451)
	server, metricsURL := startWithMetrics(t, testserver.WithSMTPServer(t, smtpServer))

	require.NoError(t, outbox.EnqueueEmails(server.DB, server.Clock.Now(), email.Message{To: "claire@example.test", Language: "en"}))
	server.AdvanceClock(time.Minute)

	waitForMetric(t, metricsURL, `fulmara_outbox_entries{state="retrying"} 1`)
	waitForMetric(t, metricsURL, "fulmara_outbox_oldest_age_seconds 60")
}
