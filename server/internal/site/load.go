package site

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/coverage"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// siteRow is a site with the facts from which its status follows.
type siteRow struct {
	model.Site
	OwnerName            *string
	CompanyName          *string
	InstallationCount    int
	NeverInspectedCount  int
	LastInspectionOn     *time.Time
	NextInspectionOn     *time.Time
	StrikeDueOn          *time.Time
	OpenDefectCount      int
	HasSensorFault       bool
	HasUnreadStrikeAlert bool
}

const siteRowsQuery = `
	SELECT sites.*, installed.*,
		(SELECT display_name FROM users WHERE id = sites.owner_id) AS owner_name,
		(SELECT name FROM companies WHERE id = sites.company_id) AS company_name,
		(SELECT count(*) FROM defects WHERE site_id = sites.id AND state = 'open') AS open_defect_count,
		EXISTS (
			SELECT FROM sensors WHERE site_id = sites.id AND fault_since IS NOT NULL AND revoked_at IS NULL
		) AS has_sensor_fault,
		EXISTS (
			SELECT FROM alerts
			WHERE site_id = sites.id AND user_id = ? AND kind = 'strike' AND read_at IS NULL AND created_at > ?
		) AS has_unread_strike_alert
	FROM sites, LATERAL (
		SELECT count(*) AS installation_count,
			count(*) FILTER (WHERE last_inspection_on IS NULL) AS never_inspected_count,
			max(last_inspection_on) AS last_inspection_on,
			min(next_inspection_on) AS next_inspection_on,
			min(strike_due_on) AS strike_due_on
		FROM installations WHERE site_id = sites.id
	) AS installed
	WHERE sites.id = ANY(?)
	ORDER BY sites.id`

// loadSites returns those of the sites that the actor can read, in a constant number of statements.
func loadSites(db *gorm.DB, actor model.User, siteIDs []uuid.UUID, now time.Time) ([]api.Site, error) {
	rolesBySite, err := access.LoadRoles(db, actor, siteIDs...)
	if err != nil {
		return nil, err
	}
	var rows []siteRow
	err = db.Raw(siteRowsQuery, actor.ID, now.Add(-alertStatusDuration), database.Array(siteIDs)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load %d sites: %w", len(siteIDs), err)
	}
	isReadOnly, err := plan.FindReadOnlySites(db, siteIDs...)
	if err != nil {
		return nil, err
	}
	sources, err := coverage.LoadLightningSources(db)
	if err != nil {
		return nil, err
	}

	sites := make([]api.Site, 0, len(rows))
	for _, row := range rows {
		roles, isVisible := rolesBySite[row.ID]
		if !isVisible {
			continue
		}
		site := convertSite(row, roles)
		site.IsReadOnly = isReadOnly[row.ID]
		site.MonitoringState, site.MonitoringStaleSince = coverage.ComputeState(row.Site, sources, now)
		site.OverdueDayCount = countOverdueDays(row, now)
		site.Status = computeStatus(row, now)
		site.Labels = computeLabels(row, site.MonitoringState)
		sites = append(sites, site)
	}
	return sites, nil
}

func convertSite(row siteRow, roles access.Roles) api.Site {
	return api.Site{
		ID:                 row.ID,
		Version:            row.Version,
		OwnerID:            row.OwnerID,
		OwnerName:          row.OwnerName,
		CompanyID:          row.CompanyID,
		CompanyName:        row.CompanyName,
		Name:               row.Name,
		Address:            row.Address,
		Lat:                row.Lat,
		Lng:                row.Lng,
		LocationPrecision:  row.LocationPrecision,
		TimeZone:           row.TimeZone,
		LengthM:            row.LengthM,
		WidthM:             row.WidthM,
		HeightM:            row.HeightM,
		LocationFactor:     row.LocationFactor,
		FlashDensity:       row.FlashDensity,
		AlertRadiusKm:      row.AlertRadiusKm,
		InspectionRadiusKm: row.InspectionRadiusKm,
		CustomerName:       row.CustomerName,
		CustomerEmail:      row.CustomerEmail,
		CustomerPhone:      row.CustomerPhone,
		ExternalReference:  row.ExternalReference,
		InstallationCount:  row.InstallationCount,
		OpenDefectCount:    row.OpenDefectCount,
		LastInspectionOn:   api.NewOptionalDate(row.LastInspectionOn),
		NextInspectionOn:   api.NewOptionalDate(row.NextInspectionOn),
		StrikeDueOn:        api.NewOptionalDate(row.StrikeDueOn),
		CreatedAt:          row.CreatedAt,
		Role:               roles.Highest(),
		Permissions: api.SitePermissions{
			CanEdit:   roles.HasPermission(access.Edit),
			CanWork:   roles.HasPermission(access.Work),
			CanManage: roles.HasPermission(access.Manage),
		},
	}
}
