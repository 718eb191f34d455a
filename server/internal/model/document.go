package model

import (
	"time"

	"github.com/google/uuid"
)

// Document is a PDF that was made outside Fulmara and attached to a site.
type Document struct {
	ID           uuid.UUID
	SiteID       uuid.UUID
	Name         string
	PDFKey       string
	SizeBytes    int64
	UploaderID   *uuid.UUID
	UploaderName string
	CreatedAt    time.Time
}
