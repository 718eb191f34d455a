package messaging_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestFirstMessageOfANewConversationArrivesLive(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		server := testserver.Start(t)
		customer, admin := server.CreateCustomer(api.PlanIDFree), server.CreateListedCompanyAdmin()
		socket := admin.ConnectSocket()
		conversation := customer.CreateConversation(api.ConversationInput{CompanyID: admin.User.CompanyID})

		result := send(customer, api.MessageInput{ConversationID: conversation.ID, Body: "Hello"})

		assert.Equal(t, []api.Message{result.Message}, testserver.WaitForEvents[api.Message](socket, "message:new", 1))
	})
}

func TestResentMessageIsStoredOnce(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		input := c.newInput("Hello")

		first, second := send(c.customer, input), send(c.customer, input)

		assert.Equal(t, first, second)
		assert.Len(t, c.admin.ListMessages(c.id), 1)
	})
}

func TestMessageIsStoredOnceWhenTwentyCopiesArriveTogether(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	input := c.newInput("Hello")

	statusCounts := testserver.CountStatuses(20, func(int) *testserver.Response { return c.customer.Post("/messages", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, statusCounts)
	assert.Equal(t, 1, c.admin.ListConversations().UnreadCount)
}

func TestMessageIsRefusedWhenItsIDBelongsToAnotherMessage(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		input := c.newInput("Other text")
		input.ID = new(c.customer.SendText(c.id, "Hello").ID)

		assert.Equal(t, "already_exists", send(c.customer, input).Error.Code)
		assert.Equal(t, "already_exists", send(c.admin, input).Error.Code)
	})
}

func TestBlankMessageIsRefused(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		assert.Equal(t, "message_empty", send(c.customer, c.newInput(" \n ")).Error.Code)
	})
}

func TestMessageIsLimitedTo4000Characters(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		assert.Empty(t, send(c.customer, c.newInput(strings.Repeat("é", 4000))).Error)
		refusal := send(c.customer, c.newInput(strings.Repeat("é", 4001))).Error
		require.NotNil(t, refusal.Fields)
		assert.Contains(t, (*refusal.Fields)["body"], "4,000")
	})
}

func TestMessageKeepsMarkupAndEmojiAsText(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		body := "=1+1 <b>100%</b>\r\n⚡🌩 '; @sender ?"

		send(c.customer, c.newInput(body))

		assert.Equal(t, []string{body}, getBodies(c.admin.ListMessages(c.id)))
	})
}

func TestMessageIsRefusedWithANulCharacter(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		assert.Equal(t, "invalid_character", send(c.customer, c.newInput("a\x00b")).Error.Code)
	})
}

func TestMessageCannotNameItsSender(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		result := send(c.customer, testserver.JSON{"conversationId": c.id, "body": "Hello", "senderId": c.admin.User.ID})

		assert.Equal(t, "invalid_fields", result.Error.Code)
	})
}

func TestFloodIsRefusedUntilTheNextMinute(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		for range 60 {
			c.customer.SendText(c.id, "Hello")
		}

		refusal := send(c.customer, c.newInput("Hello")).Error
		assert.Equal(t, "rate_limited", refusal.Code)
		assert.Contains(t, refusal.Message, "too quickly")

		c.Clock.Advance(time.Minute)
		assert.Empty(t, send(c.customer, c.newInput("Hello")).Error)
	})
}

func TestMessageIsRefusedInAForeignConversation(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		assert.Equal(t, "not_found", send(c.CreateCustomer(api.PlanIDFree), c.newInput("Hello")).Error.Code)
	})
}

func TestMessageIsRefusedFromARemovedSiteMember(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startSiteChat(t)
		viewer := c.addViewer()
		viewer.SendText(c.id, "Before")

		c.removeViewer(viewer)

		assert.Equal(t, "not_found", send(viewer, c.newInput("After")).Error.Code)
	})
}

func TestDirectConversationClosesWithTheLastSharedSite(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startDirectChat(t)
		c.admin.SendText(c.id, "Before")

		c.ExecuteSQL("DELETE FROM sites")

		assert.Equal(t, "conversation_closed", send(c.admin, c.newInput("After")).Error.Code)
		assert.Equal(t, []string{"Before"}, getBodies(c.customer.ListMessages(c.id)))
	})
}

func TestCompanyConversationClosesWithTheListing(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		c.admin.Delete("/company/listing").RequireStatus(http.StatusNoContent)

		assert.Equal(t, "conversation_closed", send(c.customer, c.newInput("Hello")).Error.Code)
		assert.Equal(t, "conversation_closed", send(c.admin, c.newInput("Hello")).Error.Code)
	})
}

func TestMessageIsRefusedWhenTheRecipientDeletedTheirAccount(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		c.ExecuteSQL("UPDATE users SET deleted_at = now() WHERE id = ?", c.customer.User.ID)

		assert.Equal(t, "conversation_has_no_recipient", send(c.admin, c.newInput("Hello")).Error.Code)
	})
}

func TestBlockedUserCannotSendUntilUnblocked(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startDirectChat(t)

		c.blockAdmin()
		assert.Equal(t, "message_blocked", send(c.admin, c.newInput("Hello")).Error.Code)

		c.customer.Delete("/blocks/" + c.admin.User.ID.String()).RequireStatus(http.StatusNoContent)
		assert.Empty(t, send(c.admin, c.newInput("Hello")).Error)
	})
}

func TestBlockOfOneAdminLeavesTheirColleagueFreeToAnswer(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		colleague := c.addAdmin()

		c.blockAdmin()

		assert.Equal(t, "message_blocked", send(c.admin, c.newInput("Hello")).Error.Code)
		assert.Empty(t, send(colleague, c.newInput("Hello")).Error)
	})
}

func TestReportedUserCannotSendToTheReporterUntilADismissal(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startDirectChat(t)

		moderator, reportPath := c.openReport(c.admin.SendText(c.id, "Offer"))
		assert.Equal(t, "message_blocked", send(c.admin, c.newInput("Hello")).Error.Code)

		decideReport(moderator, reportPath, api.MessageReportDecisionDismiss)
		assert.Empty(t, send(c.admin, c.newInput("Hello")).Error)
	})
}

func TestReportedUserCanSendToOthersUntilTheReportIsUpheld(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startDirectChat(t)
		input := api.MessageInput{ConversationID: c.admin.CreateConversation(newDirectInput(c.addViewer())).ID, Body: "Hello"}

		moderator, reportPath := c.openReport(c.admin.SendText(c.id, "Offer"))
		assert.Empty(t, send(c.admin, input).Error)

		decideReport(moderator, reportPath, api.MessageReportDecisionUphold)
		assert.Equal(t, "messaging_suspended", send(c.admin, input).Error.Code)
	})
}

func TestRefusalIsInTheSendersLanguage(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		result := send(c.customer.SetLanguage(api.LanguageEs), c.newInput(""))

		assert.Equal(t, "Escriba un mensaje o adjunte una foto o un informe.", result.Error.Message)
	})
}
