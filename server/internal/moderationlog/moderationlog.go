// Package moderationlog records what platform admins do with listings and reported messages.
package moderationlog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// Record stores entry as an action of moderator. A repeated reading of one report is stored once.
func Record(tx *gorm.DB, moderator model.User, entry model.ModerationLogEntry) error {
	// Version 7 ids sort by time, which gives the log its order.
	entry.ID = uuid.Must(uuid.NewV7())
	entry.ModeratorID = &moderator.ID
	entry.ModeratorName = moderator.DisplayName
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&entry).Error; err != nil {
		return fmt.Errorf("log action %s on %s: %w", entry.Action, entry.SubjectID, err)
	}
	return nil
}

// Service reads the log.
type Service struct {
	DB *gorm.DB
}

// ListEntries returns, for a platform admin, a page of the log, newest first.
func (s *Service) ListEntries(ctx context.Context, params api.ListModerationLogParams) (api.ModerationLogPage, error) {
	request, err := page.Parse[uuid.UUID](params.Limit, params.Cursor)
	if err != nil {
		return api.ModerationLogPage{}, err
	}
	query := s.DB.WithContext(ctx).Model(&model.ModerationLogEntry{}).Order("id DESC").Limit(request.QueryLimit())
	if request.After != nil {
		query = query.Where("id < ?", request.After)
	}
	entries := []api.ModerationLogEntry{}
	if err := query.Find(&entries).Error; err != nil {
		return api.ModerationLogPage{}, fmt.Errorf("list moderation log: %w", err)
	}
	entries, nextCursor := page.Trim(request, entries, func(entry api.ModerationLogEntry) uuid.UUID { return entry.ID })
	return api.ModerationLogPage{Items: entries, NextCursor: nextCursor}, nil
}
