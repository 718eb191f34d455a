package app

import (
	"log/slog"

	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/provider"
	"fulmara/internal/provider/metnorway"
	"fulmara/internal/provider/openmeteo"
	"fulmara/internal/provider/xweather"
)

// CreateSources returns the clients of the outside sources that settings enable. With default
// settings there is none, so the server contacts no supplier until its operator says so.
func CreateSources(settings config.Monitoring, clock clock.Clock, logger *slog.Logger) (provider.Sources, error) {
	if err := settings.Xweather.Validate(); err != nil {
		return provider.Sources{}, err
	}
	var sources provider.Sources
	if settings.Xweather.ClientID != "" {
		sources.Lightning = append(sources.Lightning, xweather.Client{Config: settings.Xweather, Clock: clock})
	} else if len(settings.IngestSources) == 0 {
		logger.Warn("no site is monitored for lightning: set XWEATHER_CLIENT_ID and XWEATHER_CLIENT_SECRET, or INGEST_SOURCES")
	}
	switch {
	case settings.OpenMeteo.APIKey != "":
		sources.Forecast = openmeteo.Client{Config: settings.OpenMeteo, Clock: clock}
	case settings.METNorway.Contact != "":
		sources.Forecast = metnorway.NewClient(settings.METNorway, logger)
	default:
		logger.Warn("forecasts are off: set MET_NORWAY_CONTACT or OPEN_METEO_API_KEY")
	}
	return sources, nil
}
