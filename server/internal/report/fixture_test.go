package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/pdf/pdftest"
	"fulmara/internal/testserver"
)

// fixture is a company's site with its customer.
type fixture struct {
	t        *testing.T
	server   *testserver.Server
	admin    *testserver.Client
	customer *testserver.Client
	site     api.Site
}

func newFixture(t *testing.T, siteChanges ...func(*api.SiteInput)) fixture {
	t.Parallel()
	server := testserver.Start(t)
	admin, customer := server.CreateCompanyAdmin(api.PlanIDProTeam), server.CreateCustomer(api.PlanIDFree)
	site := admin.CreateSite(siteChanges...)
	server.AddSiteMember(site.ID, customer, api.SiteRoleCustomer)
	return fixture{t: t, server: server, admin: admin, customer: customer, site: site}
}

func (f fixture) addTechnician() *testserver.Client {
	technician := f.server.CreateTechnician(f.admin)
	f.server.AddSiteMember(f.site.ID, technician, api.SiteRoleProfessional)
	return technician
}

func (f fixture) addViewer() *testserver.Client {
	viewer := f.server.CreateCustomer(api.PlanIDFree)
	f.server.AddSiteMember(f.site.ID, viewer, api.SiteRoleViewer)
	return viewer
}

func (f fixture) publishToCustomer() api.Report {
	return f.admin.CreatePublishedReport(f.site.ID, f.customer)
}

func (f fixture) createRevision(previous api.Report) api.Report {
	return f.admin.CreateReport(f.site.ID, previous.SourceID, func(input *api.ReportInput) { input.PreviousID = &previous.ID })
}

func (f fixture) createInspection(changes ...func(*api.InspectionInput)) api.Inspection {
	return f.admin.CreateInspection(f.admin.CreateInstallation(f.site.ID).ID, changes...)
}

// deleteSite needs both parties, because the first one only detaches itself.
func (f fixture) deleteSite() {
	f.customer.Delete("/sites/" + f.site.ID.String()).RequireStatus(http.StatusNoContent)
	f.admin.Delete("/sites/" + f.site.ID.String()).RequireStatus(http.StatusNoContent)
}

func (f fixture) endAppointment() {
	f.customer.Delete("/sites/" + f.site.ID.String() + "/company").RequireStatus(http.StatusNoContent)
}

func (f fixture) renderFile(sourceID uuid.UUID, changes ...func(*api.ReportInput)) []byte {
	return f.admin.DownloadReport(f.admin.PublishReport(f.admin.CreateReport(f.site.ID, sourceID, changes...).ID).ID)
}

func (f fixture) renderText(sourceID uuid.UUID, changes ...func(*api.ReportInput)) string {
	return pdftest.ReadText(f.t, f.renderFile(sourceID, changes...))
}

func (f fixture) renderStudyText(kind api.StudyKind, changes ...func(testserver.JSON)) string {
	return f.renderText(f.admin.CreateStudy(f.site.ID, kind, changes...).ID)
}

func getPath(report api.Report) string {
	return "/reports/" + report.ID.String()
}

func newUpdateInput(report api.Report) api.ReportInput {
	return api.ReportInput{SiteID: *report.SiteID, SourceID: report.SourceID, Version: &report.Version}
}

func listReportIDs(client *testserver.Client, query string) []uuid.UUID {
	var reportIDs []uuid.UUID
	for _, report := range testserver.Decode[api.ReportPage](client.Get("/reports?"+query), http.StatusOK).Items {
		reportIDs = append(reportIDs, report.ID)
	}
	return reportIDs
}

func assertContainsAll(t *testing.T, text string, expectedParts ...string) {
	t.Helper()
	for _, expectedPart := range expectedParts {
		assert.Contains(t, text, expectedPart)
	}
}
