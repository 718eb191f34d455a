package report_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/reportsharing"
	"fulmara/internal/testserver"
)

func setRecipients(author *testserver.Client, report api.Report, recipients ...*testserver.Client) *testserver.Response {
	return author.Put(getPath(report)+"/recipients", testserver.NewRecipientsInput(recipients...))
}

func getSelectionByUser(author *testserver.Client, report api.Report) map[uuid.UUID]bool {
	selection := map[uuid.UUID]bool{}
	for _, recipient := range testserver.Decode[api.ReportRecipientPage](author.Get(getPath(report)+"/recipients"), http.StatusOK).Items {
		selection[recipient.UserID] = recipient.IsSelected
	}
	return selection
}

func TestCustomerAndAdminsArePreselectedForADraft(t *testing.T) {
	f := newFixture(t)
	technician, viewer := f.addTechnician(), f.addViewer()

	selection := getSelectionByUser(technician, technician.CreateDraftReport(f.site.ID))

	assert.Equal(t, map[uuid.UUID]bool{f.customer.User.ID: true, f.admin.User.ID: true, viewer.User.ID: false}, selection)
}

func TestEarlierRecipientsArePreselectedForARevision(t *testing.T) {
	f := newFixture(t)
	insurer := f.server.CreateCustomer(api.PlanIDFree)

	revision := f.createRevision(f.admin.CreatePublishedReport(f.site.ID, insurer))

	assert.True(t, getSelectionByUser(f.admin, revision)[insurer.User.ID])
}

func TestOnlyItsRecipientsAreSelectedForAPublishedReport(t *testing.T) {
	f := newFixture(t)
	viewer := f.addViewer()

	selection := getSelectionByUser(f.admin, f.admin.CreatePublishedReport(f.site.ID, viewer))

	assert.Equal(t, map[uuid.UUID]bool{f.customer.User.ID: false, viewer.User.ID: true}, selection)
}

func TestSiteMembersAreNotNamedToAFormerContractor(t *testing.T) {
	f := newFixture(t)
	report := f.publishToCustomer()
	f.endAppointment()
	f.addViewer()

	assert.Equal(t, map[uuid.UUID]bool{f.customer.User.ID: true}, getSelectionByUser(f.admin, report))
}

func TestReplacingRecipientsMovesAccess(t *testing.T) {
	f := newFixture(t)
	report, viewer := f.publishToCustomer(), f.addViewer()

	setRecipients(f.admin, report, viewer).RequireStatus(http.StatusOK)

	f.customer.RequireReportNotFound(report.ID)
	assert.Equal(t, report.Sha256, viewer.GetReport(report.ID).Sha256)
}

func TestRecipientCannotListOrChangeRecipients(t *testing.T) {
	f := newFixture(t)
	report := f.publishToCustomer()

	f.customer.Get(getPath(report)+"/recipients").RequireError(http.StatusForbidden, "forbidden")
	setRecipients(f.customer, report, f.addViewer()).RequireError(http.StatusForbidden, "forbidden")
}

func TestRecipientSeesNoOtherRecipient(t *testing.T) {
	f := newFixture(t)

	report := f.admin.CreatePublishedReport(f.site.ID, f.customer, f.addViewer())

	assert.Equal(t, []uuid.UUID{f.customer.User.ID}, f.customer.GetReport(report.ID).SharedWith)
}

func TestDraftCannotBeShared(t *testing.T) {
	f := newFixture(t)

	setRecipients(f.admin, f.admin.CreateDraftReport(f.site.ID), f.customer).RequireError(http.StatusConflict, "report_not_published")
}

func TestPublicationIsRefusedForAnUnknownRecipient(t *testing.T) {
	f := newFixture(t)
	draft := f.admin.CreateDraftReport(f.site.ID)

	f.admin.Post(getPath(draft)+"/publish", testserver.JSON{"sharedWith": []uuid.UUID{uuid.New()}}).RequireStatus(http.StatusNotFound)

	assert.Equal(t, api.ReportStateDraft, f.admin.GetReport(draft.ID).State)
}

func TestRecipientGetsAnEmailInTheirLanguageWithALink(t *testing.T) {
	f := newFixture(t)
	f.customer.SetLanguage(api.LanguageFr)

	report := f.publishToCustomer()

	message := f.server.Mail.WaitForMessage(t, f.customer.User.Email)
	assert.Equal(t, report.IssuerName+" a partagé un rapport sur Warehouse", message.Subject)
	assert.Equal(t, "fulmara://reports/"+report.ID.String(), message.Action.URL)
}

func TestRecipientIsToldOnTheSocket(t *testing.T) {
	f := newFixture(t)
	socket := f.customer.ConnectSocket()

	report := f.publishToCustomer()

	assert.Equal(t, []api.RecordReference{{ID: report.ID}}, testserver.WaitForEvents[api.RecordReference](socket, reportsharing.ChangedEvent, 1))
}

func TestOnlyANewRecipientIsEmailedWhenRecipientsChange(t *testing.T) {
	f := newFixture(t)
	report, viewer := f.publishToCustomer(), f.addViewer()

	setRecipients(f.admin, report, f.customer, viewer).RequireStatus(http.StatusOK)

	f.server.WaitForOutbox()
	assert.Len(t, f.server.Mail.ListMessages(f.customer.User.Email), 1)
	assert.Len(t, f.server.Mail.ListMessages(viewer.User.Email), 1)
}

func TestRecipientWhoBlockedTheAuthorGetsNoEmail(t *testing.T) {
	f := newFixture(t)
	f.server.ExecuteSQL("INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES (?, ?, now())", f.customer.User.ID, f.admin.User.ID)

	f.publishToCustomer()

	f.server.WaitForOutbox()
	assert.Empty(t, f.server.Mail.ListMessages(f.customer.User.Email))
}
