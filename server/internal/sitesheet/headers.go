package sitesheet

import (
	"regexp"
	"slices"
	"strings"
	"sync"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/textfold"
)

const maxHeaderBytes = 100

var bracketPattern = regexp.MustCompile(`\(.*?\)|\[.*?\]`)

// RecognizeHeaders returns the field of each header, or api.ImportFieldIgnored. A field goes to
// the first header that is its label, else to the first synonym, else to the first with its keyword.
func RecognizeHeaders(headers []string) []api.ImportField {
	fields := slices.Repeat([]api.ImportField{api.ImportFieldIgnored}, len(headers))
	for _, findField := range []func(words []string) api.ImportField{getLabelIndex().findField, getSynonymIndex().findField, findFieldByKeyword} {
		for index, header := range headers {
			if fields[index] != api.ImportFieldIgnored || len(header) > maxHeaderBytes {
				continue
			}
			field := findField(splitHeader(header))
			// In Spanish, longitud is both the longitude and the length.
			if field == api.ImportFieldLng && GetHeaderUnit(header) == "m" {
				field = api.ImportFieldLengthM
			}
			if field != "" && !slices.Contains(fields, field) {
				fields[index] = field
			}
		}
	}
	return fields
}

// GetHeaderUnit returns the word of a header that can be a unit, as in "Height (ft)".
func GetHeaderUnit(header string) string {
	words := textfold.SplitWords(header)
	if len(words) == 0 {
		return ""
	}
	return words[len(words)-1]
}

// IsUnit reports whether text is only a unit of some field, as "ft" and "(m)" are.
func IsUnit(text string) bool {
	words := textfold.SplitWords(text)
	return len(words) == 1 && slices.ContainsFunc(Fields, func(field Field) bool { return field.Units[words[0]] != 0 })
}

func splitHeader(header string) []string {
	return removeWords(textfold.SplitWords(bracketPattern.ReplaceAllString(textfold.Fold(header), " ")), ignoredWords)
}

func removeWords(words, removedWords []string) []string {
	return slices.DeleteFunc(slices.Clone(words), func(word string) bool { return slices.Contains(removedWords, word) })
}

// headerIndex maps the joined words of a header to its field.
type headerIndex map[string]api.ImportField

func (i headerIndex) addHeader(header string, field api.ImportField) {
	i[strings.Join(splitHeader(header), "")] = field
}

func (i headerIndex) findField(words []string) api.ImportField {
	if field, ok := i[strings.Join(words, "")]; ok {
		return field
	}
	// "Date of last inspection" and "Last inspection date".
	if field := i[strings.Join(removeWords(words, dateWords), "")]; field == api.ImportFieldLastInspectionOn {
		return field
	}
	return ""
}

var getLabelIndex = sync.OnceValue(func() headerIndex {
	index := headerIndex{}
	for _, field := range Fields {
		// Another system's "site_id" is a reference.
		if field.ID != api.ImportFieldSiteID && field.ID != api.ImportFieldInstallationID {
			index.addHeader(string(field.ID), field.ID)
		}
		for _, language := range locale.Languages {
			index.addHeader(GetLabel(language, field.ID), field.ID)
		}
	}
	return index
})

var getSynonymIndex = sync.OnceValue(func() headerIndex {
	index := headerIndex{}
	for field, headers := range synonyms {
		for header := range strings.SplitSeq(headers, ",") {
			index.addHeader(header, field)
		}
	}
	return index
})

func findFieldByKeyword(words []string) api.ImportField {
	var fields []api.ImportField
	for field, fieldKeywords := range keywords {
		if containsAny(words, fieldKeywords) {
			fields = append(fields, field)
		}
	}
	if len(fields) > 1 {
		// "Town name" is the town, and "GPS latitude" the latitude.
		fields = slices.DeleteFunc(fields, func(field api.ImportField) bool {
			return field == api.ImportFieldName || field == api.ImportFieldCoordinates
		})
	}
	if len(fields) != 1 || containsAny(words, otherSubjects) {
		return ""
	}
	return fields[0]
}
