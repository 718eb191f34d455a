package app_test

import (
	"log/slog"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/app"
	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/provider"
)

func createSources(environment map[string]string) (provider.Sources, error) {
	settings, err := env.ParseAsWithOptions[config.Monitoring](env.Options{Environment: environment})
	if err != nil {
		return provider.Sources{}, err
	}
	return app.CreateSources(settings, clock.System{}, slog.New(slog.DiscardHandler))
}

func TestNoSourceIsEnabledByDefault(t *testing.T) {
	sources, err := createSources(map[string]string{})

	require.NoError(t, err)
	assert.Zero(t, sources)
}

func TestOpenMeteoReplacesMETNorwayWhenItHasAKey(t *testing.T) {
	for apiKey, expectedName := range map[string]string{"": "met_norway", "key": "open_meteo"} {
		sources, err := createSources(map[string]string{"MET_NORWAY_CONTACT": "ops@example.com", "OPEN_METEO_API_KEY": apiKey})

		require.NoError(t, err)
		assert.Equal(t, expectedName, sources.Forecast.Description().Name)
	}
}

func TestInvalidSourceSettingIsExplained(t *testing.T) {
	for _, testCase := range []struct{ name, value, expectedText string }{
		{"XWEATHER_CLIENT_ID", "id", "must be set together"},
		{"XWEATHER_POLL_INTERVAL", "10m", "XWEATHER_POLL_INTERVAL"},
		{"XWEATHER_HISTORY", "1m", "XWEATHER_HISTORY"},
		{"XWEATHER_AREA", "52,-6,41,10", "south,west,north,east"},
		{"XWEATHER_AREA", "41,5,-6,52,10", "south,west,north,east"},
		{"INGEST_SOURCES", `[{"name": "network", "accuracyM": 100, "expectedIntervalS": 60}]`, "INGEST_SOURCES[0]"},
		{"INGEST_SOURCES", `[{"name": "network", "accuracy": 100}]`, `unknown field "accuracy"`},
	} {
		_, err := createSources(map[string]string{testCase.name: testCase.value})

		assert.ErrorContains(t, err, testCase.expectedText)
	}
}
