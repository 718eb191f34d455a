package siteimport

import (
	"time"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/installationwrite"
	"fulmara/internal/model"
	"fulmara/internal/sitewrite"
)

// changeSet is the result of applying a file to the actor's sites in memory.
type changeSet struct {
	file        *parsedFile
	actor       model.User
	now         time.Time
	inspections installationwrite.InspectionDates
	index       *siteIndex
	// sites are those that have a valid row, in the order of the file.
	sites []*siteRecord
	// outcomes has one entry for each of file.rows.
	outcomes []api.ImportRow
}

func buildChangeSet(tx *gorm.DB, actor model.User, file *parsedFile, now time.Time) (*changeSet, error) {
	storedSites, inspections, err := loadRecords(tx, actor)
	if err != nil {
		return nil, err
	}
	markListedIDs(storedSites, file.rows)
	changes := &changeSet{file: file, actor: actor, now: now, inspections: inspections, index: newSiteIndex(actor, storedSites, file.rows)}
	for _, row := range file.rows {
		changes.outcomes = append(changes.outcomes, changes.applyRow(row))
	}
	return changes, nil
}

// markListedIDs reserves each record whose id is in the file for the rows that have that id.
func markListedIDs(storedSites []*siteRecord, rows []*parsedRow) {
	isListedID := map[string]bool{}
	for _, row := range rows {
		isListedID[row.values.GetText(api.ImportFieldSiteID)] = true
		isListedID[row.values.GetText(api.ImportFieldInstallationID)] = true
	}
	for _, site := range storedSites {
		if id := site.ID.String(); isListedID[id] {
			site.fileID = id
		}
		for _, installation := range site.installations {
			if id := installation.ID.String(); isListedID[id] {
				installation.fileID = id
			}
		}
	}
}

// applyRow changes the records only when every step accepts the row.
func (c *changeSet) applyRow(row *parsedRow) api.ImportRow {
	if !row.isValid() {
		return c.file.describeInvalidRow(row)
	}
	site := c.index.matchSite(row)
	if !row.isValid() {
		return c.file.describeInvalidRow(row)
	}
	if site == nil {
		site = &siteRecord{Site: sitewrite.NewSite(c.actor, generateID())}
	}
	siteEdit := c.editSite(site, row)
	if !row.isValid() {
		return c.file.describeInvalidRow(row)
	}
	installationEdit := c.editInstallation(site, siteEdit.result, row)
	if site.refusalCode != "" && len(siteEdit.changes)+len(installationEdit.changes) > 0 {
		row.addError("", site.refusalCode, nil)
	}
	if !row.isValid() {
		return c.file.describeInvalidRow(row)
	}

	if site.firstRowNumber == 0 {
		c.sites = append(c.sites, site)
	}
	siteEdit.apply(site, row)
	installationEdit.apply(site, row)
	c.index.addSite(site)
	return c.file.describeValidRow(row, site, siteEdit, installationEdit)
}
