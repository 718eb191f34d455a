package app_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/plan"
	"fulmara/internal/testserver"
)

func TestRequestInProgressFinishesDuringShutdown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	instance := server.StartInstance()
	customer := instance.CreateCustomer(api.PlanIDFree)
	blocker := server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, plan.LockHolder(blocker, customer.User.ID))
	var group sync.WaitGroup
	var status int
	group.Go(func() { status = customer.Post("/sites", testserver.NewSiteInput()).Status })
	require.Eventually(t, func() bool {
		return server.CountRows("pg_stat_activity", "datname = current_database() AND wait_event = 'advisory'") == 1
	}, testserver.WaitTimeout, 20*time.Millisecond, "the request must wait for the lock")

	group.Go(instance.Stop)
	require.Eventually(t, func() bool {
		_, err := customer.TrySendBytes(http.MethodGet, "/health", "", nil)
		return err != nil
	}, testserver.WaitTimeout, 20*time.Millisecond, "the instance must stop accepting connections")
	require.NoError(t, blocker.Commit().Error)
	group.Wait()

	assert.Equal(t, http.StatusCreated, status)
}
