package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
	"fulmara/internal/textfold"
)

var (
	signInFailuresPerEmail = ratelimit.Rule{Name: "sign_in_email", MaxCount: 10, Window: 15 * time.Minute}
	signInFailuresPerIP    = ratelimit.Rule{Name: "sign_in_ip", MaxCount: 200, Window: 15 * time.Minute}
)

// SignIn starts a session. An unknown e-mail address gets the same answers as a wrong password.
func (s *Service) SignIn(ctx context.Context, input api.SignInInput, clientIP string) (api.Session, error) {
	db, email := s.DB.WithContext(ctx), textfold.NormalizeEmail(input.Email)
	if err := s.Limiter.ConsumeAttempt(ctx, signInFailuresPerIP, clientIP); err != nil {
		return api.Session{}, err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, signInFailuresPerEmail, email); err != nil {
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

	err = errors.Join(
		s.Limiter.RefundAttempt(ctx, signInFailuresPerIP, clientIP),
		s.Limiter.RefundAttempt(ctx, signInFailuresPerEmail, email),
	)
	if err != nil {
		return api.Session{}, fmt.Errorf("refund sign-in attempt of user %s: %w", user.ID, err)
	}
	return s.startSession(db, user)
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
