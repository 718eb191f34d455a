package httpapi

import (
	"fulmara/internal/defect"
	"fulmara/internal/inspection"
	"fulmara/internal/installation"
	"fulmara/internal/photo"
)

// FieldworkHandlers serves installations, inspections, defects and photos.
type FieldworkHandlers struct {
	Installations *installation.Service
	Inspections   *inspection.Service
	Defects       *defect.Service
	Photos        *photo.Service
}
