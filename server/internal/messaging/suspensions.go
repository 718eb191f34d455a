package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/moderationlog"
	"fulmara/internal/page"
)

// ListSuspensions returns, for a platform admin, a page of the suspended users, latest first.
func (s *Service) ListSuspensions(ctx context.Context, params api.ListSuspensionsParams) (api.SuspensionPage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.SuspensionPage{}, err
	}
	query := s.DB.WithContext(ctx).Table("suspensions").
		Select("users.id, display_name, reason, suspensions.created_at").
		Joins("JOIN users ON users.id = user_id").
		Where("deleted_at IS NULL")
	if request.After != nil {
		query = query.Where("(suspensions.created_at, user_id) < (?, ?)", request.After.Time, request.After.ID)
	}
	suspensions := []api.Suspension{}
	if err := query.Order("suspensions.created_at DESC, user_id DESC").Limit(request.QueryLimit()).Find(&suspensions).Error; err != nil {
		return api.SuspensionPage{}, fmt.Errorf("list suspensions: %w", err)
	}
	suspensions, nextCursor := page.Trim(request, suspensions, func(suspension api.Suspension) page.TimeKey {
		return page.TimeKey{Time: suspension.CreatedAt, ID: suspension.ID}
	})
	return api.SuspensionPage{Items: suspensions, NextCursor: nextCursor}, nil
}

// LiftSuspension lets a user send again, and logs it.
func (s *Service) LiftSuspension(ctx context.Context, moderator model.User, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&model.Suspension{}, "user_id = ?", userID)
		if deletion.Error != nil {
			return fmt.Errorf("lift suspension of user %s: %w", userID, deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return apperror.NotFound()
		}
		user, err := loadUser(tx, userID)
		if err != nil {
			return err
		}
		return moderationlog.Record(tx, moderator, model.ModerationLogEntry{
			Action:      api.ModerationActionSuspensionLifted,
			SubjectID:   userID,
			SubjectName: user.DisplayName,
		})
	})
}

func requireNotSuspended(tx *gorm.DB, user model.User) error {
	var suspensionCount int64
	if err := tx.Model(&model.Suspension{}).Where("user_id = ?", user.ID).Count(&suspensionCount).Error; err != nil {
		return fmt.Errorf("check suspension of user %s: %w", user.ID, err)
	}
	if suspensionCount > 0 {
		return apperror.Forbidden("messaging_suspended")
	}
	return nil
}
