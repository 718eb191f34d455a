package sitesheet

import (
	"regexp"
	"slices"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/textfold"
)

// choice is a value of a Choice field, and the folded words that name it in any language.
type choice struct {
	value    string
	keywords []string
}

func newChoice[T ~string](value T, keywords string) choice {
	return choice{value: string(value), keywords: strings.Fields(keywords)}
}

var choicesByField = map[api.ImportField][]choice{
	api.ImportFieldLocationPrecision: {
		newChoice(api.LocationPrecisionExact, "exact exacte exacta exata"),
		newChoice(api.LocationPrecisionLocality, "locality approximate approximative aproximada"),
	},
	api.ImportFieldInstallationType: {
		newChoice(api.InstallationTypeEseRod, "ese pda pdc pdi streamer amorcage cebado ionizacao ionizante"),
		newChoice(api.InstallationTypeSingleRod, "single simple simples pts"),
		newChoice(api.InstallationTypeFranklinRod, "franklin"),
		newChoice(api.InstallationTypeMesh, "mesh maillee maillage malla malha faraday"),
		newChoice(api.InstallationTypeShieldedRoom, "shielded blinde apantallada blindada"),
		newChoice(api.InstallationTypeSurgeProtector, "surge spd dps parafoudre parafoudres sobretensiones sobretensao"),
	},
	api.ImportFieldStandard: {
		newChoice(api.InstallationStandardIec62305, "62305 iec cei"),
		newChoice(api.InstallationStandardNfC17102, "102 17102"),
		newChoice(api.InstallationStandardOther, "other autre otra outra"),
	},
	api.ImportFieldLevel: {
		newChoice(api.ProtectionLevelI, "i 1"),
		newChoice(api.ProtectionLevelII, "ii 2"),
		newChoice(api.ProtectionLevelIII, "iii 3"),
		newChoice(api.ProtectionLevelIV, "iv 4"),
	},
}

// Splits "NP2" and "NFC17-102" too.
var choiceWordPattern = regexp.MustCompile(`\d+|\pL+`)

// ParseChoice returns the one choice of the field that text names.
func ParseChoice(id api.ImportField, text string) (string, bool) {
	words := choiceWordPattern.FindAllString(textfold.Fold(text), -1)
	var values []string
	for _, candidate := range choicesByField[id] {
		if containsAny(words, candidate.keywords) {
			values = append(values, candidate.value)
		}
	}
	if len(values) != 1 {
		return "", false
	}
	return values[0], true
}

// GetChoiceLabel returns the name of a choice.
func GetChoiceLabel(language api.Language, id api.ImportField, value string) string {
	switch id {
	case api.ImportFieldInstallationType:
		return locale.Translate(language, "app.installations.type."+value, nil)
	case api.ImportFieldStandard:
		return locale.Translate(language, "app.installations.standard."+value, nil)
	case api.ImportFieldLocationPrecision:
		return locale.Translate(language, "sheet.precision."+value, nil)
	default:
		return value
	}
}

// ListChoices returns the choices of a field: none unless its kind is Choice.
func ListChoices(language api.Language, id api.ImportField) []api.ImportChoice {
	var choices []api.ImportChoice
	for _, candidate := range choicesByField[id] {
		choices = append(choices, api.ImportChoice{Value: candidate.value, Label: GetChoiceLabel(language, id, candidate.value)})
	}
	return choices
}

// ListChoiceLabels returns the labels of ListChoices.
func ListChoiceLabels(language api.Language, id api.ImportField) []string {
	var labels []string
	for _, candidate := range ListChoices(language, id) {
		labels = append(labels, candidate.Label)
	}
	return labels
}

func containsAny(words, keywords []string) bool {
	return slices.ContainsFunc(words, func(word string) bool { return slices.Contains(keywords, word) })
}
