package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// SiteEvent is an entry of a site's timeline.
type SiteEvent struct {
	ID          uuid.UUID
	SiteID      uuid.UUID
	Kind        api.SiteEventKind
	OccurredAt  time.Time
	IsSimulated bool
	Details     api.SiteEventDetails `gorm:"serializer:json"`
	// LastWeatherEventID is the last strike that Details included when a strike event was created.
	LastWeatherEventID int64
	// DeduplicationKey, when set, is unique among the site's events.
	DeduplicationKey *string
}

// Alert is one recipient's copy of a SiteEvent.
type Alert struct {
	ID uuid.UUID
	// Sequence increases in commit order.
	Sequence  int64 `gorm:"->"`
	EventID   uuid.UUID
	SiteID    uuid.UUID
	UserID    uuid.UUID
	Kind      api.AlertKind
	CreatedAt time.Time
	ReadAt    *time.Time
	Emailed   bool
}

// AlertChannel is a user's choice of channels for one kind of alert.
type AlertChannel struct {
	UserID         uuid.UUID     `gorm:"primaryKey"`
	Kind           api.AlertKind `gorm:"primaryKey"`
	IsPushEnabled  bool
	IsEmailEnabled bool
}
