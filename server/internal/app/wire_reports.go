package app

import "fulmara/internal/httpapi"

func (a *App) wireReports() error {
	a.handlers.ReportHandlers = httpapi.ReportHandlers{}
	return nil
}
