package inspection

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/schedule"
	"fulmara/internal/textfold"
)

var repairMonthsBySeverity = map[api.DefectSeverity]int{api.DefectSeverityHigh: 1, api.DefectSeverityLow: 3}

// openDefects opens a defect for each failed item and each listed defect. An item that already has
// an open defect reuses it: its severity can only rise and its due date can only come closer.
func openDefects(tx *gorm.DB, inspection model.Inspection) error {
	var defects []model.Defect
	for _, item := range inspection.Items {
		if *item.Verdict == api.ItemVerdictFail {
			defect := newDefect(inspection, item.Note, optional.GetOr(item.Severity, api.DefectSeverityHigh), item.Photos)
			defect.ItemKey = &item.Key
			defects = append(defects, defect)
		}
	}
	for _, listed := range inspection.Defects {
		defects = append(defects, newDefect(inspection, textfold.TrimOptional(&listed.Text), listed.Severity, listed.Photos))
	}
	if len(defects) == 0 {
		return nil
	}

	err := tx.Clauses(clause.OnConflict{
		Columns:     []clause.Column{{Name: "installation_id"}, {Name: "item_key"}},
		TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("state = 'open'")}},
		DoUpdates: clause.Assignments(map[string]any{
			"failed_again_at": gorm.Expr("GREATEST(defects.failed_again_at, ?)", inspection.FinishedAt),
			"severity":        gorm.Expr("CASE defects.severity WHEN 'high' THEN 'high' ELSE excluded.severity END"),
			"due_on":          gorm.Expr("LEAST(defects.due_on, excluded.due_on)"),
			"note":            gorm.Expr("COALESCE(defects.note, excluded.note)"),
			"version":         gorm.Expr("defects.version + 1"),
		}),
	}).Create(&defects).Error
	if err != nil {
		return fmt.Errorf("open %d defects of inspection %s: %w", len(defects), inspection.ID, err)
	}
	return nil
}

func newDefect(inspection model.Inspection, note *string, severity api.DefectSeverity, photos *api.PhotoReferences) model.Defect {
	return model.Defect{
		ID:             uuid.New(),
		SiteID:         inspection.SiteID,
		InstallationID: inspection.InstallationID,
		InspectionID:   inspection.ID,
		Note:           note,
		Severity:       severity,
		State:          api.DefectStateOpen,
		Photos:         optional.GetList(photos),
		OpenedOn:       inspection.Date,
		DueOn:          schedule.AddMonths(inspection.Date, repairMonthsBySeverity[severity]),
		AssigneeID:     inspection.AuthorID,
		FixPhotos:      []api.PhotoReference{},
		Version:        1,
	}
}
