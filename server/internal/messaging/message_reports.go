package messaging

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/moderationlog"
	"fulmara/internal/optional"
	"fulmara/internal/page"
	"fulmara/internal/ratelimit"
)

// contextMessageCount is how many messages a moderator can read on each side of a reported one.
const contextMessageCount = 3

var reportRule = ratelimit.Rule{Name: "report_message", MaxCount: 30, Window: time.Hour}

type messageReportRow struct {
	model.MessageReport
	ConversationID uuid.UUID
	ReporterName   string
	SenderName     string
}

// ReportMessage files a report, which silences the sender toward the actor until a moderator decides.
func (s *Service) ReportMessage(ctx context.Context, actor model.User, messageID uuid.UUID, input api.MessageReportInput) error {
	if err := s.Limiter.ConsumeAttempt(ctx, reportRule, actor.ID.String()); err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	message, err := loadMessage(db, messageID)
	if err != nil {
		return err
	}
	conversation, err := access.RequireConversation(db, actor, message.ConversationID)
	if err != nil {
		return err
	}
	if message.getState(actor.ID) != api.MessageStateVisible {
		return apperror.NotFound()
	}
	if message.SenderID == actor.ID {
		return apperror.Invalid("own_message_reported")
	}
	report := model.MessageReport{
		ID:           uuid.New(),
		MessageID:    messageID,
		ReporterID:   actor.ID,
		SenderID:     message.SenderID,
		Reason:       input.Reason,
		Comment:      strings.TrimSpace(optional.GetOr(input.Comment, "")),
		State:        model.MessageReportOpen,
		ContextStart: message.Sequence - contextMessageCount,
		ContextEnd:   min(message.Sequence+contextMessageCount, conversation.LastSequence),
	}
	// A repeat updates the report while it is open.
	insertion := db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "message_id"}, {Name: "reporter_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"reason", "comment"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("message_reports.state = 'open'")}},
	}).Create(&report)
	if insertion.Error == nil && insertion.RowsAffected == 0 {
		return apperror.Conflict("message_report_decided")
	}
	return insertion.Error
}

// ListMessageReports returns, for a platform admin, a page of the open reports, oldest first.
func (s *Service) ListMessageReports(ctx context.Context, params api.ListMessageReportsParams) (api.MessageReportPage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.MessageReportPage{}, err
	}
	query := selectOpenReports(s.DB.WithContext(ctx))
	if request.After != nil {
		query = query.Where("(report.created_at, report.id) > (?, ?)", request.After.Time, request.After.ID)
	}
	var rows []messageReportRow
	if err := query.Order("report.created_at, report.id").Limit(request.QueryLimit()).Find(&rows).Error; err != nil {
		return api.MessageReportPage{}, fmt.Errorf("list open message reports: %w", err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row messageReportRow) page.TimeKey {
		return page.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	reports := make([]api.MessageReport, len(rows))
	for index, row := range rows {
		reports[index] = row.toMessageReport()
	}
	return api.MessageReportPage{Items: reports, NextCursor: nextCursor}, nil
}

// ReadMessageReport returns an open report with the messages around it, and logs that the moderator read them.
func (s *Service) ReadMessageReport(ctx context.Context, moderator model.User, reportID uuid.UUID) (api.MessageReportDetail, error) {
	db := s.DB.WithContext(ctx)
	report, err := loadOpenReport(db, reportID)
	if err != nil {
		return api.MessageReportDetail{}, err
	}
	if err := report.logAction(db, moderator, api.ModerationActionReportRead, ""); err != nil {
		return api.MessageReportDetail{}, err
	}
	var rows []messageRow
	err = selectMessages(db).
		Where("conversation_id = ? AND sequence BETWEEN ? AND ?", report.ConversationID, report.ContextStart, report.ContextEnd).
		Order("sequence").Find(&rows).Error
	if err != nil {
		return api.MessageReportDetail{}, fmt.Errorf("load context of message report %s: %w", reportID, err)
	}
	return api.MessageReportDetail{Report: report.toMessageReport(), Messages: toMessages(rows, report.ReporterID)}, nil
}

// isInReportedContext reports whether ReadMessageReport shows the message for some report.
func isInReportedContext(db *gorm.DB, message messageRow) (bool, error) {
	var reports []messageReportRow
	err := selectOpenReports(db).
		Where("conversation_id = ? AND ? BETWEEN context_start AND context_end", message.ConversationID, message.Sequence).
		Find(&reports).Error
	if err != nil {
		return false, fmt.Errorf("list reports around message %s: %w", message.ID, err)
	}
	return slices.ContainsFunc(reports, func(report messageReportRow) bool {
		return message.getState(report.ReporterID) == api.MessageStateVisible
	}), nil
}

func selectOpenReports(db *gorm.DB) *gorm.DB {
	return db.Table("message_reports AS report").
		Select("report.*, conversation_id, reporter.display_name AS reporter_name, sender.display_name AS sender_name").
		Joins("JOIN messages ON messages.id = report.message_id").
		Joins("JOIN users AS reporter ON reporter.id = report.reporter_id").
		Joins("JOIN users AS sender ON sender.id = report.sender_id").
		Where("report.state = 'open'")
}

func loadOpenReport(db *gorm.DB, reportID uuid.UUID) (messageReportRow, error) {
	var row messageReportRow
	if err := selectOpenReports(db).Take(&row, "report.id = ?", reportID).Error; err != nil {
		return row, fmt.Errorf("load open message report %s: %w", reportID, err)
	}
	return row, nil
}

func (row messageReportRow) toMessageReport() api.MessageReport {
	return api.MessageReport{
		ID:           row.ID,
		MessageID:    row.MessageID,
		ReporterName: row.ReporterName,
		SenderName:   row.SenderName,
		Reason:       row.Reason,
		Comment:      row.Comment,
		CreatedAt:    row.CreatedAt,
	}
}

func (row messageReportRow) logAction(tx *gorm.DB, moderator model.User, action api.ModerationAction, reason string) error {
	return moderationlog.Record(tx, moderator, model.ModerationLogEntry{
		Action:      action,
		SubjectID:   row.ID,
		SubjectName: row.SenderName,
		Reason:      reason,
	})
}
