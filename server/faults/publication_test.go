//go:build faults

package faults

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/email/emailtest"
	"fulmara/internal/testserver"
)

func TestReportStaysADraftAndKeepsItsNumberFreeWhenItsRendererIsKilled(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(settings *testserver.Settings) { settings.Clock = clock.System{} })
	author := server.CreateCompanyAdmin(api.PlanIDProSolo)
	draft := author.CreateDraftReport(author.CreateSite().ID)
	renderer := server.StartProcess(testserver.BuildProductionBinary(t), emailtest.StartServer(t).GetConfig())
	// A publication reads this table after it has reserved its number.
	blocker := server.DB.Begin()
	require.NoError(t, blocker.Exec("LOCK TABLE photos").Error)
	go func() {
		path := "/reports/" + draft.ID.String() + "/publish"
		_, _ = author.WithServer(renderer).TrySendBytes(http.MethodPost, path, "application/json", []byte(`{"sharedWith": []}`))
	}()
	require.Eventually(t, func() bool { return server.CountRows("pg_locks", "relation = 'photos'::regclass AND NOT granted") > 0 },
		testserver.WaitTimeout, 20*time.Millisecond)

	renderer.Stop()
	require.NoError(t, blocker.Rollback().Error)

	assert.Equal(t, draft, author.GetReport(draft.ID))
	assert.Regexp(t, "-0001$", *author.PublishReport(draft.ID).Number)
}
