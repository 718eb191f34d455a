package email

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"
)

//go:embed layout.html
var layoutSource string

var layoutTemplate = template.Must(template.New("layout").Funcs(template.FuncMap{
	// html/template replaces a URL whose scheme it does not know, such as fulmara://.
	"trustURL": func(url string) template.URL { return template.URL(url) }, //nolint:gosec // Link.URL has no user input.
}).Parse(layoutSource))

// RenderText returns the plain-text body of message.
func RenderText(message Message) string {
	blocks := append([]string{message.Subject}, message.Paragraphs...)
	if message.Code != "" {
		blocks = append(blocks, message.Code)
	}
	for _, item := range message.Items {
		blocks = append(blocks, strings.TrimSpace(item.Title+"\n"+item.Detail))
	}
	if message.Action != nil {
		blocks = append(blocks, message.Action.Label+"\n"+message.Action.URL)
	}
	blocks = append(blocks, strings.TrimSpace("-- \nFulmara\n"+message.Footer))
	return strings.Join(blocks, "\n\n") + "\n"
}

// RenderHTML returns the HTML body of message.
func RenderHTML(message Message) (string, error) {
	var body strings.Builder
	if err := layoutTemplate.Execute(&body, message); err != nil {
		return "", fmt.Errorf("render e-mail %s: %w", message.ID, err)
	}
	return body.String(), nil
}
