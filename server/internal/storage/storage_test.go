package storage_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestOnlyTheReplacedFileIsDeleted(t *testing.T) {
	server := testserver.Start(t)
	server.CreateCompanyAdmin(api.PlanIDFree)
	for _, key := range []string{"old-logo", "new-logo"} {
		require.NoError(t, server.Bucket.WriteAll(t.Context(), key, []byte("image"), nil))
		server.ExecuteSQL("UPDATE companies SET logo_key = ?", key)
	}

	server.RunJob("delete_queued_files")

	for key, expected := range map[string]bool{"old-logo": false, "new-logo": true} {
		exists, err := server.Bucket.Exists(t.Context(), key)
		require.NoError(t, err)
		assert.Equal(t, expected, exists, key)
	}
}
