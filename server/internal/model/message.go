package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Message is an entry of a conversation.
type Message struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	Sequence       int
	SenderID       uuid.UUID
	Body           string
	ReportID       *uuid.UUID
	QuoteRequest   *api.QuoteRequest `gorm:"serializer:json"`
	// HiddenFromIDs are the members who had blocked or reported the sender when the message was sent.
	HiddenFromIDs []uuid.UUID `gorm:"column:hidden_from_ids;serializer:json"`
	SentAt        time.Time
	RemovedAt     *time.Time
}

// MessagePhoto is an uploaded photo. MessageID is nil until its message is sent.
type MessagePhoto struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	UploaderID     uuid.UUID
	MessageID      *uuid.UUID
	Position       int
	FileKey        string
	ThumbnailKey   string
	WidthPx        int
	HeightPx       int
	CreatedAt      time.Time
}
