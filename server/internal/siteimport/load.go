package siteimport

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/database"
	"fulmara/internal/installationwrite"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/plan"
)

// loadRecords returns the sites that the actor can read, with their installations.
func loadRecords(tx *gorm.DB, actor model.User) ([]*siteRecord, installationwrite.InspectionDates, error) {
	var sites []model.Site
	if err := tx.Scopes(access.ScopeToSites(actor, "sites.id")).Order("id").Find(&sites).Error; err != nil {
		return nil, nil, fmt.Errorf("load sites of user %s: %w", actor.ID, err)
	}
	siteIDs := make([]uuid.UUID, len(sites))
	for index, site := range sites {
		siteIDs[index] = site.ID
	}
	refusalCodes, err := loadRefusalCodes(tx, actor, siteIDs)
	if err != nil {
		return nil, nil, err
	}
	var installations []*model.Installation
	if err := tx.Order("created_at, id").Find(&installations, "site_id = ANY(?)", database.Array(siteIDs)).Error; err != nil {
		return nil, nil, fmt.Errorf("load installations of %d sites: %w", len(siteIDs), err)
	}

	installationIDs := make([]uuid.UUID, len(installations))
	installationsBySite := map[uuid.UUID][]*installationRecord{}
	for index, installation := range installations {
		installationIDs[index] = installation.ID
		record := &installationRecord{Installation: *installation, stored: installation, foldedName: foldName(optional.GetOr(installation.Name, ""))}
		installationsBySite[installation.SiteID] = append(installationsBySite[installation.SiteID], record)
	}
	records := make([]*siteRecord, len(sites))
	for index, site := range sites {
		records[index] = &siteRecord{Site: site, isStored: true, refusalCode: refusalCodes[site.ID], installations: installationsBySite[site.ID]}
	}
	inspections, err := installationwrite.LoadInspectionDates(tx, installationIDs...)
	return records, inspections, err
}

func loadRefusalCodes(tx *gorm.DB, actor model.User, siteIDs []uuid.UUID) (map[uuid.UUID]string, error) {
	rolesBySite, err := access.LoadRoles(tx, actor, siteIDs...)
	if err != nil {
		return nil, err
	}
	isReadOnly, err := plan.FindReadOnlySites(tx, siteIDs...)
	if err != nil {
		return nil, err
	}
	codes := map[uuid.UUID]string{}
	for _, siteID := range siteIDs {
		if !rolesBySite[siteID].HasPermission(access.Edit) {
			codes[siteID] = "not_editable"
		} else if isReadOnly[siteID] {
			codes[siteID] = "read_only_site"
		}
	}
	return codes, nil
}
