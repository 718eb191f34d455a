package model

import (
	"time"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// Conversation is a thread of messages. The SQL function list_conversation_members says who can read it.
type Conversation struct {
	ID           uuid.UUID
	Kind         api.ConversationKind
	PartyKey     string
	SiteID       *uuid.UUID
	CompanyID    *uuid.UUID
	CreatorID    *uuid.UUID
	LastSequence int
	CreatedAt    time.Time
}

// IsCreatedBy reports whether userID started the conversation.
func (conversation Conversation) IsCreatedBy(userID uuid.UUID) bool {
	return conversation.CreatorID != nil && *conversation.CreatorID == userID
}

// UserBlock stops one user's messages from reaching another.
type UserBlock struct {
	BlockerID uuid.UUID
	BlockedID uuid.UUID
	CreatedAt time.Time
}
