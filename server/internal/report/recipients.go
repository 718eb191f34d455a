package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/email"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/notice"
	"fulmara/internal/outbox"
	"fulmara/internal/push"
	"fulmara/internal/reportpdf"
	"fulmara/internal/reportsharing"
)

// SetRecipients replaces the recipients of a published report. It works on any plan, so that a
// downgrade never prevents withdrawing access.
func (s *Service) SetRecipients(ctx context.Context, actor model.User, reportID uuid.UUID, userIDs []uuid.UUID) (api.Report, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		report, err := access.LockManagedReport(tx, actor, reportID)
		if err != nil {
			return err
		}
		if report.State != api.ReportStatePublished {
			return apperror.Conflict("report_not_published")
		}
		if err := requireUsers(tx, userIDs); err != nil {
			return err
		}
		if err := reportsharing.PublishChange(tx, reportID); err != nil {
			return err
		}
		err = tx.Delete(&model.ReportRecipient{}, "report_id = ? AND user_id <> ALL(?)", reportID, database.Array(userIDs)).Error
		if err != nil {
			return fmt.Errorf("remove recipients of report %s: %w", reportID, err)
		}
		return s.addRecipients(tx, actor, report, userIDs)
	})
	if err != nil {
		return api.Report{}, err
	}
	return s.GetReport(ctx, actor, reportID)
}

func requireUsers(tx *gorm.DB, userIDs []uuid.UUID) error {
	var unknownIDs []uuid.UUID
	err := tx.Raw("SELECT id FROM unnest(?::uuid[]) AS requested (id) WHERE NOT EXISTS (SELECT FROM users WHERE id = requested.id)",
		database.Array(userIDs)).Scan(&unknownIDs).Error
	if err != nil {
		return fmt.Errorf("find unknown users among %d: %w", len(userIDs), err)
	}
	if len(unknownIDs) > 0 {
		return apperror.NotFound()
	}
	return nil
}

// addRecipients notifies each new recipient, unless they have blocked the actor.
func (s *Service) addRecipients(tx *gorm.DB, actor model.User, report model.Report, userIDs []uuid.UUID) error {
	addedIDs, err := reportsharing.AddRecipients(tx, report, userIDs)
	if err != nil {
		return err
	}
	var recipients []model.User
	err = tx.Find(&recipients, "id = ANY(?) AND NOT EXISTS (SELECT FROM user_blocks WHERE blocker_id = users.id AND blocked_id = ?)",
		database.Array(addedIDs), actor.ID).Error
	if err != nil {
		return fmt.Errorf("load new recipients of report %s: %w", report.ID, err)
	}
	messages, notifications := make([]email.Message, len(recipients)), make([]push.Notification, len(recipients))
	for index, recipient := range recipients {
		messages[index], notifications[index] = composeNotifications(recipient, report)
	}
	if err := outbox.EnqueueEmails(tx, s.clock.Now(), messages...); err != nil {
		return err
	}
	return outbox.EnqueuePushes(tx, s.clock.Now(), notifications...)
}

func composeNotifications(recipient model.User, report model.Report) (email.Message, push.Notification) {
	link := "fulmara://reports/" + report.ID.String()
	noticeName := "report_shared"
	if report.Revision > 1 {
		noticeName = "report_revised"
	}
	message := notice.Compose(recipient, noticeName, locale.Params{"Company": report.IssuerName, "Site": report.SiteName})
	message.Items = []email.Item{{Title: report.Title, Detail: reportpdf.FormatReference(recipient.Language, report)}}
	message.Action = &email.Link{Label: locale.Translate(recipient.Language, "report.open", nil), URL: link}
	return message, push.Notification{UserID: recipient.ID, Message: api.PushMessage{
		ID: "report:" + report.ID.String(), Category: api.PushCategoryMessage, Title: report.Title, Body: message.Subject, Link: link,
	}}
}
