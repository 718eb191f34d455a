// Package storage removes the files whose database rows are gone.
package storage

import (
	"context"
	"fmt"

	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"
)

const deletionBatchSize = 5000

// DeleteQueuedFiles deletes one batch of the files that the queue_file_deletion trigger recorded.
func DeleteQueuedFiles(ctx context.Context, db *gorm.DB, bucket *blob.Bucket) error {
	db = db.WithContext(ctx)
	var keys []string
	if err := db.Table("file_deletions").Limit(deletionBatchSize).Pluck("key", &keys).Error; err != nil {
		return fmt.Errorf("list queued file deletions: %w", err)
	}
	for _, key := range keys {
		if err := bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete file %s: %w", key, err)
		}
		if err := db.Exec("DELETE FROM file_deletions WHERE key = ?", key).Error; err != nil {
			return fmt.Errorf("dequeue file deletion %s: %w", key, err)
		}
	}
	return nil
}
