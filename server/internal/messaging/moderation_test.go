package messaging_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func listLoggedActions(moderator *testserver.Client) []api.ModerationAction {
	var actions []api.ModerationAction
	for _, entry := range testserver.Decode[api.ModerationLogPage](moderator.Get("/admin/moderation-log"), http.StatusOK).Items {
		actions = append(actions, entry.Action)
	}
	return actions
}

func readContext(moderator *testserver.Client, reportPath string) []string {
	return getBodies(testserver.Decode[api.MessageReportDetail](moderator.Get(reportPath), http.StatusOK).Messages)
}

func TestModeratorReadsThreeMessagesOnEachSideOfTheReportedOne(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	var messages []api.Message
	for _, body := range []string{"1", "2", "3", "4", "5", "6", "7", "8", "9"} {
		messages = append(messages, c.admin.SendText(c.id, body))
	}

	moderator, reportPath := c.openReport(messages[4])

	assert.Equal(t, []string{"2", "3", "4", "5", "6", "7", "8"}, readContext(moderator, reportPath))
}

func TestModeratorCannotReadWhatWasSentAfterTheReport(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	moderator, reportPath := c.openReport(c.admin.SendText(c.id, "Offer"))

	c.customer.SendText(c.id, "Later")

	assert.Equal(t, []string{"Offer"}, readContext(moderator, reportPath))
}

func TestModeratorCannotOpenTheReportedConversation(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)

	moderator, _ := c.openReport(c.admin.SendText(c.id, "Offer"))

	for _, suffix := range []string{"", "/messages", "/members"} {
		moderator.Get(c.getPath(suffix)).RequireStatus(http.StatusNotFound)
	}
}

func TestModeratorSeesOnlyThePhotosOfTheContext(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	reported := c.admin.SendPhoto(c.id)
	moderator, _ := c.openReport(reported)

	moderator.Get(getPhotoPath(reported.Photos[0])).RequireStatus(http.StatusOK)
	moderator.Get(getPhotoPath(c.customer.SendPhoto(c.id).Photos[0])).RequireStatus(http.StatusNotFound)
}

func TestModeratorsAccessEndsWithTheDecision(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	reported := c.admin.SendPhoto(c.id)
	moderator, reportPath := c.openReport(reported)

	decideReport(moderator, reportPath, api.MessageReportDecisionDismiss)

	moderator.Get(reportPath).RequireStatus(http.StatusNotFound)
	moderator.Get(getPhotoPath(reported.Photos[0])).RequireStatus(http.StatusNotFound)
}

func TestUpheldReportRemovesTheMessageLive(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	moderator, reportPath := c.openReport(c.admin.SendText(c.id, "Offer"))
	socket := c.customer.ConnectSocket()

	decideReport(moderator, reportPath, api.MessageReportDecisionUphold)

	removed := testserver.WaitForEvents[api.Message](socket, "message:removed", 1)[0]
	assert.Equal(t, api.MessageStateRemoved, removed.State)
	assert.Zero(t, c.CountRows("messages", "body <> ''"))
}

func TestUpheldReportDeletesTheMessagesPhotos(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	moderator, reportPath := c.openReport(c.admin.SendPhoto(c.id))

	decideReport(moderator, reportPath, api.MessageReportDecisionUphold)

	assert.Equal(t, 2, c.CountRows("file_deletions", "true"))
}

func TestUpholdingNeedsAReason(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	moderator, reportPath := c.openReport(c.admin.SendText(c.id, "Offer"))

	moderator.Post(reportPath+"/decision", testserver.JSON{"decision": "uphold"}).RequireInvalidField("reason")
}

func TestSuspendedUserCanSendOnceTheSuspensionIsLifted(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	moderator, reportPath := c.openReport(c.admin.SendText(c.id, "Offer"))
	decideReport(moderator, reportPath, api.MessageReportDecisionUphold)
	suspensions := testserver.Decode[api.SuspensionPage](moderator.Get("/admin/suspensions"), http.StatusOK).Items
	require.Len(t, suspensions, 1)

	moderator.Delete("/admin/suspensions/" + suspensions[0].ID.String()).RequireStatus(http.StatusNoContent)

	c.admin.Post("/messages", c.newInput("Hello")).RequireStatus(http.StatusCreated)
}

func TestEachModerationActionIsLoggedOnce(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	moderator, firstPath := c.openReport(c.admin.SendText(c.id, "First offer"))
	readContext(moderator, firstPath)
	readContext(moderator, firstPath)
	decideReport(moderator, firstPath, api.MessageReportDecisionDismiss)
	_, secondPath := c.openReport(c.admin.SendText(c.id, "Second offer"))
	decideReport(moderator, secondPath, api.MessageReportDecisionUphold)
	moderator.Delete("/admin/suspensions/" + c.admin.User.ID.String())

	assert.Equal(t, []api.ModerationAction{
		api.ModerationActionSuspensionLifted,
		api.ModerationActionReportUpheld,
		api.ModerationActionReportDismissed,
		api.ModerationActionReportRead,
	}, listLoggedActions(moderator))
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	message := c.admin.SendText(c.id, "Offer")

	c.openReport(message)
	c.openReport(message)

	assert.Equal(t, 1, c.CountRows("message_reports", "true"))
}

func TestDismissedMessageCannotBeReportedAgain(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	message := c.admin.SendText(c.id, "Offer")
	moderator, reportPath := c.openReport(message)

	decideReport(moderator, reportPath, api.MessageReportDecisionDismiss)

	c.customer.ReportMessage(message.ID).RequireError(http.StatusConflict, "message_report_decided")
}

func TestOwnMessageCannotBeReported(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)

	c.admin.ReportMessage(c.admin.SendText(c.id, "Hello").ID).RequireError(http.StatusUnprocessableEntity, "own_message_reported")
}
