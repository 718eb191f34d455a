package app

import (
	"fulmara/internal/document"
	"fulmara/internal/httpapi"
	"fulmara/internal/report"
)

func (a *App) wireReports() error {
	a.handlers.ReportHandlers = httpapi.ReportHandlers{
		Reports:   report.NewService(a.DB, a.Bucket, a.Clock, a.Config.PublicURL),
		Documents: &document.Service{DB: a.DB, Bucket: a.Bucket},
	}
	return nil
}
