package outbox

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"fulmara/internal/clock"
)

// Queue is a pool of workers. Each channel has its own, so that a slow one delays no other.
type Queue string

// The queues.
const (
	EmailQueue Queue = "email"
	PushQueue  Queue = "push"
)

const (
	pollInterval     = 100 * time.Millisecond
	queueConcurrency = 4
	maxRetryDelay    = 10 * time.Minute
)

type registration struct {
	queue   Queue
	handler Handler
}

// Worker moves due entries to Redis and runs their handlers. Every instance runs one.
type Worker struct {
	db            *gorm.DB
	clock         clock.Clock
	logger        *slog.Logger
	redisOptions  asynq.RedisConnOpt
	registrations map[string]registration
}

// NewWorker validates redisURL. It does not connect, so the server starts while Redis is down.
func NewWorker(db *gorm.DB, clock clock.Clock, logger *slog.Logger, redisURL string) (*Worker, error) {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parse error can quote the password.
		return nil, errors.New("REDIS_URL is not a valid Redis URL")
	}
	return &Worker{
		db: db, clock: clock, logger: logger, redisOptions: redisOptions, registrations: map[string]registration{},
	}, nil
}

// RegisterHandler sets how the entries of a kind are delivered. It must be called before Run.
func (w *Worker) RegisterHandler(kind string, queue Queue, handler Handler) {
	w.registrations[kind] = registration{queue: queue, handler: handler}
}

// Run delivers entries until ctx is cancelled, then waits for the attempts in progress.
func (w *Worker) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return w.runQueue(ctx, EmailQueue) })
	group.Go(func() error { return w.runQueue(ctx, PushQueue) })
	group.Go(func() error { return w.runDispatcher(ctx) })
	return group.Wait()
}

func (w *Worker) runQueue(ctx context.Context, queue Queue) error {
	server := asynq.NewServer(w.redisOptions, asynq.Config{
		Queues:                   map[string]int{string(queue): 1},
		Concurrency:              queueConcurrency,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           computeRetryDelay,
		Logger:                   asynqLogger{logger: w.logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
		return fmt.Errorf("start outbox queue %s: %w", queue, err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<min(retryCount, 10), maxRetryDelay)
}
