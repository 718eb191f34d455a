package membership_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// history is a site shared by a company and its customer, with a technician's work on it.
type history struct {
	server                      *testserver.Server
	admin, technician, customer *testserver.Client
	site                        api.Site
	// recordPaths and filePaths are readable by everyone who can read the site.
	recordPaths []string
	filePaths   []string
	studyPath   string
	// The technician published this report to the customer and the admin.
	reportID uuid.UUID
}

func createHistory(t *testing.T) history {
	server := testserver.Start(t)
	admin, customer := server.CreateCompanyAdmin(api.PlanIDProTeam), server.CreateCustomer(api.PlanIDFree)
	technician := server.CreateTechnician(admin)
	// The older site is the one that the free plan keeps writable.
	admin.CreateSite()
	server.Clock.Advance(time.Minute)
	site := technician.CreateSite()
	server.AddSiteMember(site.ID, customer, api.SiteRoleCustomer)

	installation := technician.CreateInstallation(site.ID)
	inspection := technician.CreateInspection(installation.ID, testserver.WithFailedItem(api.InspectionItemKeyRodHead))
	defectPath := "/defects/" + technician.ListDefects(site.ID)[0].ID.String()
	technician.Post(defectPath+"/fix", testserver.JSON{"note": "Replaced"}).RequireStatus(http.StatusOK)
	recordPaths := []string{
		"/installations/" + installation.ID.String(),
		"/inspections/" + inspection.ID.String(),
		defectPath,
	}
	recordPaths = append(recordPaths, createSiteActivity(technician, customer, site, installation.ID)...)
	filePaths := []string{
		"/photos/" + technician.CreatePhoto(site.ID).ID.String(),
		"/documents/" + technician.CreateDocument(site.ID).ID.String() + "/pdf",
	}
	studyPath := "/studies/" + technician.CreateStudy(site.ID, api.StudyKindLevel).ID.String()
	report := technician.PublishReport(technician.CreateReport(site.ID, inspection.ID).ID, customer, admin)
	return history{server, admin, technician, customer, site, recordPaths, filePaths, studyPath, report.ID}
}

// createSiteActivity returns the paths of a sensor, the site's timeline and its conversation.
func createSiteActivity(technician, customer *testserver.Client, site api.Site, installationID uuid.UUID) []string {
	server := technician.Server
	pairing := technician.PairSensor(installationID)
	for strikeCount := range 2 {
		server.Clock.Advance(time.Second)
		server.PostReadings(pairing.Key, testserver.JSON{"strike_count": strikeCount}).RequireStatus(http.StatusOK)
	}
	viewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	message := viewer.SendText(customer.CreateConversation(api.ConversationInput{SiteID: &site.ID}).ID, "Hello")
	return []string{
		"/sensors/" + pairing.Sensor.ID.String(),
		"/sites/" + site.ID.String() + "/events",
		"/conversations/" + message.ConversationID.String() + "/messages",
	}
}

// readRecords leaves out the assignments, and the authors' ids: a purge keeps only their names.
func (h history) readRecords(reader *testserver.Client) []testserver.JSON {
	paths := h.recordPaths
	if reader != h.customer {
		paths = append(paths, h.studyPath)
	}
	var records []testserver.JSON
	for _, path := range paths {
		record := testserver.Decode[testserver.JSON](reader.Get(path), http.StatusOK)
		for _, field := range []string{"authorId", "fixedById", "assigneeId", "assigneeName", "assignees"} {
			delete(record, field)
		}
		records = append(records, record)
	}
	for _, path := range h.filePaths {
		records = append(records, testserver.JSON{"content": reader.Get(path).RequireStatus(http.StatusOK).Body})
	}
	return records
}

func (h history) deleteAndPurge(user *testserver.Client, path string) {
	user.DeleteWithPassword(path).RequireStatus(http.StatusNoContent)
	h.server.RunJob("purge_deleted_accounts")
	h.server.RunJob("delete_queued_files")
}

func TestCustomerLosesNoRecord(t *testing.T) {
	for name, applyChange := range map[string]func(history){
		"when the technician is removed": func(h history) {
			h.admin.Delete(h.technician.GetMemberPath()).RequireStatus(http.StatusNoContent)
		},
		"when the technician deletes their account": func(h history) { h.deleteAndPurge(h.technician, "/me") },
		"when the company downgrades":               func(h history) { h.admin.OrderPlan(api.PlanIDFree) },
		"when the company deletes the site": func(h history) {
			h.admin.Delete("/sites/" + h.site.ID.String()).RequireStatus(http.StatusNoContent)
		},
		"when the company and all its members are deleted": func(h history) {
			h.deleteAndPurge(h.technician, "/me")
			h.deleteAndPurge(h.admin, "/company")
			h.deleteAndPurge(h.admin, "/me")
		},
		"when they end the appointment": func(h history) { h.endAppointment() },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			history := createHistory(t)
			expectedRecords := history.readRecords(history.customer)
			expectedPDF := history.customer.DownloadReport(history.reportID)

			applyChange(history)

			assert.Equal(t, expectedPDF, history.customer.DownloadReport(history.reportID))
			assert.Equal(t, expectedRecords, history.readRecords(history.customer))
		})
	}
}

