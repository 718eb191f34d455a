package siteexport

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/sitesheet"
)

// Parents names the site and the installation of an inspection or a defect.
type Parents struct {
	ParentSiteID         uuid.UUID
	SiteName             string
	SiteReference        *string
	ParentInstallationID uuid.UUID
	InstallationName     *string
	InstallationType     string
}

func (p Parents) getParents() Parents { return p }

const parentColumns = `sites.id AS parent_site_id, sites.name AS site_name, sites.external_reference AS site_reference,
	installations.id AS parent_installation_id, installations.name AS installation_name, installations.type AS installation_type`

// queryWithParents starts a query, ordered by site, on the rows of table that the actor can read.
func queryWithParents(tx *gorm.DB, actor model.User, table string) *gorm.DB {
	return tx.Table(table).Scopes(access.ScopeToSites(actor, table+".site_id")).
		Joins("JOIN sites ON sites.id = " + table + ".site_id").
		Joins("JOIN installations ON installations.id = " + table + ".installation_id").
		Order("sites.name, sites.id")
}

// addParentColumns puts the parents' names before the columns, and their ids after.
func addParentColumns[Record interface{ getParents() Parents }](language api.Language, columns []column[Record]) []column[Record] {
	return slices.Concat([]column[Record]{
		newTextColumn("sheet.column.name", func(r Record) any { return r.getParents().SiteName }),
		newTextColumn("sheet.column.externalReference", func(r Record) any { return getCellValue(r.getParents().SiteReference) }),
		newTextColumn("sheet.column.installationName", func(r Record) any { return getCellValue(r.getParents().InstallationName) }),
		newTextColumn("sheet.column.installationType", func(r Record) any {
			return sitesheet.GetChoiceLabel(language, api.ImportFieldInstallationType, r.getParents().InstallationType)
		}),
	}, columns, []column[Record]{
		newTextColumn("sheet.column.siteId", func(r Record) any { return r.getParents().ParentSiteID.String() }),
		newTextColumn("sheet.column.installationId", func(r Record) any { return r.getParents().ParentInstallationID.String() }),
	})
}
