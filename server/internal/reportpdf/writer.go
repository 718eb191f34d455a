// Package reportpdf composes reports and logbooks from stored records. It computes no result and does no I/O.
//
// Message ids that start with "app." are the app's own texts, copied by `npm run generate:texts`.
package reportpdf

import (
	"fmt"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/pdf"
)

// formatter translates and formats values in one language.
type formatter struct {
	language api.Language
}

// writer adds the blocks of a document about one site.
type writer struct {
	formatter
	*pdf.Document
	site model.Site
}

func newWriter(language api.Language, site model.Site, options pdf.Options) writer {
	f := formatter{language}
	options.Subject = site.Name
	options.Language = string(language)
	options.FormatPageNumber = func(pageNumber, pageCount int) string {
		return f.translateWith("pdf.page", locale.Params{"Number": pageNumber, "Total": pageCount})
	}
	return writer{formatter: f, Document: pdf.NewDocument(options), site: site}
}

func (f formatter) translate(id string) string {
	return locale.Translate(f.language, id, nil)
}

func (f formatter) translateWith(id string, params locale.Params) string {
	return locale.Translate(f.language, id, params)
}

func (f formatter) translateEnum(groupID string, value any) string {
	return f.translate(fmt.Sprintf("%s.%s", groupID, value))
}

func (f formatter) newFact(labelID, value string) pdf.Fact {
	return pdf.Fact{Label: f.translate(labelID), Value: value}
}

func (f formatter) newColumn(titleID string, weight float64) pdf.Column {
	return pdf.Column{Title: f.translate(titleID), Weight: weight}
}

func (f formatter) newNumericColumn(titleID string, weight float64) pdf.Column {
	return pdf.Column{Title: f.translate(titleID), Weight: weight, IsNumeric: true}
}

func (f formatter) newWarning(textID string) pdf.Callout {
	return pdf.Callout{Tone: pdf.ToneWarning, Text: f.translate(textID)}
}
