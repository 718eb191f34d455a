package siteexport

import (
	"fmt"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/sitesheet"
	"fulmara/internal/spreadsheet"
)

// listFieldColumns returns the columns that an import reads back.
func listFieldColumns(language api.Language, isIncluded func(sitesheet.Field) bool) []column[*siteRow] {
	var columns []column[*siteRow]
	for _, field := range sitesheet.Fields {
		if !isIncluded(field) {
			continue
		}
		column := newTextColumn("sheet.column."+string(field.ID), func(row *siteRow) any {
			if value := row.values[field.ID]; value != nil && field.Kind == sitesheet.Choice {
				return field.FormatValue(language, value)
			}
			return row.values[field.ID]
		})
		switch field.Kind {
		case sitesheet.Number, sitesheet.Coordinate:
			column.format = spreadsheet.NumberFormat
		case sitesheet.Date:
			column.format = spreadsheet.DateFormat
		case sitesheet.Choice:
			column.choices = sitesheet.ListChoiceLabels(language, field.ID)
		}
		columns = append(columns, column)
	}
	return columns
}

func listExportOnlyColumns(language api.Language) []column[*siteRow] {
	flagLabels := map[bool]string{true: locale.Translate(language, "app.common.yes", nil), false: locale.Translate(language, "app.common.no", nil)}
	formatFlag := func(row *siteRow, flag bool) any {
		if row.ID == uuid.Nil {
			return nil
		}
		return flagLabels[flag]
	}
	return []column[*siteRow]{
		newDateColumn("app.installations.schedule.next", func(row *siteRow) any {
			if row.ID == uuid.Nil {
				return nil
			}
			return row.NextInspectionOn
		}),
		newDateColumn("app.installations.schedule.strikeTitle", func(row *siteRow) any { return getCellValue(row.StrikeDueOn) }),
		newTextColumn("sheet.column.standardEdition", func(row *siteRow) any { return getCellValue(row.StandardEdition) }),
		newTextColumn("inspection.item.counter", func(row *siteRow) any { return formatFlag(row, row.HasCounter) }),
		newNumberColumn("app.installations.fields.counterReading", func(row *siteRow) any { return getCellValue(row.CounterReading) }),
		newTextColumn("inspection.item.spd", func(row *siteRow) any { return formatFlag(row, row.HasSurgeProtector) }),
		newTextColumn("app.installations.radioactive.title", func(row *siteRow) any { return formatFlag(row, row.HasRadioactiveHead) }),
		newTextColumn("app.installations.components.title", func(row *siteRow) any { return joinList(row.Components, formatComponent) }),
		newTextColumn("sheet.column.testPoints", func(row *siteRow) any {
			return joinList(row.EarthTestPoints, func(testPoint api.EarthTestPoint) string { return testPoint.Name })
		}),
		newTextColumn("sheet.column.customerAccount", func(row *siteRow) any { return getCellValue(row.site.OwnerName) }),
		newTextColumn("app.sites.fields.companyName", func(row *siteRow) any { return getCellValue(row.site.CompanyName) }),
	}
}

func formatComponent(component api.InstallationComponent) string {
	if component.Quantity == nil {
		return component.Name
	}
	return fmt.Sprintf("%d × %s", *component.Quantity, component.Name)
}
