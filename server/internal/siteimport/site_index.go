package siteimport

import (
	"slices"

	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// siteIndex holds the stored sites and those that earlier rows created.
type siteIndex struct {
	actor      model.User
	sitesByKey map[siteKey][]*siteRecord
	// isListedKey holds the reference, address and position keys of the file's rows.
	isListedKey map[siteKey]bool
	// unlistedByName holds a stored site of each name that no row has the key of.
	unlistedByName map[string]*siteRecord
}

func newSiteIndex(actor model.User, storedSites []*siteRecord, rows []*parsedRow) *siteIndex {
	index := &siteIndex{
		actor:          actor,
		sitesByKey:     map[siteKey][]*siteRecord{},
		isListedKey:    map[siteKey]bool{},
		unlistedByName: map[string]*siteRecord{},
	}
	for _, row := range rows {
		for _, key := range identifyRow(row).listKeys() {
			index.isListedKey[key] = true
		}
	}
	for _, site := range storedSites {
		index.addSite(site)
		if !slices.ContainsFunc(site.identity.listKeys(), func(key siteKey) bool { return index.isListedKey[key] }) {
			index.unlistedByName[site.identity.name] = site
		}
	}
	return index
}

// addSite indexes the site under its current keys. It stays under its former ones too.
func (i *siteIndex) addSite(site *siteRecord) {
	identity, holderID := identifySite(site), plan.GetHolderID(i.actor)
	site.identity = identity
	site.isPositionListed = identity.position != "" && i.isListedKey[identity.getPositionKey()]
	isOwnSite := (site.CompanyID != nil && *site.CompanyID == holderID) || (site.OwnerID != nil && *site.OwnerID == i.actor.ID)
	// The same reference means something else in another firm's numbering.
	if !isOwnSite {
		identity.reference = ""
	}
	for _, key := range append(identity.listKeys(), siteKey{name: identity.name}) {
		if !slices.Contains(site.indexKeys, key) {
			site.indexKeys = append(site.indexKeys, key)
			i.sitesByKey[key] = append(i.sitesByKey[key], site)
		}
	}
}
