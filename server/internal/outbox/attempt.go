package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"fulmara/internal/email"
	"fulmara/internal/model"
)

// RetryPeriod is how long after its creation a failing entry is retried.
const RetryPeriod = 24 * time.Hour

// Handler delivers one entry. It can run again for an entry that it has already delivered.
type Handler func(ctx context.Context, attempt Attempt) error

// Attempt is one run of a Handler.
type Attempt struct {
	EntryID uuid.UUID
	payload string
	isLast  bool
}

// DecodePayload decodes the entry's payload into target.
func (a Attempt) DecodePayload(target any) error {
	if err := json.Unmarshal([]byte(a.payload), target); err != nil {
		return fmt.Errorf("decode outbox entry %s: %w", a.EntryID, err)
	}
	return nil
}

// IsRetriedAfter reports whether another attempt follows when the handler returns err.
func (a Attempt) IsRetriedAfter(err error) bool {
	return err != nil && !a.isLast && !errors.Is(err, email.ErrRejected)
}

// processTask returns an error to make asynq retry the task.
func (w *Worker) processTask(ctx context.Context, task *asynq.Task) error {
	db := w.db.WithContext(ctx)
	entry := model.OutboxEntry{ID: uuid.UUID(task.Payload())}
	err := db.Take(&entry, "failed_at IS NULL").Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load outbox entry %s: %w", entry.ID, err)
	}

	now := w.clock.Now()
	attempt := Attempt{EntryID: entry.ID, payload: entry.Payload, isLast: now.Sub(entry.CreatedAt) >= RetryPeriod}
	deliveryErr := w.registrations[entry.Kind].handler(ctx, attempt)
	if deliveryErr == nil {
		return db.Delete(&entry).Error
	}

	isRetried := attempt.IsRetriedAfter(deliveryErr)
	w.logger.WarnContext(ctx, "delivery failed", "entry", entry.ID, "kind", entry.Kind, "isRetried", isRetried, "error", deliveryErr)
	if isRetried {
		return errors.Join(deliveryErr, db.Model(&entry).Update("last_error", deliveryErr.Error()).Error)
	}
	// The payload can hold a single-use code.
	return db.Model(&entry).Updates(map[string]any{"last_error": deliveryErr.Error(), "failed_at": now, "payload": nil}).Error
}
