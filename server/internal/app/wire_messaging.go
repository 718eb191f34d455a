package app

import "fulmara/internal/httpapi"

func (a *App) wireMessaging() error {
	a.handlers.MessagingHandlers = httpapi.MessagingHandlers{}
	return nil
}
