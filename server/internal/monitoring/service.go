// Package monitoring polls the lightning and forecast sources, and reports their health and results.
package monitoring

import (
	"context"
	"log/slog"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/clock"
)

// Service holds the monitoring operations and jobs.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	// IngestEvents stores a source's new events and creates their alerts.
	IngestEvents func(ctx context.Context, sourceName string, isSimulated bool, events []api.WeatherEventInput) (api.IngestResult, error)
}
