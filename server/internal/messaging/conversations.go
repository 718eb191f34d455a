package messaging

import (
	"context"
	"fmt"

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
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return result, err
	}
	query := selectInbox(db, actor).Select("active_at AS time, conversation_id AS id")
	if request.After != nil {
		query = query.Where("(active_at, conversation_id) < (?, ?)", request.After.Time, request.After.ID)
	}
	var keys []page.TimeKey
	if err := query.Order("active_at DESC, conversation_id DESC").Limit(request.QueryLimit()).Scan(&keys).Error; err != nil {
		return result, fmt.Errorf("list conversations of user %s: %w", actor.ID, err)
	}
	keys, result.NextCursor = page.Trim(request, keys, func(key page.TimeKey) page.TimeKey { return key })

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
