package siteimport

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/alerting"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/sitesheet"
)

// updateSites writes the changes to stored sites and to their installations.
func updateSites(tx *gorm.DB, records []*siteRecord) error {
	var sites []model.Site
	var installations, storedInstallations []model.Installation
	for _, record := range records {
		if site := record.Site; record.isChanged {
			site.Version++
			sites = append(sites, site)
		}
		for _, installationRecord := range record.installations {
			if installation := installationRecord.Installation; installationRecord.isChanged && installationRecord.stored != nil {
				installation.Version++
				installations = append(installations, installation)
				storedInstallations = append(storedInstallations, *installationRecord.stored)
			}
		}
	}
	if err := lockUnchangedRecords(tx, records, storedInstallations); err != nil {
		return err
	}
	if err := updateColumns(tx, sites, sitesheet.SiteFields, "time_zone", "located_at", "version"); err != nil {
		return err
	}
	if err := updateColumns(tx, installations, sitesheet.InstallationFields, "has_surge_protector", "periodic_due_on", "version"); err != nil {
		return err
	}
	return insertInstallations(tx, records)
}

// lockUnchangedRecords refuses the import when a record was edited, inspected or deleted since it was loaded.
func lockUnchangedRecords(tx *gorm.DB, sites []*siteRecord, installations []model.Installation) error {
	// An ingest locks many of the same rows, in another order.
	if err := alerting.Lock(tx); err != nil {
		return err
	}
	var lockedCount int
	err := tx.Raw(`
		WITH locked_sites AS (
			SELECT FROM sites JOIN unnest(?::uuid[], ?::int[]) AS loaded (id, version) USING (id, version)
			FOR NO KEY UPDATE OF sites
		), locked_installations AS (
			SELECT FROM installations JOIN unnest(?::uuid[], ?::int[], ?::date[]) AS loaded (id, version, inspected_on) USING (id, version)
			WHERE last_inspection_on IS NOT DISTINCT FROM inspected_on
			FOR NO KEY UPDATE OF installations
		)
		SELECT (SELECT count(*) FROM locked_sites) + (SELECT count(*) FROM locked_installations)`,
		database.Column(sites, func(site *siteRecord) uuid.UUID { return site.ID }),
		database.Column(sites, func(site *siteRecord) int { return site.Version }),
		database.Column(installations, func(installation model.Installation) uuid.UUID { return installation.ID }),
		database.Column(installations, func(installation model.Installation) int { return installation.Version }),
		database.Column(installations, func(installation model.Installation) *time.Time { return installation.LastInspectionOn }),
	).Scan(&lockedCount).Error
	if err != nil {
		return fmt.Errorf("lock %d sites and %d installations: %w", len(sites), len(installations), err)
	}
	if lockedCount != len(sites)+len(installations) {
		return newOutdatedError()
	}
	return nil
}

// updateColumns writes only the columns of the fields and derivedColumns, so what a sheet cannot
// hold, such as photos and test points, stays as it is. The rows are locked, so the upsert never inserts.
func updateColumns[Record any](tx *gorm.DB, records []Record, fields []sitesheet.Field, derivedColumns ...string) error {
	if len(records) == 0 {
		return nil
	}
	columns := derivedColumns
	for _, field := range fields {
		if !field.IsInputOnly {
			columns = append(columns, tx.NamingStrategy.ColumnName("", getPropertyName(field)))
		}
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(columns)}
	if err := tx.Clauses(upsert).Create(&records).Error; err != nil {
		return fmt.Errorf("update %d records of type %T: %w", len(records), records[0], err)
	}
	return nil
}
