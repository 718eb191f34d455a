package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Report is a PDF on a study or an inspection. Once it is published, its content never changes.
type Report struct {
	ID uuid.UUID
	// SiteID is nil once the site is deleted, which only a published report outlives.
	SiteID    *uuid.UUID
	SourceID  uuid.UUID
	Kind      api.ReportKind
	State     api.ReportState
	AuthorID  *uuid.UUID
	CompanyID *uuid.UUID
	// HolderID has the author's rights: the author or, once they have left it, the company.
	HolderID   uuid.UUID
	AuthorName string
	IssuerName string
	SiteName   string
	Title      string
	Language   api.Language
	Conclusion *string
	Photos     []api.PhotoReference `gorm:"serializer:json"`
	Revision   int
	PreviousID *uuid.UUID
	Version    int
	CreatedAt  time.Time
	// ListedAt orders lists: PublishedAt, or CreatedAt for a draft.
	ListedAt     time.Time `gorm:"->"`
	SupersededAt *time.Time

	// Publication sets all of these.
	Number           *string
	VerificationCode *string
	PDFKey           *string
	SHA256           *string
	SizeBytes        *int64
	PublishedAt      *time.Time
	PublishedOn      *time.Time
}

// ReportRecipient lets a user read a published report.
type ReportRecipient struct {
	ReportID    uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	PublishedAt time.Time
}