func TestCompanyLosesNoRecord(t *testing.T) {
	for name, applyChange := range map[string]func(history){
		"when the technician leaves": func(h history) {
			h.technician.Delete(h.technician.GetMemberPath()).RequireStatus(http.StatusNoContent)
		},
		"when the technician deletes their account": func(h history) { h.deleteAndPurge(h.technician, "/me") },
		"when it downgrades":                        func(h history) { h.admin.OrderPlan(api.PlanIDFree) },
		"when the customer deletes the site": func(h history) {
			h.customer.Delete("/sites/" + h.site.ID.String()).RequireStatus(http.StatusNoContent)
		},
		"when the customer deletes their account": func(h history) { h.deleteAndPurge(h.customer, "/me") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			history := createHistory(t)
			expectedRecords := history.readRecords(history.admin)
			expectedPDF := history.admin.DownloadReport(history.reportID)

			applyChange(history)

			assert.Equal(t, expectedPDF, history.admin.DownloadReport(history.reportID))
			assert.Equal(t, expectedRecords, history.readRecords(history.admin))
		})
	}
}

func (h history) endAppointment() {
	h.customer.Delete("/sites/" + h.site.ID.String() + "/company").RequireStatus(http.StatusNoContent)
}

func TestFormerContractorReadsNothingOfTheSite(t *testing.T) {
	t.Parallel()
	history := createHistory(t)

	history.endAppointment()

	for _, path := range slices.Concat(history.recordPaths, history.filePaths, []string{history.studyPath}) {
		history.admin.Get(path).RequireError(http.StatusNotFound, "not_found")
		history.technician.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestNewContractorReadsTheWholeHistory(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	newAdmin := history.server.CreateCompanyAdmin(api.PlanIDProSolo)
	expectedRecords := history.readRecords(history.admin)

	history.endAppointment()
	history.customer.ShareSite(history.site.ID, newAdmin, api.InvitationKindSiteCompany)

	assert.Equal(t, expectedRecords, history.readRecords(newAdmin))
}

func TestOnlyPublishedReportsRemainWhenTheLastPartyDeletesTheSite(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.admin.CreateDraftReport(history.site.ID)
	history.endAppointment()

	history.customer.Delete("/sites/" + history.site.ID.String()).RequireStatus(http.StatusNoContent)

	for _, table := range []string{"installations", "inspections", "defects", "studies", "photos", "documents", "sensors", "site_events", "messages"} {
		assert.Zero(t, history.server.CountRows(table, "true"), table)
	}
	assert.Equal(t, 1, history.server.CountRows("reports", "true"))
	assert.Equal(t, history.admin.DownloadReport(history.reportID), history.customer.DownloadReport(history.reportID))
}

func TestOnlyReportsWithARecipientRemainAfterTheirCompanyIsPurged(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.admin.CreateDraftReport(history.site.ID)
	history.admin.CreatePublishedReport(history.site.ID)

	history.deleteAndPurge(history.admin, "/company")

	assert.Equal(t, 1, history.server.CountRows("reports", "true"))
	assert.Equal(t, history.reportID, history.customer.GetReport(history.reportID).ID)
}

func TestRemovedMemberGetsNoNewAlert(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.admin.Delete(history.technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	history.server.IngestEvents(history.server.NewStrike(history.site, 1000))

	assert.Len(t, history.customer.ListAlerts(), 1)
	assert.Zero(t, history.server.CountRows("alerts", "user_id = ?", history.technician.User.ID))
}

func TestRemovedAdminLosesTheCompanysReportsThatTheyReceived(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.admin.Post(history.technician.GetMemberPath()+"/handover", nil).RequireStatus(http.StatusNoContent)

	history.technician.Delete(history.admin.GetMemberPath()).RequireStatus(http.StatusNoContent)

	history.admin.StartOtherSession().RequireReportNotFound(history.reportID)
}

func TestRemovedMemberKeepsAReportReceivedFromAnotherCompany(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	auditor := history.server.CreateCompanyAdmin(api.PlanIDProSolo)
	history.server.AddSiteMember(history.site.ID, auditor, api.SiteRoleProfessional)
	report := auditor.CreatePublishedReport(history.site.ID, history.technician)

	history.admin.Delete(history.technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, report.ID, history.technician.StartOtherSession().GetReport(report.ID).ID)
}
