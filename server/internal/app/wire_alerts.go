package app

import "fulmara/internal/httpapi"

func (a *App) wireAlerts() error {
	a.handlers.AlertHandlers = httpapi.AlertHandlers{}
	return nil
}
