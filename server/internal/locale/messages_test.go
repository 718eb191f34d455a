package locale

import (
	"encoding/json"
	"fmt"
	"io/fs"
	"maps"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

func readMessages(t *testing.T, language api.Language) map[string]any {
	paths, err := fs.Glob(messageFiles, fmt.Sprintf("messages/*.%s.json", language))
	require.NoError(t, err)
	messages := map[string]any{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var fileMessages map[string]any
		require.NoError(t, json.Unmarshal(content, &fileMessages))
		for id, message := range fileMessages {
			assert.Nil(t, messages[id], "%s repeats the id %s", path, id)
			messages[id] = message
		}
	}
	return messages
}

func listPlaceholders(message any) []string {
	placeholders := regexp.MustCompile(`\{\{\.\w+\}\}`).FindAllString(fmt.Sprint(message), -1)
	return slices.Compact(slices.Sorted(slices.Values(placeholders)))
}

func TestEveryLanguageHasEveryMessage(t *testing.T) {
	expectedIDs := slices.Collect(maps.Keys(readMessages(t, api.LanguageEn)))
	for _, language := range Languages {
		assert.ElementsMatch(t, expectedIDs, slices.Collect(maps.Keys(readMessages(t, language))), language)
	}
}

func TestTranslationsKeepThePlaceholders(t *testing.T) {
	englishMessages := readMessages(t, api.LanguageEn)
	for _, language := range Languages {
		for id, message := range readMessages(t, language) {
			assert.Equal(t, listPlaceholders(englishMessages[id]), listPlaceholders(message), "%s in %s", id, language)
		}
	}
}

func TestCountSelectsThePluralForm(t *testing.T) {
	for count, expected := range map[int]string{1: "Votre offre permet 1 site.", 10: "Votre offre permet 10 sites."} {
		assert.Equal(t, expected, Translate(api.LanguageFr, "error.plan_limit_sites", Params{"Count": count}))
	}
}

func TestCountIsIgnoredByAMessageWithoutPluralForms(t *testing.T) {
	assert.Equal(t, "This field is required.", Translate(api.LanguageEn, "field.required", Params{"Count": 1}))
}
