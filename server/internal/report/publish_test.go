package report_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func computeSHA256(file []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(file))
}

func TestPublishedReportCarriesTheSHA256OfItsFile(t *testing.T) {
	f := newFixture(t)

	published := f.publishToCustomer()

	assert.Equal(t, computeSHA256(f.customer.DownloadReport(published.ID)), *published.Sha256)
}

func TestEachCompanyNumbersItsOwnReports(t *testing.T) {
	f := newFixture(t)
	competitor := f.server.CreateCompanyAdmin(api.PlanIDProSolo)

	first, second := f.publishToCustomer(), f.publishToCustomer()
	competing := competitor.CreatePublishedReport(competitor.CreateSite().ID)

	assert.Equal(t, []string{"2027-0001", "2027-0002", "2027-0001"}, []string{*first.Number, *second.Number, *competing.Number})
}

func TestNumbersRestartInANewYear(t *testing.T) {
	f := newFixture(t)
	f.publishToCustomer()

	f.server.AdvanceClock(365 * 24 * time.Hour)

	assert.Equal(t, "2028-0001", *f.publishToCustomer().Number)
}

func TestSecondPublicationChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.publishToCustomer()
	f.server.Clock.Advance(48 * time.Hour)

	assert.Equal(t, expected, f.admin.PublishReport(expected.ID, f.addViewer()))
}

func TestConcurrentPublicationsUseOneNumberAndSendOneEmail(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)

	statusCounts := testserver.CountStatuses(8, func(int) *testserver.Response { return f.admin.SubmitPublication(draft.ID, f.customer) })

	f.server.WaitForOutbox()
	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Len(t, f.server.Mail.ListMessages(f.customer.User.Email), 1)
	assert.Equal(t, "2027-0002", *f.publishToCustomer().Number)
}

func TestPublicationIsRefusedWhenTheDraftChangedAfterItsPreview(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)
	f.admin.Put(getPath(draft), newUpdateInput(draft)).RequireStatus(http.StatusOK)

	response := f.admin.Post(getPath(draft)+"/publish", testserver.JSON{"sharedWith": []string{}, "version": draft.Version})

	response.RequireError(http.StatusConflict, "version_conflict")
}

func TestPublicationIsRefusedAfterADowngrade(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)
	f.admin.SetPlan(api.PlanIDFree)

	f.admin.SubmitPublication(draft.ID).RequireError(http.StatusForbidden, "plan_limit")
}

func TestPublishedReportCannotBeUpdatedOrDeleted(t *testing.T) {
	f := newFixture(t)
	published := f.publishToCustomer()

	f.admin.Put(getPath(published), newUpdateInput(published)).RequireError(http.StatusConflict, "report_published")
	f.admin.Delete(getPath(published)).RequireError(http.StatusConflict, "report_published")
}

func TestRecipientKeepsTheSameFileAfterALaterChange(t *testing.T) {
	changes := map[string]func(fixture, api.Report){
		"site renamed": func(f fixture, _ api.Report) { f.server.ExecuteSQL("UPDATE sites SET name = 'Renamed'") },
		"source deleted": func(f fixture, published api.Report) {
			f.admin.Delete("/studies/" + published.SourceID.String()).RequireStatus(http.StatusNoContent)
		},
		"superseded":   func(f fixture, published api.Report) { f.admin.PublishReport(f.createRevision(published).ID) },
		"downgrade":    func(f fixture, _ api.Report) { f.admin.SetPlan(api.PlanIDFree) },
		"site deleted": func(f fixture, _ api.Report) { f.deleteSite() },
		"author and company deleted": func(f fixture, _ api.Report) {
			f.admin.DeleteWithPassword("/company").RequireStatus(http.StatusNoContent)
			f.admin.DeleteWithPassword("/me").RequireStatus(http.StatusNoContent)
			f.server.RunJob("purge_deleted_accounts")
		},
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			published := f.publishToCustomer()

			applyChange(f, published)
			f.server.RunJob("delete_queued_files")

			assert.Equal(t, *published.Sha256, computeSHA256(f.customer.DownloadReport(published.ID)))
			assert.Equal(t, published.SiteName, f.customer.GetReport(published.ID).SiteName)
		})
	}
}
