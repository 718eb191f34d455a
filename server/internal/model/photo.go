package model

import (
	"time"

	"github.com/google/uuid"
)

// Photo is an uploaded image of a site. A record can name any id, so resolve a reference by both
// ID and the record's SiteID.
type Photo struct {
	ID           uuid.UUID
	SiteID       uuid.UUID
	ImageKey     string
	PrintKey     string
	ThumbnailKey string
	WidthPx      int
	HeightPx     int
	// UnreferencedSince is when the clean-up job first found no record that refers to the photo.
	UnreferencedSince *time.Time
	CreatedAt         time.Time
}
