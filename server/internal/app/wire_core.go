package app

import (
	"context"
	"errors"
	"time"

	"github.com/prometheus/client_golang/prometheus/collectors"

	"fulmara/internal/auth"
	"fulmara/internal/database"
	"fulmara/internal/httpapi"
	"fulmara/internal/idempotency"
	"fulmara/internal/jobs"
	"fulmara/internal/ratelimit"
	"fulmara/internal/realtime"
	"fulmara/internal/site"
	"fulmara/internal/storage"
)

func (a *App) wireCore() (err error) {
	if a.DB, err = database.Connect(a.pool, a.Clock, a.Logger); err != nil {
		return err
	}
	a.sessions = auth.Sessions{DB: a.DB, Clock: a.Clock, Secret: []byte(a.Config.JWTSecret)}
	a.limiter = ratelimit.Limiter{DB: a.DB, Clock: a.Clock}
	a.hub = realtime.NewHub(a.sessions, a.Logger)
	a.metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))

	a.Jobs = jobs.NewScheduler(a.lockPool, a.Logger)
	a.Jobs.Add("delete_queued_files", time.Minute, func(ctx context.Context) error {
		return storage.DeleteQueuedFiles(ctx, a.DB, a.Bucket)
	})
	a.Jobs.Add("delete_expired_rows", time.Hour, func(ctx context.Context) error {
		return errors.Join(
			a.sessions.DeleteExpired(ctx),
			a.limiter.DeleteExpired(ctx),
			idempotency.DeleteExpired(a.DB.WithContext(ctx), a.Clock.Now()),
		)
	})

	a.handlers.HealthHandlers = httpapi.HealthHandlers{Pool: a.pool}
	a.handlers.SiteHandlers = httpapi.SiteHandlers{Sites: &site.Service{DB: a.DB, Clock: a.Clock}}
	return nil
}

func (a *App) wireRouter() (err error) {
	a.router, err = httpapi.NewRouter(&a.handlers, httpapi.RouterOptions{
		Sessions:       a.sessions,
		IngestAPIKey:   a.Config.IngestAPIKey,
		TrustedProxies: a.Config.TrustedProxies,
		AllowedOrigins: a.Config.AllowedOrigins,
		SocketHandler:  a.hub.CreateHTTPHandler(),
		Logger:         a.Logger,
		Metrics:        a.metrics,
	})
	return err
}
