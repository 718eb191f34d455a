package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// GetReport returns a report that the actor manages or received.
func (s *Service) GetReport(ctx context.Context, actor model.User, reportID uuid.UUID) (api.Report, error) {
	db := s.db.WithContext(ctx)
	report, err := access.RequireReport(db, actor, reportID)
	if err != nil {
		return api.Report{}, err
	}
	responses, err := s.buildResponses(db, actor, []model.Report{report})
	if err != nil {
		return api.Report{}, err
	}
	response := responses[0]
	response.Conclusion, response.Photos = report.Conclusion, &report.Photos
	return response, nil
}

// ListReports returns the reports that the actor manages or received, newest first.
func (s *Service) ListReports(ctx context.Context, actor model.User, params api.ListReportsParams) (api.ReportPage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.ReportPage{}, err
	}
	db := s.db.WithContext(ctx)
	grants := db.Table("report_grants").Select("report_id").Order("listed_at DESC, report_id DESC").Limit(request.QueryLimit())
	if params.SiteID != nil {
		if _, err := access.RequireSite(db, actor, *params.SiteID, access.Read); err != nil {
			return api.ReportPage{}, err
		}
		// OFFSET 0 keeps the planner from scanning all the actor's reports in list order.
		grants = grants.Table(`(
			SELECT * FROM report_grants WHERE report_id = ANY(ARRAY(SELECT id FROM reports WHERE site_id = ?)) OFFSET 0
		) AS report_grants`, *params.SiteID)
	}
	if params.Category != nil {
		grants = grants.Where("category = ?", *params.Category)
	}
	if after := request.After; after != nil {
		grants = grants.Where("(listed_at, report_id) < (?, ?)", after.Time, after.ID)
	}

	var reports []model.Report
	err = db.Omit("conclusion", "photos").Order("listed_at DESC, id DESC").Limit(request.QueryLimit()).
		Find(&reports, "id = ANY(ARRAY(?))", access.QueryReportGrants(db, actor, grants).Select("report_id")).Error
	if err != nil {
		return api.ReportPage{}, fmt.Errorf("list reports of user %s: %w", actor.ID, err)
	}
	reports, nextCursor := page.Trim(request, reports, func(report model.Report) page.TimeKey {
		return page.TimeKey{Time: report.ListedAt, ID: report.ID}
	})
	items, err := s.buildResponses(db, actor, reports)
	return api.ReportPage{Items: items, NextCursor: nextCursor}, err
}
