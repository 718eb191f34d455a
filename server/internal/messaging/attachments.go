package messaging

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

// shareReport makes the users recipients of a published report that the sender wrote.
func shareReport(tx *gorm.DB, sender model.User, reportID uuid.UUID, recipientIDs []uuid.UUID) error {
	var report struct{ State string }
	if err := tx.Table("reports").Select("state").Take(&report, "id = ? AND author_id = ?", reportID, sender.ID).Error; err != nil {
		return fmt.Errorf("load report %s: %w", reportID, err)
	}
	if report.State != "published" {
		return apperror.Invalid("attached_report_not_published")
	}
	return tx.Exec("INSERT INTO report_recipients (report_id, user_id) SELECT ?, unnest(?::uuid[]) ON CONFLICT DO NOTHING",
		reportID, database.Array(recipientIDs)).Error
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
