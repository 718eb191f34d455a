package siteimport

import (
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/sitesheet"
)

// A problem with one of these fields is shown on the other when the file has only that column.
var alternateFields = map[api.ImportField]api.ImportField{
	api.ImportFieldLat:     api.ImportFieldCoordinates,
	api.ImportFieldLng:     api.ImportFieldCoordinates,
	api.ImportFieldAddress: api.ImportFieldTown,
}

func (f *parsedFile) describeInvalidRow(row *parsedRow) api.ImportRow {
	site := api.ImportSite{Name: shortenText(row.values.GetText(api.ImportFieldName)), Address: shortenText(row.getAddress())}
	if position, ok := row.getPosition(); ok {
		site.Lat, site.Lng = &position.Lat, &position.Lng
	}
	return api.ImportRow{
		RowNumber: row.number, Action: api.ImportActionInvalid, Site: site,
		Changes: []api.ImportChange{}, Errors: f.describeProblems(row.errors), Warnings: []api.ImportProblem{},
	}
}

func (f *parsedFile) describeValidRow(row *parsedRow, site *siteRecord, siteEdit siteEdit, installationEdit installationEdit) api.ImportRow {
	outcome := api.ImportRow{
		RowNumber: row.number,
		Site: api.ImportSite{
			Name: site.Name, Address: site.Address, ExternalReference: site.ExternalReference,
			Lat: site.Lat, Lng: site.Lng, LocationPrecision: site.LocationPrecision,
			CustomerName: site.CustomerName, CustomerEmail: site.CustomerEmail, CustomerPhone: site.CustomerPhone,
			LengthM: site.LengthM, WidthM: site.WidthM, HeightM: site.HeightM,
		},
		AddsInstallation: installationEdit.isCreation(),
		Changes:          []api.ImportChange{},
		Errors:           []api.ImportProblem{},
		Warnings:         f.describeProblems(row.warnings),
	}
	if installation := installationEdit.record; installation != nil {
		outcome.Installation = &api.ImportInstallation{
			Name: installation.Name, Type: installation.Type, Standard: installation.Standard, Level: installation.Level,
			InstalledOn:      api.NewOptionalDate(installation.InstalledOn),
			LastInspectionOn: api.NewOptionalDate(installation.LastInspectionOn),
		}
	}
	switch {
	case !site.isStored && site.firstRowNumber == row.number:
		outcome.Action = api.ImportActionCreate
	case !site.isStored:
		outcome.Action, outcome.FirstRowNumber = api.ImportActionMerge, &site.firstRowNumber
	case outcome.AddsInstallation:
		outcome.Action, outcome.Changes = api.ImportActionUpdate, f.describeChanges(siteEdit.changes)
	case len(siteEdit.changes)+len(installationEdit.changes) > 0:
		outcome.Action, outcome.Changes = api.ImportActionUpdate, f.describeChanges(slices.Concat(siteEdit.changes, installationEdit.changes))
	default:
		outcome.Action = api.ImportActionUnchanged
	}
	return outcome
}

func (f *parsedFile) describeChanges(changes []fieldChange) []api.ImportChange {
	descriptions := make([]api.ImportChange, len(changes))
	for index, change := range changes {
		descriptions[index] = api.ImportChange{
			Field:    change.field.ID,
			Label:    sitesheet.GetLabel(f.language, change.field.ID),
			NewValue: change.field.FormatValue(f.language, change.newValue),
		}
		if change.oldValue != nil {
			descriptions[index].OldValue = new(change.field.FormatValue(f.language, change.oldValue))
		}
	}
	return descriptions
}

func (f *parsedFile) describeProblems(problems []problem) []api.ImportProblem {
	descriptions := make([]api.ImportProblem, len(problems))
	for index, problem := range problems {
		description := api.ImportProblem{Code: problem.code, Message: locale.Translate(f.language, problem.messageID, problem.params)}
		if column := f.findColumn(problem.field); column != nil {
			description.Field, description.Column, description.Header = &column.field.ID, &column.letter, &column.header
		} else if problem.field != "" {
			description.Field, description.Header = &problem.field, new(sitesheet.GetLabel(f.language, problem.field))
		}
		descriptions[index] = description
	}
	return descriptions
}

func (f *parsedFile) findColumn(fieldID api.ImportField) *column {
	for _, candidateID := range []api.ImportField{fieldID, alternateFields[fieldID]} {
		if index := slices.IndexFunc(f.columns, func(column column) bool { return column.field.ID == candidateID }); index >= 0 {
			return &f.columns[index]
		}
	}
	return nil
}
