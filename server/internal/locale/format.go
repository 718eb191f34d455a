package locale

import (
	"fmt"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"fulmara/internal/api"
)

// Languages lists the supported languages.
var Languages = []api.Language{api.LanguageEn, api.LanguageFr, api.LanguageEs, api.LanguagePt}

var tags = map[api.Language]language.Tag{
	api.LanguageEn: language.BritishEnglish,
	api.LanguageFr: language.French,
	api.LanguageEs: language.EuropeanSpanish,
	api.LanguagePt: language.EuropeanPortuguese,
}

// GetTag returns the regional variant in which the language is written.
func GetTag(userLanguage api.Language) language.Tag {
	return tags[userLanguage]
}

// MatchLanguage returns the first supported language of an Accept-Language header, or English.
func MatchLanguage(acceptLanguage string) api.Language {
	acceptedTags, _, _ := language.ParseAcceptLanguage(acceptLanguage) // A malformed header gives no tags.
	for _, tag := range acceptedTags {
		base, _ := tag.Base()
		if candidate := api.Language(base.String()); candidate.Valid() {
			return candidate
		}
	}
	return api.LanguageEn
}

// FormatNumber writes value with the language's separators and no trailing zeros.
func FormatNumber(language api.Language, value float64, maxFractionDigits int) string {
	decimal := number.Decimal(value, number.MaxFractionDigits(maxFractionDigits))
	return message.NewPrinter(tags[language]).Sprint(decimal)
}

// FormatDate writes the calendar day of date, with the month in words.
func FormatDate(language api.Language, date time.Time) string {
	month := Translate(language, fmt.Sprintf("month.%d", date.Month()), nil)
	return Translate(language, "format.date", Params{"Day": date.Day(), "Month": month, "Year": date.Year()})
}

// FormatCountry returns the name of an ISO 3166-1 alpha-2 code, or "" when the code is unknown.
func FormatCountry(userLanguage api.Language, countryCode string) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return ""
	}
	return display.Regions(tags[userLanguage]).Name(region)
}
