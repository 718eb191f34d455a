package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/auth"
	"fulmara/internal/model"
	"fulmara/internal/textfold"
)

// RequestPasswordReset e-mails a code when an account has the address. It answers alike when none has.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientIP string) error {
	db, email := s.DB.WithContext(ctx), textfold.NormalizeEmail(email)
	if err := s.consumeAttempt(ctx, resetRequests, email, clientIP); err != nil {
		return err
	}
	var user model.User
	err := db.Take(&user, "email = ? AND deleted_at IS NULL", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load user by e-mail address: %w", err)
	}

	code, codeHash := s.Codes.GenerateCode()
	reset := model.PasswordReset{UserID: user.ID, CodeHash: codeHash, ExpiresAt: s.Clock.Now().Add(codeValidity)}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&reset).Error; err != nil {
			return fmt.Errorf("create reset code of user %s: %w", user.ID, err)
		}
		return s.sendCode(tx, user, "password_reset", code)
	})
}

// ResetPassword sets a new password with an e-mailed code, ends every session and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, input api.PasswordResetInput, clientIP string) (api.Session, error) {
	email := textfold.NormalizeEmail(input.Email)
	if err := s.consumeAttempt(ctx, resetCodeAttempts, email, clientIP); err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.Passwords.HashPassword("newPassword", input.NewPassword)
	if err != nil {
		return api.Session{}, err
	}
	var session api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// An unknown address leaves the zero user, who has no code.
		var user model.User
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Find(&user, "email = ? AND deleted_at IS NULL", email).Error
		if err != nil {
			return fmt.Errorf("lock user by e-mail address: %w", err)
		}
		if err := s.consumeResetCode(tx, user, input.Code); err != nil {
			return err
		}
		if err := s.storePassword(tx, user, passwordHash); err != nil {
			return err
		}
		if err := auth.RevokeAllSessions(tx, user.ID); err != nil {
			return err
		}
		session, err = s.startSession(tx, user)
		return err
	})
	return session, err
}

func (s *Service) consumeResetCode(tx *gorm.DB, user model.User, code string) error {
	const condition = "user_id = ? AND code_hash = ?"
	codeHash, now := s.Codes.HashCode(code), s.Clock.Now()
	var reset model.PasswordReset
	err := tx.Take(&reset, condition, user.ID, codeHash).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return auth.NewCodeError("code", "code_invalid")
	case err != nil:
		return fmt.Errorf("load reset code of user %s: %w", user.ID, err)
	case reset.UsedAt != nil:
		return auth.NewCodeError("code", "code_used")
	case !now.Before(reset.ExpiresAt):
		return auth.NewCodeError("code", "code_expired")
	}
	return tx.Model(&reset).Where(condition, user.ID, codeHash).Update("used_at", now).Error
}
