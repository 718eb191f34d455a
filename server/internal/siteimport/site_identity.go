package siteimport

import (
	"cmp"
	"fmt"
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/geo"
	"fulmara/internal/optional"
	"fulmara/internal/textfold"
)

// siteKey is one way to look up sites. Only the fields of that way are set.
type siteKey struct {
	fileID, reference, name, address, position string
}

// siteIdentity holds, in folded form, all that a row or a record says about which site it is.
type siteIdentity siteKey

func identifyRow(row *parsedRow) siteIdentity {
	identity := siteIdentity{
		fileID:    row.values.GetText(api.ImportFieldSiteID),
		reference: textfold.Fold(row.values.GetText(api.ImportFieldExternalReference)),
		name:      foldName(row.values.GetText(api.ImportFieldName)),
		address:   foldWords(row.getAddress()),
	}
	if position, ok := row.getExactPosition(); ok {
		identity.position = formatPositionKey(position)
	}
	return identity
}

func identifySite(site *siteRecord) siteIdentity {
	identity := siteIdentity{
		fileID:    site.fileID,
		reference: textfold.Fold(optional.GetOr(site.ExternalReference, "")),
		name:      foldName(site.Name),
		address:   foldWords(site.Address),
	}
	if position, ok := site.getExactPosition(); ok {
		identity.position = formatPositionKey(position)
	}
	return identity
}

func (s siteIdentity) getPositionKey() siteKey { return siteKey{name: s.name, position: s.position} }
func (s siteIdentity) getAddressKey() siteKey  { return siteKey{name: s.name, address: s.address} }

// listKeys returns the keys that say more than the name.
func (s siteIdentity) listKeys() []siteKey {
	keys := []siteKey{{fileID: s.fileID}, {reference: s.reference}, s.getPositionKey(), s.getAddressKey()}
	return slices.DeleteFunc(keys, func(key siteKey) bool { return key == siteKey{} || key == siteKey{name: s.name} })
}

// foldName keeps a name that has no letter or digit, which would otherwise equal every such name.
func foldName(name string) string {
	return cmp.Or(foldWords(name), name)
}

func formatPositionKey(position geo.Point) string {
	return fmt.Sprintf("%.5f,%.5f", position.Lat, position.Lng)
}

func (r *parsedRow) getExactPosition() (geo.Point, bool) {
	position, ok := r.getPosition()
	return position, ok && r.values.GetText(api.ImportFieldLocationPrecision) != string(api.LocationPrecisionLocality)
}

func (s *siteRecord) getExactPosition() (geo.Point, bool) {
	position, ok := s.Position()
	return position, ok && *s.LocationPrecision == api.LocationPrecisionExact
}
