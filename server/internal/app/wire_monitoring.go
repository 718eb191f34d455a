package app

import (
	"context"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/httpapi"
	"fulmara/internal/monitoring"
	"fulmara/internal/sensor"
	"fulmara/internal/strike"
)

// How often an instance checks whether the stored time of a source's next poll has come.
const pollCheckInterval = 2 * time.Second

func (a *App) wireMonitoring() error {
	ingester := strike.NewIngester(a.DB, a.Clock)
	service := &monitoring.Service{
		DB: a.DB, Clock: a.Clock, Logger: a.Logger,
		IngestEvents: func(ctx context.Context, sourceName string, isSimulated bool, events []api.WeatherEventInput) (api.IngestResult, error) {
			return ingester.IngestBatch(ctx, strike.Batch{Source: sourceName, IsSimulated: isSimulated, Events: events})
		},
	}
	if err := service.RegisterSources(a.Sources, a.Config.Monitoring.IngestSources); err != nil {
		return err
	}
	// Each source has its own job, so that a slow one delays no other.
	for _, source := range a.Sources.Lightning {
		a.Jobs.Add("poll_"+source.Description().Name, pollCheckInterval, func(ctx context.Context) error {
			return service.PollLightning(ctx, source)
		})
	}
	if source := a.Sources.Forecast; source != nil {
		a.Jobs.Add("refresh_forecasts", source.Description().PollInterval, func(ctx context.Context) error {
			return service.RefreshForecasts(ctx, source)
		})
	}
	a.Jobs.Add("announce_source_changes", 10*time.Second, service.AnnounceSourceChanges)

	sensors := &sensor.Service{DB: a.DB, Clock: a.Clock, Limiter: a.limiter, PublicURL: a.Config.PublicURL}
	a.Jobs.Add("detect_silent_sensors", 5*time.Minute, sensors.DetectSilentSensors)
	a.Jobs.Add("delete_expired_sensor_readings", time.Hour, sensors.DeleteExpiredReadings)

	a.handlers.MonitoringHandlers = httpapi.MonitoringHandlers{Monitoring: service, Sensors: sensors}
	return service.RegisterMetrics(a.metrics)
}
