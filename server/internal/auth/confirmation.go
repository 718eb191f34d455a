package auth

import (
	"context"
	"time"

	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
)

var confirmationFailures = ratelimit.Rule{Name: "password_confirmation", MaxCount: 10, Window: 15 * time.Minute}

// ConfirmPassword checks the password that a signed-in user enters before a sensitive action.
// A wrong one is an invalid field and not 401, which would sign the app out.
func (p Passwords) ConfirmPassword(ctx context.Context, limiter ratelimit.Limiter, actor model.User, password string) error {
	if err := limiter.ConsumeAttempt(ctx, confirmationFailures, actor.ID.String()); err != nil {
		return err
	}
	isMatch, err := p.MatchPassword("password", password, actor.PasswordHash)
	if err != nil {
		return err
	}
	if !isMatch {
		return apperror.InvalidField("password", "password_wrong")
	}
	return limiter.RefundAttempt(ctx, confirmationFailures, actor.ID.String())
}
