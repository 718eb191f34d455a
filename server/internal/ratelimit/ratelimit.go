// Package ratelimit counts attempts in fixed windows. The counts are in PostgreSQL, so a limit
// holds across instances and restarts.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fulmara/internal/apperror"
	"fulmara/internal/clock"
)

// Rule allows MaxCount attempts for each key within Window.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces rules. Call it outside any transaction: a rollback must not erase an attempt.
type Limiter struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// ConsumeAttempt counts one attempt and refuses it when it is past the rule's limit.
func (l Limiter) ConsumeAttempt(ctx context.Context, rule Rule, key string) error {
	now := l.Clock.Now()
	var attemptCount int
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO rate_limit_windows AS stored (attempt_count, key_hash, expires_at) VALUES (1, ?, ?)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > ? THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count`,
		hashKey(rule, key), now.Add(rule.Window), now, now).Scan(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("count attempt for rule %s: %w", rule.Name, err)
	}
	if attemptCount > rule.MaxCount {
		return apperror.RateLimited()
	}
	return nil
}

// RefundAttempt uncounts an attempt that succeeded, for rules that limit only failures.
func (l Limiter) RefundAttempt(ctx context.Context, rule Rule, key string) error {
	return l.DB.WithContext(ctx).Exec(
		"UPDATE rate_limit_windows SET attempt_count = attempt_count - 1 WHERE key_hash = ? AND attempt_count > 0",
		hashKey(rule, key)).Error
}

// DeleteExpired removes the windows that have ended.
func (l Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limit_windows WHERE expires_at <= ?", l.Clock.Now()).Error
}

// Keys contain e-mail and IP addresses, which need not be stored.
func hashKey(rule Rule, key string) []byte {
	hash := sha256.Sum256([]byte(rule.Name + ":" + key))
	return hash[:]
}
