package messaging_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
)

func (c chat) newReportInput(report api.Report) api.MessageInput {
	return api.MessageInput{ConversationID: c.id, ReportID: &report.ID}
}

func TestAttachingAReportSharesItWithTheRecipients(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		report := c.admin.CreatePublishedReport(c.admin.CreateSite().ID)

		message := send(c.admin, c.newReportInput(report)).Message

		assert.Equal(t, &api.AttachedReport{ID: report.ID, Title: report.Title, Number: *report.Number}, message.Report)
		assert.NotEmpty(t, c.customer.DownloadReport(report.ID))
	})
}

func TestRecipientOfAReportCannotAttachIt(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startSiteChat(t)
		viewer := c.addViewer()
		report := c.admin.CreatePublishedReport(c.siteID, c.customer)

		assert.Equal(t, "attached_report_not_authored", send(c.customer, c.newReportInput(report)).Error.Code)
		viewer.RequireReportNotFound(report.ID)
	})
}

func TestDraftReportCannotBeAttached(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startSiteChat(t)

		result := send(c.admin, c.newReportInput(c.admin.CreateDraftReport(c.siteID)))

		assert.Equal(t, "report_not_published", result.Error.Code)
	})
}

func TestAttachedReportIsNotSharedWithAMemberWhoJoinsLater(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	report := c.admin.CreatePublishedReport(c.siteID)

	c.admin.SendMessage(c.newReportInput(report))

	c.addViewer().RequireReportNotFound(report.ID)
}
