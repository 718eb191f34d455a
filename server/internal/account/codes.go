package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/notice"
	"fulmara/internal/outbox"
)

// These apply to the codes of a password reset and of an e-mail change.
const (
	codeValidity = 30 * time.Minute
	// An expired code is recognized as such for this long.
	codeRetention = 7 * 24 * time.Hour
)

func (s *Service) sendCode(tx *gorm.DB, recipient model.User, noticeName, code string) error {
	message := notice.Compose(recipient, noticeName, locale.Params{"MinuteCount": codeValidity.Minutes()})
	message.Code = code
	return outbox.EnqueueEmails(tx, s.Clock.Now(), message)
}

// withdrawCodes invalidates the codes that were obtained with a previous password or address.
func withdrawCodes(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.PasswordReset{}, "user_id = ? AND used_at IS NULL", userID).Error; err != nil {
		return fmt.Errorf("delete reset codes of user %s: %w", userID, err)
	}
	if err := tx.Delete(&model.EmailChange{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete e-mail change of user %s: %w", userID, err)
	}
	return nil
}

// DeleteExpiredCodes removes the codes that expired more than codeRetention ago.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	db, threshold := s.DB.WithContext(ctx), s.Clock.Now().Add(-codeRetention)
	return errors.Join(
		db.Delete(&model.PasswordReset{}, "expires_at < ?", threshold).Error,
		db.Delete(&model.EmailChange{}, "expires_at < ?", threshold).Error,
	)
}
