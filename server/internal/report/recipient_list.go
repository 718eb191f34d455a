package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

type recipientRow struct {
	ID          uuid.UUID
	DisplayName string
	Roles       access.Roles `gorm:"serializer:json"`
	IsSelected  bool
}

// ListRecipients returns, by name, the report's recipients and the people who could become one.
func (s *Service) ListRecipients(ctx context.Context, actor model.User, reportID uuid.UUID, params api.ListReportRecipientsParams) (api.ReportRecipientPage, error) {
	request, err := page.Parse[page.NameKey](params.Limit, params.Cursor)
	if err != nil {
		return api.ReportRecipientPage{}, err
	}
	db := s.db.WithContext(ctx)
	report, err := access.RequireManagedReport(db, actor, reportID)
	if err != nil {
		return api.ReportRecipientPage{}, err
	}
	query := queryCandidates(db, actor, report).Order("display_name, id").Limit(request.QueryLimit())
	if after := request.After; after != nil {
		query = query.Where("(display_name, id) > (?, ?)", after.Name, after.ID)
	}
	var rows []recipientRow
	if err := query.Find(&rows).Error; err != nil {
		return api.ReportRecipientPage{}, fmt.Errorf("list recipients of report %s: %w", reportID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row recipientRow) page.NameKey {
		return page.NameKey{Name: row.DisplayName, ID: row.ID}
	})
	items := make([]api.ReportRecipient, len(rows))
	for index, row := range rows {
		items[index] = api.ReportRecipient{UserID: row.ID, DisplayName: row.DisplayName, IsSelected: row.IsSelected}
		if len(row.Roles) > 0 {
			items[index].SiteRole = new(row.Roles.Highest())
		}
	}
	return api.ReportRecipientPage{Items: items, NextCursor: nextCursor}, nil
}

// queryCandidates names the site's members only while the actor can read the site.
func queryCandidates(db *gorm.DB, actor model.User, report model.Report) *gorm.DB {
	isDraft := report.State == api.ReportStateDraft
	sharedReportID := &report.ID
	if isDraft {
		sharedReportID = report.PreviousID
	}
	members := db.Table("site_access").Select("user_id, role, role = 'customer' AND ?", isDraft).
		Where("site_id = ?", report.SiteID).Scopes(access.ScopeToSitesPerRow(actor, "site_access.site_id"))
	return db.Table("users").
		Select("id, display_name, jsonb_agg(site_role) FILTER (WHERE site_role IS NOT NULL) AS roles, bool_or(is_selected) AS is_selected").
		Joins(`JOIN (
			(?)
			UNION ALL SELECT id, NULL, ? FROM users WHERE administered_company_id = ?
			UNION ALL SELECT user_id, NULL, true FROM report_recipients WHERE report_id = ?
		) AS candidates (id, site_role, is_selected) USING (id)`, members, isDraft, report.CompanyID, sharedReportID).
		Where("id <> ? AND deleted_at IS NULL", actor.ID).
		Group("id")
}
