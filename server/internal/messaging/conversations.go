package messaging

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// A badge shows "99+" from here on, so counting further would only take time.
const maxTotalUnreadCount = 100

type timeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// GetConversation returns one of the actor's conversations.
func (s *Service) GetConversation(ctx context.Context, actor model.User, conversationID uuid.UUID) (api.Conversation, error) {
	rowsByID, err := loadConversations(s.DB.WithContext(ctx), conversationID)
	if err != nil {
		return api.Conversation{}, err
	}
	conversation, isMember := rowsByID[conversationID].toConversation(actor.ID)
	if !isMember {
		return api.Conversation{}, apperror.NotFound()
	}
	return conversation, nil
}

// ListConversations returns a page of the actor's conversations, most recently active first.
func (s *Service) ListConversations(ctx context.Context, actor model.User, params api.ListConversationsParams) (api.ConversationPage, error) {
	db := s.DB.WithContext(ctx)
	result := api.ConversationPage{Items: []api.Conversation{}}
	request, err := page.Parse[timeKey](params.Limit, params.Cursor)
	if err != nil {
		return result, err
	}
	query := selectInbox(db, actor).Select("active_at AS time, conversation_id AS id")
	if request.After != nil {
		query = query.Where("(active_at, conversation_id) < (?, ?)", request.After.Time, request.After.ID)
	}
	var keys []timeKey
	if err := query.Order("active_at DESC, conversation_id DESC").Limit(request.QueryLimit()).Scan(&keys).Error; err != nil {
		return result, fmt.Errorf("list conversations of user %s: %w", actor.ID, err)
	}
	keys, result.NextCursor = page.Trim(request, keys, func(key timeKey) timeKey { return key })

	conversationIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		conversationIDs[index] = key.ID
	}
	rowsByID, err := loadConversations(db, conversationIDs...)
	if err != nil {
		return result, err
	}
	for _, conversationID := range conversationIDs {
		if conversation, isMember := rowsByID[conversationID].toConversation(actor.ID); isMember {
			result.Items = append(result.Items, conversation)
		}
	}
	result.UnreadCount, err = countUnreadMessages(db, actor)
	return result, err
}

// ListMembers returns a page of the members of one of the actor's conversations, by name.
func (s *Service) ListMembers(ctx context.Context, actor model.User, conversationID uuid.UUID, params api.ListConversationMembersParams) (api.ConversationMemberPage, error) {
	type nameKey struct {
		Name string
		ID   uuid.UUID
	}
	db := s.DB.WithContext(ctx)
	request, err := page.Parse[nameKey](params.Limit, params.Cursor)
	if err != nil {
		return api.ConversationMemberPage{}, err
	}
	if _, err := access.RequireConversation(db, actor, conversationID); err != nil {
		return api.ConversationMemberPage{}, err
	}
	query := db.Table("users").
		Select("users.id, display_name, blocked_id IS NOT NULL AS is_blocked, "+companyNameColumn).
		Joins("LEFT JOIN companies ON companies.id = users.company_id").
		Joins("LEFT JOIN user_blocks ON blocker_id = ? AND blocked_id = users.id", actor.ID).
		Where("users.id IN (SELECT list_conversation_members(?))", conversationID)
	if request.After != nil {
		query = query.Where("(display_name, users.id) > (?, ?)", request.After.Name, request.After.ID)
	}
	members := []api.ConversationMember{}
	if err := query.Order("display_name, users.id").Limit(request.QueryLimit()).Find(&members).Error; err != nil {
		return api.ConversationMemberPage{}, fmt.Errorf("list members of conversation %s: %w", conversationID, err)
	}
	members, nextCursor := page.Trim(request, members, func(member api.ConversationMember) nameKey {
		return nameKey{member.DisplayName, member.ID}
	})
	return api.ConversationMemberPage{Items: members, NextCursor: nextCursor}, nil
}

// ListMessages returns a page of the messages of one of the actor's conversations, newest first.
func (s *Service) ListMessages(ctx context.Context, actor model.User, conversationID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	db := s.DB.WithContext(ctx)
	request, err := page.Parse[int32](params.Limit, params.Cursor)
	if err != nil {
		return api.MessagePage{}, err
	}
	if _, err := access.RequireConversation(db, actor, conversationID); err != nil {
		return api.MessagePage{}, err
	}
	query := selectMessages(db).Where("conversation_id = ?", conversationID)
	if request.After != nil {
		query = query.Where("sequence < ?", *request.After)
	}
	var rows []messageRow
	if err := query.Order("sequence DESC").Limit(request.QueryLimit()).Find(&rows).Error; err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages of conversation %s: %w", conversationID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row messageRow) int32 {
		return int32(row.Sequence) //nolint:gosec // The column has 32 bits.
	})
	return api.MessagePage{Items: toMessages(rows, actor.ID), NextCursor: nextCursor}, nil
}

func selectInbox(db *gorm.DB, actor model.User) *gorm.DB {
	return db.Table("inbox_entries").
		Where("user_id = ?", actor.ID).
		Scopes(access.ScopeToConversations(actor, "inbox_entries.conversation_id"))
}

func countUnreadMessages(db *gorm.DB, actor model.User) (int, error) {
	unreadEntries := selectInbox(db, actor).Select("unread_count").Where("unread_count > 0").Limit(maxTotalUnreadCount)
	var unreadCount int
	if err := db.Raw("SELECT COALESCE(sum(unread_count), 0) FROM (?) AS unread", unreadEntries).Scan(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread messages of user %s: %w", actor.ID, err)
	}
	return min(unreadCount, maxTotalUnreadCount), nil
}
