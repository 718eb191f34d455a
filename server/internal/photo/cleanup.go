package photo

import (
	"context"
	"fmt"
	"time"
)

// A photo can arrive long before its record, which may wait on a phone for its user to resolve a conflict.
const unreferencedRetention = 90 * 24 * time.Hour

const isReferenced = "EXISTS (SELECT FROM photo_references WHERE site_id = photos.site_id AND photo_id = photos.id)"

// DeleteUnreferencedPhotos removes the photos that no record has referred to for unreferencedRetention.
func (s *Service) DeleteUnreferencedPhotos(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	now := s.Clock.Now()
	err := db.Exec("UPDATE photos SET unreferenced_since = NULL WHERE unreferenced_since IS NOT NULL AND " + isReferenced).Error
	if err != nil {
		return fmt.Errorf("unmark referenced photos: %w", err)
	}
	err = db.Exec("UPDATE photos SET unreferenced_since = ? WHERE unreferenced_since IS NULL AND NOT "+isReferenced, now).Error
	if err != nil {
		return fmt.Errorf("mark unreferenced photos: %w", err)
	}
	err = db.Exec("DELETE FROM photos WHERE unreferenced_since < ? AND NOT "+isReferenced, now.Add(-unreferencedRetention)).Error
	if err != nil {
		return fmt.Errorf("delete unreferenced photos: %w", err)
	}
	return nil
}
