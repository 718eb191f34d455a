// Package locale translates and formats the server's texts.
package locale

import (
	"embed"
	"fmt"
	"io/fs"
	"sync"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"fulmara/internal/api"
)

// Params holds a message's template values. "Count" also selects the plural form.
type Params = map[string]any

//go:embed messages/*.json
var messageFiles embed.FS

var getBundle = sync.OnceValue(func() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	paths, _ := fs.Glob(messageFiles, "messages/*.json") // Fails only on a malformed pattern.
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(fmt.Errorf("load embedded %s: %w", path, err))
		}
	}
	return bundle
})

// Translate returns the message id in the language, with float64 parameters formatted for it.
// An unknown id is a programming error and panics.
func Translate(language api.Language, id string, params Params) string {
	data := make(Params, len(params))
	for name, value := range params {
		if number, ok := value.(float64); ok {
			value = FormatNumber(language, number, 6)
		}
		data[name] = value
	}
	text, err := i18n.NewLocalizer(getBundle(), string(language)).Localize(&i18n.LocalizeConfig{
		MessageID:    id,
		TemplateData: data,
		PluralCount:  params["Count"],
	})
	// A message without plural forms gives its text together with an error when there is a count.
	if err != nil && text == "" {
		panic(fmt.Errorf("translate %q to %s: %w", id, language, err))
	}
	return text
}
