package siteimport

import (
	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/sitesheet"
)

// matchInstallation returns the site's installation that the row describes, or nil for a new one.
// It adds an error to the row instead of guessing. No two rows get the same installation.
func (c *changeSet) matchInstallation(site *siteRecord, row *parsedRow) *installationRecord {
	id := row.values.GetText(api.ImportFieldInstallationID)
	name := foldName(row.values.GetText(api.ImportFieldInstallationName))
	installationType := api.InstallationType(row.values.GetText(api.ImportFieldInstallationType))

	var candidates []*installationRecord
	for _, installation := range site.installations {
		hasID := id != "" && installation.fileID == id
		isSimilar := (installationType == "" || installation.Type == installationType) && (name == "" || installation.foldedName == name)
		isNamedAgain := isSimilar && name != "" && id == ""
		switch {
		case installation.rowNumber != 0 && (hasID || isNamedAgain):
			row.addError("", "repeated_installation", locale.Params{"Row": installation.rowNumber})
			return nil
		case hasID:
			return installation
		case isSimilar && installation.rowNumber == 0 && installation.fileID == "":
			candidates = append(candidates, installation)
		}
	}
	return chooseInstallation(candidates, row)
}

// chooseInstallation accepts several candidates only when the row is already true of one.
func chooseInstallation(candidates []*installationRecord, row *parsedRow) *installationRecord {
	for _, candidate := range candidates {
		values := sitesheet.GetInstallationValues(candidate.Installation)
		if len(candidates) == 1 || len(listChanges(sitesheet.InstallationFields, values, row.values)) == 0 {
			return candidate
		}
	}
	if len(candidates) > 1 {
		row.addError(api.ImportFieldInstallationName, "ambiguous_installation", nil)
	}
	return nil
}
