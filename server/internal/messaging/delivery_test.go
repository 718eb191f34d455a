package messaging_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestConcurrentMessagesArriveOnceAndInOrderAcrossInstances(t *testing.T) {
	t.Parallel()
	const messageCount = 40
	c := startCompanyChat(t)
	senders := []*testserver.Client{c.customer, c.admin.WithServer(c.StartInstance())}
	sockets := []*testserver.Socket{senders[0].ConnectSocket(), senders[1].ConnectSocket()}

	testserver.CountStatuses(messageCount, func(index int) *testserver.Response {
		return senders[index%2].Post("/messages", c.newInput(strconv.Itoa(index)))
	})

	for _, socket := range sockets {
		messages := testserver.WaitForEvents[api.Message](socket, "message:new", messageCount)
		require.Len(t, messages, messageCount)
		for index, message := range messages {
			assert.Equal(t, index+1, message.Sequence)
		}
	}
}

func TestMissedMessagesArePagedNewestFirstWithoutAGap(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	for _, body := range []string{"1", "2", "3"} {
		c.customer.SendText(c.id, body)
	}

	firstPage := testserver.Decode[api.MessagePage](c.admin.Get(c.getPath("/messages?limit=2")), http.StatusOK)
	c.customer.SendText(c.id, "4")
	secondPage := testserver.Decode[api.MessagePage](c.admin.Get(c.getPath("/messages?cursor="+*firstPage.NextCursor)), http.StatusOK)

	assert.Equal(t, []string{"3", "2", "1"}, getBodies(append(firstPage.Items, secondPage.Items...)))
}

func TestRecipientGetsTheChangedConversationWithEachMessage(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	socket := c.admin.ConnectSocket()

	c.customer.SendText(c.id, "Hello")

	assert.Equal(t, c.admin.ListConversations().Items, testserver.WaitForEvents[api.Conversation](socket, "conversation:changed", 1))
}

func TestJoiningAForeignRoomIsRefused(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)

	acknowledgement := c.CreatePlatformAdmin().ConnectSocket().Emit("conversation:join", api.ConversationRoomInput{ConversationID: c.id})

	assert.Contains(t, string(acknowledgement), `"code":"not_found"`)
}

func TestReadReceiptGoesOnlyToTheSocketsInTheRoom(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	otherChat := c
	otherChat.id = c.customer.CreateConversation(newDirectInput(c.admin)).ID
	socket := c.customer.ConnectSocket()
	socket.Emit("conversation:join", api.ConversationRoomInput{ConversationID: otherChat.id})
	socket.Emit("conversation:leave", api.ConversationRoomInput{ConversationID: otherChat.id})
	socket.Emit("conversation:join", api.ConversationRoomInput{ConversationID: c.id})

	otherChat.markRead(c.admin, c.customer.SendText(otherChat.id, "Hello").Sequence)
	c.markRead(c.admin, c.customer.SendText(c.id, "Hello").Sequence)

	receipt := testserver.WaitForEvents[api.Conversation](socket, "conversation:read", 1)[0]
	assert.Equal(t, c.id, receipt.ID)
	assert.Equal(t, 1, receipt.OthersReadSequence)
}

func TestSocketRefusesAPayloadThatIsNotAnObject(t *testing.T) {
	t.Parallel()
	socket := testserver.Start(t).CreateCustomer(api.PlanIDFree).ConnectSocket()

	for _, payload := range []any{nil, "text", 7, []string{}} {
		assert.Contains(t, string(socket.Emit("message:send", payload)), `"code":"invalid_request"`)
	}
}
