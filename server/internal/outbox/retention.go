package outbox

import (
	"context"
	"time"
)

const failureRetention = 7 * 24 * time.Hour

// DeleteOldFailures removes the entries that failed permanently over 7 days ago.
func (w *Worker) DeleteOldFailures(ctx context.Context) error {
	return w.db.WithContext(ctx).
		Exec("DELETE FROM outbox_entries WHERE failed_at < ?", w.clock.Now().Add(-failureRetention)).Error
}
