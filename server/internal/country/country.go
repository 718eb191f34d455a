// Package country lists the ISO 3166-1 countries with their CLDR names.
package country

import (
	"slices"
	"sync"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"fulmara/internal/api"
	"fulmara/internal/locale"
)

// CLDR still knows these codes of dissolved countries, and names no single successor.
var withdrawnCodes = []string{"AN", "CS", "FQ", "NT", "PC", "SU", "YU"}

var getRegions = sync.OnceValue(func() map[string]language.Region {
	regions := map[string]language.Region{}
	for _, region := range language.Supported.Regions() {
		// A reserved code, such as that of the Canary Islands, has no UN M49 number.
		isCurrentCountry := region.IsCountry() && region.M49() != 0 && region.Canonicalize() == region
		if isCurrentCountry && !slices.Contains(withdrawnCodes, region.String()) {
			regions[region.String()] = region
		}
	}
	return regions
})

// IsValid reports whether code is the upper-case alpha-2 code of a country.
func IsValid(code string) bool {
	_, isKnown := getRegions()[code]
	return isKnown
}

// List returns every country, named and sorted in lang.
func List(lang api.Language) []api.Country {
	tag := locale.GetTag(lang)
	namer := display.Regions(tag)
	countries := make([]api.Country, 0, len(getRegions()))
	for code, region := range getRegions() {
		countries = append(countries, api.Country{Code: code, Name: namer.Name(region)})
	}
	collator := collate.New(tag)
	slices.SortFunc(countries, func(left, right api.Country) int {
		return collator.CompareString(left.Name, right.Name)
	})
	return countries
}
