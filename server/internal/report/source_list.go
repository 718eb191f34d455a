package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/page"
	"fulmara/internal/reportpdf"
	"fulmara/internal/schedule"
)

type sourceRow struct {
	ID         uuid.UUID
	SiteID     uuid.UUID
	Kind       api.ReportKind
	Name       *string
	AuthorName string
	ListedAt   time.Time
	// InspectedOn and InstallationType are nil for a study.
	InspectedOn      *time.Time
	InstallationType *api.InstallationType
}

func querySources(db *gorm.DB) *gorm.DB {
	return db.Table("(?) AS sources", gorm.Expr(`
		SELECT id, site_id, kind, name, author_name, created_at AS listed_at, NULL AS inspected_on, NULL AS installation_type
		FROM studies
		UNION ALL
		SELECT inspections.id, inspections.site_id, 'inspection', name, author_name, finished_at, date, type
		FROM inspections JOIN installations ON installations.id = installation_id
		WHERE state = 'final'`))
}

// ListSources returns the studies and final inspections of a site, newest first.
func (s *Service) ListSources(ctx context.Context, actor model.User, params api.ListReportSourcesParams) (api.ReportSourcePage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.ReportSourcePage{}, err
	}
	db := s.db.WithContext(ctx)
	site, err := access.RequireSite(db, actor, params.SiteID, access.Work)
	if err != nil {
		return api.ReportSourcePage{}, err
	}
	query := querySources(db).Where("site_id = ?", site.ID).Order("listed_at DESC, id DESC").Limit(request.QueryLimit())
	if after := request.After; after != nil {
		query = query.Where("(listed_at, id) < (?, ?)", after.Time, after.ID)
	}
	var rows []sourceRow
	if err := query.Find(&rows).Error; err != nil {
		return api.ReportSourcePage{}, fmt.Errorf("list report sources of site %s: %w", site.ID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row sourceRow) page.TimeKey {
		return page.TimeKey{Time: row.ListedAt, ID: row.ID}
	})
	items := make([]api.ReportSource, len(rows))
	for index, row := range rows {
		items[index] = convertSource(row, site, actor.Language)
	}
	return api.ReportSourcePage{Items: items, NextCursor: nextCursor}, nil
}

// GetSource returns one source with the photos that a report can take from it.
func (s *Service) GetSource(ctx context.Context, actor model.User, sourceID uuid.UUID) (api.ReportSourceDetail, error) {
	db := s.db.WithContext(ctx)
	var row sourceRow
	if err := querySources(db).Take(&row, "id = ?", sourceID).Error; err != nil {
		return api.ReportSourceDetail{}, fmt.Errorf("load report source %s: %w", sourceID, err)
	}
	site, err := access.RequireSite(db, actor, row.SiteID, access.Work)
	if err != nil {
		return api.ReportSourceDetail{}, err
	}
	source, err := loadSource(db, site, sourceID)
	if err != nil {
		return api.ReportSourceDetail{}, err
	}
	photos, err := listSourcePhotos(db, site.ID, source, actor.Language)
	return api.ReportSourceDetail{Source: convertSource(row, site, actor.Language), Photos: photos}, err
}

func convertSource(row sourceRow, site model.Site, language api.Language) api.ReportSource {
	name := optional.GetOr(row.Name, "")
	if row.InstallationType != nil {
		name = reportpdf.GetInstallationName(language, model.Installation{Name: row.Name, Type: *row.InstallationType})
	}
	return api.ReportSource{
		ID:         row.ID,
		Kind:       row.Kind,
		Title:      reportpdf.BuildTitle(language, row.Kind, name),
		Date:       api.Date{Time: optional.GetOr(row.InspectedOn, schedule.GetToday(row.ListedAt, site.TimeZone))},
		AuthorName: row.AuthorName,
	}
}
