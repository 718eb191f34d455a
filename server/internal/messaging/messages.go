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
