package siteexport

import (
	"fmt"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/sitesheet"
	"fulmara/internal/spreadsheet"
)

type namedSite struct {
	model.Site
	OwnerName   *string
	CompanyName *string
}

// siteRow is one installation with its site. A site without any has one row, with a zero Installation.
type siteRow struct {
	model.Installation
	site   *namedSite
	values sitesheet.Values
}

func loadSiteSheet(tx *gorm.DB, actor model.User) (spreadsheet.Sheet, error) {
	var sites []*namedSite
	err := tx.Table("sites").Scopes(access.ScopeToSites(actor, "sites.id")).
		Select(`sites.*,
			(SELECT display_name FROM users WHERE id = sites.owner_id) AS owner_name,
			(SELECT name FROM companies WHERE id = sites.company_id) AS company_name`).
		Order("name, id").Find(&sites).Error
	if err != nil {
		return spreadsheet.Sheet{}, fmt.Errorf("load sites of user %s: %w", actor.ID, err)
	}
	var installations []model.Installation
	if err := tx.Scopes(access.ScopeToSites(actor, "installations.site_id")).Order("created_at, id").Find(&installations).Error; err != nil {
		return spreadsheet.Sheet{}, fmt.Errorf("load installations of user %s: %w", actor.ID, err)
	}

	columns := listFieldColumns(actor.Language, func(field sitesheet.Field) bool { return !field.IsInputOnly })
	columns = append(columns, listExportOnlyColumns(actor.Language)...)
	return buildSheet(actor.Language, "sheet.name.sites", columns, buildSiteRows(sites, installations)), nil
}

func buildSiteRows(sites []*namedSite, installations []model.Installation) []*siteRow {
	rowsBySite := map[uuid.UUID][]*siteRow{}
	for _, installation := range installations {
		row := &siteRow{Installation: installation, values: sitesheet.GetInstallationValues(installation)}
		row.values[api.ImportFieldInstallationID] = installation.ID.String()
		rowsBySite[installation.SiteID] = append(rowsBySite[installation.SiteID], row)
	}
	var rows []*siteRow
	for _, site := range sites {
		siteRows := rowsBySite[site.ID]
		if len(siteRows) == 0 {
			siteRows = []*siteRow{{values: sitesheet.Values{}}}
		}
		for _, row := range siteRows {
			row.site, row.values[api.ImportFieldSiteID] = site, site.ID.String()
			maps.Copy(row.values, sitesheet.GetSiteValues(site.Site))
		}
		rows = append(rows, siteRows...)
	}
	return rows
}
