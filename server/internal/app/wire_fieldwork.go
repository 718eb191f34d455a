package app

import (
	"time"

	"fulmara/internal/defect"
	"fulmara/internal/httpapi"
	"fulmara/internal/inspection"
	"fulmara/internal/installation"
	"fulmara/internal/photo"
)

func (a *App) wireFieldwork() error {
	photos := &photo.Service{DB: a.DB, Bucket: a.Bucket, Clock: a.Clock}
	a.Jobs.Add("delete_unreferenced_photos", 24*time.Hour, photos.DeleteUnreferencedPhotos)
	a.handlers.FieldworkHandlers = httpapi.FieldworkHandlers{
		Installations: &installation.Service{DB: a.DB, Clock: a.Clock},
		Inspections:   &inspection.Service{DB: a.DB, Clock: a.Clock},
		Defects:       &defect.Service{DB: a.DB, Clock: a.Clock},
		Photos:        photos,
	}
	return nil
}
