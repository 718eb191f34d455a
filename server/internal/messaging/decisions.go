package messaging

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/optional"
)

// DecideMessageReport closes a report. Upholding it removes the message and suspends its sender.
func (s *Service) DecideMessageReport(ctx context.Context, moderator model.User, reportID uuid.UUID, input api.MessageReportDecisionInput) error {
	reason := strings.TrimSpace(optional.GetOr(input.Reason, ""))
	isUpheld := input.Decision == api.MessageReportDecisionUphold
	if isUpheld && reason == "" {
		return apperror.InvalidField("reason", "required")
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// One decision can close several reports, so moderators decide one at a time.
		if err := database.Lock(tx, "message-report-decisions"); err != nil {
			return err
		}
		report, err := loadOpenReport(tx, reportID)
		if err != nil {
			return err
		}
		if isUpheld {
			return s.upholdReport(tx, moderator, report, reason)
		}
		return dismissReport(tx, moderator, report, reason)
	})
}

func dismissReport(tx *gorm.DB, moderator model.User, report messageReportRow, reason string) error {
	if err := tx.Model(&report.MessageReport).Update("state", model.MessageReportDismissed).Error; err != nil {
		return fmt.Errorf("dismiss message report %s: %w", report.ID, err)
	}
	return report.logAction(tx, moderator, api.ModerationActionReportDismissed, reason)
}

func (s *Service) upholdReport(tx *gorm.DB, moderator model.User, report messageReportRow, reason string) error {
	err := tx.Model(&model.MessageReport{}).
		Where("message_id = ? AND state = ?", report.MessageID, model.MessageReportOpen).
		Update("state", model.MessageReportUpheld).Error
	if err != nil {
		return fmt.Errorf("uphold reports of message %s: %w", report.MessageID, err)
	}
	if err := s.removeMessage(tx, report.MessageID); err != nil {
		return fmt.Errorf("remove message %s: %w", report.MessageID, err)
	}
	err = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Suspension{UserID: report.SenderID, Reason: reason}).Error
	if err != nil {
		return fmt.Errorf("suspend user %s: %w", report.SenderID, err)
	}
	return report.logAction(tx, moderator, api.ModerationActionReportUpheld, reason)
}

// removeMessage erases the content and keeps the row, so that the thread shows the removal.
func (s *Service) removeMessage(tx *gorm.DB, messageID uuid.UUID) error {
	var message model.Message
	err := tx.Raw("UPDATE messages SET body = '', report_id = NULL, quote_request = NULL, removed_at = ? WHERE id = ? RETURNING *",
		s.Clock.Now(), messageID).Scan(&message).Error
	if err != nil {
		return err
	}
	if err := tx.Delete(&model.MessagePhoto{}, "message_id = ?", messageID).Error; err != nil {
		return err
	}
	memberIDs, err := access.ListConversationMemberIDs(tx, message.ConversationID)
	if err != nil {
		return err
	}
	return publishMessage(tx, MessageRemoved, message, memberIDs)
}
