package siteimport

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/sitewrite"
)

// Progress is reported after each batch of this many sites.
const batchSize = 250

func writeChanges(tx *gorm.DB, changes *changeSet, reportProgress func(api.ImportProgress)) error {
	newSites := filter(changes.sites, func(site *siteRecord) bool { return !site.isStored })
	updatedSites := filter(changes.sites, func(site *siteRecord) bool { return site.isStored && site.hasChanges() })
	if err := plan.ReserveSites(tx, changes.actor, len(newSites)); err != nil {
		return err
	}

	progress := api.ImportProgress{TotalCount: len(newSites) + len(updatedSites)}
	for batch := range slices.Chunk(newSites, batchSize) {
		if err := insertSites(tx, changes.actor, batch); err != nil {
			return err
		}
		progress.WrittenCount += len(batch)
		reportProgress(progress)
	}
	if err := createStagingTables(tx); err != nil {
		return err
	}
	for batch := range slices.Chunk(updatedSites, batchSize) {
		if err := stageChanges(tx, batch); err != nil {
			return err
		}
		progress.WrittenCount += len(batch)
		reportProgress(progress)
	}

	var siteIDs []uuid.UUID
	var overdueInspections []alerting.OverdueInspection
	for _, site := range slices.Concat(newSites, updatedSites) {
		siteIDs = append(siteIDs, site.ID)
		for _, dueOn := range site.listNewOverdueDates(changes.now) {
			overdueInspections = append(overdueInspections, alerting.OverdueInspection{SiteID: site.ID, DueOn: dueOn})
		}
	}
	if err := event.PublishSiteChanges(tx, siteIDs...); err != nil {
		return err
	}
	if err := applyStagedChanges(tx, updatedSites); err != nil {
		return err
	}
	return alerting.CreateOverdueNotices(tx, changes.now, overdueInspections)
}

func insertSites(tx *gorm.DB, actor model.User, records []*siteRecord) error {
	sites := make([]model.Site, len(records))
	for index, record := range records {
		sites[index] = record.Site
	}
	if err := sitewrite.InsertSites(tx, actor, sites...); err != nil {
		return err
	}
	return insertInstallations(tx, records)
}

func insertInstallations(tx *gorm.DB, sites []*siteRecord) error {
	var installations []model.Installation
	for _, site := range sites {
		for _, record := range site.installations {
			if record.stored == nil {
				installations = append(installations, record.Installation)
			}
		}
	}
	return insertRows(tx, "installations", installations)
}

func insertRows[Row any](tx *gorm.DB, table string, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	if err := tx.Table(table).Create(&rows).Error; err != nil {
		return fmt.Errorf("insert %d rows into %s: %w", len(rows), table, err)
	}
	return nil
}
