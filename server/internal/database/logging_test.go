package database_test

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/clock"
	"fulmara/internal/database"
	"fulmara/internal/testserver"
)

func TestFailedScanIsLoggedWithoutItsValues(t *testing.T) {
	pool, err := database.OpenPool(testserver.CreateDatabase(t))
	require.NoError(t, err)
	defer pool.Close()
	var log strings.Builder
	db, err := database.Connect(pool, clock.System{}, slog.New(slog.NewTextHandler(&log, nil)))
	require.NoError(t, err)

	err = db.Raw("SELECT 1 FROM missing_table WHERE email = ?", "private@example.com").Scan(new(int)).Error

	require.Error(t, err)
	assert.Contains(t, log.String(), "FROM missing_table")
	assert.NotContains(t, log.String(), "private@example.com")
}
