package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/auth"
	"fulmara/internal/model"
	"fulmara/internal/notice"
)

// ChangePassword sets a new password and ends every session but the caller's.
func (s *Service) ChangePassword(ctx context.Context, identity auth.Identity, input api.PasswordChangeInput) error {
	if err := s.Passwords.ConfirmPassword(ctx, s.Limiter, identity.User, input.Password); err != nil {
		return err
	}
	passwordHash, err := s.Passwords.HashPassword("newPassword", input.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.storePassword(tx, identity.User, passwordHash); err != nil {
			return err
		}
		return auth.RevokeOtherSessions(tx, identity)
	})
}

// storePassword also withdraws the user's unused codes and tells them of the change by e-mail.
func (s *Service) storePassword(tx *gorm.DB, user model.User, passwordHash string) error {
	if err := tx.Model(&user).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("store password of user %s: %w", user.ID, err)
	}
	if err := withdrawCodes(tx, user.ID); err != nil {
		return err
	}
	return notice.Enqueue(tx, s.Clock.Now(), "password_changed", nil, user)
}
