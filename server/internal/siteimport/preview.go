package siteimport

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/sitesheet"
)

func buildPreview(changes *changeSet) (api.ImportPreview, error) {
	file := changes.file
	digest, err := computeDigest(changes.outcomes)
	preview := api.ImportPreview{
		SheetNames:   []string{},
		FieldChoices: listFieldChoices(file.language),
		Questions:    append([]api.ImportQuestion{}, file.questions...),
		Rows:         changes.outcomes,
		Summary:      summarizeChanges(changes),
		Digest:       digest,
	}
	if file.workbook != nil {
		preview.SheetName, preview.SheetNames = &file.workbook.SheetName, file.workbook.SheetNames
	}
	for _, column := range file.columns {
		preview.Columns = append(preview.Columns, api.ImportColumn{
			Letter: column.letter, Header: column.header, Field: column.field.ID, FirstValue: column.firstValue,
		})
	}
	return preview, err
}

func computeDigest(rows []api.ImportRow) (string, error) {
	hash := sha256.New()
	encoder := json.NewEncoder(hash)
	for _, row := range rows {
		if err := encoder.Encode(row); err != nil {
			return "", fmt.Errorf("encode the preview of row %d: %w", row.RowNumber, err)
		}
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

func listFieldChoices(language api.Language) []api.ImportChoice {
	var choices []api.ImportChoice
	for _, field := range slices.Concat([]sitesheet.Field{{ID: api.ImportFieldIgnored}}, sitesheet.Fields) {
		choices = append(choices, api.ImportChoice{Value: string(field.ID), Label: sitesheet.GetLabel(language, field.ID)})
	}
	return choices
}

func summarizeChanges(changes *changeSet) api.ImportSummary {
	var summary api.ImportSummary
	for _, outcome := range changes.outcomes {
		if outcome.Action == api.ImportActionInvalid {
			summary.InvalidRowCount++
		}
		if outcome.AddsInstallation {
			summary.CreatedInstallationCount++
		}
	}
	for _, site := range changes.sites {
		switch {
		case !site.isStored:
			summary.CreatedSiteCount++
			if site.LocationPrecision == nil {
				summary.UnlocatedSiteCount++
			} else if *site.LocationPrecision == api.LocationPrecisionLocality {
				summary.ApproximateSiteCount++
			}
		case site.hasChanges():
			summary.UpdatedSiteCount++
		default:
			summary.UnchangedSiteCount++
		}
		if len(site.listNewOverdueDates(changes.now)) > 0 {
			summary.OverdueSiteCount++
		}
	}
	return summary
}
