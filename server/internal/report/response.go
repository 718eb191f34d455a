package report

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/pdf"
)

// buildResponses converts reports and adds the recipients and next revisions that the actor may know of.
func (s *Service) buildResponses(db *gorm.DB, actor model.User, reports []model.Report) ([]api.Report, error) {
	responses := make([]api.Report, len(reports))
	responseByID := make(map[uuid.UUID]*api.Report, len(reports))
	for index, report := range reports {
		responses[index] = s.convertReport(actor, report)
		responseByID[report.ID] = &responses[index]
	}
	reportIDs := database.Column(reports, func(report model.Report) uuid.UUID { return report.ID })

	var recipients []model.ReportRecipient
	if err := db.Order("user_id").Find(&recipients, "report_id = ANY(?)", reportIDs).Error; err != nil {
		return nil, fmt.Errorf("load recipients of %d reports: %w", len(reports), err)
	}
	for _, recipient := range recipients {
		if response := responseByID[recipient.ReportID]; response.CanManage || recipient.UserID == actor.ID {
			response.SharedWith = append(response.SharedWith, recipient.UserID)
		}
	}

	var revisions []model.Report
	err := db.Select("id", "previous_id").Scopes(access.ScopeToReports(actor)).Find(&revisions, "previous_id = ANY(?)", reportIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load next revisions of %d reports: %w", len(reports), err)
	}
	for _, revision := range revisions {
		responseByID[*revision.PreviousID].NextID = &revision.ID
	}
	return responses, nil
}

func (s *Service) convertReport(actor model.User, report model.Report) api.Report {
	return api.Report{
		ID:              report.ID,
		Version:         report.Version,
		SiteID:          report.SiteID,
		SourceID:        report.SourceID,
		Kind:            report.Kind,
		State:           report.State,
		Title:           report.Title,
		SiteName:        report.SiteName,
		IssuerName:      report.IssuerName,
		AuthorID:        report.AuthorID,
		AuthorName:      report.AuthorName,
		Language:        report.Language,
		Number:          report.Number,
		Revision:        report.Revision,
		PreviousID:      report.PreviousID,
		FileName:        buildFileName(report),
		PdfURL:          fmt.Sprintf("%s/reports/%s/pdf", s.publicURL, report.ID),
		Sha256:          report.SHA256,
		SizeBytes:       report.SizeBytes,
		VerificationURL: s.buildVerificationURL(report),
		SharedWith:      []uuid.UUID{},
		CanManage:       access.CanManageReport(actor, report),
		CreatedAt:       report.CreatedAt,
		PublishedAt:     report.PublishedAt,
		PublishedOn:     api.NewOptionalDate(report.PublishedOn),
		SupersededAt:    report.SupersededAt,
	}
}

func (s *Service) buildVerificationURL(report model.Report) *string {
	if report.VerificationCode == nil {
		return nil
	}
	return new(s.publicURL + "/verify/" + *report.VerificationCode)
}

func buildFileName(report model.Report) string {
	if report.State == api.ReportStateDraft {
		return pdf.BuildFileName(locale.Translate(report.Language, "pdf.draft", nil), report.SiteName)
	}
	return pdf.BuildFileName(*report.Number, fmt.Sprintf("r%d", report.Revision), report.SiteName)
}
