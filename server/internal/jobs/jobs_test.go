package jobs_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/database"
	"fulmara/internal/jobs"
	"fulmara/internal/testserver"
)

func createScheduler(t *testing.T, databaseURL string) *jobs.Scheduler {
	pool, err := database.OpenPool(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	return jobs.NewScheduler(pool, slog.New(slog.DiscardHandler))
}

func TestJobIsSkippedWhileAnotherInstanceRunsIt(t *testing.T) {
	databaseURL := testserver.CreateDatabase(t)
	first, second := createScheduler(t, databaseURL), createScheduler(t, databaseURL)
	secondRunCount := 0
	first.Add("report", time.Hour, func(ctx context.Context) error { return second.RunJob(ctx, "report") })
	second.Add("report", time.Hour, func(context.Context) error { secondRunCount++; return nil })

	require.NoError(t, first.RunJob(t.Context(), "report"))

	assert.Zero(t, secondRunCount)
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	scheduler := createScheduler(t, testserver.CreateDatabase(t))
	ctx, cancel := context.WithTimeout(t.Context(), testserver.WaitTimeout)
	defer cancel()
	runCount := 0
	scheduler.Add("report", time.Millisecond, func(context.Context) error {
		if runCount++; runCount == 2 {
			cancel()
		}
		panic("job failure")
	})

	require.NoError(t, scheduler.Run(ctx))

	assert.Equal(t, 2, runCount)
}
