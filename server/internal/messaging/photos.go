package messaging

import (
	"context"
	"fmt"
	"mime/multipart"
	"slices"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/picture"
	"fulmara/internal/ratelimit"
)

const unusedPhotoRetention = 7 * 24 * time.Hour

var uploadRule = ratelimit.Rule{Name: "upload_message_photo", MaxCount: 200, Window: time.Hour}

// UploadPhoto stores a photo that only the actor can see until they send a message with it.
func (s *Service) UploadPhoto(ctx context.Context, actor model.User, conversationID uuid.UUID, form *multipart.Reader) (api.MessagePhoto, error) {
	if _, err := access.RequireConversation(s.DB.WithContext(ctx), actor, conversationID); err != nil {
		return api.MessagePhoto{}, err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, uploadRule, actor.ID.String()); err != nil {
		return api.MessagePhoto{}, err
	}
	upload, err := picture.ReadUpload(form)
	if err != nil {
		return api.MessagePhoto{}, err
	}
	normalized, err := picture.Normalize(ctx, upload)
	if err != nil {
		return api.MessagePhoto{}, err
	}
	photoID := uuid.New()
	photo := model.MessagePhoto{
		ID:             photoID,
		ConversationID: conversationID,
		UploaderID:     actor.ID,
		FileKey:        fmt.Sprintf("message-photos/%s.jpg", photoID),
		ThumbnailKey:   fmt.Sprintf("message-photos/%s-thumbnail.jpg", photoID),
		WidthPx:        normalized.Full.WidthPx,
		HeightPx:       normalized.Full.HeightPx,
	}
	if err := s.storePhoto(ctx, photo, normalized); err != nil {
		return api.MessagePhoto{}, fmt.Errorf("store message photo %s: %w", photoID, err)
	}
	return api.MessagePhoto{ID: photo.ID, WidthPx: photo.WidthPx, HeightPx: photo.HeightPx}, nil
}

// storePhoto writes the row first, so that DeleteUnusedPhotos also clears the files of a failed upload.
func (s *Service) storePhoto(ctx context.Context, photo model.MessagePhoto, normalized picture.Picture) error {
	if err := s.DB.WithContext(ctx).Create(&photo).Error; err != nil {
		return err
	}
	if err := s.Bucket.WriteAll(ctx, photo.FileKey, normalized.Full.Data, nil); err != nil {
		return err
	}
	return s.Bucket.WriteAll(ctx, photo.ThumbnailKey, normalized.Thumbnail.Data, nil)
}

// OpenPhoto returns the JPEG of a photo that the actor can see. The caller closes it.
func (s *Service) OpenPhoto(ctx context.Context, actor model.User, photoID uuid.UUID, size *api.PhotoSize) (*blob.Reader, error) {
	db := s.DB.WithContext(ctx)
	var photo model.MessagePhoto
	if err := db.Take(&photo, "id = ?", photoID).Error; err != nil {
		return nil, fmt.Errorf("load message photo %s: %w", photoID, err)
	}
	isVisible, err := canSeePhoto(db, actor, photo)
	switch {
	case err != nil:
		return nil, err
	case !isVisible:
		return nil, apperror.NotFound()
	case size != nil && *size == api.PhotoSizeThumbnail:
		return s.Bucket.NewReader(ctx, photo.ThumbnailKey, nil)
	default:
		return s.Bucket.NewReader(ctx, photo.FileKey, nil)
	}
}

// DeleteUnusedPhotos removes the uploads whose message was never sent.
func (s *Service) DeleteUnusedPhotos(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Delete(&model.MessagePhoto{}, "message_id IS NULL AND created_at < ?", s.Clock.Now().Add(-unusedPhotoRetention)).Error
}

func canSeePhoto(db *gorm.DB, actor model.User, photo model.MessagePhoto) (bool, error) {
	if photo.MessageID == nil {
		return photo.UploaderID == actor.ID, nil
	}
	message, err := loadMessage(db, *photo.MessageID)
	if err != nil {
		return false, err
	}
	memberIDs, err := access.ListConversationMemberIDs(db, message.ConversationID)
	switch {
	case err != nil:
		return false, err
	case slices.Contains(memberIDs, actor.ID):
		return message.getState(actor.ID) == api.MessageStateVisible, nil
	case actor.Role == api.RolePlatformAdmin:
		return isInReportedContext(db, message)
	default:
		return false, nil
	}
}

func attachPhotos(tx *gorm.DB, message model.Message, photoIDs []uuid.UUID) error {
	if len(photoIDs) == 0 {
		return nil
	}
	update := tx.Exec(`
		UPDATE message_photos SET message_id = ?, position = attached.position
		FROM unnest(?::uuid[]) WITH ORDINALITY AS attached (id, position)
		WHERE message_photos.id = attached.id AND conversation_id = ? AND uploader_id = ? AND message_id IS NULL`,
		message.ID, database.Array(photoIDs), message.ConversationID, message.SenderID)
	if update.Error != nil {
		return fmt.Errorf("attach photos to message %s: %w", message.ID, update.Error)
	}
	if int(update.RowsAffected) != len(photoIDs) {
		return apperror.NotFound()
	}
	return nil
}
