package messaging_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/email"
	"fulmara/internal/testserver"
)

// listEmailsAfter advances the clock, runs the reminder job, and returns every e-mail that recipient has had.
func (c chat) listEmailsAfter(delay time.Duration, recipient *testserver.Client) []email.Message {
	c.Clock.Advance(delay)
	c.RunJob("send_message_reminders")
	c.WaitForOutbox()
	return c.Mail.ListMessages(recipient.User.Email)
}

func TestOneReminderCoversTheMessagesUnreadAfter15Minutes(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	c.admin.SendText(c.id, "First")
	require.Empty(t, c.listEmailsAfter(15*time.Minute-time.Second, c.customer))
	c.admin.SendText(c.id, "Second")

	emails := c.listEmailsAfter(time.Second, c.customer)

	require.Len(t, emails, 1)
	assert.Equal(t, "You have 2 unread messages on Fulmara", emails[0].Subject)
	assert.Equal(t, "fulmara://conversations/"+c.id.String(), emails[0].Action.URL)
}

func TestReminderIsRepeatedOnlyAfterTheConversationWasRead(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)
	c.admin.SendText(c.id, "First")
	c.listEmailsAfter(time.Hour, c.customer)

	second := c.admin.SendText(c.id, "Second")
	assert.Len(t, c.listEmailsAfter(time.Hour, c.customer), 1)

	c.markRead(c.customer, second.Sequence)
	c.admin.SendText(c.id, "Third")
	assert.Len(t, c.listEmailsAfter(time.Hour, c.customer), 2)
}

func TestNoReminderIsSentForAMessageThatWasRead(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)

	c.markRead(c.customer, c.admin.SendText(c.id, "Hello").Sequence)

	assert.Empty(t, c.listEmailsAfter(time.Hour, c.customer))
}

func TestNoReminderIsSentToTheSender(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)

	c.admin.SendText(c.id, "Hello")

	assert.Empty(t, c.listEmailsAfter(time.Hour, c.admin))
}

func TestNoReminderIsSentToARemovedMember(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	viewer := c.addViewer()
	c.admin.SendText(c.id, "Hello")

	c.removeViewer(viewer)

	assert.Empty(t, c.listEmailsAfter(time.Hour, viewer))
}
