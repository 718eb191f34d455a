package account

import (
	"context"
	"errors"
	"time"

	"fulmara/internal/ratelimit"
)

// attemptLimit limits an action of someone who is not signed in. Many users can share an IP address.
type attemptLimit struct {
	perEmail, perIP ratelimit.Rule
}

var (
	signInFailures     = newAttemptLimit("sign_in", 10, 15*time.Minute)
	signUpCodeAttempts = newAttemptLimit("sign_up_code", 10, 15*time.Minute)
	resetRequests      = newAttemptLimit("reset_request", 3, 15*time.Minute)
	resetCodeAttempts  = newAttemptLimit("reset_code", 10, 15*time.Minute)
)

func newAttemptLimit(name string, maxCountPerEmail int, window time.Duration) attemptLimit {
	return attemptLimit{
		perEmail: ratelimit.Rule{Name: name + "_email", MaxCount: maxCountPerEmail, Window: window},
		perIP:    ratelimit.Rule{Name: name + "_ip", MaxCount: 20 * maxCountPerEmail, Window: window},
	}
}

func (s *Service) consumeAttempt(ctx context.Context, limit attemptLimit, email, clientIP string) error {
	if err := s.Limiter.ConsumeAttempt(ctx, limit.perIP, clientIP); err != nil {
		return err
	}
	return s.Limiter.ConsumeAttempt(ctx, limit.perEmail, email)
}

func (s *Service) refundAttempt(ctx context.Context, limit attemptLimit, email, clientIP string) error {
	return errors.Join(
		s.Limiter.RefundAttempt(ctx, limit.perIP, clientIP),
		s.Limiter.RefundAttempt(ctx, limit.perEmail, email),
	)
}
