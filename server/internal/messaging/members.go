package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// ListMembers returns a page of the members of one of the actor's conversations, by name.
func (s *Service) ListMembers(ctx context.Context, actor model.User, conversationID uuid.UUID, params api.ListConversationMembersParams) (api.ConversationMemberPage, error) {
	db := s.DB.WithContext(ctx)
	request, err := page.Parse[page.NameKey](params.Limit, params.Cursor)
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
	members, nextCursor := page.Trim(request, members, func(member api.ConversationMember) page.NameKey {
		return page.NameKey{Name: member.DisplayName, ID: member.ID}
	})
	return api.ConversationMemberPage{Items: members, NextCursor: nextCursor}, nil
}
