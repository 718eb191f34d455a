package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/coverage"
	"fulmara/internal/database"
	"fulmara/internal/datecheck"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
	"fulmara/internal/reportpdf"
	"fulmara/internal/schedule"
)

// ExportLogbook renders the history of a site that the actor can read, on any plan.
func (s *Service) ExportLogbook(ctx context.Context, actor model.User, siteID uuid.UUID, params api.DownloadLogbookParams) (pdf.File, error) {
	db := s.db.WithContext(ctx)
	site, err := access.RequireSite(db, actor, siteID, access.Read)
	if err != nil {
		return pdf.File{}, err
	}
	logbook := reportpdf.Logbook{
		Language:     optional.GetOr(params.Language, actor.Language),
		ExporterName: actor.DisplayName,
		ExportedAt:   s.clock.Now(),
	}
	if logbook.Period, err = resolvePeriod(params, site.TimeZone, logbook.ExportedAt); err != nil {
		return pdf.File{}, err
	}

	fileName := pdf.BuildFileName(locale.Translate(logbook.Language, "pdf.logbook.title", nil), site.Name)
	return s.renderFile(ctx, fileName, func() (content []byte, err error) {
		if logbook.Site, err = attachCustomer(db, site); err != nil {
			return nil, err
		}
		if logbook.CompanyName, err = loadCompanyName(db, site); err != nil {
			return nil, err
		}
		if logbook.Maintenance, err = loadMaintenanceHistory(db, siteID, logbook.Period); err != nil {
			return nil, err
		}
		if logbook.Lightning, err = loadLightningHistory(db, site, logbook.Period); err != nil {
			return nil, err
		}
		return reportpdf.RenderLogbook(logbook)
	})
}

// resolvePeriod ends a period at now at the latest, so that a logbook never vouches for the future.
func resolvePeriod(params api.DownloadLogbookParams, timeZone string, now time.Time) (reportpdf.Period, error) {
	firstDay, lastDay, today := params.From.Time, params.To.Time, schedule.GetToday(now, timeZone)
	if err := datecheck.RequirePastDate("from", firstDay, today); err != nil {
		return reportpdf.Period{}, err
	}
	if lastDay.Before(firstDay) {
		return reportpdf.Period{}, apperror.InvalidField("to", "before_period_start")
	}
	period := reportpdf.Period{FirstDay: firstDay, LastDay: today, StartedAt: schedule.GetStartOfDay(firstDay, timeZone), EndedAt: now}
	if lastDay.Before(today) {
		period.LastDay, period.EndedAt = lastDay, schedule.GetStartOfDay(lastDay.AddDate(0, 0, 1), timeZone)
	}
	return period, nil
}

// loadCompanyName returns "" for a site without a managing company.
func loadCompanyName(db *gorm.DB, site model.Site) (string, error) {
	if site.CompanyID == nil {
		return "", nil
	}
	var company model.Company
	if err := db.Select("name").Take(&company, "id = ?", *site.CompanyID).Error; err != nil {
		return "", fmt.Errorf("load company of site %s: %w", site.ID, err)
	}
	return company.Name, nil
}

func loadMaintenanceHistory(db *gorm.DB, siteID uuid.UUID, period reportpdf.Period) (history reportpdf.MaintenanceHistory, err error) {
	if history.Installations, err = loadInstallations(db, siteID); err != nil {
		return history, err
	}
	firstDay, lastDay := period.FirstDay.Format(time.DateOnly), period.LastDay.Format(time.DateOnly)
	err = db.Order("date, finished_at, id").
		Find(&history.Inspections, "site_id = ? AND state = ? AND date BETWEEN ? AND ?", siteID, api.InspectionStateFinal, firstDay, lastDay).Error
	if err != nil {
		return history, fmt.Errorf("load inspections of site %s: %w", siteID, err)
	}
	err = db.Order("opened_on, created_at, due_on, item_key, note, id").
		Find(&history.Defects, "site_id = ? AND opened_on <= ? AND (fixed_on IS NULL OR fixed_on >= ?)", siteID, lastDay, firstDay).Error
	if err != nil {
		return history, fmt.Errorf("load defects of site %s: %w", siteID, err)
	}
	installationIDs := database.Column(history.Installations, func(installation model.Installation) uuid.UUID { return installation.ID })
	err = db.Order("read_at, value").
		Find(&history.CounterReadings, "installation_id = ANY(?) AND read_at >= ? AND read_at < ?", installationIDs, period.StartedAt, period.EndedAt).Error
	if err != nil {
		return history, fmt.Errorf("load counter readings of site %s: %w", siteID, err)
	}
	return history, nil
}

func loadLightningHistory(db *gorm.DB, site model.Site, period reportpdf.Period) (history reportpdf.LightningHistory, err error) {
	err = db.Order("day, source").Find(&history.StrikeDays, "site_id = ? AND day BETWEEN ? AND ? AND NOT is_simulated",
		site.ID, period.FirstDay.Format(time.DateOnly), period.LastDay.Format(time.DateOnly)).Error
	if err != nil {
		return history, fmt.Errorf("load strike days of site %s: %w", site.ID, err)
	}
	if history.Sources, err = coverage.LoadLightningSources(db); err != nil {
		return history, err
	}
	history.Gaps, err = coverage.ListGaps(db, site, period.StartedAt, period.EndedAt)
	return history, err
}
