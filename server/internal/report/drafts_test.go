package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestDraftTakesItsTitleAndKindFromItsSource(t *testing.T) {
	f := newFixture(t)

	draft := f.admin.CreateReport(f.site.ID, f.createInspection().ID)

	assert.Equal(t, "Inspection report – ESE rod", draft.Title)
	assert.Equal(t, api.ReportKindInspection, draft.Kind)
	assert.Equal(t, api.ReportStateDraft, draft.State)
}

func TestOneDraftIsCreatedByConcurrentIdenticalRequests(t *testing.T) {
	f := newFixture(t)
	input := api.ReportInput{ID: new(uuid.New()), SiteID: f.site.ID, SourceID: f.createInspection().ID}

	statusCounts := testserver.CountStatuses(20, func(int) *testserver.Response { return f.admin.Post("/reports", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statusCounts)
}

func TestDraftIsRefusedForAnUnfinishedInspection(t *testing.T) {
	f := newFixture(t)
	inspection := f.createInspection(testserver.WithDraftState)

	f.admin.Post("/reports", api.ReportInput{SiteID: f.site.ID, SourceID: inspection.ID}).RequireInvalidField("sourceId")
}

func TestDraftIsForbiddenToTheCustomer(t *testing.T) {
	f := newFixture(t)

	response := f.customer.Post("/reports", api.ReportInput{SiteID: f.site.ID, SourceID: f.createInspection().ID})

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestDraftIsRefusedOnAPlanWithoutReports(t *testing.T) {
	f := newFixture(t)
	f.admin.SetPlan(api.PlanIDCustomer)

	response := f.admin.Post("/reports", api.ReportInput{SiteID: f.site.ID, SourceID: f.createInspection().ID})

	response.RequireError(http.StatusForbidden, "plan_limit")
}

func TestTitleFollowsTheLanguageWhenADraftIsUpdated(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateReport(f.site.ID, f.createInspection().ID)
	input := newUpdateInput(draft)
	input.Language = new(api.LanguageFr)

	updated := testserver.Decode[api.Report](f.admin.Put(getPath(draft), input), http.StatusOK)

	assert.Equal(t, "Rapport de vérification – Paratonnerre PDA", updated.Title)
}

func TestUpdateIsRefusedWithAStaleVersion(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)
	f.admin.Put(getPath(draft), newUpdateInput(draft)).RequireStatus(http.StatusOK)

	f.admin.Put(getPath(draft), newUpdateInput(draft)).RequireError(http.StatusConflict, "version_conflict")
}

func TestDraftIsGoneOnceDeleted(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)

	f.admin.Delete(getPath(draft)).RequireStatus(http.StatusNoContent)

	f.admin.RequireReportNotFound(draft.ID)
}

func TestDraftIsDeletedWithItsStudy(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)

	f.admin.Delete("/studies/" + draft.SourceID.String()).RequireStatus(http.StatusNoContent)

	f.admin.RequireReportNotFound(draft.ID)
}

func TestDraftsAreDeletedWithTheirSite(t *testing.T) {
	f := newFixture(t)
	f.admin.CreateDraftReport(f.site.ID)
	f.admin.CreateReport(f.site.ID, f.createInspection().ID)

	f.deleteSite()

	assert.Zero(t, f.server.CountRows("reports", "true"))
}

func TestDraftShowsNoSiteDataOnceTheAppointmentHasEnded(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)

	f.endAppointment()

	f.admin.Get(getPath(draft) + "/pdf").RequireStatus(http.StatusNotFound)
	f.admin.SubmitPublication(draft.ID).RequireStatus(http.StatusNotFound)
}

func TestSourcesAreTheStudiesAndFinalInspectionsOfTheSite(t *testing.T) {
	f := newFixture(t)
	f.admin.CreateStudy(f.site.ID, api.StudyKindRisk)
	f.admin.CreateStudy(f.admin.CreateSite().ID, api.StudyKindLevel)
	f.createInspection()
	f.createInspection(testserver.WithDraftState)

	sources := testserver.Decode[api.ReportSourcePage](f.admin.Get("/report-sources?siteId="+f.site.ID.String()), http.StatusOK)

	var titles []string
	for _, source := range sources.Items {
		titles = append(titles, source.Title)
	}
	assert.ElementsMatch(t, []string{"Risk assessment", "Inspection report – ESE rod"}, titles)
}
