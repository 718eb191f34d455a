package messaging

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// BlockUser stops the messages of another member of one of the actor's conversations from reaching the actor.
func (s *Service) BlockUser(ctx context.Context, actor model.User, input api.BlockInput) error {
	db := s.DB.WithContext(ctx)
	memberIDs, err := access.ListConversationMemberIDs(db, input.ConversationID)
	if err != nil {
		return err
	}
	if !slices.Contains(memberIDs, actor.ID) || !slices.Contains(memberIDs, input.UserID) {
		return apperror.NotFound()
	}
	if input.UserID == actor.ID {
		return apperror.InvalidField("userId", "invalid")
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.UserBlock{BlockerID: actor.ID, BlockedID: input.UserID}).Error
}

// UnblockUser ends a block. The messages that it hid stay hidden.
func (s *Service) UnblockUser(ctx context.Context, actor model.User, userID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).Delete(&model.UserBlock{}, "blocker_id = ? AND blocked_id = ?", actor.ID, userID)
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return apperror.NotFound()
	}
	return deletion.Error
}

// ListBlockedUsers returns a page of the users whom the actor has blocked, latest first.
func (s *Service) ListBlockedUsers(ctx context.Context, actor model.User, params api.ListBlockedUsersParams) (api.BlockedUserPage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.BlockedUserPage{}, err
	}
	query := s.DB.WithContext(ctx).Table("user_blocks").
		Select("users.id, display_name, user_blocks.created_at AS blocked_at").
		Joins("JOIN users ON users.id = blocked_id").
		Where("blocker_id = ? AND deleted_at IS NULL", actor.ID)
	if request.After != nil {
		query = query.Where("(user_blocks.created_at, blocked_id) < (?, ?)", request.After.Time, request.After.ID)
	}
	users := []api.BlockedUser{}
	if err := query.Order("blocked_at DESC, blocked_id DESC").Limit(request.QueryLimit()).Find(&users).Error; err != nil {
		return api.BlockedUserPage{}, fmt.Errorf("list blocks of user %s: %w", actor.ID, err)
	}
	users, nextCursor := page.Trim(request, users, func(user api.BlockedUser) page.TimeKey {
		return page.TimeKey{Time: user.BlockedAt, ID: user.ID}
	})
	return api.BlockedUserPage{Items: users, NextCursor: nextCursor}, nil
}
