// Package photo stores and serves the photos of installations, inspections and repairs.
package photo

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/event"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/picture"
	"fulmara/internal/plan"
)

// Service reads and writes photos.
type Service struct {
	DB     *gorm.DB
	Bucket *blob.Bucket
	Clock  clock.Clock
}

// uploadIdentity is what two uploads share when the second repeats the first.
type uploadIdentity struct {
	SiteID   uuid.UUID
	Checksum [sha256.Size]byte
}

// UploadPhoto normalizes and stores an image, and reports whether the request repeats an applied one.
func (s *Service) UploadPhoto(ctx context.Context, actor model.User, params api.UploadPhotoParams, upload []byte) (result api.Photo, isRepeat bool, err error) {
	db := s.DB.WithContext(ctx)
	site, err := access.RequireSite(db, actor, params.SiteID, access.Edit)
	if err != nil {
		return api.Photo{}, false, err
	}
	// Decoding is slow, so it holds no database connection.
	normalized, err := picture.Normalize(ctx, upload)
	if err != nil {
		return api.Photo{}, false, err
	}

	id := idempotency.ResolveID(params.ID)
	err = db.Transaction(func(tx *gorm.DB) error {
		identity := uploadIdentity{SiteID: site.ID, Checksum: sha256.Sum256(upload)}
		if isRepeat, err = idempotency.BeginCreate(tx, actor, id, identity); err != nil || isRepeat {
			return err
		}
		if err := plan.RequireWritableSite(tx, actor, site); err != nil {
			return err
		}
		if err := s.storePhoto(ctx, tx, id, site.ID, normalized); err != nil {
			return err
		}
		// A finished inspection may be waiting for this photo.
		return event.PublishSiteChanges(tx, site.ID)
	})
	result = api.Photo{ID: id, SiteID: site.ID, WidthPx: normalized.Full.WidthPx, HeightPx: normalized.Full.HeightPx}
	return result, isRepeat, err
}

// storePhoto inserts the row before it writes the files, so that an id in use overwrites nothing, and
// writes them before tx commits, so that a visible photo always has its files.
func (s *Service) storePhoto(ctx context.Context, tx *gorm.DB, id, siteID uuid.UUID, normalized picture.Picture) error {
	photo := model.Photo{
		ID:           id,
		SiteID:       siteID,
		ImageKey:     fmt.Sprintf("photos/%s/%s.jpg", siteID, id),
		PrintKey:     fmt.Sprintf("photos/%s/%s-print.jpg", siteID, id),
		ThumbnailKey: fmt.Sprintf("photos/%s/%s-thumbnail.jpg", siteID, id),
		WidthPx:      normalized.Full.WidthPx,
		HeightPx:     normalized.Full.HeightPx,
	}
	if err := tx.Create(&photo).Error; err != nil {
		return fmt.Errorf("insert photo %s: %w", id, err)
	}
	imagesByKey := map[string]picture.Image{
		photo.ImageKey:     normalized.Full,
		photo.PrintKey:     normalized.Print,
		photo.ThumbnailKey: normalized.Thumbnail,
	}
	for key, image := range imagesByKey {
		if err := s.Bucket.WriteAll(ctx, key, image.Data, &blob.WriterOptions{ContentType: picture.ContentType}); err != nil {
			return fmt.Errorf("write file %s: %w", key, err)
		}
	}
	return nil
}

// OpenPhoto returns a reader of the photo's JPEG in the given size. The caller closes it.
func (s *Service) OpenPhoto(ctx context.Context, actor model.User, id uuid.UUID, size api.PhotoSize) (*blob.Reader, error) {
	var photo model.Photo
	err := s.DB.WithContext(ctx).Scopes(access.ScopeToSitesPerRow(actor, "photos.site_id")).Take(&photo, "id = ?", id).Error
	if err != nil {
		return nil, fmt.Errorf("load photo %s: %w", id, err)
	}
	key := photo.ImageKey
	if size == api.PhotoSizeThumbnail {
		key = photo.ThumbnailKey
	}
	reader, err := s.Bucket.NewReader(ctx, key, nil)
	if err != nil {
		return nil, fmt.Errorf("open file %s: %w", key, err)
	}
	return reader, nil
}
