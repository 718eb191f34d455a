package app

import (
	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/httpapi"
	"fulmara/internal/siteexport"
	"fulmara/internal/siteimport"
)

func (a *App) wireTransfer() error {
	reportProgress := func(userID uuid.UUID, progress api.ImportProgress) {
		a.hub.EmitProgress(siteimport.ProgressEvent, userID, progress)
	}
	a.handlers.TransferHandlers = httpapi.TransferHandlers{
		SiteImports: &siteimport.Service{DB: a.DB, Clock: a.Clock, ReportProgress: reportProgress},
		SiteExports: &siteexport.Service{DB: a.DB},
	}
	return nil
}
