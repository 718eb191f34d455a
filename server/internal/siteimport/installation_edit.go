package siteimport

import (
	"slices"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/contract"
	"fulmara/internal/installationwrite"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/sitesheet"
)

// installationEdit is what one row does to an installation. record is nil when the row describes none.
type installationEdit struct {
	record  *installationRecord
	changes []fieldChange
	result  model.Installation
}

// editInstallation validates the row's installation values as the installation form does.
// It leaves the records unchanged.
func (c *changeSet) editInstallation(site *siteRecord, editedSite model.Site, row *parsedRow) installationEdit {
	hasValue := func(field sitesheet.Field) bool { return row.values[field.ID] != nil }
	if !slices.ContainsFunc(sitesheet.InstallationFields, hasValue) {
		return installationEdit{}
	}
	record := c.matchInstallation(site, row)
	if record == nil && row.isValid() {
		record = c.newInstallationRecord(site, row)
	}
	if !row.isValid() {
		return installationEdit{}
	}
	c.keepRecordedInspection(record, row)
	oldValues := sitesheet.GetInstallationValues(record.Installation)
	edit := installationEdit{record: record, changes: listChanges(sitesheet.InstallationFields, oldValues, row.values), result: record.Installation}
	if len(edit.changes) == 0 {
		return edit
	}

	object := buildInput(sitesheet.InstallationFields, oldValues, edit.changes)
	object["siteId"], object["hasSurgeProtector"] = site.ID.String(), record.HasSurgeProtector
	input, err := contract.Decode[api.InstallationInput]("InstallationInput", "", object)
	if err == nil {
		err = installationwrite.ApplyInput(&edit.result, input, editedSite, c.inspections, c.now)
	}
	if err != nil {
		row.addInputErrors(sitesheet.InstallationFields, err)
	}
	return edit
}

func (c *changeSet) newInstallationRecord(site *siteRecord, row *parsedRow) *installationRecord {
	if row.values[api.ImportFieldInstallationType] == nil {
		c.file.askInstallationType()
		if c.file.options.InstallationType == nil {
			row.addError(api.ImportFieldInstallationType, "missing_type", nil)
			return nil
		}
		row.values[api.ImportFieldInstallationType] = string(*c.file.options.InstallationType)
	}
	installation := model.NewInstallation(generateID(), site.ID, c.now)
	// A file that names no standard must not make a report claim one.
	installation.Standard = api.InstallationStandardOther
	return &installationRecord{Installation: installation}
}

// keepRecordedInspection drops a last inspection date that precedes an inspection made in Fulmara.
func (c *changeSet) keepRecordedInspection(record *installationRecord, row *parsedRow) {
	fileDate, hasDate := row.values[api.ImportFieldLastInspectionOn].(time.Time)
	if recordedDate := c.inspections[record.ID]; hasDate && fileDate.Before(recordedDate) {
		delete(row.values, api.ImportFieldLastInspectionOn)
		row.addWarning(api.ImportFieldLastInspectionOn, "inspection_kept", locale.Params{"Date": locale.FormatDate(c.file.language, recordedDate)})
	}
}

func (e installationEdit) isCreation() bool {
	return e.record != nil && e.record.stored == nil
}

func (e installationEdit) apply(site *siteRecord, row *parsedRow) {
	if e.record == nil {
		return
	}
	e.record.Installation, e.record.isChanged, e.record.rowNumber = e.result, len(e.changes) > 0, row.number
	e.record.foldedName = foldName(optional.GetOr(e.result.Name, ""))
	if e.isCreation() {
		site.installations = append(site.installations, e.record)
	}
}
