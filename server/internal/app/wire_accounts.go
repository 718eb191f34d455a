package app

import (
	"fulmara/internal/account"
	"fulmara/internal/auth"
	"fulmara/internal/httpapi"
)

func (a *App) wireAccounts() error {
	accounts := &account.Service{
		DB:        a.DB,
		Clock:     a.Clock,
		Sessions:  a.sessions,
		Passwords: auth.Passwords{Cost: a.Config.BcryptCost},
		Limiter:   a.limiter,
	}
	a.handlers.AuthHandlers = httpapi.AuthHandlers{Accounts: accounts}
	a.handlers.AccountHandlers = httpapi.AccountHandlers{}
	return nil
}
