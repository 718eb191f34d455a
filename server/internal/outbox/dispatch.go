package outbox

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"fulmara/internal/model"
)

const (
	// ReenqueueInterval is how often an undelivered entry is enqueued again, in case Redis lost it.
	ReenqueueInterval  = 15 * time.Second
	dispatchBatchSize  = 200
	dispatchRetryDelay = 2 * time.Second
	attemptTimeout     = 2 * time.Minute
)

func (w *Worker) runDispatcher(ctx context.Context) error {
	client := asynq.NewClient(w.redisOptions)
	for {
		delay := pollInterval
		if err := w.dispatchEntries(ctx, client); err != nil && ctx.Err() == nil {
			w.logger.WarnContext(ctx, "outbox dispatch failed", "error", err)
			delay = dispatchRetryDelay
		}
		select {
		case <-ctx.Done():
			return client.Close()
		case <-time.After(delay):
		}
	}
}

// dispatchEntries makes sure that Redis has a task for each due entry.
func (w *Worker) dispatchEntries(ctx context.Context, client *asynq.Client) error {
	now := w.clock.Now()
	return w.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var entries []model.OutboxEntry
		err := tx.Raw(`
			UPDATE outbox_entries SET enqueue_at = ?
			WHERE id = ANY(ARRAY(
				SELECT id FROM outbox_entries WHERE failed_at IS NULL AND enqueue_at <= ?
				ORDER BY enqueue_at LIMIT ? FOR UPDATE SKIP LOCKED))
			RETURNING id, kind`,
			now.Add(ReenqueueInterval), now, dispatchBatchSize).Scan(&entries).Error
		if err != nil {
			return fmt.Errorf("select due outbox entries: %w", err)
		}
		for _, entry := range entries {
			_, err := client.EnqueueContext(ctx, asynq.NewTask(entry.Kind, entry.ID[:]),
				asynq.TaskID(entry.ID.String()),
				asynq.Queue(string(w.registrations[entry.Kind].queue)),
				asynq.Timeout(attemptTimeout),
				// RetryPeriod ends the retries. A task that asynq archived would block its id.
				asynq.MaxRetry(math.MaxInt32))
			if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
				return fmt.Errorf("enqueue outbox entry %s of kind %s: %w", entry.ID, entry.Kind, err)
			}
		}
		return nil
	})
}
