package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Study is a stored calculation. It is never updated or recomputed.
type Study struct {
	ID          uuid.UUID
	SiteID      uuid.UUID
	Name        *string
	Kind        api.StudyKind
	Calculation api.StudyCalculation `gorm:"serializer:json"`
	// SiteLengthM, SiteWidthM and SiteHeightM are the site's dimensions when the study was stored.
	SiteLengthM *float64
	SiteWidthM  *float64
	SiteHeightM *float64
	AuthorID    *uuid.UUID
	AuthorName  string
	CreatedAt   time.Time

	// Site is set only by a query that joins it.
	Site *Site
}
