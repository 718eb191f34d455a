package outbox_test

import (
	"errors"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/email"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/outbox"
	"fulmara/internal/push"
	"fulmara/internal/testserver"
)

var invitation = email.Message{To: "claire@example.test", Language: "en", Subject: "Invitation", Code: "ABCD-1234"}

func enqueueInvitation(server *testserver.Server) {
	require.NoError(server.T, outbox.EnqueueEmails(server.DB, server.Clock.Now(), invitation))
}

func startWithSMTPReply(t *testing.T, replyCode int) (*testserver.Server, *emailtest.Server) {
	t.Parallel()
	smtpServer := emailtest.StartServer(t)
	smtpServer.SetReplyCode(replyCode)
	return testserver.Start(t, testserver.WithSMTPServer(t, smtpServer)), smtpServer
}

func TestEntryIsDeletedOnceItsEmailIsSent(t *testing.T) {
	server, smtpServer := startWithSMTPReply(t, 0)

	enqueueInvitation(server)

	assert.Contains(t, smtpServer.WaitForMessages(t, 1)[0].Text, invitation.Code)
	server.WaitForOutbox()
	assert.Zero(t, server.CountRows("outbox_entries", "true"))
}

func TestNothingIsQueuedWhenTheTransactionRollsBack(t *testing.T) {
	server, _ := startWithSMTPReply(t, 0)

	err := server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, outbox.EnqueueEmails(tx, server.Clock.Now(), invitation))
		return errors.New("rollback")
	})

	require.Error(t, err)
	assert.Zero(t, server.CountRows("outbox_entries", "true"))
}

func TestEmailIsSentOnceAfterATemporaryFailure(t *testing.T) {
	server, smtpServer := startWithSMTPReply(t, 451)
	enqueueInvitation(server)
	smtpServer.WaitForAttempts(t, 1)

	smtpServer.SetReplyCode(0)
	server.Clock.Advance(outbox.ReenqueueInterval)

	server.WaitForOutbox()
	assert.Len(t, smtpServer.ListMessages(), 1)
}

func TestEntryFailsAndLosesItsPayloadAfterOneReply550(t *testing.T) {
	server, smtpServer := startWithSMTPReply(t, 550)

	enqueueInvitation(server)

	server.WaitForOutbox()
	assert.Equal(t, 1, smtpServer.CountAttempts())
	assert.Equal(t, 1, server.CountRows("outbox_entries", "payload IS NULL AND last_error LIKE '%550%'"))
}

func TestEmailIsStillRetriedJustBefore24Hours(t *testing.T) {
	server, smtpServer := startWithSMTPReply(t, 451)
	require.NoError(t, outbox.EnqueueEmails(server.DB, server.Clock.Now().Add(time.Second-outbox.RetryPeriod), invitation))
	smtpServer.WaitForAttempts(t, 1)

	smtpServer.SetReplyCode(0)

	assert.Len(t, smtpServer.WaitForMessages(t, 1), 1)
}

func TestRetriesStopAfter24Hours(t *testing.T) {
	server, smtpServer := startWithSMTPReply(t, 451)
	enqueueInvitation(server)
	smtpServer.WaitForAttempts(t, 1)

	server.Clock.Advance(outbox.RetryPeriod)

	server.WaitForOutbox()
	assert.Equal(t, 1, server.CountRows("outbox_entries", "failed_at IS NOT NULL"))
}

func TestEmailIsSentWhenRedisStartsAfterTheServer(t *testing.T) {
	t.Parallel()
	redis := miniredis.RunT(t)
	redisURL := "redis://" + redis.Addr()
	redis.SetError("LOADING Redis is loading the dataset in memory")
	server := testserver.Start(t, testserver.WithEnvironment("REDIS_URL", redisURL))
	enqueueInvitation(server)

	redis.SetError("")

	assert.Equal(t, invitation.Code, server.Mail.WaitForMessage(t, invitation.To).Code)
}

func TestPushReachesTheUsersDevicesOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDFree)
	sockets := []*testserver.Socket{customer.ConnectSocket(), customer.WithServer(server.StartInstance()).ConnectSocket()}
	message := api.PushMessage{ID: "1", Category: api.PushCategoryMessage, Title: "Claire", Body: "Hello", Link: "fulmara://messages"}

	require.NoError(t, outbox.EnqueuePushes(server.DB, server.Clock.Now(), push.Notification{UserID: customer.User.ID, Message: message}))

	for _, socket := range sockets {
		assert.Equal(t, []api.PushMessage{message}, testserver.WaitForEvents[api.PushMessage](socket, push.NewEvent, 1))
	}
}
