package messaging

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/reportsharing"
)

// shareReport makes the users recipients of a published report that the sender wrote.
func shareReport(tx *gorm.DB, sender model.User, reportID uuid.UUID, recipientIDs []uuid.UUID) error {
	report, err := access.RequireReport(tx, sender, reportID)
	if err != nil {
		return err
	}
	if !access.CanManageReport(sender, report) {
		return apperror.Forbidden("attached_report_not_authored")
	}
	if report.State != api.ReportStatePublished {
		return apperror.Conflict("report_not_published")
	}
	_, err = reportsharing.AddRecipients(tx, report, recipientIDs)
	return err
}

// buildQuoteRequest copies the summary of the site, if input names one, into the request.
func buildQuoteRequest(tx *gorm.DB, sender model.User, conversation model.Conversation, input api.QuoteRequestInput) (*api.QuoteRequest, error) {
	if conversation.Kind != api.ConversationKindCompany || !conversation.IsCreatedBy(sender.ID) {
		return nil, apperror.Invalid("quote_request_needs_company")
	}
	if input.SiteID == nil {
		return &api.QuoteRequest{Skill: input.Skill}, nil
	}
	if _, err := access.RequireSite(tx, sender, *input.SiteID, access.Edit); err != nil {
		return nil, err
	}
	var summary api.QuoteSiteSummary
	err := tx.Raw(`
		SELECT id, name, address, height_m,
			(SELECT count(*) FROM installations WHERE site_id = sites.id) AS installation_count,
			(SELECT count(*) FROM defects WHERE site_id = sites.id AND state = 'open') AS open_defect_count
		FROM sites WHERE id = ?`, input.SiteID).Scan(&summary).Error
	if err != nil {
		return nil, fmt.Errorf("summarize site %s: %w", input.SiteID, err)
	}
	return &api.QuoteRequest{Skill: input.Skill, Site: &summary}, nil
}
