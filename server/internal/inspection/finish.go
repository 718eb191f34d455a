package inspection

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/counter"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/schedule"
)

// applyResult carries a final inspection over to its installation; a draft changes nothing.
// Inspections made offline arrive in any order, so no step lets an older one replace a newer result.
func applyResult(tx *gorm.DB, inspection model.Inspection, target inspectionTarget) error {
	if inspection.State == api.InspectionStateDraft {
		return nil
	}
	if err := keepLastInspectionCurrent(tx, inspection.InstallationID); err != nil {
		return err
	}
	if err := updateInstallation(tx, inspection, target); err != nil {
		return err
	}
	if err := recordCounter(tx, inspection); err != nil {
		return err
	}
	// This locks the site before its defects, as a member's removal does. The other order can deadlock.
	if !inspection.IsPartial {
		if err := schedule.ClearStrikeDeadline(tx, target.site, target.installation, *inspection.FinishedAt); err != nil {
			return err
		}
	}
	if err := openDefects(tx, inspection); err != nil {
		return err
	}
	return event.PublishSiteChanges(tx, inspection.SiteID)
}

func keepLastInspectionCurrent(tx *gorm.DB, installationID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE inspections SET is_current = false WHERE id IN (
			SELECT id FROM inspections WHERE installation_id = ? AND state = 'final' AND is_current
			ORDER BY date DESC, finished_at DESC, updated_at DESC OFFSET 1)`, installationID).Error
	if err != nil {
		return fmt.Errorf("mark last inspection of installation %s: %w", installationID, err)
	}
	return nil
}

func updateInstallation(tx *gorm.DB, inspection model.Inspection, target inspectionTarget) error {
	installation := target.installation
	installation.LastEarthReadings = mergeEarthReadings(installation.LastEarthReadings, inspection.ListEarthReadings())
	isLatest := installation.LastInspectionOn == nil || inspection.Date.After(*installation.LastInspectionOn)
	if isLatest && !inspection.IsPartial {
		installation.LastInspectionOn = &inspection.Date
		installation.PeriodicDueOn = schedule.ComputePeriodicDueOn(installation, target.site.TimeZone)
	}
	err := tx.Select("last_earth_readings", "last_inspection_on", "periodic_due_on").Updates(&installation).Error
	if err != nil {
		return fmt.Errorf("update installation %s after inspection %s: %w", installation.ID, inspection.ID, err)
	}
	return nil
}

// mergeEarthReadings returns the latest reading of each test point.
func mergeEarthReadings(stored, measured []api.EarthReading) []api.EarthReading {
	merged := slices.Clone(stored)
	for _, reading := range measured {
		index := slices.IndexFunc(merged, func(other api.EarthReading) bool {
			return optional.GetOr(other.TestPointID, uuid.Nil) == optional.GetOr(reading.TestPointID, uuid.Nil)
		})
		if index < 0 {
			merged = append(merged, reading)
		} else if !reading.Date.Before(merged[index].Date.Time) {
			merged[index] = reading
		}
	}
	return merged
}

func recordCounter(tx *gorm.DB, inspection model.Inspection) error {
	item, _ := inspection.FindItem(api.InspectionItemKeyCounter)
	if item.Value == nil {
		return nil
	}
	return counter.RecordReading(tx, model.CounterReading{
		InstallationID: inspection.InstallationID,
		ReadAt:         *inspection.FinishedAt,
		Value:          int(*item.Value),
		Source:         api.CounterReadingSourceInspection,
	})
}
