package siteimport

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/database"
	"fulmara/internal/model"
	"fulmara/internal/sitesheet"
)

// createStagingTables lets the changes to stored records be sent before applyStagedChanges takes the
// lock that delays everyone's strike alerts.
func createStagingTables(tx *gorm.DB) error {
	for _, table := range []string{"sites", "installations"} {
		statement := fmt.Sprintf("CREATE TEMPORARY TABLE staged_%[1]s (LIKE %[1]s INCLUDING DEFAULTS) ON COMMIT DROP", table)
		if err := tx.Exec(statement).Error; err != nil {
			return fmt.Errorf("create the staging table of %s: %w", table, err)
		}
	}
	return nil
}

// stageChanges copies the changed sites and their changed installations to the staging tables.
func stageChanges(tx *gorm.DB, records []*siteRecord) error {
	var sites []model.Site
	for _, record := range records {
		if record.isChanged {
			sites = append(sites, record.Site)
		}
	}
	var installations []model.Installation
	for _, record := range listChangedInstallations(records) {
		installations = append(installations, record.Installation)
	}
	if err := insertRows(tx, "staged_sites", sites); err != nil {
		return err
	}
	return insertRows(tx, "staged_installations", installations)
}

func listChangedInstallations(sites []*siteRecord) []*installationRecord {
	var changedRecords []*installationRecord
	for _, site := range sites {
		for _, record := range site.installations {
			if record.isChanged && record.stored != nil {
				changedRecords = append(changedRecords, record)
			}
		}
	}
	return changedRecords
}

// applyStagedChanges updates stored sites and their installations, and adds their new installations.
func applyStagedChanges(tx *gorm.DB, sites []*siteRecord) error {
	if len(sites) == 0 {
		return nil
	}
	if err := lockUnchangedRecords(tx, sites, listChangedInstallations(sites)); err != nil {
		return err
	}
	if err := copyStagedColumns(tx, "sites", sitesheet.SiteFields, "time_zone", "located_at"); err != nil {
		return err
	}
	if err := copyStagedColumns(tx, "installations", sitesheet.InstallationFields, "has_surge_protector", "periodic_due_on"); err != nil {
		return err
	}
	return insertInstallations(tx, sites)
}

// lockUnchangedRecords refuses the import when a record was edited, inspected or deleted since it was loaded.
func lockUnchangedRecords(tx *gorm.DB, sites []*siteRecord, installations []*installationRecord) error {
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
		database.Column(installations, func(record *installationRecord) uuid.UUID { return record.stored.ID }),
		database.Column(installations, func(record *installationRecord) int { return record.stored.Version }),
		database.Column(installations, func(record *installationRecord) *time.Time { return record.stored.LastInspectionOn }),
	).Scan(&lockedCount).Error
	if err != nil {
		return fmt.Errorf("lock %d sites and %d installations: %w", len(sites), len(installations), err)
	}
	if lockedCount != len(sites)+len(installations) {
		return newOutdatedError()
	}
	return nil
}

// copyStagedColumns writes only the columns of the fields and derivedColumns, so what a sheet cannot
// hold, such as photos and test points, stays as it is.
func copyStagedColumns(tx *gorm.DB, table string, fields []sitesheet.Field, derivedColumns ...string) error {
	columns := derivedColumns
	for _, field := range fields {
		if !field.IsInputOnly {
			columns = append(columns, tx.NamingStrategy.ColumnName("", getPropertyName(field)))
		}
	}
	statement := fmt.Sprintf(`
		UPDATE %[1]s AS stored SET (version, %[2]s) = (stored.version + 1, staged.%[3]s)
		FROM staged_%[1]s AS staged WHERE staged.id = stored.id`,
		table, strings.Join(columns, ", "), strings.Join(columns, ", staged."))
	if err := tx.Exec(statement).Error; err != nil {
		return fmt.Errorf("update %s from their staging table: %w", table, err)
	}
	return nil
}
