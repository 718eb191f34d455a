package report

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/reportpdf"
)

// loadSource returns the study or the final inspection of the site that has sourceID.
func loadSource(tx *gorm.DB, site model.Site, sourceID uuid.UUID) (reportpdf.Source, error) {
	var inspection model.Inspection
	err := tx.Take(&inspection, "id = ? AND site_id = ?", sourceID, site.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return loadStudySource(tx, site, sourceID)
	}
	if err != nil {
		return reportpdf.Source{}, fmt.Errorf("load inspection %s: %w", sourceID, err)
	}
	if inspection.State != api.InspectionStateFinal {
		return reportpdf.Source{}, apperror.InvalidField("sourceId", "inspection_not_final")
	}
	source := reportpdf.Source{Inspection: &inspection}
	if err := tx.Take(&source.Installations, "id = ?", inspection.InstallationID).Error; err != nil {
		return reportpdf.Source{}, fmt.Errorf("load installation %s: %w", inspection.InstallationID, err)
	}
	if err := clearSimulatedStrikes(tx, site.ID, source.Installations); err != nil {
		return reportpdf.Source{}, err
	}
	source.Defects, err = loadDefects(tx, inspection)
	return source, err
}

func loadStudySource(tx *gorm.DB, site model.Site, studyID uuid.UUID) (reportpdf.Source, error) {
	var study model.Study
	if err := tx.Take(&study, "id = ? AND site_id = ?", studyID, site.ID).Error; err != nil {
		return reportpdf.Source{}, fmt.Errorf("load study %s: %w", studyID, err)
	}
	study.Site = &site
	installations, err := loadInstallations(tx, site.ID)
	return reportpdf.Source{Study: &study, Installations: installations}, err
}

// loadDefects returns the defect of each failed item, then those outside the checklist as they were entered.
func loadDefects(tx *gorm.DB, inspection model.Inspection) ([]model.Defect, error) {
	var opened []model.Defect
	if err := tx.Order("id").Find(&opened, "inspection_id = ?", inspection.ID).Error; err != nil {
		return nil, fmt.Errorf("load defects of inspection %s: %w", inspection.ID, err)
	}
	var defects []model.Defect
	takeDefect := func(isMatch func(model.Defect) bool) bool {
		index := slices.IndexFunc(opened, isMatch)
		if index >= 0 {
			defects = append(defects, opened[index])
			opened = slices.Delete(opened, index, index+1)
		}
		return index >= 0
	}

	for _, item := range inspection.Items {
		isOfItem := func(defect model.Defect) bool { return defect.ItemKey != nil && *defect.ItemKey == item.Key }
		if *item.Verdict == api.ItemVerdictFail && !takeDefect(isOfItem) {
			reused, err := loadReusedDefect(tx, inspection, item.Key)
			if err != nil {
				return nil, err
			}
			defects = append(defects, reused)
		}
	}
	for _, listed := range inspection.Defects {
		takeDefect(func(defect model.Defect) bool {
			return defect.ItemKey == nil && *defect.Note == strings.TrimSpace(listed.Text)
		})
	}
	return defects, nil
}

// loadReusedDefect returns the defect that was already open for an item when the inspection was stored.
func loadReusedDefect(tx *gorm.DB, inspection model.Inspection, key api.InspectionItemKey) (model.Defect, error) {
	var defect model.Defect
	err := tx.Order("created_at DESC, opened_on DESC").
		Take(&defect, "installation_id = ? AND item_key = ? AND created_at <= ?", inspection.InstallationID, key, inspection.UpdatedAt).Error
	if err != nil {
		return model.Defect{}, fmt.Errorf("load defect of item %s of inspection %s: %w", key, inspection.ID, err)
	}
	return defect, nil
}
