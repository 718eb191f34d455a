package app

import "fulmara/internal/httpapi"

func (a *App) wireMonitoring() error {
	a.handlers.MonitoringHandlers = httpapi.MonitoringHandlers{}
	return nil
}
