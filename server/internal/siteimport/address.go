package siteimport

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/gazetteer"
	"fulmara/internal/textfold"
)

// A country with a smaller share of a file's towns is more likely that of a few namesakes.
const minCountryShare = 0.15

var (
	fourDigitPattern = regexp.MustCompile(`^\d{4}$`)
	// The postcodes of these countries have five digits and can start with 0.
	fiveDigitPostcodeCountries = []string{"FR", "ES", "DE", "IT", "FI", "MX", "US"}
)

// joinAddress replaces the street, postcode, town, region and country by one address.
func (r *parsedRow) joinAddress() {
	street, town := r.values.GetText(api.ImportFieldAddress), r.values.GetText(api.ImportFieldTown)
	region, country := r.values.GetText(api.ImportFieldRegion), r.values.GetText(api.ImportFieldCountry)
	postcode := restorePostcode(r.values.GetText(api.ImportFieldPostcode), town, country)
	locality := strings.TrimSpace(postcode + " " + town)
	// The address column can already be complete.
	if postcode != "" && containsWords(street, locality) {
		locality = ""
	}
	r.hasStreet = street != ""
	r.addressParts = slices.DeleteFunc([]string{street, locality, region, country}, func(part string) bool { return part == "" })
	if len(r.addressParts) > 0 {
		r.values[api.ImportFieldAddress] = strings.Join(r.addressParts, ", ")
	}
}

// restorePostcode undoes a spreadsheet's conversion of 01000 to the number 1000 or 1000.0.
func restorePostcode(postcode, town, country string) string {
	postcode = strings.TrimSuffix(postcode, ".0")
	if !fourDigitPattern.MatchString(postcode) {
		return postcode
	}
	towns := gazetteer.FindLocalities(fmt.Sprintf("0%s %s, %s", postcode, town, country))
	isElsewhere := func(town gazetteer.Locality) bool { return !slices.Contains(fiveDigitPostcodeCountries, town.Country) }
	if len(towns) == 0 || slices.ContainsFunc(towns, isElsewhere) {
		return postcode
	}
	return "0" + postcode
}

// inferCountries returns the countries of the rows' towns, so that in a list of Spanish towns
// Guadalajara is not the larger one in Mexico.
func inferCountries(rows []*parsedRow) []string {
	isCounted, townCounts := map[gazetteer.Locality]bool{}, map[string]float64{}
	for _, row := range rows {
		if towns := gazetteer.FindLocalities(row.values.GetText(api.ImportFieldAddress)); len(towns) == 1 && !isCounted[towns[0]] {
			isCounted[towns[0]] = true
			townCounts[towns[0].Country]++
		}
	}
	var countries []string
	for country, townCount := range townCounts {
		if townCount >= minCountryShare*float64(len(isCounted)) {
			countries = append(countries, country)
		}
	}
	return countries
}

// getAddress returns the row's address. Without one, its coordinates serve as the address.
func (r *parsedRow) getAddress() string {
	address := r.values.GetText(api.ImportFieldAddress)
	if position, ok := r.getPosition(); ok && address == "" {
		return fmt.Sprintf("%.5f, %.5f", position.Lat, position.Lng)
	}
	return address
}

// isPartOfAddress reports whether the row's address cells only repeat parts of address.
func (r *parsedRow) isPartOfAddress(address string) bool {
	return !slices.ContainsFunc(r.addressParts, func(part string) bool { return !containsWords(address, part) })
}

func containsWords(text, part string) bool {
	return strings.Contains(" "+foldWords(text)+" ", " "+foldWords(part)+" ")
}

// foldWords drops the case, accents and punctuation of text.
func foldWords(text string) string {
	return strings.Join(textfold.SplitWords(text), " ")
}
