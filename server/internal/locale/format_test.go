package locale

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
)

func TestNumberUsesTheLanguagesSeparators(t *testing.T) {
	for language, expected := range map[api.Language]string{
		api.LanguageEn: "14,827.4",
		api.LanguageFr: "14\u00a0827,4",
		api.LanguageEs: "14.827,4",
		api.LanguagePt: "14\u00a0827,4",
	} {
		assert.Equal(t, expected, FormatNumber(language, 14827.43, 1))
	}
}

func TestDateNamesTheMonthInTheLanguage(t *testing.T) {
	date := time.Date(2027, time.February, 8, 0, 0, 0, 0, time.UTC)

	assert.Equal(t, "8 de fevereiro de 2027", FormatDate(api.LanguagePt, date))
}
