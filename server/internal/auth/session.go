// Package auth handles passwords and session tokens.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/apperror"
	"fulmara/internal/clock"
	"fulmara/internal/event"
	"fulmara/internal/model"
)

const (
	idleTimeout = 90 * 24 * time.Hour
	// last_used_at is written at most this often, so that reads stay reads.
	renewalInterval = 24 * time.Hour
)

// Identity is an authenticated user and the session that they use.
type Identity struct {
	User      model.User
	SessionID uuid.UUID
}

// Sessions issues and checks tokens. A token is a JWT that names a row of the sessions table.
type Sessions struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Secret []byte
}

// CreateToken starts a session for the user.
func (s Sessions) CreateToken(tx *gorm.DB, userID uuid.UUID) (string, error) {
	now := s.Clock.Now()
	session := model.Session{ID: uuid.New(), UserID: userID, CreatedAt: now, LastUsedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: userID.String()}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// AuthenticateToken returns the identity of a token whose session has not ended.
func (s Sessions) AuthenticateToken(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	getSecret := func(*jwt.Token) (any, error) { return s.Secret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getSecret, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Identity{}, apperror.Unauthenticated("unauthenticated")
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, apperror.Unauthenticated("unauthenticated")
	}
	return s.LoadIdentity(ctx, sessionID)
}

// LoadIdentity returns the current user of a session that has not ended.
func (s Sessions) LoadIdentity(ctx context.Context, sessionID uuid.UUID) (Identity, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var row struct {
		model.User
		LastUsedAt time.Time
	}
	err := db.Table("sessions").Select("users.*, sessions.last_used_at").
		Joins("JOIN users ON users.id = sessions.user_id AND users.deleted_at IS NULL").
		Take(&row, "sessions.id = ? AND sessions.last_used_at > ?", sessionID, now.Add(-idleTimeout)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, apperror.Unauthenticated("unauthenticated")
	}
	if err != nil {
		return Identity{}, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	if now.Sub(row.LastUsedAt) > renewalInterval {
		if err := db.Model(&model.Session{ID: sessionID}).Update("last_used_at", now).Error; err != nil {
			return Identity{}, fmt.Errorf("renew session %s: %w", sessionID, err)
		}
	}
	return Identity{User: row.User, SessionID: sessionID}, nil
}

// DeleteExpired removes the sessions that are past the idle timeout.
func (s Sessions) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.Session{}, "last_used_at <= ?", s.Clock.Now().Add(-idleTimeout)).Error
}

// RevokeSession ends one session and disconnects its sockets.
func RevokeSession(tx *gorm.DB, identity Identity) error {
	if err := tx.Delete(&model.Session{}, "id = ?", identity.SessionID).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", identity.SessionID, err)
	}
	return event.PublishToUsers(tx, event.SessionsRevoked, identity.User.ID)
}

// RevokeOtherSessions ends the user's sessions, except that of identity, and disconnects their sockets.
func RevokeOtherSessions(tx *gorm.DB, identity Identity) error {
	if err := tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", identity.User.ID, identity.SessionID).Error; err != nil {
		return fmt.Errorf("delete other sessions of user %s: %w", identity.User.ID, err)
	}
	return event.PublishToUsers(tx, event.SessionsRevoked, identity.User.ID)
}

// RevokeAllSessions ends every session of the user and disconnects their sockets.
func RevokeAllSessions(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&model.Session{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return event.PublishToUsers(tx, event.SessionsRevoked, userID)
}
