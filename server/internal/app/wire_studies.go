package app

import "fulmara/internal/httpapi"

func (a *App) wireStudies() error {
	a.handlers.StudyHandlers = httpapi.StudyHandlers{}
	return nil
}
