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

var itemKeys = []api.InspectionItemKey{
	api.InspectionItemKeyRodHead, api.InspectionItemKeyDownConductors, api.InspectionItemKeyEarthResistance,
	api.InspectionItemKeyCounter, api.InspectionItemKeySpd,
}

type inspectionRow struct {
	model.Inspection
	Parents
}

func loadInspectionSheet(tx *gorm.DB, actor model.User) (spreadsheet.Sheet, error) {
	var rows []*inspectionRow
	err := queryWithParents(tx, actor, "inspections").Scopes(access.ScopeToVisibleInspections(actor)).
		Select("inspections.*, " + parentColumns).Order("date, inspections.created_at").Find(&rows).Error
	if err != nil {
		return spreadsheet.Sheet{}, fmt.Errorf("load inspections of user %s: %w", actor.ID, err)
	}
	columns := addParentColumns(actor.Language, listInspectionColumns(actor.Language))
	return buildSheet(actor.Language, "sheet.name.inspections", columns, rows), nil
}

func listInspectionColumns(language api.Language) []column[*inspectionRow] {
	translate := func(id string) string { return locale.Translate(language, id, nil) }
	columns := []column[*inspectionRow]{
		newDateColumn("app.inspections.fields.date", func(row *inspectionRow) any { return row.Date }),
		newTextColumn("app.inspections.fields.kind", func(row *inspectionRow) any { return translate("app.inspections.kind." + string(row.Kind)) }),
		newTextColumn("sheet.column.result", func(row *inspectionRow) any { return translate(getResultID(row.Inspection)) }),
		newTextColumn("app.inspections.fields.author", func(row *inspectionRow) any { return row.AuthorName }),
	}
	for _, key := range itemKeys {
		columns = append(columns, newTextColumn("inspection.item."+string(key), func(row *inspectionRow) any {
			if item, _ := row.FindItem(key); item.Verdict != nil {
				return translate("app.inspections.verdict." + string(*item.Verdict))
			}
			return nil
		}))
	}
	return append(columns,
		newNumberColumn("sheet.column.earthOhm", func(row *inspectionRow) any { return getCellValue(row.EarthOhm) }),
		newTextColumn("sheet.column.earthReadings", func(row *inspectionRow) any {
			return joinList(row.ListEarthReadings(), func(reading api.EarthReading) string { return formatReading(language, reading) })
		}),
		newNumberColumn("app.installations.fields.counterReading", func(row *inspectionRow) any {
			item, _ := row.FindItem(api.InspectionItemKeyCounter)
			return getCellValue(item.Value)
		}),
		newTextColumn("sheet.column.itemNotes", func(row *inspectionRow) any {
			return joinList(row.Items, func(item api.InspectionItem) string { return formatItemNote(language, item) })
		}),
		newTextColumn("app.inspections.fields.instrument", func(row *inspectionRow) any { return getCellValue(row.Instrument) }),
		newTextColumn("app.inspections.fields.accompaniedBy", func(row *inspectionRow) any { return getCellValue(row.AccompaniedBy) }),
		newTextColumn("app.inspections.fields.generalNote", func(row *inspectionRow) any { return getCellValue(row.Note) }),
	)
}

func getResultID(inspection model.Inspection) string {
	switch {
	case inspection.State == api.InspectionStateDraft:
		return "sheet.inspection.draft"
	case *inspection.Verdict == api.InspectionVerdictFail:
		return "app.inspections.result.fail"
	case inspection.IsPartial:
		return "app.inspections.result.partial"
	default:
		return "app.inspections.result.pass"
	}
}

func formatReading(language api.Language, reading api.EarthReading) string {
	value := locale.FormatNumber(language, reading.ValueOhm, 6) + " Ω"
	if reading.Name == nil {
		return value
	}
	return *reading.Name + " = " + value
}

func formatItemNote(language api.Language, item api.InspectionItem) string {
	if item.Note == nil {
		return ""
	}
	itemName := locale.Translate(language, "inspection.item."+string(item.Key), nil)
	return locale.Translate(language, "defect.text", locale.Params{"Item": itemName, "Note": *item.Note})
}
