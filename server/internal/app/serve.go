package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"fulmara/internal/realtime"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough for a 25 MB upload on a weak mobile connection.
	readTimeout     = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Serve answers requests and runs the background work until ctx is cancelled.
// It then lets the requests in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	eventListener, err := realtime.NewListener(ctx, a.hub, a.Config.DatabaseURL)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return eventListener.Run(ctx) })
	group.Go(func() error { return serveHTTP(ctx, listener, a.router) })
	group.Go(func() error {
		<-ctx.Done()
		a.hub.Close() // http.Server.Shutdown ignores upgraded connections.
		return nil
	})
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(ctx) })
	}
	if a.Config.RunJobs {
		group.Go(func() error { return a.Jobs.Run(ctx) })
	}
	if a.Config.MetricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	// While the database is down, the metrics that do not read it are still served.
	return serveHTTP(ctx, listener, promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(server.Shutdown(shutdownContext), server.Close())
}
