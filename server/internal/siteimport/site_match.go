package siteimport

import (
	"fulmara/internal/api"
	"fulmara/internal/geo"
	"fulmara/internal/locale"
)

// With the same name and address, coordinates that differ by up to this are a corrected pin.
// Farther apart, they are two sites, such as two water towers of one village.
const maxPinCorrectionM = 250

// matchSite returns the site that the row describes, or nil for a new one. It adds an error to the
// row instead of guessing.
func (i *siteIndex) matchSite(row *parsedRow) *siteRecord {
	identity := identifyRow(row)
	candidates := i.sitesByKey[siteKey{fileID: identity.fileID}]
	if len(candidates) == 0 {
		candidates = i.findByReference(row, identity)
	}
	if len(candidates) == 0 {
		candidates = i.findByNameAndLocation(row, identity)
	}
	if len(candidates) > 1 {
		row.addError(api.ImportFieldName, "ambiguous_site", nil)
	}
	if len(candidates) > 0 {
		return candidates[0]
	}
	if namesake := i.unlistedByName[identity.name]; namesake != nil {
		row.addWarning(api.ImportFieldName, "same_name", locale.Params{"Address": namesake.Address})
	}
	return nil
}

func (i *siteIndex) findByReference(row *parsedRow, identity siteIdentity) []*siteRecord {
	candidates := i.findCandidates(siteKey{reference: identity.reference}, identity)
	hasName := func(site *siteRecord) bool { return identity.name == "" || foldName(site.Name) == identity.name }
	if namesakes := filter(candidates, hasName); len(namesakes) > 0 {
		return namesakes
	}
	// A row can rename a site or move it. One that does both more likely reuses the reference.
	if len(candidates) == 1 && !isSameLocation(row, candidates[0]) {
		row.addError(api.ImportFieldExternalReference, "reference_taken", locale.Params{"Name": candidates[0].Name})
	}
	return candidates
}

func (i *siteIndex) findByNameAndLocation(row *parsedRow, identity siteIdentity) []*siteRecord {
	if identity.position == "" {
		return i.findCandidates(identity.getAddressKey(), identity)
	}
	if candidates := i.findCandidates(identity.getPositionKey(), identity); len(candidates) > 0 {
		return candidates
	}
	return filter(i.sitesByKey[identity.getAddressKey()], func(site *siteRecord) bool {
		return !site.isPositionListed && isCompatible(&identity, &site.identity) && isNear(row, site)
	})
}

func (i *siteIndex) findCandidates(key siteKey, identity siteIdentity) []*siteRecord {
	return filter(i.sitesByKey[key], func(site *siteRecord) bool { return isCompatible(&identity, &site.identity) })
}

// isCompatible reports false when the ids or the references tell two sites apart.
func isCompatible(first, second *siteIdentity) bool {
	isDifferent := func(first, second string) bool { return first != "" && second != "" && first != second }
	return !isDifferent(first.fileID, second.fileID) && !isDifferent(first.reference, second.reference)
}

func isSameLocation(row *parsedRow, site *siteRecord) bool {
	return row.isPartOfAddress(site.Address) && isNear(row, site)
}

// isNear reports false only when both have exact coordinates, far apart.
func isNear(row *parsedRow, site *siteRecord) bool {
	rowPosition, isRowExact := row.getExactPosition()
	sitePosition, isSiteExact := site.getExactPosition()
	return !isRowExact || !isSiteExact || geo.ComputeDistanceM(rowPosition, sitePosition) <= maxPinCorrectionM
}

func filter[T any](items []T, isKept func(T) bool) []T {
	var keptItems []T
	for _, item := range items {
		if isKept(item) {
			keptItems = append(keptItems, item)
		}
	}
	return keptItems
}
