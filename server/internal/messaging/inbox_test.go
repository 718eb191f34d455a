package messaging_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestConversationIsNotListedBeforeItsFirstMessage(t *testing.T) {
	t.Parallel()

	assert.Empty(t, startCompanyChat(t).admin.ListConversations().Items)
}

func TestConversationsArePagedByLatestMessage(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	direct := c.customer.CreateConversation(newDirectInput(c.admin))
	c.customer.SendText(direct.ID, "Earlier")
	c.Clock.Advance(time.Second)
	c.customer.SendText(c.id, "Later")

	firstPage := testserver.Decode[api.ConversationPage](c.admin.Get("/conversations?limit=1"), http.StatusOK)
	secondPage := testserver.Decode[api.ConversationPage](c.admin.Get("/conversations?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, "Later", firstPage.Items[0].LastMessage.Body)
	assert.Equal(t, "Earlier", secondPage.Items[0].LastMessage.Body)
	assert.Equal(t, 2, firstPage.UnreadCount)
}

func TestOnlyOthersLaterMessagesStayUnread(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	first := c.customer.SendText(c.id, "First")
	c.admin.SendText(c.id, "Own")
	c.customer.SendText(c.id, "Later")

	assert.Equal(t, 1, c.markRead(c.admin, first.Sequence).UnreadCount)
}

func TestHiddenMessageDoesNotStayUnread(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	visible := c.addViewer().SendText(c.id, "Visible")
	c.blockAdmin()
	c.admin.SendText(c.id, "Hidden")

	assert.Zero(t, c.markRead(c.customer, visible.Sequence).UnreadCount)
}

func TestReadPositionStaysBetweenItsLastValueAndTheLatestMessage(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	c.customer.SendText(c.id, "First")
	c.customer.SendText(c.id, "Second")

	assert.Equal(t, 2, c.markRead(c.admin, 1000).ReadSequence)
	assert.Equal(t, 2, c.markRead(c.admin, 1).ReadSequence)
}
