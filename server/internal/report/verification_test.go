package report_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func (f fixture) openVerificationPage(report api.Report, language string) *testserver.Response {
	visitor := f.server.NewClient("").WithHeader("Accept-Language", language)
	return visitor.Get(strings.TrimPrefix(*report.VerificationURL, f.server.URL)).RequireStatus(http.StatusOK)
}

func (f fixture) readVerificationPage(report api.Report) string {
	return string(f.openVerificationPage(report, "en").Body)
}

func TestVerificationPageShowsIssuerNumberDateAndSHA256WithoutAnAccount(t *testing.T) {
	f := newFixture(t)
	report := f.publishToCustomer()

	assertContainsAll(t, f.readVerificationPage(report),
		report.IssuerName, "No. 2027-0001, revision 1", "15 June 2027", *report.Sha256, "Latest revision")
}

func TestVerificationPageNamesNoSitePersonOrContent(t *testing.T) {
	f := newFixture(t)
	f.server.ExecuteSQL("UPDATE companies SET name = 'Rhône Foudre'")
	report := f.publishToCustomer()

	page := f.readVerificationPage(report)

	for _, privateText := range []string{report.SiteName, report.AuthorName, report.Title, report.ID.String(), f.site.Address} {
		assert.NotContains(t, page, privateText)
	}
}

func TestVerificationPageHidesTheGenuineResultUntilAFileIsHashed(t *testing.T) {
	f := newFixture(t)

	assert.Regexp(t, `<p id="match"[^>]* hidden>`, f.readVerificationPage(f.publishToCustomer()))
}

func TestVerificationPageWarnsOfASupersededRevision(t *testing.T) {
	f := newFixture(t)
	original := f.publishToCustomer()

	f.admin.PublishReport(f.createRevision(original).ID)

	assert.Contains(t, f.readVerificationPage(original), "A newer revision replaces this report.")
}

func TestVerificationPageFollowsTheVisitorsLanguage(t *testing.T) {
	f := newFixture(t)

	assert.Contains(t, string(f.openVerificationPage(f.publishToCustomer(), "es-ES").Body), "Verificar un informe")
}

func TestVerificationPageEscapesTheIssuersName(t *testing.T) {
	f := newFixture(t)
	f.server.ExecuteSQL("UPDATE companies SET name = '<b>Rods</b> & Co'")

	assert.Contains(t, f.readVerificationPage(f.publishToCustomer()), "&lt;b&gt;Rods&lt;/b&gt; &amp; Co")
}

func TestVerificationPageIsNotFoundByTheReportsID(t *testing.T) {
	f := newFixture(t)

	response := f.server.NewClient("").Get("/verify/" + f.publishToCustomer().ID.String())

	assert.Contains(t, string(response.RequireStatus(http.StatusNotFound).Body), "No report has this address")
}
