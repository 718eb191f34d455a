package siteimport

import (
	"cmp"
	"maps"

	"fulmara/internal/api"
	"fulmara/internal/contract"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/sitesheet"
	"fulmara/internal/sitewrite"
)

// siteEdit is what one row does to a site.
type siteEdit struct {
	changes []fieldChange
	result  model.Site
}

// editSite validates the row's site values as the site form does. It leaves site unchanged.
func (c *changeSet) editSite(site *siteRecord, row *parsedRow) siteEdit {
	compareWithEarlierRows(site, row)
	resolveAddress(site, row)
	oldValues := sitesheet.GetSiteValues(site.Site)
	edit := siteEdit{changes: listChanges(sitesheet.SiteFields, oldValues, row.values), result: site.Site}
	if len(edit.changes) == 0 || !row.isValid() {
		return edit
	}

	input, err := contract.Decode[api.SiteInput]("SiteInput", "", buildInput(sitesheet.SiteFields, oldValues, edit.changes))
	if err != nil {
		row.addInputErrors(sitesheet.SiteFields, err)
		return edit
	}
	c.resolveLocation(&input, site, row, edit.changes)
	if site.isStored {
		err = sitewrite.ApplyUpdate(&edit.result, input, c.now, c.file.countries...)
	} else {
		err = sitewrite.ApplyInput(&edit.result, input, c.file.countries...)
	}
	if err != nil {
		row.addInputErrors(sitesheet.SiteFields, err)
	} else if edit.result.Lat == nil && hasChange(edit.changes, api.ImportFieldAddress) {
		row.addWarning(api.ImportFieldAddress, "town_not_found", nil)
	}
	return edit
}

// compareWithEarlierRows refuses a value that contradicts an earlier row of the same site.
// Of two spellings of one text, the earlier one stays.
func compareWithEarlierRows(site *siteRecord, row *parsedRow) {
	for _, change := range listChanges(sitesheet.SiteFields, site.fileValues, row.values) {
		oldText, isText := change.oldValue.(string)
		if isText && foldWords(oldText) == foldWords(change.newValue.(string)) {
			row.values[change.field.ID] = oldText
		} else if change.oldValue != nil {
			row.addError(change.field.ID, "conflicting_rows", locale.Params{"Row": site.firstRowNumber})
		}
	}
}

// resolveAddress keeps a site's address when the file has only some of its parts.
func resolveAddress(site *siteRecord, row *parsedRow) {
	address := row.values.GetText(api.ImportFieldAddress)
	switch {
	case site.Address == "":
		row.values[api.ImportFieldAddress] = row.getAddress()
	case containsWords(address, site.Address):
	case row.isPartOfAddress(site.Address):
		delete(row.values, api.ImportFieldAddress)
	case !row.hasStreet:
		delete(row.values, api.ImportFieldAddress)
		row.addWarning(api.ImportFieldAddress, "address_kept", nil)
	}
}

// resolveLocation decides what new coordinates, or a new address without them, do to the location.
func (c *changeSet) resolveLocation(input *api.SiteInput, site *siteRecord, row *parsedRow, changes []fieldChange) {
	_, hasPosition := row.getPosition()
	_, isSiteExact := site.getExactPosition()
	switch {
	case hasChange(changes, api.ImportFieldLat, api.ImportFieldLng):
		if _, isRowExact := row.getExactPosition(); isRowExact {
			input.LocationPrecision = new(api.LocationPrecisionExact)
		}
		row.comparePositionWithTown(input.Address, c.file.countries)
	case !hasChange(changes, api.ImportFieldAddress) || foldWords(input.Address) == foldWords(site.Address):
	case hasPosition || isSiteExact:
		row.addWarning(api.ImportFieldAddress, "position_kept", nil)
	default:
		input.Lat, input.Lng, input.LocationPrecision = nil, nil, nil
	}
}

func (e siteEdit) apply(site *siteRecord, row *parsedRow) {
	site.Site = e.result
	site.isChanged = site.isChanged || len(e.changes) > 0
	site.fileID = cmp.Or(site.fileID, row.values.GetText(api.ImportFieldSiteID))
	if site.firstRowNumber == 0 {
		site.firstRowNumber, site.fileValues = row.number, sitesheet.Values{}
	}
	maps.Copy(site.fileValues, row.values)
}
