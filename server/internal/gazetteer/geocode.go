package gazetteer

import (
	"cmp"
	"slices"
	"strings"

	"fulmara/internal/geo"
)

const (
	maxResultCount = 10
	// A town is taken without asking when it outweighs every namesake by this factor.
	dominanceFactor = 10
	// A match on an alternate name, such as Vienne for Vienna, weighs this much less.
	alternateNameDivisor = 25
	// GeoNames gives many villages no population.
	minPopulation = 500
	// Entries of one name within this distance are one town.
	duplicateDistanceM = 10_000
	// In "Getafe, Madrid", the first town lies within this distance of the second.
	regionRadiusM = 150_000
)

// These departments have their own country code, and their addresses end with "France".
var frenchOverseasCodes = []string{"GP", "MQ", "GF", "RE", "YT"}

type match struct {
	Locality
	weight int
}

// FindLocalities returns the town of an address: none when it is unknown, and several, the most
// likely first, when it is ambiguous. An address whose country and postcode do not decide is looked
// up only in defaultCountries, when there are any.
func FindLocalities(text string, defaultCountries ...string) []Locality {
	address := parseAddress(text)
	if address.country == "" {
		address.defaultCountries = defaultCountries
	}
	matches := findMatches(address, address.postcodePhrase)
	isConsistent := true
	if len(matches) == 0 {
		matches, isConsistent = combinePhrases(address)
	}
	if isConsistent && len(matches) > 1 && matches[0].weight >= dominanceFactor*matches[1].weight {
		matches = matches[:1]
	}

	localities := make([]Locality, min(len(matches), maxResultCount))
	for index := range localities {
		localities[index] = matches[index].Locality
	}
	return localities
}

// combinePhrases narrows the last phrase's towns to the earlier phrases' towns near them.
// When two phrases name towns that are far apart, it returns both and false.
func combinePhrases(address parsedAddress) (matches []match, isConsistent bool) {
	for _, phrase := range slices.Backward(address.phrases) {
		phraseMatches := findMatches(address, phrase)
		nearbyMatches := slices.DeleteFunc(slices.Clone(phraseMatches), func(candidate match) bool {
			return !isNearAny(candidate, matches, regionRadiusM)
		})
		switch {
		case len(phraseMatches) == 0:
		case len(matches) == 0:
			matches = phraseMatches
		case len(nearbyMatches) > 0:
			matches = nearbyMatches
		default:
			return sortMatches(append(phraseMatches, matches...)), false
		}
	}
	return matches, true
}

// findMatches returns the distinct towns named phrase that fit the address's country and postcode.
func findMatches(address parsedAddress, phrase string) []match {
	if phrase == "" {
		return nil
	}
	index := getIndex()
	var matches, postcodeMatches []match
	for _, rowIndex := range index.listRowsByName(phrase) {
		locality := index.localities[rowIndex]
		candidate := match{Locality: locality, weight: max(locality.population, minPopulation)}
		if locality.foldedName != phrase {
			candidate.weight /= alternateNameDivisor
		}
		if !isInCountry(locality, address.country) {
			continue
		}
		matches = append(matches, candidate)
		if locality.postcodePrefix != "" && strings.HasPrefix(address.postcode, locality.postcodePrefix) {
			postcodeMatches = append(postcodeMatches, candidate)
		}
	}
	if len(postcodeMatches) > 0 {
		matches = postcodeMatches
	} else if len(address.defaultCountries) > 0 {
		matches = slices.DeleteFunc(matches, func(candidate match) bool { return !slices.Contains(address.defaultCountries, candidate.Country) })
	}

	var distinctMatches []match
	for _, candidate := range sortMatches(matches) {
		if !isNearAny(candidate, distinctMatches, duplicateDistanceM) {
			distinctMatches = append(distinctMatches, candidate)
		}
	}
	return distinctMatches
}

func isInCountry(locality Locality, country string) bool {
	return country == "" || country == locality.Country ||
		(country == "FR" && slices.Contains(frenchOverseasCodes, locality.Country))
}

func sortMatches(matches []match) []match {
	slices.SortStableFunc(matches, func(first, second match) int { return cmp.Compare(second.weight, first.weight) })
	return matches
}

func isNearAny(candidate match, others []match, maxDistanceM float64) bool {
	return slices.ContainsFunc(others, func(other match) bool {
		return geo.ComputeDistanceM(candidate.Position, other.Position) <= maxDistanceM
	})
}
