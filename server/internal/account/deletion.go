package account

import (
	"context"

	"gorm.io/gorm"

	"fulmara/internal/auth"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/notice"
)

// DeleteAccount ends the actor's sessions and access. PurgeDeleted then removes their data.
func (s *Service) DeleteAccount(ctx context.Context, actor model.User, password string) error {
	if err := s.Passwords.ConfirmPassword(ctx, s.Limiter, actor, password); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := membership.LockActor(tx, actor)
		if err != nil {
			return err
		}
		if err := membership.CloseAccount(tx, s.Clock.Now(), user); err != nil {
			return err
		}
		if err := auth.RevokeAllSessions(tx, user.ID); err != nil {
			return err
		}
		return notice.Enqueue(tx, s.Clock.Now(), "account_deleted", nil, user)
	})
}
