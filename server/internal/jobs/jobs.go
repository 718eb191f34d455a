// Package jobs runs periodic work. Each job runs on one instance at a time and must be idempotent.
package jobs

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"
)

type job struct {
	interval time.Duration
	run      func(context.Context) error
}

// Scheduler holds the periodic jobs.
type Scheduler struct {
	lockPool *sql.DB
	logger   *slog.Logger
	jobs     map[string]job
}

// NewScheduler takes a pool of its own: locks held in the jobs' pool could leave them no connection.
func NewScheduler(lockPool *sql.DB, logger *slog.Logger) *Scheduler {
	return &Scheduler{lockPool: lockPool, logger: logger, jobs: map[string]job{}}
}

// Add registers a job. It must be called before Run.
func (s *Scheduler) Add(name string, interval time.Duration, run func(context.Context) error) {
	s.jobs[name] = job{interval: interval, run: run}
}

// Run executes each job at once and then at its interval, until ctx is cancelled.
func (s *Scheduler) Run(ctx context.Context) error {
	var group sync.WaitGroup
	for name, job := range s.jobs {
		group.Go(func() { s.repeatJob(ctx, name, job.interval) })
	}
	group.Wait()
	return nil
}

func (s *Scheduler) repeatJob(ctx context.Context, name string, interval time.Duration) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := s.RunJob(ctx, name); err != nil && ctx.Err() == nil {
			s.logger.ErrorContext(ctx, "job failed", "job", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// RunJob executes one job now, unless it is already running on some instance.
func (s *Scheduler) RunJob(ctx context.Context, name string) (err error) {
	job, ok := s.jobs[name]
	if !ok {
		return fmt.Errorf("job %q is not registered", name)
	}
	lockTransaction, err := s.lockPool.BeginTx(ctx, nil)
	if err != nil {
		return fmt.Errorf("begin lock transaction: %w", err)
	}
	defer func() {
		_ = lockTransaction.Rollback() // Releases the lock, as a lost connection also does.
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()

	var isLocked bool
	row := lockTransaction.QueryRowContext(ctx, "SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0))", "job:"+name)
	if err := row.Scan(&isLocked); err != nil {
		return fmt.Errorf("take job lock: %w", err)
	}
	if !isLocked {
		return nil
	}
	return job.run(ctx)
}
