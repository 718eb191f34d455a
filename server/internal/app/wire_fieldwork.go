package app

import "fulmara/internal/httpapi"

func (a *App) wireFieldwork() error {
	a.handlers.FieldworkHandlers = httpapi.FieldworkHandlers{}
	return nil
}
