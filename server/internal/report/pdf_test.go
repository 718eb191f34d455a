package report_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/pdf/pdftest"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

func TestFirstPageIdentifiesTheIssuerSiteCustomerAndReport(t *testing.T) {
	f := newFixture(t, func(input *api.SiteInput) { input.CustomerName = new("Logistique Garnier") })
	f.server.ExecuteSQL("UPDATE companies SET name = 'Rhône Foudre', registration_number = '812 345 678'")

	firstPage := pdftest.ReadPages(t, f.renderFile(f.createInspection().ID))[0]

	assertContainsAll(t, firstPage,
		"Rhône Foudre", "Registration no. 812 345 678", f.site.Address, "Customer Logistique Garnier",
		"Report no. 2027-0001 Revision 1 Date of issue 15 June 2027 Issued by "+f.admin.User.DisplayName)
}

func TestVerdictAndConclusionPrecedeTheDetails(t *testing.T) {
	f := newFixture(t)

	text := f.renderText(f.createInspection().ID, func(input *api.ReportInput) { input.Conclusion = new("Nothing to do.") })

	assert.Regexp(t, "The installation passed its inspection .* Conclusion Nothing to do. .* Checklist .* Signatures", text)
}

func TestPDFEmbedsTheCompanysLogo(t *testing.T) {
	f := newFixture(t)
	f.admin.Upload(http.MethodPut, "/company/logo", nil, "logo.jpg", picturetest.CreateJPEG(t, 300, 100)).RequireStatus(http.StatusOK)

	images := pdftest.ReadJPEGs(t, f.renderFile(f.createInspection().ID))

	assert.Equal(t, 300, images[0].Bounds().Dx())
}

func TestEveryPageOfADraftHasAWatermark(t *testing.T) {
	f := newFixture(t)

	pages := pdftest.ReadPages(t, f.admin.DownloadReport(f.admin.CreateDraftReport(f.site.ID).ID))

	for index, page := range pages {
		assert.Contains(t, page, fmt.Sprintf("Page %d of %d DRAFT", index+1, len(pages)))
	}
}

func TestPublishedPDFHasItsVerificationAddressAndNoWatermark(t *testing.T) {
	f := newFixture(t)
	report := f.publishToCustomer()

	text := pdftest.ReadText(t, f.customer.DownloadReport(report.ID))

	assert.Contains(t, text, *report.VerificationURL)
	assert.NotContains(t, text, "DRAFT")
}

func TestFileNameHeaderKeepsOnlyTheWordsOfTheSiteName(t *testing.T) {
	f := newFixture(t)
	f.server.ExecuteSQL("UPDATE sites SET name = ?", "../Dépôt \"A\"\r\nX: 100% 🌩")

	response := f.customer.Get(getPath(f.publishToCustomer()) + "/pdf")

	assert.Equal(t, "attachment; filename=2027-0001-r1-depot-a-x-100.pdf", response.Header.Get("Content-Disposition"))
}

func TestTemplateSyntaxInUserTextIsPrintedLiterally(t *testing.T) {
	f := newFixture(t)

	text := f.renderStudyText(api.StudyKindEse, func(inputs testserver.JSON) {
		inputs["points"].([]testserver.JSON)[1]["name"] = "{{.Distance}} <b>%s</b>"
	})

	assert.Contains(t, text, "{{.Distance}} <b>%s</b> is 12.2 m outside.")
}

func TestEveryKindHasAllItsTextsAndGlyphsInEveryLanguage(t *testing.T) {
	f := newFixture(t)
	sourceIDs := []uuid.UUID{f.createInspection(testserver.WithFailedItem(api.InspectionItemKeySpd)).ID}
	for _, kind := range []api.StudyKind{api.StudyKindLevel, api.StudyKindEse, api.StudyKindConventional, api.StudyKindRisk} {
		sourceIDs = append(sourceIDs, f.admin.CreateStudy(f.site.ID, kind).ID)
	}

	for _, language := range locale.Languages {
		for _, sourceID := range sourceIDs {
			text := f.renderText(sourceID, func(input *api.ReportInput) { input.Language = &language })

			assert.Contains(t, text, locale.Translate(language, "pdf.site.title", nil))
			assert.NotRegexp(t, "□|<no value>|%!", text)
		}
	}
}
