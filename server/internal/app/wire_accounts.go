package app

import (
	"context"
	"errors"
	"time"

	"fulmara/internal/account"
	"fulmara/internal/auth"
	"fulmara/internal/company"
	"fulmara/internal/httpapi"
	"fulmara/internal/invitation"
	"fulmara/internal/sharing"
	"fulmara/internal/subscription"
)

func (a *App) wireAccounts() error {
	if err := a.Config.Subscription.Validate(); err != nil {
		return err
	}
	passwords := auth.Passwords{Cost: a.Config.BcryptCost}
	codes := auth.Codes{Secret: []byte(a.Config.JWTSecret)}
	accounts := &account.Service{
		DB:        a.DB,
		Clock:     a.Clock,
		Bucket:    a.Bucket,
		Sessions:  a.sessions,
		Passwords: passwords,
		Codes:     codes,
		Limiter:   a.limiter,
	}
	invitations := &invitation.Service{DB: a.DB, Clock: a.Clock, Codes: codes, Limiter: a.limiter}

	a.handlers.AuthHandlers = httpapi.AuthHandlers{Accounts: accounts}
	a.handlers.AccountHandlers = httpapi.AccountHandlers{
		Companies:   &company.Service{DB: a.DB, Clock: a.Clock, Bucket: a.Bucket, Passwords: passwords, Limiter: a.limiter},
		Invitations: invitations,
		Sharing:     &sharing.Service{DB: a.DB, Clock: a.Clock, Limiter: a.limiter},
		Subscriptions: &subscription.Service{
			DB:            a.DB,
			Clock:         a.Clock,
			Limiter:       a.limiter,
			Activation:    a.OrderActivation,
			MonthlyPrices: a.Config.Subscription.MonthlyPrices,
			Currency:      a.Config.Subscription.Currency,
		},
	}

	a.Jobs.Add("purge_deleted_accounts", time.Hour, accounts.PurgeDeleted)
	a.Jobs.Add("delete_expired_codes", time.Hour, func(ctx context.Context) error {
		return errors.Join(accounts.DeleteExpiredCodes(ctx), invitations.DeleteExpired(ctx))
	})
	return nil
}
