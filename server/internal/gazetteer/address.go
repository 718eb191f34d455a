package gazetteer

import (
	"regexp"
	"slices"
	"strings"
	"sync"
	"unicode"

	"fulmara/internal/locale"
	"fulmara/internal/textfold"
)

// parsedAddress is what an address says about its town.
type parsedAddress struct {
	// phrases are the folded runs of words that can name a town, in the address's order.
	phrases []string
	// postcodePhrase is the phrase that follows the postcode.
	postcodePhrase string
	postcode       string
	country        string
	// defaultCountries is empty when the address names its country.
	defaultCountries []string
}

// A name is read as a town of this size rather than as a country: Granada is also Grenada in Spanish.
const minCityPopulation = 100_000

var (
	segmentSeparator = regexp.MustCompile(`[,;/()\n]|\s[-–]\s`)
	postcodePattern  = regexp.MustCompile(`^\d{5}$`)

	streetPrefixes = strings.Fields(`
		rue avenue av bd boulevard chemin route rte quai allee impasse place cours lieu zi za zac bis ter
		calle c avenida avda plaza paseo carretera ctra camino carrer poligono ronda
		rua r estrada travessa largo praca alameda rodovia`)
	streetSuffixes = strings.Fields("street road avenue lane drive square")
	abbreviations  = map[string]string{"st": "saint", "ste": "sainte", "sta": "santa", "sto": "santo"}
)

var getCountryCodes = sync.OnceValue(func() map[string]string {
	codesByName := map[string]string{"uk": "GB", "usa": "US"}
	isVisited := map[string]bool{}
	for _, locality := range getIndex().localities {
		if isVisited[locality.Country] {
			continue
		}
		isVisited[locality.Country] = true
		for _, language := range locale.Languages {
			name := locale.FormatCountry(language, locality.Country)
			codesByName[strings.Join(textfold.SplitWords(name), " ")] = locality.Country
		}
	}
	return codesByName
})

func parseAddress(text string) parsedAddress {
	var address parsedAddress
	segments := segmentSeparator.Split(text, -1)
	for index, segment := range segments {
		words := textfold.SplitWords(segment)
		// "Toledo 5, Madrid" starts with a street, although no word says so.
		isStreetLine := index == 0 && len(segments) > 1 &&
			slices.ContainsFunc(words, hasDigit) && !slices.ContainsFunc(words, postcodePattern.MatchString)
		if !isStreetLine {
			address.addSegment(words)
		}
	}

	lastIndex := len(address.phrases) - 1
	if lastIndex >= 0 && !isCityName(address.phrases[lastIndex]) {
		address.country = getCountryCodes()[address.phrases[lastIndex]]
	}
	if address.country != "" && lastIndex > 0 {
		address.phrases = address.phrases[:lastIndex]
	}
	return address
}

func isCityName(phrase string) bool {
	index := getIndex()
	return slices.ContainsFunc(index.listRowsByName(phrase), func(rowIndex int32) bool {
		locality := &index.localities[rowIndex]
		return locality.foldedName == phrase && locality.population >= minCityPopulation
	})
}

// addSegment splits the words at each number and adds the runs between.
func (a *parsedAddress) addSegment(words []string) {
	var precedingNumber string
	for len(words) > 0 {
		runLength := slices.IndexFunc(words, func(word string) bool { return hasDigit(word) || word == "cedex" })
		if runLength < 0 {
			a.addRun(words, precedingNumber)
			return
		}
		a.addRun(words[:runLength], precedingNumber)
		precedingNumber, words = words[runLength], words[runLength+1:]
		if postcodePattern.MatchString(precedingNumber) {
			a.postcode = precedingNumber
		}
	}
}

func (a *parsedAddress) addRun(words []string, precedingNumber string) {
	followsPostcode := postcodePattern.MatchString(precedingNumber)
	if len(words) == 0 || (!followsPostcode && slices.Contains(streetPrefixes, words[0])) {
		return
	}
	var nameWords []string
	for _, word := range words {
		if expansion, ok := abbreviations[word]; ok {
			word = expansion
		}
		nameWords = append(nameWords, word)
		if slices.Contains(streetSuffixes, word) {
			nameWords = nil
		}
	}
	phrase := strings.Join(nameWords, " ")
	// Two letters alone are a state's code, as in "Santos - SP".
	if len(phrase) > 2 || followsPostcode {
		a.phrases = append(a.phrases, phrase)
	}
	if followsPostcode {
		a.postcodePhrase = phrase
	}
}

func hasDigit(word string) bool {
	return strings.ContainsFunc(word, unicode.IsDigit)
}
