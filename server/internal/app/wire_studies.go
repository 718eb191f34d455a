package app

import (
	"fulmara/internal/httpapi"
	"fulmara/internal/study"
)

func (a *App) wireStudies() error {
	a.handlers.StudyHandlers = httpapi.StudyHandlers{Studies: &study.Service{DB: a.DB}}
	return nil
}
