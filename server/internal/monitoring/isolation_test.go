package monitoring_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
	"fulmara/internal/testserver"
)

type stubSource struct {
	name         string
	fetchStrikes func(context.Context) ([]api.WeatherEventInput, error)
}

func (s stubSource) Description() provider.Description {
	return provider.Description{Name: s.name, Area: geo.World, AccuracyM: 100, PollInterval: time.Minute}
}

func (stubSource) History() time.Duration { return time.Hour }

func (s stubSource) FetchStrikes(ctx context.Context, _ []provider.Circle, _ time.Time) ([]api.WeatherEventInput, error) {
	return s.fetchStrikes(ctx)
}

func withLightningSources(sources ...provider.LightningSource) testserver.Option {
	return func(settings *testserver.Settings) { settings.Sources.Lightning = sources }
}

func TestHangingSourceDelaysNoOther(t *testing.T) {
	t.Parallel()
	hangingSource := stubSource{"hanging", func(ctx context.Context) ([]api.WeatherEventInput, error) {
		<-ctx.Done()
		return nil, ctx.Err()
	}}
	workingSource := stubSource{"working", func(context.Context) ([]api.WeatherEventInput, error) { return nil, nil }}

	server := testserver.Start(t, withLightningSources(hangingSource, workingSource), testserver.WithEnvironment("RUN_JOBS", "true"))

	assert.Eventually(t, func() bool {
		return server.CountRows("feed_sources", "name = 'working' AND last_success_at IS NOT NULL") == 1
	}, testserver.WaitTimeout, 20*time.Millisecond)
	assert.Zero(t, server.CountRows("feed_sources", "failed_at IS NOT NULL"), "the hanging poll must not have timed out")
}

func TestIncompletePollAlertsWithoutCountingAsASuccess(t *testing.T) {
	t.Parallel()
	var strikes []api.WeatherEventInput
	source := stubSource{"partial", func(context.Context) ([]api.WeatherEventInput, error) { return strikes, errors.New("one query failed") }}
	f := newFixture(t, testserver.Start(t, withLightningSources(source)))
	strikes = append(strikes, f.server.NewStrike(f.site, 1000))

	require.Error(t, f.server.TryRunJob("poll_partial"))

	assert.Len(t, f.customer.ListAlerts(), 1)
	assert.Equal(t, api.MonitoringStateStale, f.getState())
}
