package messaging

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

// Anyone can open a conversation with a listed company, so its reviewed name comes first.
const companyNameColumn = `
	COALESCE((SELECT name FROM listings WHERE company_id = companies.id AND state = 'approved'), companies.name)
	AS company_name`

type memberState struct {
	ID           uuid.UUID `json:"id"`
	DisplayName  string    `json:"displayName"`
	ReadSequence int       `json:"readSequence"`
	UnreadCount  int       `json:"unreadCount"`
}

type conversationRow struct {
	model.Conversation
	SiteName      *string
	CompanyName   string
	LogoListingID *uuid.UUID
	Members       []memberState `gorm:"serializer:json"`
	LastMessageID uuid.UUID
	LastMessage   *messageRow `gorm:"-"`
}

// loadConversations returns the conversations by id, in two statements for any number of them.
func loadConversations(db *gorm.DB, conversationIDs ...uuid.UUID) (map[uuid.UUID]*conversationRow, error) {
	var rows []*conversationRow
	err := db.Raw(`
		SELECT conversations.*, sites.name AS site_name, `+companyNameColumn+`,
			(SELECT id FROM listings WHERE company_id = companies.id AND state = 'approved' AND logo_key IS NOT NULL)
				AS logo_listing_id,
			(
				SELECT jsonb_agg(jsonb_build_object(
					'id', member_id,
					'displayName', (SELECT display_name FROM users WHERE id = member_id),
					'readSequence', read_sequence,
					'unreadCount', unread_count
				))
				FROM list_conversation_members(conversations.id)
				LEFT JOIN inbox_entries ON conversation_id = conversations.id AND user_id = member_id
			) AS members,
			(SELECT id FROM messages WHERE conversation_id = conversations.id ORDER BY sequence DESC LIMIT 1)
				AS last_message_id
		FROM conversations
		LEFT JOIN sites ON sites.id = conversations.site_id
		LEFT JOIN companies ON companies.id = conversations.company_id
		WHERE conversations.id = ANY(?)`, database.Array(conversationIDs)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load %d conversations: %w", len(conversationIDs), err)
	}

	rowsByID := make(map[uuid.UUID]*conversationRow, len(rows))
	lastMessageIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		rowsByID[row.ID] = row
		lastMessageIDs[index] = row.LastMessageID
	}
	var lastMessages []*messageRow
	if err := selectMessages(db).Find(&lastMessages, "id = ANY(?)", database.Array(lastMessageIDs)).Error; err != nil {
		return nil, fmt.Errorf("load last messages of %d conversations: %w", len(rows), err)
	}
	for _, message := range lastMessages {
		rowsByID[message.ConversationID].LastMessage = message
	}
	return rowsByID, nil
}

// toConversation returns the conversation as one user sees it, and false when row is nil or the
// user is not a member.
func (row *conversationRow) toConversation(viewerID uuid.UUID) (api.Conversation, bool) {
	if row == nil {
		return api.Conversation{}, false
	}
	conversation := api.Conversation{
		ID:           row.ID,
		Kind:         row.Kind,
		Title:        row.getTitle(viewerID),
		SiteID:       row.SiteID,
		SiteName:     row.SiteName,
		CompanyID:    row.CompanyID,
		LastSequence: row.LastSequence,
	}
	for _, member := range row.Members {
		conversation.MemberIds = append(conversation.MemberIds, member.ID)
		if member.ID == viewerID {
			conversation.ReadSequence = member.ReadSequence
			conversation.UnreadCount = member.UnreadCount
		}
		if isCounterpart(row.Conversation, viewerID, member.ID) {
			conversation.OthersReadSequence = max(conversation.OthersReadSequence, member.ReadSequence)
		}
	}
	if row.IsCreatedBy(viewerID) {
		conversation.LogoListingID = row.LogoListingID
	}
	if row.LastMessage != nil {
		conversation.LastMessage = new(row.LastMessage.toMessage(viewerID))
	}
	return conversation, slices.Contains(conversation.MemberIds, viewerID)
}

func (row *conversationRow) getTitle(viewerID uuid.UUID) string {
	if row.Kind == api.ConversationKindSite {
		return *row.SiteName
	}
	if row.Kind == api.ConversationKindCompany && row.IsCreatedBy(viewerID) {
		return row.CompanyName
	}
	var names []string
	for _, member := range row.Members {
		if isCounterpart(row.Conversation, viewerID, member.ID) {
			names = append(names, member.DisplayName)
		}
	}
	slices.Sort(names)
	return strings.Join(names, ", ")
}
