package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/event"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/notice"
	"fulmara/internal/ratelimit"
	"fulmara/internal/textfold"
)

var (
	emailChangeRequests     = ratelimit.Rule{Name: "email_change_request", MaxCount: 5, Window: 15 * time.Minute}
	emailChangeCodeAttempts = ratelimit.Rule{Name: "email_change_code", MaxCount: 10, Window: 15 * time.Minute}
)

// RequestEmailChange sends a code to the new address. The account keeps its address until the code is used.
func (s *Service) RequestEmailChange(ctx context.Context, actor model.User, input api.EmailChangeRequestInput) error {
	if err := s.Passwords.ConfirmPassword(ctx, s.Limiter, actor, input.Password); err != nil {
		return err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, emailChangeRequests, actor.ID.String()); err != nil {
		return err
	}
	recipient := actor
	recipient.Email = textfold.NormalizeEmail(input.Email)
	code, codeHash := s.Codes.GenerateCode()
	change := model.EmailChange{UserID: actor.ID, Email: recipient.Email, CodeHash: codeHash, ExpiresAt: s.Clock.Now().Add(codeValidity)}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&change).Error; err != nil {
			return fmt.Errorf("store e-mail change of user %s: %w", actor.ID, err)
		}
		return s.sendCode(tx, recipient, "email_change", code)
	})
}

// ChangeEmail gives the account the address that received the code, and tells the previous one.
func (s *Service) ChangeEmail(ctx context.Context, actor model.User, code string) (api.User, error) {
	if err := s.Limiter.ConsumeAttempt(ctx, emailChangeCodeAttempts, actor.ID.String()); err != nil {
		return api.User{}, err
	}
	var change model.EmailChange
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Clauses(clause.Returning{}).Delete(&change, "user_id = ? AND code_hash = ?", actor.ID, s.Codes.HashCode(code))
		switch {
		case deletion.Error != nil:
			return fmt.Errorf("use e-mail change code of user %s: %w", actor.ID, deletion.Error)
		case deletion.RowsAffected == 0:
			return auth.NewCodeError("code", "code_invalid")
		case !s.Clock.Now().Before(change.ExpiresAt):
			return auth.NewCodeError("code", "code_expired")
		}
		return s.storeEmail(tx, actor, change.Email)
	})
	if err != nil {
		return api.User{}, err
	}
	actor.Email = change.Email
	return s.GetProfile(ctx, actor)
}

func (s *Service) storeEmail(tx *gorm.DB, user model.User, newEmail string) error {
	err := tx.Model(&model.User{ID: user.ID}).Update("email", newEmail).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.Conflict("email_taken")
	}
	if err != nil {
		return fmt.Errorf("store e-mail address of user %s: %w", user.ID, err)
	}
	if err := withdrawCodes(tx, user.ID); err != nil {
		return err
	}
	if err := notice.Enqueue(tx, s.Clock.Now(), "email_changed", locale.Params{"Email": newEmail}, user); err != nil {
		return err
	}
	return event.PublishToUsers(tx, event.UserChanged, user.ID)
}
