package siteexport

import (
	"fmt"

	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/spreadsheet"
)

type defectRow struct {
	model.Defect
	Parents
	// AssigneeName is nil when the assignee no longer works on the site.
	AssigneeName *string
}

func loadDefectSheet(tx *gorm.DB, actor model.User) (spreadsheet.Sheet, error) {
	assigneeName := access.QueryWorkers(tx).Joins("JOIN users ON users.id = user_id").
		Where("site_access.site_id = defects.site_id AND user_id = defects.assignee_id").Select("display_name").Limit(1)
	var rows []*defectRow
	err := queryWithParents(tx, actor, "defects").Select("defects.*, (?) AS assignee_name, "+parentColumns, assigneeName).
		Order("opened_on, defects.created_at, defects.id").Find(&rows).Error
	if err != nil {
		return spreadsheet.Sheet{}, fmt.Errorf("load defects of user %s: %w", actor.ID, err)
	}
	columns := addParentColumns(actor.Language, listDefectColumns(actor.Language))
	return buildSheet(actor.Language, "sheet.name.defects", columns, rows), nil
}

func listDefectColumns(language api.Language) []column[*defectRow] {
	translate := func(id string) string { return locale.Translate(language, id, nil) }
	return []column[*defectRow]{
		newTextColumn("sheet.column.item", func(row *defectRow) any {
			if row.ItemKey == nil {
				return nil
			}
			return translate("inspection.item." + string(*row.ItemKey))
		}),
		newTextColumn("sheet.column.description", func(row *defectRow) any { return getCellValue(row.Note) }),
		newTextColumn("app.tasks.defect.severityLabel", func(row *defectRow) any {
			return translate("app.tasks.defect.severityOption." + string(row.Severity))
		}),
		newTextColumn("sheet.column.state", func(row *defectRow) any { return translate("sheet.defect." + string(row.State)) }),
		newDateColumn("sheet.column.openedOn", func(row *defectRow) any { return row.OpenedOn }),
		newDateColumn("sheet.column.dueOn", func(row *defectRow) any { return row.DueOn }),
		newTextColumn("sheet.column.assignee", func(row *defectRow) any { return getCellValue(row.AssigneeName) }),
		newDateColumn("sheet.column.fixedOn", func(row *defectRow) any { return getCellValue(row.FixedOn) }),
		newTextColumn("sheet.column.fixedBy", func(row *defectRow) any { return getCellValue(row.FixedByName) }),
		newTextColumn("sheet.column.fixNote", func(row *defectRow) any { return getCellValue(row.FixNote) }),
	}
}
