package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// MessageReportState says whether and how a moderator has decided on a MessageReport.
type MessageReportState string

// The states of a MessageReport.
const (
	MessageReportOpen      MessageReportState = "open"
	MessageReportDismissed MessageReportState = "dismissed"
	MessageReportUpheld    MessageReportState = "upheld"
)

// MessageReport is a user's complaint about a message.
type MessageReport struct {
	ID         uuid.UUID
	MessageID  uuid.UUID
	ReporterID uuid.UUID
	SenderID   uuid.UUID
	Reason     api.MessageReportReason
	Comment    string
	State      MessageReportState
	// ContextStart and ContextEnd bound the sequence numbers that a moderator may read, both included.
	ContextStart int
	ContextEnd   int
	CreatedAt    time.Time
}

// Suspension stops a user from sending any message.
type Suspension struct {
	UserID    uuid.UUID
	Reason    string
	CreatedAt time.Time
}

// ModerationLogEntry records one action of a platform admin.
type ModerationLogEntry struct {
	ID            uuid.UUID
	Action        api.ModerationAction
	ModeratorID   *uuid.UUID
	ModeratorName string
	SubjectID     uuid.UUID
	SubjectName   string
	Reason        string
	CreatedAt     time.Time
}
