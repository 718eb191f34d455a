package siteexport

import (
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/sitesheet"
	"fulmara/internal/spreadsheet"
)

// These only matter in an export or in a file from another system.
var fieldsOutsideTemplate = []api.ImportField{
	api.ImportFieldRegion, api.ImportFieldCoordinates, api.ImportFieldLocationPrecision,
	api.ImportFieldSiteID, api.ImportFieldInstallationID,
}

func buildTemplateSheet(language api.Language) spreadsheet.Sheet {
	columns := listFieldColumns(language, func(field sitesheet.Field) bool { return !slices.Contains(fieldsOutsideTemplate, field.ID) })
	return buildSheet(language, "sheet.name.sites", columns, nil)
}

func buildInstructionSheet(language api.Language) spreadsheet.Sheet {
	instructions := newTextColumn("sheet.name.instructions", func(topic string) any {
		return locale.Translate(language, "sheet.instruction."+topic, nil)
	})
	topics := []string{"required", "coordinates", "installations", "reference"}
	return buildSheet(language, "sheet.name.instructions", []column[string]{instructions}, topics)
}
