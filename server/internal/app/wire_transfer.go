package app

import "fulmara/internal/httpapi"

func (a *App) wireTransfer() error {
	a.handlers.TransferHandlers = httpapi.TransferHandlers{}
	return nil
}
