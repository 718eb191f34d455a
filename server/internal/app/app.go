// Package app wires the server together.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/auth"
	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/database"
	"fulmara/internal/email"
	"fulmara/internal/httpapi"
	"fulmara/internal/jobs"
	"fulmara/internal/plan"
	"fulmara/internal/provider"
	"fulmara/internal/ratelimit"
	"fulmara/internal/realtime"
)

// Dependencies are the external effects, which each entry point supplies.
type Dependencies struct {
	Clock           clock.Clock
	Logger          *slog.Logger
	Bucket          *blob.Bucket
	EmailSender     email.Sender
	OrderActivation plan.OrderActivation
	Sources         provider.Sources
}

// App is one server instance.
type App struct {
	Dependencies
	Config config.Config
	DB     *gorm.DB
	Jobs   *jobs.Scheduler

	pool     *sql.DB
	lockPool *sql.DB
	sessions auth.Sessions
	limiter  ratelimit.Limiter
	hub      *realtime.Hub
	metrics  *prometheus.Registry
	handlers httpapi.Handlers
	router   http.Handler
	workers  []func(context.Context) error
}

// New connects to a migrated database and wires every feature.
func New(config config.Config, dependencies Dependencies) (*App, error) {
	a := &App{Dependencies: dependencies, Config: config, metrics: prometheus.NewRegistry()}
	if err := a.openPools(); err != nil {
		return nil, err
	}
	for _, wire := range []func() error{
		a.wireCore,
		a.wireAlerts,
		a.wireAccounts,
		a.wireFieldwork,
		a.wireStudies,
		a.wireReports,
		a.wireMonitoring,
		a.wireMessaging,
		a.wireTransfer,
		a.wireRouter,
	} {
		if err := wire(); err != nil {
			return nil, errors.Join(err, a.Close())
		}
	}
	return a, nil
}

// Close releases the database connections.
func (a *App) Close() error {
	return errors.Join(a.pool.Close(), a.lockPool.Close())
}

func (a *App) openPools() (err error) {
	if a.pool, err = database.OpenPool(a.Config.DatabaseURL); err != nil {
		return err
	}
	a.pool.SetMaxOpenConns(a.Config.DatabaseMaxConnections)
	a.pool.SetMaxIdleConns(a.Config.DatabaseMaxConnections)
	a.lockPool, err = database.OpenPool(a.Config.DatabaseURL)
	return err
}

// addWorker registers a function that runs until its context is cancelled. Its error stops the server.
func (a *App) addWorker(run func(context.Context) error) {
	a.workers = append(a.workers, run)
}
