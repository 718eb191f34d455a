package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestReportIsHiddenFromSiteMembersWhoAreNotRecipients(t *testing.T) {
	f := newFixture(t)

	report := f.addTechnician().CreatePublishedReport(f.site.ID)

	for _, member := range []*testserver.Client{f.admin, f.customer, f.addViewer(), f.addTechnician()} {
		member.RequireReportNotFound(report.ID)
		assert.Empty(t, listReportIDs(member, "siteId="+f.site.ID.String()))
	}
}

func TestReportIsHiddenFromAPlatformAdmin(t *testing.T) {
	f := newFixture(t)

	f.server.CreatePlatformAdmin().RequireReportNotFound(f.publishToCustomer().ID)
}

func TestAuthorsRightsPassToTheAdminsWhenTheAuthorLeaves(t *testing.T) {
	f := newFixture(t)
	technician := f.addTechnician()
	report := technician.CreatePublishedReport(f.site.ID)

	technician.Delete(technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	technician.RequireReportNotFound(report.ID)
	assert.True(t, f.admin.GetReport(report.ID).CanManage)
	assert.Equal(t, &technician.User.ID, f.admin.GetReport(report.ID).AuthorID)
}

func TestInheritedDraftIsPublishedInTheNameOfTheAdmin(t *testing.T) {
	f := newFixture(t)
	technician := f.addTechnician()
	draft := technician.CreateDraftReport(f.site.ID)
	f.admin.Delete(technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &f.admin.User.ID, f.admin.PublishReport(draft.ID).AuthorID)
}

func TestInheritedReportIsListedOnceForAnAdminWhoAlsoReceivedIt(t *testing.T) {
	f := newFixture(t)
	technician := f.addTechnician()
	report := technician.CreatePublishedReport(f.site.ID, f.admin)
	f.admin.Delete(technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{report.ID}, listReportIDs(f.admin, ""))
}

func TestCompanyKeepsItsPublishedReportWhenItsAppointmentEnds(t *testing.T) {
	f := newFixture(t)
	report := f.publishToCustomer()

	f.endAppointment()

	assert.Equal(t, *report.Sha256, computeSHA256(f.admin.DownloadReport(report.ID)))
}

func TestListIsFilteredByCategory(t *testing.T) {
	f := newFixture(t)
	draft, published := f.admin.CreateDraftReport(f.site.ID), f.publishToCustomer()
	received := f.addTechnician().CreatePublishedReport(f.site.ID, f.admin)

	for category, expected := range map[string]api.Report{"draft": draft, "published": published, "received": received} {
		assert.Equal(t, []uuid.UUID{expected.ID}, listReportIDs(f.admin, "category="+category), category)
	}
}

func TestListIsFilteredBySite(t *testing.T) {
	f := newFixture(t)
	expected := f.admin.CreateDraftReport(f.site.ID)
	f.admin.CreateDraftReport(f.admin.CreateSite().ID)

	assert.Equal(t, []uuid.UUID{expected.ID}, listReportIDs(f.admin, "siteId="+f.site.ID.String()))
}

func TestListPagesThroughOwnAndReceivedReportsNewestFirst(t *testing.T) {
	f := newFixture(t)
	oldest := f.admin.CreateDraftReport(f.site.ID)
	f.server.Clock.Advance(time.Minute)
	middle := f.addTechnician().CreatePublishedReport(f.site.ID, f.admin)
	f.server.Clock.Advance(time.Minute)
	newest := f.publishToCustomer()

	firstPage := testserver.Decode[api.ReportPage](f.admin.Get("/reports?limit=1"), http.StatusOK)

	assert.Equal(t, newest.ID, firstPage.Items[0].ID)
	assert.Equal(t, []uuid.UUID{middle.ID, oldest.ID}, listReportIDs(f.admin, "cursor="+*firstPage.NextCursor))
}
