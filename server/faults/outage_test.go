//go:build faults

package faults

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/clock"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/testserver"
)

func TestNothingIsLostOrDoubledWhileEachDependencyFails(t *testing.T) {
	setup := testserver.Start(t, func(settings *testserver.Settings) { settings.Clock = clock.System{} })
	workload := createWorkload(setup)
	setup.Stop() // Its worker would deliver e-mails instead of the processes.
	c := startCluster(t, setup)

	waitForAcknowledgements := workload.startWrites(t, &c.loadBalancer)
	for _, injectFault := range []func(){
		func() { c.restartInstance(0) },
		c.restartSMTP,
		c.dropDatabaseConnections,
		func() { c.restartInstance(1) },
		c.wipeRedis,
	} {
		time.Sleep(outageDuration)
		c.waitForActiveRequest()
		injectFault()
	}
	waitForAcknowledgements()
	require.Eventually(t, func() bool { return len(queryColumn[uuid.UUID](c, "SELECT id FROM outbox_entries")) == 0 },
		2*time.Minute, 200*time.Millisecond, "the outbox did not drain")

	assert.ElementsMatch(t, workload.inspectionIDs, queryColumn[uuid.UUID](c, "SELECT id FROM inspections"))
	assert.Len(t, queryColumn[uuid.UUID](c, "SELECT id FROM defects"), companyCount)
	assert.ElementsMatch(t, workload.messageIDs, queryColumn[uuid.UUID](c, "SELECT id FROM messages"))
	assert.ElementsMatch(t, workload.struckSiteIDs, queryColumn[uuid.UUID](c, "SELECT site_id FROM alerts WHERE kind = 'strike'"))
	for _, address := range workload.customerAddresses {
		assert.Len(t, listMessageIDs(c.smtpServer, address), 1, address)
	}
}

// listMessageIDs counts an e-mail that was sent again after a crash once, as mail clients do.
func listMessageIDs(smtpServer *emailtest.Server, address string) []string {
	var messageIDs []string
	for _, message := range smtpServer.ListMessages() {
		if slices.Contains(message.Recipients, address) {
			messageIDs = append(messageIDs, message.Header.Get("Message-ID"))
		}
	}
	slices.Sort(messageIDs)
	return slices.Compact(messageIDs)
}
