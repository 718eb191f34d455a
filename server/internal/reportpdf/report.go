package reportpdf

import (
	"strconv"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

// Report holds everything that a report prints.
type Report struct {
	Record   model.Report
	Source   Source
	Site     Site
	Issuer   model.Company
	LogoJPEG []byte
	// PhotoJPEGs has an entry for each of Record.Photos, which is nil until that photo is uploaded.
	PhotoJPEGs [][]byte
	// MissingPhotos are the photos of the inspection that the report leaves out and the server never received.
	MissingPhotos []api.ReportSourcePhoto
	IssuedAt      time.Time
	// VerificationURL is empty for a draft.
	VerificationURL string
}

// body is the part of a report that depends on the kind of its source.
type body interface {
	buildSummary() summary
	writeDetails()
}

// summary is what the first page says about a source.
type summary struct {
	verdict pdf.Callout
	metrics []pdf.Fact
	// notices are the findings that limit the verdict.
	notices []pdf.Callout
}

// RenderReport returns the report's PDF.
func RenderReport(report Report) ([]byte, error) {
	w := newWriter(report.Record.Language, report.Site.Site, buildReportOptions(report))
	content, err := w.newBody(report.Source)
	if err != nil {
		return nil, err
	}
	w.writeLetterhead(report.Issuer, report.LogoJPEG)
	w.writeTitleBlock(report)

	overview := content.buildSummary()
	w.AddVerdict(overview.verdict)
	w.AddMetrics(overview.metrics...)
	w.AddNotices(overview.notices...)
	if missingCount := len(report.MissingPhotos); missingCount > 0 {
		w.AddNotices(pdf.Callout{Text: w.translateWith("pdf.photos.not_received", locale.Params{"Count": missingCount})})
	}
	if conclusion := report.Record.Conclusion; conclusion != nil {
		w.AddHeading(w.translate("pdf.conclusion"))
		w.AddParagraph(*conclusion)
	}
	w.writeSite(report.Site)
	content.writeDetails()
	w.writePhotos(report)
	w.writeMissingPhotos(report.MissingPhotos)
	w.writeSignatures(report)
	return w.Encode()
}

func buildReportOptions(report Report) pdf.Options {
	record := report.Record
	f := formatter{record.Language}
	options := pdf.Options{Title: record.Title, Issuer: report.Issuer.Name, CreatedAt: report.IssuedAt}
	if record.State == api.ReportStateDraft {
		options.Watermark = f.translate("pdf.draft")
		options.Reference = options.Watermark
	} else {
		options.Reference = FormatReference(record.Language, record)
	}
	return options
}

// FormatReference returns the number and revision of a published report.
func FormatReference(language api.Language, record model.Report) string {
	return locale.Translate(language, "pdf.reference", locale.Params{"Number": *record.Number, "Revision": record.Revision})
}

func (w writer) writeLetterhead(issuer model.Company, logoJPEG []byte) {
	details := []string{
		joinDetails(optional.GetOr(issuer.Address, ""), locale.FormatCountry(w.language, optional.GetOr(issuer.Country, ""))),
		joinDetails(optional.GetOr(issuer.Phone, ""), optional.GetOr(issuer.Email, "")),
		optional.GetOr(issuer.Website, ""),
	}
	if issuer.RegistrationNumber != nil {
		details = append(details, w.translateWith("pdf.registration", locale.Params{"Number": *issuer.RegistrationNumber}))
	}
	w.AddLetterhead(pdf.Letterhead{Name: issuer.Name, Details: details, LogoJPEG: logoJPEG})
}

func (w writer) writeTitleBlock(report Report) {
	record := report.Record
	revision := strconv.Itoa(record.Revision)
	if record.Revision > 1 {
		revision = w.translateWith("pdf.revision_replaces", locale.Params{"Revision": record.Revision, "Previous": record.Revision - 1})
	}
	w.AddTitleBlock(pdf.TitleBlock{
		Title:   w.getKindTitle(record.Kind),
		Subject: w.site.Name,
		Detail:  report.Source.GetName(w.language),
		Facts: []pdf.Fact{
			w.newFact("pdf.number", optional.GetOr(record.Number, w.translate("pdf.draft"))),
			w.newFact("pdf.revision", revision),
			w.newFact("pdf.issued_on", w.formatLocalDate(report.IssuedAt)),
			w.newFact("pdf.author", record.AuthorName),
		},
		VerificationURL: report.VerificationURL,
	})
}

func (w writer) writeSignatures(report Report) {
	author := pdf.Signature{
		Role: w.translate("pdf.author"), Name: report.Record.AuthorName, Detail: report.Issuer.Name, Prompt: w.translate("pdf.signature.author"),
	}
	verification := pdf.Verification{Title: w.translate("pdf.draft"), Text: w.translate("pdf.verification.draft")}
	if report.Record.State == api.ReportStatePublished {
		author.Detail = w.translateWith("pdf.signature.published",
			locale.Params{"Company": report.Issuer.Name, "Date": w.formatLocalDate(report.IssuedAt)})
		verification = pdf.Verification{
			Title: w.translate("pdf.verification.title"), Text: w.translate("pdf.verification.text"), URL: report.VerificationURL,
		}
	}
	customer := pdf.Signature{
		Role: w.translate("pdf.signature.received"), Name: report.Site.Customer, Prompt: w.translate("pdf.signature.customer"),
	}
	w.AddHeading(w.translate("pdf.signature.title"))
	w.AddSignatureBlock([]pdf.Signature{author, customer}, verification)
}
