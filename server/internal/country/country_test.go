package country_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/country"
)

func TestListHasTheCountriesOfISO3166AndKosovo(t *testing.T) {
	assert.Len(t, country.List(api.LanguageEn), 249+1)
}

func TestListNamesCountriesInEachLanguage(t *testing.T) {
	expectedNames := map[api.Language]string{
		api.LanguageEn: "Poland",
		api.LanguageFr: "Pologne",
		api.LanguageEs: "Polonia",
		api.LanguagePt: "Polónia",
	}
	for language, expectedName := range expectedNames {
		assert.Contains(t, country.List(language), api.Country{Code: "PL", Name: expectedName})
	}
}

func TestListSortsAccentedNamesWithTheirBaseLetter(t *testing.T) {
	countries := country.List(api.LanguageFr)

	egyptIndex := slices.Index(countries, api.Country{Code: "EG", Name: "Égypte"})
	franceIndex := slices.Index(countries, api.Country{Code: "FR", Name: "France"})

	assert.Positive(t, egyptIndex)
	assert.Less(t, egyptIndex, franceIndex)
}

func TestIsValidAcceptsOnlyCurrentCountries(t *testing.T) {
	for code, expected := range map[string]bool{"FR": true, "MQ": true, "fr": false, "EU": false, "SU": false, "ZZ": false} {
		assert.Equal(t, expected, country.IsValid(code), code)
	}
}
