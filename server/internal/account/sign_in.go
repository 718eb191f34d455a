package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/model"
	"fulmara/internal/textfold"
)

// SignIn starts a session. An unknown e-mail address gets the same answers as a wrong password.
func (s *Service) SignIn(ctx context.Context, input api.SignInInput, clientIP string) (api.Session, error) {
	db, email := s.DB.WithContext(ctx), textfold.NormalizeEmail(input.Email)
	if err := s.consumeAttempt(ctx, signInFailures, email, clientIP); err != nil {
		return api.Session{}, err
	}

	var user model.User
	if err := db.Limit(1).Find(&user, "email = ? AND deleted_at IS NULL", email).Error; err != nil {
		return api.Session{}, fmt.Errorf("load user by e-mail address: %w", err)
	}
	isMatch, err := s.Passwords.MatchPassword("password", input.Password, user.PasswordHash)
	if err != nil {
		return api.Session{}, err
	}
	if !isMatch {
		return api.Session{}, apperror.Unauthenticated("invalid_credentials")
	}

	if err := s.refundAttempt(ctx, signInFailures, email, clientIP); err != nil {
		return api.Session{}, fmt.Errorf("refund sign-in attempt of user %s: %w", user.ID, err)
	}

	var session api.Session
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := requireUnchangedPassword(tx, user); err != nil {
			return err
		}
		session, err = s.startSession(tx, user)
		return err
	})
	return session, err
}

// requireUnchangedPassword keeps a sign-in from outliving a password change made while it was checked.
func requireUnchangedPassword(tx *gorm.DB, user model.User) error {
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Take(&model.User{}, "id = ? AND password_hash = ?", user.ID, user.PasswordHash).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.Unauthenticated("invalid_credentials")
	}
	return err
}

// SignOut ends the session.
func (s *Service) SignOut(ctx context.Context, identity auth.Identity) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return auth.RevokeSession(tx, identity)
	})
}

func (s *Service) startSession(tx *gorm.DB, user model.User) (api.Session, error) {
	token, err := s.Sessions.CreateToken(tx, user.ID)
	if err != nil {
		return api.Session{}, err
	}
	profile, err := loadProfile(tx, user)
	return api.Session{Token: token, User: profile}, err
}
