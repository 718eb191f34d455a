package messaging_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestMessageToACompanyReachesItsAdminsAndNoTechnician(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	colleague, technician := c.addAdmin(), c.CreateTechnician(c.admin)

	c.customer.SendText(c.id, "Hello")

	assert.Equal(t, 1, c.admin.ListConversations().UnreadCount)
	assert.Equal(t, 1, colleague.ListConversations().UnreadCount)
	technician.Get(c.getPath("/messages")).RequireStatus(http.StatusNotFound)
}

func TestNewAdminSeesTheCompanysEarlierConversations(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	c.customer.SendText(c.id, "Hello")

	assert.Len(t, c.addAdmin().ListConversations().Items, 1)
}

func TestDemotedAdminLosesTheCompanysConversations(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	colleague := c.addAdmin()
	c.customer.SendText(c.id, "Hello")

	c.setRole(colleague, api.RoleTechnician)

	assert.Empty(t, colleague.ListConversations().Items)
	colleague.Get(c.getPath("/messages")).RequireStatus(http.StatusNotFound)
}

func TestRemovedSiteMemberLosesTheConversationAndItsPhotos(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	viewer := c.addViewer()
	message := c.customer.SendPhoto(c.id)

	c.removeViewer(viewer)

	assert.Equal(t, api.ConversationPage{Items: []api.Conversation{}}, viewer.ListConversations())
	viewer.Get(c.getPath("/messages")).RequireStatus(http.StatusNotFound)
	viewer.Get(getPhotoPath(message.Photos[0])).RequireStatus(http.StatusNotFound)
}

func TestRemovedSiteMemberGetsNoEventOnASocketThatJoinedTheRoom(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	viewer := c.addViewer()
	socket := viewer.ConnectSocket()
	socket.Emit("conversation:join", api.ConversationRoomInput{ConversationID: c.id})
	ownConversation := viewer.CreateConversation(newDirectInput(c.CreateListedCompanyAdmin()))

	c.removeViewer(viewer)
	c.customer.SendText(c.id, "Confidential")
	viewer.SendText(ownConversation.ID, "Sentinel")

	assert.Equal(t, []string{"Sentinel"}, waitForBodies(socket, 1))
}

func TestPrivateSiteConversationIsClosedToTheSitesOtherMembers(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	input := newDirectInput(c.addViewer())
	input.SiteID = &c.siteID

	c.id = c.customer.CreateConversation(input).ID

	c.admin.Get(c.getPath("")).RequireStatus(http.StatusNotFound)
}

func TestPrivateSiteConversationEndsForAMemberRemovedFromTheSite(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	viewer := c.addViewer()
	input := newDirectInput(c.customer)
	input.SiteID = &c.siteID
	c.id = viewer.CreateConversation(input).ID

	c.removeViewer(viewer)

	viewer.Get(c.getPath("")).RequireStatus(http.StatusNotFound)
}

func (c chat) purgeCustomer() {
	c.customer.DeleteWithPassword("/me").RequireStatus(http.StatusNoContent)
	c.RunJob("purge_deleted_accounts")
}

func TestMessagesOfAPurgedAccountAreNoLongerCountedAsUnread(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	c.addViewer().SendText(c.id, "Kept")
	c.customer.SendText(c.id, "Deleted")

	c.purgeCustomer()

	assert.Equal(t, 1, c.admin.ListConversations().UnreadCount)
}

func TestNoReminderIsSentForTheMessagesOfAPurgedAccount(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	c.customer.SendText(c.id, "Deleted")

	c.purgeCustomer()

	assert.Empty(t, c.listEmailsAfter(time.Hour, c.admin))
}

func TestPurgedAccountLeavesOnlyTheOtherPartysMessages(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	c.admin.SendText(c.id, "Kept")
	c.customer.SendPhoto(c.id)

	c.purgeCustomer()

	assert.Equal(t, []string{"Kept"}, getBodies(c.admin.ListMessages(c.id)))
	assert.Equal(t, 2, c.CountRows("file_deletions", "true"))
}

func TestBlockHidesAGroupMessageOnlyFromTheBlocker(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startSiteChat(t)
		viewer := c.addViewer()
		c.blockAdmin()

		send(c.admin, c.newInput("Hello"))

		assert.Equal(t, []string{"Hello"}, getBodies(viewer.ListMessages(c.id)))
		assert.Equal(t, []string{""}, getBodies(c.customer.ListMessages(c.id)))
		assert.Zero(t, c.customer.ListConversations().UnreadCount)
	})
}

func TestMembersSayWhomTheCallerHasBlocked(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	c.blockAdmin()

	members := testserver.Decode[api.ConversationMemberPage](c.customer.Get(c.getPath("/members")), http.StatusOK).Items

	require.Len(t, members, 2)
	for _, member := range members {
		assert.Equal(t, member.ID == c.admin.User.ID, member.IsBlocked)
	}
}

func TestBlockedUserIsListedOnceAfterTwoBlocks(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	c.blockAdmin()
	c.blockAdmin()

	users := testserver.Decode[api.BlockedUserPage](c.customer.Get("/blocks"), http.StatusOK).Items

	assert.Equal(t, []api.BlockedUser{{ID: c.admin.User.ID, DisplayName: c.admin.User.DisplayName, BlockedAt: c.Clock.Now()}}, users)
}
