package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/pdf/pdftest"
)

func TestPublishedRevisionKeepsTheNumberAndSupersedesThePrevious(t *testing.T) {
	f := newFixture(t)
	original := f.publishToCustomer()

	revision := f.admin.PublishReport(f.createRevision(original).ID, f.customer)

	superseded := f.customer.GetReport(original.ID)
	assert.Equal(t, original.Number, revision.Number)
	assert.Equal(t, revision.PublishedAt, superseded.SupersededAt)
	assert.Equal(t, &revision.ID, superseded.NextID)
}

func TestRevisionPrintsWhichOneItReplaces(t *testing.T) {
	f := newFixture(t)

	revision := f.admin.PublishReport(f.createRevision(f.publishToCustomer()).ID)

	assert.Contains(t, pdftest.ReadText(t, f.admin.DownloadReport(revision.ID)), "Revision 2 (replaces 1)")
}

func TestDraftRevisionChangesNothingForRecipients(t *testing.T) {
	f := newFixture(t)
	original := f.publishToCustomer()
	expected := f.customer.GetReport(original.ID)

	f.createRevision(original)

	assert.Equal(t, expected, f.customer.GetReport(original.ID))
}

func TestSecondRevisionOfTheSameReportIsRefused(t *testing.T) {
	f := newFixture(t)
	original := f.publishToCustomer()
	f.createRevision(original)

	response := f.admin.Post("/reports", api.ReportInput{SiteID: f.site.ID, SourceID: original.SourceID, PreviousID: &original.ID})

	response.RequireError(http.StatusConflict, "report_already_revised")
}

func TestRevisionIsRefusedOnAnotherKindOfSource(t *testing.T) {
	f := newFixture(t)
	original := f.publishToCustomer()

	response := f.admin.Post("/reports", api.ReportInput{SiteID: f.site.ID, SourceID: f.createInspection().ID, PreviousID: &original.ID})

	response.RequireInvalidField("sourceId")
}

func TestRevisionIsRefusedOnAnotherSite(t *testing.T) {
	f := newFixture(t)
	original := f.publishToCustomer()
	study := f.admin.CreateStudy(f.admin.CreateSite().ID, api.StudyKindLevel)

	response := f.admin.Post("/reports", api.ReportInput{SiteID: study.SiteID, SourceID: study.ID, PreviousID: &original.ID})

	response.RequireInvalidField("previousId")
}
